import type { FrameRange } from '../frameRange';
import type { Pad } from '../project';
import { framesOf, type SoundInfo } from '../sound';

/** The frames that the pad plays. A trim length of 0 plays to the sound's end. */
export function getTrimRange(pad: Pad, info: SoundInfo): FrameRange {
  const frameCount = framesOf(info);
  const from = Math.min(pad.trimStart, frameCount);
  return {
    from,
    to: Math.min(frameCount, from + (pad.trimLength || frameCount)),
  };
}
