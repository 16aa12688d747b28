import { formatTempo } from '../text/quantities';
import type { MidiPitch } from '../types/units';
import { MAX_PITCH } from './limits';
import type { Project } from './project';

export interface Scale {
  name: string;
  /** Semitones above the key. */
  degrees: readonly number[];
}

/** In the order of their numbers in a project. */
export const SCALES: readonly Scale[] = [
  { name: 'chromatic', degrees: [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11] },
  { name: 'major', degrees: [0, 2, 4, 5, 7, 9, 11] },
  { name: 'minor', degrees: [0, 2, 3, 5, 7, 8, 10] },
  { name: 'dorian', degrees: [0, 2, 3, 5, 7, 9, 10] },
  { name: 'phrygian', degrees: [0, 1, 3, 5, 7, 8, 10] },
  { name: 'lydian', degrees: [0, 2, 4, 6, 7, 9, 11] },
  { name: 'mixolydian', degrees: [0, 2, 4, 5, 7, 9, 10] },
  { name: 'locrian', degrees: [0, 1, 3, 5, 6, 8, 10] },
  { name: 'major pentatonic', degrees: [0, 2, 4, 7, 9] },
  { name: 'minor pentatonic', degrees: [0, 3, 5, 7, 10] },
  { name: 'blues', degrees: [0, 3, 5, 6, 7, 10] },
  { name: 'harmonic minor', degrees: [0, 2, 3, 5, 7, 8, 11] },
  { name: 'melodic minor', degrees: [0, 2, 3, 5, 7, 9, 11] },
];

export const KEY_NAMES: readonly string[] = [
  'C',
  'C#',
  'D',
  'D#',
  'E',
  'F',
  'F#',
  'G',
  'G#',
  'A',
  'A#',
  'B',
];

/** Such as `C4` for 60. */
export function pitchName(pitch: MidiPitch): string {
  return `${KEY_NAMES[pitch % 12]}${Math.floor(pitch / 12) - 1}`;
}

/** Indices into `KEY_NAMES` and `SCALES`. */
export interface Tonality {
  key: number;
  scale: number;
}

export const CHROMATIC: Tonality = { key: 0, scale: 0 };
const C_MAJOR: Tonality = { key: 0, scale: 1 };

export function isInScale(pitch: MidiPitch, { key, scale }: Tonality): boolean {
  return SCALES[scale].degrees.includes((pitch + 12 - key) % 12);
}

export function isWhiteKey(pitch: MidiPitch): boolean {
  return isInScale(pitch, C_MAJOR);
}

/** Every MIDI pitch in the scale, ascending. */
export function listScalePitches(tonality: Tonality): MidiPitch[] {
  const pitches = Array.from({ length: MAX_PITCH + 1 }, (_, pitch) => pitch);
  return pitches.filter(pitch => isInScale(pitch, tonality));
}

/** Such as "A minor". */
export function formatTonality({ key, scale }: Tonality): string {
  return scale === CHROMATIC.scale
    ? 'Chromatic'
    : `${KEY_NAMES[key]} ${SCALES[scale].name}`;
}

/** Such as "93.5 BPM · A minor". The chromatic scale, index 0, has no key. */
export function formatTempoAndKey({ tempo, key, scale }: Project): string {
  const tempoText = `${formatTempo(tempo)} BPM`;
  return scale === 0
    ? tempoText
    : `${tempoText} · ${KEY_NAMES[key]} ${SCALES[scale].name}`;
}
