import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { ask, openQuestions, type Question } from '../utils/ask';

/**
 * While `guarded`, asks before Back, a swipe or the close button removes the screen, and runs
 * `onLeave` on a yes. Call what it returns before leaving on purpose, as after a save.
 */
export function useLeaveGuard(
  guarded: boolean,
  question: Question,
  { onAsk, onLeave }: { onAsk?(): void; onLeave?(): unknown } = {},
): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);
  usePreventRemove(guarded, async ({ data }) => {
    if (!allowed.current) {
      onAsk?.();
      if (!(await ask(question))) {
        return;
      }
      await onLeave?.();
    }
    navigation.dispatch(data.action);
  });
  return useCallback(() => {
    allowed.current = true;
    // The screen may have finished by itself while the question was open.
    openQuestions
      .get()
      .find(open => open.title === question.title)
      ?.answer(null);
  }, [question.title]);
}
