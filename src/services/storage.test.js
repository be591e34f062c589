import { createIosAsyncStorage, createIosDisk } from '../../tests/storage/support/iosAsyncStorage';

let mockAsyncStorage;
jest.mock('@react-native-async-storage/async-storage', () => mockAsyncStorage);

// Returns the adapter of a new process.
function launchStorage(disk) {
  jest.resetModules();
  mockAsyncStorage = createIosAsyncStorage(disk);
  return require('./storage').storage;
}

async function readJson(storage, key) {
  const [[, text]] = await storage.multiGet([key]);
  return JSON.parse(text);
}

test('returns the same JSON value after a relaunch', async () => {
  const disk = createIosDisk();

  await launchStorage(disk).multiSet([['row', '{"name":"Inés "}']]);

  expect(await readJson(launchStorage(disk), 'row')).toEqual({ name: 'Inés ' });
});

test('shrinks a row below 1,024 characters without a manifest write', async () => {
  const disk = createIosDisk();
  const storage = launchStorage(disk);
  await storage.multiSet([['row', JSON.stringify('x'.repeat(2000))]]);
  disk.isManifestWritable = false;

  await storage.multiSet([['row', '"short"']]);

  expect(await readJson(launchStorage(disk), 'row')).toBe('short');
});

test('stores a new row when it is retried after a failed manifest write', async () => {
  const disk = createIosDisk();
  const storage = launchStorage(disk);
  disk.isManifestWritable = false;
  await expect(storage.multiSet([['row', '1']])).rejects.toThrow('manifest');
  disk.isManifestWritable = true;

  await storage.multiSet([['row', '1']]);

  expect(await readJson(launchStorage(disk), 'row')).toBe(1);
});

test('rejects a retry while the manifest cannot be written', async () => {
  const disk = createIosDisk();
  const storage = launchStorage(disk);
  disk.isManifestWritable = false;
  await expect(storage.multiSet([['row', '1']])).rejects.toThrow('manifest');

  await expect(storage.multiSet([['row', '1']])).rejects.toThrow('manifest');
});

test('removes a key when it is retried after a failed manifest write', async () => {
  const disk = createIosDisk();
  const storage = launchStorage(disk);
  await storage.multiSet([['row', '1']]);
  disk.isManifestWritable = false;
  await expect(storage.multiRemove(['row'])).rejects.toThrow('manifest');
  disk.isManifestWritable = true;

  await storage.multiRemove(['row']);

  expect(await launchStorage(disk).getAllKeys()).not.toContain('row');
});

test('rejects a failed read, which a retry would report as a missing row', async () => {
  const disk = createIosDisk();
  await launchStorage(disk).multiSet([['row', '1']]);
  disk.files.set('row', new Error('Failed to read storage file.'));

  await expect(launchStorage(disk).multiGet(['row'])).rejects.toThrow('Failed to read');
});
