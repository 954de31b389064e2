import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo } from 'react';
import type { Take } from '../domain/take';
import { createPlayback, takeFeed, type Playback } from '../services/stage/playback';
import type { FrameFeed } from '../services/tracking/faceTracker';

interface Start {
  startMs?: number;
  playing?: boolean;
}

/** A clock for replaying takes. It pauses when its screen is left, and never causes a render. */
export function usePlayback(durationMs: number, { startMs, playing }: Start = {}): Playback {
  const playback = useMemo(() => createPlayback(durationMs, startMs), [durationMs, startMs]);
  useEffect(() => {
    if (playing) {
      playback.play();
    }
    return playback.pause;
  }, [playback, playing]);
  useFocusEffect(useCallback(() => playback.pause, [playback]));
  return playback;
}

export function useTakeFeed(playback: Playback, take: Take, offsetMs = 0): FrameFeed {
  return useMemo(() => takeFeed(playback, take, offsetMs), [playback, take, offsetMs]);
}
