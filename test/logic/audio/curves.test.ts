import {
  decibels,
  endOf,
  expectNear,
  gainAt,
} from '../../support/audio/measure';
import {
  hit,
  onePad,
  play,
  renderAudio,
  SECOND,
} from '../../support/audio/renders';
import { LEVEL, RATE, steady } from '../../support/audio/tones';

const SHORT = steady(0.2);
const LONG = steady(5);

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
])('volume %d gives %d dB', async (volume, wanted) => {
  const samples = await play({ sound: SHORT, pad: { volume } });
  expectNear(decibels(gainAt(samples, 0.1)), wanted, 0.5);
});

test.each([
  [8, -21.4],
  [16, -15.4],
  [32, -9.9],
  [64, -4.6],
  [96, -1.7],
  [112, -0.8],
  [127, 0],
])('velocity %d gives %d dB', async (velocity, wanted) => {
  const samples = await play({ sound: SHORT, events: [hit(0, { velocity })] });
  expectNear(decibels(gainAt(samples, 0.1)), wanted, 0.5);
});

test.each([
  [-16, 2.2, -Infinity],
  [-8, 1.3, -4],
  [0, 0, 0],
  [8, -4, 1.3],
  [16, -Infinity, 2.2],
])('pan %d gives %d and %d dB', async (pan, wantedLeft, wantedRight) => {
  const { left, right } = await renderAudio(
    onePad({ sound: SHORT, pad: { pan } }),
  );
  expectNear(decibels(gainAt(left, 0.1)), wantedLeft, 0.5);
  expectNear(decibels(gainAt(right, 0.1)), wantedRight, 0.5);
});

test.each([
  [0, 0.005],
  [32, 0.04],
  [64, 0.18],
  [128, 0.68],
  [192, 1.54],
  [255, 1.88],
])('attack %d is a straight ramp of %d s', async (attack, seconds) => {
  const samples = await play({ sound: LONG, pad: { attack } });
  const full = samples.findIndex(sample => sample > 0.9999 * LEVEL);
  expectNear(full / RATE, seconds, seconds / 10);
  expectNear(gainAt(samples, seconds / 2), 0.5, 0.01);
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
    const samples = await play({
      sound: LONG,
      pad: { playMode: 'key', release },
      events: [hit(0, { length: SECOND })],
    });
    expect(gainAt(samples, 0.999)).toBeCloseTo(1);
    expectNear(endOf(samples) - 1, seconds, seconds / 10);
  },
);

test.each([
  [14, 0.04],
  [70, 1],
  [140, 4],
])(
  'release %d fades a one-shot over %d s from its start',
  async (release, seconds) => {
    const samples = await play({ sound: LONG, pad: { release } });
    expectNear(gainAt(samples, seconds / 2), 0.5, 0.02);
    expectNear(endOf(samples), seconds, seconds / 10);
  },
);

test.each(['oneshot', 'key', 'legato', 'loop'] as const)(
  'release 255 plays a %s pad to its end',
  async playMode => {
    const samples = await play({
      sound: LONG,
      pad: { playMode, release: 255 },
    });
    expect(gainAt(samples, 4.99)).toBeCloseTo(1);
    expect(endOf(samples)).toBeCloseTo(5, 3);
  },
);
