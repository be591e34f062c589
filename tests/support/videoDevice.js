import { createFakeRecorder, grantedPermissions } from '../../dev/fakeVideoDevice';
import { VIDEO_METADATA } from './clipRecords';

const DOCUMENT_URI = 'file:///documents/';

// The video services on an in-memory disk. files maps each absolute URI to the metadata of its video
// and starts with the files of clips. The compressor's output is a quarter of the size of its input.
export function createVideoDevice(clips = []) {
  const files = new Map(clips.map(({ fileUri }) => [DOCUMENT_URI + fileUri, VIDEO_METADATA]));
  let temporaryFileCount = 0;

  function createTemporaryFile(metadata) {
    temporaryFileCount += 1;
    const uri = `file:///cache/${temporaryFileCount}.mp4`;
    files.set(uri, { ...VIDEO_METADATA, ...metadata });
    return uri;
  }

  function readFile(uri) {
    if (!files.has(uri)) throw new Error(`${uri} does not exist`);
    return files.get(uri);
  }

  const clipFiles = {
    findFile: async (fileUri) =>
      files.has(DOCUMENT_URI + fileUri) ? DOCUMENT_URI + fileUri : null,
    async storeFile(temporaryUri, fileUri) {
      files.set(DOCUMENT_URI + fileUri, readFile(temporaryUri));
      files.delete(temporaryUri);
    },
    deleteFile: jest.fn(async (fileUri) => files.delete(DOCUMENT_URI + fileUri)),
    deleteTemporaryFile: async (temporaryUri) => files.delete(temporaryUri),
    async deleteAllFiles() {
      for (const uri of files.keys()) if (uri.startsWith(DOCUMENT_URI)) files.delete(uri);
    },
    getFreeBytes: () => 10_000_000_000,
  };

  const services = {
    clipFiles,
    cloudBackup: { excludeClips: jest.fn().mockResolvedValue() },
    compressor: {
      compressVideo: jest.fn(async (uri) =>
        createTemporaryFile({ ...readFile(uri), sizeBytes: readFile(uri).sizeBytes / 4 }),
      ),
    },
    permissions: { ...grantedPermissions, openSettings: jest.fn() },
    Recorder: createFakeRecorder(createTemporaryFile),
    videoMetadata: { readMetadata: jest.fn(async (uri) => readFile(uri)) },
    videoPicker: { pickVideo: jest.fn(async () => createTemporaryFile()) },
  };

  return { services, files, createTemporaryFile, listFiles: () => [...files.keys()] };
}
