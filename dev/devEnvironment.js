import AsyncStorage from '@react-native-async-storage/async-storage';

import { writeRecords } from '../src/redux/persistence';
import { createDevSettings } from './devSettings';
import { createFakeServices } from './fakeServices';
import { createFaultyVideoServices } from './faultyVideoServices';
import { createSampleSeason } from './sampleData/sampleSeason';

const SETTINGS_KEY = 'devSettings';

// Holds the services of the dev entry and the operations of its controls.
export function createDevEnvironment(createPlatformServices) {
  const devSettings = createDevSettings();
  const platformServices = createPlatformServices();
  const { storage } = platformServices;
  const services = {
    ...platformServices,
    ...createFakeServices(devSettings, storage),
    ...createFaultyVideoServices(platformServices, devSettings),
  };

  async function loadSettings() {
    devSettings.setValues(JSON.parse(await AsyncStorage.getItem(SETTINGS_KEY)));
    devSettings.subscribe((values) => AsyncStorage.setItem(SETTINGS_KEY, JSON.stringify(values)));
  }

  async function eraseData() {
    const keys = await storage.getAllKeys();
    await storage.multiRemove(keys.filter((key) => key !== SETTINGS_KEY));
    await services.clipFiles.deleteAllFiles();
  }

  async function loadRecords(records) {
    await eraseData();
    await writeRecords(storage, records);
  }

  const loadSampleSeason = (options) =>
    loadRecords(createSampleSeason({ endTimeMs: services.clock.getNowMs(), ...options }));

  return { devSettings, services, loadSettings, eraseData, loadRecords, loadSampleSeason };
}
