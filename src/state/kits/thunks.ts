import equal from 'fast-deep-equal';
import type { KitRecord } from '../../storage/KitStore';
import { formatReopenAdvice } from '../../text/reopenAdvice';
import { AppError } from '../../types/errors';
import type { ContentId } from '../../types/ids';
import { createKit, type KitRequest } from '../../workflows/kits/createKit';
import { shareKitFile } from '../../workflows/kits/kitFiles';
import {
  buildKitRecord,
  findUniqueKitName,
} from '../../workflows/kits/kitRecords';
import { timeNow } from '../../workflows/stamps';
import { selectUnit } from '../connection/slice';
import { offerUndo } from '../offerUndo';
import type { Thunk } from '../store';
import { showToast, toastingFailure } from '../toast';

export const KIT_JOB = 'kit';

function listKitFiles(kit: KitRecord): ContentId[] {
  return kit.sounds.map(sound => sound.content);
}

/** Rejects with an `AppError`. */
export function saveNewKit(request: KitRequest): Thunk<Promise<KitRecord>> {
  return async (dispatch, getState, context) => {
    const kit = await context.jobs.run(
      KIT_JOB,
      `Saving “${request.name}”`,
      job => createKit(context, request, job),
    );
    const unit = selectUnit(getState());
    // A capture switches the unit's project, and switching back can fail.
    const leftShut =
      unit && request.origin.kind === 'project'
        ? context.units.get(unit.serial).switched?.from
        : null;
    dispatch(
      showToast(
        `Saved “${kit.name}” in Backups${formatReopenAdvice(leftShut)}`,
      ),
    );
    return kit;
  };
}

/**
 * Shows `message` with an Undo that replaces `expected` (null after a deletion) with `previous`.
 * The Undo fails if the stored kit differs from `expected`, since it would discard a later edit or sync.
 */
function offerKitUndo(
  message: string,
  previous: KitRecord,
  expected: KitRecord | null,
): Thunk<void> {
  const restoreKit: Thunk = async (_dispatch, _getState, { kits }) => {
    const isRestored = await kits.replaceRecordIf(
      previous.id,
      current => equal(current, expected),
      { ...previous, updatedAt: timeNow() },
    );
    if (!isRestored) {
      throw new AppError(
        'conflict',
        `This ${previous.kind} has changed since then, so nothing was undone.`,
      );
    }
  };
  return offerUndo(message, listKitFiles(previous), restoreKit);
}

/** Stores the result of `update` and, given a `message`, offers Undo. Rejects with an `AppError`. */
export function editKit(
  id: string,
  message: string | null,
  update: (kit: KitRecord) => KitRecord,
): Thunk {
  return async (dispatch, _getState, { kits }) => {
    const previous = kits.findRecord(id);
    await kits.updateRecord(id, kit => ({
      ...update(kit),
      updatedAt: timeNow(),
    }));
    if (previous && message !== null) {
      dispatch(offerKitUndo(message, previous, kits.findRecord(id)));
    }
  };
}

export function renameKit(id: string, name: string): Thunk {
  return toastingFailure(
    editKit(id, 'Renamed', kit => ({ ...kit, name: name.trim() || kit.name })),
  );
}

export function duplicateKit(kit: KitRecord): Thunk {
  return toastingFailure(async (dispatch, _getState, context) => {
    const name = findUniqueKitName(context, `${kit.name} copy`);
    await context.kits.saveRecord(buildKitRecord({ ...kit, name }));
    dispatch(showToast(`Saved “${name}” in Backups`));
  });
}

export function deleteKit(kit: KitRecord): Thunk {
  return toastingFailure(async (dispatch, _getState, { kits }) => {
    await kits.removeRecord(kit.id);
    dispatch(offerKitUndo(`Deleted “${kit.name}”`, kit, null));
  });
}

export function shareKit(kit: KitRecord): Thunk {
  return toastingFailure((_dispatch, _getState, context) =>
    context.jobs.run(KIT_JOB, `Packing “${kit.name}”`, job =>
      shareKitFile(context, kit, job),
    ),
  );
}
