import { clamp, MAX_VELOCITY } from '../../../music/limits';
import type { PlaySettings } from '../../../music/playSettings';
import {
  MAX_OCTAVE,
  MAX_ZONE_COUNT,
  MIN_OCTAVE,
} from '../../../state/play/slice';

/** The keys that play notes, by semitone above C, as a US keyboard labels them. */
export const NOTE_KEY_LABELS = [...'AWSEDFTGYHUJKOLP;'];
export const NOTE_KEY_CODES = NOTE_KEY_LABELS.map(label =>
  label === ';' ? 'Semicolon' : `Key${label}`,
);

const VELOCITY_STEP = 16;

function stepVelocity(velocity: number, direction: 1 | -1): number {
  const stepCount = Math.round(velocity / VELOCITY_STEP) + direction;
  return clamp(stepCount * VELOCITY_STEP, 1, MAX_VELOCITY);
}

/** The settings that the key at `code` changes, or null if it changes none. */
export function getTypingChanges(
  code: string,
  settings: PlaySettings,
): Partial<PlaySettings> | null {
  const { octave, typingVelocity, typingInversion } = settings;
  const changesByCode: Record<string, Partial<PlaySettings>> = {
    KeyZ: { octave: Math.max(octave - 1, MIN_OCTAVE) },
    KeyX: { octave: Math.min(octave + 1, MAX_OCTAVE) },
    KeyC: { typingVelocity: stepVelocity(typingVelocity, -1) },
    KeyV: { typingVelocity: stepVelocity(typingVelocity, 1) },
    KeyB: { typingInversion: (typingInversion + 1) % MAX_ZONE_COUNT },
    KeyN: { isHoldEnabled: !settings.isHoldEnabled },
    KeyM: { isArpeggioEnabled: !settings.isArpeggioEnabled },
    Digit1: { triad: null },
    Digit2: { triad: 'major' },
    Digit3: { triad: 'minor' },
    Digit4: { triad: 'suspended' },
    Digit5: { triad: 'diminished' },
    Digit6: { extension: 'sixth' },
    Digit7: { extension: 'seventh' },
    Digit9: { extension: 'ninth' },
    Digit0: { extension: null },
  };
  return changesByCode[code] ?? null;
}
