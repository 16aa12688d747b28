import type { Pad } from '../../../src/music/project';
import type { Frames, Hertz } from '../../../src/types/units';
import { Line } from '../Line';
import {
  attackSeconds,
  envelopeUnderFader,
  LONGEST_ENVELOPE,
  oneShotFadeSeconds,
  releaseSeconds,
} from '../response';
import type { Strike } from './Instrument';

/** A note's level by its age, if it is held for `held` frames. */
export function envelopeOf(
  pad: Pad,
  strike: Strike,
  held: Frames,
  sampleRate: Hertz,
): Line {
  const attack = envelopeUnderFader(pad.attack, strike.attackFader);
  const release = envelopeUnderFader(pad.release, strike.releaseFader);
  const rise = attackSeconds(attack) * sampleRate;
  const envelope = new Line(0);
  // Rising from just before the note makes its very first frame sound.
  envelope.rampTo(1, -1, rise);
  if (release >= LONGEST_ENVELOPE) {
    return envelope;
  }
  if (pad.playMode === 'oneshot') {
    // The fade runs from the note's start, and takes over where it meets the attack.
    const fall = oneShotFadeSeconds(release) * sampleRate;
    const meeting = Math.round((rise * fall) / (rise + fall));
    envelope.rampTo(0, meeting, fall - meeting);
  } else {
    envelope.rampTo(0, held, releaseSeconds(release) * sampleRate);
  }
  return envelope;
}

export function silentFrom(envelope: Line): Frames {
  return envelope.target === 0 ? envelope.restsFrom : Infinity;
}
