import {
  MAX_PAN,
  MAX_PITCH,
  MAX_SEMITONES,
  MAX_TEMPO,
  MAX_VOLUME,
  MIDI_CHANNEL_COUNT,
} from '../../../music/limits';
import { BLANK_PAD, isSupertone } from '../../../music/pads';
import type { Pad, PlayMode, TimeMode } from '../../../music/project';
import {
  decimal,
  field,
  whole,
  writeFields,
  type FieldValue,
  type GrowingLayout,
} from './fields';

export const PAD_SIZES = { old: 26, usual: 27, ep40: 29 };
export const TIME_MODES: readonly TimeMode[] = [
  'off',
  'tempo',
  'bars',
  'reverse',
];
export const PLAY_MODES: readonly PlayMode[] = [
  'oneshot',
  'key',
  'legato',
  'loop',
];
export const PAD_PITCH = decimal('pitch', -MAX_SEMITONES, MAX_SEMITONES);

const LAST_ENGINE = 1009;
const MAX_FRAMES = 0xffffffff;

export const PAD_FIELDS = {
  slot: field('Uint16', 1, whole('sound slot', 0, LAST_ENGINE)),
  midiChannel: field('Uint8', 3, whole('MIDI channel', 0, MIDI_CHANNEL_COUNT)),
  trimStart: field('Uint32', 4, whole('trim start', 0, MAX_FRAMES)),
  trimLength: field('Uint32', 8, whole('trim length', 0, MAX_FRAMES)),
  // A sound without a tempo has 0.
  tempo: field('Float32', 12, decimal('tempo', 0, MAX_TEMPO)),
  volume: field('Uint8', 16, whole('volume', 0, MAX_VOLUME)),
  semitones: field('Int8', 17, PAD_PITCH),
  pan: field('Int8', 18, whole('pan', -MAX_PAN, MAX_PAN)),
  attack: field('Uint8', 19, whole('attack', 0, 255)),
  release: field('Uint8', 20, whole('release', 0, 255)),
  timeMode: field('Uint8', 21, whole('time mode', 0, TIME_MODES.length - 1)),
  muteGroup: field('Uint8', 22, whole('mute group', 0, 255)),
  playMode: field('Uint8', 23, whole('play mode', 0, PLAY_MODES.length - 1)),
  root: field('Uint8', 24, whole('root note', 0, MAX_PITCH)),
  stretchPower: field('Int8', 25, whole('stretch setting', -7, 7)),
  hundredths: field('Int8', 26, whole('fine pitch', -99, 99)),
  firstKnob: field('Uint8', 27, whole('Supertone knob', 0, 254)),
  secondKnob: field('Uint8', 28, whole('Supertone knob', 0, 254)),
};

function pitchValues({ pitch }: Pad): FieldValue[] {
  const hundredths = Math.round(pitch * 100);
  const semitones = Math.floor(hundredths / 100);
  return [
    [PAD_FIELDS.semitones, semitones],
    [PAD_FIELDS.hundredths, hundredths - semitones * 100],
  ];
}

function knobValues(pad: Pad): FieldValue[] {
  if (!pad.knobs || !isSupertone(pad)) {
    return [];
  }
  return [
    [PAD_FIELDS.firstKnob, pad.knobs[0]],
    [PAD_FIELDS.secondKnob, pad.knobs[1]],
  ];
}

/** The numbers that store each of a pad's settings. */
export function padValues(pad: Pad): Record<keyof Pad, FieldValue[]> {
  return {
    slot: [[PAD_FIELDS.slot, pad.slot]],
    midiChannel: [[PAD_FIELDS.midiChannel, pad.midiChannel]],
    trimStart: [[PAD_FIELDS.trimStart, pad.trimStart]],
    trimLength: [[PAD_FIELDS.trimLength, pad.trimLength]],
    tempo: [[PAD_FIELDS.tempo, pad.tempo]],
    volume: [[PAD_FIELDS.volume, pad.volume]],
    pitch: pitchValues(pad),
    pan: [[PAD_FIELDS.pan, pad.pan]],
    attack: [[PAD_FIELDS.attack, pad.attack]],
    release: [[PAD_FIELDS.release, pad.release]],
    timeMode: [[PAD_FIELDS.timeMode, TIME_MODES.indexOf(pad.timeMode)]],
    stretchBars: [[PAD_FIELDS.stretchPower, Math.log2(pad.stretchBars)]],
    inMuteGroup: [[PAD_FIELDS.muteGroup, Number(pad.inMuteGroup)]],
    playMode: [[PAD_FIELDS.playMode, PLAY_MODES.indexOf(pad.playMode)]],
    root: [[PAD_FIELDS.root, pad.root]],
    knobs: knobValues(pad),
  };
}

export const PAD_LAYOUT: GrowingLayout = {
  sizes: Object.values(PAD_SIZES),
  blank: writeFields(
    new Uint8Array(PAD_SIZES.ep40),
    Object.values(padValues(BLANK_PAD)).flat(),
    'A blank pad',
  ),
};
