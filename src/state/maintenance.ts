import { shareConnectionLog } from '../workflows/settings/shareConnectionLog';
import { clearSoundCache } from '../workflows/settings/storageUsage';
import type { Thunk } from './store';
import { showToast, toastingFailure } from './toast';

export function shareLog(): Thunk {
  return toastingFailure((_dispatch, _getState, context) =>
    shareConnectionLog(context),
  );
}

export function clearCache(): Thunk {
  return toastingFailure(async (dispatch, _getState, context) => {
    // This toast replaces any Undo, whose item may refer to the cached files.
    dispatch(showToast('Clearing the cache'));
    await clearSoundCache(context);
    dispatch(showToast('Cleared the cache'));
  });
}
