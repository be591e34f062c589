import { Camera } from 'expo-camera';
import { getMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';

export const permissions = {
  requestCamera: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  requestMicrophone: async () => (await Camera.requestMicrophonePermissionsAsync()).granted,

  // The system picker needs no permission, so the app never prompts and only respects a denial.
  isLibraryDenied: async () => (await getMediaLibraryPermissionsAsync()).status === 'denied',

  openSettings: () => openSettings(),
};
