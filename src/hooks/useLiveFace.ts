import { useFocusEffect } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import type { LiveFace, LiveStatus } from '../services/tracking/liveFace';
import { useCell } from './useCell';

export const LiveFaceContext = createContext<LiveFace | null>(null);

type Live = Omit<LiveFace, 'status'> & { status: LiveStatus };

/** Keeps the camera running while the screen is in front. */
export function useLiveFace(): Live {
  const live = useContext(LiveFaceContext)!;
  useFocusEffect(live.hold);
  return { ...live, status: useCell(live.status) };
}
