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

/** From its number in the backup to its number on the unit. */
export interface Move<Id> {
  from: Id;
  to: Id;
}

export interface Placement<Id> extends Move<Id> {
  outcome: 'alreadyThere' | 'added' | 'replaces';
}

export interface ProjectWrite extends Move<ProjectNumber> {
  /**
   * Whose bytes `result` is encoded over: the unit's project, the backup's (which goes whole,
   * with some pads repointed), or an unused slot's.
   */
  base: 'unit' | 'backup' | 'blank';
  result: Project;
  /** Empty unless the base is the unit's. */
  patterns: Placement<PatternId>[];
  scenes: Placement<SceneNumber>[];
  /** The pads that come from the backup. */
  pads: readonly PadId[];
  /** Those of them that name another slot than they do there. */
  repointed: PadId[];
}

export interface ProjectPad {
  project: ProjectNumber;
  pad: PadId;
}

export interface Upload extends Move<Slot> {
  /** To be written with the PCM of the backup's sound. Its settings suit the unit. */
  sound: SoundInfo;
}

export interface SoundUpdate {
  slot: Slot;
  changes: SoundSettings & { name?: string };
}

/** A sound that was asked for, or that a restored pad names, and that the backup cannot give. */
export interface AbsentSound {
  slot: Slot;
  /** One that the unit would not take counts as missing. */
  cause: 'missing' | 'damaged';
  pads: ProjectPad[];
  /**
   * What becomes of those pads: they name an empty slot, play the unit's sound in that slot,
   * or are emptied so that they do not.
   */
  outcome: 'silent' | 'unitsSound' | 'emptied';
}

/** What to do, in the order in which to do it. */
export interface RestoreWork {
  /** Only when the unit's contents are replaced. Back them up first. */
  removals: Slot[];
  /** Only then too: sounds that stay, and get the backup's name or settings. */
  updates: SoundUpdate[];
  /** Each goes to a slot that is empty by then. */
  uploads: Upload[];
  writes: ProjectWrite[];
}

export interface RestoreFacts extends RestoreWork {
  /** Writes that would change no music. A whole project may still differ in unexplained bytes. */
  matching: ProjectWrite[];
  /** Sounds that need no upload of their own. */
  reused: Move<Slot>[];
  absent: AbsentSound[];
  /** Pads that are not restored, and get back a sound that had been deleted. */
  revived: ProjectPad[];
  /** The offer: pads that the selected notes play, and that have changed since. */
  oldSounds: { pad: PadId; words: string }[];
}

export interface MemoryNeed {
  needed: ByteCount;
  /** Once the removals are done. */
  available: ByteCount;
  shortfall: ByteCount;
}

/** In sentences. */
export interface PlanWords {
  changes: string[];
  replaced: string[];
  alreadyThere: string[];
  warnings: string[];
}

export interface ChangedScenes {
  project: ProjectNumber;
  scenes: SceneNumber[];
}

export interface RestorePlan extends RestoreFacts {
  /** Nothing may be transferred unless this is null. */
  refusal: Failure | null;
  nothingToDo: boolean;
  /** The unit's scenes that will sound different, in projects that are not replaced whole. */
  changedScenes: ChangedScenes[];
  /** The user must agree that a project's loops will no longer start by themselves. */
  endsLiveLoops: boolean;
  memory: MemoryNeed;
  /** On the cable, without a backup made first. */
  duration: Seconds;
  words: PlanWords;
}
