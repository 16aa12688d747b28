import { useMemo } from 'react';
import { useSoundPeaks } from '../../hooks/useSoundPeaks';
import { useUnitSoundPeaks } from '../../hooks/useUnitSoundPeaks';
import { getTrimRange } from '../../music/padEdits/trimRange';
import { cropPeaks } from '../../music/peaks';
import type { Pad } from '../../music/project';
import { framesOf, type SoundInfo } from '../../music/sound';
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

/** The part of the thumbnail that `pad` plays. `info` describes the pad's sound. */
export function useTrimmedPadPeaks(
  owner: PadBank['owner'],
  pad: Pad,
  info: SoundInfo | undefined,
): Float32Array {
  const peaks = usePadPeaks(owner, pad.slot);
  return useMemo(
    () =>
      info ? cropPeaks(peaks, getTrimRange(pad, info), framesOf(info)) : peaks,
    [info, pad, peaks],
  );
}
