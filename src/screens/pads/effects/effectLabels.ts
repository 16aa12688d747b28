import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Rewind from 'lucide-react-native/icons/rewind';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { IconShape } from '../../../components/Icon';
import type { PadEffect } from '../../../workflows/pads/padEffects';

export const EFFECT_LABELS: Record<
  PadEffect,
  { action: string; state: string; icon: IconShape }
> = {
  mute: { action: 'Mute', state: 'muted', icon: VolumeX },
  pitchUp: { action: 'Pitch up', state: 'pitched up', icon: ChevronsUp },
  pitchDown: {
    action: 'Pitch down',
    state: 'pitched down',
    icon: ChevronsDown,
  },
  reverse: { action: 'Reverse', state: 'reversed', icon: Rewind },
};
