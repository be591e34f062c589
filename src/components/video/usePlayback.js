import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { getFrameIndex } from '../../domain/clipTimeline';
import { useAppStateChange } from '../useAppStateChange';

const PLAYBACK_RATES = [1, 0.5, 0.25];

// The state behind one set of controls. A native seek is asynchronous, so the position is kept here
// and never read back from a paused player. seekCount tells the players that the position was set.
export function usePlayback(timeline, initialPositionSec = 0) {
  const { frameRate, firstFrameIndex, lastFrameIndex } = timeline;
  const [{ positionSec, seekCount }, setPosition] = useState({
    positionSec: initialPositionSec,
    seekCount: 0,
  });
  const [isPlaying, setIsPlaying] = useState(false);
  const [isLooping, setIsLooping] = useState(false);
  const [rateIndex, setRateIndex] = useState(0);
  const frameIndex = getFrameIndex(timeline, positionSec);

  const pausePlayback = () => setIsPlaying(false);
  useAppStateChange('background', pausePlayback);
  if (!useIsFocused() && isPlaying) pausePlayback();

  function updateFrameIndex(getNewIndex) {
    setPosition((position) => ({
      positionSec: getNewIndex(getFrameIndex(timeline, position.positionSec)) / frameRate,
      seekCount: position.seekCount + 1,
    }));
  }

  function seekToFrame(newIndex) {
    pausePlayback();
    updateFrameIndex(() => newIndex);
  }

  function stepFrames(frameCount) {
    pausePlayback();
    updateFrameIndex((index) => index + frameCount);
  }

  const seekToStart = () => updateFrameIndex(() => firstFrameIndex);

  function togglePlaying() {
    if (!isPlaying && frameIndex === lastFrameIndex) seekToStart();
    setIsPlaying(!isPlaying);
  }

  return {
    timeline,
    frameIndex,
    positionSec: frameIndex / frameRate,
    seekCount,
    isPlaying,
    isLooping,
    rate: PLAYBACK_RATES[rateIndex],
    pausePlayback,
    seekToFrame,
    stepFrames,
    togglePlaying,
    toggleLooping: () => setIsLooping(!isLooping),
    cycleRate: () => setRateIndex((rateIndex + 1) % PLAYBACK_RATES.length),
    reportPosition: (newPositionSec) =>
      setPosition((position) => ({ ...position, positionSec: newPositionSec })),
    reportEnd: () => (isLooping ? seekToStart() : seekToFrame(lastFrameIndex)),
  };
}
