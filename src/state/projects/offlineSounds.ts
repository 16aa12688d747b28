import { slotsUsed } from '../../music/pads';
import type { ProjectId } from '../../storage/ProjectStore';
import { count } from '../../text/quantities';
import type { Thunk } from '../store';
import { showToast, toastingFailure } from '../toast';

const FETCH_SOUNDS_JOB = 'fetchSounds';

/** Fetches the sounds on the pads of a unit's project, so that it stays audible without the unit. */
export function fetchProjectSounds(id: ProjectId): Thunk {
  return toastingFailure(
    async (dispatch, _getState, { drafts, jobs, projectSounds }) => {
      const { record, draft } = drafts.current(id);
      const sounds = await jobs.run(
        FETCH_SOUNDS_JOB,
        'Fetching the project’s sounds',
        job => projectSounds.load(record, slotsUsed(draft.staged), job),
      );
      dispatch(
        showToast(
          `${count(sounds.size, 'sound')} can now be played without the unit`,
        ),
      );
    },
  );
}
