import { expect, test, type BrowserContext } from '@playwright/test';
import { mkdirSync, readFileSync, utimesSync, writeFileSync } from 'node:fs';
import type { ReadableFile } from '../../src/services/FileStore';
import { openPortsPage } from '../support/storage/openPortsPage';

test('picked files are read in ranges', async ({ context }) => {
  const page = await openPortsPage(context);
  const chooser = page.waitForEvent('filechooser');
  const picked = page.evaluate(async () => {
    const [file] = await ports.documents.pick();
    return [file.name, file.size, ports.text(await file.read(2, 3))];
  });
  const backup = {
    name: 'a.pak',
    mimeType: '',
    buffer: Buffer.from('0123456'),
  };
  await (await chooser).setFiles(backup);
  expect(await picked).toEqual(['a.pak', 7, '234']);
});

test.describe('streaming a picked file', () => {
  async function pickFile(context: BrowserContext, filePath: string) {
    const page = await openPortsPage(context);
    const chooser = page.waitForEvent('filechooser');
    const picked = page.evaluateHandle(() => ports.documents.pick());
    await (await chooser).setFiles(filePath);
    return picked;
  }

  async function readChunks([file]: ReadableFile[]) {
    const chunks: string[] = [];
    await file.streamRange!({ offset: 1, length: 5, chunkSize: 2 }, chunk =>
      chunks.push(ports.text(chunk)),
    );
    return chunks;
  }

  test('gives the range in chunks', async ({ context }, testInfo) => {
    const filePath = testInfo.outputPath('a.wav');
    writeFileSync(filePath, '0123456');
    const picked = await pickFile(context, filePath);

    expect(await picked.evaluate(readChunks)).toEqual(['12', '34', '5']);
  });

  test('finishes despite garbage collections', async ({
    context,
  }, testInfo) => {
    const filePath = testInfo.outputPath('a.wav');
    writeFileSync(filePath, new Uint8Array(4e6));
    const picked = await pickFile(context, filePath);
    const [page] = context.pages();

    const state = await picked.evaluateHandle(([file]) => {
      const progress = { completedCount: 0 };
      const range = { offset: 0, length: file.size, chunkSize: 2 ** 18 };
      for (let index = 0; index < 50; index++) {
        file.streamRange!(range, () => {}).then(
          () => progress.completedCount++,
        );
      }
      return progress;
    });

    const getCompletedCount = async () => {
      await page.requestGC();
      return state.evaluate(({ completedCount }) => completedCount);
    };
    await expect.poll(getCompletedCount, { intervals: [0] }).toBe(50);
  });

  test('fails if the file has changed', async ({ context }, testInfo) => {
    const filePath = testInfo.outputPath('a.wav');
    writeFileSync(filePath, '0123456');
    utimesSync(filePath, 1e9, 1e9);
    const picked = await pickFile(context, filePath);
    writeFileSync(filePath, 'changed');

    await expect(picked.evaluate(readChunks)).rejects.toThrow(
      /choose it again/,
    );
  });
});

test('backing out of the picker gives no files', async ({ context }) => {
  const page = await openPortsPage(context);
  const chooser = page.waitForEvent('filechooser');
  const picked = page.evaluate(() => ports.documents.pick());
  await (await chooser).element().dispatchEvent('cancel');
  expect(await picked).toEqual([]);
  await expect(page.locator('input')).toHaveCount(0);
});

test('a drop brings files, and the files in folders', async ({ context }, {
  outputDir,
}) => {
  mkdirSync(`${outputDir}/kit/hats`, { recursive: true });
  for (const file of [
    'a.pak',
    'kit/.hidden',
    'kit/hats/open.wav',
    'kit/kick.wav',
  ]) {
    writeFileSync(`${outputDir}/${file}`, file);
  }
  const page = await openPortsPage(context);
  const watch = await page.evaluateHandle(() => {
    const drops = ports.documents.drops!;
    const hovering: boolean[] = [];
    drops.onHover(isOver => hovering.push(isOver));
    const described = new Promise(drops.onFiles).then(ports.describe);
    return { seen: described.then(files => ({ hovering, files })) };
  });
  const devTools = await context.newCDPSession(page);
  const files = [`${outputDir}/a.pak`, `${outputDir}/kit`];
  const data = { items: [], files, dragOperationsMask: 1 };
  for (const type of ['dragEnter', 'dragOver', 'drop'] as const) {
    await devTools.send('Input.dispatchDragEvent', {
      type,
      x: 50,
      y: 50,
      data,
    });
  }
  expect(await watch.evaluate(({ seen }) => seen)).toEqual({
    hovering: [true, false],
    files: [
      'a.pak: a.pak',
      'open.wav: kit/hats/open.wav',
      'kick.wav: kit/kick.wav',
    ],
  });
});

test('a shared file is downloaded under a safe name', async ({ context }) => {
  const page = await openPortsPage(context);
  const started = page.waitForEvent('download');
  await page.evaluate(async () => {
    await ports.files.write('scratch/mix', ports.bytes('sound'));
    await ports.documents.share('scratch/mix', 'A/B: mix.wav', 'audio/wav');
  });
  const download = await started;
  expect(download.suggestedFilename()).toBe('A_B_ mix.wav');
  expect(readFileSync(await download.path(), 'utf8')).toBe('sound');
});

test('the keep folder is remembered, and no file in it is replaced', async ({
  context,
}) => {
  const page = await openPortsPage(context);
  const current = () =>
    page.evaluate(() => ports.documents.keepFolder!.current());
  expect(await current()).toBeNull();
  await page.evaluate(async () => {
    // A test cannot work the system's picker, so a private folder stands in.
    const root = await navigator.storage.getDirectory();
    const showDirectoryPicker = () =>
      root.getDirectoryHandle('Music', { create: true });
    Object.assign(window, { showDirectoryPicker });
    await ports.documents.keepFolder!.pick();
  });
  await page.reload();
  expect(await current()).toEqual({
    id: expect.any(String),
    name: 'Music',
    allowed: true,
  });

  const kept = await page.evaluate(async () => {
    await ports.files.write('Music/Set.pak', ports.bytes('theirs'));
    const endings = ['close', 'close', 'abort'] as const;
    const writers = endings.map(() =>
      ports.documents.keepFolder!.create('Set.pak'),
    );
    for (const [index, writer] of (await Promise.all(writers)).entries()) {
      await writer.append(ports.bytes('ours'));
      await writer[endings[index]]();
    }
    return ports.files.list('Music');
  });
  const numbered = {
    name: expect.stringMatching(/^Set \(\d\)\.pak$/),
    size: 4,
  };
  expect(kept.sort((a, b) => b.size - a.size)).toEqual([
    { name: 'Set.pak', size: 6 },
    numbered,
    numbered,
  ]);
});

test('a browser without a folder picker has no keep folder', async ({
  context,
}) => {
  await context.addInitScript('delete window.showDirectoryPicker');
  const page = await openPortsPage(context);
  expect(await page.evaluate(() => ports.documents.keepFolder)).toBeNull();
});
