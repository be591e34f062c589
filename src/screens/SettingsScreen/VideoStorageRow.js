import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Button, Dialog, ListRow } from '../../components';
import { selectClipStorage } from '../../redux/clipSelectors';
import { clearVideos } from '../../redux/clipThunks';
import { formatFileSize } from '../shared/video/videoText';

export function VideoStorageRow() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { clipCount, sizeBytes } = useSelector(selectClipStorage);
  const [isConfirming, setIsConfirming] = useState(false);
  const usage = { count: clipCount, size: formatFileSize(sizeBytes, t) };

  function confirmClear() {
    setIsConfirming(false);
    dispatch(clearVideos());
  }

  return (
    <>
      <ListRow
        icon="video-outline"
        title={t('videoStorage.title')}
        description={clipCount > 0 ? t('videoStorage.usage', usage) : t('videoStorage.empty')}
        trailing={
          <Button
            variant="destructive"
            isSmall
            label={t('videoStorage.clear')}
            disabled={clipCount === 0}
            onPress={() => setIsConfirming(true)}
            style={styles.clearButton}
          />
        }
        style={styles.row}
      />
      {isConfirming && (
        <Dialog
          title={t('videoStorage.clearTitle')}
          message={t('videoStorage.clearMessage', {
            videos: t('counts.videos', usage),
            size: usage.size,
          })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={confirmClear}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  clearButton: { maxWidth: '45%', paddingHorizontal: 0 },
});
