import equal from 'fast-deep-equal';
import { encodeProject } from '../../formats/project/encodeProject';
import { draftOf, type Draft } from '../../music/edits/draft';
import { editsBetween } from '../../music/edits/editsBetween';
import {
  applyPadOperation,
  describePadOperation,
  type PadOperation,
} from '../../music/padEdits/padOperation';
import { mergeParts } from '../../music/restore/mergeParts';
import type { TuningData } from '../../music/tuning/padTrack';
import { shiftStagedNotes } from '../../music/tuning/shiftStagedNotes';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import { AppError } from '../../types/errors';
import type { ProjectNumber } from '../../types/ids';
import type { Context } from '../Context';
import { getUnitTuningData } from '../drafts/getTuningData';
import type { Job } from '../jobs/Job';
import { withNewId } from '../stamps';
import { requireWritableUnit } from '../unit/connectedUnit';
import { requireReadableFile } from '../unit/UnitVisit';
import { visitUnit } from '../unit/visitUnit';

/** A finished project write, with what its undo needs. */
export interface PadRewrite {
  before: Draft;
  after: Draft;
  /** As in `VisitOutcome`. */
  leftShut: ProjectNumber | null;
}

interface DraftPlan {
  stored: Draft['stored'];
  /** Without them, the write only shifts the notes of the staged edits. */
  replacementEdits?: Draft['edits'];
}

/** Staged edits stay separate if they still give the right result. Otherwise their net effect is staged. */
function planOperation(
  draft: Draft,
  operation: PadOperation,
  tuning: TuningData,
): DraftPlan {
  if (draft.conflicts.length > 0) {
    throw new AppError(
      'conflict',
      'Some staged edits clash with changes made on the unit. Settle them in Scenes first. Nothing was changed.',
    );
  }
  const stored = applyPadOperation(draft.stored, operation, tuning);
  const expected = applyPadOperation(draft.staged, operation, tuning);
  const shiftedEdits = shiftStagedNotes(draft, stored, tuning);
  const replayed = draftOf(stored, shiftedEdits.map(withNewId));
  if (replayed.conflicts.length === 0 && equal(replayed.staged, expected)) {
    return { stored };
  }
  const replacementEdits = editsBetween(stored, expected).map(withNewId);
  return { stored, replacementEdits };
}

function planUndo(
  draft: Draft,
  { before, after }: PadRewrite,
  tuning: TuningData,
): DraftPlan {
  const merged = mergeParts(after.stored, before.stored, draft.stored, tuning);
  if (!merged || merged.hasConflict || !equal(draft.edits, after.edits)) {
    throw new AppError(
      'conflict',
      'The project has changed since, so nothing was undone. Earlier versions has it as it was.',
    );
  }
  return { stored: merged.project, replacementEdits: before.edits };
}

async function rewriteDraft(
  context: Context,
  home: ProjectHome,
  reason: string,
  job: Job,
  buildPlan: (draft: Draft, tuning: TuningData) => DraftPlan,
): Promise<PadRewrite> {
  const { drafts, link, preview } = context;
  const id = idOfHome(home);
  requireWritableUnit(link, home.serial);
  preview.stop();
  let before = drafts.current(id).draft;

  const { result: after, leftShut } = await visitUnit(
    context,
    home.serial,
    async visit => {
      await visit.rewriteProject(
        home.number,
        job.part(0, 0.75, 'Getting the unit ready'),
        fresh => {
          const file = requireReadableFile(fresh);
          before = drafts.current(id).draft;
          const tuning = getUnitTuningData(context, home.serial);
          const { stored, replacementEdits } = buildPlan(before, tuning);
          return {
            bytes: encodeProject(stored, file, visit.target),
            original: file.bytes,
            reason,
            editIds: replacementEdits && before.edits.map(edit => edit.id),
            replacementEdits,
          };
        },
      );
      job.part(0.75, 1, 'Finishing');
      return drafts.current(id).draft;
    },
  );
  return { before, after, leftShut };
}

/** Applies `operation` to the project as the unit holds it now, latest take included. Staged edits stay staged. */
export function rewritePads(
  context: Context,
  home: ProjectHome,
  operation: PadOperation,
  job: Job,
): Promise<PadRewrite> {
  return rewriteDraft(
    context,
    home,
    describePadOperation(operation),
    job,
    (draft, tuning) => planOperation(draft, operation, tuning),
  );
}

/** Rejects with `conflict` if a part that `rewrite` changed has been changed again. */
export function undoPadRewrite(
  context: Context,
  home: ProjectHome,
  rewrite: PadRewrite,
  job: Job,
): Promise<PadRewrite> {
  return rewriteDraft(
    context,
    home,
    'A pad change undone',
    job,
    (draft, tuning) => planUndo(draft, rewrite, tuning),
  );
}
