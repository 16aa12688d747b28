import {
  sliceSeconds,
  measureCents,
  findEndSeconds,
  expectNear,
  getPeak,
} from '../../support/audio/measure';
import { createNote, renderLeft } from '../../support/audio/renders';
import {
  SAMPLE_RATE,
  createSine,
  getSineSample,
  createSound,
} from '../../support/audio/tones';
import { scene } from '../../support/projects/builders';

const sound = createSine(220, 1, { sampleRate: 44100 });

function expectStretched(samples: Float32Array, seconds: number, hertz = 220) {
  expectNear(findEndSeconds(samples), seconds, 0.05 * seconds);
  expectNear(
    measureCents(hertz, sliceSeconds(samples, 0.05, 0.9 * seconds)),
    0,
    2,
  );
}

test.each([
  [90, 0.75],
  [150, 1.25],
  [0, 1],
])(
  'a pad at %d BPM lasts %d s at 120, at its own pitch',
  async (tempo, seconds) => {
    expectStretched(
      await renderLeft({ sound, pad: { timeMode: 'tempo', tempo } }),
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
    await renderLeft({
      sound,
      pad: { timeMode: 'bars', stretchBars },
      project: { scenes },
    }),
    seconds,
  );
});

test('a stretched pad stays in time at another pitch', async () => {
  const events = [createNote(0, { pitch: 53 })];
  expectStretched(
    await renderLeft({ sound, pad: { timeMode: 'bars' }, events }),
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
      await renderLeft({ sound, pad: { timeMode: 'bars' }, faders: { TIM } }),
      2 * factor,
    );
    expectStretched(await renderLeft({ sound, faders: { TIM } }), 1);
  },
);

test('a stretched break keeps its first attack, and its beats near the grid', async () => {
  const beats = createSound(
    2.4,
    time => getSineSample(900, time) * Math.exp(-60 * (time % 0.6)),
  );
  const plain = await renderLeft({ sound: beats });
  const samples = await renderLeft({
    sound: beats,
    pad: { timeMode: 'tempo', tempo: 100 },
  });
  expect(sliceSeconds(samples, 0, 0.02)).toEqual(sliceSeconds(plain, 0, 0.02));
  for (const beat of [0.5, 1, 1.5]) {
    const around = sliceSeconds(samples, beat - 0.1, beat + 0.1);
    const onset = around.findIndex(sample => sample > 0.1) / SAMPLE_RATE - 0.1;
    expect(getPeak(around)).toBeGreaterThan(0.25);
    expectNear(onset, 0, 0.015);
  }
});
