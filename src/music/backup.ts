import type { Model, PadId, ProjectNumber, Slot } from '../types/ids';
import { ALL_PADS, padAt, slotsUsed } from './pads';
import type { Project } from './project';
import type { SoundInfo } from './sound';

type Numbered<Value> = Readonly<Partial<Record<number, Value>>>;
export type ByProject<Value> = Numbered<Value>;
export type BySlot<Value> = Numbered<Value>;

/** What a backup or a unit holds, without the audio. */
export interface Contents<Sound = SoundInfo> {
  projects: ByProject<Project>;
  sounds: BySlot<Sound>;
}

/** What a project lost on being converted for another model or older firmware, in sentences. */
export interface Losses {
  whole: readonly string[];
  pads: readonly { pad: PadId; words: string }[];
}

export interface BackupContents extends Contents {
  model: Model;
  /** These are absent from `sounds`. */
  damagedSounds?: readonly Slot[];
  /** These are absent from `projects`. */
  damagedProjects?: readonly ProjectNumber[];
  losses?: ByProject<Losses>;
}

export interface MissingSound {
  slot: Slot;
  pads: PadId[];
}

/** What a backup file calls a sound that has no name. */
export const UNNAMED_SOUND = 'sample';

/** In rising order. */
export function numberedEntries<Value>(
  values: Numbered<Value>,
): [number, Value][] {
  return Object.entries(values).flatMap(([key, value]): [number, Value][] =>
    value === undefined ? [] : [[Number(key), value]],
  );
}

export function numberedKeys(values: Numbered<unknown>): number[] {
  return numberedEntries(values).map(([number]) => number);
}

export function mapNumbered<Value, Result>(
  values: Numbered<Value>,
  change: (value: Value) => Result,
): Numbered<Result> {
  return Object.fromEntries(
    numberedEntries(values).map(([number, value]) => [number, change(value)]),
  );
}

/** Such as `004`, as the unit shows it. */
export function slotDigits(slot: Slot): string {
  return String(slot).padStart(3, '0');
}

/** Such as `100 “dry snare”`. */
export function soundLabel(slot: Slot, name: string | undefined): string {
  return name ? `${slotDigits(slot)} “${name}”` : slotDigits(slot);
}

/** The sounds that the project's pads name but that are not there. */
export function missingSounds(
  project: Project,
  sounds: BySlot<unknown>,
): MissingSound[] {
  return slotsUsed(project)
    .filter(slot => !sounds[slot])
    .map(slot => ({
      slot,
      pads: ALL_PADS.filter(id => padAt(project, id).slot === slot),
    }));
}

/** One project with just the sounds that it uses. Null if there is no such project. */
export function extractProject<Sound>(
  { projects, sounds }: Contents<Sound>,
  number: ProjectNumber,
): (Contents<Sound> & { missing: MissingSound[] }) | null {
  const project = projects[number];
  if (!project) {
    return null;
  }
  const used = slotsUsed(project);
  return {
    projects: { [number]: project },
    sounds: Object.fromEntries(
      numberedEntries(sounds).filter(([slot]) => used.includes(slot)),
    ),
    missing: missingSounds(project, sounds),
  };
}

/** Whether a pad has a sound or anything is recorded. */
export function holdsMusic(project: Project): boolean {
  return (
    ALL_PADS.some(id => padAt(project, id).slot > 0) ||
    Object.values(project.patterns).some(pattern => pattern?.events.length)
  );
}
