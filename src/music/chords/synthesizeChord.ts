import type { Hertz, MidiPitch, Seconds } from '../../types/units';
import { synthesizeHit } from '../synthesizeHit';
import { OCTAVE } from './chords';

const A4_PITCH: MidiPitch = 69;
const A4_FREQUENCY: Hertz = 440;
const PEAK = 0.7;

/** One decaying sine for each of `pitches`. The mix stays within ±`PEAK`. */
export function synthesizeChord(
  pitches: readonly MidiPitch[],
  duration: Seconds,
  sampleRate: Hertz,
): Float32Array {
  const mix = new Float32Array(Math.round(duration * sampleRate));
  const peak = PEAK / pitches.length;
  for (const pitch of pitches) {
    const frequency = A4_FREQUENCY * 2 ** ((pitch - A4_PITCH) / OCTAVE);
    const tone = synthesizeHit(
      { frequency, pitchSweep: 0, noiseMix: 0, duration, peak },
      sampleRate,
    );
    tone.forEach((sample, index) => {
      mix[index] += sample;
    });
  }
  return mix;
}
