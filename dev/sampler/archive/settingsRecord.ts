import type { Bpm } from '../../../src/types/units';
import { viewOf } from '../bytes';

const TEMPO = 4;

/** Where each resting fader value lies: 12 parameters for each group in turn. */
export const RESTING_FADERS = Array.from(
  { length: 48 },
  (_, index) => 24 + 4 * index,
);

export function tempoOf(settings: Uint8Array): Bpm {
  return viewOf(settings).getFloat32(TEMPO, true);
}

export function defaultSettings(tempo: Bpm): Uint8Array {
  const settings = new Uint8Array(222);
  const view = viewOf(settings);
  view.setFloat32(TEMPO, tempo, true);
  RESTING_FADERS.forEach(offset => view.setFloat32(offset, -1, true));
  settings[221] = 2;
  return settings;
}
