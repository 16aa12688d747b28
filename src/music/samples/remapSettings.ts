import type { Frames } from '../../types/units';
import { clamp } from '../limits';
import { POSITION_KEYS, type SoundRegion, type SoundSettings } from '../sound';

/** A crop from `startFrame`, then resampling by `rateRatio`, which leaves `frameCount` frames. */
interface FrameMapping {
  startFrame: Frames;
  rateRatio: number;
  frameCount: Frames;
}

type Positions = Partial<Pick<SoundRegion, (typeof POSITION_KEYS)[number]>>;

function remapPositions(
  source: Positions,
  { startFrame, rateRatio, frameCount }: FrameMapping,
): Positions {
  const positions: Positions = {};
  for (const key of POSITION_KEYS) {
    const frame = source[key];
    if (frame !== undefined && frame >= 0) {
      positions[key] = clamp(
        Math.ceil((frame - startFrame) * rateRatio),
        0,
        frameCount,
      );
    }
  }
  const { 'sound.loopstart': loopStart, 'sound.loopend': loopEnd = 0 } =
    positions;
  return loopStart !== undefined && loopStart >= loopEnd
    ? { ...positions, 'sound.loopstart': -1, 'sound.loopend': -1 }
    : positions;
}

/** Moves the trim, loop and zones of `settings` with their audio. Those that were cropped away are removed. */
export function remapSettings(
  settings: SoundSettings,
  mapping: FrameMapping,
): SoundSettings {
  const { regions = [], 'sample.mode': mode = 'multi', ...others } = settings;
  const result: SoundSettings = {
    ...others,
    ...remapPositions(settings, mapping),
  };
  if (
    (result['sample.start'] ?? 0) >=
    (result['sample.end'] ?? mapping.frameCount)
  ) {
    delete result['sample.start'];
    delete result['sample.end'];
  }
  const zones = regions
    .map(region => ({ ...region, ...remapPositions(region, mapping) }))
    .filter(region => region['sample.start'] < region['sample.end']);
  return zones.length > 0
    ? { ...result, 'sample.mode': mode, regions: zones }
    : result;
}
