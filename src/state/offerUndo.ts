import type { ContentId } from '../types/ids';
import type { Thunk } from './store';
import { showToast, toastingFailure } from './toast';

/** Shows `message` with an Undo that runs `restore`. Afterwards, those of `contentIds` that no record refers to are removed. */
export function offerUndo(
  message: string,
  contentIds: readonly ContentId[],
  restore: Thunk,
): Thunk<void> {
  return (dispatch, _getState, { content, fileReclaimer }) => {
    const undo = toastingFailure(() => {
      // Pressing Undo closes the toast, which starts the sweep of these files.
      content.spare(contentIds);
      return dispatch(restore);
    });
    dispatch(showToast(message, undo));
    fileReclaimer.releaseFiles(contentIds);
  };
}
