import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { Banner } from '../components';
import {
  selectFailedWrite,
  selectUnreadableRowCount,
  unreadableRowsAcknowledged,
} from '../redux/storageStatusSlice';
import { retryFailedWrite } from '../redux/storageThunks';

function useStorageAlert() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const failedWrite = useSelector(selectFailedWrite);
  const unreadableRowCount = useSelector(selectUnreadableRowCount);

  if (failedWrite) {
    return {
      message: t(`errors.writeFailed.${failedWrite}`),
      actions: [{ label: t('common.retry'), onPress: () => dispatch(retryFailedWrite()) }],
    };
  }
  if (unreadableRowCount > 0) {
    return {
      tone: 'warning',
      message: t('errors.unreadableRows', { count: unreadableRowCount }),
      actions: [{ label: t('common.ok'), onPress: () => dispatch(unreadableRowsAcknowledged()) }],
    };
  }
  return null;
}

// Shows a failed write or skipped rows below children, where the banner covers no control.
export function StorageAlerts({ children }) {
  const insets = useSafeAreaInsets();
  const bannerProps = useStorageAlert();

  return (
    <View style={styles.container}>
      <SafeAreaInsetsContext value={bannerProps ? { ...insets, bottom: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
      {bannerProps && (
        <Banner {...bannerProps} style={[styles.banner, { paddingBottom: 12 + insets.bottom }]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  banner: { borderRadius: 0 },
});
