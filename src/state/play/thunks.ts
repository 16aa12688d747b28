import { listFields, pickFields } from '../../music/padEdits/padUpdates';
import { padAt } from '../../music/pads';
import type { Pad } from '../../music/project';
import { idOfHome, type ProjectHome } from '../../storage/ProjectStore';
import type { PadId } from '../../types/ids';
import { changeUnitPads } from '../pads/changeUnitPads';
import type { Thunk } from '../store';
import { toastingFailure } from '../toast';
import { playChanged, type PadSetup } from './slice';

function writePadFields(
  home: ProjectHome,
  pad: PadId,
  changes: Partial<Pad>,
): Thunk {
  return (dispatch, _getState, { instrument }) => {
    // A Supertone pad must not be changed while it sounds.
    instrument.releaseAllKeys();
    return dispatch(
      changeUnitPads(home, { kind: 'settings', updates: [{ pad, changes }] }),
    );
  };
}

/** Writes `changes` from `planPadSetup`, and keeps the previous values for `undoPadSetup`. */
export function setUpPad(
  home: ProjectHome,
  pad: PadId,
  changes: Partial<Pad>,
): Thunk {
  return toastingFailure(async (dispatch, _getState, { drafts }) => {
    const { stored } = drafts.current(idOfHome(home)).draft;
    const previous = pickFields(padAt(stored, pad), listFields(changes));
    await dispatch(writePadFields(home, pad, changes));
    dispatch(playChanged({ pad, lastSetup: { home, pad, previous } }));
  });
}

export function undoPadSetup({ home, pad, previous }: PadSetup): Thunk {
  return toastingFailure(async dispatch => {
    await dispatch(writePadFields(home, pad, previous));
    dispatch(playChanged({ lastSetup: null }));
  });
}
