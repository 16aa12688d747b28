import fc from 'fast-check';
import { contentPath } from '../../../src/storage/ContentStore';
import { MemoryStorage } from '../../support/storage/MemoryStorage';
import { saveTakes, takesIn } from '../../support/storage/takes';
import { storageFailure } from './storageFailure';

const KICK = Uint8Array.of(1, 2, 3);
const SNARE = Uint8Array.of(4, 5);

/** A restarted app in which a record refers to the kick, and none to the snare. */
async function restarted() {
  const storage = new MemoryStorage();
  const earlier = await storage.open();
  const kick = await earlier.contents.put(KICK);
  const snare = await earlier.contents.put(SNARE);
  await saveTakes(earlier, { id: 'beat', sounds: [kick] });
  const records = await storage.open();
  const paths = () => [...storage.files.stored.keys()];
  return { storage, records, contents: records.contents, kick, snare, paths };
}

test('the same bytes are stored once, and need no room again', async () => {
  const { storage, contents, kick, paths } = await restarted();
  storage.setDiskFull(true);
  expect(await contents.put(KICK)).toBe(kick);
  expect(await contents.get(kick)).toEqual(KICK);
  expect(paths()).toHaveLength(2);
});

test('the same bytes put twice at once are written once', async () => {
  const storage = new MemoryStorage();
  const { contents } = await storage.open();
  const write = jest.spyOn(storage.files, 'write');
  await Promise.all([contents.put(KICK), contents.put(KICK)]);
  expect(write).toHaveBeenCalledTimes(1);
});

test('a missing file is a clear error until it is put again', async () => {
  const { storage, contents, kick } = await restarted();
  storage.files.stored.delete(contentPath(kick));
  expect(await contents.has(kick)).toBe(false);
  await expect(contents.get(kick)).rejects.toMatchObject(
    storageFailure(/missing/),
  );
  await contents.put(KICK);
  expect(await contents.has(kick)).toBe(true);
});

test('a damaged file is a clear error until it is put again', async () => {
  const { storage, contents, kick } = await restarted();
  storage.files.stored.set(contentPath(kick), Uint8Array.of(1, 2, 4));
  await expect(contents.get(kick)).rejects.toMatchObject(
    storageFailure(/damaged/),
  );
  await contents.put(KICK);
  expect(await contents.get(kick)).toEqual(KICK);
});

test('a sweep removes only what no record refers to', async () => {
  const { contents, kick, paths } = await restarted();
  await contents.sweep();
  expect(paths()).toEqual([contentPath(kick)]);
});

test("a removed record's files can be had back until an idle sweep", async () => {
  const { records, contents, kick, paths } = await restarted();
  await takesIn(records).get('beat');
  await records.write([takesIn(records).remove('beat')]);
  await contents.sweep();
  expect(paths()).toEqual([contentPath(kick)]);
  await contents.sweepWhileIdle();
  expect(paths()).toEqual([]);
});

test('a window that has handed over sweeps no further', async () => {
  const { records, contents, paths } = await restarted();
  await Promise.all([contents.sweep(), records.close()]);
  expect(paths()).toHaveLength(2);
});

test('however a sweep and a job interleave, the job keeps its file', () =>
  fc.assert(
    fc.asyncProperty(fc.scheduler(), fc.boolean(), async (order, asksFirst) => {
      const { storage, records, contents, snare, paths } = await restarted();
      const { files } = storage;
      const later = () => order.schedule(Promise.resolve());
      for (const method of ['list', 'remove', 'sizeOf', 'read'] as const) {
        const atOnce = files[method].bind(files);
        const delayed = async (path: string) =>
          later().then<unknown>(() => atOnce(path));
        Object.assign(files, { [method]: delayed });
      }
      const job = later().then(async () => {
        if (!asksFirst || !(await contents.has(snare))) {
          await contents.put(SNARE);
        }
        await saveTakes(records, { id: 'fill', sounds: [snare] });
      });
      await order.waitFor(Promise.all([contents.sweepWhileIdle(), job]));
      expect(paths()).toContain(contentPath(snare));
    }),
  ));

test('opening empties the scratch folder and nothing else', async () => {
  const { storage, paths } = await restarted();
  const before = paths();
  await storage.files.write('scratch/mix.wav', KICK);
  await storage.open();
  expect(paths()).toEqual(before);
});
