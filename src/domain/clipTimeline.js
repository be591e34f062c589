// A timeline is the range of frames that one set of playback controls moves through:
//   { frameRate, firstFrameIndex, lastFrameIndex, markPositionsSec, tracks, leadTrack }
// A track is { clip, offsetSec, timeScale }. At position p it shows offsetSec + p * timeScale of its
// clip. leadTrack is the track that ends last, and its player reports the position.
import { greatest, max, min } from 'd3-array';

import { clampNumber } from './numbers';

const DEFAULT_FRAME_RATE = 30;

// The frame rate of a file is nominal, and null or 0 when the file declares none.
export function getFrameRate(clip) {
  return clip.frameRate || DEFAULT_FRAME_RATE;
}

function getTrackEndSec({ clip, offsetSec, timeScale }) {
  return (clip.durationSec - offsetSec) / timeScale;
}

// The timeline begins where every clip has a frame. A clip that ends early holds its last frame.
function createTimeline(tracks, markPositionsSec) {
  const frameRate = max(tracks, ({ clip, timeScale }) => getFrameRate(clip) * timeScale);
  const leadInSec = min(tracks, ({ offsetSec, timeScale }) => offsetSec / timeScale);
  const leadTrack = greatest(tracks, getTrackEndSec);
  return {
    frameRate,
    // Unary minus would give -0.
    firstFrameIndex: 0 - Math.round(leadInSec * frameRate),
    lastFrameIndex: Math.max(0, Math.round(getTrackEndSec(leadTrack) * frameRate) - 1),
    markPositionsSec,
    tracks,
    leadTrack,
  };
}

export function createClipTimeline(clip) {
  const markPositionsSec = [clip.startTimeSec, clip.endTimeSec].filter(Number.isFinite);
  return createTimeline([{ clip, offsetSec: 0, timeScale: 1 }], markPositionsSec);
}

// Position 0 is each clip's start mark. A slower clip is sped up to the pace of the other one.
export function createComparisonTimeline(clips) {
  const getFactor = (clip) => clip.slowMotionFactor ?? 1;
  const tracks = clips.map((clip) => ({
    clip,
    offsetSec: clip.startTimeSec ?? 0,
    timeScale: getFactor(clip) / min(clips, getFactor),
  }));
  return createTimeline(tracks, [0]);
}

// positionSec is the start of a frame, possibly at another frame rate. Returns the nearest frame.
export function getFrameIndex({ frameRate, firstFrameIndex, lastFrameIndex }, positionSec) {
  return clampNumber(Math.round(positionSec * frameRate), firstFrameIndex, lastFrameIndex);
}

// Returns the middle of the frame, because a seek to a frame boundary can show either neighbour.
export function getSeekTimeSec({ clip, offsetSec, timeScale }, positionSec) {
  const frameIndex = getFrameIndex(createClipTimeline(clip), offsetSec + positionSec * timeScale);
  return (frameIndex + 0.5) / getFrameRate(clip);
}

// Returns the position of the frame that the track's player shows at currentTimeSec.
export function getPositionSec({ clip, offsetSec, timeScale }, currentTimeSec) {
  const frameRate = getFrameRate(clip);
  return (Math.floor(currentTimeSec * frameRate) / frameRate - offsetSec) / timeScale;
}
