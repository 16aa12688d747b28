import type { Page } from '@playwright/test';
import JSZip from 'jszip';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import {
  BAR_FRAME_COUNT,
  BEAT,
  BEAT_SOUNDS,
  createUnitOptions,
} from '../support/bounce/beat';
import { openAppAndConnect, pressButton } from '../support/browser/actions';
import {
  downloadFile,
  openBounceScreen,
  runBounce,
  selectPassage,
} from '../support/browser/bounce';
import { expect, test } from '../support/browser/fixtures';

const SONG_FRAME_COUNT = 3 * BAR_FRAME_COUNT;
const SILENT_FRAME_COUNT = 1024;
const SOUNDS = { ...BEAT_SOUNDS, 3: { ...BEAT_SOUNDS[3], name: 'd&b <sub>' } };

/** Unpacks an archive into the test's output directory, and returns the files' paths. */
async function extractArchive(bytes: Buffer) {
  const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
  return Promise.all(
    Object.values(zip.files).map(async entry => {
      const filePath = test.info().outputPath(path.basename(entry.name));
      writeFileSync(filePath, await entry.async('nodebuffer'));
      return filePath;
    }),
  );
}

async function downloadAllStems(page: Page, format: string) {
  await pressButton(page, 'Share all');
  const { bytes } = await downloadFile(page, new RegExp(`^Share as ${format}`));
  return extractArchive(bytes);
}

function probeStream(filePath: string) {
  const output = execFileSync('ffprobe', [
    '-v',
    'error',
    '-show_streams',
    '-of',
    'json',
    filePath,
  ]);
  return JSON.parse(output.toString()).streams[0];
}

/** The first frame above a quarter of the file's peak, as FFmpeg decodes it. */
function findOnsetFrame(filePath: string) {
  const output = execFileSync('ffmpeg', [
    '-v',
    'error',
    '-i',
    filePath,
    '-t',
    '1',
    '-ac',
    '1',
    '-f',
    'f32le',
    '-',
  ]);
  const levels = [...new Float32Array(new Uint8Array(output).buffer)].map(
    Math.abs,
  );
  const peak = Math.max(...levels);
  return levels.findIndex(level => level > peak / 4);
}

test.beforeEach(async ({ page, bridge }) => {
  bridge.plugSampler(createUnitOptions(BEAT, SOUNDS));
  await openAppAndConnect(page);
  await openBounceScreen(page);
  await selectPassage(page, 'Song');
  await page.getByRole('switch', { name: /^Keep tails/ }).click();
  await runBounce(page);
});

for (const [format, codec] of [
  ['WAV', 'pcm_s24le'],
  ['M4A', 'aac'],
]) {
  test(`ffprobe reads each of the 48 ${format} files with the right length`, async ({
    page,
  }) => {
    const filePaths = await downloadAllStems(page, format);
    expect(filePaths).toHaveLength(48);
    for (const filePath of filePaths) {
      expect(probeStream(filePath), filePath).toMatchObject({
        codec_name: codec,
        sample_rate: '48000',
        channels: 2,
        duration_ts: path.basename(filePath).includes('silent')
          ? SILENT_FRAME_COUNT
          : SONG_FRAME_COUNT,
      });
    }
  });
}

test('an M4A stem is in time with its WAV', async ({ page }) => {
  const onsetFrames: number[] = [];
  for (const buttonName of [/^Share as WAV/, /^Share as M4A/]) {
    await pressButton(page, 'Share A8 snare 120bpm.wav');
    const { name, bytes } = await downloadFile(page, buttonName);
    writeFileSync(test.info().outputPath(name), bytes);
    onsetFrames.push(findOnsetFrame(test.info().outputPath(name)));
  }
  expect(Math.abs(onsetFrames[0] - onsetFrames[1])).toBeLessThan(48);
});

test('the DAW file follows the published schema', async ({ page }) => {
  const schemaDirectory = process.env.DAWPROJECT_SCHEMA_DIR ?? '';
  test.skip(
    !schemaDirectory,
    'Set DAWPROJECT_SCHEMA_DIR to a checkout of github.com/bitwig/dawproject.',
  );
  await extractArchive((await downloadFile(page, 'Export for a DAW')).bytes);
  for (const [fileName, schemaName] of [
    ['project.xml', 'Project.xsd'],
    ['metadata.xml', 'MetaData.xsd'],
  ]) {
    const args = [
      '--noout',
      '--schema',
      path.join(schemaDirectory, schemaName),
      test.info().outputPath(fileName),
    ];
    expect(() =>
      execFileSync('xmllint', args, { stdio: 'pipe' }),
    ).not.toThrow();
  }
});
