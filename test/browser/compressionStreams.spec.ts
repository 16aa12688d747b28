import fc from 'fast-check';
import { unzipSync } from 'fflate';
import JSZip from 'jszip';
import { readFileSync } from 'node:fs';
import { crc32, deflateRawSync } from 'node:zlib';
import { writeWav } from '../../src/formats/wav/writeWav';
import { inflateEntry } from '../../src/formats/zip/inflateEntry';
import { METHOD } from '../../src/formats/zip/records';
import { numbersUpTo } from '../../src/music/limits';
import { finishSteps } from '../../src/types/steps';
import { BEAT_PAK } from '../support/backups/beatPak';
import { buildPak } from '../support/backups/files';
import { mutateBytes } from '../support/fuzz/mutations';
import { buildRawZip, type RawEntry } from '../support/backups/rawZip';
import { noiseSound } from '../support/backups/sounds';
import { openTab, pressButton } from '../support/browser/actions';
import { importFiles } from '../support/browser/backupActions';
import { expect, test } from '../support/browser/fixtures';
import '../support/seedProperties';
import { openPortsPage } from '../support/storage/openPortsPage';

const WAV = writeWav(noiseSound(1, { size: 600_000 }));
const DEFLATED_WAV = deflateRawSync(WAV);

const INTACT_SOUNDS: Record<string, Partial<RawEntry>> = {
  'without compression': { method: METHOD.stored },
  'followed by padding': {
    compressed: Buffer.concat([DEFLATED_WAV, Buffer.alloc(4)]),
  },
};

const DAMAGED_SOUNDS: Record<string, Partial<RawEntry>> = {
  'a wrong CRC': { crc: 1 },
  'too small a size': { size: WAV.length - 1 },
  'too large a size': { size: WAV.length + 1 },
  'truncated data': { compressed: DEFLATED_WAV.subarray(0, 300_000) },
  'data that inflates to 100 MB': {
    compressed: deflateRawSync(Buffer.alloc(1e8), { level: 1 }),
  },
};

async function importSound(page, changes: Partial<RawEntry>) {
  const pak = buildRawZip([
    { name: '/sounds/001 hiss.wav', content: WAV, ...changes },
    { name: '/meta.json', content: unzipSync(BEAT_PAK)['/meta.json'] },
  ]);
  await page.goto('/');
  await importFiles(page, { 'Gig.pak': pak });
}

/** The content as hexadecimal, or the error. */
function getInflateResult({ entry, data }) {
  try {
    return Buffer.from(finishSteps(inflateEntry(data, entry))).toString('hex');
  } catch (error) {
    return String(error);
  }
}

async function listEntryCrcs(zip: Uint8Array) {
  const { files } = await JSZip.loadAsync(zip, { checkCRC32: true });
  return Promise.all(
    Object.values(files).map(async file => [
      file.name,
      crc32(await file.async('uint8array')),
    ]),
  );
}

for (const [description, changes] of Object.entries(INTACT_SOUNDS)) {
  test(`a sound ${description} is imported`, async ({ page }) => {
    await importSound(page, changes);
    await expect(
      page.getByRole('checkbox', { name: /^Sound 001 hiss/ }),
    ).toBeVisible();
  });
}

for (const [description, changes] of Object.entries(DAMAGED_SOUNDS)) {
  test(`a sound with ${description} is named as damaged`, async ({ page }) => {
    await importSound(page, changes);
    await expect(page.getByText(/Sound 001 “hiss” is damaged/)).toBeVisible();
  });
}

test('a mutated entry gives the same result as with fflate alone', async ({
  context,
}) => {
  const page = await openPortsPage(context);
  const content = WAV.subarray(0, 600).map(byte => byte & 7);
  const deflated = new Uint8Array(deflateRawSync(content));
  const compareResults = async (data: Uint8Array) => {
    const entry = {
      name: 'a',
      method: METHOD.deflated,
      encrypted: false,
      crc: crc32(content),
      compressedSize: data.length,
      size: content.length,
      offset: 0,
    };
    const decompressed = await page.evaluate(
      compressed => ports.decompressEntry(compressed),
      { entry, data },
    );
    expect(getInflateResult(decompressed)).toBe(
      getInflateResult({ entry, data }),
    );
  };
  await fc.assert(fc.asyncProperty(mutateBytes(deflated), compareResults), {
    examples: [[deflated]],
    numRuns: 200,
  });
});

test('an import of many batches is exported whole after an immediate reload', async ({
  page,
}) => {
  const sounds = numbersUpTo(40).map(slot => [
    slot,
    noiseSound(slot, { size: 10_000 * slot }),
  ]);
  const pak = buildPak({}, Object.fromEntries(sounds));
  await page.goto('/');
  await importFiles(page, { 'Gig.pak': pak });
  await expect(page.getByText('Imported “Gig”')).toBeVisible();
  await page.reload();
  await openTab(page, 'Backups');
  const download = page.waitForEvent('download');
  await pressButton(page, /^Export or share/);
  const exported = readFileSync(await (await download).path());
  expect(await listEntryCrcs(exported)).toEqual(await listEntryCrcs(pak));
});
