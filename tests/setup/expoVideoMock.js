// A model of expo-video. A test moves a player by emitting its events.
import { useEffect, useState } from 'react';
import { View } from 'react-native';

// The players on screen, in mounting order.
export const mountedPlayers = new Set();

export class MockVideoPlayer {
  playing = false;
  currentTime = 0;
  timeUpdateEventInterval = 0;
  audioMixingMode = 'doNotMix';
  rate = 1;
  subscriptions = new Set();

  constructor(uri) {
    this.uri = uri;
  }

  get playbackRate() {
    return this.rate;
  }

  // As on iOS, setting the rate starts a paused player.
  set playbackRate(rate) {
    this.rate = rate;
    this.playing = true;
  }

  play() {
    this.playing = true;
  }

  pause() {
    this.playing = false;
  }

  addListener(eventName, listener) {
    const subscription = { eventName, listener };
    this.subscriptions.add(subscription);
    return { remove: () => this.subscriptions.delete(subscription) };
  }

  emit(eventName, payload) {
    for (const subscription of [...this.subscriptions]) {
      if (subscription.eventName === eventName) subscription.listener(payload);
    }
  }

  // timeUpdate fires only once timeUpdateEventInterval is set.
  advanceTo(currentTime) {
    this.currentTime = currentTime;
    if (this.timeUpdateEventInterval > 0) this.emit('timeUpdate', { currentTime });
  }
}

export const createVideoPlayer = jest.fn();

export function useVideoPlayer(uri, setUpPlayer) {
  const [player] = useState(() => {
    const newPlayer = new MockVideoPlayer(uri);
    setUpPlayer(newPlayer);
    return newPlayer;
  });

  useEffect(() => {
    mountedPlayers.add(player);
    return () => mountedPlayers.delete(player);
  }, [player]);

  return player;
}

export function VideoView() {
  return <View testID="videoView" />;
}
