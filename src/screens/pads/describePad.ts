import { formatSlot } from '../../music/backup';
import { getPadSoundName, padAt } from '../../music/pads';
import type { Pad } from '../../music/project';
import { framesOf, type SoundInfo } from '../../music/sound';
import { formatSeconds } from '../../text/quantities';
import type { PadId } from '../../types/ids';
import type { FrameRange } from '../../workflows/playback/Playable';
import type { PadBank } from './PadBank';

/** The frames that the pad plays. A trim length of 0 plays to the sound's end. */
export function getTrimRange(pad: Pad, info: SoundInfo): FrameRange {
  const frameCount = framesOf(info);
  const from = Math.min(pad.trimStart, frameCount);
  return {
    from,
    to: Math.min(frameCount, from + (pad.trimLength || frameCount)),
  };
}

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
