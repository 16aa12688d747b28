import { useCallback } from 'react';
import { changeSettings } from '../state/settings';
import type { Settings } from '../storage/SettingsStore';
import { useAppDispatch, useAppSelector } from './useStore';

export function useSettings(): [
  Settings,
  (changes: Partial<Settings>) => void,
] {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.settings);
  const change = useCallback(
    (changes: Partial<Settings>) => dispatch(changeSettings(changes)),
    [dispatch],
  );
  return [settings, change];
}
