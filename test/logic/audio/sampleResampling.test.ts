import fc from 'fast-check';
import { seededRandom } from '../../../bench/harness/random';
import { FILTER_RADIUS } from '../../../drivers/audio/processing/BlockResampler';
import {
  createFloatAudio,
  createFloatSine,
  processAudio,
} from '../../support/audio/floatAudio';
import {
  getPeak,
  getSineDecibels,
  subtractSignals,
} from '../../support/audio/measure';
import { engine } from '../../support/audio/renders';
import { createNoise } from '../../support/audio/synthetic/signals';
import { getSineSample } from '../../support/audio/tones';

const TO_UNIT_RATE = { kind: 'resample', sampleRate: 46875 } as const;

/** Excludes the filter's response to the signal's abrupt start and end. Upsampling lengthens it by `rateRatio`. */
function trimEdges(samples, rateRatio = 1) {
  const edgeLength = Math.ceil(FILTER_RADIUS * Math.max(1, rateRatio));
  return samples.subarray(edgeLength, -edgeLength);
}

test.each([
  [44100, 46875],
  [48000, 46875],
  [96000, 46875],
  [46875, 44100],
  [46875, 26250],
  [22050, 46875],
  [8000, 46875],
  [23438, 46875],
  [46875, 11719],
])(
  '%d to %d Hz reproduces each channel with an error below -100 dB',
  async (inputRate, outputRate) => {
    const highFrequency = 0.39 * Math.min(inputRate, outputRate);
    const createTones = sampleRate =>
      createFloatAudio(
        0.4,
        (time, channel) => getSineSample(channel ? highFrequency : 440, time),
        { sampleRate, channelCount: 2 },
      );
    const output = await engine.applyEffect(createTones(inputRate), [
      { kind: 'resample', sampleRate: outputRate },
    ]);
    createTones(outputRate).channels.forEach((expected, channel) => {
      const error = subtractSignals(output.channels[channel], expected);
      expect(
        getSineDecibels(trimEdges(error, outputRate / inputRate)),
      ).toBeLessThan(-100);
    });
  },
);

test.each([
  [48000, 46875, 23500],
  [96000, 46875, 30001],
  [44100, 22050, 11100],
  [46875, 11719, 5900],
  [46875, 11719, 15000],
])(
  '%d to %d Hz attenuates %d Hz by over 100 dB',
  async (inputRate, sampleRate, hertz) => {
    const output = await processAudio(createFloatSine(hertz, 0.4, inputRate), {
      kind: 'resample',
      sampleRate,
    });
    expect(getSineDecibels(trimEdges(output))).toBeLessThan(-100);
  },
);

test.each([
  [1, 24000],
  [2, 12000],
])(
  'repitch by %d octaves gives the same tone at %d Hz',
  async (octaves, expectedRate) => {
    const output = await engine.applyEffect(createFloatSine(440, 0.4), [
      { kind: 'repitch', octaves },
    ]);
    const [expected] = createFloatSine(440, 0.4, expectedRate).channels;
    expect(output.sampleRate).toBe(expectedRate);
    expect(output.channels[0].length).toBe(expected.length);
    expect(
      getSineDecibels(trimEdges(subtractSignals(output.channels[0], expected))),
    ).toBeLessThan(-100);
  },
);

test.each([44100, 48000])(
  '%d to 46875 Hz is flat to 91 %% of the lower Nyquist frequency',
  async inputRate => {
    const hertz = (0.91 * Math.min(inputRate, 46875)) / 2;
    const output = await processAudio(
      createFloatSine(hertz, 0.2, inputRate),
      TO_UNIT_RATE,
    );
    const [expected] = createFloatSine(hertz, 0.2, 46875).channels;
    expect(
      getSineDecibels(trimEdges(subtractSignals(output, expected))),
    ).toBeLessThan(-130);
  },
);

test('mono audio of any length gives the same result as a stereo channel', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(9000),
      fc.constantFrom(22050, 44100, 48000, 96000),
      async (frameCount, sampleRate) => {
        const noise = createNoise(seededRandom(frameCount), frameCount);
        const mono = await processAudio(
          { sampleRate, channels: [noise] },
          TO_UNIT_RATE,
        );
        const left = await processAudio(
          { sampleRate, channels: [noise, noise] },
          TO_UNIT_RATE,
        );
        expect(getPeak(subtractSignals(mono, left))).toBeLessThan(1e-6);
      },
    ),
    { numRuns: 20 },
  ));

test('concurrent tasks do not corrupt each other in the shared FFT workspace', async () => {
  const audio = createFloatSine(440, 0.3);
  const tasks = [
    () => processAudio(audio, TO_UNIT_RATE),
    () => engine.detectKey(audio),
    () => engine.detectOnsets(audio),
    async () => (await engine.extractStems(audio)).guitar,
  ];
  const expected = [];
  for (const runTask of tasks) {
    expected.push(await runTask());
  }
  expect(await Promise.all(tasks.map(runTask => runTask()))).toEqual(expected);
});

test('a ratio whose blocks exceed the FFT workspace is still converted', async () => {
  const output = await processAudio(createFloatSine(440, 0.05, 768000), {
    kind: 'resample',
    sampleRate: 8000,
  });
  const [expected] = createFloatSine(440, 0.05, 8000).channels;
  expect(
    getSineDecibels(trimEdges(subtractSignals(output, expected))),
  ).toBeLessThan(-100);
});
