import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { newFrame, type Frame } from '../domain/frame';
import type { FrameFeed } from '../services/tracking/faceTracker';

/** Something of the latest frame, for words and figures: read a few times a second, not each frame. */
export function useFeedValue<Value extends string | number | boolean | null>(
  feed: FrameFeed,
  valueOf: (frame: Frame) => Value,
  everyMs = 200,
): Value | undefined {
  const [value, setValue] = useState<Value>();
  const focused = useIsFocused();
  const read = useEffectEvent((frame: Frame) => setValue(valueOf(frame)));
  useEffect(() => {
    if (focused) {
      let latest: Frame | undefined;
      const unsubscribe = feed.subscribe(frame => (latest ??= newFrame()).set(frame));
      const timer = setInterval(() => latest && read(latest), everyMs);
      return () => {
        unsubscribe();
        clearInterval(timer);
      };
    }
  }, [feed, everyMs, focused]);
  return value;
}
