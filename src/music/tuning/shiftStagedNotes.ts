import equal from 'fast-deep-equal';
import type { PadId } from '../../types/ids';
import type { Draft } from '../edits/draft';
import type { Change, StagedEdit } from '../edits/edit';
import { listChangedPads } from '../pads';
import { groupOfPattern } from '../patterns';
import type { Pattern, PatternEvent, Project } from '../project';
import { chooseNoteShift, findNoteShift } from './noteShift';
import { getPadTrack, type TuningData } from './padTrack';
import { shiftEvent } from './shiftNotes';

function shiftChange(change: Change, id: PadId, semitones: number): Change {
  if (!('pattern' in change) || groupOfPattern(change.pattern) !== id.group) {
    return change;
  }
  const shiftEvents = (events: readonly PatternEvent[]): PatternEvent[] =>
    events.map(event => shiftEvent(event, id, semitones));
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

/**
 * Shifts the notes in the edits of `draft` to suit the pads of `written`, which replaces its stored
 * project. Returns `draft.edits` itself if no note changes.
 */
export function shiftStagedNotes(
  draft: Draft,
  written: Project,
  tuning: TuningData,
): readonly StagedEdit[] {
  let { edits } = draft;
  for (const id of listChangedPads(draft.stored, written)) {
    const writtenTrack = getPadTrack(written, id, tuning);
    const semitones =
      findNoteShift(getPadTrack(draft.stored, id, tuning), writtenTrack) ??
      chooseNoteShift(getPadTrack(draft.staged, id, tuning), writtenTrack);
    edits = edits.map(edit => ({
      ...edit,
      changes: edit.changes.map(change => shiftChange(change, id, semitones)),
    }));
  }
  return equal(edits, draft.edits) ? draft.edits : edits;
}
