import { hasPad, isSupertone } from '../../../src/music/pads';
import type { Pad } from '../../../src/music/project';
import type { RenderContent } from '../../../src/services/AudioEngine';
import type { Group } from '../../../src/types/ids';
import type { Caches } from '../caches';
import { Instrument } from '../voices/Instrument';
import { buildPlainTonePad, PLAIN_TONE } from '../voices/plainTone';
import type { RenderPlan } from './timing';

export interface PadState {
  /** Null if the pad's sound is unavailable. Such a pad still chokes others. */
  instrument: Instrument | null;
  inMuteGroup: boolean;
  isAudible: boolean;
}

/** An unchanged pad reuses its instrument from `previousStates`, which keeps its cache entries valid. */
export function buildPadStates(
  group: Group,
  { project, sounds, pads }: RenderContent,
  plan: RenderPlan,
  caches: Caches,
  previousStates: readonly PadState[],
): PadState[] {
  function getInstrument(stored: Pad, index: number): Instrument | null {
    const isPlain = isSupertone(stored) && plan.plainSupertone;
    const pad = isPlain ? buildPlainTonePad(stored) : stored;
    const sound = isPlain ? PLAIN_TONE : sounds.get(pad.slot);
    const old = previousStates[index]?.instrument;
    if (!sound) {
      return null;
    }
    return old?.isSameAs(pad, sound)
      ? old
      : new Instrument(pad, sound, plan.sampleRate, caches);
  }

  return project.pads[group].map((pad, index) => ({
    instrument: getInstrument(pad, index),
    inMuteGroup: pad.inMuteGroup && pad.slot > 0,
    isAudible: hasPad(pads, { group, pad: index + 1 }),
  }));
}
