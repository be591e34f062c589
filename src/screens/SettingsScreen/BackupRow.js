import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  Banner,
  Button,
  ListRow,
  Sheet,
  SheetContent,
  SheetFooter,
  Text,
  useFormatter,
  useShareAction,
} from '../../components';
import { shareBackup } from '../../redux/backupThunks';
import { selectSettings } from '../../redux/settingsSlice';

export function BackupRow() {
  const { t, formatDate } = useFormatter();
  const dispatch = useDispatch();
  const { lastBackupAt } = useSelector(selectSettings);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const [startBackup, isBackingUp] = useShareAction(async () => {
    await dispatch(shareBackup());
    setIsSheetVisible(false);
  });

  return (
    <>
      <ListRow
        icon="tray-arrow-up"
        title={t('backup.title')}
        description={
          lastBackupAt
            ? t('backup.lastBackup', { date: formatDate(lastBackupAt) })
            : t('backup.noBackup')
        }
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('backup.title')}
        onDismiss={() => setIsSheetVisible(false)}
      >
        <SheetContent>
          <Text color="textSecondary">{t('backup.explanation')}</Text>
          <Banner tone="info" message={t('backup.noVideos')} />
        </SheetContent>
        <SheetFooter>
          <Button
            icon="tray-arrow-up"
            label={t('backup.save')}
            isLoading={isBackingUp}
            onPress={startBackup}
          />
        </SheetFooter>
      </Sheet>
    </>
  );
}
