import { Children, useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { SCREEN_PADDING } from '../theme/metrics';

// Leaves part of the previous chip visible.
const SELECTED_CHIP_INSET = 120;

export function ChipGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

// One scrolling row of chips in the app bar. It keeps the chip at selectedIndex in view.
export function ChipRow({ selectedIndex, children }) {
  const scrollViewRef = useRef(null);
  const [chipOffsets, setChipOffsets] = useState({});
  const selectedOffset = chipOffsets[selectedIndex];

  useEffect(() => {
    if (selectedOffset === undefined) return;
    scrollViewRef.current.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  function storeChipOffset(chipIndex, { x }) {
    setChipOffsets((offsets) => ({ ...offsets, [chipIndex]: x }));
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {Children.toArray(children).map((chip, chipIndex) => (
        <View
          key={chip.key}
          onLayout={(event) => storeChipOffset(chipIndex, event.nativeEvent.layout)}
          style={styles.chipContainer}
        >
          {chip}
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  row: { paddingHorizontal: SCREEN_PADDING - 4, paddingBottom: 6 },
  // Room for the chip's hitSlop, which cannot extend past its parent.
  chipContainer: { padding: 4 },
});
