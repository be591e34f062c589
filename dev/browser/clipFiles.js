import { clear, createStore, del, get, set } from 'idb-keyval';

// Clips are blobs in IndexedDB, and a temporary file is an object URL.
const store = createStore('hashmark-clips', 'files');

export async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

export const clipFiles = {
  async findFile(fileUri) {
    const blob = await get(fileUri, store);
    return blob ? URL.createObjectURL(blob) : null;
  },
  storeFile: async (temporaryUri, fileUri) => set(fileUri, await fetchBlob(temporaryUri), store),
  deleteFile: (fileUri) => del(fileUri, store),
  deleteTemporaryFile: async (temporaryUri) => URL.revokeObjectURL(temporaryUri),
  deleteAllFiles: () => clear(store),
  getFreeBytes: () => null,
};
