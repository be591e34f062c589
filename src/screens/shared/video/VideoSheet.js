import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import {
  Banner,
  Button,
  IconTile,
  ListRow,
  Sheet,
  SheetContent,
  Text,
  useAppStateChange,
} from '../../../components';
import { MAX_CLIP_DURATION_SEC } from '../../../domain/clips';
import { getRepKey } from '../../../domain/reps';
import { useServices } from '../../../services/ServicesContext';
import { SCREEN_PADDING } from '../../../theme/metrics';

function SourceRows({ onRecord, onAttach }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const [isLibraryDenied, setIsLibraryDenied] = useState(false);

  const checkLibraryAccess = useCallback(() => {
    permissions.isLibraryDenied().then(setIsLibraryDenied);
  }, [permissions]);
  useEffect(checkLibraryAccess, [checkLibraryAccess]);
  useAppStateChange('active', checkLibraryAccess);

  return (
    <>
      <ListRow
        aria-label={t('video.record')}
        leading={<IconTile icon="video-outline" />}
        title={t('video.record')}
        description={t('video.recordHint', { maxDurationSec: MAX_CLIP_DURATION_SEC })}
        onPress={onRecord}
      />
      <ListRow
        aria-label={t('video.attach')}
        leading={<IconTile icon="image-multiple-outline" />}
        title={t('video.attach')}
        description={t('video.attachHint')}
        disabled={isLibraryDenied}
        onPress={onAttach}
      />
      {isLibraryDenied && (
        <Banner
          tone="warning"
          message={t('videoErrors.libraryDenied')}
          actions={[{ label: t('video.openSettings'), onPress: permissions.openSettings }]}
          style={styles.inset}
        />
      )}
    </>
  );
}

// mode is 'add', 'replace' or 'options', which also offers timing and removing the video.
export function VideoSheet({ isVisible, mode, rep, onRecord, onAttach, onRemove, onDismiss }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const closeAndRun = (action) => () => {
    onDismiss();
    action();
  };

  return (
    <Sheet isVisible={isVisible} title={mode && t(`video.${mode}`)} onDismiss={onDismiss}>
      <SheetContent isList>
        {mode === 'options' && (
          <>
            <ListRow
              aria-label={t('videoTiming.title')}
              leading={<IconTile icon="timer-outline" />}
              title={t('videoTiming.title')}
              description={t('videoTiming.description')}
              onPress={closeAndRun(() => navigation.navigate('TimeFromVideo', getRepKey(rep)))}
            />
            <Divider bold style={styles.inset} />
          </>
        )}
        {mode !== 'add' && (
          <Text variant="secondary" color="textSecondary" style={styles.inset}>
            {t('video.replaceHint')}
          </Text>
        )}
        <SourceRows onRecord={closeAndRun(onRecord)} onAttach={closeAndRun(onAttach)} />
        {mode === 'options' && (
          <Button
            variant="destructive"
            icon="video-off-outline"
            label={t('video.remove')}
            onPress={closeAndRun(onRemove)}
          />
        )}
      </SheetContent>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SCREEN_PADDING, marginVertical: 6 },
});
