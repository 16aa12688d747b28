import type { DamagedRow } from '../../storage/DamagedRows';
import { readDamageScope } from '../../storage/damageScope';
import { AppError } from '../../types/errors';
import type { Context } from '../Context';

/** A transient read failure also sets a row aside, and the next start would load that row. */
async function assertStillDamaged(
  { content }: Context,
  damagedRows: readonly DamagedRow[],
): Promise<void> {
  for (const { row, wasUnreadable } of damagedRows) {
    if (
      wasUnreadable &&
      row.json_file &&
      (await content.isIntact(row.json_file))
    ) {
      throw new AppError(
        'storage',
        'Nothing was removed, because one of these items can be read again. Close Padloft and open it again to get it back.',
      );
    }
  }
}

/** Permanently removes `damagedRows`, and the files that only they refer to. Other installs keep their items. */
export async function removeDamagedRows(
  context: Context,
  damagedRows: readonly DamagedRow[],
): Promise<void> {
  const { bounces, fileReclaimer, records, sync, units } = context;
  await assertStillDamaged(context, damagedRows);
  const { contentIds } = await readDamageScope(records, damagedRows);
  await sync?.prepareDamageRemoval();
  await units.replaceDamagedRecords();
  await records.removeDamagedRows(damagedRows);
  await fileReclaimer.releaseFiles(contentIds);
  // The next start retries any file that cannot be removed now.
  await bounces.removeOrphanFiles().catch(() => {});
}
