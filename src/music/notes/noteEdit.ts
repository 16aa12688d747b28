import equal from 'fast-deep-equal';
import { count } from '../../text/quantities';
import type { Ticks } from '../../types/units';
import { changeEvents } from '../edits/changes';
import type { Edit } from '../edits/edit';
import { MAX_PITCH, PADS_PER_GROUP } from '../limits';
import { isNote, patternAt } from '../patterns';
import type { Note, Project, TimeSignature } from '../project';
import { pitchName } from '../scales';
import { TICKS_PER_STEP } from '../time';
import {
  formatBarRange,
  formatTickPosition,
  type EditScope,
} from './editScope';
import { getTickBounds } from './transforms';

/** `after[i]` is the new version of `before[i]`. An addition has no `before`, a removal no `after`. */
export interface NoteEdit {
  /** Starts the edit's title, as in "Moved a note". */
  verb: string;
  before: readonly Note[];
  after: readonly Note[];
}

/** Identifies a note by tick, pad and pitch. */
export function getNoteKey({ tick, pad, pitch }: Note): number {
  return (tick * PADS_PER_GROUP + pad - 1) * (MAX_PITCH + 1) + pitch;
}

export function formatNoteLength(length: Ticks): string {
  return length % TICKS_PER_STEP === 0
    ? count(length / TICKS_PER_STEP, 'step')
    : count(length, 'tick');
}

function describeChange(
  before: Note,
  after: Note,
  signature: TimeSignature,
): string {
  const name = pitchName(before.pitch);
  if (before.pitch !== after.pitch) {
    return `${name} to ${pitchName(after.pitch)}`;
  }
  if (before.length !== after.length) {
    return `${name} to ${formatNoteLength(after.length)}`;
  }
  if (before.tick !== after.tick) {
    return `${name} to ${formatTickPosition(after.tick, signature)}`;
  }
  return `${name}, ${before.velocity} to ${after.velocity}`;
}

function describeNotes(
  notes: readonly Note[],
  signature: TimeSignature,
): string {
  const { firstStart, lastStart } = getTickBounds(notes);
  const bars = formatBarRange(firstStart, lastStart, signature);
  return notes.length === 1 ? `${pitchName(notes[0].pitch)} in ${bars}` : bars;
}

/**
 * Builds the edit that replaces `before` with `after`, or null if nothing changes. A note that
 * arrives on another's tick, pad and pitch replaces it; of several arriving, the loudest wins.
 */
export function planNoteEdit(
  project: Project,
  { patternId, signature }: EditScope,
  edit: NoteEdit,
): Edit | null {
  const before = edit.before.filter(
    (note, index) => !equal(note, edit.after[index]),
  );
  const after = edit.after.filter(
    (note, index) => !equal(note, edit.before[index]),
  );
  const arrivals = new Map<number, Note>();
  const stationary: Note[] = [];
  after.forEach((note, index) => {
    const key = getNoteKey(note);
    if (index < before.length && getNoteKey(before[index]) === key) {
      stationary.push(note);
    } else if (note.velocity > (arrivals.get(key)?.velocity ?? 0)) {
      arrivals.set(key, note);
    }
  });

  const isOverwritten = (note: Note): boolean => arrivals.has(getNoteKey(note));
  const overwritten = patternAt(project, patternId)
    .events.filter(isNote)
    .filter(isOverwritten);
  const removed = [...new Set([...before, ...overwritten])];
  const added = [
    ...stationary.filter(note => !isOverwritten(note)),
    ...arrivals.values(),
  ];
  if (equal(removed, added)) {
    return null;
  }

  const subjects = after.length > 0 ? after : before;
  const isSingleChange = before.length === 1 && after.length === 1;
  const detail = isSingleChange
    ? describeChange(before[0], after[0], signature)
    : describeNotes(subjects, signature);
  const replacedCount =
    removed.length - before.length + after.length - added.length;
  return {
    title: `${edit.verb} ${subjects.length === 1 ? 'a note' : count(subjects.length, 'note')}`,
    detail: `${patternId} · ${detail}${replacedCount > 0 ? `, replacing ${replacedCount}` : ''}`,
    changes: [changeEvents(project, patternId, removed, added)],
  };
}
