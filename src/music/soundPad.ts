import type { Slot } from '../types/ids';
import type { MidiPitch } from '../types/units';
import { MAX_ENVELOPE_VALUE } from './envelopeTimes';
import { clamp, MAX_PAN, MAX_PITCH, MAX_SEMITONES, MAX_VOLUME } from './limits';
import { BLANK_PAD } from './pads';
import type { Pad, PlayMode } from './project';
import { framesOf, type SoundInfo, type SoundSettings } from './sound';

const PLAY_MODES: readonly PlayMode[] = ['oneshot', 'key', 'legato'];

/** A pad that starts from the settings of `sound`. They may come from any file, so each is clamped. */
export function buildSoundPad(slot: Slot, sound: SoundInfo): Pad {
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
  return {
    ...BLANK_PAD,
    slot,
    trimStart,
    trimLength: trimEnd - trimStart,
    playMode: playMode ?? BLANK_PAD.playMode,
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

/** Null for the default root, which every sound has until one is set. */
export function getExplicitRoot(settings: SoundSettings): MidiPitch | null {
  const root = settings['sound.rootnote'] ?? BLANK_PAD.root;
  return root === BLANK_PAD.root ? null : clamp(Math.round(root), 0, MAX_PITCH);
}
