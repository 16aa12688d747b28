import { useSyncExternalStore } from 'react';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { hasPad } from '../../../music/pads';
import type { ProjectHome } from '../../../storage/ProjectStore';
import type { PadId } from '../../../types/ids';
import {
  listEffectPads,
  PAD_EFFECTS,
  type PadEffect,
} from '../../../workflows/pads/padEffects';

/** The effects that are on for every one of `pads`. */
export function useActiveEffects(
  home: ProjectHome | null,
  pads: readonly PadId[],
): PadEffect[] {
  const { padOverrides } = useWorkflows();
  const isActive = (effect: PadEffect): boolean =>
    home !== null &&
    pads.length > 0 &&
    pads.every(pad => hasPad(listEffectPads(padOverrides, home, effect), pad));
  // A string, because snapshots are compared by identity.
  const snapshot = useSyncExternalStore(padOverrides.onChange, () =>
    PAD_EFFECTS.filter(isActive).join(),
  );
  return PAD_EFFECTS.filter(effect => snapshot.includes(effect));
}
