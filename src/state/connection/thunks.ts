import type { LinkStatus } from '../../services/DeviceLink';
import type { Serial } from '../../types/ids';
import { readConnectedUnit } from '../projects/reading';
import { changeSettings } from '../settings';
import type { Thunk } from '../store';
import { selectUnit, statusChanged } from './slice';

export function connect(serial?: Serial): Thunk {
  return async (_dispatch, _getState, { link }) => {
    await link.connect(serial);
  };
}

export function disconnect(): Thunk {
  return async (dispatch, _getState, { jobs, link, padOverrides }) => {
    // A running job holds the link. The next connection then restores the pads.
    if (!jobs.isBusy()) {
      await padOverrides.clearAllLayers();
    }
    await Promise.all([
      link.disconnect(),
      dispatch(changeSettings({ connectAtStart: false })),
    ]);
  };
}

export function confirmRestart(): Thunk {
  return async (_dispatch, _getState, { link }) => {
    await link.confirmRestart();
  };
}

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
