import type { AppSchema } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { strFromU8, strToU8 } from 'fflate';
import type {
  DatabaseLayout,
  DatabasePort,
} from '../../src/services/DatabasePort';
import type { FileStore } from '../../src/services/FileStore';
import { storageError } from '../../src/text/storageErrors';

/** The adapter tells nobody the version that it finds, so a copy is kept here. */
const VERSION_PATH = 'database/version';

export function createNativeDatabase(files: FileStore): DatabasePort {
  async function storedVersion(): Promise<number | null> {
    if ((await files.sizeOf(VERSION_PATH)) === null) {
      return null;
    }
    return Number(strFromU8(await files.read(VERSION_PATH)));
  }

  return {
    storedVersion,
    async open(layout) {
      const { version } = layout.schema;
      const stored = await storedVersion();
      const adapter = await connect(layout, stored === null);
      if (stored !== version) {
        await files.write(VERSION_PATH, strToU8(String(version)));
      }
      // The adapter has no way to close: its connection lasts as long as the app.
      return { adapter, close: () => undefined };
    },
  };
}

function connect(
  { schema, migrations }: DatabaseLayout,
  isFirstStart: boolean,
): Promise<SQLiteAdapter> {
  return new Promise((resolve, reject) => {
    const adapter = new SQLiteAdapter({
      dbName: 'padloft',
      schema: isFirstStart ? schema : refusingSetUp(schema, reject),
      migrations,
      // With JSI each save would block the thread that times the MIDI notes.
      jsi: false,
    });
    adapter.initializingPromise.then(() => resolve(adapter), reject);
  });
}

/**
 * The adapter erases and sets up afresh a database that is newer or, on iOS,
 * unreadable. It asks for the set-up SQL first, so throwing there stops it.
 */
function refusingSetUp(
  schema: AppSchema,
  onRefused: (error: Error) => void,
): AppSchema {
  return {
    ...schema,
    unsafeSql(sql, kind) {
      if (kind !== 'setup') {
        return sql;
      }
      const error = storageError('notRead', 'SQLite asked to be set up again');
      onRefused(error);
      throw error;
    },
  };
}
