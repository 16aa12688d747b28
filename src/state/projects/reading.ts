import type { UnitInfo } from '../../services/DeviceLink';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import { formatReopenAdvice } from '../../text/reopenAdvice';
import { toFailure, type Failure } from '../../types/errors';
import {
  readOtherProjects,
  readSavedProject,
  refreshProject,
} from '../../workflows/projects/reading';
import { describePadSounds } from '../../workflows/sounds/describePadSounds';
import { selectUnit } from '../connection/slice';
import { changeSettings } from '../settings';
import type { RootState, Thunk } from '../store';
import { showToast, toastingFailure } from '../toast';
import {
  choiceOfHome,
  projectChosen,
  readEnded,
  readStarted,
  type ProjectChoice,
} from './slice';

const DAMAGED: Failure = {
  code: 'damagedProject',
  message: 'This project on the unit cannot be read.',
};

export function readSoundNames(home: ProjectHome): Thunk {
  return async (_dispatch, _getState, context) => {
    const { staged } = context.drafts.current(idOfHome(home)).draft;
    // Without its names a pad shows its slot number, which is no reason for an error.
    await describePadSounds(context, home.serial, staged).catch(() => {});
  };
}

/** Shows the project as last read at once, then reads it again if its unit is here. */
export function chooseProject(choice: ProjectChoice): Thunk {
  return async (dispatch, getState, context) => {
    const { id, home } = choice;
    if (getState().projects.chosen?.id !== id) {
      dispatch(projectChosen(choice));
      dispatch(changeSettings({ lastProjectId: id }));
    }
    dispatch(readStarted(id));
    try {
      if (home && home.serial === selectUnit(getState())?.serial) {
        // The read replaces a lost file, or fails with the same error.
        await context.drafts.load(id).catch(() => {});
        const { saved } = await readSavedProject(context, home);
        await Promise.all([saved, dispatch(readSoundNames(home))]);
      } else {
        await context.drafts.load(id);
      }
      dispatch(readEnded({ id, failure: null }));
    } catch (error) {
      dispatch(readEnded({ id, failure: toFailure(error) }));
    }
  };
}

/** The user stays in their project, unless it belongs to another unit. Then unwritten edits come first. */
function projectToShow(
  { projects }: RootState,
  { serial, openProject }: UnitInfo,
): ProjectChoice {
  const { chosen, views } = projects;
  if (chosen && (chosen.home === null || chosen.home.serial === serial)) {
    return chosen;
  }
  const unwritten = Object.values(views).find(
    view => view?.record.home?.serial === serial && view.record.notWritten,
  );
  return unwritten?.record ?? choiceOfHome({ serial, number: openProject });
}

export function readConnectedUnit(unit: UnitInfo): Thunk {
  return async (dispatch, getState, context) => {
    const choice = projectToShow(getState(), unit);
    await dispatch(chooseProject(choice));
    // A project that could not be read here is read again, with its error shown, when it is chosen.
    const damaged = await readOtherProjects(
      context,
      unit.serial,
      choice.home?.number ?? null,
    ).catch(() => []);
    for (const number of damaged) {
      dispatch(
        readEnded({
          id: idOfHome({ serial: unit.serial, number }),
          failure: DAMAGED,
        }),
      );
    }
  };
}

export function refresh(home: ProjectHome): Thunk {
  return toastingFailure(async (dispatch, _getState, context) => {
    const id = idOfHome(home);
    const before = context.drafts.record(id)?.content;
    const leftShut = await context.jobs.run(
      'refresh',
      `Refreshing Project ${home.number}`,
      job => refreshProject(context, home, job),
    );
    dispatch(readEnded({ id, failure: null }));
    const changed = context.drafts.record(id)?.content !== before;
    const message = changed
      ? 'Brought in what changed on the unit'
      : 'Nothing has changed on the unit';
    dispatch(showToast(message + formatReopenAdvice(leftShut)));
    await dispatch(readSoundNames(home));
  });
}
