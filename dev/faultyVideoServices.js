import { useImperativeHandle, useRef } from 'react';

const FREE_BYTES = { low: 150_000_000, full: 0 };

function createFaultyRecorder({ Recorder, clipFiles }, getValues) {
  return function FaultyRecorder({ ref, onReady, ...recorderProps }) {
    const recorderRef = useRef(null);

    useImperativeHandle(ref, () => ({
      async startRecording(maxDurationSec) {
        const temporaryUri = await recorderRef.current.startRecording(maxDurationSec);
        if (getValues().recording !== 'interrupt') return temporaryUri;
        await clipFiles.deleteTemporaryFile(temporaryUri);
        throw new Error("startRecording failed because recording is 'interrupt'");
      },
      stopRecording: () => recorderRef.current.stopRecording(),
    }));

    const handleReady = getValues().recording === 'noCamera' ? recorderProps.onError : onReady;

    return <Recorder ref={recorderRef} onReady={handleReady} {...recorderProps} />;
  };
}

// Wraps the video services so that the dev settings can deny permissions and cause failures.
export function createFaultyVideoServices(services, { getValues }) {
  const { clipFiles, compressor, permissions } = services;
  const isDenied = (settingName) => getValues()[settingName] === 'denied';

  return {
    Recorder: createFaultyRecorder(services, getValues),

    permissions: {
      ...permissions,
      requestCamera: async () => !isDenied('cameraPermission') && permissions.requestCamera(),
      requestMicrophone: async () =>
        !isDenied('microphonePermission') && permissions.requestMicrophone(),
      isLibraryDenied: async () => isDenied('libraryPermission') || permissions.isLibraryDenied(),
    },

    clipFiles: {
      ...clipFiles,
      getFreeBytes: () => FREE_BYTES[getValues().freeSpace] ?? clipFiles.getFreeBytes(),
      async storeFile(temporaryUri, fileUri) {
        if (getValues().freeSpace === 'full') throw new Error(`no space left for ${fileUri}`);
        await clipFiles.storeFile(temporaryUri, fileUri);
      },
    },

    compressor: {
      async compressVideo(uri, abortSignal) {
        const outcome = getValues().compressor;
        if (outcome === 'fail') throw new Error(`compression of ${uri} failed`);
        if (outcome === 'hang') return new Promise(() => {});
        return outcome === 'returnInput' ? uri : compressor.compressVideo(uri, abortSignal);
      },
    },
  };
}
