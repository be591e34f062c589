import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../components';
import { getRepKind } from '.';

// The charting panel of rep.kind. header goes above it; sessionReps are the athlete's earlier reps.
// A scroll that starts on a button fires onPressIn, so the stopwatch is outside the ScrollView.
export function RepEditor({ rep, sessionReps, header, onChange, onRunningChange }) {
  const { Panel, FixedControls } = getRepKind(rep.kind);
  const [isOptionalStopwatchOn, setIsOptionalStopwatchOn] = useState(false);
  const [viewport, handleLayout] = useLayoutSize({ height: Infinity });
  const [contentHeight, setContentHeight] = useState(0);

  return (
    <View style={styles.editor}>
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        onLayout={handleLayout}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={styles.panel}
      >
        {header}
        <Panel
          rep={rep}
          sessionReps={sessionReps}
          isScrollable={Math.floor(contentHeight) > viewport.height}
          isOptionalStopwatchOn={isOptionalStopwatchOn}
          onOptionalStopwatchChange={setIsOptionalStopwatchOn}
          onChange={onChange}
        />
      </ScrollView>
      <View style={styles.fixedControls}>
        <FixedControls
          rep={rep}
          isOptionalStopwatchOn={isOptionalStopwatchOn}
          onChange={onChange}
          onRunningChange={onRunningChange}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1 },
  panel: { flexGrow: 1, gap: 8, paddingHorizontal: 12, paddingTop: 10 },
  fixedControls: { gap: 8, paddingHorizontal: 12, paddingVertical: 8 },
});
