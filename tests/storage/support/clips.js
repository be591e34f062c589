export function createClip(id, repId) {
  return {
    id,
    repId,
    fileUri: `clips/${id}.mp4`,
    durationSec: 6.5,
    sizeBytes: 2_000_000,
    compressed: false,
  };
}

// fileUris is the Set of the files that exist.
export function createClipFiles(initialFileUris = []) {
  const fileUris = new Set(initialFileUris);
  return { fileUris, deleteFile: async (fileUri) => fileUris.delete(fileUri) };
}
