import { scaleLinear } from 'd3-scale';

import { FIELD_MARKINGS, FIELD_WIDTH_FEET } from '../../domain/fieldMarkings';
import { clampYardLine } from '../../domain/kinds/fieldGoal';

export const END_ZONE_HEIGHT = 60;
export const CROSSBAR_Y = 38;

// Turf below the last yard line, in points.
const BOTTOM_PADDING = 18;

// Pro hashes are closer together than a finger or a marker is wide.
const MIN_HASH_OFFSET = 46;

const HASH_SIGNS = { L: -1, M: 0, R: 1 };

// Converts between field positions and points of a drawing that has the goalposts at the top.
export function createFieldGeometry({ width, height, maxYardLine, fieldMarkings }) {
  const { hashSpacingFeet, postWidthFeet } = FIELD_MARKINGS[fieldMarkings];
  const pointsPerFoot = width / FIELD_WIDTH_FEET;
  const centerX = width / 2;
  const hashOffset = (hashSpacingFeet * pointsPerFoot) / 2;
  const markerOffset = Math.max(hashOffset, MIN_HASH_OFFSET);
  const getY = scaleLinear([0, maxYardLine], [END_ZONE_HEIGHT, height - BOTTOM_PADDING]);

  function getHashAt(x) {
    if (Math.abs(x - centerX) <= markerOffset / 2) return 'M';
    return x < centerX ? 'L' : 'R';
  }

  return {
    width,
    height,
    maxYardLine,
    centerX,
    halfPostWidth: (postWidthFeet * pointsPerFoot) / 2,
    pointsPerYard: getY(1) - getY(0),
    getY,
    getHashX: (hash) => centerX + HASH_SIGNS[hash] * hashOffset,
    getMarkerX: (hash) => centerX + HASH_SIGNS[hash] * markerOffset,
    getPositionAt: ({ x, y }) => ({ yardLine: clampYardLine(getY.invert(y)), hash: getHashAt(x) }),
  };
}

// Returns the SVG path of a kick from (x, y). result is 'MADE', a missDir, or null for a miss
// without a direction.
export function createKickPath({ centerX, halfPostWidth }, { x, y, result }) {
  const wideOffset = halfPostWidth + 20;
  const getPointToward = (fraction) => [
    x + (centerX - x) * fraction,
    y + (CROSSBAR_Y - y) * fraction,
  ];
  const [endX, endY] =
    {
      MADE: [centerX, CROSSBAR_Y - 16],
      WL: [centerX - wideOffset, CROSSBAR_Y - 18],
      WR: [centerX + wideOffset, CROSSBAR_Y - 18],
      SHORT: [centerX + (x - centerX) * 0.2, END_ZONE_HEIGHT + 4],
      BLOCK: getPointToward(0.22),
    }[result] ?? getPointToward(0.5);

  return `M${x} ${y}Q${x} ${(y + endY) / 2} ${endX} ${endY}`;
}
