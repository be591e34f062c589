import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayoutSize } from '../useLayoutSize';

const RotationContext = createContext(false);

// Gestures report movement in window coordinates, whose y axis is the x axis inside a RotatedView.
export function useIsRotated() {
  return useContext(RotationContext);
}

// Fills its parent with children turned clockwise by 90°. The app itself is locked to portrait.
export function RotatedView({ children }) {
  const [{ width, height }, handleLayout] = useLayoutSize(useWindowDimensions());
  const frame = {
    left: (width - height) / 2,
    top: (height - width) / 2,
    width: height,
    height: width,
  };

  return (
    <View onLayout={handleLayout} style={styles.container}>
      <View style={[styles.content, frame]}>
        <RotationContext value>{children}</RotationContext>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  content: { position: 'absolute', transform: [{ rotate: '90deg' }] },
});
