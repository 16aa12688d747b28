import fc from 'fast-check';
import { openAiffFile } from '../../../src/formats/aiff/openAiffFile';
import { readFrames } from '../../../src/formats/pcm/AudioFile';
import { encodeSound } from '../../../src/formats/pcm/encodeSound';
import { measureChannelPeak } from '../../../src/formats/pcm/stereoPcm';
import { openWavFile } from '../../../src/formats/wav/openWavFile';
import { writeWav } from '../../../src/formats/wav/writeWav';
import { remapSettings } from '../../../src/music/samples/remapSettings';
import { finishSteps } from '../../../src/types/steps';
import { createReadableFile } from '../../support/backups/files';
import { noiseSound, samplesOf, zonesAt } from '../../support/backups/sounds';

const arbitrarySound = fc
  .tuple(fc.nat(1000), fc.integer({ min: 1, max: 200 }), fc.constantFrom(1, 2))
  .map(([seed, frameCount, channels]) =>
    noiseSound(seed, {
      size: 2 * channels * frameCount,
      channels,
      sampleRate: 44100,
    }),
  );

/** A 16-bit AIFF file at 44,100 Hz. */
function writeAiff({ pcm, channels }) {
  const header = Buffer.alloc(54);
  header.write('FORM\0\0\0\0AIFFCOMM\0\0\0\x12');
  header.writeUint32BE(46 + pcm.length, 4);
  header.writeUint16BE(channels, 20);
  header.writeUint32BE(pcm.length / 2 / channels, 22);
  header.write('0010400eac44', 26, 'hex');
  header.write('SSND', 38);
  header.writeUint32BE(8 + pcm.length, 42);
  return Uint8Array.from(Buffer.concat([header, Buffer.from(pcm).swap16()]));
}

describe.each([
  ['WAV', writeWav, openWavFile],
  ['AIFF', writeAiff, openAiffFile],
])('%s', (_name, writeFile, openFile) => {
  test('16-bit audio survives decoding and encoding bit for bit', () =>
    fc.assert(
      fc.asyncProperty(arbitrarySound, async sound => {
        const file = await openFile(createReadableFile(writeFile(sound)));
        const audio = {
          sampleRate: file.sampleRate,
          channels: await readFrames(file, 0, file.frameCount),
        };
        expect(finishSteps(encodeSound(audio, sound))).toEqual(sound);
      }),
      { numRuns: 30 },
    ));
});

test('audio above full scale is attenuated instead of clipped', () => {
  const audio = { sampleRate: 44100, channels: [Float32Array.of(1, -2)] };
  const sound = finishSteps(encodeSound(audio, { name: '', settings: {} }));
  expect(samplesOf(sound)).toEqual([16384, -32768]);
});

test('the peak of any samples is their largest magnitude', () =>
  fc.assert(
    fc.property(fc.float32Array({ noNaN: true }), samples => {
      expect(measureChannelPeak(samples)).toBe(
        Math.max(0, ...samples.map(Math.abs)),
      );
    }),
  ));

describe('remapSettings', () => {
  const LOOP = { 'sound.loopstart': 100, 'sound.loopend': 300 };

  test('moves a loop with a crop and a rate change', () => {
    expect(
      remapSettings(LOOP, { startFrame: 50, rateRatio: 0.5, frameCount: 500 }),
    ).toEqual({
      'sound.loopstart': 25,
      'sound.loopend': 125,
    });
  });

  test('removes a loop that was cropped away', () => {
    expect(
      remapSettings(LOOP, { startFrame: 300, rateRatio: 1, frameCount: 500 }),
    ).toEqual({
      'sound.loopstart': -1,
      'sound.loopend': -1,
    });
  });

  test('leaves only non-empty zones within the audio', () =>
    fc.assert(
      fc.property(fc.nat(40), fc.nat(40), (startFrame, frameCount) => {
        const { regions = [] } = remapSettings(zonesAt(48, 60, 72), {
          startFrame,
          rateRatio: 0.7,
          frameCount,
        });
        for (const region of regions) {
          expect(region['sample.start']).toBeLessThan(region['sample.end']);
          expect(region['sample.end']).toBeLessThanOrEqual(frameCount);
        }
      }),
    ));
});
