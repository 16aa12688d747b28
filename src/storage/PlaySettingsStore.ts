import type { PlaySettings } from '../music/playSettings';
import type { Records, Table } from './Records';
import { isPlaySettings } from './recordValidators';

/** The table has one row. */
const ROW_ID = 'current';

function getTable(records: Records): Table<PlaySettings> {
  return records.table({
    name: 'play_settings',
    isValid: isPlaySettings,
    idOf: () => ROW_ID,
  });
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
