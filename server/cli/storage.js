import { existsSync } from 'node:fs';
import { sqliteFileIn } from '../platform/database/sqlite.js';
import { PLATFORM_SETTINGS, SettingsError, readSettings } from '../platform/settings.js';

/** The settings that say where the database is. With `mustExist`, a missing SQLite file is refused. */
export function readStorage({ mustExist }) {
  const { DATA_DIR, DATABASE_URL } = PLATFORM_SETTINGS;
  const storage = readSettings({ DATA_DIR, DATABASE_URL }, process.env);
  if (storage.DATABASE_URL === 'memory') {
    throw new SettingsError('DATABASE_URL must name a stored database for this command');
  }
  if (mustExist && !storage.DATABASE_URL && !existsSync(sqliteFileIn(storage.DATA_DIR))) {
    throw new SettingsError(
      `There is no database in ${storage.DATA_DIR}. Set DATA_DIR or DATABASE_URL`,
    );
  }
  return storage;
}
