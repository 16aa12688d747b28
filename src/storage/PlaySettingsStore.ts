import type { PlaySettings } from '../music/playSettings';
import type { Records, Table } from './Records';

/** The table has one row. */
const ROW_ID = 'current';

function getTable(records: Records): Table<PlaySettings> {
  return records.table({ name: 'play_settings', idOf: () => ROW_ID });
}

export function readPlaySettings(
  records: Records,
): Promise<PlaySettings | null> {
  return getTable(records).get(ROW_ID);
}

export function writePlaySettings(
  records: Records,
  settings: PlaySettings,
): Promise<void> {
  return records.write([getTable(records).put(settings)]);
}
