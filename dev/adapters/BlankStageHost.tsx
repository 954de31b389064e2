import { useEffect, useEffectEvent, useImperativeHandle, type ReactNode } from 'react';
import type { StageHostProps } from '../../src/services/services';
import type { FromStage, ToStage } from '../../src/types/stage';

/** `?stage=none`: answers as the stage does but draws nothing, for machines without a GPU. */
export function BlankStageHost({ ref, onMessage }: StageHostProps): ReactNode {
  const answer = (message: FromStage): void =>
    queueMicrotask(() => onMessage(JSON.stringify(message)));
  const greet = useEffectEvent(() => answer({ type: 'ready' }));
  useEffect(() => greet(), []);
  useImperativeHandle(ref, () => ({
    post(text) {
      const message: ToStage = JSON.parse(text);
      if (message.type === 'pose') {
        answer({ type: 'drawn', poseCount: 1 });
      }
    },
  }));
  return null;
}
