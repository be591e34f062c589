import { useTranslation } from 'react-i18next';

import { useShareAction } from '../../components';
import { useServices } from '../../services/ServicesContext';

// video is the result of useRepVideo. Returns items of OverflowMenu.
export function useVideoMenuItems(video) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const [shareVideo] = useShareAction(() =>
    sharing.shareFile({ uri: video.uri, mimeType: 'video/mp4' }),
  );
  if (!video.clip) return [];

  return [
    video.uri && { icon: 'share-variant-outline', label: t('video.share'), onPress: shareVideo },
    { icon: 'video-outline', label: t('video.replace'), onPress: () => video.openSheet('replace') },
    {
      icon: 'video-off-outline',
      label: t('video.remove'),
      isDestructive: true,
      onPress: video.requestRemoval,
    },
  ];
}
