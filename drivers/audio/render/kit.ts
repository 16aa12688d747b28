import { isSupertone } from '../../../src/music/pads';
import type { Pad } from '../../../src/music/project';
import type { RenderContent } from '../../../src/services/AudioEngine';
import type { Group } from '../../../src/types/ids';
import type { Caches } from '../caches';
import { Instrument } from '../voices/Instrument';
import { padForPlainTone, PLAIN_TONE } from '../voices/plainTone';
import type { RenderPlan } from './course';

export interface KitPad {
  /** Null for a pad that makes no sound here. It may still choke others. */
  instrument: Instrument | null;
  inMuteGroup: boolean;
  isHeard: boolean;
}

/** A group's twelve pads. Those that are as before keep their instrument, and so their caches. */
export function buildKit(
  group: Group,
  { project, sounds, pads }: RenderContent,
  plan: RenderPlan,
  caches: Caches,
  before: readonly KitPad[],
): KitPad[] {
  function instrumentFor(stored: Pad, index: number): Instrument | null {
    const isPlain = isSupertone(stored) && plan.plainSupertone;
    const pad = isPlain ? padForPlainTone(stored) : stored;
    const sound = isPlain ? PLAIN_TONE : sounds.get(pad.slot);
    const old = before[index]?.instrument;
    if (!sound) {
      return null;
    }
    return old?.plays(pad, sound)
      ? old
      : new Instrument(pad, sound, plan.sampleRate, caches);
  }

  return project.pads[group].map((pad, index) => ({
    instrument: instrumentFor(pad, index),
    inMuteGroup: pad.inMuteGroup && pad.slot > 0,
    isHeard: pads.some(id => id.group === group && id.pad === index + 1),
  }));
}
