import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';

// Returns { uri, isMissing }. uri is absolute, and null until the file is found. clip may be null.
export function useClipUri(clip) {
  const fileUri = clip?.fileUri;
  const { clipFiles } = useServices();
  const [result, setResult] = useState({ uri: null, isMissing: false });

  useEffect(() => {
    if (!fileUri) return undefined;
    let isCurrent = true;
    clipFiles.findFile(fileUri).then((uri) => {
      if (isCurrent) setResult({ uri, isMissing: uri === null });
    });
    return () => {
      isCurrent = false;
    };
  }, [clipFiles, fileUri]);

  return result;
}
