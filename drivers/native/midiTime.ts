import type { Clock } from '../../src/services/Clock';
import type { Milliseconds } from '../../src/types/units';

const TOLERANCE: Milliseconds = 1;

/**
 * Tells how far the MIDI clock is ahead of the app's. They can part while the phone sleeps, so
 * it looks each time. It keeps its answer while that still fits, because a fresh one would
 * jitter, and could put a note's end after the next note's start at the same moment.
 */
export function trackClockOffset(
  readMidiClock: () => Milliseconds,
  clock: Clock,
): () => Milliseconds {
  let offset = Infinity;
  return () => {
    const before = clock.now();
    const midiNow = readMidiClock();
    const after = clock.now();
    const expected = midiNow - offset;
    if (expected < before - TOLERANCE || expected > after + TOLERANCE) {
      offset = midiNow - (before + after) / 2;
    }
    return offset;
  };
}
