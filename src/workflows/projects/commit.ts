import equal from 'fast-deep-equal';
import { holdsSameProject } from '../../formats/project/compareArchives';
import {
  encodeProject,
  type WriteTarget,
} from '../../formats/project/encodeProject';
import { keptOf, type KeptByApp } from '../../music/keptByApp';
import {
  idOfHome,
  type ProjectHome,
  type ProjectId,
} from '../../storage/ProjectStore';
import { count } from '../../text/quantities';
import { AppError, toFailure, type Failure } from '../../types/errors';
import type { ProjectNumber } from '../../types/ids';
import type { Context } from '../Context';
import { loadedFrom, type LoadedProject } from '../drafts/Drafts';
import { writeTargetOf } from '../drafts/writeTarget';
import type { Job } from '../jobs/Job';
import { requireWritableUnit } from '../unit/connectedUnit';
import {
  requireReadableFile,
  UNFINISHED_WRITE,
  type ProjectWrite,
} from '../unit/UnitVisit';
import { visitUnit } from '../unit/visitUnit';

type CommitOutcome =
  | { state: 'written'; leftShut: ProjectNumber | null }
  /** The edits changed only what the app keeps, such as scene names. */
  | { state: 'keptInApp' }
  | { state: 'cancelled' }
  | { state: 'notWritten'; failure: Failure };

function buildStagedWrite(
  { draft, file }: LoadedProject,
  target: WriteTarget,
): ProjectWrite & { kept: KeptByApp } {
  if (draft.conflicts.length > 0) {
    throw new AppError(
      'conflict',
      'The same parts were also changed on the unit. Choose which to keep.',
    );
  }
  return {
    bytes: encodeProject(draft.staged, file, target),
    original: file.bytes,
    reason: `${count(draft.edits.length, 'edit')} committed`,
    kept: keptOf(draft.staged, target.hasSongs),
    editIds: draft.edits.map(edit => edit.id),
  };
}

/** False if the staged edits change only scene labels, which are not stored on the unit. */
export function hasUnitChanges(
  { drafts }: Context,
  home: ProjectHome,
): boolean {
  const draft = drafts
    .views()
    .find(({ record }) => record.id === idOfHome(home))?.draft;
  return (
    !draft ||
    !equal(
      { ...draft.staged, sceneLabels: draft.stored.sceneLabels },
      draft.stored,
    )
  );
}

/** Spares the unit a stop and a write when none of its bytes would change. */
async function commitWithoutWrite(
  { drafts, units }: Context,
  home: ProjectHome,
): Promise<boolean> {
  const project = drafts.current(idOfHome(home));
  const { record, file, draft } = project;
  if (record.pending || draft.conflicts.length > 0) {
    return false;
  }
  const { bytes, kept } = buildStagedWrite(
    project,
    writeTargetOf(units, { ...record, serial: home.serial }),
  );
  if (!holdsSameProject(bytes, file.bytes)) {
    return false;
  }
  await drafts.save(
    loadedFrom({ ...record, kept, notWritten: null }, file, []),
  );
  return true;
}

async function writeToUnit(
  context: Context,
  home: ProjectHome,
  job: Job,
): Promise<CommitOutcome> {
  const id = idOfHome(home);
  requireWritableUnit(context.link, home.serial);
  // Stored first, so that the edits show as not written if the app is closed half way.
  await context.drafts.saveRecord(id, { notWritten: UNFINISHED_WRITE });
  const { leftShut } = await visitUnit(context, home.serial, async visit => {
    await visit.rewriteProject(
      home.number,
      job.part(0, 0.75, 'Getting the unit ready'),
      fresh => {
        requireReadableFile(fresh);
        return buildStagedWrite(context.drafts.current(id), visit.target);
      },
    );
    job.part(0.75, 1, 'Finishing');
  });
  return { state: 'written', leftShut };
}

async function markNotWritten(
  { drafts }: Context,
  id: ProjectId,
  failure: Failure,
): Promise<void> {
  const { record, draft } = drafts.current(id);
  let notWritten: Failure | null = failure;
  if (failure.code === 'cancelled') {
    notWritten = record.pending ? UNFINISHED_WRITE : null;
  } else if (draft.edits.length === 0 && !record.pending) {
    notWritten = null;
  }
  // If even this cannot be stored, the screen still shows it and the edits stay as they were.
  await drafts.saveRecord(id, { notWritten }).catch(() => {});
}

/** Writes a project's staged edits to its unit. Any failure keeps them, and calling again is Retry. */
export async function commit(
  context: Context,
  home: ProjectHome,
  job: Job,
): Promise<CommitOutcome> {
  context.preview.stop();
  try {
    if (await commitWithoutWrite(context, home)) {
      return { state: 'keptInApp' };
    }
    return await writeToUnit(context, home, job);
  } catch (error) {
    const failure = toFailure(error);
    await markNotWritten(context, idOfHome(home), failure);
    return failure.code === 'cancelled'
      ? { state: 'cancelled' }
      : { state: 'notWritten', failure };
  }
}
