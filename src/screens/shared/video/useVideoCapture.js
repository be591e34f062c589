import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { isStorageLow } from '../../../domain/clips';
import { addLibraryClip } from '../../../redux/clipThunks';
import { useServices } from '../../../services/ServicesContext';

// Starts a recording or a library pick for a rep. failure is null or { code }, and storageWarning
// is null or { freeBytes, onConfirm, onCancel }.
export function useVideoCapture(repKey) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { clipFiles, permissions } = useServices();
  const [failure, setFailure] = useState(null);
  const [storageWarning, setStorageWarning] = useState(null);
  const [isAttaching, setIsAttaching] = useState(false);
  const isAttachingRef = useRef(false);

  const [shownRepId, setShownRepId] = useState(repKey.repId);
  if (shownRepId !== repKey.repId) {
    setShownRepId(repKey.repId);
    setFailure(null);
  }

  function openCamera({ isMuted }) {
    const onCancel = () => setStorageWarning(null);
    function onConfirm() {
      setStorageWarning(null);
      navigation.navigate('Camera', { repKey, isMuted });
    }

    setFailure(null);
    const freeBytes = clipFiles.getFreeBytes();
    if (isStorageLow(freeBytes)) setStorageWarning({ freeBytes, onConfirm, onCancel });
    else onConfirm();
  }

  async function recordVideo() {
    if (!(await permissions.requestCamera())) setFailure({ code: 'cameraDenied' });
    else if (!(await permissions.requestMicrophone())) setFailure({ code: 'microphoneDenied' });
    else openCamera({ isMuted: false });
  }

  async function attachVideo() {
    if (isAttachingRef.current) return;
    isAttachingRef.current = true;
    setIsAttaching(true);
    setFailure(null);
    setFailure(await dispatch(addLibraryClip(repKey)));
    isAttachingRef.current = false;
    setIsAttaching(false);
  }

  return {
    failure,
    storageWarning,
    isAttaching,
    recordVideo,
    recordMutedVideo: () => openCamera({ isMuted: true }),
    attachVideo,
    clearFailure: () => setFailure(null),
  };
}
