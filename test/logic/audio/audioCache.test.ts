import { createFadeLayer } from '../../../drivers/audio/layers';
import { AudioCache } from '../../../drivers/audio/AudioCache';
import { createAudioEngine } from '../../../drivers/audioEngine/createAudioEngine';
import {
  clearSlabPool,
  hasFreeSlabs,
  releaseSlabArray,
  SLAB_SAMPLE_COUNT,
} from '../../../drivers/audio/slabPool';
import { createSlicedRunner } from '../../../drivers/work/slicedRunner';
import {
  createNote,
  createRequest,
  engine,
  renderAudio,
} from '../../support/audio/renders';
import { createConstant, createSine } from '../../support/audio/tones';
import { padsWith } from '../../support/projects/builders';
import { VirtualClock } from '../../support/VirtualClock';

const MEGABYTE = 1024 * 1024;
/** A mono slice of this range is a quarter of a megabyte. */
const RANGE = { from: 0, to: 2 ** 16 };

function addConstantSlice(cache: AudioCache, level: number) {
  const left = new Float32Array(RANGE.to).fill(level);
  const layer = createFadeLayer({ left, right: left }, RANGE, 1, 1);
  return cache.addMix(`level ${level}`, [layer], RANGE);
}

/** Adds slices at levels 0 to `sliceCount - 1`, evicting before each as the mixer does. */
function fillCache(cache: AudioCache, sliceCount: number) {
  return Array.from({ length: sliceCount }, (_, level) => {
    cache.evictExcess();
    return addConstantSlice(cache, level);
  });
}

test('the oldest slices are evicted, and the newest keep their samples', () => {
  const cache = new AudioCache(4 * MEGABYTE);
  fillCache(cache, 40);

  expect(cache.getEntry('level 0')).toBeUndefined();
  for (let level = 32; level < 40; level++) {
    const { left } = cache.getEntry(`level ${level}`)!.audio;
    expect(new Set(left)).toEqual(new Set([level]));
  }
});

test('evicted memory is reused', () => {
  const slices = fillCache(new AudioCache(4 * MEGABYTE), 100);

  const buffers = new Set(slices.map(({ left }) => left.buffer));
  expect(buffers.size).toBeLessThanOrEqual(3);
});

test('a slice over the budget stays intact until the next eviction', () => {
  const cache = new AudioCache(0);
  const firstSlice = addConstantSlice(cache, -1);
  for (let level = 0; level < 20; level++) {
    addConstantSlice(cache, level);
  }

  expect(new Set(firstSlice.left)).toEqual(new Set([-1]));
});

test('evicting a replaced entry keeps its replacement', () => {
  const cache = new AudioCache(3 * MEGABYTE);
  fillCache(cache, 8);
  const replacement = cache.addEntry('level 0', RANGE.to, 1);

  cache.evictExcess();

  expect(cache.getEntry('level 1')).toBeUndefined();
  expect(cache.getEntry('level 0')).toBe(replacement);
});

test('the memory of a finished render is pooled, then freed', async () => {
  const clock = new VirtualClock();
  const timedEngine = createAudioEngine(createSlicedRunner(clock));
  await timedEngine.measureRender(
    createRequest({ sound: createConstant(0.1) }),
  );
  expect(hasFreeSlabs()).toBe(true);

  await clock.advance(3000);

  expect(hasFreeSlabs()).toBe(false);
});

test('an entry larger than a slab is refused instead of truncated', () => {
  const cache = new AudioCache(4 * MEGABYTE);

  expect(() => cache.addEntry('long', SLAB_SAMPLE_COUNT, 2)).toThrow(
    RangeError,
  );
});

/** Two groups with rests between their notes, so that all three audio caches are used. */
function createTwoGroupRequest(frequency: number) {
  const pattern = { bars: 1, events: [createNote(5), createNote(200)] };
  return createRequest({
    sound: createSine(frequency, 0.3),
    sampleRate: 8000,
    project: {
      pads: padsWith({ A: { 1: { slot: 1 } }, B: { 1: { slot: 1, pan: 16 } } }),
      patterns: { A01: pattern, B01: pattern },
    },
  });
}

test('the previous contents of a pooled slab never reach the output', async () => {
  const request = createTwoGroupRequest(220);
  clearSlabPool();
  const expected = await renderAudio(request);
  for (let index = 0; index < 3; index++) {
    releaseSlabArray(new Float32Array(SLAB_SAMPLE_COUNT).fill(NaN));
  }

  expect(await renderAudio(request)).toEqual(expected);
});

test('a stream that is closed during a read leaves the next render intact', async () => {
  const request = createTwoGroupRequest(220);
  const expected = await renderAudio(request);
  const closedStream = engine.render(createTwoGroupRequest(330));
  await closedStream.read(100);
  const pendingRead = closedStream.read(2 ** 14);
  await Promise.resolve();

  closedStream.close();

  expect(await renderAudio(request)).toEqual(expected);
  await pendingRead;
});
