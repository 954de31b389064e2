import { limitStorage } from '../../test/standins/wasmDriver';
import type { PanelAction } from '../action';

export default {
  label: 'Fill the storage',
  run: ({ storage }) => limitStorage(storage),
} satisfies PanelAction;
