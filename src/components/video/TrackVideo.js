import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator, useTheme } from 'react-native-paper';

import { getPositionSec, getSeekTimeSec } from '../../domain/clipTimeline';
import { Text } from '../Text';
import { useClipUri } from './useClipUri';
import { ZoomView } from './ZoomView';

const TIME_UPDATE_INTERVAL_SEC = 1 / 30;

function applyPlayback(player, { seekTimeSec, rate, isPlaying }) {
  if (!isPlaying) player.pause();
  player.currentTime = seekTimeSec;
  player.timeUpdateEventInterval = isPlaying ? TIME_UPDATE_INTERVAL_SEC : 0;
  if (isPlaying) {
    // On iOS, setting playbackRate starts a paused player.
    player.playbackRate = rate;
    player.play();
  }
}

function TrackPlayer({ uri, track, playback }) {
  const { t } = useTranslation();
  const { timeline, positionSec, seekCount, isPlaying } = playback;
  const player = useVideoPlayer(uri, (newPlayer) => {
    // The default mode stops the user's music.
    newPlayer.audioMixingMode = 'mixWithOthers';
    newPlayer.muted = timeline.tracks.length > 1;
  });
  const { status } = useEvent(player, 'statusChange', { status: 'loading' });
  const isReporting = isPlaying && track === timeline.leadTrack;
  const rate = playback.rate * track.timeScale;

  const getCurrentSeekTimeSec = useEffectEvent(() => getSeekTimeSec(track, positionSec));

  useEffect(() => {
    applyPlayback(player, { seekTimeSec: getCurrentSeekTimeSec(), rate, isPlaying });
  }, [player, rate, isPlaying, seekCount, track.offsetSec]);

  useEventListener(player, 'timeUpdate', ({ currentTime }) => {
    if (isReporting) playback.reportPosition(getPositionSec(track, currentTime));
  });

  useEventListener(player, 'playToEnd', () => {
    if (isReporting) playback.reportEnd();
  });

  if (status === 'error') {
    return (
      <Text role="alert" color="onVideo" align="center" style={styles.error}>
        {t('player.unplayable')}
      </Text>
    );
  }

  return (
    <ZoomView>
      <VideoView
        player={player}
        contentFit="contain"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        // Android's default SurfaceView ignores transforms and clipping.
        surfaceType="textureView"
        style={styles.video}
      />
    </ZoomView>
  );
}

// Shows one track of playback.timeline at the playback position.
export function TrackVideo({ track, playback }) {
  const { colors } = useTheme();
  const { uri } = useClipUri(track.clip);

  return (
    <View style={[styles.container, { backgroundColor: colors.videoBackground }]}>
      {uri ? (
        <TrackPlayer key={uri} uri={uri} track={track} playback={playback} />
      ) : (
        <ActivityIndicator color={colors.onVideo} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  video: { width: '100%', height: '100%', pointerEvents: 'none' },
  error: { padding: 24 },
});
