import { pickSyncDirectory } from '../../../src/state/sync';
import { newId } from '../../../src/workflows/stamps';
import {
  listKitNames,
  saveKit,
  startInstall,
  syncInstalls,
} from '../../support/sync/installs';
import {
  createDirectoryStore,
  NodeSyncDirectory,
} from '../../support/sync/NodeSyncDirectory';
import { buildRecord, encodeContent } from '../../support/sync/records';
import { VirtualClock } from '../../support/VirtualClock';

const FULL_SCAN_INTERVAL_MS = 15 * 60_000;
const PAGE_PATH = `Padloft Sync/${newId()}/changes/0`;
const RECORD = buildRecord();
const CHANGE_FILE = encodeContent({ version: 1, records: [RECORD] });
const CHANGE_PATH = `${PAGE_PATH}/${CHANGE_FILE.id}.json`;
const UNLISTED_CHECKSUM = '0'.repeat(64);

const directory = new NodeSyncDirectory();
afterEach(() => {
  directory.removeAll();
  jest.restoreAllMocks();
});

test('a torn file is pulled only once it is complete', async () => {
  const store = createDirectoryStore(directory);
  await directory.writeFile(CHANGE_PATH, CHANGE_FILE.bytes.subarray(0, 40));
  const { records, cursor } = await store.pull({});
  expect(records).toEqual([]);

  await directory.writeFile(CHANGE_PATH, CHANGE_FILE.bytes);
  expect((await store.pull(cursor)).records).toEqual([RECORD]);
});

test('a duplicated file is pulled once', async () => {
  await directory.writeFile(CHANGE_PATH, CHANGE_FILE.bytes);
  await directory.writeFile(
    CHANGE_PATH.replace('.json', ' (1).json'),
    CHANGE_FILE.bytes,
  );
  const { records } = await createDirectoryStore(directory).pull({});
  expect(records).toEqual([RECORD]);
});

test('a file of a newer format is reported and stays ahead of the cursor', async () => {
  const { id, bytes } = encodeContent({ version: 2, records: [RECORD] });
  await directory.writeFile(`${PAGE_PATH}/${id}.json`, bytes);
  expect(await createDirectoryStore(directory).pull({})).toEqual({
    records: [],
    cursor: {},
    unsupportedFileCount: 1,
  });
});

test('two installs write the same record to different files', async () => {
  await createDirectoryStore(directory).push([RECORD]);
  await createDirectoryStore(directory).push([RECORD]);
  expect(directory.listFilePaths()).toHaveLength(2);
});

test('an install that picks `Padloft Sync` itself exchanges records with the others', async () => {
  const store = createDirectoryStore(directory);
  const innerStore = createDirectoryStore(
    directory.openSubdirectory('Padloft Sync'),
  );
  const cursor = await store.push([RECORD]);
  expect((await innerStore.pull({})).records).toEqual([RECORD]);

  const reply = buildRecord({ id: 'reply' });
  await innerStore.push([reply]);
  expect((await store.pull(cursor)).records).toEqual([reply]);
});

test('an operation that never settles times out', async () => {
  const clock = new VirtualClock();
  jest.spyOn(directory, 'listEntries').mockReturnValue(new Promise(() => {}));
  await expect(
    clock.run(createDirectoryStore(directory, clock).pull({})),
  ).rejects.toMatchObject({ code: 'sync' });
});

describe('after the directory is emptied', () => {
  async function startAndEmptyDirectory() {
    const app = await startInstall(createDirectoryStore(directory));
    await saveKit(app, { name: 'Drums' });
    await syncInstalls(app, app);
    directory.removeAll();
    await syncInstalls(app);
    return app;
  }

  test('sync pauses and deletes nothing', async () => {
    const app = await startAndEmptyDirectory();
    expect(app.state.sync.state).toBe('paused');
    expect(listKitNames(app)).toEqual(['Drums']);
  });

  test('picking it again publishes every item', async () => {
    const app = await startAndEmptyDirectory();
    await app.run(pickSyncDirectory());
    await syncInstalls(app);
    const newApp = await startInstall(createDirectoryStore(directory));
    expect(listKitNames(newApp)).toEqual(['Drums']);
  });
});

describe('after another install has emptied and refilled the directory', () => {
  /** The returned install never saw the directory empty, and its kit is no longer there. */
  async function startAfterRefill() {
    const phone = await startInstall(createDirectoryStore(directory));
    await saveKit(phone, { id: 'drums', name: 'Drums' });
    await syncInstalls(phone);
    const clock = new VirtualClock();
    const tablet = await startInstall(createDirectoryStore(directory, clock));
    await saveKit(tablet, { id: 'keys', name: 'Keys' });
    await syncInstalls(tablet);

    directory.removeAll();
    await phone.run(pickSyncDirectory());
    await syncInstalls(phone, tablet);
    await clock.advance(FULL_SCAN_INTERVAL_MS);
    await syncInstalls(tablet);
    return tablet;
  }

  test('sync pauses at the next full scan', async () => {
    const tablet = await startAfterRefill();
    expect(tablet.state.sync.state).toBe('paused');
  });

  test('picking it again publishes the missing item', async () => {
    const tablet = await startAfterRefill();
    await tablet.run(pickSyncDirectory());
    await syncInstalls(tablet);
    const newApp = await startInstall(createDirectoryStore(directory));
    expect(listKitNames(newApp)).toEqual(['Drums', 'Keys']);
  });
});

test.each([
  ['the latest file', { [PAGE_PATH]: [CHANGE_FILE.id, UNLISTED_CHECKSUM] }],
  [
    'the only file of a new page',
    {
      [PAGE_PATH]: [CHANGE_FILE.id],
      [PAGE_PATH.replace(/0$/, '1')]: [UNLISTED_CHECKSUM],
    },
  ],
  [
    'the first file that was pulled',
    { [PAGE_PATH]: [UNLISTED_CHECKSUM, CHANGE_FILE.id] },
  ],
])('a stale listing that lacks %s is no failure', async (_name, cursor) => {
  await directory.writeFile(CHANGE_PATH, CHANGE_FILE.bytes);
  expect(await createDirectoryStore(directory).pull(cursor)).toMatchObject({
    records: [],
    cursor,
  });
});

test('a first file that can be read before it is listed is no failure', async () => {
  const store = createDirectoryStore(directory);
  const cursor = await store.push([RECORD]);
  jest.spyOn(directory, 'listEntries').mockResolvedValue([]);
  expect(await store.pull(cursor)).toMatchObject({ cursor });
});
