import { createDevSettings } from '../../dev/devSettings';
import { createFakeServices } from '../../dev/fakeServices';
import { createFaultyVideoServices } from '../../dev/faultyVideoServices';
import { writeRecords } from '../../src/redux/persistence';
import { createId } from '../../src/services/createId';
import { createMemoryStorage } from './memoryStorage';
import { createVideoDevice } from './videoDevice';

// records are written to storage first. devSettings are initial values of dev/devSettings.js, and
// services replace single stand-ins. A Premium entitlement in records also exists in the fake store.
export async function createTestEnvironment({
  records,
  storage = createMemoryStorage(),
  devSettings: settingValues,
  services: serviceOverrides,
} = {}) {
  if (records) await writeRecords(storage, records);

  const devSettings = createDevSettings({
    subscription: records?.entitlement?.premium ? 'active' : 'none',
    ...settingValues,
  });
  const videoDevice = createVideoDevice(records?.clips);
  const services = {
    createId,
    haptics: { playImpact: jest.fn(), playSuccess: jest.fn(), playWarning: jest.fn() },
    documentPicker: { pickDocument: jest.fn().mockResolvedValue(null) },
    sharing: { shareFile: jest.fn().mockResolvedValue(), shareText: jest.fn().mockResolvedValue() },
    viewCapture: { captureView: jest.fn().mockResolvedValue('file:///cache/card.png') },
    ...createFakeServices(devSettings, storage),
    ...videoDevice.services,
    ...createFaultyVideoServices(videoDevice.services, devSettings),
    ...serviceOverrides,
  };
  return { services, devSettings, storage, videoDevice };
}
