import { deviceServices } from '../src/services';

export function createPlatformServices() {
  return deviceServices;
}
