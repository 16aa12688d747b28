import logger from '@nozbe/watermelondb/utils/common/logger';
import { NativeModules } from 'react-native';
import { createNativeDatabase } from '../../../drivers/native/database';
import { openRecords } from '../../../src/storage/Records';
import { schema } from '../../../src/storage/schema';
import { MemoryFiles } from '../../support/storage/MemoryFiles';
import { saveTakes } from '../../support/storage/takes';
import { storageFailure } from './storageFailure';

jest.mock('react-native', () => ({
  NativeModules: { WMDatabaseBridge: {} },
  Platform: { OS: 'ios' },
}));
// The file that Metro picks on a phone.
jest.mock('@nozbe/watermelondb/adapters/sqlite/makeDispatcher', () =>
  jest.requireActual(
    '@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.native',
  ),
);
logger.silence();

/** A phone only logs what a callback throws, where Node would exit. */
const answer = (value: unknown) => ({
  then: (callback: (value: unknown) => void) =>
    Promise.resolve(value)
      .then(callback)
      .catch(() => {}),
});

/** WatermelonDB's real adapter over a stand-in for its native half. */
function createPhone() {
  const files = new MemoryFiles();
  const sqlite = { version: 0, timesErased: 0 };
  Object.assign(NativeModules.WMDatabaseBridge, {
    initialize: (_tag: number, _name: string, version: number) =>
      answer({ code: version === sqlite.version ? 'ok' : 'schema_needed' }),
    setUpWithSchema: async (
      _tag: number,
      _name: string,
      _sql: string,
      version: number,
    ) => {
      sqlite.timesErased++;
      sqlite.version = version;
    },
    queryIds: async () => [],
    batch: () => Promise.reject(new Error('database or disk is full')),
  });
  const start = () =>
    openRecords({ database: createNativeDatabase(files), files });
  return { files, sqlite, start };
}

test('the database is set up at the first start only', async () => {
  const { sqlite, start } = createPhone();
  await start();
  await start();
  expect(sqlite).toEqual({ version: schema.version, timesErased: 1 });
});

test.each([
  ['a newer', schema.version + 1],
  ['an unreadable', 0],
])('%s database is refused, not erased', async (_kind, version) => {
  const { sqlite, start } = createPhone();
  await start();
  Object.assign(sqlite, { version, timesErased: 0 });
  await expect(start()).rejects.toMatchObject(
    storageFailure(/left it as it is/),
  );
  expect(sqlite).toEqual({ version, timesErased: 0 });
});

test('a first start that is cut short does not block the next', async () => {
  const { files, start } = createPhone();
  files.diskFull = true;
  await expect(start()).rejects.toMatchObject(storageFailure(/no room/));
  files.diskFull = false;
  await start();
  expect(await createNativeDatabase(files).storedVersion()).toBe(
    schema.version,
  );
});

test("SQLite's full disk is put in plain words", async () => {
  const records = await createPhone().start();
  await expect(saveTakes(records, { id: 'a' })).rejects.toMatchObject(
    storageFailure(/no room/),
  );
});
