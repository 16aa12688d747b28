import type { FrameRange } from '../../../src/music/frameRange';
import type { Caches } from '../caches';
import { createFadeLayer, type Layer } from '../layers';
import { getLayerKey } from './layerKeys';

export interface GroupLayer extends Layer {
  /** True if `audio` is an entry of the slice cache, so that its identity implies its content. */
  isImmutable: boolean;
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
