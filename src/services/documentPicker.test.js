import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';

import { documentPicker } from './documentPicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function pickFileWithText(text) {
  const file = new File(Paths.cache, 'backup.json');
  file.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: file.name, uri: file.uri }],
  });
  return documentPicker.pickDocument();
}

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await documentPicker.pickDocument()).toBeNull();
});

test('reads the text of the picked file', async () => {
  const document = await pickFileWithText('{}');

  expect(await document.readText()).toBe('{}');
});

test('measures the file when the picker reports no size', async () => {
  const document = await pickFileWithText('{}');

  expect(document.sizeBytes).toBe(2);
});
