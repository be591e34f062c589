import { launchImageLibraryAsync } from 'expo-image-picker';

import { videoPicker } from './videoPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));

test('resolves to the URI of a video whose duration is null', async () => {
  const assets = [{ uri: 'file:///cache/picked.mov', duration: null }];
  launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });

  expect(await videoPicker.pickVideo()).toBe('file:///cache/picked.mov');
});

test('resolves to null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await videoPicker.pickVideo()).toBeNull();
});

test('lists only videos and downloads those held in iCloud', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await videoPicker.pickVideo();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['videos'],
    shouldDownloadFromNetwork: true,
  });
});
