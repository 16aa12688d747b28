import equal from 'fast-deep-equal';
import { getOriginTarget } from '../../formats/backup/origin';
import { openProject } from '../../formats/project/projectFile';
import { keptOf, NOTHING_KEPT } from '../../music/keptByApp';
import { isKnownToHaveSongs } from '../../music/models';
import type { ProjectId } from '../../storage/ProjectStore';
import { buildEditedProjectBackup } from '../backups/buildEditedProjectBackup';
import type { Context } from '../Context';
import { loadedFrom } from '../projects/Drafts';
import {
  createBackupSource,
  type RestoreSource,
} from '../restore/RestoreSource';
import { timeNow } from '../stamps';

/** An app-only project with its staged edits applied, in the form that a restore writes to a unit. */
export interface LocalCommit {
  projectId: ProjectId;
  /** Holds exactly one project. */
  source: RestoreSource;
  editIds: readonly string[];
}

export async function buildLocalCommit(
  context: Context,
  projectId: ProjectId,
): Promise<LocalCommit> {
  const { draft } = context.drafts.current(projectId);
  const backup = await buildEditedProjectBackup(context, projectId, {});
  const kept = keptOf(
    draft.staged,
    isKnownToHaveSongs(getOriginTarget(backup)),
  );
  return {
    projectId,
    source: {
      ...createBackupSource(backup),
      isCommit: true,
      projects: [{ ...backup.projects[0], kept }],
    },
    editIds: draft.edits.map(edit => edit.id),
  };
}

/** Makes the written result the app's stored version, unless the edits have changed since. */
export async function storeCommittedVersion(
  context: Context,
  { projectId, source, editIds }: LocalCommit,
): Promise<void> {
  const [{ content, kept = NOTHING_KEPT }] = source.projects;
  const file = openProject(await context.content.get(content));
  const { record, draft } = context.drafts.current(projectId);
  const currentEditIds = draft.edits.map(edit => edit.id);
  if (equal(currentEditIds, editIds)) {
    const changes = {
      content,
      kept,
      sounds: [...source.sounds],
      updatedAt: timeNow(),
    };
    await context.drafts.save(loadedFrom({ ...record, ...changes }, file, []));
  }
}
