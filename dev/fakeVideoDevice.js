import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

// Stand-ins for the parts of a phone that neither a browser nor a test has.

export const grantedPermissions = {
  requestCamera: async () => true,
  requestMicrophone: async () => true,
  isLibraryDenied: async () => false,
  async openSettings() {},
};

// Expo Go lacks the native module too.
export const fakeCloudBackup = { async excludeClips() {} };

// createFile returns the temporary URI of a finished recording, and preview is the element to show.
export function createFakeRecorder(createFile, preview = null) {
  return function FakeRecorder({ ref, onReady }) {
    const finishRecordingRef = useRef(null);
    const reportReady = useEffectEvent(onReady);

    useEffect(() => {
      reportReady();
    }, []);

    useImperativeHandle(ref, () => ({
      async startRecording(maxDurationSec) {
        await new Promise((resolve) => {
          finishRecordingRef.current = resolve;
          setTimeout(resolve, maxDurationSec * 1000);
        });
        return createFile();
      },
      stopRecording: () => finishRecordingRef.current(),
    }));

    return preview;
  };
}
