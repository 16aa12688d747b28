import type { Serial } from '../../types/ids';
import { changeSettings } from '../settings';
import type { Thunk } from '../store';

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
