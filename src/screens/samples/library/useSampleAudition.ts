import { useCallback } from 'react';
import { usePlayer } from '../../../hooks/usePlayer';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { auditionOnUnit } from '../../../state/samples/library';
import type { Slot } from '../../../types/ids';
import { loadUnitSound } from '../../../workflows/samples/loadUnitSound';
import type { SampleLibrary } from './useSampleLibrary';

export function getPlaybackId(slot: Slot): string {
  return `samples/${slot}`;
}

/** Plays a slot on the connected unit, which needs no download, or else in the app. */
export function useSampleAudition({
  serial,
  isConnected,
}: SampleLibrary): (slot: Slot) => void {
  const context = useWorkflows();
  const dispatch = useAppDispatch();
  const player = usePlayer();
  const playFromApp = useAppSelector(state => state.settings.playFromApp);
  const playsOnUnit = isConnected && !playFromApp;
  return useCallback(
    slot => {
      if (playsOnUnit) {
        player.stop();
        dispatch(auditionOnUnit(slot));
      } else if (serial) {
        player.play(getPlaybackId(slot), async options => ({
          kind: 'sound',
          sound: await loadUnitSound(context, serial, slot, options),
        }));
      }
    },
    [context, dispatch, player, playsOnUnit, serial],
  );
}
