import { MODEL_NAMES, type Target } from '../models';
import type { AudioFormat } from '../processing/operations';
import { getMaxSoundDuration, hasMultiSamples } from '../soundLimits';

/** Why `target` cannot hold a sound of `format`, in the user's words, or null if it can. */
export function describeUnitLimit(
  { channelCount, frameCount, sampleRate }: AudioFormat,
  isMultiSample: boolean,
  { model, firmware }: Target,
): string | null {
  if (isMultiSample && !hasMultiSamples(model)) {
    return `The ${MODEL_NAMES[model]} cannot play a sound with zones.`;
  }
  const maxDuration = getMaxSoundDuration(channelCount === 1 ? 1 : 2, firmware);
  if (frameCount <= maxDuration * sampleRate) {
    return null;
  }
  const fitsAsMono =
    frameCount <= getMaxSoundDuration(1, firmware) * sampleRate;
  return `This is longer than the ${maxDuration} seconds that the sampler takes. ${fitsAsMono ? 'Crop it or make it mono.' : 'Crop it first.'}`;
}
