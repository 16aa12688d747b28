import {
  PLAY_MODES,
  TIME_MODES,
} from '../../formats/project/members/padLayout';
import { MIDI_CHANNELS } from '../../music/limits';
import { isSupertone } from '../../music/pads';
import type { Pad, TimeMode } from '../../music/project';
import type { PadValues } from '../../services/DeviceLink';

/** The unit's metadata key for each field that maps to exactly one. */
const METADATA_KEYS = {
  volume: 'sound.amplitude',
  pitch: 'sound.pitch',
  pan: 'sound.pan',
  attack: 'envelope.attack',
  release: 'envelope.release',
  inMuteGroup: 'sound.mutegroup',
  midiChannel: 'midi.channel',
  playMode: 'sound.playmode',
} as const;

const TIME_MODE_WORDS: Record<TimeMode, string> = {
  off: 'off',
  tempo: 'bpm',
  bars: 'bar',
  reverse: 'rev',
};

/** These are written with the project. A live write of `slot` would reset the other fields. */
const PROJECT_FIELDS: readonly (keyof Pad)[] = [
  'slot',
  'root',
  'tempo',
  'stretchBars',
  'knobs',
];

/** Whether writing `changes` needs a project write, which stops playback. */
export function needsProjectWrite(changes: Partial<Pad>): boolean {
  return PROJECT_FIELDS.some(field => field in changes);
}

/** The metadata that applies `changes` to `current`. */
export function encodeLiveChanges(
  current: Pad,
  changes: Partial<Pad>,
): PadValues {
  const pad = { ...current, ...changes };
  const values: PadValues = {};
  for (const field of Object.keys(
    METADATA_KEYS,
  ) as (keyof typeof METADATA_KEYS)[]) {
    if (field in changes) {
      values[METADATA_KEYS[field]] = pad[field];
    }
  }
  if ('trimStart' in changes || 'trimLength' in changes) {
    values['sample.start'] = pad.trimStart;
    values['sample.end'] = pad.trimStart + pad.trimLength;
  }
  if ('timeMode' in changes) {
    values['time.mode'] = TIME_MODE_WORDS[pad.timeMode];
  }
  if ('playMode' in changes) {
    // Without a release, the link would send the play mode's default one.
    values[METADATA_KEYS.release] = pad.release;
  }
  return values;
}

/** `base` with the live fields that the unit reports in `values`. */
export function decodeLiveFields(base: Pad, values: PadValues): Pad {
  const readNumber = (key: string, fallback: number): number =>
    Number(values[key] ?? fallback);
  const midiChannel = readNumber(METADATA_KEYS.midiChannel, base.midiChannel);
  const pad: Pad = {
    ...base,
    // `sym` also reads 0 for a deleted sound, whose slot the project still holds.
    slot: readNumber('sym', 0) || base.slot,
    volume: readNumber(METADATA_KEYS.volume, base.volume),
    pitch: Math.round(readNumber(METADATA_KEYS.pitch, base.pitch) * 100) / 100,
    pan: readNumber(METADATA_KEYS.pan, base.pan),
    attack: readNumber(METADATA_KEYS.attack, base.attack),
    release: readNumber(METADATA_KEYS.release, base.release),
    inMuteGroup: Boolean(values[METADATA_KEYS.inMuteGroup] ?? base.inMuteGroup),
    // A Supertone pad may hold 0xFF bytes for its channel and its trim.
    midiChannel: MIDI_CHANNELS.includes(midiChannel) ? midiChannel : 0,
    playMode:
      PLAY_MODES.find(mode => mode === values[METADATA_KEYS.playMode]) ??
      base.playMode,
    timeMode:
      TIME_MODES.find(mode => TIME_MODE_WORDS[mode] === values['time.mode']) ??
      base.timeMode,
  };
  if (isSupertone(pad)) {
    return pad;
  }
  const trimStart = readNumber('sample.start', base.trimStart);
  const trimEnd = readNumber('sample.end', trimStart + base.trimLength);
  return { ...pad, trimStart, trimLength: Math.max(0, trimEnd - trimStart) };
}
