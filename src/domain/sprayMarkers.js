import { sort } from 'd3-array';

import { groupItems } from './grouping';

function mergeNearbySpots(reps, minSpacingYards) {
  const markers = [];
  const spots = sort(
    groupItems(reps, (rep) => rep.yardLine),
    ([yardLine]) => yardLine,
  );

  for (const [yardLine, spotReps] of spots) {
    const previousMarker = markers.at(-1);
    if (previousMarker && yardLine - previousMarker.yardLine < minSpacingYards) {
      previousMarker.maxYardLine = yardLine;
      previousMarker.yardLine = (previousMarker.minYardLine + yardLine) / 2;
      previousMarker.reps = previousMarker.reps.concat(spotReps);
    } else {
      markers.push({ yardLine, minYardLine: yardLine, maxYardLine: yardLine, reps: spotReps });
    }
  }
  return markers;
}

// Kicks from one spot share a marker, and so do spots whose markers would hide each other because
// they are less than minSpacingYards apart. A kick without a hash is drawn in the middle.
export function computeSprayMarkers(reps, minSpacingYards) {
  return [...groupItems(reps, (rep) => rep.hash ?? 'M')].flatMap(([hash, hashReps]) =>
    mergeNearbySpots(hashReps, minSpacingYards).map((marker) => ({
      ...marker,
      id: `${hash}${marker.minYardLine}`,
      hash,
    })),
  );
}
