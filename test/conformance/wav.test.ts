import { readdirSync } from 'node:fs';
import { unzipSync } from 'fflate';
import { writeWav } from '../../src/formats/wav/writeWav';
import { readWav } from '../support/audio/readWav';
import { samplesOf } from '../support/backups/sounds';
import { fixturePath, readFixture } from './fixtures';

const PRIMES = [2, -3, 5, -7];
// -96, 23052, 8388607 and -8360672 in 24 bits.
const FROM_24_IN_32 = [0, 90, 32767, -32659];
// 2, 3, -16411 and 1019, all far past full scale.
const FROM_FLOAT = [32767, 32767, -32768, 32767];
// 19, -229373, 33587161 and -2147483497 in 32 bits.
const FROM_32 = [0, -3, 512, -32768];

// Name, channels, rate and the first samples.
const FILES = [
  ['nonstandard-01', 2, 48000, [0, 0]],
  ['nonstandard-02', 2, 48000, FROM_32],
  ['pcmwaveformat-16bit-44100Hz-mono-extra', 1, 44100, PRIMES],
  ['pcmwaveformat-16bit-44100Hz-mono', 1, 44100, PRIMES],
  ['pcmwaveformat-24bit-4byte-48kHz-stereo', 2, 48000, FROM_24_IN_32],
  ['pcmwaveformat-8bit-44100Hz-mono', 1, 44100, [4864, -13568, 22784, -32512]],
  ['pop', 1, 44100, [0, 2052, 4097, 6126, 8130, 10103, 12036, 13921]],
  ['waveformatex-16bit-44100Hz-mono-extra', 1, 44100, PRIMES],
  ['waveformatex-16bit-44100Hz-mono', 1, 44100, PRIMES],
  [
    'waveformatex-16bit-44100Hz-stereo',
    2,
    44100,
    [...PRIMES, 11, -13, 17, -19],
  ],
  ['waveformatex-8bit-11025Hz-mono', 1, 11025, Array(4).fill(-32768)],
  ['waveformatex-ieeefloat-44100Hz-mono', 1, 44100, FROM_FLOAT],
  [
    'waveformatextensible-24bit-192kHz-mono',
    1,
    192000,
    [0, 16384, -24576, 32640],
  ],
  ['waveformatextensible-24bit-4byte-48kHz-stereo', 2, 48000, FROM_24_IN_32],
  ['waveformatextensible-32bit-48kHz-stereo', 2, 48000, FROM_32],
  ['waveformatextensible-ieeefloat-44100Hz-mono', 1, 44100, FROM_FLOAT],
];

test('every WAV variant is listed here', () => {
  const names = readdirSync(fixturePath('wav')).filter(n => n.endsWith('.wav'));
  expect(FILES.map(([name]) => `${name}.wav`).sort()).toEqual(names.sort());
});

test.each(FILES)('%s decodes', (name, channels, sampleRate, samples) => {
  const sound = readWav(readFixture(`wav/${name}.wav`), name);
  expect(sound).toMatchObject({ channels, sampleRate });
  expect(samplesOf(sound).slice(0, 8)).toEqual(samples);
});

test("the official tool's WAVs are written again byte for byte", () => {
  const wavs = Object.values(
    unzipSync(readFixture('official/project.ppak'), {
      filter: entry => entry.name.endsWith('.wav'),
    }),
  );
  expect(wavs).toHaveLength(4);
  for (const wav of wavs) {
    expect(Buffer.compare(writeWav(readWav(wav, '')), wav)).toBe(0);
  }
});
