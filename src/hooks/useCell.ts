import { useSyncExternalStore } from 'react';
import type { Cell } from '../utils/cell';

export function useCell<Value>(cell: Cell<Value>): Value {
  return useSyncExternalStore(cell.subscribe, cell.get);
}
