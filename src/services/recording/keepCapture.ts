import { ENDINGS } from '../../domain/endings';
import { MIN_DURATION_MS } from '../../domain/take';
import type { Recording } from '../../types/model/recording';
import { ask } from '../../utils/ask';
import { NOT_ENOUGH_SPACE, OWNER_DELETED, messageOf } from '../../utils/errors';
import { toast } from '../../utils/toast';
import type { Capture, Ending } from './capture';

async function askToRetry(cause: unknown): Promise<boolean> {
  const problem = messageOf(cause);
  if (problem === OWNER_DELETED) {
    toast.warning(`The recording was not kept. ${problem}`);
    return false;
  }
  const full = problem === NOT_ENOUGH_SPACE;
  return ask({
    title: full ? problem : 'The recording is not saved yet',
    message: `Every frame is safe while Mimetry stays open. ${full ? 'Free some space, then retry.' : problem}`,
    confirmLabel: 'Retry',
    cancelLabel: 'Discard',
    insistent: true,
  });
}

/** Saves a capture, retrying for as long as the user likes. Null if it is too short or discarded. */
export async function keepCapture(capture: Capture, ending: Ending): Promise<Recording | null> {
  const reason = ENDINGS[ending.status];
  let wanted = capture.facts().durationMs >= MIN_DURATION_MS;
  if (!wanted) {
    toast.warning(`${reason ?? ''} A recording must last at least 1 second.`.trim());
  }
  while (wanted) {
    try {
      const recording = await capture.save(ending);
      if (reason) {
        toast.info(`${reason} The recording is saved.`);
      }
      return recording;
    } catch (cause) {
      wanted = await askToRetry(cause);
    }
  }
  await capture.discard().catch(toast.error);
  return null;
}
