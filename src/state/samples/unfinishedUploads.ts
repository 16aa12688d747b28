import { formatSlot } from '../../music/backup';
import { formatNames } from '../../text/sentences';
import { AppError } from '../../types/errors';
import type { Serial, Slot } from '../../types/ids';
import { finishUploads } from '../../workflows/samples/finishUploads';
import type { Thunk } from '../store';
import { showToast, toastingFailure } from '../toast';

function formatSounds(slots: readonly Slot[]): string {
  return formatNames('sound', slots.map(formatSlot));
}

/** Sends nothing to unit `serial` unless an upload to it was interrupted. */
export function recoverUploads(serial: Serial): Thunk {
  return toastingFailure(async (dispatch, _getState, context) => {
    if (context.units.get(serial).unfinishedUploads.length === 0) {
      return;
    }
    const { finishedSlots, failedSlots } = await context.jobs.run(
      'recoverUploads',
      'Finishing an upload',
      job =>
        context.link.exclusive(files =>
          finishUploads(context, files, serial, job),
        ),
    );
    if (failedSlots.length > 0) {
      throw new AppError(
        'notVerified',
        `An upload was interrupted, and ${formatSounds(failedSlots)} may lack some settings. Delete and upload again to be sure.`,
      );
    }
    if (finishedSlots.length > 0) {
      dispatch(showToast(`Finished uploading ${formatSounds(finishedSlots)}.`));
    }
  });
}
