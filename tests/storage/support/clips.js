import { createRepClip } from '../../support/clipRecords';

export function createStoredClip(id, repId) {
  return createRepClip(1, { id, repId, fileUri: `clips/${id}.mp4` });
}

// fileUris is the Set of the files that exist.
export function createClipFiles(initialFileUris = []) {
  const fileUris = new Set(initialFileUris);
  return { fileUris, deleteFile: async (fileUri) => fileUris.delete(fileUri) };
}
