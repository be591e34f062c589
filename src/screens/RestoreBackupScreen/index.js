import { usePreventRemove } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import {
  AppBar,
  Banner,
  Button,
  Card,
  EmptyState,
  FigureRow,
  Screen,
  ScreenContent,
  ScreenFooter,
  Text,
  useBackButton,
  useFormatter,
  useSnackbar,
} from '../../components';
import { Bar } from '../../components/charts/BarList';
import { countPlannedRecords } from '../../domain/backup/planRestore';
import { useRestore } from './useRestore';

function formatBackupError({ code, details }, t) {
  const record = details.collection && t(`restore.recordNames.${details.collection}`, details);
  const cause = t(`restore.errors.${code}`, { ...details, record });
  return code === 'writeFailed' ? cause : `${cause} ${t('restore.nothingChanged')}`;
}

function PlanCard({ step, fileName, plan, progress }) {
  const { t, createFigure } = useFormatter();
  const figures = Object.entries(countPlannedRecords(plan)).map(([collection, count]) =>
    createFigure(t(`restore.collections.${collection}`), count, 'count'),
  );
  const title = t(`restore.planTitles.${step}`);

  return (
    <Card title={title}>
      <FigureRow figures={figures} />
      <Text variant="secondary" color="textSecondary">
        {t('restore.fromFile', { fileName })}
      </Text>
      {step === 'restoring' && (
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(100 * progress)}
          style={styles.progress}
        >
          <Bar percentage={100 * progress} />
        </View>
      )}
    </Card>
  );
}

export function RestoreBackupScreen({ navigation }) {
  const { t } = useFormatter();
  const showSnackbar = useSnackbar();
  const { chooseFile, confirmRestore, error, ...restoreState } = useRestore();
  const { step } = restoreState;
  usePreventRemove(step === 'restoring', () => showSnackbar(t('restore.stillRestoring')));

  // A restore from onboarding removes the screen below this one.
  const closeScreen = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs');

  useBackButton(true, closeScreen);

  const isChoosing = step === 'choose' || step === 'reading';
  const isFinished = step === 'done' || step === 'nothingNew';

  return (
    <Screen>
      <AppBar title={t('restore.title')} backType="back" onBack={closeScreen} />
      <ScreenContent>
        {error && <Banner message={formatBackupError(error, t)} />}
        {isChoosing && (
          <EmptyState
            icon="tray-arrow-down"
            title={t('restore.introTitle')}
            message={t('restore.introMessage')}
          />
        )}
        {step === 'nothingNew' && (
          <EmptyState
            icon="check-all"
            title={t('restore.nothingNewTitle')}
            message={t('restore.nothingNewMessage')}
          />
        )}
        {step === 'done' && <Banner tone="success" message={t('restore.done')} />}
        {!isChoosing && step !== 'nothingNew' && <PlanCard {...restoreState} />}
        <Text variant="secondary" color="textSecondary" align="center">
          {t('backup.noVideos')}
        </Text>
      </ScreenContent>
      <ScreenFooter>
        {isChoosing && (
          <Button
            icon="folder-open-outline"
            label={step === 'reading' ? t('restore.reading') : t('restore.chooseFile')}
            isLoading={step === 'reading'}
            onPress={chooseFile}
          />
        )}
        {step === 'preview' && (
          <Button variant="text" label={t('restore.chooseAnotherFile')} onPress={chooseFile} />
        )}
        {!isChoosing && !isFinished && (
          <Button
            label={t('restore.confirm')}
            isLoading={step === 'restoring'}
            onPress={confirmRestore}
          />
        )}
        {isFinished && <Button label={t('common.done')} onPress={closeScreen} />}
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: 'row' },
});
