import { useTranslation } from 'react-i18next';

import { AppBar, EmptyState, Screen, ScreenContent } from '../../components';

// Shown when the user returns to a screen whose record has been deleted since.
export function MissingRecordScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <AppBar title={t('common.appName')} backType="back" />
      <ScreenContent>
        <EmptyState
          icon="delete-outline"
          title={t('missingRecord.title')}
          message={t('missingRecord.message')}
        />
      </ScreenContent>
    </Screen>
  );
}
