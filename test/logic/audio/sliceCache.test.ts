import { createFadeLayer } from '../../../drivers/audio/layers';
import { SliceCache } from '../../../drivers/audio/SliceCache';

const MEGABYTE = 1024 * 1024;
/** A mono slice of this range is a quarter of a megabyte. */
const RANGE = { from: 0, to: 2 ** 16 };

function addConstantSlice(cache: SliceCache, level: number) {
  const left = new Float32Array(RANGE.to).fill(level);
  const layer = createFadeLayer({ left, right: left }, RANGE, 1, 1);
  return cache.addMix(`level ${level}`, [layer], RANGE);
}

/** Adds slices at levels 0 to `sliceCount - 1`, evicting before each as the mixer does. */
function fillCache(cache: SliceCache, sliceCount: number) {
  return Array.from({ length: sliceCount }, (_, level) => {
    cache.evictExcess();
    return addConstantSlice(cache, level);
  });
}

test('the oldest slices are evicted, and the newest keep their samples', () => {
  const cache = new SliceCache(4 * MEGABYTE);
  fillCache(cache, 40);

  expect(cache.getMix('level 0')).toBeUndefined();
  for (let level = 32; level < 40; level++) {
    const { left } = cache.getMix(`level ${level}`)!;
    expect(new Set(left)).toEqual(new Set([level]));
  }
});

test('evicted memory is reused', () => {
  const slices = fillCache(new SliceCache(4 * MEGABYTE), 100);

  const buffers = new Set(slices.map(({ left }) => left.buffer));
  expect(buffers.size).toBeLessThanOrEqual(3);
});

test('a slice over the budget stays intact until the next eviction', () => {
  const cache = new SliceCache(0);
  const firstSlice = addConstantSlice(cache, -1);
  for (let level = 0; level < 20; level++) {
    addConstantSlice(cache, level);
  }

  expect(new Set(firstSlice.left)).toEqual(new Set([-1]));
});
