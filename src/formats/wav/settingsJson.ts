import { strToU8 } from 'fflate';
import {
  NON_SETTING_KEYS,
  type SoundRegion,
  type SoundSettings,
} from '../../music/sound';
import type { ByteCount } from '../../types/units';
import { isJsonObject, parseJsonObject } from '../jsonObject';

/** Eight zones, the most that a sound has, take under 2 kB. */
const LONGEST: ByteCount = 65536;

const WORD_KEYS = ['sound.playmode', 'time.mode', 'sample.mode'];
const REGION_KEYS: readonly (keyof SoundRegion)[] = [
  'sample.start',
  'sample.end',
  'sample.lokey',
  'sample.hikey',
  'sound.rootnote',
  'sound.loopstart',
  'sound.loopend',
];
const NUMBER_KEYS = [
  ...REGION_KEYS,
  'sound.amplitude',
  'sound.pan',
  'sound.pitch',
  'sound.bpm',
  'sound.bars',
  'envelope.attack',
  'envelope.release',
];

/** How a unit says "none". The official tool leaves these out, and a unit refuses a tempo of 0. */
const NONE: SoundSettings = {
  'sound.loopstart': -1,
  'sound.loopend': -1,
  'sound.bpm': 0,
};

function isRegion(value: unknown): boolean {
  return (
    isJsonObject(value) && REGION_KEYS.every(key => Number.isFinite(value[key]))
  );
}

/** A known key must hold its kind of value. An unknown one is kept as it is. */
export function isSetting([key, value]: [string, unknown]): boolean {
  if (key === 'regions') {
    return Array.isArray(value) && value.every(isRegion);
  }
  if (NUMBER_KEYS.includes(key)) {
    return Number.isFinite(value);
  }
  if (WORD_KEYS.includes(key)) {
    return typeof value === 'string';
  }
  return !NON_SETTING_KEYS.includes(key);
}

/** Settings that cannot be read give none, since the audio is still worth having. */
export function readSettingsJson(body: Uint8Array): SoundSettings {
  const text = body.subarray(0, LONGEST);
  const end = text.indexOf(0);
  const values = parseJsonObject(end < 0 ? text : text.subarray(0, end));
  return Object.fromEntries(Object.entries(values ?? {}).filter(isSetting));
}

/** Ends in a zero, as all INFO text does, and is padded to a multiple of 4. */
export function makeSettingsJson(settings: SoundSettings): Uint8Array {
  const present = Object.entries(settings).filter(
    ([key, value]) => value !== NONE[key],
  );
  const text = strToU8(JSON.stringify(Object.fromEntries(present)));
  const body = new Uint8Array(Math.ceil((text.length + 1) / 4) * 4);
  body.set(text);
  return body;
}
