import { zip } from 'd3-array';
import { createStore, delMany, getMany, keys as getKeys, setMany } from 'idb-keyval';

// AsyncStorage uses localStorage in a browser, whose 5 MB hold too few reps.
const store = createStore('hashmark-storage', 'rows');

export const storage = {
  getAllKeys: () => getKeys(store),
  multiGet: async (keys) => zip(keys, await getMany(keys, store)),
  multiSet: (entries) => setMany(entries, store),
  multiRemove: (keys) => delMany(keys, store),
};
