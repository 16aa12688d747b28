import type { FrameRange } from '../../../src/music/frameRange';
import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Caches } from '../caches';
import { createFadeLayer, type Layer } from '../layers';

export interface GroupLayer extends Layer {
  /** True if `audio` is an entry of the slice cache, so that its identity implies its content. */
  isImmutable: boolean;
}

const audioIds = new WeakMap<StereoAudio, number>();
let lastAudioId = 0;

/** Equal for two layers only if they have the same audio object and the same gains within their ranges. */
export function getLayerKey(
  { audio, gains }: Layer,
  range: FrameRange,
): string {
  const id = audioIds.get(audio) ?? ++lastAudioId;
  audioIds.set(audio, id);
  const points = gains.map(
    ({ frame, left, right }) => `${frame - range.from} ${left} ${right}`,
  );
  return `${id} ${points.join()}`;
}

/** Replaces the groups' layers with their cached sum where possible, so that a repeated scene is mixed once. */
export function sumGroups(
  layers: GroupLayer[],
  range: FrameRange,
  cache: Caches['groupSums'],
): Layer[] {
  if (layers.length < 2 || !layers.every(layer => layer.isImmutable)) {
    return layers;
  }
  const cacheKey = layers.map(layer => getLayerKey(layer, range)).join('|');
  const sum =
    cache.getEntry(cacheKey)?.audio ?? cache.addMix(cacheKey, layers, range);
  return [createFadeLayer(sum, range, 1, 1)];
}
