import equal from 'fast-deep-equal';
import { openProject } from '../../formats/project/projectFile';
import { NOTHING_KEPT } from '../../music/keptByApp';
import { getTargetProject, type Selection } from '../../music/restore/request';
import { idOfHome, type ProjectId } from '../../storage/ProjectStore';
import type {
  CommitDetails,
  CommitOrigin,
  RestoreSummary,
} from '../../storage/RestoreStore';
import { buildEditedProjectBackup } from '../backups/buildEditedProjectBackup';
import type { Context } from '../Context';
import { loadedFrom } from '../drafts/Drafts';
import type { RestorePreview } from './previewRestore';
import { createBackupSource, type RestoreSource } from './RestoreSource';
import { timeNow } from '../stamps';

function listEditIds({ drafts }: Context, projectId: ProjectId): string[] {
  return drafts.getEdits(projectId).map(edit => edit.id);
}

/** An app-only project with its staged edits applied, in the form that a restore writes to a unit. */
export async function buildCommitSource(
  context: Context,
  projectId: ProjectId,
): Promise<RestoreSource> {
  const { staged } = context.drafts.current(projectId).draft;
  const editIds = listEditIds(context, projectId);
  const backup = await buildEditedProjectBackup(context, projectId, {});
  // The song is also in `kept`, because conversion for a unit without song mode drops it from the archive.
  const kept = { sceneLabels: staged.sceneLabels, song: staged.song };
  return {
    ...createBackupSource(backup),
    commitOrigin: { projectId, editIds },
    projects: [{ ...backup.projects[0], kept }],
  };
}

/** Stored with the journal, so that a commit can be finished or undone after a restart. Undefined for a restore. */
export function buildCommitDetails(
  { drafts }: Context,
  { source, unit }: RestorePreview,
  selection: Selection,
): CommitDetails | undefined {
  const { commitOrigin } = source.original;
  const targetNumber = getTargetProject(selection);
  if (!commitOrigin || targetNumber === null) {
    return undefined;
  }
  const targetId = idOfHome({ serial: unit.serial, number: targetNumber });
  const previousName = drafts.record(targetId)?.name ?? '';
  return { ...commitOrigin, targetNumber, previousName };
}

function isOriginUnchanged(
  context: Context,
  { projectId, editIds }: CommitOrigin,
): boolean {
  return (
    context.drafts.record(projectId) !== null &&
    equal(listEditIds(context, projectId), editIds)
  );
}

/** Makes the committed edits the origin's stored version. Does nothing if it was edited or deleted since. */
async function storeCommittedVersion(
  context: Context,
  origin: CommitOrigin,
): Promise<void> {
  const { drafts } = context;
  await drafts.load(origin.projectId);
  if (!isOriginUnchanged(context, origin)) {
    return;
  }
  const { projects, sounds } = await buildCommitSource(
    context,
    origin.projectId,
  );
  const [{ content, kept = NOTHING_KEPT }] = projects;
  const file = openProject(await context.content.get(content));
  // An edit may have been staged during the awaits.
  if (!isOriginUnchanged(context, origin)) {
    return;
  }
  const { record } = drafts.current(origin.projectId);
  const changes = { content, kept, sounds: [...sounds], updatedAt: timeNow() };
  await drafts.save(loadedFrom({ ...record, ...changes }, file, []));
}

/** Stores the app's side of a commit that has been applied or reverted on the unit. It is safe to repeat. */
export async function storeCommitResult(
  context: Context,
  { commit, direction, serial, sourceTitle }: RestoreSummary,
): Promise<void> {
  if (!commit) {
    return;
  }
  const { drafts } = context;
  const targetId = idOfHome({ serial, number: commit.targetNumber });
  const name = direction === 'apply' ? sourceTitle.trim() : commit.previousName;
  await drafts.load(targetId);
  await drafts.saveRecord(targetId, { name, updatedAt: timeNow() });
  if (direction === 'apply') {
    await storeCommittedVersion(context, commit);
  }
}
