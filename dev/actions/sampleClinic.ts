import { listSubjects } from '../../src/services/database/subjects';
import { SAMPLE_CASES } from '../../test/standins/sampleCases';
import { addSampleCase } from '../../test/standins/sampleClinic';
import type { PanelAction } from '../action';

export default {
  label: 'Load a sample clinic',
  restarts: true,
  async run({ openDb }): Promise<void> {
    const db = await openDb();
    const present = (await listSubjects(db)).map(({ code }) => code);
    const missing = Object.values(SAMPLE_CASES).filter(({ code }) => !present.includes(code));
    // Side by side, so that one case's frames are made while another's are being written.
    await Promise.all(missing.map(sample => addSampleCase(db, sample)));
  },
} satisfies PanelAction;
