import { mkdir } from '@dr.pogodin/react-native-fs';

import { cloudBackup } from './cloudBackup';

jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { document: 'file:///App%20Data/Documents' },
  Directory: jest.fn((parentUri, name) => ({ uri: `${parentUri}/${name}/` })),
}));

test('sets the exclusion attribute on the decoded path of the clip directory', async () => {
  await cloudBackup.excludeClips();

  expect(mkdir).toHaveBeenCalledWith('file:///App Data/Documents/clips/', {
    NSURLIsExcludedFromBackupKey: true,
  });
});
