import type { MidiPitch } from '../../types/units';

/** The built-in sounds on which drums are auditioned without a project. */
export type DrumVoice = 'kick' | 'snare' | 'tom' | 'hat' | 'cymbal';

interface DrumFamily {
  name: string;
  /** General MIDI percussion key numbers. */
  pitches: readonly MidiPitch[];
  /** Matches the name of a sound or track of this family. */
  namePattern: RegExp;
  voice: DrumVoice;
}

/** A name belongs to the first family that matches it, so "open hat" precedes "hat". */
const DRUM_FAMILIES: readonly DrumFamily[] = [
  {
    name: 'Kick',
    pitches: [35, 36],
    namePattern: /kick|kik|bass ?drum|\bbd/,
    voice: 'kick',
  },
  { name: 'Rim', pitches: [37], namePattern: /\brim|stick/, voice: 'snare' },
  {
    name: 'Snare',
    pitches: [38, 40],
    namePattern: /snare|snr|\bsd/,
    voice: 'snare',
  },
  { name: 'Clap', pitches: [39], namePattern: /clap|clp/, voice: 'snare' },
  {
    name: 'Open hat',
    pitches: [46],
    namePattern: /open.*(hat|hh)|(hat|hh).*open|\bohh?\b/,
    voice: 'cymbal',
  },
  {
    name: 'Closed hat',
    pitches: [42, 44],
    namePattern: /hats?\b|hh\b|\bch\b/,
    voice: 'hat',
  },
  {
    name: 'Tom',
    pitches: [41, 43, 45, 47, 48, 50],
    namePattern: /\btoms?\b/,
    voice: 'tom',
  },
  {
    name: 'Ride',
    pitches: [51, 53, 59],
    namePattern: /\bride/,
    voice: 'cymbal',
  },
  {
    name: 'Crash',
    pitches: [49, 52, 55, 57],
    namePattern: /crash|cym|splash/,
    voice: 'cymbal',
  },
  { name: 'Tambourine', pitches: [54], namePattern: /tamb/, voice: 'hat' },
  { name: 'Cowbell', pitches: [56], namePattern: /cow/, voice: 'tom' },
  {
    name: 'Hand drum',
    pitches: [60, 61, 62, 63, 64],
    namePattern: /bongo|conga/,
    voice: 'tom',
  },
  {
    name: 'Shaker',
    pitches: [69, 70, 82],
    namePattern: /shak|maraca|cabasa/,
    voice: 'hat',
  },
];

export function findFamilyByPitch(pitch: MidiPitch): DrumFamily | undefined {
  return DRUM_FAMILIES.find(family => family.pitches.includes(pitch));
}

export function findFamilyByName(name: string): DrumFamily | undefined {
  const words = name.toLowerCase().replace(/[^a-z]+/g, ' ');
  return DRUM_FAMILIES.find(family => family.namePattern.test(words));
}
