import type { ProjectHome } from '../../storage/ProjectStore';
import {
  storeCommittedVersion,
  type LocalCommit,
} from '../../workflows/localProjects/localCommit';
import { editorMoved } from '../editor';
import { renameProject } from '../projects/catalog';
import { chooseProject } from '../projects/reading';
import { choiceOfHome } from '../projects/slice';
import { resumeRestore } from '../restore/thunks';
import type { Thunk } from '../store';
import { showToast, toastingFailure } from '../toast';

/** Continues in the unit's project at `home`, once the latest restore has written `localCommit` there. */
export function finishLocalCommit(
  localCommit: LocalCommit,
  home: ProjectHome,
): Thunk {
  return toastingFailure(async (dispatch, getState, context) => {
    const choice = choiceOfHome(home);
    const { editor, restores, toast } = getState();
    const restoreId = restores.summaries[0].id;
    const previousName = context.drafts.record(choice.id)?.name ?? '';

    const undoCommit: Thunk = async () => {
      await dispatch(resumeRestore({ restoreId, direction: 'revert' }));
      const summary = getState().restores.summaries.find(
        ({ id }) => id === restoreId,
      );
      if (summary?.direction === 'revert') {
        await dispatch(renameProject(choice.id, previousName));
        await dispatch(
          chooseProject({ id: localCommit.projectId, home: null }),
        );
      }
    };

    // The restore's own Undo would leave the name on the unit's project.
    if (toast.shown) {
      dispatch(showToast(toast.shown.message, undoCommit));
    }
    await storeCommittedVersion(context, localCommit);
    await dispatch(renameProject(choice.id, localCommit.source.title));
    const projectRead = dispatch(chooseProject(choice));
    dispatch(editorMoved(editor));
    await projectRead;
  });
}
