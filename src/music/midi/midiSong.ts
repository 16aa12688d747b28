import type { Bars, Bpm, MidiPitch, Ticks } from '../../types/units';
import type { TimeSignature } from '../project';
import { ticksPerBar } from '../time';

/** Times are in the app's ticks. */
export interface MidiNote {
  tick: Ticks;
  length: Ticks;
  pitch: MidiPitch;
  velocity: number;
}

/** The notes of one channel in one track of a file. */
export interface MidiTrack {
  name: string;
  /** 1 to 16. */
  channel: number;
  /** In tick order, and never empty. */
  notes: readonly MidiNote[];
}

export interface SignatureChange {
  tick: Ticks;
  signature: TimeSignature;
}

export interface MidiSong {
  /** The file's first tempo, or null if it states none. */
  tempo: Bpm | null;
  /** In tick order. The first is at tick 0. */
  signatures: readonly SignatureChange[];
  /** Where the longest track ends. */
  endTick: Ticks;
  /** Never empty. */
  tracks: readonly MidiTrack[];
}

export interface BarSelection {
  /** Counted from 1. */
  firstBar: number;
  barCount: Bars;
}

export interface TickRange {
  from: Ticks;
  /** Exclusive. */
  to: Ticks;
}

interface SignatureRun extends SignatureChange {
  firstBar: number;
}

/** The last run of bars in one signature for which `hasStarted` is true. Each change starts a bar. */
function findSignatureRun(
  { signatures }: MidiSong,
  hasStarted: (run: SignatureRun) => boolean,
): SignatureRun {
  let run = { ...signatures[0], firstBar: 1 };
  for (const change of signatures.slice(1)) {
    const barCount = Math.ceil(
      (change.tick - run.tick) / ticksPerBar(run.signature),
    );
    const nextRun = { ...change, firstBar: run.firstBar + barCount };
    if (!hasStarted(nextRun)) {
      break;
    }
    run = nextRun;
  }
  return run;
}

function getBarNumber(song: MidiSong, tick: Ticks): number {
  const run = findSignatureRun(song, candidate => candidate.tick <= tick);
  return (
    run.firstBar + Math.floor((tick - run.tick) / ticksPerBar(run.signature))
  );
}

function getBarTick(song: MidiSong, bar: number): Ticks {
  const run = findSignatureRun(song, ({ firstBar }) => firstBar <= bar);
  return run.tick + (bar - run.firstBar) * ticksPerBar(run.signature);
}

export function getBarSignature(song: MidiSong, bar: number): TimeSignature {
  return findSignatureRun(song, ({ firstBar }) => firstBar <= bar).signature;
}

export function getSelectionTicks(
  song: MidiSong,
  { firstBar, barCount }: BarSelection,
): TickRange {
  return {
    from: getBarTick(song, firstBar),
    to: getBarTick(song, firstBar + barCount),
  };
}

/** The bars from the first note start of `tracks` to the last. */
export function getPlayedBars(
  song: MidiSong,
  tracks: readonly MidiTrack[] = song.tracks,
): BarSelection {
  const firstTick = Math.min(...tracks.map(({ notes }) => notes[0].tick));
  const lastTick = Math.max(
    ...tracks.map(({ notes }) => notes[notes.length - 1].tick),
  );
  const firstBar = getBarNumber(song, firstTick);
  return { firstBar, barCount: getBarNumber(song, lastTick) - firstBar + 1 };
}

/** Trailing silence counts only in whole bars, since many files end just past a bar line. */
export function getLastBar(song: MidiSong): number {
  const { firstBar, barCount } = getPlayedBars(song);
  const lastCompleteBar = getBarNumber(song, song.endTick) - 1;
  return Math.max(firstBar + barCount - 1, lastCompleteBar);
}

export function getSongRange(song: MidiSong): TickRange {
  return getSelectionTicks(song, { firstBar: 1, barCount: getLastBar(song) });
}
