import type { MidiPitch, Seconds } from '../../../src/types/units';
import { oneTo } from '../../sampler/bytes';
import { struck } from '../synth/oscillators';
import type { Mode } from '../synth/oscillators';
import { hertzOf, render, rise } from '../synth/signal';
import type { Audio, Source } from '../synth/signal';

const HARMONICS = 22;

interface Pluck {
  pitch: MidiPitch;
  /** Where along the string, from 0 to 1. Harmonics with a node there stay silent. */
  position: number;
  ring: Seconds;
  /** How much sooner each higher harmonic fades. */
  damping: number;
}

export function pluckedString(length: Seconds, pluck: Pluck): Source {
  const { pitch, position, ring, damping } = pluck;
  const modes = oneTo(HARMONICS).map((harmonic): Mode => {
    const stiffness = 1 + 0.00003 * harmonic ** 2;
    return [
      hertzOf(pitch) * harmonic * stiffness,
      Math.sin(Math.PI * harmonic * position) / harmonic ** 1.5,
      ring / (1 + damping * (harmonic - 1)),
    ];
  });
  return struck(length, modes);
}

export function harp(pitch: MidiPitch): Audio {
  const pluck = { pitch, position: 0.28, ring: 3.2, damping: 0.55 };
  const string = pluckedString(2, pluck);
  const soundboard = struck(0.2, [
    [182, 0.12, 0.1],
    [415, 0.08, 0.07],
  ]);
  return render(2, time => (string() + soundboard()) * rise(time, 0.002));
}
