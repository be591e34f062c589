import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { ServiceError } from './ServiceError';

// The camera preview. After onReady, ref.current.startRecording(maxDurationSec) resolves to the URI
// of a temporary file when the recording ends.
export function Recorder({ ref, facing, isMuted, onReady, onError }) {
  const cameraRef = useRef(null);
  const recordingRef = useRef(null);

  async function recordFile(maxDurationSec) {
    const recording = await cameraRef.current.recordAsync({ maxDuration: maxDurationSec });
    if (!recording) throw new ServiceError('interrupted', 'recordAsync returned no file');
    return recording.uri;
  }

  useImperativeHandle(ref, () => ({
    // On iOS a second recordAsync during a recording never settles.
    startRecording(maxDurationSec) {
      recordingRef.current ??= recordFile(maxDurationSec).finally(() => {
        recordingRef.current = null;
      });
      return recordingRef.current;
    },
    stopRecording: () => cameraRef.current.stopRecording(),
  }));

  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      videoQuality="1080p"
      facing={facing}
      mute={isMuted}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
