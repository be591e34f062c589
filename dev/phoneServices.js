import { deviceServices } from '../src/services';
import { fakeCloudBackup } from './fakeVideoDevice';

// Expo Go lacks the compressor's native module, so clips keep their original file.
const compressor = { compressVideo: async (uri) => uri };

export function createPlatformServices() {
  return { ...deviceServices, cloudBackup: fakeCloudBackup, compressor };
}
