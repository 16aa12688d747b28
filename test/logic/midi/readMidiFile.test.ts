import fc from 'fast-check';
import { strToU8 } from 'fflate';
import { writeMidi } from 'midi-file';
import { joinBytes } from '../../../src/formats/bytes';
import { writeMidiFile } from '../../../src/formats/midi/writeMidiFile';
import { chunkHeader, makeChunk } from '../../../src/formats/pcm/chunks';
import { numbersUpTo } from '../../../src/music/limits';
import { getSelectionTicks } from '../../../src/music/midi/midiSong';
import { PROJECT } from '../../support/audio/previewProject';
import {
  buildGrooveFile,
  buildMidiFile,
  buildTrack,
  decodeMidi,
} from '../../support/midiFiles';

const ONE_NOTE = buildMidiFile([buildTrack([{ tick: 96, pitch: 60 }])]);
const HEADER_SIZE = 14;

/** A format 0 file at 96 ticks per quarter note whose track holds exactly `trackBytes`. */
function buildRawFile(...trackBytes: number[]) {
  const trackHeader = [...strToU8('MTrk'), 0, 0, 0, trackBytes.length];
  return Uint8Array.of(
    ...ONE_NOTE.subarray(0, HEADER_SIZE),
    ...trackHeader,
    ...trackBytes,
  );
}

const readNotes = (bytes: Uint8Array) => decodeMidi(bytes).tracks[0].notes;

test('a note starts and ends within half a tick at any resolution', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 32767 }),
      fc.nat(1e6),
      fc.nat(1e5),
      (ticksPerBeat, tick, extraLength) => {
        const length = ticksPerBeat + extraLength;
        const [actual] = readNotes(
          buildMidiFile([buildTrack([{ tick, length, pitch: 60 }])], {
            ticksPerBeat,
          }),
        );
        const scale = 96 / ticksPerBeat;
        expect(Math.abs(actual.tick - tick * scale)).toBeLessThanOrEqual(0.5);
        expect(
          Math.abs(actual.tick + actual.length - (tick + length) * scale),
        ).toBeLessThanOrEqual(0.5);
      },
    ),
  );
});

test('SMPTE time is converted at the file’s tempo', () => {
  const track = buildTrack(
    [{ tick: 1000, pitch: 60 }],
    [{ type: 'setTempo', microsecondsPerBeat: 1_000_000 }],
  );
  const bytes = buildMidiFile([track], {
    framesPerSecond: 25,
    ticksPerFrame: 40,
  });
  expect(readNotes(bytes)[0].tick).toBe(96);
});

test('a format 0 file gives one track per channel', () => {
  const track = buildTrack([
    { tick: 0, pitch: 36, channel: 10 },
    { tick: 0, pitch: 60, channel: 2 },
  ]);
  const { tracks } = decodeMidi(buildMidiFile([track], { format: 0 }));
  expect(tracks.map(({ channel }) => channel)).toEqual([2, 10]);
});

test('each sequence of a format 2 file starts at tick 0', () => {
  const track = buildTrack([{ tick: 0, pitch: 60 }]);
  const { tracks } = decodeMidi(buildMidiFile([track, track], { format: 2 }));
  expect(tracks.map(({ notes }) => notes[0].tick)).toEqual([0, 0]);
});

test.each([
  [
    'running status and a velocity of 0',
    buildRawFile(96, 0x90, 60, 100, 24, 60, 0),
  ],
  ['no Note Off', buildRawFile(96, 0x90, 60, 100, 24, 0xff, 0x2f, 0)],
  [
    'a stray Note Off',
    buildRawFile(0, 0x80, 60, 0, 96, 0x90, 60, 100, 24, 60, 0),
  ],
  ['trailing padding', joinBytes([ONE_NOTE, new Uint8Array(100).fill(0x1a)])],
  [
    'an unknown chunk',
    joinBytes([
      ONE_NOTE.subarray(0, HEADER_SIZE),
      strToU8('XFIH\0\0\0\x02ab'),
      ONE_NOTE.subarray(HEADER_SIZE),
    ]),
  ],
  [
    'a RIFF wrapper',
    joinBytes([
      strToU8('RIFF\0\0\0\0RMID'),
      chunkHeader('data', ONE_NOTE.length),
      ONE_NOTE,
    ]),
  ],
])('a file with %s gives the same note', (_variant, bytes) => {
  expect(readNotes(bytes)).toEqual([
    { tick: 96, length: 24, pitch: 60, velocity: 100 },
  ]);
});

