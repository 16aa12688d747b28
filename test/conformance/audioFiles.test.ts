import { readdirSync } from 'node:fs';
import { openAiffFile } from '../../src/formats/aiff/openAiffFile';
import { readFrames } from '../../src/formats/pcm/AudioFile';
import { openWavFile } from '../../src/formats/wav/openWavFile';
import { clamp } from '../../src/music/limits';
import { readWav } from '../support/audio/readWav';
import { createReadableFile } from '../support/backups/files';
import { samplesOf } from '../support/backups/sounds';
import { fixturePath, readFixture, readJsonFixture } from './fixtures';

function listFixtures(directory: string, pattern: RegExp) {
  return readdirSync(fixturePath(directory), { recursive: true })
    .map(name => `${directory}/${name}`)
    .filter(name => pattern.test(name));
}

/** Converts a value from a fixture's JSON, which is on the scale of the stored sample. */
function normalizeSample(value: number | string, { codec, sampleSize }) {
  if (typeof value === 'string') {
    return 0;
  }
  if (codec === 'pcm_bef') {
    return value;
  }
  const fullScale = 2 ** (8 * Math.ceil(sampleSize / 8) - 1);
  return value / fullScale - (codec === 'pcm_beu' ? 1 : 0);
}

test.each(listFixtures('aiff', /\.aif[fc]$/))(
  '%s decodes to its expected samples',
  async name => {
    const expected = readJsonFixture(name.replace(/\.\w+$/, '.json'));
    const file = await openAiffFile(createReadableFile(readFixture(name)));
    expect(file).toMatchObject({
      sampleRate: expect.closeTo(expected.sampleRate, 6),
      channelCount: expected.channels,
      frameCount: expected.samplesPerChannel,
    });
    const channels = await readFrames(file, 0, file.frameCount);
    const errors = channels.flatMap((samples, index) => {
      const [start, end] = [
        expected.startSamples[index],
        expected.endSamples[index],
      ];
      const actual = [
        ...samples.slice(0, start.length),
        ...samples.slice(samples.length - end.length),
      ];
      return [...start, ...end].map((value, position) => {
        const sample = normalizeSample(value, expected);
        return (
          Math.abs(actual[position] - sample) / Math.max(1, Math.abs(sample))
        );
      });
    });
    expect(Math.max(0, ...errors)).toBeLessThan(
      expected.codec === 'pcm_bef' ? 3e-6 : 1e-7,
    );
  },
);

test('an AIFF sustain loop becomes the sound’s loop', async () => {
  const file = await openAiffFile(
    createReadableFile(readFixture('aiff/aiff/aiff-chunk-inst.aiff')),
  );
  expect(file.settings).toEqual({
    'sound.loopstart': 10,
    'sound.loopend': 130,
  });
});

// wav.test.ts checks `readWav` against the published sample values.
test.each(listFixtures('wav', /\.wav$/))(
  '%s decodes in ranges as it does whole',
  async name => {
    const bytes = readFixture(name);
    const file = await openWavFile(createReadableFile(bytes));
    const channels = await readFrames(file, 0, file.frameCount);
    const interleaved = Int16Array.from(
      { length: file.frameCount * channels.length },
      (_, index) => {
        const sample =
          channels[index % channels.length][
            Math.floor(index / channels.length)
          ];
        return clamp(Math.round(sample * 32768), -32768, 32767);
      },
    );
    expect([...interleaved]).toEqual(samplesOf(readWav(bytes, name)));
  },
);
