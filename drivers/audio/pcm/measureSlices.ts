import { measurePeak } from '../../../src/formats/pcm/stereoPcm';
import type { RenderMeasurement } from '../../../src/services/AudioEngine';
import { BoundedCache } from '../../../src/types/BoundedCache';
import { stepsBetween } from '../../../src/types/steps';
import type { ByteCount, Frames } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { flattenLayers } from '../layers';
import { getSliceKey } from '../render/layerKeys';
import type { Renderer } from '../render/Renderer';
import { ScratchBuffer } from '../stereo';

const SLICE_KEY_BUDGET: ByteCount = 4 * 1024 * 1024;

/** Reads `renderer` to its end, mixing a repeated slice only once. `passageFrameCount` scales the progress. */
export function* measureSlices(
  renderer: Renderer,
  passageFrameCount: Frames,
): Steps<RenderMeasurement> {
  const scratch = new ScratchBuffer();
  const measuredKeys = new BoundedCache<string, true>(SLICE_KEY_BUDGET);
  let peak = 0;
  let frameCount = 0;
  let slice = yield* renderer.readLayers();
  while (slice) {
    const key = getSliceKey(slice);
    if (!measuredKeys.get(key)) {
      measuredKeys.set(key, true, key.length);
      const audio = flattenLayers(slice.layers, slice, scratch);
      peak = Math.max(peak, measurePeak(audio));
    }
    frameCount += slice.to - slice.from;
    const progress = Math.min(1, frameCount / passageFrameCount);
    yield progress;
    slice = yield* stepsBetween(progress, progress, renderer.readLayers());
  }
  return { peak, frameCount };
}
