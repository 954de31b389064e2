import type { PanelAction } from '../action';
import { chooseFiles } from '../adapters/browserFiles';
import { keepChosenTake } from '../chosenTake';
import { query } from '../face';

export default {
  label: 'Play a take as the face',
  restarts: true,
  async run() {
    for (const file of await chooseFiles(false)) {
      await keepChosenTake(file);
      query.set('face', 'take');
      history.replaceState(null, '', `?${query}`);
    }
  },
} satisfies PanelAction;
