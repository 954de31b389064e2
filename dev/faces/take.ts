import { takeTracker } from '../../test/standins/scriptedTracker';
import { chosenTake } from '../chosenTake';
import type { Face, FaceContext } from '../face';

/** The file last chosen in the panel. */
export default async ({ speed }: FaceContext): Promise<Face> => ({
  tracker: takeTracker(await chosenTake(), { speed }),
});
