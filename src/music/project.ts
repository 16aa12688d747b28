import type {
  Group,
  PadNumber,
  PatternId,
  PatternNumber,
  SceneNumber,
  Slot,
} from '../types/ids';
import type { Bars, Bpm, Frames, MidiPitch, Ticks } from '../types/units';

// A project is plain data and is never changed in place. An edit shares all that it
// leaves alone, so `===` on a pattern or a pad is a sound test for "untouched".

interface TimedEvent {
  tick: Ticks;
  /** Bits of the unit's record that nobody has explained. Kept as read; 0 in a new event. */
  spare: number;
}

export interface Note extends TimedEvent {
  kind: 'note';
  pad: PadNumber;
  pitch: MidiPitch;
  /** 1 to 127. */
  velocity: number;
  length: Ticks;
}

export interface FaderPoint extends TimedEvent {
  kind: 'fader';
  parameter: FaderParameter;
  /** 0 to 32,767. It holds until the next point. */
  value: number;
}

/** A recorded MIDI message or an unknown record. Never edited, but it moves with its bar. */
export interface KeptEvent extends TimedEvent {
  kind: 'kept';
  data: readonly number[];
}

export type PatternEvent = Note | FaderPoint | KeptEvent;

export interface Pattern {
  bars: Bars;
  /** In tick order. Events past the last bar are kept, and are silent. */
  events: readonly PatternEvent[];
}

export interface TimeSignature {
  numerator: number;
  denominator: number;
}

export interface Scene {
  patterns: Record<Group, PatternNumber>;
  signature: TimeSignature;
}

/** The unit has no names or colours for scenes, so the app keeps them. */
export interface SceneLabel {
  name: string;
  /** An index into the theme's label colours. */
  colour: number | null;
}

export type SceneLabels = Readonly<Partial<Record<SceneNumber, SceneLabel>>>;

export type PlayMode = 'oneshot' | 'key' | 'legato' | 'loop';
export type TimeMode = 'off' | 'tempo' | 'bars' | 'reverse';

export interface Pad {
  slot: Slot;
  /** 1 to 16, or 0 when the pad answers the note map. */
  midiChannel: number;
  trimStart: Frames;
  trimLength: Frames;
  /** The sound's own tempo, for stretching. */
  tempo: Bpm;
  /** 0 to 200; 100 is unity. */
  volume: number;
  /** Semitones, with hundredths. */
  pitch: number;
  /** -16 to 16. */
  pan: number;
  /** 0 to 255. */
  attack: number;
  /** 0 to 255. */
  release: number;
  timeMode: TimeMode;
  stretchBars: Bars;
  inMuteGroup: boolean;
  playMode: PlayMode;
  root: MidiPitch;
  /** A Supertone engine's two knobs, 0 to 254; null on every other pad. */
  knobs: readonly [number, number] | null;
}

/** An index into `FADER_PARAMETERS`. */
export type FaderParameter = number;

export interface Fader {
  /** What the group's fader is set to move. */
  parameter: FaderParameter;
  /** By parameter: 0 to 1, or null if it was never moved. */
  resting: readonly (number | null)[];
}

export interface Effects {
  /** An index into `EFFECT_NAMES`. */
  effect: number;
  /** The chosen effect's knobs, 0 to 1. */
  x: number;
  y: number;
  compressor: { drive: number; speed: number };
  sidechain: {
    length: number;
    shape: number;
    groups: Record<Group, { ducked: boolean; triggers: readonly PadNumber[] }>;
  } | null;
}

export interface Project {
  tempo: Bpm;
  /** 0 to 12, for 50 to 75 %. */
  swing: number;
  /** The length that a pattern has until it is first edited. */
  newPatternBars: Bars;
  /** An index into `SCALES`; 0 is chromatic. */
  scale: number;
  /** 0 for C. */
  key: number;
  faders: Record<Group, Fader>;
  effects: Effects | null;
  /** Twelve a group, by pad number less one. */
  pads: Record<Group, readonly Pad[]>;
  /** A pattern that was never edited is absent, and is empty. */
  patterns: Readonly<Partial<Record<PatternId, Pattern>>>;
  /** The scenes in use, by scene number less one. */
  scenes: readonly Scene[];
  selectedScene: SceneNumber;
  sceneLabels: SceneLabels;
  /** The scene at each position; null in a project that has never had a song. */
  song: readonly SceneNumber[] | null;
  /** EP-40: loop pads start by themselves. Such a project must hold no patterns. */
  hasLiveLoops: boolean;
}
