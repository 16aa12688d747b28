import { useEffect } from 'react';
import { useAppSelector } from './useStore';
import { useWorkflows } from './useWorkflows';
import { padName } from '../music/pads';
import { selectUnit } from '../state/connection/slice';
import type { ProjectHome } from '../storage/ProjectStore';
import type { PadId } from '../types/ids';
import type { Unsubscribe } from '../types/work';
import { refreshPads } from '../workflows/pads/storedPads';

/** A knob on the unit sends an event for every step. */
const REFRESH_DEBOUNCE_MS = 300;

/** Follows the pad that is pressed on the unit, and re-reads pads that are changed there. */
export function useUnitPadEvents(
  home: ProjectHome | null,
  onPadPressed?: (pad: PadId) => void,
): void {
  const context = useWorkflows();
  const isConnected = useAppSelector(
    state => selectUnit(state)?.serial === home?.serial,
  );

  useEffect(() => {
    if (!home || !isConnected) {
      return;
    }
    const changedPads = new Map<string, PadId>();
    let cancelRefresh: Unsubscribe | undefined;

    const refreshChangedPads = (): void => {
      // After a failure the pads are stale only until the project is next read.
      refreshPads(context, home, [...changedPads.values()]).catch(() => {});
      changedPads.clear();
    };

    return context.link.onEvent(event => {
      if (!('pad' in event) || event.project !== home.number) {
        return;
      }
      if (event.kind === 'padPressed') {
        onPadPressed?.(event.pad);
      } else {
        changedPads.set(padName(event.pad), event.pad);
        cancelRefresh?.();
        cancelRefresh = context.services.clock.after(
          REFRESH_DEBOUNCE_MS,
          refreshChangedPads,
        );
      }
    });
  }, [context, home, isConnected, onPadPressed]);
}
