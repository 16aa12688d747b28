import { padAt } from '../../music/pads';
import type { PlaySettings } from '../../music/playSettings';
import type { Pad } from '../../music/project';
import type { PadSetupRecord } from '../../storage/PadSetupStore';
import {
  readPlaySettings,
  writePlaySettings,
} from '../../storage/PlaySettingsStore';
import {
  idOfHome,
  type ProjectHome,
  type ProjectId,
} from '../../storage/ProjectStore';
import type { PadId } from '../../types/ids';
import { refreshPads } from '../../workflows/pads/storedPads';
import {
  buildSetupRecord,
  findActiveSetup,
} from '../../workflows/play/padSetups';
import { changeUnitPads } from '../pads/changeUnitPads';
import type { Thunk } from '../store';
import { toastingFailure } from '../toast';
import { playSettingsChanged } from './slice';

export function loadPlaySettings(): Thunk {
  return async (dispatch, _getState, { records }) => {
    dispatch(playSettingsChanged((await readPlaySettings(records)) ?? {}));
  };
}

/** Applies `changes` synchronously, then stores them. */
export function changePlaySettings(changes: Partial<PlaySettings>): Thunk {
  return toastingFailure(async (dispatch, getState, { records }) => {
    const previousSettings = getState().play.settings;
    dispatch(playSettingsChanged(changes));
    const { settings } = getState().play;
    if (settings !== previousSettings) {
      await writePlaySettings(records, settings);
    }
  });
}

/** Downloads nothing, because the keys would have to wait for that transfer. */
export function auditionPlayPad(projectId: ProjectId, pad: PadId): Thunk {
  return toastingFailure((_dispatch, _getState, { noteAudition }) =>
    noteAudition.play(projectId, { pad, isCacheOnly: true }, false),
  );
}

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
  return toastingFailure(async (dispatch, _getState, context) => {
    const { drafts, padSetups } = context;
    // The pad may have been edited on the unit since its project was read.
    await refreshPads(context, home, [pad]);
    const { stored } = drafts.current(idOfHome(home)).draft;
    const setups = padSetups.listRecords();
    const address = { home, pad };
    const currentPad = padAt(stored, pad);
    const setup = buildSetupRecord(setups, address, currentPad, changes);
    // Stored first, since an interrupted write may still change the pad. An earlier set-up stays active either way.
    const { expectedFields } =
      findActiveSetup(setups, address, currentPad) ?? setup;
    await padSetups.saveRecord({ ...setup, expectedFields });
    await dispatch(writePadFields(home, pad, changes));
    await padSetups.saveRecord(setup);
    await dispatch(changePlaySettings({ pad }));
  });
}

export function undoPadSetup({
  id,
  home,
  pad,
  previousFields,
}: PadSetupRecord): Thunk {
  return toastingFailure(async (dispatch, _getState, { padSetups }) => {
    await dispatch(writePadFields(home, pad, previousFields));
    await padSetups.removeRecord(id);
  });
}
