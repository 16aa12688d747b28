import type { DamagedRow } from '../storage/DamagedRows';
import { count } from '../text/quantities';
import { exportDamagedRows } from '../workflows/settings/exportDamagedRows';
import { removeDamagedRows } from '../workflows/settings/removeDamagedRows';
import { changeSettings } from './settings';
import type { Thunk } from './store';
import { showToast } from './toast';

export function exportDamagedItems(): Thunk<Promise<DamagedRow[]>> {
  return (_dispatch, _getState, context) =>
    context.jobs.run('damageExport', 'Exporting the damaged items', job =>
      exportDamagedRows(context, job),
    );
}

/** `exportedRows` is a result of `exportDamagedItems`, so no row is removed without an export. */
export function removeDamagedItems(exportedRows: readonly DamagedRow[]): Thunk {
  return async (dispatch, _getState, context) => {
    await removeDamagedRows(context, exportedRows);
    dispatch(
      showToast(`Removed ${count(exportedRows.length, 'damaged item')}`),
    );
    const reportedDamageCount = context.records.damagedRows.countRows();
    await dispatch(changeSettings({ reportedDamageCount }));
  };
}
