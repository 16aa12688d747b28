import { BLANK_PAD } from '../pads';
import type { Pad } from '../project';
import type { SoundSettings } from '../sound';

/** The sound setting from which a pad takes each field. */
const SETTING_KEYS = {
  volume: 'sound.amplitude',
  pitch: 'sound.pitch',
  pan: 'sound.pan',
  attack: 'envelope.attack',
  release: 'envelope.release',
  playMode: 'sound.playmode',
} as const;

type DefaultField = keyof typeof SETTING_KEYS;

/** What a pad starts with when an uploaded sound is put on it. */
export type DefaultPadSettings = Pick<Pad, DefaultField>;

const FIELDS = Object.keys(SETTING_KEYS) as DefaultField[];

export const FACTORY_PAD_SETTINGS: DefaultPadSettings = {
  volume: BLANK_PAD.volume,
  pitch: BLANK_PAD.pitch,
  pan: BLANK_PAD.pan,
  attack: BLANK_PAD.attack,
  release: BLANK_PAD.release,
  playMode: BLANK_PAD.playMode,
};

/** Checks only the types. `fitSettingsToUnit` enforces the ranges. */
export function isDefaultPadSettings(value: unknown): boolean {
  const fields: Record<string, unknown> = Object(value);
  return FIELDS.every(
    field => typeof fields[field] === typeof FACTORY_PAD_SETTINGS[field],
  );
}

export function convertToSoundSettings(pad: DefaultPadSettings): SoundSettings {
  return Object.fromEntries(
    FIELDS.map(field => [SETTING_KEYS[field], pad[field]]),
  );
}

/** A root note, loop or tempo alone does not count, since any audio editor may write those. */
export function hasPadSettings(settings: SoundSettings): boolean {
  return FIELDS.some(field => SETTING_KEYS[field] in settings);
}

export function applyDefaultPadSettings(
  settings: SoundSettings,
  defaults: DefaultPadSettings,
): SoundSettings {
  return hasPadSettings(settings)
    ? settings
    : { ...convertToSoundSettings(defaults), ...settings };
}
