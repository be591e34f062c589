import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { EmptyState } from '../../../components';
import { useClipUri } from '../../../components/video/useClipUri';
import { getRepKey } from '../../../domain/reps';
import { setRepClip } from '../../../redux/repThunks';

// Shows children, or "Video not found" in a view with missingStyle when the clip's file is missing.
export function ClipFileGate({ rep, clip, missingStyle, onUnlink, children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { isMissing } = useClipUri(clip);
  if (!isMissing) return children;

  function unlinkClip() {
    onUnlink?.();
    dispatch(setRepClip(getRepKey(rep), null));
  }

  return (
    <View style={missingStyle}>
      <EmptyState
        icon="video-off-outline"
        title={t('video.missingTitle')}
        message={t('video.missingMessage')}
        actionLabel={t('video.unlink')}
        onAction={unlinkClip}
      />
    </View>
  );
}
