import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareCsv(fileName) {
  await sharing.shareText({ fileName, mimeType: 'text/csv', text: 'Inés' });
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

test('shares a file that holds the text', async () => {
  const file = await shareCsv('reps.csv');

  expect(await file.text()).toBe('Inés');
});

test('deletes an export when the next one starts', async () => {
  const firstFile = await shareCsv('first.csv');

  await shareCsv('second.csv');

  expect(firstFile.exists).toBe(false);
});
