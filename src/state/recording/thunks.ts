import { writeMidiFile } from '../../formats/midi/writeMidiFile';
import { assertPatternFits } from '../../music/bars/barLimits';
import type { Change } from '../../music/edits/edit';
import { ALL_PADS, mapNote } from '../../music/pads';
import type { Project } from '../../music/project';
import {
  buildMonitorChanges,
  isolateTake,
  planTake,
  type NoteTake,
  type TakeRequest,
} from '../../music/recording/take';
import { getScene, getScenePattern } from '../../music/scenes';
import type { ProjectHome } from '../../storage/ProjectStore';
import type { Unsubscribe } from '../../types/work';
import { saveMidiPattern } from '../../workflows/midi/midiFiles';
import { findUnitObstacle } from '../../workflows/preview/previewPlan';
import type { PreviewTarget } from '../../workflows/preview/PreviewState';
import { NoteRecorder } from '../../workflows/recording/NoteRecorder';
import { auditionNote, playPreview } from '../preview';
import { stagePlanned } from '../projects/planning';
import { projectChosen, selectChosenView } from '../projects/slice';
import type { SoundInfos } from '../sounds';
import type { Thunk } from '../store';
import { showFailure, showToast, toastingFailure } from '../toast';
import { toastDismissed } from '../toastSlice';

/** Feeds the unit's pads to `recorder`. The unit sends each pad's map note. */
function recordUnitPads(
  recorder: NoteRecorder,
  home: ProjectHome | null,
): Thunk<Unsubscribe> {
  return (dispatch, _getState, { link }) =>
    link.onEvent(event => {
      const pad =
        event.kind === 'note' &&
        ALL_PADS.find(id => mapNote(id) === event.pitch);
      if (!pad) {
        return;
      }
      if (event.velocity === 0) {
        recorder.releasePad(pad, event.at);
        return;
      }
      recorder.pressPad(pad, event.velocity, event.at);
      // A unit with another project open does not play this project's sound.
      if (findUnitObstacle(link.status(), home, false)) {
        dispatch(auditionNote({ pad, velocity: event.velocity }));
      }
    });
}

/** Plays `target` together with the take in progress, so that each pass is heard in the next. */
function monitorTake(
  recorder: NoteRecorder,
  project: Project,
  target: PreviewTarget,
): Thunk {
  return async (dispatch, _getState, { preview }) => {
    let { take } = recorder.getState();
    const getChanges = (): Change[] =>
      take ? buildMonitorChanges(project, take) : [];
    const playback = dispatch(
      playPreview({ ...target, unstagedChanges: getChanges() }),
    );
    const unsubscribe = recorder.onChange(() => {
      if (recorder.getState().take !== take) {
        take = recorder.getState().take;
        preview.updateRequest({ unstagedChanges: getChanges() });
      }
    });
    await playback;
    unsubscribe();
  };
}

/** Records into the chosen project and stages the take as one edit. Resolves with null if nothing was played. */
export function recordNotes(
  recorder: NoteRecorder,
  request: TakeRequest,
): Thunk<Promise<NoteTake | null>> {
  return async (dispatch, getState, { link }) => {
    const view = selectChosenView(getState());
    if (!view?.draft || recorder.getState().status !== 'idle') {
      return null;
    }
    const { id, home } = view.record;
    const project = view.draft.staged;
    const obstacle = findUnitObstacle(
      link.status(),
      home,
      getState().settings.playFromApp,
    );
    // A toast would cover the pads, and its Undo would change the project during the take.
    dispatch(toastDismissed());
    const unsubscribe = dispatch(recordUnitPads(recorder, home));
    try {
      const scene = getScene(project, request.sceneNumber);
      const pattern = getScenePattern(project, scene, request.group);
      assertPatternFits(pattern, request.group, scene.signature);
      const take = await recorder.recordTake(
        project,
        request,
        obstacle ? 'system' : 'sampler',
        target => dispatch(monitorTake(recorder, project, target)),
      );
      if (take.notes.length === 0) {
        return null;
      }
      // Plugging in another unit chooses one of its projects.
      if (getState().projects.chosen?.id !== id) {
        dispatch(projectChosen(view.record));
      }
      dispatch(stagePlanned(current => planTake(current, take)));
      return take;
    } catch (error) {
      dispatch(showFailure(error));
      return null;
    } finally {
      unsubscribe();
    }
  };
}

/** Stores `take` as a MIDI pattern with one track per pad of the chosen project. */
export function keepTakeAsPattern(
  take: NoteTake,
  name: string,
  sounds: SoundInfos,
): Thunk {
  return toastingFailure(async (dispatch, getState, context) => {
    const project = selectChosenView(getState())?.draft?.staged;
    if (!project) {
      return;
    }
    const bytes = writeMidiFile({
      title: name,
      project: isolateTake(project, take),
      passage: { kind: 'scene', scene: take.sceneNumber },
      sounds,
    });
    await saveMidiPattern(context, name, bytes);
    dispatch(showToast(`Kept “${name}” in Backups`));
  });
}
