import equal from 'fast-deep-equal';
import type { SceneNumber } from '../../types/ids';
import type { Project } from '../project';
import { applyEdit } from './applyEdit';
import type { Draft } from './draft';
import type { Change, StagedEdit } from './edit';
import { sameSpot, subtractEvents } from './eventLists';

/** A later reading, and what it would be if the unit had got the written edits and nothing else. */
interface Readings {
  expected: Project;
  found: Project;
}

/** Whether the unit has gained an event that `matches` one which `change` adds. */
function hasGainedEvent(
  change: Change,
  { expected, found }: Readings,
  matches: typeof sameSpot,
): boolean {
  if (change.target !== 'events') {
    return false;
  }
  const countMatches = ({ patterns }: Project): number =>
    subtractEvents(
      patterns[change.pattern]?.events ?? [],
      change.after,
      matches,
    ).taken.length;
  return countMatches(found) > countMatches(expected);
}

function countPositions(song: Project['song'], scene: SceneNumber): number {
  return song?.filter(other => other === scene).length ?? 0;
}

/** Whether the unit's song has gained a scene that `change` adds to it. */
function hasGainedPosition(
  change: Change,
  { expected, found }: Readings,
): boolean {
  if (change.target !== 'arrangement') {
    return false;
  }
  const { before, after } = change;
  return (after.song ?? []).some(
    scene =>
      countPositions(after.song, scene) > countPositions(before.song, scene) &&
      countPositions(found.song, scene) > countPositions(expected.song, scene),
  );
}

function hasChangedPattern(
  change: Change,
  { expected, found }: Readings,
): boolean {
  return (
    'pattern' in change &&
    !equal(found.patterns[change.pattern], expected.patterns[change.pattern])
  );
}

/** Ignores the selected scene, and what only the app stores. */
function changesUnit(
  before: Project,
  after: Project,
  hasSongs: boolean,
): boolean {
  const { sceneLabels, selectedScene } = before;
  const song = hasSongs ? after.song : before.song;
  return !equal({ ...after, sceneLabels, selectedScene, song }, before);
}

/**
 * Returns the edits of `draft` other than `writtenEdits`. Those that `found` partly matches get
 * `mayBeCommitted`: another install may have written them, and the user changed the result since.
 */
export function markAmbiguousEdits(
  draft: Draft,
  writtenEdits: ReadonlySet<StagedEdit>,
  readings: Readings,
  hasSongs: boolean,
): StagedEdit[] {
  // A commit writes all staged edits, so a result on the unit makes every earlier edit ambiguous.
  const lastResultIndex = draft.edits
    .map(
      edit =>
        writtenEdits.has(edit) ||
        edit.changes.some(change => hasGainedEvent(change, readings, equal)),
    )
    .lastIndexOf(true);
  const isPartlyFound = (change: Change): boolean =>
    hasGainedEvent(change, readings, sameSpot) ||
    hasGainedPosition(change, readings) ||
    (lastResultIndex >= 0 && hasChangedPattern(change, readings));

  const edits: StagedEdit[] = [];
  let project = readings.found;
  for (const [index, edit] of draft.edits.entries()) {
    if (writtenEdits.has(edit)) {
      continue;
    }
    const result = applyEdit(project, edit) ?? project;
    const isAmbiguous =
      index <= lastResultIndex || edit.changes.some(isPartlyFound);
    if (isAmbiguous && changesUnit(project, result, hasSongs)) {
      edits.push({ ...edit, mayBeCommitted: true });
    } else {
      edits.push(edit);
      project = result;
    }
  }
  return edits;
}
