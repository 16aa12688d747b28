import { isSupertone, PLAY_MODES, TIME_MODES } from '../archive/padRecord';
import type { PadField, PadFields } from '../archive/padRecord';
import { frameCount } from '../contents';
import type { Metadata } from '../contents';
import { refuseUnless } from '../objections';
import type { SoundBank } from './SoundBank';

const PLAIN_FIELDS: Record<string, PadField> = {
  sym: 'slot',
  'envelope.attack': 'attack',
  'envelope.release': 'release',
  'sound.amplitude': 'volume',
  'sound.pan': 'pan',
  'sound.mutegroup': 'muteGroup',
  'sound.rootnote': 'root',
  'sound.bpm': 'tempo',
  'midi.channel': 'channel',
};

export function describePad(pad: PadFields, sounds: SoundBank): Metadata {
  return {
    sym: isSupertone(pad.slot) || sounds.get(pad.slot) ? pad.slot : 0,
    'sound.playmode': PLAY_MODES[pad.playMode] ?? pad.playMode,
    'sample.start': pad.trimStart,
    'sample.end': pad.trimStart + pad.trimLength,
    'envelope.attack': pad.attack,
    'envelope.release': pad.release,
    'sound.pitch': pad.pitch + pad.cents / 100,
    'sound.amplitude': pad.volume,
    'sound.pan': pad.pan,
    'sound.mutegroup': pad.muteGroup !== 0,
    'time.mode': TIME_MODES[pad.timeMode] ?? pad.timeMode,
    'midi.channel': pad.channel,
  };
}

function toFields(values: Metadata, pad: PadFields): Partial<PadFields> {
  const fields: Partial<PadFields> = {};
  for (const key of Object.keys(PLAIN_FIELDS).filter(name => name in values)) {
    fields[PLAIN_FIELDS[key]] = Number(values[key]);
  }
  if ('sound.playmode' in values) {
    fields.playMode = PLAY_MODES.indexOf(String(values['sound.playmode']));
  }
  if ('time.mode' in values) {
    fields.timeMode = TIME_MODES.indexOf(String(values['time.mode']));
  }
  if ('sound.pitch' in values) {
    const cents = Math.round(Number(values['sound.pitch']) * 100);
    fields.pitch = Math.floor(cents / 100);
    fields.cents = cents - 100 * fields.pitch;
  }
  if ('sample.start' in values || 'sample.end' in values) {
    const end = Number(values['sample.end'] ?? pad.trimStart + pad.trimLength);
    fields.trimStart = Number(values['sample.start'] ?? pad.trimStart);
    fields.trimLength = end - fields.trimStart;
    refuseUnless(fields.trimLength >= 0, 'the trim ends before it starts');
  }
  return fields;
}

/** A new `sym` brings the sound's defaults, which win over any values sent along with it. */
export function padChanges(
  values: Metadata,
  pad: PadFields,
  sounds: SoundBank,
): Partial<PadFields> {
  const slot = Number(values.sym);
  const sound = sounds.get(slot);
  const defaults = sound && {
    'sample.start': 0,
    'sample.end': frameCount(sound),
    'sound.mutegroup': false,
    'midi.channel': 0,
    ...sounds.metadata(slot),
  };
  return toFields({ ...values, ...defaults }, pad);
}
