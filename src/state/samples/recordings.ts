import type { RecordingRecord } from '../../storage/RecordingStore';
import { prepareUploads } from '../../workflows/samples/prepareUploads';
import { openRecording } from '../../workflows/samples/recordings';
import { renameStoredSound } from '../../workflows/samples/renameStoredSound';
import { saveInterruptedRecordings } from '../../workflows/samples/saveRecording';
import { shareSounds } from '../../workflows/samples/shareSounds';
import { offerUndo } from '../offerUndo';
import type { Thunk } from '../store';
import { showToast, toastingFailure } from '../toast';
import { SHARE_SOUNDS_JOB } from './library';

export function recoverRecordings(): Thunk {
  return toastingFailure(async (dispatch, _getState, context) => {
    for (const { sound } of await saveInterruptedRecordings(context)) {
      dispatch(
        showToast(
          `An interrupted recording was saved in Samples as “${sound.info.name}”.`,
        ),
      );
    }
  });
}

export function queueRecording(recording: RecordingRecord): Thunk {
  return (_dispatch, _getState, context) =>
    prepareUploads(context, [
      {
        title: recording.sound.info.name,
        openSource: () => openRecording(context, recording),
      },
    ]);
}

/** Rejects with an `AppError`. */
export function renameRecording(id: string, name: string): Thunk {
  return (_dispatch, _getState, { recordings }) =>
    recordings.updateRecord(id, recording => ({
      ...recording,
      sound: renameStoredSound(recording.sound, name),
    }));
}

export function shareRecording({ sound }: RecordingRecord): Thunk {
  return toastingFailure((_dispatch, _getState, context) =>
    context.jobs.run(SHARE_SOUNDS_JOB, 'Sharing a recording', job =>
      shareSounds(context, [sound], job),
    ),
  );
}

export function deleteRecording(recording: RecordingRecord): Thunk {
  return toastingFailure(async (dispatch, _getState, { recordings }) => {
    const { info, content } = recording.sound;
    await recordings.removeRecord(recording.id);
    dispatch(
      offerUndo(`Deleted “${info.name}”.`, [content], () =>
        recordings.saveRecord(recording),
      ),
    );
  });
}
