import { AppError } from '../../types/errors';
import type { MidiPitch } from '../../types/units';
import type { FrameRange } from '../frameRange';
import { clamp, MAX_PITCH } from '../limits';
import type { Clip } from './clip';

export const MAX_ZONES = 8;

/** One note of a multi-sample, before it has a key range. */
export interface ZoneSource {
  name: string;
  clip: Clip;
  root: MidiPitch;
  /** In the source frames of `clip`. */
  loop: FrameRange | null;
}

/** `lowKey` and `highKey` are inclusive. */
export interface Zone extends ZoneSource {
  lowKey: MidiPitch;
  highKey: MidiPitch;
}

export function requireZoneCount(zoneCount: number): void {
  if (zoneCount > MAX_ZONES) {
    throw new AppError(
      'limit',
      `A multi-sample holds up to ${MAX_ZONES} notes, and this would make ${zoneCount}. Choose fewer.`,
    );
  }
}

/** Sorts `sources` by root and divides the keyboard midway between roots. Each zone gets at least one key. */
export function distributeZones(sources: readonly ZoneSource[]): Zone[] {
  const sorted = [...sources].sort((a, b) => a.root - b.root);
  const zones: Zone[] = [];
  let lowKey = 0;
  for (const [index, source] of sorted.entries()) {
    const remainingCount = sorted.length - 1 - index;
    const midpoint =
      remainingCount > 0
        ? Math.floor((source.root + sorted[index + 1].root) / 2)
        : MAX_PITCH;
    const highKey = clamp(midpoint, lowKey, MAX_PITCH - remainingCount);
    zones.push({ ...source, lowKey, highKey });
    lowKey = highKey + 1;
  }
  return zones;
}

/** Redistributes all key ranges, because the order of the zones may change. */
export function setZoneRoot(
  zones: readonly Zone[],
  index: number,
  root: MidiPitch,
): Zone[] {
  return distributeZones(
    zones.map((zone, zoneIndex) =>
      zoneIndex === index ? { ...zone, root } : zone,
    ),
  );
}

/** Moves the boundary below the zone at `index`, so that the zone starts at `key`. Both zones keep at least one key. */
export function moveSplit(
  zones: readonly Zone[],
  index: number,
  key: MidiPitch,
): Zone[] {
  const lowKey = clamp(key, zones[index - 1].lowKey + 1, zones[index].highKey);
  const result = [...zones];
  result[index - 1] = { ...zones[index - 1], highKey: lowKey - 1 };
  result[index] = { ...zones[index], lowKey };
  return result;
}

/** The index of the first zone that reaches up to `key`, or of the last zone. */
export function findZoneIndex(zones: readonly Zone[], key: MidiPitch): number {
  const index = zones.findIndex(zone => key <= zone.highKey);
  return index >= 0 ? index : zones.length - 1;
}
