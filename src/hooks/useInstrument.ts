import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useSyncExternalStore } from 'react';
import { DEFAULT_CHANNEL } from '../music/chords/padReadiness';
import type { PressedKey } from '../workflows/play/Instrument';
import type { OutputStatus } from '../workflows/play/OutputMonitor';
import { useChordIntervals, usePlaySettings } from './usePlaySettings';
import { useTempoAndTonality, type PlayTarget } from './usePlayTarget';
import { useWorkflows } from './useWorkflows';

/** Activates the instrument while the screen is focused, and passes it the current settings. */
export function useInstrument(target: PlayTarget | null): void {
  const { instrument, link } = useWorkflows();
  const [{ isArpeggioEnabled, arpeggio, isHoldEnabled }] = usePlaySettings();
  const { tempo } = useTempoAndTonality(target);
  const intervals = useChordIntervals();
  const channel = target?.readiness?.channel ?? DEFAULT_CHANNEL;

  useLayoutEffect(() => {
    instrument.updateSettings({
      intervals,
      arpeggio: isArpeggioEnabled ? arpeggio : null,
      tempo,
      isHoldEnabled,
      channel,
    });
  }, [
    instrument,
    intervals,
    isArpeggioEnabled,
    arpeggio,
    tempo,
    isHoldEnabled,
    channel,
  ]);

  useFocusEffect(
    useCallback(() => {
      instrument.activate();
      // The unit does not report a project opened by hand. A failure shows in the link's status.
      link.info().catch(() => {});
      return () => instrument.deactivate();
    }, [instrument, link]),
  );
}

export function useSoundingKeys(): readonly PressedKey[] {
  const { instrument } = useWorkflows();
  return useSyncExternalStore(instrument.onChange, instrument.getSoundingKeys);
}

export function useLastKey(): PressedKey | null {
  const { instrument } = useWorkflows();
  return useSyncExternalStore(instrument.onChange, instrument.getLastKey);
}

export function useOutputStatus(): OutputStatus {
  const { monitor } = useWorkflows().instrument;
  return useSyncExternalStore(monitor.onChange, monitor.getStatus);
}