test.each([
  ['no notes', buildMidiFile([buildTrack([])]), /has no notes/],
  ['no bytes', new Uint8Array(0), /not a MIDI file/],
  [
    'a resolution of 0',
    Uint8Array.from(ONE_NOTE).fill(0, 12, HEADER_SIZE),
    /damaged/,
  ],
  ['half a Note On', buildRawFile(0, 0x90, 60), /damaged/],
])('a file with %s is rejected', (_flaw, bytes, expectedMessage) => {
  expect(() => decodeMidi(bytes)).toThrow(expectedMessage);
});

test('running status carries through a track of many batches', () => {
  const events = Array.from({ length: 5000 }, () => ({
    type: 'noteOn',
    deltaTime: 1,
    channel: 0,
    noteNumber: 60,
    velocity: 100,
  }));
  const bytes = writeMidi(
    { header: { format: 0, ticksPerBeat: 96 }, tracks: [events] },
    { running: true },
  );
  expect(readNotes(Uint8Array.from(bytes)).map(({ tick }) => tick)).toEqual(
    numbersUpTo(5000),
  );
});

test('every truncation is reported as damaged', () => {
  const bytes = buildGrooveFile();
  for (let size = 4; size < bytes.length; size++) {
    expect(() => decodeMidi(bytes.subarray(0, size))).toThrow(
      /damaged or incomplete/,
    );
  }
});

test('bars are counted through a change of time signature', () => {
  const signatureTrack = [
    { type: 'timeSignature', deltaTime: 384, numerator: 3, denominator: 4 },
  ];
  const song = decodeMidi(
    buildMidiFile([signatureTrack, buildTrack([{ tick: 700, pitch: 60 }])]),
  );
  expect(getSelectionTicks(song, { firstBar: 3, barCount: 1 })).toEqual({
    from: 672,
    to: 960,
  });
});

test('a UTF-8 track name is decoded', () => {
  const bytes = writeMidiFile({
    title: '',
    project: PROJECT,
    passage: { kind: 'scene', scene: 1 },
    sounds: { 2: { name: 'café' } },
  });
  expect(decodeMidi(bytes).tracks[0].name).toBe('A1 café');
});

describe('the sustain pedal', () => {
  const KEY_DOWN = [0x90, 60, 100];
  const KEY_UP = [0x80, 60, 0];
  const PEDAL_DOWN = [0xb0, 64, 64];
  const PEDAL_UP = [0xb0, 64, 63];
  const END_OF_TRACK = [0xff, 0x2f, 0];

  /** `messages` are 10 ticks apart. */
  function readLengths(...messages: number[][]) {
    const bytes = buildRawFile(
      ...messages.flatMap(message => [10, ...message]),
    );
    return decodeMidi(bytes).tracks.map(({ notes }) =>
      notes.map(({ length }) => length),
    );
  }

  test('holds a released note until it is lifted', () => {
    expect(
      readLengths(KEY_DOWN, PEDAL_DOWN, KEY_UP, PEDAL_UP, END_OF_TRACK),
    ).toEqual([[30]]);
  });

  test('does not end a note whose key is down', () => {
    expect(readLengths(KEY_DOWN, PEDAL_DOWN, PEDAL_UP, KEY_UP)).toEqual([[30]]);
  });

  test('does not hold a note that was released before it', () => {
    expect(readLengths(KEY_DOWN, KEY_UP, PEDAL_DOWN, PEDAL_UP)).toEqual([[10]]);
  });

  test('holds a note only until its pitch is played again', () => {
    expect(
      readLengths(PEDAL_DOWN, KEY_DOWN, KEY_UP, KEY_DOWN, KEY_UP, PEDAL_UP),
    ).toEqual([[20, 20]]);
  });

  test('is lifted at the end of the track', () => {
    expect(readLengths(KEY_DOWN, PEDAL_DOWN, KEY_UP, END_OF_TRACK)).toEqual([
      [30],
    ]);
  });

  test('has no effect on another channel', () => {
    expect(
      readLengths(KEY_DOWN, [0xb1, 64, 127], KEY_UP, END_OF_TRACK),
    ).toEqual([[20]]);
  });
});

test('an .rmi file without a MIDI header is reported as damaged', () => {
  const body = buildGrooveFile().fill(0x41, 0, 4);
  const bytes = makeChunk(
    'RIFF',
    joinBytes([Buffer.from('RMID'), makeChunk('data', body)]),
  );
  expect(() => decodeMidi(bytes)).toThrow(/damaged or incomplete/);
});
