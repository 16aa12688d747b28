import type { ReadableFile } from '../../services/FileStore';
import { count } from '../../text/quantities';
import { formatReopenSentence } from '../../text/reopenAdvice';
import { toFailure } from '../../types/errors';
import type { ProjectNumber, Slot } from '../../types/ids';
import { openAudioFile } from '../../workflows/samples/openAudioFile';
import {
  prepareUploads,
  type UploadInput,
} from '../../workflows/samples/prepareUploads';
import {
  listPendingUploads,
  type PendingUpload,
  type UploadQueue,
} from '../../workflows/samples/UploadQueue';
import {
  uploadSounds,
  type SoundUpload,
} from '../../workflows/samples/uploadSounds';
import { requireWritableUnit } from '../../workflows/unit/connectedUnit';
import { visitUnit } from '../../workflows/unit/visitUnit';
import { offerFirstBackup } from '../backups/backupOffer';
import { selectIsJobRunning } from '../jobs';
import type { Thunk } from '../store';
import { showToast, toastingFailure } from '../toast';

export const UPLOAD_JOB = 'upload';

/** Decodes `files` into the upload queue and opens its sheet. Nothing is written to the unit. */
export function queueFiles(files: readonly ReadableFile[]): Thunk {
  return (_dispatch, _getState, context) => {
    const inputs = files.map((file): UploadInput => ({
      title: file.name,
      openSource: options => openAudioFile(context.services, file, options),
    }));
    return prepareUploads(context, inputs);
  };
}

export function pickUploadFiles(firstSlot?: Slot): Thunk {
  return toastingFailure(
    async (dispatch, _getState, { services, uploadQueue }) => {
      const files = await services.documents.pick();
      if (files.length === 0) {
        return;
      }
      if (firstSlot !== undefined) {
        uploadQueue.updateState({ firstSlot });
      }
      await dispatch(queueFiles(files));
    },
  );
}

function requeueInterruptedItem(queue: UploadQueue): void {
  for (const { id, status } of queue.getState().items) {
    if (status.state === 'uploading') {
      queue.setStatus(id, {
        state: 'ready',
        sound: status.sound,
        attemptedSlot: status.slot,
      });
    }
  }
}

function formatBatchResult(
  queue: UploadQueue,
  batch: readonly PendingUpload[],
  closedProject: ProjectNumber | null,
): string {
  const ids = new Set(batch.map(({ id }) => id));
  const failedCount = listPendingUploads(queue.getState().items).filter(
    ({ id }) => ids.has(id),
  ).length;
  const sentences = [
    `Uploaded ${count(batch.length - failedCount, 'sound')}.`,
    failedCount > 0 && `${failedCount} could not be uploaded.`,
    formatReopenSentence(closedProject),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** Uploads every item that is ready. Those that an error interrupts stay in the queue. */
export function startUpload(): Thunk {
  return toastingFailure(async (dispatch, getState, context) => {
    const { jobs, link, uploadQueue } = context;
    const mayWrite = await dispatch(offerFirstBackup());
    const { items, firstSlot, format } = uploadQueue.getState();
    const batch = listPendingUploads(items);
    const isUploading = selectIsJobRunning(getState(), UPLOAD_JOB);
    if (!mayWrite || isUploading || batch.length === 0) {
      return;
    }
    const uploads = batch.map(({ id, sound, attemptedSlot }): SoundUpload => ({
      sound,
      attemptedSlot,
      onStatus: status => uploadQueue.setStatus(id, { ...status, sound }),
    }));
    uploadQueue.updateState({ failure: null });
    try {
      const { serial } = requireWritableUnit(link);
      const title = `Uploading ${count(batch.length, 'sound')}`;
      const { leftShut } = await jobs.run(UPLOAD_JOB, title, job =>
        visitUnit(context, serial, visit =>
          uploadSounds(context, visit, { uploads, firstSlot, format }, job),
        ),
      );
      dispatch(showToast(formatBatchResult(uploadQueue, batch, leftShut)));
    } catch (error) {
      requeueInterruptedItem(uploadQueue);
      uploadQueue.updateState({ failure: toFailure(error) });
      throw error;
    }
  });
}
