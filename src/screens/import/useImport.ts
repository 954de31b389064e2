import { useMemo, useState } from 'react';
import type { ReadOptions } from '../../domain/formats/read/options';
import { useDatabase } from '../../hooks/useDatabase';
import { useLongWork } from '../../hooks/useLongWork';
import { useServices } from '../../hooks/useServices';
import { afterImport, findCopies } from '../../services/import/copies';
import { importFile, type Filing } from '../../services/import/importFile';
import {
  previewFiles,
  type Candidate,
  type Preview,
  type Readable,
} from '../../services/import/previewFiles';
import { shareOf } from '../../services/import/readPicked';
import { countOf } from '../../utils/format';
import { newId } from '../../utils/ids';
import { toast } from '../../utils/toast';

export interface ImportQueue {
  /** Those that need attention come first. */
  previews: Preview[];
  /** Those that Import would store. */
  ready: Readable[];
  copies: ReturnType<typeof findCopies>;
  busy: boolean;
  pick(): Promise<void>;
  readAgain(previews: Preview[], changes: ReadOptions): Promise<void>;
  allowCopy(preview: Preview, allowed: boolean): void;
  remove(preview: Preview): void;
  /** True when no file is left that needs attention. */
  importReady(filingOf: (preview: Readable) => Filing): Promise<boolean>;
}

export function useImport(): ImportQueue {
  const db = useDatabase();
  const { files } = useServices();
  const { run, busy } = useLongWork();
  const [previews, setPreviews] = useState<Preview[]>([]);
  const [allowedCopies, setAllowedCopies] = useState<Record<string, boolean>>({});
  const copies = useMemo(() => findCopies(previews), [previews]);
  const ready = previews
    .filter(preview => preview.problem === null)
    .filter(({ id }) => !copies.has(id) || allowedCopies[id]);

  async function read(candidates: Candidate[]): Promise<Preview[]> {
    const label = `Reading ${countOf(candidates.length, 'file')}`;
    return (await run(label, work => previewFiles(db, candidates, work))) ?? [];
  }

  return {
    previews,
    ready,
    copies,
    busy,
    remove: ({ id }) => setPreviews(all => all.filter(other => other.id !== id)),
    allowCopy: ({ id }, allowed) => setAllowedCopies(all => ({ ...all, [id]: allowed })),
    async pick() {
      const picked = await files.pick({ multiple: true });
      if (picked.length > 0) {
        const added = await read(picked.map(file => ({ id: newId(), file, options: {} })));
        setPreviews(all =>
          [...all, ...added].sort((a, b) => Number(!a.problem) - Number(!b.problem)),
        );
      }
    },
    async readAgain(some, changes) {
      const again = await read(
        some.map(preview => ({ ...preview, options: { ...preview.options, ...changes } })),
      );
      setPreviews(all => all.map(old => again.find(({ id }) => id === old.id) ?? old));
    },
    async importReady(filingOf) {
      const finished = await run(`Importing ${countOf(ready.length, 'file')}`, async work => {
        for (const [done, preview] of ready.entries()) {
          const stored = await importFile(
            db,
            preview,
            filingOf(preview),
            shareOf(work, done, ready.length),
          );
          // After a failure or Cancel, the list holds exactly what is still to be imported.
          setPreviews(all => afterImport(all, preview, stored));
        }
        toast.success(`Imported ${countOf(ready.length, 'recording')}`);
        return previews.every(preview => preview.problem === null);
      });
      return finished ?? false;
    },
  };
}
