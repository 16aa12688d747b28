import { getOriginalId } from '../formats/sync/SyncRecord';
import { isChordButton } from '../music/chords/chords';
import type { PreferenceCopyRecord } from '../storage/PreferenceCopyStore';
import { timeNow } from '../workflows/stamps';
import { changeSettings } from './settings';
import { settingsChanged } from './settingsSlice';
import type { Thunk } from './store';
import { showToast, toastingFailure } from './toast';

/** Shows the directory picker, and enables sync unless the user cancels. */
export function pickSyncDirectory(): Thunk {
  return toastingFailure(async (dispatch, _getState, { services, sync }) => {
    const syncDirectoryName = await services.sync?.picker.pickDirectory();
    if (!sync || !syncDirectoryName) {
      return;
    }
    // Sync stays disabled until the index matches the new directory, even across a restart.
    sync.stopSync();
    await dispatch(
      changeSettings({ isSyncEnabled: false, syncDirectoryName: null }),
    );
    await sync.adoptDirectory();
    await dispatch(changeSettings({ isSyncEnabled: true, syncDirectoryName }));
    sync.startSync();
  });
}

/** Dispatch it from a press, because a browser grants access only after a gesture. */
export function enableSync(): Thunk {
  return toastingFailure(async (dispatch, getState, { services, sync }) => {
    if (getState().settings.syncDirectoryName === null) {
      await dispatch(pickSyncDirectory());
      return;
    }
    await services.sync?.picker.requestAccess?.();
    sync?.startSync();
    await dispatch(changeSettings({ isSyncEnabled: true }));
  });
}

export function disableSync(): Thunk {
  return (dispatch, _getState, { sync }) => {
    sync?.stopSync();
    return dispatch(changeSettings({ isSyncEnabled: false }));
  };
}

/** Dispatch it from a press, like `enableSync`. */
export function resumeSync(): Thunk {
  return toastingFailure(async (_dispatch, _getState, { services, sync }) => {
    await services.sync?.picker.requestAccess?.();
    await sync?.syncNow();
  });
}

export function restorePreferenceCopy({
  id,
  intervals,
  setting,
}: PreferenceCopyRecord): Thunk {
  return toastingFailure(async (dispatch, _getState, context) => {
    const originalId = getOriginalId(id);
    if (isChordButton(originalId) && intervals) {
      await context.chordPresets.saveRecord({
        id: originalId,
        intervals,
        updatedAt: timeNow(),
      });
    } else {
      const changes = { [originalId]: setting };
      await context.settings.update(changes);
      dispatch(settingsChanged(changes));
    }
    await context.preferenceCopies.removeRecord(id);
    dispatch(showToast('Restored the backup copy'));
  });
}

export function deletePreferenceCopy(copy: PreferenceCopyRecord): Thunk {
  return toastingFailure(async (dispatch, _getState, { preferenceCopies }) => {
    await preferenceCopies.removeRecord(copy.id);
    const undoDeletion = toastingFailure(() =>
      preferenceCopies.saveRecord(copy),
    );
    dispatch(showToast('Deleted the backup copy', undoDeletion));
  });
}
