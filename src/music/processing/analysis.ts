import type { Frames, MidiPitch } from '../../types/units';
import type { FloatAudio } from '../floatAudio';

export type KeyMode = 'major' | 'minor';

export interface DetectedPitch {
  rootNote: MidiPitch;
  /** The offset from `rootNote`, from -50 (flat) to 50 (sharp). */
  cents: number;
  /** The fraction of the sound's energy that has this pitch. */
  confidence: number;
}

export interface DetectedKey {
  /** An index into `KEY_NAMES`. */
  key: number;
  mode: KeyMode;
  /** From 0 to 1. It is 0 for silence and low for drums and noise. */
  confidence: number;
  /** Null unless the sound is one clearly pitched note. Then `key` is that note, and `mode` is arbitrary. */
  pitch: DetectedPitch | null;
}

export interface Onset {
  frame: Frames;
  /** Above 0, relative to the strongest onset, which has 1. */
  strength: number;
}

export const STEM_NAMES = [
  'drums',
  'bass',
  'vocals',
  'guitar',
  'other',
] as const;
export type StemName = (typeof STEM_NAMES)[number];

/** Each stem has the source's format, and their sum is the source. */
export type Stems = Record<StemName, FloatAudio>;
