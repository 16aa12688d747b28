import { getFrameCount } from '../floatAudio';
import { mapToOutput } from '../frameMap';
import { shiftRange, type FrameRange } from '../frameRange';
import { clamp, MAX_PITCH } from '../limits';
import type { SoundRegion } from '../sound';
import { createClip } from './clip';
import type { RenderPart } from './renderPlan';
import type { EditableSound } from './SampleEdit';
import type { Zone } from './zones';

type LoopSettings = Pick<SoundRegion, 'sound.loopstart' | 'sound.loopend'>;

export function readLoop(settings: Partial<LoopSettings>): FrameRange | null {
  const { 'sound.loopstart': from = -1, 'sound.loopend': to = -1 } = settings;
  return from >= 0 && to > from ? { from, to } : null;
}

export function writeLoop(loop: FrameRange | null): LoopSettings {
  return {
    'sound.loopstart': loop?.from ?? -1,
    'sound.loopend': loop?.to ?? -1,
  };
}

/** The regions may come from any file, so values are clamped and regions without audio are omitted. */
export function readZones({ name, audio, settings }: EditableSound): Zone[] {
  const clampFrame = (frame: number): number =>
    clamp(Math.round(frame), 0, getFrameCount(audio));
  const clampKey = (key: number): number =>
    clamp(Math.round(key), 0, MAX_PITCH);
  return (settings.regions ?? [])
    .map(region => ({
      name,
      clip: {
        ...createClip(audio),
        range: {
          from: clampFrame(region['sample.start']),
          to: clampFrame(region['sample.end']),
        },
      },
      root: clampKey(region['sound.rootnote']),
      loop: readLoop(region),
      lowKey: clampKey(region['sample.lokey']),
      highKey: clampKey(region['sample.hikey']),
    }))
    .filter(({ clip }) => clip.range.to > clip.range.from)
    .sort((a, b) => a.lowKey - b.lowKey);
}

/** `parts` has one entry per zone. */
export function buildRegions(
  zones: readonly Zone[],
  parts: readonly RenderPart[],
): SoundRegion[] {
  return zones.map((zone, index) => {
    const { frameMap, outputRange } = parts[index];
    const loop = zone.loop && mapToOutput(frameMap, zone.loop);
    return {
      'sample.start': outputRange.from,
      'sample.end': outputRange.to,
      'sample.lokey': zone.lowKey,
      'sample.hikey': zone.highKey,
      'sound.rootnote': zone.root,
      ...writeLoop(loop && shiftRange(loop, outputRange.from)),
    };
  });
}
