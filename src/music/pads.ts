import equal from 'fast-deep-equal';
import { GROUPS, type PadId, type PadNumber, type Slot } from '../types/ids';
import { sortDistinct } from '../types/numbers';
import type { MidiPitch } from '../types/units';
import { LAST_SLOT, numbersUpTo, PADS_PER_GROUP } from './limits';
import type { Pad, Project } from './project';

export const PAD_NUMBERS: readonly PadNumber[] = numbersUpTo(PADS_PER_GROUP);

export const ALL_PADS: readonly PadId[] = GROUPS.flatMap(group =>
  PAD_NUMBERS.map(pad => ({ group, pad })),
);

// Pads are numbered from the top left, but their MIDI notes run from the bottom left.
const KEYS = ['7', '8', '9', '4', '5', '6', '1', '2', '3', '.', '0', '↵'];
const GROUP_A_NOTES = [45, 46, 47, 42, 43, 44, 39, 40, 41, 36, 37, 38];

/** From the bottom left of the keypad, where a kit or a scale starts. */
export const PADS_IN_NOTE_ORDER: readonly PadNumber[] = [...PAD_NUMBERS].sort(
  (a, b) => GROUP_A_NOTES[a - 1] - GROUP_A_NOTES[b - 1],
);

export const BLANK_PAD: Pad = {
  slot: 0,
  midiChannel: 0,
  trimStart: 0,
  trimLength: 0,
  tempo: 120,
  volume: 100,
  pitch: 0,
  pan: 0,
  attack: 0,
  release: 255,
  timeMode: 'off',
  stretchBars: 1,
  inMuteGroup: false,
  playMode: 'oneshot',
  root: 60,
  knobs: null,
};

export function padAt(project: Project, { group, pad }: PadId): Pad {
  return project.pads[group][pad - 1];
}

/** The pad's index in `ALL_PADS`. */
export function getPadIndex({ group, pad }: PadId): number {
  return GROUPS.indexOf(group) * PADS_PER_GROUP + pad - 1;
}

/** The pads that have a sound or a Supertone engine. */
export function listAssignedPads(project: Project): PadId[] {
  return ALL_PADS.filter(id => padAt(project, id).slot > 0);
}

export function listChangedPads(before: Project, after: Project): PadId[] {
  return ALL_PADS.filter(id => !equal(padAt(before, id), padAt(after, id)));
}

/** What is printed on the pad. */
export function padKey(pad: PadNumber): string {
  return KEYS[pad - 1];
}

/** Such as `A7`. */
export function padName({ group, pad }: PadId): string {
  return group + padKey(pad);
}

/** The MIDI note that hits this pad at its root pitch. */
export function mapNote({ group, pad }: PadId): MidiPitch {
  return GROUP_A_NOTES[pad - 1] + GROUPS.indexOf(group) * PADS_PER_GROUP;
}

export function isSupertone(pad: Pad): boolean {
  return pad.slot > LAST_SLOT;
}

/** False for an empty pad and for a Supertone pad. The sample may have been deleted. */
export function hasSampleSlot(pad: Pad): boolean {
  return pad.slot > 0 && !isSupertone(pad);
}

/** The sound slots that the project's pads name, in order. Some may have been deleted. */
export function slotsUsed(project: Project): Slot[] {
  const slots = ALL_PADS.map(id => padAt(project, id))
    .filter(hasSampleSlot)
    .map(pad => pad.slot);
  return sortDistinct(slots);
}

/** The name of the pad's sound, falling back to its slot while `sounds` lacks it. */
export function getPadSoundName(
  pad: Pad,
  sounds: Partial<Record<Slot, { name: string }>>,
): string {
  if (isSupertone(pad)) {
    return `Supertone ${pad.slot - LAST_SLOT - 1}`;
  }
  return pad.slot === 0
    ? 'no sound'
    : (sounds[pad.slot]?.name ?? `sound ${pad.slot}`);
}

export function hasPad(ids: readonly PadId[], id: PadId): boolean {
  return ids.some(({ group, pad }) => group === id.group && pad === id.pad);
}

export function withPad(project: Project, id: PadId, pad: Pad): Project {
  const pads = project.pads[id.group].map((other, index) =>
    index === id.pad - 1 ? pad : other,
  );
  return { ...project, pads: { ...project.pads, [id.group]: pads } };
}

/** Replaces pads `ids`. An unchanged pad keeps its object identity. */
export function replacePads(
  project: Project,
  ids: readonly PadId[],
  getPad: (id: PadId) => Pad,
): Project {
  return ids.reduce((result, id) => {
    const pad = getPad(id);
    return equal(pad, padAt(result, id)) ? result : withPad(result, id, pad);
  }, project);
}

/** Maps the slot of each of `ids` through `destinations`. Returns `project` itself if no pad changes. */
export function repointPads(
  project: Project,
  destinations: ReadonlyMap<Slot, Slot>,
  ids: readonly PadId[] = ALL_PADS,
): Project {
  return replacePads(project, ids, id => {
    const pad = padAt(project, id);
    return { ...pad, slot: destinations.get(pad.slot) ?? pad.slot };
  });
}
