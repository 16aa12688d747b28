import { useSyncExternalStore } from 'react';
import { useWorkflows } from '../../hooks/useWorkflows';
import type { SoundInfo } from '../../music/sound';
import type { Slot } from '../../types/ids';
import type { PadBank } from './PadBank';

/** The name and format of the sound in `slot`, on a unit or in the app. Other slots do not render the caller. */
export function usePadSoundInfo(
  owner: PadBank['owner'],
  slot: Slot,
): SoundInfo | undefined {
  const { soundCache } = useWorkflows();
  return useSyncExternalStore(soundCache.onChange, () =>
    owner.home
      ? soundCache.lastSeen(owner.home.serial, slot)?.info
      : owner.sounds.find(sound => sound.slot === slot)?.info,
  );
}
