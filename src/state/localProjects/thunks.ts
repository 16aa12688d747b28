import { getOriginTarget } from '../../formats/backup/origin';
import { planAssignSound } from '../../music/padEdits/padSoundEdits';
import type { BackupId } from '../../storage/BackupStore';
import type { ProjectId, ProjectRecord } from '../../storage/ProjectStore';
import type { StoredSound } from '../../storage/SoundStore';
import type { ContentId, Model, PadId, ProjectNumber } from '../../types/ids';
import { extractProjectBackup } from '../../workflows/backups/extractProjectBackup';
import { loadBackup } from '../../workflows/backups/loadBackup';
import { loadedFrom, type LoadedProject } from '../../workflows/drafts/Drafts';
import { getTuningData } from '../../workflows/drafts/getTuningData';
import { addProjectSound } from '../../workflows/localProjects/addProjectSound';
import { createBlankProject } from '../../workflows/localProjects/createBlankProject';
import { createLocalProject } from '../../workflows/localProjects/createLocalProject';
import { newId, timeNow, withNewId } from '../../workflows/stamps';
import { editorMoved } from '../editor';
import { offerUndo } from '../offerUndo';
import { stagePlanned } from '../projects/planning';
import { chooseProject } from '../projects/reading';
import type { Thunk } from '../store';
import { showFailure, showToast, toastingFailure } from '../toast';
import { selectUniqueProjectName } from './selectors';

/** Creates a blank app-only project and chooses it. Rejects if it cannot be stored. */
export function startNewProject(name: string, model: Model): Thunk {
  return async (dispatch, _getState, context) => {
    const record = await createBlankProject(context, name, model);
    await dispatch(chooseProject(record));
    dispatch(editorMoved({ tab: 'steps' }));
  };
}

/** Copies a backup's project into the app and chooses it. Resolves with whether it succeeded. */
export function openProjectCopy(
  id: BackupId,
  number: ProjectNumber,
): Thunk<Promise<boolean>> {
  return async (dispatch, _getState, context) => {
    try {
      const source = extractProjectBackup(
        await loadBackup(context, id),
        number,
      );
      const [project] = source.projects;
      const record = await createLocalProject(context, {
        ...getOriginTarget(source),
        name: `${source.name} (copy)`,
        bytes: await context.content.get(project.content),
        kept: project.kept,
        sounds: source.sounds,
      });
      await dispatch(chooseProject(record));
      return true;
    } catch (error) {
      dispatch(showFailure(error));
      return false;
    }
  };
}

/** Copies app-only project `id` with its staged edits, and chooses the copy. */
export function duplicateProject(id: ProjectId): Thunk {
  return toastingFailure(async (dispatch, getState, { drafts }) => {
    const { record, file, draft } = drafts.current(id);
    const name = selectUniqueProjectName(
      getState(),
      `${record.name} copy`.trim(),
    );
    const copy = { ...record, id: newId(), name, updatedAt: timeNow() };
    await drafts.addProject(loadedFrom(copy, file, draft.edits.map(withNewId)));
    await dispatch(chooseProject(copy));
    dispatch(showToast(`You are now in “${name}”`));
  });
}

function listProjectFiles({ content, sounds }: ProjectRecord): ContentId[] {
  return [content, ...sounds.map(sound => sound.content)];
}

function restoreProject(project: LoadedProject): Thunk {
  return async (dispatch, _getState, { drafts }) => {
    const record = { ...project.record, updatedAt: timeNow() };
    await drafts.save({ ...project, record });
    await dispatch(chooseProject(record));
  };
}

/** Deletes app-only project `id`, and offers Undo. */
export function deleteProject(id: ProjectId): Thunk {
  return toastingFailure(async (dispatch, _getState, context) => {
    const project = context.drafts.current(id);
    const { name } = project.record;
    try {
      await context.drafts.remove(id);
    } catch (error) {
      // The project is still stored, so it must be listed again.
      await context.drafts.save(project).catch(() => {});
      throw error;
    }
    const message = name ? `Deleted “${name}”` : 'Deleted the project';
    dispatch(
      offerUndo(
        message,
        listProjectFiles(project.record),
        restoreProject(project),
      ),
    );
  });
}

/** Stages `sound` on a pad of the chosen project. Does nothing unless that project is app-only. */
export function assignLocalPadSound(pad: PadId, sound: StoredSound): Thunk {
  return toastingFailure(async (dispatch, getState, context) => {
    const { chosen } = getState().projects;
    if (!chosen || chosen.home) {
      return;
    }
    const slot = await addProjectSound(context, chosen.id, sound);
    if (getState().projects.chosen?.id === chosen.id) {
      const { record } = context.drafts.current(chosen.id);
      const tuning = getTuningData(context, record);
      dispatch(
        stagePlanned(project =>
          planAssignSound(project, pad, slot, sound.info, tuning),
        ),
      );
    }
  });
}
