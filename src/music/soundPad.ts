import type { Slot } from '../types/ids';
import type { MidiPitch } from '../types/units';
import { MAX_ENVELOPE_VALUE } from './envelopeTimes';
import {
  clamp,
  MAX_PAN,
  MAX_PITCH,
  MAX_SEMITONES,
  MAX_TEMPO,
  MAX_VOLUME,
} from './limits';
import { BLANK_PAD } from './pads';
import type { Pad, PlayMode, TimeMode } from './project';
import { framesOf, type SoundInfo, type SoundSettings } from './sound';

const PLAY_MODES: readonly PlayMode[] = ['oneshot', 'key', 'legato', 'loop'];
const STRETCH_MODES = new Map<unknown, TimeMode>([
  ['bpm', 'tempo'],
  ['bar', 'bars'],
]);
/** A pad stores its stretch length as a power of two, from 1/128 to 128 bars. */
const MAX_STRETCH_BARS = 128;

/** The settings of `sound` as a pad. They may come from any file, so each is clamped. */
export function readSoundPad(slot: Slot, sound: SoundInfo): Pad {
  const readNumber = (
    key: string,
    fallback: number,
    min: number,
    max: number,
  ): number => {
    const value = sound.settings[key];
    return typeof value === 'number' ? clamp(value, min, max) : fallback;
  };
  const readInteger: typeof readNumber = (...args) =>
    Math.round(readNumber(...args));
  const frameCount = framesOf(sound);
  const trimEnd = readInteger('sample.end', 0, 0, frameCount) || frameCount;
  const trimStart = readInteger('sample.start', 0, 0, Math.max(0, trimEnd - 1));
  const playMode = PLAY_MODES.find(
    mode => mode === sound.settings['sound.playmode'],
  );
  const tempo = readNumber('sound.bpm', 0, 0, MAX_TEMPO) || BLANK_PAD.tempo;
  const bars =
    readNumber('sound.bars', 0, 0, MAX_STRETCH_BARS) || BLANK_PAD.stretchBars;
  const barsExponent = Math.log2(Math.max(bars, 1 / MAX_STRETCH_BARS));
  return {
    ...BLANK_PAD,
    slot,
    trimStart,
    trimLength: trimEnd - trimStart,
    playMode: playMode ?? BLANK_PAD.playMode,
    timeMode: STRETCH_MODES.get(sound.settings['time.mode']) ?? 'off',
    // The unit stores a 32-bit float.
    tempo: Math.fround(tempo),
    stretchBars: 2 ** Math.round(barsExponent),
    volume: readInteger('sound.amplitude', BLANK_PAD.volume, 0, MAX_VOLUME),
    pitch: readNumber('sound.pitch', 0, -MAX_SEMITONES, MAX_SEMITONES),
    pan: readInteger('sound.pan', 0, -MAX_PAN, MAX_PAN),
    attack: readInteger('envelope.attack', 0, 0, MAX_ENVELOPE_VALUE),
    release: readInteger(
      'envelope.release',
      MAX_ENVELOPE_VALUE,
      0,
      MAX_ENVELOPE_VALUE,
    ),
    root: readInteger('sound.rootnote', BLANK_PAD.root, 0, MAX_PITCH),
  };
}

/** A one-shot fades from its start, so a loop's short release would cut it to a click. */
export function convertLoopToOneShot(pad: Pad): Pad {
  return { ...pad, playMode: 'oneshot', release: BLANK_PAD.release };
}

/** A pad that starts from the settings of `sound`, in modes that every unit has. */
export function buildSoundPad(slot: Slot, sound: SoundInfo): Pad {
  const pad = readSoundPad(slot, sound);
  return pad.playMode === 'loop' ? convertLoopToOneShot(pad) : pad;
}

/** Null for the default root, which every sound has until one is set. */
export function getExplicitRoot(settings: SoundSettings): MidiPitch | null {
  const root = settings['sound.rootnote'] ?? BLANK_PAD.root;
  return root === BLANK_PAD.root ? null : clamp(Math.round(root), 0, MAX_PITCH);
}
