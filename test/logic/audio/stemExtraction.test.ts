import fc from 'fast-check';
import { seededRandom } from '../../../bench/harness/random';
import { separateWithModel } from '../../../drivers/audio/stems/separateWithModel';
import { getAudioFormat } from '../../../src/music/processing/operations';
import {
  createFloatAudio,
  createFloatSine,
} from '../../support/audio/floatAudio';
import {
  getMaxStep,
  getPeak,
  subtractSignals,
  sumSignals,
} from '../../support/audio/measure';
import { engine } from '../../support/audio/renders';
import { evaluateStemExtraction } from '../../support/audio/synthetic/evaluation';

function expectSumToEqual(stems, source) {
  for (const stem of Object.values(stems)) {
    expect(getAudioFormat(stem)).toEqual(getAudioFormat(source));
  }
  source.channels.forEach((samples, channel) => {
    const sum = sumSignals(
      Object.values(stems).map(stem => stem.channels[channel]),
    );
    expect(getPeak(subtractSignals(sum, samples))).toBeLessThan(1e-6);
  });
}

describe('the built-in separator', () => {
  test('reaches the SDR targets on synthetic mixes', async () => {
    const [drums, bass, vocals, guitar] = await evaluateStemExtraction(
      'heldOut',
      2,
      'stereo',
    );
    expect(Math.min(drums.sdrGain, bass.sdrGain)).toBeGreaterThanOrEqual(6);
    expect(Math.min(vocals.sdrGain, guitar.sdrGain)).toBeGreaterThanOrEqual(3);
    // A silent stem has an SDR of 0 dB, which is already a gain over the mix.
    expect(
      Math.min(drums.sdr, bass.sdr, vocals.sdr, guitar.sdr),
    ).toBeGreaterThan(1);
  });

  test('returns stems that sum to any source', async () => {
    const sources = fc
      .record({
        seed: fc.nat(),
        level: fc.constantFrom(0, 1),
        frameCount: fc.nat(5000),
        channelCount: fc.constantFrom(1, 2),
        sampleRate: fc.constantFrom(3000, 11719, 26250),
      })
      .map(({ seed, level, frameCount, ...format }) => {
        const random = seededRandom(seed);
        return createFloatAudio(
          frameCount / format.sampleRate,
          () => level * (random.next() - 0.5),
          format,
        );
      });
    await fc.assert(
      fc.asyncProperty(sources, async source =>
        expectSumToEqual(await engine.extractStems(source), source),
      ),
      { seed: 11, numRuns: 20 },
    );
  });
});

describe('separation with a model', () => {
  /** Outputs `drums` as the first of six stems, and silence as the rest. */
  function createModelOutput(drums) {
    const output = new Float32Array(6 * drums.length);
    output.set(drums);
    return output;
  }

  test('converts the stems back to the rate and channels of the source', async () => {
    const source = createFloatSine(440, 0.2, 46875);
    const stems = await separateWithModel(
      source,
      async mix => createModelOutput(mix),
      () => {},
    );
    expectSumToEqual(stems, source);
    const error = subtractSignals(stems.drums.channels[0], source.channels[0]);
    expect(getPeak(error.subarray(400, -400))).toBeLessThan(1e-5);
  });

  test('crossfades between windows that disagree', async () => {
    const source = createFloatAudio(8, () => 0, { sampleRate: 44100 });
    const levels = [0.25, 0.75];
    const { drums } = await separateWithModel(
      source,
      async mix => createModelOutput(mix.fill(levels.shift())),
      () => {},
    );
    const [samples] = drums.channels;
    expect([samples[0], samples.at(-1)]).toEqual([0.25, 0.75]);
    expect(getMaxStep(samples)).toBeLessThan(1e-5);
  });
});
