import { useTranslation } from 'react-i18next';

import { AppBar, ListCard, ListRow, Screen, ScreenContent, SectionLabel } from '../../components';
import { FIELD_MARKINGS } from '../../domain/fieldMarkings';
import { FREE_REP_LIMIT, MAX_EXTENSION_COUNT, REPS_PER_EXTENSION } from '../../domain/repLimit';
import { UNITS } from '../../domain/units';
import { LANGUAGES } from '../../i18n';
import { PlanRow } from '../shared/PlanRow';
import { useManageSubscription } from '../shared/useManageSubscription';
import { BackupRow } from './BackupRow';
import { ChoiceSettingRow } from './ChoiceSettingRow';
import { SpreadsheetRow } from './SpreadsheetRow';
import { VideoStorageRow } from './VideoStorageRow';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const manageSubscription = useManageSubscription();

  return (
    <Screen>
      <AppBar title={t('settings.title')} backType="back" />
      <ScreenContent>
        <SectionLabel>{t('settings.display')}</SectionLabel>
        <ListCard>
          <ChoiceSettingRow setting="units" icon="ruler" values={UNITS} />
          <ChoiceSettingRow
            setting="fieldMarkings"
            icon="stadium-outline"
            values={Object.keys(FIELD_MARKINGS)}
          />
          <ChoiceSettingRow
            setting="theme"
            icon="theme-light-dark"
            values={['system', 'light', 'dark']}
          />
          <ChoiceSettingRow setting="language" icon="translate" values={['system', ...LANGUAGES]} />
        </ListCard>
        <SectionLabel>{t('settings.plan')}</SectionLabel>
        <ListCard>
          <PlanRow
            description={t('plan.freeLimitDescription', {
              limit: FREE_REP_LIMIT,
              extension: REPS_PER_EXTENSION,
              maxAdCount: MAX_EXTENSION_COUNT,
            })}
          />
          <ListRow
            icon="credit-card-outline"
            title={t('plan.manage')}
            trailingIcon="open-in-new"
            onPress={manageSubscription}
          />
        </ListCard>
        <SectionLabel>{t('settings.data')}</SectionLabel>
        <ListCard>
          <VideoStorageRow />
          <BackupRow />
          <ListRow
            icon="tray-arrow-down"
            title={t('restore.title')}
            onPress={() => navigation.navigate('RestoreBackup')}
          />
          <SpreadsheetRow />
        </ListCard>
        <ListCard>
          <ListRow
            icon="information-outline"
            title={t('about.title')}
            description={t('about.description')}
            onPress={() => navigation.navigate('About')}
          />
        </ListCard>
      </ScreenContent>
    </Screen>
  );
}
