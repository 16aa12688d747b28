import type { PatternId, SceneNumber } from '../../types/ids';
import { scenesOf } from '../blankProject';
import { padAt } from '../pads';
import {
  findFreePatternNumber,
  groupOfPattern,
  numberOfPattern,
  patternAt,
  patternId,
} from '../patterns';
import type { Project } from '../project';
import {
  findAllocationConflicts,
  getReservedPatterns,
} from './allocatedPatterns';
import {
  applyChanges,
  fallsPastTheEnd,
  putsPatternsBesideLiveLoops,
} from './applyEdit';
import { chainChanges } from './chainChanges';
import { changeArrangement, changePattern } from './changes';
import type { Change, Edit, EventsChange } from './edit';
import { sameSpot, subtractEvents } from './eventLists';
import { END_LIVE_LOOPS } from './liveLoops';
import { arrangementOf, forceArrangement } from './mergeArrangement';

function refitEvents(project: Project, change: EventsChange): Change[] {
  const { bars, events } = patternAt(project, change.pattern);
  const unchanged = subtractEvents(events, change.before);
  const changed = subtractEvents(unchanged.rest, unchanged.missing, sameSpot);
  const refitted = {
    ...change,
    before: [...unchanged.taken, ...changed.taken],
  };
  if (!fallsPastTheEnd(project, change)) {
    return [refitted];
  }
  return [
    {
      target: 'bars',
      pattern: change.pattern,
      before: bars,
      after: change.bars,
    },
    refitted,
  ];
}

function refitChange(project: Project, change: Change): Change[] {
  switch (change.target) {
    case 'events':
      return refitEvents(project, change);
    case 'pattern':
      return [{ ...change, before: project.patterns[change.pattern] ?? null }];
    case 'bars':
      return [{ ...change, before: patternAt(project, change.pattern).bars }];
    case 'arrangement': {
      const before = arrangementOf(project);
      return [{ ...change, before, after: forceArrangement(before, change) }];
    }
    case 'tempo':
      return [{ ...change, before: project.tempo }];
    case 'pad':
      return [{ ...change, before: padAt(project, change.pad) }];
    case 'liveLoops':
      return [change];
  }
}

function refitChanges(
  project: Project,
  originalChanges: readonly Change[],
): { changes: Change[]; result: Project } {
  const changes: Change[] = [];
  let result = project;
  for (const change of originalChanges) {
    const fitting = applyChanges(result, [change])
      ? [change]
      : refitChange(result, change);
    result = applyChanges(result, fitting) ?? result;
    changes.push(...fitting);
  }
  return { changes, result };
}

/** The patterns that `refitEdit` moves to free numbers, because `edit` needs them and other scenes play them now. */
export function listRelocatedPatterns(
  project: Project,
  edit: Edit,
): PatternId[] {
  const { result } = refitChanges(project, edit.changes);
  return findAllocationConflicts(result, edit);
}

/** Copies pattern `id` to a free number, and makes its scenes other than `excludedScene` play the copy. */
function relocatePattern(
  project: Project,
  id: PatternId,
  reservedIds: ReadonlySet<PatternId>,
  excludedScene: SceneNumber | undefined,
): Change[] {
  const group = groupOfPattern(id);
  const freeNumber = findFreePatternNumber(project, group, reservedIds);
  const scenes = scenesOf(project).map((scene, index) =>
    scene.patterns[group] === numberOfPattern(id) && index + 1 !== excludedScene
      ? { ...scene, patterns: { ...scene.patterns, [group]: freeNumber } }
      : scene,
  );
  const pattern = project.patterns[id] ?? null;
  return [
    changePattern(project, patternId(group, freeNumber), pattern),
    changeArrangement(project, { scenes }),
  ];
}

/**
 * Rewrites an edit that no longer fits so that it wins over what the project now holds. Throws
 * `limit` if a pattern must be relocated and every number is in use by `project` or `stagedEdits`.
 */
export function refitEdit(
  project: Project,
  edit: Edit,
  stagedEdits: readonly Edit[] = [edit],
): Edit {
  const relocations = chainChanges(
    project,
    listRelocatedPatterns(project, edit).map(
      id => current =>
        relocatePattern(
          current,
          id,
          getReservedPatterns(stagedEdits),
          edit.targetScene,
        ),
    ),
  );
  const { changes, result } = refitChanges(project, [
    ...relocations,
    ...edit.changes,
  ]);
  if (putsPatternsBesideLiveLoops(project, result)) {
    changes.push(END_LIVE_LOOPS);
  }
  const { title, detail, barsRequest } = edit;
  return { title, detail, changes, ...(barsRequest && { barsRequest }) };
}
