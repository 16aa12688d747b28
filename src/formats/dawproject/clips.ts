import { MAX_VELOCITY } from '../../music/limits';
import type { PadTrack } from '../../music/score';
import { secondsToTicks, TICKS_PER_QUARTER } from '../../music/time';
import type { Group } from '../../types/ids';
import type { Bpm, Frames, Hertz, Ticks } from '../../types/units';
import { buildElement } from './xml';

/** A stereo WAV file in the archive that starts at bar 1. */
export interface AudioTrack {
  name: string;
  group: Group | null;
  entryName: string;
  frameCount: Frames;
  sampleRate: Hertz;
}

/** DAWproject's beats are quarter notes in every time signature. */
export function toBeats(ticks: Ticks): number {
  return ticks / TICKS_PER_QUARTER;
}

export function buildNoteClip(
  { name, notes }: PadTrack,
  length: Ticks,
): string {
  const noteElements = notes.map(note =>
    buildElement('Note', {
      time: toBeats(note.tick),
      duration: toBeats(Math.max(1, note.length)),
      channel: 0,
      key: note.pitch,
      vel: (note.velocity / MAX_VELOCITY).toFixed(6),
    }),
  );
  return buildElement(
    'Clip',
    { name, time: 0, duration: toBeats(length), playStart: 0 },
    [buildElement('Notes', {}, noteElements)],
  );
}

export function buildAudioClip(
  { name, entryName, frameCount, sampleRate }: AudioTrack,
  tempo: Bpm,
): string {
  const seconds = frameCount / sampleRate;
  const beats = toBeats(secondsToTicks(seconds, tempo));
  const audio = buildElement(
    'Audio',
    { channels: 2, duration: seconds, sampleRate },
    [buildElement('File', { path: entryName })],
  );
  // The two warp points map the file to the beat grid at its original speed.
  const warps = buildElement(
    'Warps',
    { contentTimeUnit: 'seconds', timeUnit: 'beats' },
    [
      audio,
      buildElement('Warp', { time: 0, contentTime: 0 }),
      buildElement('Warp', { time: beats, contentTime: seconds }),
    ],
  );
  return buildElement(
    'Clip',
    { name, time: 0, duration: beats, playStart: 0 },
    [warps],
  );
}
