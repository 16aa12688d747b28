import AudioLines from 'lucide-react-native/icons/audio-lines';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Rows4 from 'lucide-react-native/icons/rows-4';
import type { IconShape } from '../../components/Icon';
import type { BounceTarget } from '../../storage/BounceRecord';

export const TARGET_ICONS: Record<BounceTarget, IconShape> = {
  pads: Grid3x3,
  groups: Rows4,
  stereo: AudioLines,
};
