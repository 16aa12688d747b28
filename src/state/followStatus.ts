import type { LinkStatus } from '../services/DeviceLink';
import { selectUnit, statusChanged } from './connection/slice';
import { readConnectedUnit } from './projects/reading';
import { recoverUploads } from './samples/unfinishedUploads';
import { changeSettings } from './settings';
import type { Thunk } from './store';

/** Mirrors the link, and reads a unit that has just arrived, by Connect or by being plugged in. */
export function followStatus(status: LinkStatus): Thunk {
  return async (dispatch, getState) => {
    const previous = selectUnit(getState());
    dispatch(statusChanged(status));
    if (
      status.state !== 'connected' ||
      status.unit.serial === previous?.serial
    ) {
      return;
    }
    const lastModel = status.unit.model ?? getState().settings.lastModel;
    await Promise.all([
      dispatch(changeSettings({ connectAtStart: true, lastModel })),
      // Confirming a restart makes a new connection.
      !status.restart && dispatch(recoverUploads(status.unit.serial)),
      dispatch(readConnectedUnit(status.unit)),
    ]);
  };
}
