import { useState } from 'react';

// Returns the size of a view and its onLayout handler. initialSize applies until the first layout,
// and a hidden view, which measures 0, keeps its last size. The size is rounded up, because Svg
// truncates a fractional width.
export function useLayoutSize(initialSize) {
  const [size, setSize] = useState(initialSize);

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0)
      setSize({ width: Math.ceil(layout.width), height: Math.ceil(layout.height) });
  }

  return [size, handleLayout];
}
