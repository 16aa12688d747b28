import type {
  Group,
  PadId,
  PadNumber,
  PatternId,
  SceneNumber,
} from '../../../src/types/ids';
import type { Bars, Bpm, Ticks } from '../../../src/types/units';
import type { PadFields } from '../../sampler/archive/padRecord';
import type { SoundName } from '../sounds/library';
import type { Lane } from './steps';

// Each list is in the order of the numbers that a project stores.
// prettier-ignore
export const FADERS = [
  'LVL', 'PTC', 'TIM', 'LPF', 'HPF', 'FX', 'ATK', 'REL', 'PAN', 'TUNE', 'VEL', 'MOD',
] as const;
export const SCALES = [
  'chromatic',
  'major',
  'minor',
  'dorian',
  'phrygian',
  'lydian',
  'mixolydian',
] as const;
export const EFFECTS = ['off', 'delay', 'reverb'] as const;

export type Fader = (typeof FADERS)[number];
export type Meter = [numerator: number, denominator: number];

export const COMMON_TIME: Meter = [4, 4];

/** A Supertone pad gives its engine's slot itself. */
export type Voice = SoundName | 'supertone';

export interface ScoredPad extends Partial<PadFields> {
  sound: Voice;
}

export type Kit = Record<PadNumber, ScoredPad>;

export interface ScoredPattern {
  bars: Bars;
  /** Also that of each scene that plays the pattern in group A. */
  meter?: Meter;
  lanes: Partial<Record<Voice, Lane>>;
  /** The fader glides through these values, from 0 to 1, over the whole pattern. */
  moves?: Partial<Record<Fader, number[]>>;
}

/** A demo project as it is written down. */
export interface Score {
  tempo: Bpm;
  /** How late each second sixteenth comes, which is also the unit's swing setting. */
  swing: Ticks;
  /** 0 for C. */
  key: number;
  scale: (typeof SCALES)[number];
  pads: Record<Group, Kit>;
  /** Resting values. A group's fader is set to the first that it names. */
  faders: Partial<Record<Group, Partial<Record<Fader, number>>>>;
  /** Without one it is a `live` project, whose loop pads start by themselves. */
  arrangement?: Arrangement;
}

export interface Arrangement {
  effect: { type: (typeof EFFECTS)[number]; x: number; y: number };
  sidechain?: { source: PadId; ducks: Group[] };
  patterns: Record<PatternId, ScoredPattern>;
  /** The pattern numbers for groups A to D. */
  scenes: [number, number, number, number][];
  song: SceneNumber[];
}
