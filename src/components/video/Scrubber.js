import { scaleLinear } from 'd3-scale';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useTheme } from 'react-native-paper';

import { getFrameIndex } from '../../domain/clipTimeline';
import { TOUCH_TARGET_SIZE } from '../../theme/metrics';
import { useFormatter } from '../LocalizationProvider';
import { useIsRotated } from './RotatedView';

const THUMB_SIZE = 20;
const ACCESSIBILITY_STEPS = { increment: 5, decrement: -5 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }));

// The timeline's marks are drawn on the track, with the span between two of them filled.
export function Scrubber({ playback }) {
  const { t, formatValue } = useFormatter();
  const { colors } = useTheme();
  const isRotated = useIsRotated();
  const [trackView, setTrackView] = useState(null);
  const { timeline, frameIndex, positionSec } = playback;
  const { firstFrameIndex, lastFrameIndex, markPositionsSec } = timeline;
  const getPercentage = scaleLinear([firstFrameIndex, lastFrameIndex], [0, 100]).clamp(true);
  const markPercentages = markPositionsSec.map((markSec) =>
    getPercentage(getFrameIndex(timeline, markSec)),
  );

  function seekToTouch({ absoluteX, absoluteY }) {
    const { x, y, width, height } = trackView.getBoundingClientRect();
    const fraction = isRotated ? (absoluteY - y) / height : (absoluteX - x) / width;
    playback.seekToFrame(Math.round(getPercentage.invert(100 * fraction)));
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin(seekToTouch)
    .onUpdate(seekToTouch);
  const progress = `${getPercentage(frameIndex)}%`;
  const primaryFill = { backgroundColor: colors.primary };
  const accentFill = { backgroundColor: colors.accent };

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={t('player.position')}
        aria-valuemin={firstFrameIndex}
        aria-valuemax={lastFrameIndex}
        aria-valuenow={frameIndex}
        aria-valuetext={formatValue(positionSec, 'time')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          playback.stepFrames(ACCESSIBILITY_STEPS[nativeEvent.actionName])
        }
        style={styles.container}
      >
        <View ref={setTrackView} style={[styles.track, { backgroundColor: colors.outline }]}>
          <View style={[styles.fill, primaryFill, { width: progress }]} />
          {markPercentages.length === 2 && (
            <View
              style={[
                styles.fill,
                accentFill,
                { left: `${markPercentages[0]}%`, right: `${100 - markPercentages[1]}%` },
              ]}
            />
          )}
          {markPercentages.map((percentage, markIndex) => (
            <View key={markIndex} style={[styles.mark, accentFill, { left: `${percentage}%` }]} />
          ))}
          <View style={[styles.thumb, primaryFill, { left: progress }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  container: {
    flex: 1,
    height: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: THUMB_SIZE / 2,
  },
  track: { height: 6, justifyContent: 'center', borderRadius: 3 },
  fill: { position: 'absolute', height: 6, borderRadius: 3 },
  mark: { position: 'absolute', width: 4, height: 30, marginLeft: -2, borderRadius: 2 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
  },
});
