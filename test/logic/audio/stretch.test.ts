import {
  between,
  centsFrom,
  endOf,
  expectNear,
  peak,
} from '../../support/audio/measure';
import { hit, play } from '../../support/audio/renders';
import { RATE, sine, sineAt, soundOf } from '../../support/audio/tones';
import { scene } from '../../support/projects/builders';

const sound = sine(220, 1, { sampleRate: 44100 });

function expectStretched(samples: Float32Array, seconds: number, hertz = 220) {
  expectNear(endOf(samples), seconds, 0.05 * seconds);
  expectNear(centsFrom(hertz, between(samples, 0.05, 0.9 * seconds)), 0, 2);
}

test.each([
  [90, 0.75],
  [150, 1.25],
  [0, 1],
])(
  'a pad at %d BPM lasts %d s at 120, at its own pitch',
  async (tempo, seconds) => {
    expectStretched(
      await play({ sound, pad: { timeMode: 'tempo', tempo } }),
      seconds,
    );
  },
);

test.each([
  [1, 4, 2],
  [0.25, 4, 0.5],
  [1, 3, 1.5],
])('%d bars of %d/4 last %d s', async (stretchBars, numerator, seconds) => {
  const scenes = [scene([1, 1, 1, 1], { numerator, denominator: 4 })];
  expectStretched(
    await play({
      sound,
      pad: { timeMode: 'bars', stretchBars },
      project: { scenes },
    }),
    seconds,
  );
});

test('a stretched pad stays in time at another pitch', async () => {
  const events = [hit(0, { pitch: 53 })];
  expectStretched(
    await play({ sound, pad: { timeMode: 'bars' }, events }),
    2,
    220 * 2 ** (-7 / 12),
  );
});

test.each([
  [0, 1],
  [0.25, 1],
  [0.5, 1],
  [0.75, 0.8],
  [1, 0.55],
])(
  'TIM at %d makes a stretched sound %d times as long',
  async (TIM, factor) => {
    expectStretched(
      await play({ sound, pad: { timeMode: 'bars' }, faders: { TIM } }),
      2 * factor,
    );
    expectStretched(await play({ sound, faders: { TIM } }), 1);
  },
);

test('a stretched break keeps its first attack, and its beats near the grid', async () => {
  const beats = soundOf(
    2.4,
    time => sineAt(900, time) * Math.exp(-60 * (time % 0.6)),
  );
  const plain = await play({ sound: beats });
  const samples = await play({
    sound: beats,
    pad: { timeMode: 'tempo', tempo: 100 },
  });
  expect(between(samples, 0, 0.02)).toEqual(between(plain, 0, 0.02));
  for (const beat of [0.5, 1, 1.5]) {
    const around = between(samples, beat - 0.1, beat + 0.1);
    const onset = around.findIndex(sample => sample > 0.1) / RATE - 0.1;
    expect(peak(around)).toBeGreaterThan(0.25);
    expectNear(onset, 0, 0.015);
  }
});
