import type {
  Group,
  PatternId,
  ProjectNumber,
  SceneNumber,
  Slot,
} from '../../types/ids';
import type { ByteCount } from '../../types/units';
import { type BackupContents, type Contents, numberedEntries } from '../backup';
import type { KnownSound } from '../compare/sameSound';
import type { Target } from '../models';

/**
 * All nine projects, but for any that cannot be read, and every listed sound. Only the sounds
 * that `worthDescribing` picks need more than their size.
 */
export interface UnitContents extends Contents<KnownSound>, Target {
  freeBytes: ByteCount;
  capacityBytes: ByteCount;
}

interface FromProject {
  from: ProjectNumber;
  /** Where it came from, unless given. */
  to?: ProjectNumber;
}

/** Any mix of one project's parts. */
export interface PartsSelection extends FromProject {
  kind: 'parts';
  patterns?: readonly PatternId[];
  scenes?: readonly SceneNumber[];
  /** All twelve pads of each. */
  groups?: readonly Group[];
  sounds?: readonly Slot[];
  /**
   * Whether patterns and scenes go over those with their own numbers, or to free numbers.
   * Unless given, `own` in the project that they came from and `free` in another.
   */
  numbers?: Numbering;
  /** Takes up the plan's `oldSounds`. */
  withOldSounds?: boolean;
}

export type Numbering = 'own' | 'free';

export type Selection =
  | PartsSelection
  | { kind: 'sounds'; sounds: readonly Slot[] }
  | ({ kind: 'project' } & FromProject)
  /** `replace` also removes what the backup does not have. */
  | { kind: 'everything'; replace?: boolean };

export type RestoreRequest = Selection & {
  /** A pad whose sound the backup lacks plays whatever the unit has in that slot. */
  useUnitsSounds?: boolean;
};

/** All that a plan is made from. */
export interface Situation {
  backup: BackupContents;
  unit: UnitContents;
  request: RestoreRequest;
}

export function replacesContents(request: RestoreRequest): boolean {
  return request.kind === 'everything' && request.replace === true;
}

/** The listed sounds that could be one of the backup's. Describing all takes seconds. */
export function worthDescribing<Listed extends { size: ByteCount }>(
  listed: readonly Listed[],
  backup: Pick<Contents, 'sounds'>,
): Listed[] {
  const sizes = new Set(
    numberedEntries(backup.sounds).map(([, { size }]) => size),
  );
  return listed.filter(({ size }) => sizes.has(size));
}

/** Each once, lowest first. */
export function inOrder(numbers: readonly number[]): number[] {
  return [...new Set(numbers)].sort((a, b) => a - b);
}
