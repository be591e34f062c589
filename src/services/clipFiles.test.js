import { clipFiles } from './clipFiles';

jest.mock('expo-file-system', () => {
  const uris = new Set();

  class Entry {
    constructor(...segments) {
      this.uri = segments.join('/');
    }

    get exists() {
      return uris.has(this.uri);
    }

    create({ idempotent } = {}) {
      if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
      uris.add(this.uri);
    }

    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of uris) if (uri.startsWith(this.uri)) uris.delete(uri);
    }

    // Asynchronous, and changes the URI of the moved object.
    async move(destination, { overwrite } = {}) {
      await Promise.resolve();
      const parentUri = destination.uri.replace(/\/[^/]+$/, '');
      if (!uris.has(parentUri)) throw new Error(`${parentUri} does not exist`);
      if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
      this.delete();
      this.uri = destination.uri;
      uris.add(this.uri);
    }
  }

  return { File: Entry, Directory: Entry, Paths: {}, existingUris: uris };
});

const { existingUris, Paths } = jest.requireMock('expo-file-system');

const TEMPORARY_URI = 'file:///cache/recording.mov';

function storeRecording() {
  existingUris.add(TEMPORARY_URI);
  return clipFiles.storeFile(TEMPORARY_URI, 'clips/a.mp4');
}

beforeEach(() => {
  existingUris.clear();
  Paths.document = 'file:///container-1';
});

test('moves a temporary file into the clip directory', async () => {
  await storeRecording();

  expect([...existingUris]).toEqual([
    'file:///container-1/clips',
    'file:///container-1/clips/a.mp4',
  ]);
});

test('overwrites the file of an interrupted attempt', async () => {
  await storeRecording();

  await storeRecording();

  expect(existingUris.has(TEMPORARY_URI)).toBe(false);
});

test('finds a file after the document directory has changed', async () => {
  await storeRecording();
  existingUris.clear();
  existingUris.add('file:///container-2/clips/a.mp4');
  Paths.document = 'file:///container-2';

  expect(await clipFiles.findFile('clips/a.mp4')).toBe('file:///container-2/clips/a.mp4');
});

test.each(['deleteFile', 'deleteAllFiles'])('finds no file after %s', async (methodName) => {
  await storeRecording();

  await clipFiles[methodName]('clips/a.mp4');

  expect(await clipFiles.findFile('clips/a.mp4')).toBeNull();
});

test('succeeds in deleting a missing file', async () => {
  await expect(clipFiles.deleteFile('clips/missing.mp4')).resolves.toBeUndefined();
});

test('keeps the stored file when its temporary URI is deleted', async () => {
  await storeRecording();

  await clipFiles.deleteTemporaryFile(TEMPORARY_URI);

  expect(await clipFiles.findFile('clips/a.mp4')).toBe('file:///container-1/clips/a.mp4');
});

test.each([150_000_000, null])('reports availableDiskSpace of %s', (freeBytes) => {
  Paths.availableDiskSpace = freeBytes;

  expect(clipFiles.getFreeBytes()).toBe(freeBytes);
});
