import fc from 'fast-check';
import { AppError } from '../../../src/types/errors';
import { createFloatSource } from '../../../src/workflows/playback/frameSources';
import type { Playable } from '../../../src/workflows/playback/Playable';
import { Player } from '../../../src/workflows/playback/Player';
import { ResamplingReader } from '../../../src/workflows/playback/ResamplingReader';
import { sleep } from '../../../src/workflows/sleep';
import { TestHost } from '../../support/app/TestHost';
import {
  expectNear,
  findOnsets,
  getMaxStep,
  measureCents,
} from '../../support/audio/measure';
import { createRequest, engine } from '../../support/audio/renders';
import { TestAudioOutput } from '../../support/audio/TestAudioOutput';
import {
  AMPLITUDE,
  createConstant,
  createSine,
  SAMPLE_RATE,
} from '../../support/audio/tones';
import { VirtualClock } from '../../support/VirtualClock';

const TONE: Playable = { kind: 'sound', sound: createSine(440, 2) };
const INDEX_RAMP = Float32Array.from({ length: 2 * SAMPLE_RATE }, (_, i) => i);
const RAMP_SOURCE = createFloatSource([INDEX_RAMP], SAMPLE_RATE);

function createPlayer() {
  const clock = new VirtualClock();
  const host = new TestHost();
  const output = new TestAudioOutput(clock);
  const player = new Player({
    audioEngine: engine,
    audioOutput: output,
    clock,
    host,
  });
  return { clock, host, output, player };
}

test.each([11719, 46875, 96000])(
  'a sound at %d Hz keeps its pitch and length',
  async sampleRate => {
    const { clock, output, player } = createPlayer();
    const sound = createSine(440, 1, { sampleRate });
    await clock.run(player.play('a', () => ({ kind: 'sound', sound })));
    const samples = output.sinks[0].getSamples();
    expectNear(measureCents(440, samples), 0, 2);
    expectNear(samples.length, SAMPLE_RATE, 1);
  },
);

test('a range plays exactly its frames', async () => {
  const { clock, output, player } = createPlayer();
  const audio = { sampleRate: SAMPLE_RATE, channels: [INDEX_RAMP] };
  const range = { from: 5, to: 9 };
  await clock.run(player.play('a', () => ({ kind: 'audio', audio, range })));
  expect([...output.sinks[0].getSamples()]).toEqual([5, 6, 7, 8]);
});

test('a resampled loop has no gap or click', async () => {
  const { clock, output, player } = createPlayer();
  const sound = createSine(50, 0.2, { sampleRate: 46875 });
  player.play('a', () => ({ kind: 'sound', sound }), { isLooping: true });
  await clock.advance(1000);
  const samples = output.sinks[0].getSamples();
  const sineStep = (AMPLITUDE * 2 * Math.PI * 50) / SAMPLE_RATE;
  expect(samples.length).toBeGreaterThan(SAMPLE_RATE);
  expect(getMaxStep(samples)).toBeCloseTo(sineStep, 4);
});

test('a reader never reads outside its range', () =>
  fc.assert(
    fc.asyncProperty(
      fc.nat(100),
      fc.nat(100),
      fc.integer({ min: 8000, max: 96000 }),
      fc.boolean(),
      async (from, length, outputRate, isLooping) => {
        const range = { from, to: from + length };
        const readFrames = jest.fn(RAMP_SOURCE.readFrames);
        const options = { range, startFrame: from, outputRate, isLooping };
        const reader = new ResamplingReader(
          { ...RAMP_SOURCE, readFrames },
          options,
        );
        await reader.read(40);
        await reader.read(40);
        const invalidReads = readFrames.mock.calls.filter(
          ([start, count]) => start < range.from || start + count > range.to,
        );
        expect(invalidReads).toEqual([]);
      },
    ),
  ));

test('a long passage starts before it has been rendered', async () => {
  const { clock, output, player } = createPlayer();
  const request = createRequest({ sound: createConstant(0.1), bars: 99 });
  player.play('a', () => ({ ...request, kind: 'passage' }));
  await clock.advance(100);
  expectNear(output.sinks[0].getSamples().length / SAMPLE_RATE, 0.6, 0.1);
  expect(player.getState('a')).toMatchObject({
    status: 'playing',
    duration: 198,
  });
});

