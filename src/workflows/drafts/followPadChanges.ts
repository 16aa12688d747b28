import equal from 'fast-deep-equal';
import { draftOf, type Draft } from '../../music/edits/draft';
import { editsBetween } from '../../music/edits/editsBetween';
import { applyPadOperation } from '../../music/padEdits/padOperation';
import type { Project } from '../../music/project';
import { listPadMoves } from '../../music/restore/listPadMoves';
import type { TuningData } from '../../music/tuning/padTrack';
import { shiftDraftNotes } from '../../music/tuning/shiftStagedNotes';
import { hasCode } from '../../types/errors';
import { withNewId } from '../stamps';

/** Repeats in `draft` the moves of pads with their notes that `found` has. Throws `limit` if one does not fit. */
function repeatPadMoves(
  draft: Draft,
  found: Project,
  tuning: TuningData,
): Draft {
  let { stored, staged } = draft;
  const versions = { base: stored, target: stored, current: found };
  for (const move of listPadMoves(versions, tuning)) {
    stored = applyPadOperation(stored, move, tuning);
    staged = applyPadOperation(staged, move, tuning);
  }
  const replayed = draftOf(stored, draft.edits);
  if (equal(replayed.staged, staged)) {
    return replayed;
  }
  const netEdits = editsBetween(stored, staged).map(withNewId);
  return draftOf(stored, [...netEdits, ...draft.conflicts]);
}

/** Moves and shifts the notes of `draft` to suit the pads of `found`, a later reading of its unit. */
export function followPadChanges(
  draft: Draft,
  found: Project,
  tuning: TuningData,
): Draft {
  if (draft.edits.length === 0 || equal(draft.stored.pads, found.pads)) {
    return draft;
  }
  try {
    return shiftDraftNotes(repeatPadMoves(draft, found, tuning), found, tuning);
  } catch (error) {
    // A reading must succeed even if the staged patterns leave no room for a move.
    if (hasCode(error, 'limit')) {
      return draft;
    }
    throw error;
  }
}
