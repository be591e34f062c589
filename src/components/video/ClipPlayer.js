import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isPortraitClip } from '../../domain/clips';
import { darkTheme } from '../../theme';
import { ModalPortal } from '../ModalPortal';
import { useBackButton } from '../useBackButton';
import { DarkThemeProvider } from './DarkThemeProvider';
import { PlaybackControls } from './PlaybackControls';
import { RotatedView } from './RotatedView';
import { TrackVideo } from './TrackVideo';

function Tracks({ playback, renderCaption }) {
  const { tracks } = playback.timeline;
  const isSideBySide = tracks.every(({ clip }) => isPortraitClip(clip));

  return (
    <View style={[styles.tracks, isSideBySide && styles.sideBySideTracks]}>
      {tracks.map((track) => (
        <View key={track.clip.id} style={styles.fill}>
          <TrackVideo track={track} playback={playback} />
          {renderCaption?.(track.clip)}
        </View>
      ))}
    </View>
  );
}

function FullScreenView({ isRotated, children }) {
  const insets = useSafeAreaInsets();
  const containerStyle = {
    backgroundColor: darkTheme.colors.background,
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
  };

  return (
    <DarkThemeProvider>
      <ModalPortal>
        <View role="dialog" style={[StyleSheet.absoluteFill, containerStyle]}>
          {isRotated ? <RotatedView>{children}</RotatedView> : children}
        </View>
      </ModalPortal>
    </DarkThemeProvider>
  );
}

// The clips of playback.timeline above their controls. videoStyle sizes the area of the clips, and
// renderCaption(clip) returns what goes below each one.
export function ClipPlayer({ playback, videoStyle, renderCaption }) {
  const [isFullScreen, setIsFullScreen] = useState(false);
  useBackButton(isFullScreen, () => setIsFullScreen(false));
  const { tracks } = playback.timeline;

  const controls = (
    <PlaybackControls
      playback={playback}
      isFullScreen={isFullScreen}
      onToggleFullScreen={() => setIsFullScreen(!isFullScreen)}
    />
  );

  if (isFullScreen) {
    return (
      <FullScreenView isRotated={tracks.length === 1 && !isPortraitClip(tracks[0].clip)}>
        <Tracks playback={playback} />
        {controls}
      </FullScreenView>
    );
  }

  return (
    <>
      <View style={videoStyle}>
        <Tracks playback={playback} renderCaption={renderCaption} />
      </View>
      {controls}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  tracks: { flex: 1, gap: 2 },
  sideBySideTracks: { flexDirection: 'row' },
});
