import type { AuditionedNote } from '../workflows/preview/NoteAudition';
import type { PreviewTarget } from '../workflows/preview/PreviewState';
import { selectIsJobRunning } from './jobs';
import { COMMIT_JOB } from './projects/committing';
import { selectChosenView } from './projects/slice';
import { changeSettings } from './settings';
import type { Thunk } from './store';
import { toastingFailure } from './toast';

/** Previews the chosen project. Resolves when Preview stops. */
export function playPreview(target: PreviewTarget): Thunk {
  return toastingFailure(async (_dispatch, getState, context) => {
    const view = selectChosenView(getState());
    // A commit's progress replaces the Stop button.
    const isCommitting = selectIsJobRunning(getState(), COMMIT_JOB);
    if (view?.draft && !isCommitting) {
      const { playFromApp } = getState().settings;
      context.noteAudition.stop();
      await context.preview.play({
        ...target,
        projectId: view.record.id,
        playFromApp,
      });
    }
  });
}

export function auditionNote(note: AuditionedNote): Thunk {
  return toastingFailure(async (_dispatch, getState, { noteAudition }) => {
    const view = selectChosenView(getState());
    if (view?.draft) {
      const { playFromApp } = getState().settings;
      await noteAudition.play(view.record.id, note, playFromApp);
    }
  });
}

/** Stores the preference and applies it to a running Preview. */
export function setPlayFromApp(playFromApp: boolean): Thunk {
  return (dispatch, _getState, { preview }) => {
    preview.updateRequest({ playFromApp });
    return dispatch(changeSettings({ playFromApp }));
  };
}

/** Moves a running preview to the current output, which a seek reopens. */
function reopenPreviewOutput(): Thunk<void> {
  return (_dispatch, _getState, { preview, services }) => {
    const tick = preview.getTickAtTime(services.clock.now());
    if (tick !== null) {
      preview.seek(tick);
    }
  };
}

export function requestSamplerOutput(): Thunk {
  return toastingFailure(async (dispatch, _getState, { services }) => {
    await services.audioOutput.requestDeviceAccess?.();
    dispatch(reopenPreviewOutput());
  });
}

/** A null `speakerId` selects the system's output. */
export function setSpeaker(speakerId: string | null): Thunk {
  return (dispatch, _getState, { services }) => {
    services.audioOutput.speakerSelector?.selectSpeaker(speakerId);
    dispatch(reopenPreviewOutput());
    return dispatch(changeSettings({ speakerId }));
  };
}
