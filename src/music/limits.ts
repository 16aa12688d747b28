import type { Bars, Bpm, Ticks } from '../types/units';

// The hardware's ranges. Real projects use all of them.
export const PROJECT_COUNT = 9;
export const PADS_PER_GROUP = 12;
export const MAX_PATTERNS = 99;
export const MAX_SCENES = 99;
export const MAX_SONG_POSITIONS = 99;
export const MAX_BARS: Bars = 99;
export const LAST_TICK: Ticks = 65535;
export const MIN_TEMPO: Bpm = 40;
export const MAX_TEMPO: Bpm = 399;
export const MAX_VELOCITY = 127;
/** For a note that is added in an editor. */
export const DEFAULT_VELOCITY = 100;
export const MAX_PITCH = 127;
export const MAX_FADER_VALUE = 32767;
export const MAX_VOLUME = 200;
/** Pan and pitch have this range in both directions. */
export const MAX_PAN = 16;
export const MAX_SEMITONES = 12;
export const MIDI_CHANNEL_COUNT = 16;
export const MIDI_CHANNELS: readonly number[] = numbersUpTo(MIDI_CHANNEL_COUNT);

export const LAST_SLOT = 999;
export const MAX_SOUND_NAME = 16;
export const MAX_BACKUP_NAME_LENGTH = 120;

export function clamp(value: number, lowest: number, highest: number): number {
  return Math.min(highest, Math.max(lowest, value));
}

export function clampTempo(tempo: Bpm): Bpm {
  return clamp(tempo, MIN_TEMPO, MAX_TEMPO);
}

/** 1, 2, … `last`: how the hardware numbers everything. */
export function numbersUpTo(last: number): number[] {
  return Array.from({ length: last }, (_, index) => index + 1);
}
