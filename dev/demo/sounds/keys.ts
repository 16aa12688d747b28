import type { MidiPitch } from '../../../src/types/units';
import { noiseBand } from '../synth/filters';
import { sineAt, struck } from '../synth/oscillators';
import type { Mode } from '../synth/oscillators';
import { decay, hertzOf, RATE, render, rise, saturate } from '../synth/signal';
import type { Audio } from '../synth/signal';

const TREMOLO_RATE = 3.6;

/** Takes modes whose frequencies are multiples of the pitch's. */
function tuned(pitch: MidiPitch, modes: Mode[]): Mode[] {
  return modes.map(([ratio, ...rest]) => [ratio * hertzOf(pitch), ...rest]);
}

/** A tine piano by frequency modulation: it barks, mellows, and sways from side to side. */
export function tinePiano(pitch: MidiPitch): Audio {
  const frequency = hertzOf(pitch);
  const bark = decay(1.8);
  const level = decay(7);
  const tine = struck(
    1,
    tuned(pitch, [
      [7.02, 0.07, 0.6],
      [14.1, 0.025, 0.18],
    ]),
  );
  const [mono] = render(3.2, time => {
    const bend = (0.55 + 1.2 * bark()) * sineAt(frequency, time);
    const tone = sineAt(frequency, time, bend) * level();
    return (tone + tine()) * rise(time, 0.003);
  });
  return [0.2, -0.2].map(depth =>
    mono.map(
      (sample, frame) =>
        sample * (1 + depth * sineAt(TREMOLO_RATE, frame / RATE)),
    ),
  );
}

/** Drawbars, of which the upper ones fade at once like an organ's percussion. */
export function organStab(pitch: MidiPitch): Audio {
  const drawbars = tuned(pitch, [
    [1, 0.6, 3],
    [2, 0.4, 2.2],
    [2.006, 0.15, 2.2],
    [3, 0.5, 0.9],
    [4, 0.22, 0.8],
    [6, 0.15, 0.4],
    [8, 0.1, 0.25],
  ]);
  const organ = struck(1, drawbars);
  return render(1, time => saturate(0.8 * organ()) * rise(time, 0.002));
}

export function kalimba(pitch: MidiPitch): Audio {
  const tongue = tuned(pitch, [
    [1, 1, 1.9],
    [2, 0.07, 0.7],
    [5.9, 0.2, 0.2],
    [15.2, 0.05, 0.04],
  ]);
  return render(1.4, struck(1.4, [...tongue, [210, 0.2, 0.06]]));
}

export function marimba(pitch: MidiPitch): Audio {
  const modes = tuned(pitch, [
    [1, 1, 1.2],
    [3.98, 0.45, 0.32],
    [9.9, 0.14, 0.09],
  ]);
  const bar = struck(1, modes);
  const mallet = noiseBand(61, 300, 2200);
  const touch = decay(0.025);
  return render(1, time => (bar() + mallet() * touch()) * rise(time, 0.0015));
}
