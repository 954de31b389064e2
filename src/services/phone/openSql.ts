import { DocumentDirectoryPath, mkdir } from 'react-native-fs';
import { open, type NitroSQLiteConnection } from 'react-native-nitro-sqlite';
import type { SqlDriver } from '../database/sqlDriver';
import { nitroDriver } from './nitroDriver';

const FOLDER = 'records';

/** Kept for a second try after a failure, since nitro-sqlite will not open a name twice. */
let connection: NitroSQLiteConnection | undefined;

export async function openSql(): Promise<SqlDriver> {
  // Health data must stay out of iCloud. Android's manifest does the same for the whole app.
  await mkdir(`${DocumentDirectoryPath}/${FOLDER}`, {
    NSURLIsExcludedFromBackupKey: true,
    NSFileProtectionKey: 'NSFileProtectionCompleteUnlessOpen',
  });
  connection ??= open({ name: 'mimetry.sqlite', location: FOLDER });
  return nitroDriver(connection);
}
