import { Camera } from 'expo-camera';
import { getMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';

import { permissions } from './permissions';

jest.mock('expo-camera', () => ({
  Camera: {
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
}));
jest.mock('expo-image-picker', () => ({ getMediaLibraryPermissionsAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

test('reports the camera and the microphone separately', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  Camera.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });

  expect(await permissions.requestCamera()).toBe(true);
  expect(await permissions.requestMicrophone()).toBe(false);
});

test.each([
  ['denied', true],
  ['undetermined', false],
  ['granted', false],
])('isLibraryDenied for the status %s is %s', async (status, expectedResult) => {
  getMediaLibraryPermissionsAsync.mockResolvedValue({ status });

  expect(await permissions.isLibraryDenied()).toBe(expectedResult);
});

test('opens the system settings', async () => {
  await permissions.openSettings();

  expect(openSettings).toHaveBeenCalledTimes(1);
});
