import equal from 'fast-deep-equal';
import { formatTempo } from '../../text/quantities';
import type { PatternId } from '../../types/ids';
import { listChangedPads, padAt, padName } from '../pads';
import { patternAt } from '../patterns';
import type { Project } from '../project';
import { applyEdit } from './applyEdit';
import { changeArrangement, changePattern } from './changes';
import type { Change, Edit } from './edit';
import { subtractEvents } from './eventLists';
import { END_LIVE_LOOPS } from './liveLoops';
import { arrangementOf, sameButForSelection } from './mergeArrangement';

function patternChanges(
  from: Project,
  to: Project,
  pattern: PatternId,
): Change[] {
  const wanted = to.patterns[pattern];
  if (!wanted) {
    return [changePattern(from, pattern, null)];
  }
  const { bars, events } = patternAt(from, pattern);
  const { rest: before, missing: after } = subtractEvents(
    events,
    wanted.events,
  );
  const changes: Change[] = [
    { target: 'events', pattern, bars: wanted.bars, before, after },
  ];
  if (bars !== wanted.bars) {
    changes.unshift({
      target: 'bars',
      pattern,
      before: bars,
      after: wanted.bars,
    });
  }
  return changes;
}

function differs(from: Project, to: Project, id: PatternId): boolean {
  // A write stores an empty pattern for each one that a new scene names.
  const wasOnlyNamed =
    !to.patterns[id] && from.patterns[id]?.events.length === 0;
  return !wasOnlyNamed && !equal(from.patterns[id], to.patterns[id]);
}

function patternEdits(from: Project, to: Project): Edit[] {
  const ids = Object.keys({ ...from.patterns, ...to.patterns }) as PatternId[];
  return ids
    .filter(id => differs(from, to, id))
    .map(id => ({
      title: 'Changed a pattern',
      detail: id,
      changes: patternChanges(from, to, id),
    }));
}

function padEdits(from: Project, to: Project): Edit[] {
  return listChangedPads(from, to).map(pad => ({
    title: 'Changed a pad',
    detail: padName(pad),
    changes: [
      { target: 'pad', pad, before: padAt(from, pad), after: padAt(to, pad) },
    ],
  }));
}

/**
 * The net edits that turn one project into another. No two touch the same thing, so each
 * can be applied to a project that may already hold it.
 */
export function editsBetween(from: Project, to: Project): Edit[] {
  const edits = [...patternEdits(from, to), ...padEdits(from, to)];
  if (from.hasLiveLoops && !to.hasLiveLoops) {
    edits.unshift({
      title: 'Changed the loops',
      detail: 'They no longer start by themselves',
      changes: [END_LIVE_LOOPS],
    });
  }
  if (!sameButForSelection(arrangementOf(from), arrangementOf(to))) {
    edits.push({
      title: 'Changed the arrangement',
      detail: 'Scenes and song',
      changes: [changeArrangement(from, arrangementOf(to))],
    });
  }
  if (Math.fround(from.tempo) !== Math.fround(to.tempo)) {
    edits.push({
      title: 'Set the tempo',
      detail: `${formatTempo(to.tempo)} BPM`,
      changes: [
        { target: 'tempo', before: from.tempo, after: Math.fround(to.tempo) },
      ],
    });
  }
  return edits;
}

export function alreadyHolds(project: Project, edit: Edit): boolean {
  const result = applyEdit(project, edit);
  return (
    result !== null &&
    equal({ ...result, selectedScene: project.selectedScene }, project)
  );
}
