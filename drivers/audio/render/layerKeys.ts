import type { FrameRange } from '../../../src/music/frameRange';
import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Layer, SliceLayers } from '../layers';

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

/** Only the renderer's caches return the same audio object twice, so equal keys imply equal samples. */
export function getSliceKey(slice: SliceLayers): string {
  const layerKeys = slice.layers.map(layer => getLayerKey(layer, slice));
  return [slice.to - slice.from, ...layerKeys].join('|');
}
