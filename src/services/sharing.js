import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const EXPORT_DIRECTORY_NAME = 'exports';

// Resolves when the share sheet closes. Neither platform reports whether the user cancelled.
function shareFile({ uri, mimeType }) {
  return shareAsync(uri, { mimeType });
}

// On Android the receiving app can still be reading the file after the sheet has closed, so an
// export is deleted only when the next one starts.
async function shareText({ fileName, mimeType, text }) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, fileName);
  file.write(text);
  await shareFile({ uri: file.uri, mimeType });
}

export const sharing = { shareFile, shareText };
