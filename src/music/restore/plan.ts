import type { Failure } from '../../types/errors';
import type {
  PadId,
  PatternId,
  ProjectNumber,
  SceneNumber,
  Slot,
} from '../../types/ids';
import type { ByteCount, Seconds } from '../../types/units';
import type { Project } from '../project';
import type { SoundInfo, SoundSettings } from '../sound';

/** Maps an id in the backup to an id on the unit. */
export interface Move<Id> {
  from: Id;
  to: Id;
}

export interface Placement<Id> extends Move<Id> {
  outcome: 'alreadyThere' | 'added' | 'replaces';
}

export interface ProjectWrite extends Move<ProjectNumber> {
  /**
   * The archive that `result` is encoded over: the unit's project, the backup's project (with
   * some pads repointed), or a blank project.
   */
  base: 'unit' | 'backup' | 'blank';
  result: Project;
  /** Empty unless the base is the unit's. */
  patterns: Placement<PatternId>[];
  scenes: Placement<SceneNumber>[];
  /** The pads that come from the backup. */
  pads: readonly PadId[];
  /** The subset of `pads` whose slot differs from the backup. */
  repointed: PadId[];
  /** The pads whose notes were shifted to suit their root. */
  shiftedPads: PadId[];
}

export interface ProjectPad {
  project: ProjectNumber;
  pad: PadId;
}

export interface Upload extends Move<Slot> {
  /** Metadata adapted to the unit; the PCM comes from backup slot `from`. */
  sound: SoundInfo;
}

export interface SoundUpdate {
  slot: Slot;
  changes: SoundSettings & { name?: string };
}

/** A selected or referenced sound that the backup cannot provide. */
export interface AbsentSound {
  slot: Slot;
  /** A sound that the unit does not support counts as missing. */
  cause: 'missing' | 'damaged';
  pads: ProjectPad[];
  /**
   * Whether `pads` reference an empty slot, play the unit's sound in that slot, or are cleared.
   */
  outcome: 'silent' | 'unitsSound' | 'emptied';
}

/** The operations of a restore, in execution order. */
export interface RestoreWork {
  /** Empty unless the request has `replace` or `removableSounds`. */
  removals: Slot[];
  /** Empty unless `request.replace` is set: metadata changes to retained sounds. */
  updates: SoundUpdate[];
  /** Each destination slot is empty after `removals`. */
  uploads: Upload[];
  writes: ProjectWrite[];
}

export interface RestoreAnalysis extends RestoreWork {
  /** Writes that would change no music. A whole project may still differ in unexplained bytes. */
  matching: ProjectWrite[];
  /** Sounds that need no upload of their own. */
  reused: Move<Slot>[];
  absent: AbsentSound[];
  /** Pads that are not restored, and get back a sound that had been deleted. */
  revived: ProjectPad[];
  /** Pads that the selected notes play and that differ on the unit. */
  oldSounds: { pad: PadId; words: string }[];
}

export interface MemoryRequirement {
  needed: ByteCount;
  /** Free memory after `removals`. */
  available: ByteCount;
  shortfall: ByteCount;
}

/** User-facing sentences, by category. */
export interface PlanMessages {
  changes: string[];
  replaced: string[];
  alreadyThere: string[];
  warnings: string[];
}

export interface ChangedScenes {
  project: ProjectNumber;
  scenes: SceneNumber[];
}

export interface RestorePlan extends RestoreAnalysis {
  /** Nothing may be transferred unless this is null. */
  refusal: Failure | null;
  nothingToDo: boolean;
  /** A full backup must precede the restore, because it can delete sounds. */
  needsBackup: boolean;
  /** The unit's scenes that will sound different, in projects that are not replaced whole. */
  changedScenes: ChangedScenes[];
  /** The user must agree that a project's loops will no longer start by themselves. */
  endsLiveLoops: boolean;
  memory: MemoryRequirement;
  /** Estimated transfer time, excluding any preceding backup. */
  duration: Seconds;
  messages: PlanMessages;
}
