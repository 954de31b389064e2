import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type RefObject } from 'react';
import { AppState } from 'react-native';
import type { Orbit } from '../domain/orbit';
import type { StageHostHandle } from '../services/services';
import { createStageLink, type StageLink } from '../services/stage/stageLink';
import type { FrameFeed } from '../services/tracking/faceTracker';
import type { Cell } from '../utils/cell';

/** Carries frames and the orbit to a stage page while its screen can be seen. */
export function useStageLink(
  host: RefObject<StageHostHandle | null>,
  feed: FrameFeed,
  orbit?: Cell<Orbit>,
): StageLink {
  const [link] = useState(() => createStageLink(message => host.current?.post(message)));
  const focused = useIsFocused();

  useEffect(() => (focused ? feed.subscribe(link.setFrame) : undefined), [link, feed, focused]);

  useEffect(() => {
    if (orbit) {
      link.setOrbit(orbit.get());
      return orbit.subscribe(() => link.setOrbit(orbit.get()));
    }
  }, [link, orbit]);

  useEffect(() => {
    const update = (): void => link.setVisible(focused && AppState.currentState !== 'background');
    update();
    const subscription = AppState.addEventListener('change', update);
    return () => subscription.remove();
  }, [link, focused]);

  return link;
}
