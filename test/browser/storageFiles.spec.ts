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

test('a write fails if the writer cannot load, and the next one succeeds', async () => {
  await page.route('**/fileWriterWorker.ts', route => route.abort(), {
    times: 1,
  });
  await expect(write('kits/kick', 'thud')).rejects.toThrow('could not save');
  expect(await list('scratch')).toEqual([]);

  await write('kits/kick', 'thud');
  expect(await read('kits/kick')).toBe('thud');
});

for (const directory of ['kits/a', 'content']) {
  const filePath = `${directory}/kick`;

  test.describe(`in ${directory}`, () => {
    test('a file is written, replaced, listed and removed', async () => {
      expect(await list(directory)).toEqual([]);
      await write(filePath, 'a long boom');
      await write(filePath, 'thud');
      expect(await read(filePath)).toBe('thud');
      expect(await list(directory)).toEqual([{ name: 'kick', size: 4 }]);
      expect(await list('scratch')).toEqual([]);
      const size = await page.evaluate(async path => {
        await ports.files.remove(path);
        await ports.files.remove(path);
        return ports.files.sizeOf(path);
      }, filePath);
      expect(size).toBeNull();
      await expect(read(filePath)).rejects.toThrow('is missing');
    });

    test('part of a buffer is stored and hashed without the rest', async () => {
      const id = await page.evaluate(async path => {
        const part = ports.bytes('--kick--').subarray(2, 6);
        await ports.files.write(path, part);
        return ports.files.digest(part);
      }, filePath);
      expect(id).toBe(createHash('sha256').update('kick').digest('hex'));
      expect(await read(filePath)).toBe('kick');
    });

    test('a file is read in ranges', async () => {
      await write(filePath, 'a long boom');
      const text = await page.evaluate(async path => {
        const file = await ports.files.open(path);
        return ports.text(await file.read(2, 4));
      }, filePath);
      expect(text).toBe('long');
    });

    test('a finished write survives a crash', async ({ context }) => {
      await write(filePath, 'thud');
      await crash(page);
      page = await openPortsPage(context);
      expect(await read(filePath)).toBe('thud');
    });

    test('a full disk is put in plain words, and the old file stays', async () => {
      await limitStorage(page, 1_000_000);
      await write(filePath, 'thud');
      const oversizedWrite = page.evaluate(path => {
        const noise = new Uint8Array(2_000_000).map(() => 256 * Math.random());
        return ports.files.write(path, noise);
      }, filePath);
      await expect(oversizedWrite).rejects.toThrow('no room left');
      expect(await read(filePath)).toBe('thud');
      expect(await list(directory)).toEqual([{ name: 'kick', size: 4 }]);
      expect(await list('scratch')).toEqual([]);
    });
  });
}

test('sequential reads across several read-aheads return every byte', async () => {
  const mismatchCount = await page.evaluate(async () => {
    const bytes = new Uint8Array(3_000_000).map((_, index) => index % 251);
    await ports.files.write('kits/long', bytes);
    const file = await ports.files.open('kits/long');
    const copy = new Uint8Array(file.size);
    for (let offset = 0; offset < file.size; offset += 50_000) {
      copy.set(await file.read(offset, 50_000), offset);
    }
    return bytes.filter((byte, index) => byte !== copy[index]).length;
  });
  expect(mismatchCount).toBe(0);
});

test('ranges of a large file are read at once, in any order', async () => {
  const ranges = [
    [0, 100],
    [524_000, 1000],
    [50, 600_000],
    [1_499_990, 100],
    [10, 20],
  ];
  const bytes = new Uint8Array(1_500_000).map((_, index) => index % 251);
  const digests = await page.evaluate(async requestedRanges => {
    await ports.files.write(
      'kits/long',
      new Uint8Array(1_500_000).map((_, index) => index % 251),
    );
    const file = await ports.files.open('kits/long');
    await file.read(0, 1);
    return Promise.all(
      requestedRanges.map(([offset, length]) =>
        file.read(offset, length).then(ports.files.digest),
      ),
    );
  }, ranges);
  expect(digests).toEqual(
    ranges.map(([offset, length]) =>
      createHash('sha256')
        .update(bytes.subarray(offset, offset + length))
        .digest('hex'),
    ),
  );
});

test('content writes that overlap a transaction are all stored', async () => {
  await page.evaluate(async () => {
    const writes: Promise<void>[] = [];
    for (let index = 0; index < 50; index++) {
      writes.push(
        ports.files.write(`content/${index}`, new Uint8Array(100_000)),
      );
      await ports.files.digest(ports.bytes('yields to the event loop'));
    }
    await Promise.all(writes);
  });
  expect(await list('content')).toHaveLength(50);
});
