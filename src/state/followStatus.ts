import type { LinkStatus } from '../services/DeviceLink';
import { selectUnit, statusChanged } from './connection/slice';
import { readConnectedUnit } from './projects/reading';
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
      dispatch(readConnectedUnit(status.unit)),
    ]);
  };
}
