import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { IconButton, joinTexts, Text, Touchable } from '../../components';
import { selectSettings } from '../../redux/settingsSlice';

const SHUTTER_LABEL_KEYS = {
  countdown: 'camera.cancelCountdown',
  recording: 'camera.stop',
  saving: 'video.saving',
  saved: 'video.saving',
};

function ShutterButton({ recording: { phase, startCapture, stopCapture } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isCapturing = phase === 'countdown' || phase === 'recording';
  const isWaiting = ['starting', 'saving', 'saved'].includes(phase);

  return (
    <Touchable
      aria-label={t(SHUTTER_LABEL_KEYS[phase] ?? 'camera.start')}
      aria-busy={isWaiting}
      disabled={!isCapturing && phase !== 'idle'}
      onPress={isCapturing ? stopCapture : startCapture}
      style={[styles.shutter, { borderColor: colors.onVideo }]}
    >
      {isWaiting ? (
        <ActivityIndicator color={colors.onVideo} />
      ) : (
        <View
          style={[
            isCapturing ? styles.stopSymbol : styles.recordSymbol,
            { backgroundColor: colors.missMarker },
          ]}
        />
      )}
    </Touchable>
  );
}

// recording is the result of useRecording.
export function CameraControls({ recording, onOpenTimer, onFlip }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { countdownSec, autoStopSec } = useSelector(selectSettings);
  const timerSummary = joinTexts([
    countdownSec && t('camera.countdownSummary', { countdownSec }),
    autoStopSec && t('camera.autoStopSummary', { autoStopSec }),
  ]);
  const sideButtonProps = { disabled: recording.phase !== 'idle', style: styles.sideButton };

  return (
    <View
      style={[styles.panel, { backgroundColor: colors.scrim, paddingBottom: insets.bottom + 16 }]}
    >
      <Text variant="secondaryStrong" color={timerSummary ? 'accent' : 'onVideo'} align="center">
        {timerSummary || t('camera.timerOff')}
      </Text>
      <View style={styles.buttons}>
        <IconButton
          icon="timer-outline"
          label={t('camera.timer')}
          color={timerSummary ? 'onAccent' : 'onVideo'}
          background={timerSummary ? 'accent' : 'translucentFill'}
          onPress={onOpenTimer}
          {...sideButtonProps}
        />
        <ShutterButton recording={recording} />
        <IconButton
          icon="camera-flip-outline"
          label={t('camera.flip')}
          color="onVideo"
          background="translucentFill"
          onPress={onFlip}
          {...sideButtonProps}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 12, padding: 12 },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly' },
  sideButton: { width: 56, height: 56, borderRadius: 28 },
  shutter: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 42,
    borderWidth: 4,
  },
  recordSymbol: { width: 68, height: 68, borderRadius: 34 },
  stopSymbol: { width: 36, height: 36, borderRadius: 8 },
});
