import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, IconButton, Text } from '../../components';
import { TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { formatDuration } from '../shared/video/videoText';

// recording is the result of useRecording. Without onClose there is no close button.
export function CameraHeader({ recording, isMuted, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { phase, elapsedSec, maxDurationSec } = recording;
  const isRecording = phase === 'recording';

  return (
    <View style={[styles.header, { backgroundColor: colors.scrim, paddingTop: insets.top + 6 }]}>
      <View style={styles.side}>
        {onClose && (
          <IconButton icon="close" label={t('common.close')} color="onVideo" onPress={onClose} />
        )}
      </View>
      <View style={[styles.clock, isRecording && { backgroundColor: colors.missMarker }]}>
        {isRecording && <Icon name="record" size={20} color="onVideo" />}
        <Text role="timer" variant="title" color="onVideo" isCompact>
          {t('camera.elapsed', {
            elapsed: formatDuration(isRecording ? Math.min(elapsedSec, maxDurationSec) : 0),
            limit: formatDuration(maxDurationSec),
          })}
        </Text>
      </View>
      <View style={styles.side}>
        {isMuted && (
          <View accessible role="img" aria-label={t('camera.muted')}>
            <Icon name="microphone-off" color="onVideo" />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 4,
    paddingBottom: 6,
  },
  side: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  clock: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 14,
    paddingVertical: 3,
    borderRadius: 20,
  },
});
