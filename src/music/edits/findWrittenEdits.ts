import equal from 'fast-deep-equal';
import type { PatternId } from '../../types/ids';
import { padName } from '../pads';
import { isNote } from '../patterns';
import type { Project } from '../project';
import { applyEdit } from './applyEdit';
import { listChangedFields } from './changedFields';
import type { Draft } from './draft';
import type { Change, StagedEdit } from './edit';
import { sameSpot, subtractEvents } from './eventLists';

/** Whether the found value of a field equals its value before and after an edit. */
interface FieldComparison {
  key: string;
  matchesBefore: boolean;
  matchesAfter: boolean;
}

interface EditComparison {
  edit: StagedEdit;
  /** The staged project after `edit`. Null if `edit` is a conflict. */
  result: Project | null;
  fields: FieldComparison[];
}

/** Another project in the same slot can match an edit by chance, such as by lacking an erased note. */
function isSameProject({ stored, staged }: Draft, found: Project): boolean {
  let presentCount = 0;
  let missingCount = 0;
  for (const id of Object.keys(stored.patterns) as PatternId[]) {
    const { taken: uneditedNotes } = subtractEvents(
      staged.patterns[id]?.events ?? [],
      stored.patterns[id]?.events.filter(isNote) ?? [],
    );
    const { taken, missing } = subtractEvents(
      found.patterns[id]?.events ?? [],
      uneditedNotes,
      sameSpot,
    );
    presentCount += taken.length;
    missingCount += missing.length;
  }
  return presentCount >= missingCount;
}

function compareEdits(
  draft: Draft,
  found: Project,
  hasSongs: boolean,
): EditComparison[] {
  const comparisons: EditComparison[] = [];
  let project = draft.stored;
  for (const edit of draft.edits) {
    const before = project;
    const after = applyEdit(before, edit);
    if (!after) {
      comparisons.push({ edit, result: null, fields: [] });
      continue;
    }
    const fields = edit.changes
      .flatMap(change => listChangedFields(change, hasSongs))
      .map(({ key, readValue }) => {
        const foundValue = readValue(found);
        return {
          key,
          matchesBefore: equal(foundValue, readValue(before)),
          matchesAfter: equal(foundValue, readValue(after)),
        };
      });
    comparisons.push({ edit, result: after, fields });
    project = after;
  }
  return comparisons;
}

/** Changes with different keys can be applied in either order. */
function getTargetKey(change: Change): string {
  if (change.target === 'pad') {
    return `pad ${padName(change.pad)}`;
  }
  return 'pattern' in change ? change.pattern : change.target;
}

/** Splits `comparisons` into sequences that share no target, each in its original order. */
function groupByTarget(
  comparisons: readonly EditComparison[],
): EditComparison[][] {
  let keySets: Set<string>[] = [];
  for (const { edit } of comparisons) {
    const keys = edit.changes.map(getTargetKey);
    const overlapping = keySets.filter(set => keys.some(key => set.has(key)));
    keySets = [
      ...keySets.filter(set => !overlapping.includes(set)),
      new Set([...keys, ...overlapping.flatMap(set => [...set])]),
    ];
  }
  return keySets.map(keys =>
    comparisons.filter(({ edit }) =>
      edit.changes.some(change => keys.has(getTargetKey(change))),
    ),
  );
}

/**
 * The prefix grows by each run of edits whose fields all match after it, and did not all match
 * before it. It ends at a conflict, which no commit writes.
 */
function findMatchingPrefix(
  sequence: readonly EditComparison[],
): EditComparison[] {
  const runKeys = new Set<string>();
  const mismatchedKeys = new Set<string>();
  let hasNetChange = false;
  let prefixLength = 0;
  for (const [index, { result, fields }] of sequence.entries()) {
    if (!result) {
      break;
    }
    for (const { key, matchesBefore, matchesAfter } of fields) {
      hasNetChange ||= !runKeys.has(key) && !matchesBefore;
      runKeys.add(key);
      if (matchesAfter) {
        mismatchedKeys.delete(key);
      } else {
        mismatchedKeys.add(key);
      }
    }
    if (hasNetChange && mismatchedKeys.size === 0) {
      prefixLength = index + 1;
      runKeys.clear();
      hasNetChange = false;
    }
  }
  return sequence.slice(0, prefixLength);
}

/** Whether a pattern that `prefix` replaces has events in `found` that `prefix` does not leave there. */
function hasExtraEvents(
  prefix: readonly EditComparison[],
  found: Project,
): boolean {
  const expected = prefix.at(-1)?.result;
  return prefix
    .flatMap(({ edit }) => edit.changes)
    .filter(change => change.target === 'pattern')
    .some(({ pattern }) => {
      const { rest: extraEvents } = subtractEvents(
        found.patterns[pattern]?.events ?? [],
        expected?.patterns[pattern]?.events ?? [],
      );
      return extraEvents.length > 0;
    });
}

function findWrittenPrefix(
  sequence: readonly EditComparison[],
  found: Project,
): StagedEdit[] {
  const prefix = findMatchingPrefix(sequence);
  // A scene recorded on the unit matches a staged new one. The remaining edits must not merge into it unasked.
  if (prefix.length < sequence.length && hasExtraEvents(prefix, found)) {
    return [];
  }
  return prefix.map(({ edit }) => edit);
}

/** The edits of `draft` whose result `found` already holds. `found` must be a later reading than `draft.stored`. */
export function findWrittenEdits(
  draft: Draft,
  found: Project,
  hasSongs: boolean,
): Set<StagedEdit> {
  if (draft.edits.length === 0 || !isSameProject(draft, found)) {
    return new Set();
  }
  const sequences = groupByTarget(compareEdits(draft, found, hasSongs));
  return new Set(
    sequences.flatMap(sequence => findWrittenPrefix(sequence, found)),
  );
}
