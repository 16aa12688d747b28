import { sanitizeSoundName } from '../../music/soundLimits';
import type { ListedSound } from '../../services/DeviceLink';
import { count } from '../../text/quantities';
import type { Serial, Slot } from '../../types/ids';
import { readOtherProjects } from '../../workflows/projects/reading';
import { deleteSounds } from '../../workflows/samples/deleteSounds';
import {
  moveSounds,
  type MoveRequest,
} from '../../workflows/samples/moveSounds';
import { shareSounds } from '../../workflows/samples/shareSounds';
import {
  fetchSounds,
  requireAllSounds,
} from '../../workflows/sounds/fetchSounds';
import {
  requireUnit,
  requireWritableUnit,
} from '../../workflows/unit/connectedUnit';
import { confirmFirstBackup, offerFirstBackup } from '../backups/backupOffer';
import { selectUnit } from '../connection/slice';
import {
  reportFinished,
  resumeRestore,
  runRestoreJob,
} from '../restore/thunks';
import type { Thunk } from '../store';
import { showFailure, showToast, toastingFailure } from '../toast';

export const SHARE_SOUNDS_JOB = 'shareSounds';

/** Rereads the projects in the background, since pads may have been assigned on the unit. */
export function refreshPadUsage(): Thunk {
  return toastingFailure(async (_dispatch, getState, context) => {
    const unit = selectUnit(getState());
    if (unit) {
      await readOtherProjects(context, unit.serial, null);
    }
  });
}

/** Rejects with an `AppError`. */
export function renameSample(
  serial: Serial,
  sound: ListedSound,
  name: string,
): Thunk {
  return async (dispatch, _getState, { link, soundCache }) => {
    await dispatch(confirmFirstBackup());
    await link.exclusive(async files => {
      requireWritableUnit(link, serial);
      await files.changeSample(sound.slot, {
        name: sanitizeSoundName(name.trim()),
      });
      await soundCache.describe({ serial, files }, sound);
    });
  };
}

export function auditionOnUnit(slot: Slot): Thunk {
  return toastingFailure((_dispatch, _getState, { link }) =>
    link.auditionSample(slot),
  );
}

export function moveSamples(serial: Serial, request: MoveRequest): Thunk {
  return toastingFailure(async (dispatch, _getState, context) => {
    if (!(await dispatch(offerFirstBackup()))) {
      return;
    }
    const title = `Moving ${count(request.slots.length, 'sound')}`;
    const { result, leftShut } = await dispatch(
      runRestoreJob(serial, title, (visit, job) =>
        moveSounds(context, visit, request, job),
      ),
    );
    dispatch(reportFinished(result, leftShut));
  });
}

/** Resolves with the slots that were kept because their sounds could not be copied for Undo. */
export function deleteSamples(
  serial: Serial,
  slots: readonly Slot[],
): Thunk<Promise<Slot[]>> {
  return async (dispatch, _getState, context) => {
    if (!(await dispatch(offerFirstBackup()))) {
      return [];
    }
    try {
      const title = `Deleting ${count(slots.length, 'sound')}`;
      const { result } = await dispatch(
        runRestoreJob(serial, title, (visit, job) =>
          deleteSounds(context, visit, slots, job),
        ),
      );
      const { run, silencedPadCount, unreadableSlots } = result;
      if (run) {
        const warning =
          silencedPadCount > 0
            ? ` ${count(silencedPadCount, 'pad is', 'pads are')} now silent.`
            : '';
        const undo = resumeRestore({
          restoreId: run.restoreId,
          direction: 'revert',
        });
        dispatch(showToast(`Deleted ${run.subject}.${warning}`, undo));
      }
      return unreadableSlots;
    } catch (error) {
      dispatch(showFailure(error));
      return [];
    }
  };
}

/** For sounds that cannot be read. Ask the user first. */
export function deleteSamplesPermanently(
  serial: Serial,
  slots: readonly Slot[],
): Thunk {
  return toastingFailure(async (dispatch, _getState, { link, soundCache }) => {
    await link.exclusive(async files => {
      requireWritableUnit(link, serial);
      for (const slot of slots) {
        await files.deleteSample(slot);
      }
      await soundCache.list({ serial, files });
    });
    dispatch(showToast(`Deleted ${count(slots.length, 'sound')}.`));
  });
}

export function shareSamples(serial: Serial, slots: readonly Slot[]): Thunk {
  return toastingFailure((_dispatch, _getState, context) =>
    context.jobs.run(
      SHARE_SOUNDS_JOB,
      `Sharing ${count(slots.length, 'sound')}`,
      async job => {
        const fetched = await context.link.exclusive(files => {
          requireUnit(context.link, serial);
          return fetchSounds(
            context,
            { serial, files },
            slots,
            job.part(0, 0.9),
          );
        });
        await shareSounds(
          context,
          requireAllSounds(fetched),
          job.part(0.9, 1, 'Preparing files'),
        );
      },
    ),
  );
}