test('a looping passage repeats on the sample', async () => {
  const { clock, output, player } = createPlayer();
  const request = createRequest({ sound: createConstant(0.1) });
  player.play('a', () => ({ ...request, kind: 'passage' }), {
    isLooping: true,
  });
  await clock.advance(4100);
  expect(findOnsets(output.sinks[0].getSamples())).toEqual([0, 96000, 192000]);
});

test('a pad starts at once with its own pitch, and ends with its sound', async () => {
  const { clock, output, player } = createPlayer();
  const { project, sounds } = createRequest({
    sound: createSine(440, 0.4),
    pad: { pitch: 12 },
  });
  const pad = { group: 'A', pad: 1 } as const;
  await clock.run(
    player.play('a', () => ({ kind: 'pad', project, sounds, pad })),
  );
  const samples = output.sinks[0].getSamples();
  expect(samples[1]).not.toBe(0);
  expectNear(measureCents(880, samples.subarray(0, 9000)), 0, 2);
  expect(clock.now()).toBeLessThan(400);
});

test('the position follows the output', async () => {
  const { clock, player } = createPlayer();
  player.play('a', () => TONE, { position: 1 });
  await clock.advance(510);
  expect(player.getPosition('a')).toBeCloseTo(1.5);
  expect(player.getPosition('b')).toBeNull();
});

test('seeking continues from the new position without loading again', async () => {
  const { clock, output, player } = createPlayer();
  const load = jest.fn((): Playable => ({
    kind: 'frames',
    source: RAMP_SOURCE,
  }));
  player.play('a', load);
  await clock.advance(100);
  player.seek('a', 1.5);
  await clock.advance(100);
  expect(output.openSinks.map(sink => sink.getSamples()[0])).toEqual([
    1.5 * SAMPLE_RATE,
  ]);
  expect(load).toHaveBeenCalledTimes(1);
});

test('a slow source delays playback and loses no frames', async () => {
  const { clock, output, player } = createPlayer();
  const readFrames = (start: number, count: number) =>
    sleep(clock, 300).then(() => RAMP_SOURCE.readFrames(start, count));
  const source = { ...RAMP_SOURCE, readFrames };
  const range = { from: 1, to: 10_001 };
  await clock.run(player.play('a', () => ({ kind: 'frames', source, range })));
  expect(output.sinks[0].getSamples().filter(Boolean).length).toBe(10_000);
});

test('a new item stops the previous one', async () => {
  const { clock, output, player } = createPlayer();
  player.play('a', () => TONE);
  await clock.advance(100);
  player.play('b', () => TONE);
  await clock.advance(100);
  expect(output.openSinks).toHaveLength(1);
  expect(player.getState('a').status).toBe('idle');
  expect(player.getState('b').status).toBe('playing');
});

test('an item that is stopped while loading never plays', async () => {
  const { clock, output, player } = createPlayer();
  const playback = player.play('a', () => sleep(clock, 100).then(() => TONE));
  expect(player.getState('a').status).toBe('loading');
  player.stop();
  await clock.run(playback);
  expect(output.sinks).toHaveLength(0);
});

test('a failed load rejects and returns to idle', async () => {
  const { host, player } = createPlayer();
  const error = new AppError('storage', 'Missing.');
  await expect(player.play('a', () => Promise.reject(error))).rejects.toBe(
    error,
  );
  expect(player.getActiveId()).toBeNull();
  expect(host.wakeLocks).toBe(0);
});

test.each([
  ['phone', 'idle'],
  ['desktop', 'playing'],
] as const)('in the background, a %s is %s', async (deviceClass, status) => {
  const { clock, host, player } = createPlayer();
  host.deviceClass = deviceClass;
  player.play('a', () => TONE);
  await clock.advance(100);
  host.setInFront(false);
  expect(player.getState('a').status).toBe(status);
});
