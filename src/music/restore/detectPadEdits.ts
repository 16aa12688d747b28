import equal from 'fast-deep-equal';
import { GROUPS, type PadId } from '../../types/ids';
import type { BySlot } from '../backup';
import { listRecordedEvents } from '../padEdits/padEvents';
import { ALL_PADS, getPadIndex, padAt } from '../pads';
import { isNote } from '../patterns';
import type { Note, Project } from '../project';
import { getZones, type SoundInfo } from '../sound';

// In the app, a swap of pads or a change of root also rewrites the pads' notes. On the unit, or in
// a restore, it does not. A project has no history, so only its notes tell the two cases apart.

/** The inputs of a three-way merge. */
export interface MergeVersions {
  base: Project;
  target: Project;
  current: Project;
}

export interface PadSwap {
  from: PadId;
  to: PadId;
}

function listPadNotes(project: Project, { group, pad }: PadId): Note[] {
  return listRecordedEvents(project, group)
    .filter(isNote)
    .filter(note => note.pad === pad);
}

/** Omits the pattern, so that a note is still recognized in a copy of it. */
function getRhythmKey({ tick, length, velocity }: Note): string {
  return `${tick}/${length}/${velocity}`;
}

function collectPitchKeys(notes: readonly Note[], semitones = 0): Set<string> {
  return new Set(
    notes.map(note => `${getRhythmKey(note)}/${note.pitch + semitones}`),
  );
}

/** The rhythm keys of all notes in `projects`, by pad index. */
function collectRhythmKeys(projects: readonly Project[]): Set<string>[] {
  const keysByPad = ALL_PADS.map(() => new Set<string>());
  for (const project of projects) {
    for (const group of GROUPS) {
      for (const note of listRecordedEvents(project, group).filter(isNote)) {
        const padIndex = getPadIndex({ group, pad: note.pad });
        keysByPad[padIndex].add(getRhythmKey(note));
      }
    }
  }
  return keysByPad;
}

function countCommonKeys(first: Set<string>, second: Set<string>): number {
  return [...first].filter(key => second.has(key)).length;
}

function hasMovedSound(
  { base, target, current }: MergeVersions,
  { from, to }: PadSwap,
): boolean {
  const hasSamePads = (version: Project): boolean =>
    [from, to].every(id => equal(padAt(version, id), padAt(current, id)));
  const hasSwappedSlot = (version: Project): boolean =>
    padAt(version, from).slot === padAt(current, to).slot ||
    padAt(version, to).slot === padAt(current, from).slot;
  return (
    ![base, target].some(hasSamePads) && [base, target].some(hasSwappedSlot)
  );
}

/** Returns two pads that `current` has swapped together with their notes. */
export function findPadSwap(versions: MergeVersions): PadSwap | undefined {
  const { base, target, current } = versions;
  const earlierKeys = collectRhythmKeys([base, target]);
  const currentKeys = collectRhythmKeys([current]);
  const countMatches = (earlierPad: PadId, currentPad: PadId): number =>
    countCommonKeys(
      earlierKeys[getPadIndex(earlierPad)],
      currentKeys[getPadIndex(currentPad)],
    );
  const hasMovedNotes = ({ from, to }: PadSwap): boolean =>
    countMatches(from, to) + countMatches(to, from) >
    countMatches(from, from) + countMatches(to, to);

  return ALL_PADS.flatMap((from, index) =>
    ALL_PADS.slice(index + 1).map(to => ({ from, to })),
  ).find(swap => hasMovedSound(versions, swap) && hasMovedNotes(swap));
}

/** Returns the semitones by which a change of root since `base` has transposed the notes of pad `id`. */
export function findTransposition(
  { base, target, current }: MergeVersions,
  id: PadId,
  sounds: BySlot<SoundInfo>,
): number {
  const basePad = padAt(base, id);
  const currentPad = padAt(current, id);
  const semitones = currentPad.root - basePad.root;
  if (semitones === 0 || getZones(sounds[currentPad.slot]).length > 0) {
    return 0;
  }

  const notes = listPadNotes(current, id);
  const earlierNotes = [...listPadNotes(base, id), ...listPadNotes(target, id)];
  const [transposedCount, untransposedCount] = [semitones, 0].map(offset =>
    countCommonKeys(
      collectPitchKeys(earlierNotes, offset),
      collectPitchKeys(notes),
    ),
  );
  if (transposedCount !== untransposedCount) {
    return transposedCount > untransposedCount ? semitones : 0;
  }

  // No earlier note decides. A finished merge leaves this root, and must not be applied twice.
  if (currentPad.root === padAt(target, id).root) {
    return 0;
  }
  // A plain hit is recorded at the pad's root.
  const hasOnlyPitch = (pitch: number): boolean =>
    notes.length > 0 && notes.every(note => note.pitch === pitch);
  const isTransposed =
    hasOnlyPitch(currentPad.root) ||
    (currentPad.slot === basePad.slot && !hasOnlyPitch(basePad.root));
  return isTransposed ? semitones : 0;
}
