import equal from 'fast-deep-equal';
import { GROUPS, type Group, type PadId } from '../../types/ids';
import { draftOf, type Draft } from '../edits/draft';
import type { Change, Edit } from '../edits/edit';
import { editsBetween } from '../edits/editsBetween';
import { mapGroupEvents } from '../edits/padEvents';
import { getPadIndex, listChangedPads } from '../pads';
import { groupOfPattern, isNote } from '../patterns';
import type { Pattern, PatternEvent, Project } from '../project';
import { findAppliedShift } from './findAppliedShift';
import {
  chooseNoteShift,
  findNoteShift,
  hasMelody,
  hasSameTuning,
} from './noteShift';
import { getPadTrack, type PadTrack, type TuningData } from './padTrack';
import { shiftNoteWithinRange } from './shiftNotes';

/** Semitones by pad index. */
type Shifts = Map<number, number>;

/** The unit has been written by now, so the shift cannot be refused. */
function shiftEvent(
  event: PatternEvent,
  group: Group,
  shifts: Shifts,
): PatternEvent {
  if (!isNote(event)) {
    return event;
  }
  const semitones = shifts.get(getPadIndex({ group, pad: event.pad })) ?? 0;
  return shiftNoteWithinRange(event, semitones);
}

function shiftChange(change: Change, shifts: Shifts): Change {
  if (!('pattern' in change)) {
    return change;
  }
  const group = groupOfPattern(change.pattern);
  const shiftEvents = (events: readonly PatternEvent[]): PatternEvent[] =>
    events.map(event => shiftEvent(event, group, shifts));
  const shiftPattern = (pattern: Pattern | null): Pattern | null =>
    pattern && { ...pattern, events: shiftEvents(pattern.events) };

  switch (change.target) {
    case 'events':
      return {
        ...change,
        before: shiftEvents(change.before),
        after: shiftEvents(change.after),
      };
    case 'pattern':
      return {
        ...change,
        before: shiftPattern(change.before),
        after: shiftPattern(change.after),
      };
    case 'bars':
      return change;
  }
}

function shiftEdits<Item extends Edit>(
  edits: readonly Item[],
  shifts: Shifts,
): Item[] {
  return edits.map(edit => ({
    ...edit,
    changes: edit.changes.map(change => shiftChange(change, shifts)),
  }));
}

function shiftProject(project: Project, shifts: Shifts): Project {
  return GROUPS.reduce(
    (result, group) =>
      mapGroupEvents(result, group, event => shiftEvent(event, group, shifts)),
    project,
  );
}

interface RetunedPad {
  id: PadId;
  storedTrack: PadTrack;
  stagedTrack: PadTrack;
  newTrack: PadTrack;
}

/** The pads whose root or sound differs between `draft.stored` and `project`. */
function listRetunedPads(
  draft: Draft,
  project: Project,
  tuning: TuningData,
): RetunedPad[] {
  return listChangedPads(draft.stored, project)
    .map(id => ({
      id,
      storedTrack: getPadTrack(draft.stored, id, tuning),
      stagedTrack: getPadTrack(draft.staged, id, tuning),
      newTrack: getPadTrack(project, id, tuning),
    }))
    .filter(
      ({ storedTrack, newTrack }) => !hasSameTuning(storedTrack, newTrack),
    );
}

/** A pad's two shifts differ only if the edits turn its plain hits into a melody, or the reverse. */
function findShifts(
  draft: Draft,
  written: Project,
  tuning: TuningData,
): { storedShifts: Shifts; stagedShifts: Shifts } {
  const storedShifts: Shifts = new Map();
  const stagedShifts: Shifts = new Map();
  for (const pad of listRetunedPads(draft, written, tuning)) {
    const { id, storedTrack, stagedTrack, newTrack } = pad;
    const chosenShift = chooseNoteShift(stagedTrack, newTrack);
    const storedShift =
      findAppliedShift(draft.stored, written, id) ?? chosenShift;
    const needsOwnShift =
      stagedTrack.notes.length > 0 &&
      hasMelody(stagedTrack) !== hasMelody(storedTrack);
    storedShifts.set(getPadIndex(id), storedShift);
    stagedShifts.set(
      getPadIndex(id),
      needsOwnShift ? chosenShift : storedShift,
    );
  }
  return { storedShifts, stagedShifts };
}

/**
 * Shifts the notes in the edits of `draft` to suit the pads of `written`, which replaces its stored
 * project. Returns their net effect if they need another shift than the stored notes got.
 */
export function shiftStagedNotes(
  draft: Draft,
  written: Project,
  tuning: TuningData,
): Edit[] {
  const { storedShifts, stagedShifts } = findShifts(draft, written, tuning);
  if (equal([...storedShifts], [...stagedShifts])) {
    return shiftEdits(draft.edits, storedShifts);
  }
  const netEdits = editsBetween(
    shiftProject(draft.stored, storedShifts),
    shiftProject(draft.staged, stagedShifts),
  );
  return [...netEdits, ...shiftEdits(draft.conflicts, storedShifts)];
}

/**
 * Gives the notes of `draft` the shifts that they have in `found`, a later reading that another
 * install may have written. A pad without stored notes gets the shift of a new sound.
 */
export function shiftDraftNotes(
  draft: Draft,
  found: Project,
  tuning: TuningData,
): Draft {
  const shifts: Shifts = new Map();
  for (const pad of listRetunedPads(draft, found, tuning)) {
    const { id, storedTrack, stagedTrack, newTrack } = pad;
    const appliedShift =
      findNoteShift(storedTrack, newTrack) ??
      findNoteShift(stagedTrack, newTrack);
    const defaultShift =
      storedTrack.notes.length === 0
        ? chooseNoteShift(stagedTrack, newTrack)
        : 0;
    shifts.set(getPadIndex(id), appliedShift ?? defaultShift);
  }
  if (shifts.size === 0) {
    return draft;
  }
  return draftOf(
    shiftProject(draft.stored, shifts),
    shiftEdits(draft.edits, shifts),
  );
}
