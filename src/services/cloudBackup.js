import { mkdir } from '@dr.pogodin/react-native-fs';

import { getClipDirectory } from './clipFiles';

// iOS backs up the document directory to iCloud, and expo-file-system has no call to prevent that.
// mkdir also sets the attribute on an existing directory. On Android, app.json turns backups off.
export const cloudBackup = {
  excludeClips: () =>
    mkdir(decodeURI(getClipDirectory().uri), { NSURLIsExcludedFromBackupKey: true }),
};
