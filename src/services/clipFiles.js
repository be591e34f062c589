import { Directory, File, Paths } from 'expo-file-system';

export function getClipDirectory() {
  return new Directory(Paths.document, 'clips');
}

// fileUri is relative, because the path of the iOS container changes on an app update.
function getClipFile(fileUri) {
  return new File(Paths.document, fileUri);
}

// delete() throws for a missing file or directory.
function deleteIfPresent(entry) {
  if (entry.exists) entry.delete();
}

export const clipFiles = {
  // Resolves to the absolute URI, or to null when the file is missing.
  async findFile(fileUri) {
    const file = getClipFile(fileUri);
    return file.exists ? file.uri : null;
  },

  async storeFile(temporaryUri, fileUri) {
    getClipDirectory().create({ idempotent: true });
    await new File(temporaryUri).move(getClipFile(fileUri), { overwrite: true });
  },

  deleteFile: async (fileUri) => deleteIfPresent(getClipFile(fileUri)),
  deleteTemporaryFile: async (temporaryUri) => deleteIfPresent(new File(temporaryUri)),
  deleteAllFiles: async () => deleteIfPresent(getClipDirectory()),

  // null when iOS cannot determine it.
  getFreeBytes: () => Paths.availableDiskSpace,
};
