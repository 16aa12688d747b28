import type { PadId, PatternId, SceneNumber } from '../../types/ids';
import type { Bars, Bpm } from '../../types/units';
import type { BarsRequest } from './BarsRequest';
import type {
  Pad,
  Pattern,
  PatternEvent,
  Scene,
  SceneLabels,
} from '../project';

interface BeforeAndAfter<Value> {
  before: Value;
  after: Value;
}

/**
 * Takes the `before` events out of a pattern and puts the `after` events in. It names no
 * other event, so it still fits after more has been recorded on the unit.
 */
export interface EventsChange extends BeforeAndAfter<readonly PatternEvent[]> {
  target: 'events';
  pattern: PatternId;
  /** The length that the pattern gets if this is its first edit. */
  bars: Bars;
}

/** Replaces a whole pattern, so it fits only the very pattern that it was made for. Null is absent. */
export interface PatternChange extends BeforeAndAfter<Pattern | null> {
  target: 'pattern';
  pattern: PatternId;
}

/** Sets a pattern's length and leaves its events where they are. */
export interface BarsChange extends BeforeAndAfter<Bars> {
  target: 'bars';
  pattern: PatternId;
}

/** All that refers to scenes by number. */
export interface Arrangement {
  scenes: readonly Scene[];
  selectedScene: SceneNumber;
  sceneLabels: SceneLabels;
  song: readonly SceneNumber[] | null;
}

/** Fits as long as the scenes and positions that it changes are still as they were. */
export interface ArrangementChange extends BeforeAndAfter<Arrangement> {
  target: 'arrangement';
  /** Scenes got other numbers, so the change fits only the very scenes and song that it was made for. */
  renumbers: boolean;
}

export interface TempoChange extends BeforeAndAfter<Bpm> {
  target: 'tempo';
}

export interface PadChange extends BeforeAndAfter<Pad> {
  target: 'pad';
  pad: PadId;
}

/** The user agreed that loops will no longer start by themselves. */
export interface LiveLoopsChange extends BeforeAndAfter<boolean> {
  target: 'liveLoops';
}

export type Change =
  | EventsChange
  | PatternChange
  | BarsChange
  | ArrangementChange
  | TempoChange
  | PadChange
  | LiveLoopsChange;

/** What one gesture did. Its changes are applied in order: all of them, or none. */
export interface Edit {
  /** Such as "Moved a note". */
  title: string;
  /** Such as "B02 · C4 to D4". */
  detail: string;
  changes: readonly Change[];
  /** Present for a Double, Insert or Remove, which Keep both repeats on the unit's newer patterns. */
  barsRequest?: BarsRequest;
  /** Present if the edit must change only this scene, so that it conflicts once another shares its patterns. */
  targetScene?: SceneNumber;
  /** Another install seems to have committed it, so it is a conflict even where its changes fit. */
  mayBeCommitted?: boolean;
}

export interface StagedEdit extends Edit {
  id: string;
}
