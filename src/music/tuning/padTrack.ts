import type { PadId, Slot } from '../../types/ids';
import type { BySlot } from '../backup';
import { groupNotesByPad, listPadNotes } from '../edits/padEvents';
import { ALL_PADS, BLANK_PAD, isSupertone, PAD_NUMBERS, padAt } from '../pads';
import type { Note, Pad, Project } from '../project';
import { getZones, type SoundInfo } from '../sound';
import { getExplicitRoot } from '../soundPad';
import { BUILT_IN_TEMPLATES, type NoteTemplate } from './noteTemplates';

// A pad's root is both the pitch of its sound and its MIDI note. A project does not store which
// of the two the user meant, so the sounds and the note templates have to tell.

export interface TuningData {
  sounds: BySlot<SoundInfo>;
  /** The user's templates. The built-in ones always count. */
  templates: readonly NoteTemplate[];
}

/** Enough for a kit, which has no notes. */
export const NO_TUNING_DATA: TuningData = { sounds: {}, templates: [] };

export function addTuningSound(
  tuning: TuningData,
  slot: Slot,
  sound: SoundInfo,
): TuningData {
  return { ...tuning, sounds: { ...tuning.sounds, [slot]: sound } };
}

/** A pad, with its notes in all patterns. */
export interface PadTrack {
  pad: Pad;
  sound: SoundInfo | undefined;
  isSlice: boolean;
  notes: readonly Note[];
  /** A note sounds this many semitones below its stored pitch. */
  rootOffset: number;
}

/** One matching pad can be a coincidence. */
const MIN_TEMPLATE_PAD_COUNT = 2;

/** A multi-sample's zones have their own roots, so its notes do not depend on the pad's. */
export function isMultiSample(sound: SoundInfo | undefined): boolean {
  return getZones(sound).length > 0;
}

/** Whether two pads start at about the same point of a sound. */
export function hasSimilarTrim(first: Pad, second: Pad): boolean {
  const distance = Math.abs(first.trimStart - second.trimStart);
  return distance <= Math.min(first.trimLength, second.trimLength) / 2;
}

export function isSlice(project: Project, id: PadId): boolean {
  const pad = padAt(project, id);
  return project.pads[id.group].some(
    other => other.slot === pad.slot && !hasSimilarTrim(other, pad),
  );
}

/** Whether the root of pad `id` is from a note template. A chopped scale matches one too, but its roots are pitches. */
export function hasTemplateRoot(
  project: Project,
  id: PadId,
  templates: TuningData['templates'],
): boolean {
  const isApplied = ({ notes }: NoteTemplate): boolean => {
    const matchingPads = PAD_NUMBERS.filter(pad => {
      const { root } = padAt(project, { group: id.group, pad });
      return root === notes[pad - 1] && root !== BLANK_PAD.root;
    });
    return (
      matchingPads.includes(id.pad) &&
      matchingPads.length >= MIN_TEMPLATE_PAD_COUNT
    );
  };
  return (
    !isSlice(project, id) &&
    [...BUILT_IN_TEMPLATES, ...templates].some(isApplied)
  );
}

function getRootOffset(
  project: Project,
  id: PadId,
  tuning: TuningData,
): number {
  const pad = padAt(project, id);
  const sound = tuning.sounds[pad.slot];
  if (isSupertone(pad)) {
    return pad.root - BLANK_PAD.root;
  }
  if (isMultiSample(sound) || isSlice(project, id)) {
    return 0;
  }
  const soundRoot = getExplicitRoot(sound?.settings ?? {});
  if (soundRoot !== null) {
    return pad.root - soundRoot;
  }
  return hasTemplateRoot(project, id, tuning.templates)
    ? pad.root - BLANK_PAD.root
    : 0;
}

function buildPadTrack(
  project: Project,
  id: PadId,
  notes: readonly Note[],
  tuning: TuningData,
): PadTrack {
  const pad = padAt(project, id);
  return {
    pad,
    sound: tuning.sounds[pad.slot],
    isSlice: isSlice(project, id),
    notes,
    rootOffset: getRootOffset(project, id, tuning),
  };
}

export function getPadTrack(
  project: Project,
  id: PadId,
  tuning: TuningData,
): PadTrack {
  return buildPadTrack(project, id, listPadNotes(project, id), tuning);
}

/** The `getPadTrack` of every pad, by pad index, in one pass over the notes. */
export function listPadTracks(
  project: Project,
  tuning: TuningData,
): PadTrack[] {
  return groupNotesByPad(project).map((notes, padIndex) =>
    buildPadTrack(project, ALL_PADS[padIndex], notes, tuning),
  );
}
