import type { PanelAction } from '../action';
import { forgetChosenTake } from '../chosenTake';

export default {
  label: 'Reset everything',
  restarts: true,
  run: ({ storage }) => Promise.all([storage.wipe(), forgetChosenTake()]),
} satisfies PanelAction;
