import { join, resolve } from 'node:path';

const folder = process.env.MIMETRY_TEST_DATA;

/** Real takes and faces are not in the repository; tests on them are skipped without them. */
export const hasTestData = Boolean(folder);

export const testDataPath = (...parts: string[]) => join(resolve(folder ?? ''), ...parts);
