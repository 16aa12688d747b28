import type { Slot } from '../../../src/types/ids';
import type { Bpm, Hertz, MidiPitch } from '../../../src/types/units';
import type { Audio } from '../synth/signal';
import { fingerBass, rubberBass, subBass } from './basses';
import { closedHat, crash, openHat, ride, shaker } from './cymbals';
import { clap, clubKick, cowbell, dustyKick, rim, snare, tom } from './drums';
import { kalimba, marimba, organStab, tinePiano } from './keys';
import {
  dubBassLoop,
  LOOP_TEMPO,
  oneDropLoop,
  shakerLoop,
  skankLoop,
} from './loops';
import { harp } from './strings';
import { choir, flute, warmPad } from './sustained';
import { riser, vinylDust, windChimes } from './textures';

export interface Recipe {
  slot: Slot;
  make(pitch: MidiPitch): Audio;
  /** The pitch of a melodic sound. Several make a multi-sample. */
  roots?: MidiPitch[];
  /** For a sound that is not kept at the unit's own rate. */
  rate?: Hertz;
  /** For a loop of one bar. */
  tempo?: Bpm;
}

/** Each hundred of slots holds one family, as on a new unit. */
const RECIPES = {
  'dusty kick': { slot: 1, make: dustyKick },
  'club kick': { slot: 2, make: clubKick },
  snare: { slot: 100, make: snare },
  clap: { slot: 101, make: clap },
  rim: { slot: 102, make: rim },
  'closed hat': { slot: 200, make: closedHat },
  'open hat': { slot: 201, make: openHat },
  ride: { slot: 202, make: ride },
  crash: { slot: 203, make: crash },
  'low tom': { slot: 300, make: () => tom(98) },
  'high tom': { slot: 301, make: () => tom(147) },
  shaker: { slot: 302, make: shaker },
  cowbell: { slot: 303, make: cowbell },
  'finger bass': { slot: 400, make: fingerBass, roots: [36] },
  'sub bass': { slot: 401, make: subBass, roots: [36], rate: 22050 },
  'rubber bass': { slot: 402, make: rubberBass, roots: [36] },
  'tine piano': { slot: 500, make: tinePiano, roots: [60], rate: 44100 },
  'organ stab': { slot: 501, make: organStab, roots: [60] },
  kalimba: { slot: 502, make: kalimba, roots: [72] },
  marimba: { slot: 503, make: marimba, roots: [60] },
  harp: { slot: 504, make: harp, roots: [60] },
  flute: { slot: 505, make: flute, roots: [72] },
  'warm pad': { slot: 510, make: warmPad, roots: [60] },
  choir: { slot: 511, make: choir, roots: [60] },
  'concert harp': { slot: 520, make: harp, roots: [48, 60, 72] },
  'vinyl dust': { slot: 600, make: vinylDust },
  riser: { slot: 601, make: riser },
  'wind chimes': { slot: 602, make: windChimes },
  'one drop loop': { slot: 700, make: oneDropLoop, tempo: LOOP_TEMPO },
  'shaker loop': { slot: 701, make: shakerLoop, tempo: LOOP_TEMPO },
  'dub bass loop': { slot: 702, make: dubBassLoop, tempo: LOOP_TEMPO },
  'skank loop': { slot: 703, make: skankLoop, tempo: LOOP_TEMPO },
} satisfies Record<string, Recipe>;

export type SoundName = keyof typeof RECIPES;

export const LIBRARY: Record<SoundName, Recipe> = RECIPES;
