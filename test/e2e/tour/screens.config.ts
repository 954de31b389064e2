import { join } from 'node:path';
import tests from '../../../playwright.config';
import { DEVICE_NAMES, tourOn } from './devices';

const album = join(__dirname, '../../../build/screens');

export default {
  ...tests,
  workers: 1,
  timeout: 600_000,
  webServer: { ...tests.webServer, cwd: '../../..' },
  projects: DEVICE_NAMES.flatMap(name =>
    [1, 2].map(textScale => tourOn(name, textScale, { album, stage: 'drawn' })),
  ),
};
