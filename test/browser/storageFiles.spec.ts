import { expect, test } from '@playwright/test';
import type { Page } from '@playwright/test';
import { createHash } from 'node:crypto';
import {
  crash,
  limitStorage,
  openPortsPage,
} from '../support/storage/openPortsPage';

let page: Page;

const list = (folder: string) =>
  page.evaluate(path => ports.files.list(path), folder);
const read = (file: string) =>
  page.evaluate(path => ports.files.read(path).then(ports.text), file);
const write = (...file: [path: string, text: string]) =>
  page.evaluate(
    ([path, text]) => ports.files.write(path, ports.bytes(text)),
    file,
  );

test.beforeEach(async ({ context }) => {
  page = await openPortsPage(context);
});

test('a file is written, replaced, listed and removed', async () => {
  expect(await list('kits/a')).toEqual([]);
  await write('kits/a/kick', 'a long boom');
  await write('kits/a/kick', 'thud');
  expect(await read('kits/a/kick')).toBe('thud');
  expect(await list('kits/a')).toEqual([{ name: 'kick', size: 4 }]);
  expect(await list('scratch')).toEqual([]);
  const size = await page.evaluate(async () => {
    await ports.files.remove('kits/a/kick');
    await ports.files.remove('kits/a/kick');
    return ports.files.sizeOf('kits/a/kick');
  });
  expect(size).toBeNull();
  await expect(read('kits/a/kick')).rejects.toThrow('is missing');
});

test('part of a buffer is stored and hashed without the rest', async () => {
  const id = await page.evaluate(async () => {
    const part = ports.bytes('--kick--').subarray(2, 6);
    await ports.files.write('kits/kick', part);
    return ports.files.digest(part);
  });
  expect(id).toBe(createHash('sha256').update('kick').digest('hex'));
  expect(await read('kits/kick')).toBe('kick');
});

test('a crash while writing leaves no half or empty file', async ({
  context,
}) => {
  await write('kits/old', 'whole');
  await page.evaluate(async () => {
    for (const path of ['kits/old', 'kits/new']) {
      const writer = await ports.files.create(path);
      await writer.append(ports.bytes('half'));
    }
  });
  await crash(page);
  page = await openPortsPage(context);
  await page.evaluate(() => ports.open());
  expect(await list('kits')).toEqual([{ name: 'old', size: 5 }]);
  expect(await list('scratch')).toEqual([]);
});

test('an abort leaves nothing, and does not undo a close', async () => {
  await page.evaluate(async () => {
    const dropped = await ports.files.create('kits/dropped');
    await dropped.append(ports.bytes('half'));
    await dropped.abort();
    const kept = await ports.files.create('kits/kept');
    await kept.append(ports.bytes('one '));
    await kept.append(ports.bytes('two'));
    await kept.close();
    await kept.abort();
  });
  expect(await list('kits')).toEqual([{ name: 'kept', size: 7 }]);
  expect(await list('scratch')).toEqual([]);
});

test('a full disk is put in plain words, and the old file stays', async () => {
  await limitStorage(page, 1_000_000);
  await write('kits/kick', 'thud');
  await expect(
    page.evaluate(() =>
      ports.files.write('kits/kick', new Uint8Array(2_000_000)),
    ),
  ).rejects.toThrow('no room left');
  expect(await read('kits/kick')).toBe('thud');
  expect(await list('scratch')).toEqual([]);
});
