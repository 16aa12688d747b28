import {
  toDecibels,
  findEndSeconds,
  expectNear,
  getGainAt,
} from '../../support/audio/measure';
import {
  createNote,
  createRequest,
  renderLeft,
  renderAudio,
  TICKS_PER_SECOND,
} from '../../support/audio/renders';
import {
  AMPLITUDE,
  SAMPLE_RATE,
  createConstant,
} from '../../support/audio/tones';

const SHORT = createConstant(0.2);
const LONG = createConstant(5);

test.each([
  [0, -Infinity],
  [10, -41],
  [21, -33],
  [40, -22],
  [50, -17.5],
  [60, -13],
  [82, -4],
  [100, 0],
  [130, 4],
  [160, 6],
  [200, 7.5],
])('volume %d gives %d dB', async (volume, expected) => {
  const samples = await renderLeft({ sound: SHORT, pad: { volume } });
  expectNear(toDecibels(getGainAt(samples, 0.1)), expected, 0.5);
});

test.each([
  [8, -21.4],
  [16, -15.4],
  [32, -9.9],
  [64, -4.6],
  [96, -1.7],
  [112, -0.8],
  [127, 0],
])('velocity %d gives %d dB', async (velocity, expected) => {
  const samples = await renderLeft({
    sound: SHORT,
    events: [createNote(0, { velocity })],
  });
  expectNear(toDecibels(getGainAt(samples, 0.1)), expected, 0.5);
});

test.each([
  [-16, 2.2, -Infinity],
  [-8, 1.3, -4],
  [0, 0, 0],
  [8, -4, 1.3],
  [16, -Infinity, 2.2],
])('pan %d gives %d and %d dB', async (pan, expectedLeft, expectedRight) => {
  const { left, right } = await renderAudio(
    createRequest({ sound: SHORT, pad: { pan } }),
  );
  expectNear(toDecibels(getGainAt(left, 0.1)), expectedLeft, 0.5);
  expectNear(toDecibels(getGainAt(right, 0.1)), expectedRight, 0.5);
});

test.each([
  [0, 0.005],
  [32, 0.04],
  [64, 0.18],
  [128, 0.68],
  [192, 1.54],
  [255, 1.88],
])('attack %d is a straight ramp of %d s', async (attack, seconds) => {
  const samples = await renderLeft({ sound: LONG, pad: { attack } });
  const full = samples.findIndex(sample => sample > 0.9999 * AMPLITUDE);
  expectNear(full / SAMPLE_RATE, seconds, seconds / 10);
  expectNear(getGainAt(samples, seconds / 2), 0.5, 0.01);
});

test.each([
  [0, 0.005],
  [15, 0.02],
  [32, 0.055],
  [64, 0.2],
  [128, 0.8],
  [192, 2.8],
])(
  'release %d fades a key note over %d s from its end',
  async (release, seconds) => {
    const samples = await renderLeft({
      sound: LONG,
      pad: { playMode: 'key', release },
      events: [createNote(0, { length: TICKS_PER_SECOND })],
    });
    expect(getGainAt(samples, 0.999)).toBeCloseTo(1);
    expectNear(findEndSeconds(samples) - 1, seconds, seconds / 10);
  },
);

test.each([
  [14, 0.04],
  [70, 1],
  [140, 4],
])(
  'release %d fades a one-shot over %d s from its start',
  async (release, seconds) => {
    const samples = await renderLeft({ sound: LONG, pad: { release } });
    expectNear(getGainAt(samples, seconds / 2), 0.5, 0.02);
    expectNear(findEndSeconds(samples), seconds, seconds / 10);
  },
);

test.each(['oneshot', 'key', 'legato', 'loop'] as const)(
  'release 255 plays a %s pad to its end',
  async playMode => {
    const samples = await renderLeft({
      sound: LONG,
      pad: { playMode, release: 255 },
    });
    expect(getGainAt(samples, 4.99)).toBeCloseTo(1);
    expect(findEndSeconds(samples)).toBeCloseTo(5, 3);
  },
);
