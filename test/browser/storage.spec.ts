import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';
import {
  crash,
  freeze,
  limitStorage,
  openPortsPage,
} from '../support/storage/openPortsPage';

const acquire = (page: Page) => page.evaluate(() => ports.start('acquire'));
const takeOver = (page: Page) => page.evaluate(() => ports.start('takeOver'));
const open = (page: Page) => page.evaluate(() => ports.open());
const ids = (page: Page) => page.evaluate(() => ports.ids());
const timesLost = (page: Page) => page.evaluate(() => ports.state.timesLost);
const save = (page: Page, name: string) =>
  page.evaluate(id => ports.save({ id }), name);

test('a write survives an immediate reload, 20 times of 20', async ({
  context,
}) => {
  const page = await openPortsPage(context);
  for (let round = 0; round <= 20; round++) {
    expect(await acquire(page)).toBe(true);
    expect(await ids(page)).toHaveLength(round);
    const reloaded = page.waitForEvent('load');
    await page.evaluate(id => {
      ports.save({ id }).then(() => location.reload());
    }, `take ${round}`);
    await reloaded;
  }
});

test('a write that does not fit changes nothing, and works once there is room', async ({
  context,
}) => {
  const page = await openPortsPage(context);
  await limitStorage(page, 1_000_000);
  await open(page);
  const tooMuch = page.evaluate(() => {
    const noise = () => Array.from({ length: 9000 }, Math.random).join();
    return ports.save(
      ...Array.from({ length: 30 }, (_, id) => ({
        id: `${id}`,
        text: noise(),
      })),
    );
  });
  await expect(tooMuch).rejects.toThrow('no room left');
  expect(await ids(page)).toEqual([]);
  await limitStorage(page, 100_000_000);
  await save(page, '1');
  await open(page);
  expect(await ids(page)).toEqual(['1']);
});

test.describe('with a song saved', () => {
  let first: Page;

  test.beforeEach(async ({ context }) => {
    first = await openPortsPage(context);
    await acquire(first);
    await save(first, 'song');
  });

  test('a newer schema is refused, and is intact afterwards', async () => {
    const shiftVersion = (step: number) =>
      first.evaluate(async by => {
        const stored = await ports.indexedDb();
        const version = await stored.get('facts', 'schemaVersion');
        await stored.put('facts', version + by, 'schemaVersion');
      }, step);
    await shiftVersion(1);
    await first.reload();
    await expect(open(first)).rejects.toThrow('saved by a newer Padloft');
    await shiftVersion(-1);
    await open(first);
    expect(await ids(first)).toEqual(['song']);
  });

  test('an IndexedDB that will not open is refused, not replaced', async () => {
    await first.evaluate(async () => (await ports.indexedDb(2)).close());
    await first.reload();
    await expect(open(first)).rejects.toThrow('could not read its saved data');
    expect(
      await first.evaluate(async () => (await ports.indexedDb()).count('rows')),
    ).toBe(1);
  });

  test('a full disk still lets the app open and delete', async () => {
    await first.addInitScript(() => {
      IDBObjectStore.prototype.put = () => {
        throw new DOMException('', 'QuotaExceededError');
      };
    });
    await first.reload();
    await open(first);
    await expect(
      first.evaluate(() =>
        Promise.all([ports.remove('song'), ports.save({ id: 'verse' })]),
      ),
    ).rejects.toThrow('no room left');
    await open(first);
    expect(await ids(first)).toEqual(['song']);
    await first.evaluate(() => ports.remove('song'));
    expect(await ids(first)).toEqual([]);
  });

  test('a second window takes over, but not during a transfer', async ({
    context,
  }) => {
    const second = await openPortsPage(context);
    expect(await acquire(second)).toBe(false);
    await first.evaluate(() => Object.assign(ports.state, { isBusy: true }));
    expect(await takeOver(second)).toBe(false);
    await save(first, 'transfer');

    await first.evaluate(() => Object.assign(ports.state, { isBusy: false }));
    expect(await takeOver(second)).toBe(true);
    expect(await timesLost(first)).toBe(1);
    await expect(save(first, 'late')).rejects.toThrow('another window');
    await save(second, 'verse');

    expect(await takeOver(first)).toBe(true);
    expect(await ids(first)).toEqual(['song', 'transfer', 'verse']);
  });

  test('a frozen window loses the lock, and learns so when it thaws', async ({
    context,
  }) => {
    const second = await openPortsPage(context);
    const thaw = await freeze(first);
    expect(await takeOver(second)).toBe(true);
    await save(second, 'verse');
    await thaw();
    await expect(save(first, 'late')).rejects.toThrow('another window');
    await expect.poll(() => timesLost(first)).toBe(1);
    expect(await timesLost(second)).toBe(0);
    expect(await ids(second)).toEqual(['song', 'verse']);
  });

  test('a window that has not heard of its loss still cannot write', async ({
    context,
  }) => {
    const second = await openPortsPage(context);
    await open(second);
    await expect(save(first, 'late')).rejects.toThrow('another window');
    await open(second);
    expect(await ids(second)).toEqual(['song']);
  });

  test('a crashed window leaves its song and frees the lock', async ({
    context,
  }) => {
    await crash(first);
    const second = await openPortsPage(context);
    expect(await acquire(second)).toBe(true);
    expect(await ids(second)).toEqual(['song']);
  });
});
