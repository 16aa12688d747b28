import type { ProjectNumber, Slot } from '../../src/types/ids';
import type { Hertz } from '../../src/types/units';

/** Values under the unit's own keys. The one list is a multi-sample's `regions`. */
export type Metadata = Record<
  string,
  string | number | boolean | Record<string, number>[]
>;

export interface FakeSound {
  name: string;
  channels: number;
  sampleRate: Hertz;
  /** Interleaved 16-bit little-endian samples. */
  pcm: Uint8Array;
  /** Such as `sound.rootnote`. Keys that are left out take the unit's defaults. */
  settings?: Metadata;
}

/** All that a unit holds, as plain data that survives a structured clone. */
export interface UnitContents {
  projects: Record<ProjectNumber, Uint8Array>;
  sounds: Record<Slot, FakeSound>;
  openProject?: ProjectNumber;
  /** The open project with a take that the unit has not saved yet. */
  unsaved?: Uint8Array;
}

export function frameCount(sound: FakeSound): number {
  return Math.floor(sound.pcm.length / 2 / sound.channels);
}
