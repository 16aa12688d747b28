import equal from 'fast-deep-equal';
import { listed } from '../../text/quantities';
import type { PadId } from '../../types/ids';
import { formatSoundLabel } from '../backup';
import {
  ALL_PADS,
  getPadSoundName,
  isSupertone,
  padAt,
  padName,
} from '../pads';
import type { Pad } from '../project';
import {
  type Difference,
  describeEachSide,
  type PadField,
  type ProjectSide,
  type ProjectWithSounds,
} from './comparison';
import { isSameSound } from './isSameSound';

export const FIELD_NAMES: Record<keyof Pad, string> = {
  slot: 'slot',
  trimStart: 'trim start',
  trimLength: 'trim length',
  volume: 'volume',
  pitch: 'pitch',
  pan: 'pan',
  attack: 'attack',
  release: 'release',
  playMode: 'play mode',
  timeMode: 'time mode',
  tempo: 'tempo',
  stretchBars: 'stretch length',
  inMuteGroup: 'mute group',
  root: 'root note',
  midiChannel: 'MIDI channel',
  knobs: 'Supertone knobs',
};

/** If either side lacks the pad’s sound, the slots are compared instead. */
export function findDifferingPadFields(
  first: ProjectWithSounds,
  second: ProjectWithSounds,
  id: PadId,
): PadField[] {
  const [a, b] = [padAt(first.project, id), padAt(second.project, id)];
  const [soundA, soundB] = [first.sounds[a.slot], second.sounds[b.slot]];
  const fields = (Object.keys(FIELD_NAMES) as (keyof Pad)[]).filter(
    field => !equal(a[field], b[field]),
  );
  const hasSameSound =
    soundA && soundB ? isSameSound(soundA, soundB) : a.slot === b.slot;
  return hasSameSound
    ? fields
    : ['sound', ...fields.filter(field => field !== 'slot')];
}

function describePadSound(
  { project, sounds }: ProjectWithSounds,
  id: PadId,
): string {
  const pad = padAt(project, id);
  if (isSupertone(pad)) {
    return getPadSoundName(pad, {});
  }
  const sound = sounds[pad.slot];
  const label = formatSoundLabel(pad.slot, sound?.name);
  if (pad.slot === 0) {
    return 'nothing';
  }
  return sound ? label : `missing sound ${label}`;
}

export function describePadDifference(
  sides: readonly [ProjectSide, ProjectSide],
  id: PadId,
  fields: readonly PadField[],
): string {
  const names = fields.flatMap(field =>
    field === 'sound' ? [] : [FIELD_NAMES[field]],
  );
  const predicate = fields.includes('sound')
    ? `plays ${describeEachSide(sides, side => describePadSound(side, id))}`
    : `differs in ${listed(names)}`;
  return `Pad ${padName(id)} ${predicate}.`;
}

export function comparePads(
  first: ProjectSide,
  second: ProjectSide,
): Difference[] {
  return ALL_PADS.flatMap((pad): Difference[] => {
    const fields = findDifferingPadFields(first, second, pad);
    if (fields.length === 0) {
      return [];
    }
    const description = describePadDifference([first, second], pad, fields);
    return [{ part: 'pad', pad, fields, status: 'changed', description }];
  });
}
