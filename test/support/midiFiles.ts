import { writeMidi, type MidiEvent } from 'midi-file';
import { readMidiFile } from '../../src/formats/midi/readMidiFile';
import { finishSteps } from '../../src/types/steps';

interface FileNote {
  tick: number;
  pitch: number;
  length?: number;
  velocity?: number;
  /** 1 to 16. */
  channel?: number;
}

/** `leadingEvents` are placed at tick 0. */
export function buildTrack(
  notes: readonly FileNote[],
  leadingEvents: object[] = [],
) {
  const timedEvents = notes
    .flatMap(({ tick, pitch, length = 24, velocity = 100, channel = 1 }) => {
      const address = { channel: channel - 1, noteNumber: pitch };
      return [
        { ...address, type: 'noteOn', tick, velocity },
        { ...address, type: 'noteOff', tick: tick + length, velocity: 0 },
      ];
    })
    .sort((a, b) => a.tick - b.tick);
  return [
    ...leadingEvents.map(event => ({ deltaTime: 0, ...event })),
    ...timedEvents.map((event, index) => ({
      ...event,
      deltaTime: event.tick - (timedEvents[index - 1]?.tick ?? 0),
    })),
    { type: 'endOfTrack', deltaTime: 0 },
  ];
}

export function buildMidiFile(tracks: object[][], header: object = {}) {
  return Uint8Array.from(
    writeMidi({
      header: {
        format: 1,
        numTracks: tracks.length,
        ticksPerBeat: 96,
        ...header,
      },
      tracks: tracks as MidiEvent[][],
    }),
  );
}

export function decodeMidi(bytes: Uint8Array) {
  return finishSteps(readMidiFile(bytes));
}

/** Two bars at 100 BPM: 24 drum notes on channel 10, and 4 bass notes. */
export function buildGrooveFile() {
  const drumNotes = [0, 192, 384, 576].flatMap(start => [
    { tick: start, pitch: 36 },
    { tick: start + 96, pitch: 38 },
    ...[0, 48, 96, 144].map(offset => ({ tick: start + offset, pitch: 42 })),
  ]);
  const bassNotes = [45, 48, 52, 50].map((pitch, index) => ({
    tick: index * 192,
    pitch,
    length: 144,
  }));
  return buildMidiFile([
    buildTrack([], [{ type: 'setTempo', microsecondsPerBeat: 600_000 }]),
    buildTrack(
      drumNotes.map(drumNote => ({ ...drumNote, channel: 10 })),
      [{ type: 'trackName', text: 'Drums' }],
    ),
    buildTrack(bassNotes, [{ type: 'trackName', text: 'Bass' }]),
  ]);
}
