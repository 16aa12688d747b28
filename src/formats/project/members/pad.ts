import equal from 'fast-deep-equal';
import { clamp, MAX_SEMITONES } from '../../../music/limits';
import { BLANK_PAD, isSupertone, padName } from '../../../music/pads';
import type { Pad } from '../../../music/project';
import type { PadId } from '../../../types/ids';
import { damaged } from '../refusals';
import {
  inRange,
  longestForm,
  readField,
  shortestForm,
  writeFields,
} from './fields';
import {
  PAD_FIELDS,
  PAD_LAYOUT,
  PAD_PITCH,
  PAD_SIZES,
  padValues,
  PLAY_MODES,
  TIME_MODES,
} from './padLayout';

const UNSET = 0xff;
const UNSET_START = PAD_FIELDS.trimStart.offset;
const UNSET_END = PAD_FIELDS.tempo.offset + 1;
const UNSET_SETTINGS: readonly (keyof Pad)[] = [
  'trimStart',
  'trimLength',
  'tempo',
];

/** A Supertone pad may have FF from its channel into its tempo. As a trim, that would silence a sample. */
function clearUnsetBytes(record: Uint8Array): void {
  if (record.subarray(UNSET_START, UNSET_END).every(byte => byte === UNSET)) {
    const channel = PAD_FIELDS.midiChannel.offset;
    const start = record[channel] === UNSET ? channel : UNSET_START;
    record.fill(0, start, UNSET_END);
  }
}

export function decodePad(stored: Uint8Array, id: PadId): Pad {
  if (stored.length < PAD_SIZES.old) {
    throw damaged(`Pad ${padName(id)} is incomplete`);
  }
  const record = longestForm(stored, PAD_LAYOUT);
  clearUnsetBytes(record);
  const read = (name: keyof typeof PAD_FIELDS, fallback = 0): number =>
    readField(record, PAD_FIELDS[name], fallback);
  const pitch = (read('semitones') * 100 + read('hundredths')) / 100;
  const pad: Pad = {
    slot: read('slot'),
    midiChannel: read('midiChannel'),
    trimStart: read('trimStart'),
    trimLength: read('trimLength'),
    tempo: read('tempo', BLANK_PAD.tempo),
    volume: read('volume', BLANK_PAD.volume),
    pitch: clamp(pitch, -MAX_SEMITONES, MAX_SEMITONES),
    pan: read('pan'),
    attack: read('attack'),
    release: read('release'),
    timeMode: TIME_MODES[read('timeMode')],
    stretchBars: 2 ** read('stretchPower'),
    inMuteGroup: read('muteGroup') !== 0,
    playMode: PLAY_MODES[read('playMode')],
    root: read('root', BLANK_PAD.root),
    knobs: null,
  };
  return isSupertone(pad)
    ? { ...pad, knobs: [read('firstKnob'), read('secondKnob')] }
    : pad;
}

/** Writes only the settings in which `pad` differs from the stored record. */
export function patchPad(stored: Uint8Array, pad: Pad, id: PadId): Uint8Array {
  const owner = `Pad ${padName(id)}`;
  inRange(pad.pitch, PAD_PITCH, owner);
  const before = decodePad(stored, id);
  const values = padValues(pad);
  const changed = (Object.keys(values) as (keyof Pad)[]).filter(
    setting => !equal(pad[setting], before[setting]),
  );

  const record = longestForm(stored, PAD_LAYOUT);
  const getsSample = changed.includes('slot') && !isSupertone(pad);
  if (getsSample || UNSET_SETTINGS.some(each => changed.includes(each))) {
    clearUnsetBytes(record);
  }
  changed.forEach(setting => writeFields(record, values[setting], owner));

  const getsKnobs = changed.includes('knobs') && isSupertone(pad);
  return getsKnobs ? record : shortestForm(record, stored.length, PAD_LAYOUT);
}
