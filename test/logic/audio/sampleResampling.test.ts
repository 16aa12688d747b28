import {
  createFloatAudio,
  createFloatSine,
  processAudio,
} from '../../support/audio/floatAudio';
import { getSineDecibels, subtractSignals } from '../../support/audio/measure';
import { engine } from '../../support/audio/renders';
import { getSineSample } from '../../support/audio/tones';

/** Excludes the filter's response to the signal's abrupt start and end. */
const trimEdges = samples => samples.subarray(400, -400);

test.each([
  [44100, 46875],
  [48000, 46875],
  [96000, 46875],
  [46875, 44100],
  [46875, 26250],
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
      expect(getSineDecibels(trimEdges(error))).toBeLessThan(-100);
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
