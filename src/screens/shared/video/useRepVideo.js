import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Dialog } from '../../../components';
import { useClipUri } from '../../../components/video/useClipUri';
import { MAX_CLIP_DURATION_SEC } from '../../../domain/clips';
import { getRepKey } from '../../../domain/reps';
import { selectRepClip } from '../../../redux/repSelectors';
import { setRepClip } from '../../../redux/repThunks';
import { useServices } from '../../../services/ServicesContext';
import { useVideoCapture } from './useVideoCapture';
import { VideoSheet } from './VideoSheet';
import { formatDuration, formatFileSize } from './videoText';

function useFailureBanner({ failure, clearFailure, recordMutedVideo }) {
  const { t } = useTranslation();
  const { permissions } = useServices();
  if (!failure) return null;

  function openSettings() {
    clearFailure();
    permissions.openSettings();
  }

  const { code, durationSec = 0 } = failure;
  const isPermissionDenied = code === 'cameraDenied' || code === 'microphoneDenied';
  const actions = [
    code === 'microphoneDenied' && { label: t('video.recordMuted'), onPress: recordMutedVideo },
    isPermissionDenied && { label: t('video.openSettings'), onPress: openSettings },
  ];

  return {
    tone: isPermissionDenied ? 'warning' : 'error',
    message: t(`videoErrors.${code}`, {
      duration: formatDuration(durationSec),
      maxDurationSec: MAX_CLIP_DURATION_SEC,
    }),
    actions: actions.filter(Boolean),
    onClose: clearFailure,
  };
}

// Adding, replacing and removing the video of a saved or draft rep. The caller renders overlays, and
// a Banner while there are bannerProps.
export function useRepVideo(rep) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const repKey = getRepKey(rep);
  const clip = useSelector((state) => selectRepClip(state, repKey));
  const { uri, isMissing } = useClipUri(clip);
  const capture = useVideoCapture(repKey);
  const bannerProps = useFailureBanner(capture);
  const [sheet, setSheet] = useState({ isVisible: false });
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { storageWarning, isAttaching } = capture;

  const requestRemoval = () => setIsConfirmingRemoval(true);

  function removeClip() {
    setIsConfirmingRemoval(false);
    dispatch(setRepClip(repKey, null));
  }

  const overlays = (
    <>
      <VideoSheet
        {...sheet}
        rep={rep}
        onRecord={capture.recordVideo}
        onAttach={capture.attachVideo}
        onRemove={requestRemoval}
        onDismiss={() => setSheet({ ...sheet, isVisible: false })}
      />
      {storageWarning && (
        <Dialog
          title={t('video.lowStorageTitle')}
          message={t('video.lowStorageMessage', {
            size: formatFileSize(storageWarning.freeBytes, t),
          })}
          confirmLabel={t('video.recordAnyway')}
          onConfirm={storageWarning.onConfirm}
          onCancel={storageWarning.onCancel}
        />
      )}
      {isConfirmingRemoval && (
        <Dialog
          title={t('video.removeTitle')}
          message={t('video.removeMessage')}
          confirmLabel={t('video.confirmRemove')}
          isDestructive
          onConfirm={removeClip}
          onCancel={() => setIsConfirmingRemoval(false)}
        />
      )}
    </>
  );

  return {
    clip,
    uri,
    isMissing,
    isAttaching,
    bannerProps,
    overlays,
    requestRemoval,
    openSheet: (mode) => setSheet({ mode, isVisible: true }),
  };
}
