import type {
  Group,
  PadId,
  PatternId,
  ProjectNumber,
  SceneNumber,
  Slot,
} from '../../types/ids';
import type { ByteCount } from '../../types/units';
import {
  type BackupContents,
  type BySlot,
  type Contents,
  getNumberedEntries,
  hasMusic,
} from '../backup';
import type { KnownSound } from '../compare/isSameSound';
import type { Target } from '../models';
import type { TuningData } from '../tuning/padTrack';

/**
 * Every readable project and every listed sound. Only the sounds returned by
 * `filterBySourceSizes` need full metadata; the others need only `size`.
 */
export interface UnitContents extends Contents<KnownSound>, Target {
  hasSongs: boolean;
  freeBytes: ByteCount;
  capacityBytes: ByteCount;
  tuning: TuningData;
}

interface FromProject {
  from: ProjectNumber;
  /** Defaults to `from`. */
  to?: ProjectNumber;
}

/** Any mix of one project's parts. */
export interface PartsSelection extends FromProject {
  kind: 'parts';
  patterns?: readonly PatternId[];
  scenes?: readonly SceneNumber[];
  /** All twelve pads of each. */
  groups?: readonly Group[];
  /** Single pads outside `groups`. */
  pads?: readonly PadId[];
  sounds?: readonly Slot[];
  /**
   * `own` overwrites the same numbers; `free` uses unused numbers.
   * Defaults to `own` if `to` equals `from`, otherwise `free`.
   */
  numbers?: Numbering;
  /** Also restores the pads in the plan's `oldSounds`. Defaults to `fillsEmptyProject`. */
  includeOldSounds?: boolean;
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
  /** The unit's sounds to delete if memory is short. A slot whose size has changed is spared. */
  removableSounds?: BySlot<KnownSound>;
};

export interface PlanInput {
  backup: BackupContents;
  unit: UnitContents;
  request: RestoreRequest;
}

export function replacesContents(request: RestoreRequest): boolean {
  return request.kind === 'everything' && request.replace === true;
}

/** Returns the `listed` sounds whose size occurs in `backup`; reading all metadata takes seconds. */
export function filterBySourceSizes<Listed extends { size: ByteCount }>(
  listed: readonly Listed[],
  backup: Pick<Contents, 'sounds'>,
): Listed[] {
  const sizes = new Set(
    getNumberedEntries(backup.sounds).map(([, { size }]) => size),
  );
  return listed.filter(({ size }) => sizes.has(size));
}

/** Returns the destination project, or null if `selection` is not about one project. */
export function getTargetProject(selection: Selection): ProjectNumber | null {
  return 'from' in selection ? (selection.to ?? selection.from) : null;
}

export function getNumbering({
  from,
  to = from,
  numbers,
}: PartsSelection): Numbering {
  return numbers ?? (from === to ? 'own' : 'free');
}

/** True if scenes go into an empty project, which then also takes the source's tempo. */
export function fillsEmptyProject(
  { from, to = from, scenes = [] }: PartsSelection,
  { projects }: Pick<Contents, 'projects'>,
): boolean {
  const target = projects[to];
  return scenes.length > 0 && target !== undefined && !hasMusic(target);
}

export function includesOldSounds(
  selection: PartsSelection,
  unit: Pick<Contents, 'projects'>,
): boolean {
  return selection.includeOldSounds ?? fillsEmptyProject(selection, unit);
}
