import { formatNames } from '../text/sentences';
import type { Model, PadId, ProjectNumber, Slot } from '../types/ids';
import { ALL_PADS, padAt, padName, slotsUsed } from './pads';
import type { Project } from './project';
import type { SoundInfo } from './sound';

type Numbered<Value> = Readonly<Partial<Record<number, Value>>>;
export type ByProject<Value> = Numbered<Value>;
export type BySlot<Value> = Numbered<Value>;

/** Projects and sound metadata of a backup or a unit. Excludes PCM. */
export interface Contents<Sound = SoundInfo> {
  projects: ByProject<Project>;
  sounds: BySlot<Sound>;
}

/** The pads that use a feature which the target lacks. The texts are those of its `PadFeature`. */
export interface PadLoss {
  feature: { name: string; needs: string; outcome: string };
  pads: readonly PadId[];
}

export function describePadLoss({ feature, pads }: PadLoss): string {
  const padNames = formatNames('pad', pads.map(padName));
  return `${feature.name} needs ${feature.needs}, so ${padNames} will ${feature.outcome}.`;
}

/** User-facing messages for the data dropped by conversion to another model or older firmware. */
export interface ConversionLosses {
  whole: readonly string[];
  pads: readonly PadLoss[];
}

export interface BackupContents extends Contents {
  model: Model;
  /** Set if the only project is known by this name, and its number is arbitrary. */
  projectName?: string;
  /** Slots excluded from `sounds` because they are unreadable. */
  damagedSounds?: readonly Slot[];
  /** Numbers excluded from `projects` because they are unreadable. */
  damagedProjects?: readonly ProjectNumber[];
  losses?: ByProject<ConversionLosses>;
  /** The projects that are not restored. They tell which pads used a selected sound. */
  unselectedProjects?: ByProject<Project>;
}

interface MissingSound {
  slot: Slot;
  pads: PadId[];
}

/** Entry name that backup files use for a sound with an empty name. */
export const UNNAMED_SOUND = 'sample';

/** Returns the defined entries in ascending key order. */
export function getNumberedEntries<Value>(
  values: Numbered<Value>,
): [number, Value][] {
  return Object.entries(values).flatMap(([key, value]): [number, Value][] =>
    value === undefined ? [] : [[Number(key), value]],
  );
}

export function getNumberedKeys(values: Numbered<unknown>): number[] {
  return getNumberedEntries(values).map(([number]) => number);
}

export function mapNumberedValues<Value, Result>(
  values: Numbered<Value>,
  transform: (value: Value) => Result,
): Numbered<Result> {
  return Object.fromEntries(
    getNumberedEntries(values).map(([number, value]) => [
      number,
      transform(value),
    ]),
  );
}

/** Zero-pads `slot` to three digits, as the unit displays it. */
export function formatSlot(slot: Slot): string {
  return String(slot).padStart(3, '0');
}

/** Example: `100 “dry snare”`. */
export function formatSoundLabel(slot: Slot, name: string | undefined): string {
  return name ? `${formatSlot(slot)} “${name}”` : formatSlot(slot);
}

/** Returns the slots that pads of `project` reference but `sounds` does not contain. */
export function findMissingSounds(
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

/** Returns project `number` with only the sounds it references, or null if it does not exist. */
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
      getNumberedEntries(sounds).filter(([slot]) => used.includes(slot)),
    ),
    missing: findMissingSounds(project, sounds),
  };
}

export function hasRecordedEvents({ patterns }: Project): boolean {
  return Object.values(patterns).some(pattern => pattern?.events.length);
}

/** Whether a pad has a sound or anything is recorded. */
export function hasMusic(project: Project): boolean {
  return (
    ALL_PADS.some(id => padAt(project, id).slot > 0) ||
    hasRecordedEvents(project)
  );
}
