import { usePlayer } from '../../../hooks/usePlayer';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { synthesizeChord } from '../../../music/chords/synthesizeChord';
import type { Hertz, MidiPitch, Milliseconds } from '../../../types/units';

const DURATION_MS: Milliseconds = 900;
const VELOCITY = 100;
/** More than twice the frequency of the highest MIDI note. */
const SAMPLE_RATE: Hertz = 32_000;

/** Plays a chord once: on the unit if `isPadReady` and it accepts notes, otherwise as a tone from the app. */
export function useChordAudition(
  isPadReady: boolean,
): (pitches: readonly MidiPitch[]) => void {
  const { instrument, services } = useWorkflows();
  const player = usePlayer();

  return pitches => {
    const step = {
      notes: pitches.map(pitch => ({ pitch, velocity: VELOCITY })),
      at: services.clock.now(),
      duration: DURATION_MS,
    };
    instrument.releaseAllKeys();
    if (isPadReady && instrument.output.sendStep(step)) {
      return;
    }
    const samples = synthesizeChord(pitches, DURATION_MS / 1000, SAMPLE_RATE);
    player.play('chord audition', () => ({
      kind: 'audio',
      audio: { sampleRate: SAMPLE_RATE, channels: [samples] },
    }));
  };
}
