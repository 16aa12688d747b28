import { GROUPS, type Group, type PadId, type Slot } from '../../types/ids';
import type { MidiPitch } from '../../types/units';
import type { FrameRange } from '../frameRange';
import { PADS_PER_GROUP } from '../limits';
import { padAt, PADS_IN_NOTE_ORDER, replacePads } from '../pads';
import type { Project } from '../project';
import type { SoundInfo } from '../sound';
import { buildSoundPad } from '../soundPad';
import {
  addTuningSound,
  getPadTrack,
  type TuningData,
} from '../tuning/padTrack';
import { replacePadSounds } from '../tuning/shiftNotes';

export interface SliceAssignment {
  slices: readonly FrameRange[];
  /** One per slice. */
  pads: readonly PadId[];
  /** One per slice. Without them, every slice has the root of the sound. */
  roots?: readonly MidiPitch[];
  /** Makes each slice stop the previous one. */
  inMuteGroup: boolean;
}

/** The pads of `group` in the order of their MIDI notes, which starts at the bottom left. */
export function listPadsInNoteOrder(group: Group): PadId[] {
  return PADS_IN_NOTE_ORDER.map(pad => ({ group, pad }));
}

export interface PadRunStart {
  group: Group;
  /** An index into `listPadsInNoteOrder`. */
  firstPadIndex: number;
}

/** The first run of `padCount` consecutive pads that has the fewest sounds. */
export function findEmptiestPadRun(
  project: Project,
  padCount: number,
): PadRunStart {
  const starts = GROUPS.flatMap(group =>
    Array.from({ length: PADS_PER_GROUP - padCount + 1 }, (_, index) => ({
      group,
      firstPadIndex: index,
    })),
  );
  const soundCounts = starts.map(
    ({ group, firstPadIndex }) =>
      listPadsInNoteOrder(group)
        .slice(firstPadIndex, firstPadIndex + padCount)
        .filter(id => padAt(project, id).slot > 0).length,
  );
  return starts[soundCounts.indexOf(Math.min(...soundCounts))];
}

/** Whether each pad of `assignment` has a sound that is trimmed to its slice. */
export function hasAssignedSlices(
  project: Project,
  { slices, pads }: SliceAssignment,
): boolean {
  return slices.every(({ from, to }, index) => {
    const { slot, trimStart, trimLength } = padAt(project, pads[index]);
    return slot > 0 && trimStart === from && trimLength === to - from;
  });
}

/** Gives every pad the sound in `slot`, trimmed to its slice, and shifts its notes to suit the slice's root. */
export function assignSlices(
  project: Project,
  slot: Slot,
  sound: SoundInfo,
  { slices, pads, roots, inMuteGroup }: SliceAssignment,
  tuning: TuningData,
): Project {
  const soundPad = buildSoundPad(slot, sound);
  const sliced = replacePads(project, pads, id => {
    const sliceIndex = pads.indexOf(id);
    const { from, to } = slices[sliceIndex];
    return {
      ...soundPad,
      trimStart: from,
      trimLength: to - from,
      // A slice is shorter than the bars that the whole sound is stretched to.
      timeMode: soundPad.timeMode === 'bars' ? 'off' : soundPad.timeMode,
      inMuteGroup,
      root: roots?.[sliceIndex] ?? soundPad.root,
      midiChannel: padAt(project, id).midiChannel,
    };
  });
  const slicedTuning = addTuningSound(tuning, slot, sound);
  return replacePadSounds(
    project,
    pads,
    id => getPadTrack(sliced, id, slicedTuning),
    tuning,
  );
}
