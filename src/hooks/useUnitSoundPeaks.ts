import { useEffect, useState, useSyncExternalStore } from 'react';
import { getFingerprintKey } from '../music/sound';
import { selectUnit } from '../state/connection/slice';
import type { Serial, Slot } from '../types/ids';
import { useSoundPeaks } from './useSoundPeaks';
import { useAppSelector } from './useStore';
import { useWorkflows } from './useWorkflows';

/**
 * Peaks for `Waveform` of the sound last seen in a unit's slot: from its audio if the app holds
 * that, otherwise from a stored or downloaded thumbnail. Empty until they are available.
 */
export function useUnitSoundPeaks(
  serial: Serial | undefined,
  slot: Slot,
): Float32Array {
  const { soundCache, unitThumbnails } = useWorkflows();
  const sound = useSyncExternalStore(soundCache.onChange, () =>
    serial === undefined ? null : soundCache.lastSeen(serial, slot),
  );
  const isConnected = useAppSelector(
    state => selectUnit(state)?.serial === serial,
  );
  const audioPeaks = useSoundPeaks(sound);
  const [loaded, setLoaded] = useState<{
    key: string;
    peaks: Float32Array;
  } | null>(null);
  const key = sound ? getFingerprintKey(sound.info) : '';
  const thumbnail =
    loaded?.key === key ? loaded.peaks : unitThumbnails.getCachedPeaks(key);

  useEffect(() => {
    if (!sound || sound.content || thumbnail) {
      return;
    }
    const controller = new AbortController();
    unitThumbnails.loadPeaks(sound, controller.signal).then(
      peaks => setLoaded({ key, peaks }),
      // The sound is drawn flat, and a change of `isConnected` retries.
      () => {},
    );
    return () => controller.abort();
  }, [isConnected, key, sound, thumbnail, unitThumbnails]);

  return thumbnail ?? audioPeaks;
}
