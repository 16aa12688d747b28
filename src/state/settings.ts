import type { Settings } from '../storage/SettingsStore';
import type { Model } from '../types/ids';
import { settingsChanged } from './settingsSlice';
import type { RootState, Thunk } from './store';
import { toastingFailure } from './toast';

export function changeSettings(changes: Partial<Settings>): Thunk {
  return toastingFailure(async (dispatch, _getState, { settings }) => {
    dispatch(settingsChanged(changes));
    await settings.update(changes);
  });
}

/** Connecting a unit sets `lastModel`, so the theme follows it and stays after it has gone. */
export function selectThemeModel({ settings }: RootState): Model {
  return settings.themeOverride ?? settings.lastModel ?? 'ep133';
}

/** A null `audioInputId` selects the device automatically. */
export function setAudioInput(audioInputId: string | null): Thunk {
  return async (dispatch, _getState, { inputMonitor }) => {
    await Promise.all([
      dispatch(changeSettings({ audioInputId })),
      inputMonitor.selectDevice(audioInputId),
    ]);
  };
}
