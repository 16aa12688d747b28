import type { Group, SceneNumber } from '../../types/ids';
import type { Bars } from '../../types/units';
import { replaceScenePatterns } from '../arrange/makeUnique';
import { assertPatternFits } from '../bars/barLimits';
import { repeatPattern } from '../bars/patternBars';
import { changeEvents, changePattern } from '../edits/changes';
import type { Change } from '../edits/edit';
import { insertEvents, subtractEvents } from '../edits/eventLists';
import { isNote, NO_PATTERN, patternAt, patternId } from '../patterns';
import type { Note, Pattern, Project, TimeSignature } from '../project';
import { getScene } from '../scenes';
import { ticksPerBar } from '../time';
import { getNoteKey } from './noteEdit';

export interface NoteWrite {
  notes: readonly Note[];
  /** The length that `notes` need. */
  bars: Bars;
  /** False removes the pattern's notes first. Its fader moves stay. */
  keepsNotes: boolean;
}

/** Of several notes on one tick, pad and pitch, the loudest. */
function indexLoudestNotes(notes: readonly Note[]): Map<number, Note> {
  const notesByKey = new Map<number, Note>();
  for (const note of notes) {
    const key = getNoteKey(note);
    if (note.velocity > (notesByKey.get(key)?.velocity ?? 0)) {
      notesByKey.set(key, note);
    }
  }
  return notesByKey;
}

/** Kept events repeat to fill a longer result. A pattern that keeps any event is never shortened. */
function mergeNotes(
  pattern: Pattern,
  { notes, bars, keepsNotes }: NoteWrite,
  signature: TimeSignature,
): Pattern {
  const basePattern = keepsNotes
    ? pattern
    : { ...pattern, events: pattern.events.filter(event => !isNote(event)) };
  const { events } =
    bars > pattern.bars
      ? repeatPattern(basePattern, bars, ticksPerBar(signature))
      : basePattern;
  const newNotes = indexLoudestNotes(notes);
  const keptEvents = events.filter(
    event => !isNote(event) || !newNotes.has(getNoteKey(event)),
  );
  return {
    bars: events.length > 0 ? Math.max(bars, pattern.bars) : bars,
    events: insertEvents(keptEvents, [...newNotes.values()]),
  };
}

/** The changes that write notes into the pattern that a scene plays in `group`. Throws `limit` if they do not fit. */
export function buildNoteWriteChanges(
  project: Project,
  sceneNumber: SceneNumber,
  group: Group,
  write: NoteWrite,
): Change[] {
  const scene = getScene(project, sceneNumber);
  const id = patternId(group, scene.patterns[group]);
  const before = patternAt(project, id);
  const after = mergeNotes(before, write, scene.signature);
  assertPatternFits(after, group, scene.signature);
  if (scene.patterns[group] === NO_PATTERN) {
    return replaceScenePatterns(project, sceneNumber, { [group]: after });
  }
  if (after.bars !== before.bars) {
    return [changePattern(project, id, after)];
  }
  // Naming only the differences keeps the edit valid if the unit records more notes before Commit.
  const { rest: removedEvents, missing: addedEvents } = subtractEvents(
    before.events,
    after.events,
  );
  return [changeEvents(project, id, removedEvents, addedEvents)];
}
