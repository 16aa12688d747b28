import type { SyncStore } from '../../../src/services/SyncStore';
import { MemorySyncStore } from '../../support/sync/MemorySyncStore';
import {
  createDirectoryStore,
  NodeSyncDirectory,
} from '../../support/sync/NodeSyncDirectory';
import {
  BRANCH_A,
  BRANCH_B,
  buildRecord,
  encodeContent,
} from '../../support/sync/records';

const OLDER = buildRecord({ branch: BRANCH_B });
const NEWER = buildRecord({ updatedAt: '2026-02-01T00:00:00.000Z' });
const CONTENT = encodeContent('audio');

const directory = new NodeSyncDirectory();
afterEach(() => {
  directory.removeAll();
  jest.restoreAllMocks();
});

function createDirectoryStores() {
  return {
    writer: createDirectoryStore(directory),
    reader: createDirectoryStore(directory),
    disconnectDrive() {
      jest.spyOn(directory, 'listEntries').mockRejectedValue(new Error('EIO'));
    },
  };
}

function createMemoryStores() {
  const store = new MemorySyncStore();
  return {
    writer: store,
    reader: store,
    disconnectDrive() {
      store.isReachable = false;
    },
  };
}

describe.each([
  ['DirectorySyncStore', createDirectoryStores],
  ['MemorySyncStore', createMemoryStores],
])('%s', (_name, createStores) => {
  let writer: SyncStore;
  let reader: SyncStore;
  let disconnectDrive: () => void;
  beforeEach(() => {
    ({ writer, reader, disconnectDrive } = createStores());
  });

  test('pulls the records of every install', async () => {
    await writer.push([OLDER]);
    await reader.push([NEWER]);
    const { records } = await reader.pull({});
    expect(new Set(records)).toEqual(new Set([OLDER, NEWER]));
  });

  test('pulls only the records after the cursor', async () => {
    await writer.push([NEWER]);
    const { cursor } = await reader.pull({});
    await writer.push([OLDER]);
    expect((await reader.pull(cursor)).records).toEqual([OLDER]);
  });

  test('pulls each of 70 consecutive pushes once', async () => {
    let cursor = {};
    for (let index = 0; index < 70; index++) {
      const record = buildRecord({ id: `kit-${index}` });
      await writer.push([record]);
      const result = await reader.pull(cursor);
      expect(result.records).toEqual([record]);
      cursor = result.cursor;
    }
  });

  test('advances the cursor past its own push only', async () => {
    await writer.push([OLDER]);
    const cursor = await reader.push([NEWER], {});
    expect((await reader.pull(cursor)).records).toEqual([OLDER]);
  });

  test('pulls pushed content', async () => {
    await writer.pushContent(CONTENT.id, CONTENT.bytes);
    expect(await reader.pullContent(CONTENT.id)).toEqual(CONTENT.bytes);
  });

  test('returns null for missing content', async () => {
    expect(await reader.pullContent(CONTENT.id)).toBeNull();
  });

  test('resolves a conflict to the newest updatedAt in either order', () => {
    const expected = { winner: NEWER, isConflict: true };
    expect(reader.resolve(OLDER, NEWER)).toEqual(expected);
    expect(reader.resolve(NEWER, OLDER)).toEqual(expected);
  });

  test('resolves equal timestamps to one winner in either order', () => {
    const tied = buildRecord();
    expect(reader.resolve(OLDER, tied)).toEqual(reader.resolve(tied, OLDER));
  });

  test('resolves to a descendant with an older updatedAt, without a conflict', () => {
    const descendant = { ...OLDER, vector: { [BRANCH_A]: 1, [BRANCH_B]: 1 } };
    expect(reader.resolve(NEWER, descendant)).toEqual({
      winner: descendant,
      isConflict: false,
    });
  });

  test('has the history of its own cursor', async () => {
    await writer.push([OLDER]);
    const { cursor } = await reader.pull({});
    expect(await reader.hasHistory(cursor)).toBe(true);
  });

  test('lacks the history of a replaced store', async () => {
    await writer.push([OLDER]);
    const { cursor } = await reader.pull({});
    directory.removeAll();
    expect(await createStores().reader.hasHistory(cursor)).toBe(false);
  });

  test('rejects with the code `sync` while unreachable', async () => {
    disconnectDrive();
    await expect(reader.pull({})).rejects.toMatchObject({ code: 'sync' });
    await expect(writer.push([OLDER])).rejects.toMatchObject({ code: 'sync' });
  });
});
