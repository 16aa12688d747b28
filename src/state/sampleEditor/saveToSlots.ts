import { formatSlot } from '../../music/backup';
import { FULL_QUALITY } from '../../music/samples/uploadFormat';
import type { StoredSound } from '../../storage/SoundStore';
import { count } from '../../text/quantities';
import { formatReopenSentence } from '../../text/reopenAdvice';
import { formatNames } from '../../text/sentences';
import { AppError } from '../../types/errors';
import type { Serial, Slot } from '../../types/ids';
import {
  uploadSounds,
  type SoundUpload,
} from '../../workflows/samples/uploadSounds';
import { visitUnit } from '../../workflows/unit/visitUnit';
import type { Thunk } from '../store';
import { showToast } from '../toast';
import type { SaveProgress } from './SaveRequest';

export const SAVE_SOUNDS_JOB = 'saveSounds';

function listRemainingUploads(
  sounds: readonly StoredSound[],
  { uploadStatuses }: SaveProgress,
): SoundUpload[] {
  return sounds.flatMap((sound, index): SoundUpload[] => {
    const previous = uploadStatuses[index];
    if (previous?.state === 'uploaded') {
      return [];
    }
    const attemptedSlot =
      previous?.state === 'uploading' ? previous.slot : previous?.attemptedSlot;
    return [
      {
        sound,
        attemptedSlot,
        onStatus: status => {
          uploadStatuses[index] = status;
        },
      },
    ];
  });
}

export function saveToSlots(
  serial: Serial,
  sounds: readonly StoredSound[],
  firstSlot: Slot,
  progress: SaveProgress,
): Thunk {
  return async (dispatch, _getState, context) => {
    const uploads = listRemainingUploads(sounds, progress);
    const { leftShut } = await context.jobs.run(
      SAVE_SOUNDS_JOB,
      `Uploading ${count(uploads.length, 'sound')}`,
      job =>
        visitUnit(context, serial, visit =>
          uploadSounds(
            context,
            visit,
            { uploads, firstSlot, format: FULL_QUALITY },
            job,
          ),
        ),
    );
    const statuses = Object.values(progress.uploadStatuses);
    const refusal = statuses.find(status => status?.state === 'refused');
    if (refusal) {
      throw new AppError(refusal.failure.code, refusal.failure.message);
    }
    const uploaded = statuses.filter(status => status?.state === 'uploaded');
    const slotNames = uploaded.map(({ slot }) => formatSlot(slot));
    const sentences = [
      `Saved to ${formatNames('slot', slotNames)}.`,
      uploaded.some(status => !status.hasAllSettings) &&
        'The sampler did not take all of the settings.',
      formatReopenSentence(leftShut),
    ];
    dispatch(showToast(sentences.filter(Boolean).join(' ')));
  };
}
