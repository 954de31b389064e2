import { scriptedTracker } from '../../test/standins/scriptedTracker';
import type { Face } from '../face';

export default (): Face => ({
  tracker: scriptedTracker(() => null, { isSupported: async () => false }),
});
