import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectFieldMarkings } from '../../redux/settingsSlice';
import { useLayoutSize } from '../useLayoutSize';
import { createFieldGeometry } from './fieldGeometry';

// Returns the geometry of a field that fills a view, and that view's onLayout handler.
export function useFieldGeometry({ maxYardLine, initialHeight }) {
  const fieldMarkings = useSelector(selectFieldMarkings);
  const [{ width, height }, handleLayout] = useLayoutSize({ width: 326, height: initialHeight });
  const geometry = useMemo(
    () => createFieldGeometry({ width, height, maxYardLine, fieldMarkings }),
    [width, height, maxYardLine, fieldMarkings],
  );

  return [geometry, handleLayout];
}
