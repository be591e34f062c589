import { getFrameRate } from './clipTimeline';
import { roundTime } from './timing';

export const SLOW_MOTION_FACTORS = [1, 4, 8];

// Times are stored in hundredths of a second.
const MIN_PRECISION_SEC = 0.01;

// Returns { timeSec, precisionSec, captureFrameRate } for the real time between the clip's marks,
// or { error }. Each mark is within half a frame of its event, so the precision is one frame.
export function measureClipTime(clip) {
  const { slowMotionFactor, startTimeSec, endTimeSec } = clip;
  if (slowMotionFactor === null) return { error: 'speedMissing' };
  if (startTimeSec === null) return { error: 'startMissing' };
  if (endTimeSec === null) return { error: 'endMissing' };
  if (endTimeSec <= startTimeSec) return { error: 'markOrder' };

  const captureFrameRate = getFrameRate(clip) * slowMotionFactor;
  return {
    timeSec: roundTime((endTimeSec - startTimeSec) / slowMotionFactor),
    precisionSec: Math.max(MIN_PRECISION_SEC, roundTime(1 / captureFrameRate)),
    captureFrameRate: Math.round(captureFrameRate),
  };
}
