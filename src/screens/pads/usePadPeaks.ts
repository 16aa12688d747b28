import { useSoundPeaks } from '../../hooks/useSoundPeaks';
import { useUnitSoundPeaks } from '../../hooks/useUnitSoundPeaks';
import type { Slot } from '../../types/ids';
import type { PadBank } from './PadBank';

/** The thumbnail of the sound in `slot`, on a unit or in the app. */
export function usePadPeaks(owner: PadBank['owner'], slot: Slot): Float32Array {
  const unitPeaks = useUnitSoundPeaks(owner.home?.serial, slot);
  const storedPeaks = useSoundPeaks(
    owner.sounds.find(sound => sound.slot === slot),
  );
  return owner.home ? unitPeaks : storedPeaks;
}
