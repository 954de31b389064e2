import { freeStorage } from '../../test/standins/wasmDriver';
import type { PanelAction } from '../action';

export default {
  label: 'Free the storage',
  run: ({ storage }) => freeStorage(storage),
} satisfies PanelAction;
