import type {
  DatabaseLayout,
  DatabasePort,
  OpenDatabase,
} from '../services/DatabasePort';
import { failingAs, storageError } from '../text/storageErrors';
import { canMigrate } from './migrations';

/** Opens the database only where WatermelonDB would keep what is in it. */
export function openDatabase(
  port: DatabasePort,
  layout: DatabaseLayout,
): Promise<OpenDatabase> {
  return failingAs('notRead', async () => {
    const stored = await port.storedVersion();
    if (stored !== null) {
      checkVersion(stored, layout);
    }
    return port.open(layout);
  });
}

function checkVersion(stored: number, layout: DatabaseLayout): void {
  const detail = `Stored schema ${stored}, app schema ${layout.schema.version}`;
  if (!Number.isInteger(stored) || stored < 1) {
    throw storageError('notRead', detail);
  }
  if (stored > layout.schema.version) {
    throw storageError('newer', detail);
  }
  if (!canMigrate(stored, layout)) {
    throw storageError('tooOld', detail);
  }
}
