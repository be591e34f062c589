import { usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Banner, Screen, Text, useAnnouncement } from '../../components';
import { useServices } from '../../services/ServicesContext';
import { CameraControls } from './CameraControls';
import { CameraHeader } from './CameraHeader';
import { TripodTimerSheet } from './TripodTimerSheet';
import { useRecording } from './useRecording';

// Large enough to read from the kicking spot.
function Countdown({ remainingSec }) {
  const { colors } = useTheme();
  useAnnouncement(String(remainingSec));

  return (
    <View style={[styles.countdown, { backgroundColor: colors.scrim }]}>
      <Text variant="stopwatch" color="accent" allowFontScaling={false} style={styles.digits}>
        {remainingSec}
      </Text>
    </View>
  );
}

// route.params is { repKey, isMuted }. The caller has obtained the permissions.
export function CameraScreen({ navigation, route }) {
  const { repKey, isMuted } = route.params;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { Recorder } = useServices();
  const recorderRef = useRef(null);
  const recording = useRecording(repKey, recorderRef);
  const [facing, setFacing] = useState('back');
  const [isTimerSheetVisible, setIsTimerSheetVisible] = useState(false);
  const { phase, failure } = recording;
  const isBusy = ['countdown', 'recording', 'saving'].includes(phase);
  useKeepAwake('camera', { suppressDeactivateWarnings: true });

  // Unmounting the camera loses the recording on iOS, so going back stops and saves it.
  usePreventRemove(isBusy, recording.stopCapture);

  useEffect(() => {
    if (phase === 'saved') navigation.goBack();
  }, [phase, navigation]);

  const closeScreen = () => navigation.goBack();

  return (
    <Screen>
      <Recorder
        ref={recorderRef}
        facing={facing}
        isMuted={isMuted}
        onReady={recording.handleReady}
        onError={recording.handleError}
      />
      <CameraHeader recording={recording} isMuted={isMuted} onClose={isBusy ? null : closeScreen} />
      <View
        style={[
          styles.viewfinder,
          phase === 'recording' && [styles.recordingFrame, { borderColor: colors.missMarker }],
        ]}
      >
        {phase === 'countdown' && <Countdown remainingSec={recording.remainingCountdownSec} />}
        {failure && (
          <Banner
            tone={failure.code === 'partlySaved' ? 'warning' : 'error'}
            message={t(`videoErrors.${failure.code}`)}
            actions={[
              { label: t('camera.backToRep'), onPress: closeScreen },
              failure.canRetry && { label: t('common.retry'), onPress: recording.retrySaving },
            ].filter(Boolean)}
            style={styles.banner}
          />
        )}
      </View>
      <CameraControls
        recording={recording}
        onOpenTimer={() => setIsTimerSheetVisible(true)}
        onFlip={() => setFacing(facing === 'back' ? 'front' : 'back')}
      />
      <TripodTimerSheet
        isVisible={isTimerSheetVisible}
        onDismiss={() => setIsTimerSheetVisible(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: 'flex-end' },
  recordingFrame: { borderWidth: 6 },
  countdown: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  digits: { fontSize: 320, lineHeight: 360 },
  banner: { margin: 12 },
});
