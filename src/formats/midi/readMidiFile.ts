import { parseMidi, type MidiHeader } from 'midi-file';
import type {
  MidiNote,
  MidiSong,
  MidiTrack,
  SignatureChange,
} from '../../music/midi/midiSong';
import { FOUR_FOUR, TICKS_PER_QUARTER } from '../../music/time';
import { AppError } from '../../types/errors';
import { stepsBetween } from '../../types/steps';
import type { Bpm, Ticks } from '../../types/units';
import type { Steps } from '../../types/work';
import { createDamagedMidiError, splitMidiChunks } from './midiChunks';
import { parseTrackBatches } from './parseTrackBatches';
import { readTrackEvents, type TrackContents } from './readTrackEvents';

/** The standard's tempo for a file that states none. */
const DEFAULT_MIDI_TEMPO: Bpm = 120;

const MAX_TRACK_COUNT = 256;
/** The SMPTE frame rate that the header stores as 29. */
const DROP_FRAME_RATE = 30_000 / 1001;

type ConvertTick = (fileTick: number) => Ticks;

/** An SMPTE division counts real time, which `tempo` turns into quarter notes. */
function getTicksPerQuarter(
  { ticksPerBeat, framesPerSecond = 0, ticksPerFrame = 0 }: MidiHeader,
  tempo: Bpm,
): number {
  const frameRate = framesPerSecond === 29 ? DROP_FRAME_RATE : framesPerSecond;
  const ticksPerQuarter =
    ticksPerBeat ?? (frameRate * ticksPerFrame * 60) / tempo;
  if (ticksPerQuarter === 0) {
    throw createDamagedMidiError();
  }
  return ticksPerQuarter;
}

/** Of several tempos on the earliest tick, the last one is in effect. */
function findFirstTempo(tracks: readonly TrackContents[]): Bpm | null {
  const tempos = tracks.flatMap(track => track.tempos);
  if (tempos.length === 0) {
    return null;
  }
  return tempos.reduce((first, other) =>
    other.tick <= first.tick ? other : first,
  ).tempo;
}

function mergeSignatures(
  tracks: readonly TrackContents[],
  convertTick: ConvertTick,
): SignatureChange[] {
  const signaturesByTick = new Map([[0, FOUR_FOUR]]);
  for (const { tick, signature } of tracks.flatMap(track => track.signatures)) {
    signaturesByTick.set(convertTick(tick), signature);
  }
  return [...signaturesByTick]
    .map(([tick, signature]) => ({ tick, signature }))
    .sort((a, b) => a.tick - b.tick);
}

function splitChannels(
  { name, notesByChannel }: TrackContents,
  trackIndex: number,
): MidiTrack[] {
  const trackName = name || `Track ${trackIndex + 1}`;
  return [...notesByChannel]
    .sort(([channelA], [channelB]) => channelA - channelB)
    .map(([channel, notes]) => ({
      name:
        notesByChannel.size > 1
          ? `Channel ${channel} · ${trackName}`
          : trackName,
      channel,
      notes,
    }));
}

/** Converts in place, since a large file has millions of notes. Start and end are rounded separately. */
function convertNoteTimes(
  notes: readonly MidiNote[],
  convertTick: ConvertTick,
): void {
  for (const note of notes) {
    const endTick = convertTick(note.tick + note.length);
    note.tick = convertTick(note.tick);
    note.length = Math.max(1, endTick - note.tick);
  }
}

/** Reads a standard MIDI file of format 0, 1 or 2. Every track starts at tick 0. */
export function* readMidiFile(bytes: Uint8Array): Steps<MidiSong> {
  const { headerChunk, trackBodies } = splitMidiChunks(bytes);
  const contents: TrackContents[] = [];
  for (const [index, body] of trackBodies.entries()) {
    const steps = readTrackEvents(parseTrackBatches(body));
    contents.push(
      yield* stepsBetween(
        index / trackBodies.length,
        (index + 1) / trackBodies.length,
        steps,
      ),
    );
  }

  const tracks = contents.flatMap(splitChannels);
  if (tracks.length === 0) {
    throw new AppError('unrecognisedFile', 'This MIDI file has no notes.');
  }
  if (tracks.length > MAX_TRACK_COUNT) {
    throw new AppError(
      'limit',
      `This MIDI file has more than ${MAX_TRACK_COUNT} tracks. Export only those that you need.`,
    );
  }
  const tempo = findFirstTempo(contents);
  const ticksPerQuarter = getTicksPerQuarter(
    parseMidi(headerChunk).header,
    tempo ?? DEFAULT_MIDI_TEMPO,
  );
  const convertTick: ConvertTick = fileTick =>
    Math.round((fileTick * TICKS_PER_QUARTER) / ticksPerQuarter);
  for (const track of tracks) {
    convertNoteTimes(track.notes, convertTick);
    yield 1;
  }
  const endTick = convertTick(
    contents.reduce((latest, track) => Math.max(latest, track.endTick), 0),
  );
  return {
    tempo,
    endTick,
    signatures: mergeSignatures(contents, convertTick),
    tracks,
  };
}
