import { createAudioEngine } from '../../../drivers/audioEngine/createAudioEngine';
import { systemClock } from '../../../drivers/systemClock';
import { createSlicedRunner } from '../../../drivers/work/slicedRunner';
import { createEffect } from '../../../src/music/processing/effects';
import { createFloatAudio } from '../../support/audio/floatAudio';
import { getPeak, subtractSignals } from '../../support/audio/measure';
import { engine as singleRunnerEngine } from '../../support/audio/renders';
import { getSineSample } from '../../support/audio/tones';

const RESAMPLE = { kind: 'resample', sampleRate: 46875 } as const;

/** The channels differ in frequency and in level. */
const AUDIO = createFloatAudio(
  6,
  (time, channel) => getSineSample(440 + 100 * channel, time) / (1 + channel),
  { sampleRate: 44100, channelCount: 2 },
);

function createEngine() {
  const secondRunner = createSlicedRunner(systemClock);
  return {
    engine: createAudioEngine(createSlicedRunner(systemClock), secondRunner),
    runOnSecond: jest.spyOn(secondRunner, 'run'),
  };
}

test('resampling long stereo audio uses the second runner', async () => {
  const { engine, runOnSecond } = createEngine();
  await engine.applyEffect(AUDIO, [RESAMPLE]);
  expect(runOnSecond).toHaveBeenCalledTimes(1);
});

test.each([
  ['resampling', [RESAMPLE]],
  [
    'reversing and repitching',
    [{ kind: 'reverse' }, { kind: 'repitch', octaves: 1 }],
  ],
  ['resampling and normalizing', [RESAMPLE, { kind: 'normalize' }]],
  ['compressing and resampling', [createEffect('compressor'), RESAMPLE]],
])(
  '%s gives the same samples on two runners as on one',
  async (_, operations) => {
    const actual = await createEngine().engine.applyEffect(AUDIO, operations);
    const expected = await singleRunnerEngine.applyEffect(AUDIO, operations);
    const errors = expected.channels.map((samples, index) =>
      getPeak(subtractSignals(samples, actual.channels[index])),
    );
    expect(actual.sampleRate).toBe(expected.sampleRate);
    expect(errors).toEqual([0, 0]);
  },
);

test('progress on two runners rises to 1', async () => {
  const fractions: number[] = [];
  await createEngine().engine.applyEffect(AUDIO, [RESAMPLE], {
    onProgress: fraction => fractions.push(fraction),
  });
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});
