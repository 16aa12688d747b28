import {
  getAttackSeconds,
  getOneShotFadeSeconds,
  getReleaseSeconds,
  MAX_ENVELOPE_VALUE,
} from '../../../src/music/envelopeTimes';
import type { Pad } from '../../../src/music/project';
import type { Frames, Hertz } from '../../../src/types/units';
import { RampedValue } from '../RampedValue';
import { applyEnvelopeFader } from '../response';
import type { NoteOn } from './Instrument';

/** The gain by age of a note that is held for `heldFrames`. */
export function buildEnvelope(
  pad: Pad,
  noteOn: NoteOn,
  heldFrames: Frames,
  sampleRate: Hertz,
): RampedValue {
  const attack = applyEnvelopeFader(pad.attack, noteOn.attackFader);
  const release = applyEnvelopeFader(pad.release, noteOn.releaseFader);
  const attackFrames = getAttackSeconds(attack) * sampleRate;
  const envelope = new RampedValue(0);
  // Starting at -1 makes the note's first frame non-zero.
  envelope.rampTo(1, -1, attackFrames);
  if (release >= MAX_ENVELOPE_VALUE) {
    return envelope;
  }
  if (pad.playMode === 'oneshot') {
    // The fade starts with the note, and applies from its intersection with the attack ramp.
    const fadeFrames = getOneShotFadeSeconds(release) * sampleRate;
    const intersection = Math.round(
      (attackFrames * fadeFrames) / (attackFrames + fadeFrames),
    );
    envelope.rampTo(0, intersection, fadeFrames - intersection);
  } else {
    envelope.rampTo(0, heldFrames, getReleaseSeconds(release) * sampleRate);
  }
  return envelope;
}

export function getEnvelopeEnd(envelope: RampedValue): Frames {
  return envelope.target === 0 ? envelope.settledFrame : Infinity;
}
