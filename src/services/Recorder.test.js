import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { Recorder } from './Recorder';

const mockCamera = { recordAsync: jest.fn(), stopRecording: jest.fn() };

jest.mock('expo-camera', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  return {
    CameraView({ ref, ...cameraProps }) {
      useImperativeHandle(ref, () => mockCamera);
      return <View testID="camera" {...cameraProps} />;
    },
  };
});

function renderRecorder(recorderProps) {
  const ref = createRef();
  render(<Recorder ref={ref} facing="back" {...recorderProps} />);
  return ref.current;
}

beforeEach(() => mockCamera.recordAsync.mockReset());

test('mounts the camera in video mode, muted when the microphone is denied', () => {
  const onReady = jest.fn();

  renderRecorder({ isMuted: true, onReady });

  expect(screen.getByTestId('camera').props).toMatchObject({
    mode: 'video',
    mute: true,
    onCameraReady: onReady,
  });
});

test('passes the limit in seconds and resolves to the recorded file', async () => {
  mockCamera.recordAsync.mockResolvedValue({ uri: 'file:///cache/a.mov' });

  expect(await renderRecorder().startRecording(60)).toBe('file:///cache/a.mov');
  expect(mockCamera.recordAsync).toHaveBeenCalledWith({ maxDuration: 60 });
});

test('rejects when recordAsync returns undefined', async () => {
  mockCamera.recordAsync.mockResolvedValue(undefined);

  await expect(renderRecorder().startRecording(60)).rejects.toMatchObject({ code: 'interrupted' });
});

test('does not call recordAsync during a recording', () => {
  mockCamera.recordAsync.mockReturnValue(new Promise(() => {}));
  const recorder = renderRecorder();

  recorder.startRecording(60);
  recorder.startRecording(60);

  expect(mockCamera.recordAsync).toHaveBeenCalledTimes(1);
});

test('records again after a rejected recording', async () => {
  mockCamera.recordAsync
    .mockRejectedValueOnce(new Error('app entered the background'))
    .mockResolvedValue({ uri: 'file:///cache/b.mov' });
  const recorder = renderRecorder();
  await expect(recorder.startRecording(60)).rejects.toThrow('app entered the background');

  expect(await recorder.startRecording(60)).toBe('file:///cache/b.mov');
});

test('stops the camera', () => {
  renderRecorder().stopRecording();

  expect(mockCamera.stopRecording).toHaveBeenCalledTimes(1);
});
