import AsyncStorage from '@react-native-async-storage/async-storage';

// iOS keeps values of up to 1,024 characters in one manifest file and longer values in files of
// their own. A kill while a value shrinks across that threshold loses it, so every value is padded.
// Values are JSON, which ignores trailing spaces.
const MIN_VALUE_LENGTH = 1025;

const MANIFEST_SYNC_KEY = 'manifestSync';

let isManifestStale = false;

// After a failed manifest write, iOS reports success for the retry without writing the manifest.
// Writing one short value forces it.
async function runWrite(writeValues) {
  try {
    await writeValues();
    if (isManifestStale) await AsyncStorage.setItem(MANIFEST_SYNC_KEY, '1');
    isManifestStale = false;
  } catch (error) {
    isManifestStale = true;
    throw error;
  }
}

export const storage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  multiGet: (keys) => AsyncStorage.multiGet(keys),
  multiSet: (entries) =>
    runWrite(() =>
      AsyncStorage.multiSet(entries.map(([key, value]) => [key, value.padEnd(MIN_VALUE_LENGTH)])),
    ),
  multiRemove: (keys) => runWrite(() => AsyncStorage.multiRemove(keys)),
};
