import fc from 'fast-check';
import { toKey } from '../../../src/storage/Rows';
import { MemoryStorage } from '../../support/storage/MemoryStorage';
import { VirtualClock } from '../../support/VirtualClock';
import { saveTakes, takesIn } from '../../support/storage/takes';
import type { Take } from '../../support/storage/takes';
import { storageFailure } from './storageFailure';

const anyText = fc.oneof(
  fc.constantFrom('', '1', '01', '1.0', 'a', 'A', '_0020', ' ', "'", '\0'),
  fc.constantFrom('__proto__', 'constructor', '\ud800'),
  fc.string({ unit: 'binary', maxLength: 3 }),
);

const anyChange = fc.record({
  table: fc.constantFrom('projects' as const, 'units' as const),
  take: fc.record({ id: anyText, owner: anyText, text: anyText }),
  removes: fc.boolean(),
});

const anyWrite = fc.record({
  changes: fc.array(anyChange, { maxLength: 6 }),
  fails: fc.boolean(),
  thenReloads: fc.boolean(),
});

const byKey = (a: Take, b: Take) => (toKey(a.id) < toKey(b.id) ? -1 : 1);

test('any run of writes, failures and reloads leaves just what was saved', () =>
  fc.assert(
    fc.asyncProperty(fc.array(anyWrite, { maxLength: 20 }), async writes => {
      const storage = new MemoryStorage();
      const saved = { projects: new Map(), units: new Map() };
      let records = await storage.open();
      for (const { changes, fails, thenReloads } of writes) {
        storage.setDiskFull(fails);
        const written = records.write(
          changes.map(({ table, take, removes }) =>
            removes
              ? takesIn(records, table).remove(take.id)
              : takesIn(records, table).put(take),
          ),
        );
        if (fails) {
          await expect(written).rejects.toMatchObject(
            storageFailure(/no room/),
          );
        } else {
          await written;
          changes.forEach(({ table, take, removes }) =>
            removes
              ? saved[table].delete(take.id)
              : saved[table].set(take.id, take),
          );
        }
        records = thenReloads ? await storage.open() : records;
        for (const { table, take } of changes) {
          const takes = takesIn(records, table);
          const all = [...saved[table].values()].sort(byKey);
          expect(await takes.all()).toEqual(all);
          expect(await takes.get(take.id)).toEqual(
            saved[table].get(take.id) ?? null,
          );
        }
      }
    }),
  ));

test('keys hold only safe characters, and differ for different texts', () =>
  fc.assert(
    fc.property(anyText, anyText, (a, b) => {
      expect(toKey(a)).toMatch(/^[\w.-]+$/);
      expect(toKey(a) === toKey(b)).toBe(a === b);
    }),
  ));

test('a write is neither done nor found after a reload until it is saved', async () => {
  const storage = new MemoryStorage();
  const onDone = jest.fn();
  storage.database.beforeSave = () => new Promise(() => {});
  saveTakes(await storage.open(), { id: 'a' }).then(onDone);
  await new VirtualClock().advance(1000);
  expect(onDone).not.toHaveBeenCalled();
  expect(await takesIn(await storage.open()).all()).toEqual([]);
});

test('quick writes share a save, and the last one counts', async () => {
  const storage = new MemoryStorage();
  const records = await storage.open();
  await Promise.all(
    ['one', 'two', 'three'].map(text => saveTakes(records, { id: 'a', text })),
  );
  expect(storage.database.saves).toBe(1);
  expect(await takesIn(records).all()).toEqual([{ id: 'a', text: 'three' }]);
});

test('a read sees the writes before it and none after it', async () => {
  const records = await new MemoryStorage().open();
  saveTakes(records, { id: 'a', text: 'before' });
  const read = takesIn(records).get('a');
  await saveTakes(records, { id: 'a', text: 'after' });
  expect(await read).toEqual({ id: 'a', text: 'before' });
});

test('a value too big for a row is a file for as long as its record lasts', async () => {
  const storage = new MemoryStorage();
  const take = { id: 'long', text: '音🥁'.repeat(400_000) };
  await saveTakes(await storage.open(), take);
  expect([...storage.database.stored.values()][0].length).toBeLessThan(1000);

  const records = await storage.open();
  await records.contents.sweep();
  expect(await takesIn(records).get('long')).toEqual(take);

  await saveTakes(records, { id: 'long', text: 'short' });
  await records.contents.sweepWhileIdle();
  expect(storage.files.stored.size).toBe(0);
});

test('nothing of a write is kept when its big value cannot be', async () => {
  const storage = new MemoryStorage();
  const records = await storage.open();
  storage.files.diskFull = true;
  await expect(
    saveTakes(records, { id: 'a' }, { id: 'b', text: 'x'.repeat(300_000) }),
  ).rejects.toMatchObject(storageFailure(/no room/));
  expect(await takesIn(records).all()).toEqual([]);
});

test('closing finishes earlier writes and refuses later ones', async () => {
  const storage = new MemoryStorage();
  const records = await storage.open();
  saveTakes(records, { id: 'early' });
  await records.close();
  await expect(saveTakes(records, { id: 'late' })).rejects.toMatchObject(
    storageFailure(/another window/),
  );
  expect(await takesIn(await storage.open()).all()).toEqual([{ id: 'early' }]);
});

test('a thousand reloads need no timer and leave none', async () => {
  jest.useFakeTimers();
  const storage = new MemoryStorage();
  for (let reload = 1; reload <= 1000; reload++) {
    await saveTakes(await storage.open(), { id: 'a', text: `${reload}` });
  }
  expect((await takesIn(await storage.open()).get('a'))?.text).toBe('1000');
  expect(jest.getTimerCount()).toBe(0);
  jest.useRealTimers();
});
