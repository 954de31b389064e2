import { safeFileName } from '../domain/formats/fileName';
import { restoreBackup, type RestoreQuestions } from '../services/backup/restoreBackup';
import { writeBackup } from '../services/backup/writeBackup';
import { readSettings } from '../services/database/settings';
import { getSubject } from '../services/database/subjects';
import { writeOutgoing } from '../services/export/writeOutgoing';
import { settingsRead } from '../store';
import { useAppDispatch } from '../store/hooks';
import { preferencesChanged } from '../store/slices/preferences';
import { ask, choose } from '../utils/ask';
import { messageOf } from '../utils/errors';
import { countOf, listOf } from '../utils/format';
import { toast } from '../utils/toast';
import { Cancelled } from '../utils/work';
import { useDatabase } from './useDatabase';
import { useLongWork } from './useLongWork';
import { useServices } from './useServices';

export interface RestoreOutcome {
  tone: 'success' | 'error';
  title: string;
  message: string;
}

interface Backups {
  busy: boolean;
  backUp(): Promise<void>;
  /** Shares one subject, with all that is theirs, as a backup file. */
  send(subjectId: string): Promise<unknown>;
  /** Undefined when the user called it off. */
  restore(): Promise<RestoreOutcome | undefined>;
}

const QUESTIONS: RestoreQuestions = {
  async isSamePerson(code, otherCode) {
    const answer = await choose({
      title: `Two subjects have the code ${code}`,
      message: `One is on this device and one is in the file. If they are the same person, their records are joined. If not, the one in the file becomes ${otherCode}.`,
      choices: [
        { label: 'Different people', kind: 'main' },
        { label: 'The same person' },
        { label: 'Cancel' },
      ],
    });
    if (answer === null || answer === 'Cancel') {
      throw new Cancelled();
    }
    return answer === 'The same person';
  },
  async acceptDamage(seconds) {
    const message = `${countOf(seconds, 'second')} of its recordings cannot be read. Everything else is whole.`;
    if (
      !(await ask({ title: 'This file is damaged', message, confirmLabel: 'Restore the rest' }))
    ) {
      throw new Cancelled();
    }
  },
};

function restored(added: Record<string, number>): RestoreOutcome {
  const counts = Object.entries(added).flatMap(([noun, count]) =>
    count > 0 ? countOf(count, noun) : [],
  );
  const message =
    counts.length > 0 ? `Added ${listOf(counts)}.` : 'This device is now up to date with the file.';
  return { tone: 'success', title: 'Restored', message };
}

function refused(cause: unknown): RestoreOutcome {
  if (cause instanceof Cancelled) {
    throw cause;
  }
  return { tone: 'error', title: 'Nothing was restored', message: messageOf(cause) };
}

export function useBackup(): Backups {
  const db = useDatabase();
  const { files } = useServices();
  const dispatch = useAppDispatch();
  const { run, busy } = useLongWork();

  /** Undefined when no file was made. */
  async function share(name: string, subjectId?: string): Promise<boolean | undefined> {
    const fileName = safeFileName([name, 'backup', new Date()], 'mimetry');
    const file = await run('Making the backup', work =>
      writeOutgoing(files, fileName, made => writeBackup(db, made, work, subjectId)),
    );
    return file && files.share([file]);
  }

  return {
    busy,
    async backUp() {
      const lastBackupAt = Date.now();
      let kept = await share('Mimetry');
      if (kept === false) {
        // Android does not always report a share that took place.
        kept = await ask({
          title: 'Did you save the backup?',
          message: 'It counts only once a copy is kept outside this app.',
          confirmLabel: 'Yes',
          cancelLabel: 'No',
        });
      }
      if (kept) {
        dispatch(preferencesChanged({ lastBackupAt }));
        toast.success('Backup made');
      }
    },
    send: async subjectId => share((await getSubject(db, subjectId))?.code ?? 'Subject', subjectId),
    async restore() {
      const [file] = await files.pick({ multiple: false });
      const outcome =
        file &&
        (await run('Restoring', work =>
          restoreBackup(db, file, work, QUESTIONS).then(restored, refused),
        ));
      if (outcome?.tone === 'success') {
        dispatch(settingsRead(await readSettings(db)));
      }
      return outcome;
    },
  };
}
