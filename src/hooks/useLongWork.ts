import { createCell } from '../utils/cell';
import { toast } from '../utils/toast';
import { Cancelled, type Work } from '../utils/work';
import { useCell } from './useCell';

const BREATH_EVERY_MS = 60;

export const runningWork = createCell<{ label: string; share: number; cancel(): void } | null>(
  null,
);
const busy = createCell(false);

/** Gives undefined when the work was cancelled or failed, having said so. */
async function run<Result>(
  label: string,
  task: (work: Work) => Promise<Result>,
): Promise<Result | undefined> {
  if (busy.get()) {
    toast.info('Wait for the work in progress, or cancel it');
    return undefined;
  }
  let cancelled = false;
  let breathedAt = -Infinity;
  const cancel = (): void => {
    cancelled = true;
  };
  async function step(share: number): Promise<void> {
    if (Math.abs(Date.now() - breathedAt) >= BREATH_EVERY_MS) {
      runningWork.set({ label, share, cancel });
      await new Promise<void>(resume => setTimeout(resume, 0));
      breathedAt = Date.now();
    }
    if (cancelled) {
      throw new Cancelled();
    }
  }
  busy.set(true);
  try {
    await step(0);
    return await task({ step });
  } catch (cause) {
    if (cause instanceof Cancelled) {
      toast.info('Cancelled');
    } else {
      toast.error(cause);
    }
    return undefined;
  } finally {
    runningWork.set(null);
    busy.set(false);
  }
}

/** Runs one piece of long work at a time, under a progress pill that can cancel it. */
export function useLongWork(): { run: typeof run; busy: boolean } {
  return { run, busy: useCell(busy) };
}
