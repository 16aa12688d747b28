import { formatSlot } from '../../music/backup';
import { getTrimRange } from '../../music/padEdits/trimRange';
import { getPadSoundName, padAt } from '../../music/pads';
import type { Pad } from '../../music/project';
import type { SoundInfo } from '../../music/sound';
import { formatSeconds } from '../../text/quantities';
import type { PadId } from '../../types/ids';
import type { PadBank } from './PadBank';

/** Such as "0.36s". Undefined for a pad without a known sound. */
export function formatPadLength(
  pad: Pad,
  info: SoundInfo | undefined,
): string | undefined {
  if (!info) {
    return undefined;
  }
  const { from, to } = getTrimRange(pad, info);
  return formatSeconds((to - from) / info.sampleRate);
}

export function formatSoundName(pad: Pad, info: SoundInfo | undefined): string {
  return getPadSoundName(pad, { [pad.slot]: info }) || formatSlot(pad.slot);
}

export function getBankSoundName(bank: PadBank, id: PadId): string {
  const pad = padAt(bank.project, id);
  return formatSoundName(pad, bank.soundInfos[pad.slot]);
}
