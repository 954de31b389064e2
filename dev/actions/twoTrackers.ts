import { TWO_TRACKERS } from '../../test/standins/sampleCases';
import { addSampleCase } from '../../test/standins/sampleClinic';
import type { PanelAction } from '../action';

export default {
  label: 'Load a subject seen with two trackers',
  restarts: true,
  run: async ({ openDb }) => addSampleCase(await openDb(), TWO_TRACKERS),
} satisfies PanelAction;
