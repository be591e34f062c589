import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { clampNumber } from '../../domain/numbers';
import { MAX_TAP_DISTANCE } from '../../theme/metrics';
import { useLayoutSize } from '../useLayoutSize';
import { useIsRotated } from './RotatedView';

const MAX_SCALE = 6;
const NO_ZOOM = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_ZOOM = { ...NO_ZOOM, scale: 2.5 };

// Keeps the edges of the zoomed content outside a view of the given length.
function clampOffset(offset, length, scale) {
  const maxOffset = (length * (scale - 1)) / 2;
  return clampNumber(offset, -maxOffset, maxOffset);
}

// Pinch or double tap to zoom, and drag to move. While not zoomed, drags go to the scroll view.
export function ZoomView({ children }) {
  const isRotated = useIsRotated();
  const [size, handleLayout] = useLayoutSize({ width: 0, height: 0 });
  const [{ scale, x, y }, setZoom] = useState(NO_ZOOM);

  function changeZoom({ scaleChange = 1, changeX = 0, changeY = 0 }) {
    setZoom((zoom) => {
      const newScale = clampNumber(zoom.scale * scaleChange, 1, MAX_SCALE);
      const scaleRatio = newScale / zoom.scale;
      return {
        scale: newScale,
        x: clampOffset(zoom.x * scaleRatio + changeX, size.width, newScale),
        y: clampOffset(zoom.y * scaleRatio + changeY, size.height, newScale),
      };
    });
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().runOnJS(true).onChange(changeZoom),
    Gesture.Pan()
      .enabled(scale > 1)
      .runOnJS(true)
      .onChange(({ changeX, changeY }) =>
        changeZoom(isRotated ? { changeX: changeY, changeY: -changeX } : { changeX, changeY }),
      ),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .runOnJS(true)
      .onEnd(() => setZoom(scale > 1 ? NO_ZOOM : DOUBLE_TAP_ZOOM)),
  );
  const transform = [{ translateX: x }, { translateY: y }, { scale }];

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={handleLayout} style={StyleSheet.absoluteFill}>
        <View style={[StyleSheet.absoluteFill, { transform }]}>{children}</View>
      </View>
    </GestureDetector>
  );
}
