import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const documentPicker = {
  // Resolves to { name, sizeBytes, readText }, or to null when the user cancels. Any type can be
  // picked, because file providers disagree on the MIME type of JSON. Copying to the cache would read
  // the file before its size is checked.
  async pickDocument() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: false });
    if (canceled) return null;

    const [{ name, size, uri }] = assets;
    const file = new File(uri);
    return { name, sizeBytes: size ?? file.size, readText: () => file.text() };
  },
};
