import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { writeWav } from '../../../src/formats/wav/writeWav';
import { createSine } from '../audio/tones';
import { chromiumLaunch } from '../chromium';

export const INPUT_FREQUENCY = 440;

const INPUT_PATH = path.resolve(__dirname, '../../../build/input-tone.wav');

/** Launch options that make every audio input loop the file that `writeInputFile` writes. */
export const FILE_INPUT_LAUNCH = chromiumLaunch(
  '--use-fake-device-for-media-stream',
  `--use-file-for-fake-audio-capture=${INPUT_PATH}`,
);

/** Writes a sine tone of amplitude 0.5. The rename keeps parallel workers from reading half a file. */
export function writeInputFile() {
  const temporaryPath = `${INPUT_PATH}.${process.pid}`;
  mkdirSync(path.dirname(INPUT_PATH), { recursive: true });
  writeFileSync(
    temporaryPath,
    writeWav(createSine(INPUT_FREQUENCY, 2, { channels: 2 })),
  );
  renameSync(temporaryPath, INPUT_PATH);
}
