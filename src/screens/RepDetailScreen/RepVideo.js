import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Button, useLayoutSize } from '../../components';
import { ClipPlayer } from '../../components/video/ClipPlayer';
import { usePlayback } from '../../components/video/usePlayback';
import { createClipTimeline } from '../../domain/clipTimeline';
import { getRepKey } from '../../domain/reps';
import { BUTTON_HEIGHT, SCREEN_PADDING } from '../../theme/metrics';
import { ClipFileGate } from '../shared/video/ClipFileGate';

// Keeps the controls and the rep's figures in view below a portrait clip.
const MAX_VIDEO_HEIGHT_RATIO = 0.42;

export function RepVideo({ rep, clip }) {
  const { colors } = useTheme();
  const windowSize = useWindowDimensions();
  const [{ width }, handleLayout] = useLayoutSize(windowSize);
  const playback = usePlayback(createClipTimeline(clip));
  const height = Math.min(width / clip.aspectRatio, windowSize.height * MAX_VIDEO_HEIGHT_RATIO);

  return (
    <ClipFileGate rep={rep} clip={clip}>
      <View onLayout={handleLayout} style={[styles.player, { backgroundColor: colors.surface }]}>
        <ClipPlayer playback={playback} videoStyle={{ height }} />
      </View>
    </ClipFileGate>
  );
}

function VideoActionButton(buttonProps) {
  return <Button variant="tonal" isSmall style={styles.button} {...buttonProps} />;
}

// video is the result of useRepVideo.
export function RepVideoButtons({ rep, video }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!video.clip || video.isAttaching) {
    return (
      <VideoActionButton
        icon="video-outline"
        label={video.isAttaching ? t('video.saving') : t('video.add')}
        isLoading={video.isAttaching}
        onPress={() => video.openSheet('add')}
      />
    );
  }
  if (video.isMissing) return null;

  return (
    <View style={styles.buttons}>
      <VideoActionButton
        icon="timer-outline"
        label={t('videoTiming.title')}
        onPress={() => navigation.navigate('TimeFromVideo', getRepKey(rep))}
      />
      <VideoActionButton
        icon="compare"
        label={t('videoComparison.title')}
        onPress={() => navigation.navigate('Compare', getRepKey(rep))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  player: { marginTop: -SCREEN_PADDING, marginHorizontal: -SCREEN_PADDING },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, minHeight: BUTTON_HEIGHT },
});
