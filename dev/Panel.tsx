import { useState, type ReactNode } from 'react';
import { openDatabase } from '../src/services/database/database';
import { messageOf } from '../src/utils/errors';
import type { PanelAction } from './action';
import { setBrowserTextScale, useBrowserTextScale } from './adapters/browserTextScale';
import { openStorage } from './adapters/storage';
import { FACE_NAMES, faceName, showFace } from './face';

const ACTIONS = import.meta.glob<PanelAction>('./actions/*.ts', { eager: true, import: 'default' });

export function Panel(): ReactNode {
  const [open, setOpen] = useState(false);
  const [outcome, setOutcome] = useState('');

  async function run(action: PanelAction): Promise<void> {
    setOutcome('Working…');
    const storage = await openStorage();
    await action.run({ storage, openDb: () => openDatabase(storage) });
    if (action.restarts) {
      location.reload();
    } else {
      setOutcome('Finished');
    }
  }

  return (
    <>
      <button aria-label="Developer panel" aria-expanded={open} onClick={() => setOpen(!open)} />
      <div>
        <label>
          Face
          <select value={faceName} onChange={({ target }) => showFace(target.value)}>
            {FACE_NAMES.map(name => (
              <option key={name}>{name}</option>
            ))}
          </select>
        </label>
        <label>
          Text size
          <input
            type="range"
            min={1}
            max={2}
            step={0.25}
            value={useBrowserTextScale()}
            onChange={({ target }) => setBrowserTextScale(target.valueAsNumber)}
          />
        </label>
        {Object.values(ACTIONS).map(action => (
          <button
            key={action.label}
            onClick={() => run(action).catch(cause => setOutcome(messageOf(cause)))}
          >
            {action.label}
          </button>
        ))}
        <small>{outcome}</small>
      </div>
    </>
  );
}
