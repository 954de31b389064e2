import type { Database } from '../src/services/database/database';
import type { BrowserStorage } from './adapters/sqlite.worker';

/** A button in the panel: the default export of each file in `actions/`. */
export interface PanelAction {
  label: string;
  /** The app starts again afterwards, to read what was changed behind its back. */
  restarts?: boolean;
  run(context: { storage: BrowserStorage; openDb(): Promise<Database> }): Promise<unknown>;
}
