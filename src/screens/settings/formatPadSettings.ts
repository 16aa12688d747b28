import type { DefaultPadSettings } from '../../music/samples/defaultPadSettings';
import { formatPan, PLAY_MODE_LABELS } from '../pads/fields/padFieldText';

export function formatPadSettings({
  playMode,
  volume,
  pan,
}: DefaultPadSettings): string {
  return `${PLAY_MODE_LABELS[playMode]} · Volume ${volume} · Pan ${formatPan(pan)}`;
}
