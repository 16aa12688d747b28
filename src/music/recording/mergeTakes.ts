import { hasCode } from '../../types/errors';
import type { PatternId } from '../../types/ids';
import type { BarsRequest } from '../edits/BarsRequest';
import { planBars } from '../bars/planBars';
import { scenesOf } from '../blankProject';
import {
  getReservedPatterns,
  listAllocatedPatterns,
  listChangedPatterns,
} from '../edits/allocatedPatterns';
import { changePattern } from '../edits/changes';
import { projectBefore, type Draft } from '../edits/draft';
import type { Edit, StagedEdit } from '../edits/edit';
import { subtractEvents } from '../edits/eventLists';
import { listRelocatedPatterns, refitEdit } from '../edits/refitEdit';
import {
  eventsBetween,
  findFreePatternNumber,
  groupOfPattern,
  patternAt,
  patternId,
} from '../patterns';
import type { PatternEvent, Project } from '../project';
import { getScene } from '../scenes';
import { ticksPerBar } from '../time';

/** Events that the unit added to a pattern after an edit that replaces the pattern was staged. */
export interface OverwrittenTake {
  pattern: PatternId;
  events: PatternEvent[];
}

export interface TakeMerge {
  /** Replaces the conflicting edit. */
  edit: Edit;
  /** Where the unit's patterns are copied. Empty if the takes stay in their own patterns. */
  copies: { from: PatternId; to: PatternId }[];
}

/** The takes that `refitEdit(project, edit)` would remove. */
export function listOverwrittenTakes(
  project: Project,
  edit: Edit,
): OverwrittenTake[] {
  // A take in an allocated pattern belongs to the scenes that are relocated with it.
  const allocatedIds = listAllocatedPatterns(edit).map(({ id }) => id);
  const relocatedIds = listRelocatedPatterns(project, edit).filter(id =>
    allocatedIds.includes(id),
  );
  return edit.changes.flatMap(change => {
    if (change.target !== 'pattern' || relocatedIds.includes(change.pattern)) {
      return [];
    }
    const { pattern, before, after } = change;
    const recorded = subtractEvents(
      patternAt(project, pattern).events,
      before?.events ?? [],
    ).rest;
    const events = subtractEvents(recorded, after?.events ?? []).rest;
    return events.length > 0 ? [{ pattern, events }] : [];
  });
}

function removesTakeEvents(
  project: Project,
  { target, operation }: BarsRequest,
  takes: readonly OverwrittenTake[],
): boolean {
  if (operation.kind !== 'remove') {
    return false;
  }
  const barTicks = ticksPerBar(getScene(project, target.scene).signature);
  const from = operation.barIndex * barTicks;
  return takes.some(
    ({ events }) => eventsBetween(events, from, from + barTicks).length > 0,
  );
}

/** Whether an edit after `edit` changes a pattern that `edit` writes and `replanned` does not. */
function breaksLaterEdits(
  draft: Draft,
  edit: StagedEdit,
  replanned: Edit,
): boolean {
  const laterEdits = draft.edits.slice(draft.edits.indexOf(edit) + 1);
  const laterIds = laterEdits.flatMap(listChangedPatterns);
  const replannedIds = listChangedPatterns(replanned);
  return listChangedPatterns(edit).some(
    id => laterIds.includes(id) && !replannedIds.includes(id),
  );
}

/** Forces `edit`, and copies each overwritten pattern to a number that no edit of `draft` uses. */
function copyTakes(
  draft: Draft,
  project: Project,
  edit: Edit,
  takes: readonly OverwrittenTake[],
): TakeMerge {
  const reservedIds = getReservedPatterns(draft.edits);
  const copies = takes.map(({ pattern: from }) => {
    const group = groupOfPattern(from);
    const to = patternId(
      group,
      findFreePatternNumber(project, group, reservedIds),
    );
    reservedIds.add(to);
    return { from, to };
  });
  const copyChanges = copies.map(({ from, to }) =>
    changePattern(project, to, patternAt(project, from)),
  );
  const { changes } = refitEdit(project, edit, draft.edits);
  return {
    copies,
    edit: {
      title: edit.title,
      detail: `${edit.detail} · take kept in ${copies.map(({ to }) => to).join(', ')}`,
      changes: [...changes, ...copyChanges],
    },
  };
}

/**
 * Resolves a conflict so that both `edit` and the unit's takes stay in the project.
 * Null if it overwrites no take, or if a limit leaves no room for both.
 */
export function mergeTakes(draft: Draft, edit: StagedEdit): TakeMerge | null {
  const project = projectBefore(draft, edit.id);
  const takes = listOverwrittenTakes(project, edit);
  if (takes.length === 0) {
    return null;
  }
  const request = edit.barsRequest;
  try {
    const replanned =
      request &&
      request.target.scene <= scenesOf(project).length &&
      !removesTakeEvents(project, request, takes) &&
      planBars(project, request.target, request.operation);
    return replanned && !breaksLaterEdits(draft, edit, replanned)
      ? { edit: refitEdit(project, replanned), copies: [] }
      : copyTakes(draft, project, edit, takes);
  } catch (error) {
    if (hasCode(error, 'limit')) {
      return null;
    }
    throw error;
  }
}
