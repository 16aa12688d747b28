import { formatDamageNotice } from '../text/storageErrors';
import { AppError } from '../types/errors';
import { shareConnectionLog } from '../workflows/settings/shareConnectionLog';
import { clearSoundCache } from '../workflows/settings/storageUsage';
import { changeSettings } from './settings';
import type { Thunk } from './store';
import { showFailure, showToast, toastingFailure } from './toast';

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

/** Reports damaged rows at the first start that finds them. Settings goes on showing their count. */
export function reportNewDamage(): Thunk<void> {
  return (dispatch, getState, { records }) => {
    const rowCount = records.damagedRows.countRows();
    if (rowCount > getState().settings.reportedDamageCount) {
      dispatch(
        showFailure(new AppError('storage', formatDamageNotice(rowCount))),
      );
      dispatch(changeSettings({ reportedDamageCount: rowCount }));
    }
  };
}
