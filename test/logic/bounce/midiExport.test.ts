import fc from 'fast-check';
import { parseMidi, type MidiEvent } from 'midi-file';
import { writeMidiFile } from '../../../src/formats/midi/writeMidiFile';
import { padName } from '../../../src/music/pads';
import type { PatternEvent, Project } from '../../../src/music/project';
import { toAsciiLabel } from '../../../src/music/score';
import { createFaderPoint } from '../../support/audio/renders';
import { BEAT, BEAT_SOUNDS } from '../../support/bounce/beat';
import { anyProject } from '../../support/projects/arbitraries';
import { note, scene } from '../../support/projects/builders';

function exportSong(project: Project) {
  return parseMidi(
    writeMidiFile({
      title: 'Beat',
      project,
      passage: { kind: 'song' },
      sounds: BEAT_SOUNDS,
    }),
  );
}

function exportPattern(events: PatternEvent[]) {
  return exportSong({
    ...BEAT,
    patterns: { A01: { bars: 2, events } },
    song: [1],
  });
}

function listEvents(track: MidiEvent[], ...types: MidiEvent['type'][]): any[] {
  let tick = 0;
  return track
    .map(event => ({ ...event, tick: (tick += event.deltaTime) }))
    .filter(({ type }) => types.includes(type));
}

function getTrackName(track: MidiEvent[]): string {
  return listEvents(track, 'trackName')[0].text;
}

/** Pairs each note-off with the oldest open note of its pitch. */
function importNotes(track: MidiEvent[]) {
  const notes: {
    tick: number;
    pitch: number;
    velocity: number;
    length: number | null;
  }[] = [];
  for (const { type, tick, noteNumber, velocity } of listEvents(
    track,
    'noteOn',
    'noteOff',
  )) {
    if (type === 'noteOn') {
      notes.push({ tick, pitch: noteNumber, velocity, length: null });
    } else {
      const openNote = notes.find(
        ({ pitch, length }) => pitch === noteNumber && length === null,
      )!;
      openNote.length = tick - openNote.tick;
    }
  }
  return notes;
}

test('the file is format 1 at 96 ticks to a quarter note', () => {
  expect(exportSong(BEAT).header).toMatchObject({
    format: 1,
    ticksPerBeat: 96,
  });
});

test('each pad with notes has a named track', () => {
  expect(exportSong(BEAT).tracks.map(getTrackName)).toEqual([
    'Beat',
    'A7 kick',
    'A8 snare',
    'B7 bass',
  ]);
});

test('the first track has the tempo', () => {
  const [conductor] = exportSong({ ...BEAT, tempo: 93.5 }).tracks;
  expect(listEvents(conductor, 'setTempo')).toMatchObject([
    { tick: 0, microsecondsPerBeat: 641711 },
  ]);
});

test('each change of time signature is written', () => {
  const scenes = [
    scene(),
    scene([1, 1, 1, 1], { numerator: 6, denominator: 8 }),
  ];
  const [conductor] = exportSong({
    ...BEAT,
    scenes,
    song: [1, 1, 2, 1],
  }).tracks;
  expect(listEvents(conductor, 'timeSignature')).toMatchObject([
    { tick: 0, numerator: 4, denominator: 4 },
    { tick: 768, numerator: 6, denominator: 8 },
    { tick: 1056, numerator: 4, denominator: 4 },
  ]);
});

test('each song position has a marker with its scene’s name in UTF-8', () => {
  const [conductor] = exportSong({
    ...BEAT,
    sceneLabels: { 2: { name: 'サビ', colour: null } },
  }).tracks;
  const markers = listEvents(conductor, 'marker').map(({ tick, text }) => [
    tick,
    Buffer.from(text, 'latin1').toString(),
  ]);
  expect(markers).toEqual([
    [0, 'Scene 1'],
    [384, 'サビ'],
    [768, 'Scene 1'],
  ]);
});

test('a pattern is repeated for each song position', () => {
  expect(
    importNotes(exportSong(BEAT).tracks[2]).map(({ tick }) => tick),
  ).toEqual([96, 480, 864]);
});

test('every track lasts until the end of the song', () => {
  const endTicks = exportSong(BEAT).tracks.map(
    track => listEvents(track, 'endOfTrack')[0].tick,
  );
  expect(endTicks).toEqual([1152, 1152, 1152, 1152]);
});

test('automation is a controller that rests in scenes without it', () => {
  const B01 = { bars: 1, events: [createFaderPoint(48, 'LPF', 0.25)] };
  const { tracks } = exportSong({
    ...BEAT,
    patterns: { ...BEAT.patterns, B01 },
    song: [1, 2],
  });
  expect(listEvents(tracks.at(-1)!, 'controller')).toMatchObject([
    { tick: 0, channel: 1, controllerType: 74, value: 127 },
    { tick: 48, value: 32 },
    { tick: 384, value: 127 },
  ]);
});

test('a note ends before the next one on the same tick starts', () => {
  const { tracks } = exportPattern([
    note({ tick: 0, length: 24 }),
    note({ tick: 24, length: 24 }),
  ]);
  expect(
    listEvents(tracks[1], 'noteOn', 'noteOff').map(({ type }) => type),
  ).toEqual(['noteOn', 'noteOff', 'noteOn', 'noteOff']);
});

test('a note that encloses another of its pitch ends where that one starts', () => {
  const { tracks } = exportPattern([
    note({ tick: 0, length: 300 }),
    note({ tick: 96, length: 24 }),
  ]);
  expect(importNotes(tracks[1]).map(({ length }) => length)).toEqual([96, 24]);
});

test('exported notes, imported again, are the same notes', () => {
  const anyNote = fc.record({
    tick: fc.integer({ min: 0, max: 767 }),
    pad: fc.integer({ min: 1, max: 12 }),
    pitch: fc.integer({ min: 0, max: 127 }),
    velocity: fc.integer({ min: 1, max: 127 }),
    length: fc.integer({ min: 1, max: 2000 }),
  });
  // Distinct pitches on a pad rule out the enclosing notes that MIDI cannot represent.
  const anyNotes = fc.uniqueArray(anyNote, {
    selector: ({ pad, pitch }) => `${pad} ${pitch}`,
    maxLength: 60,
    size: 'max',
  });
  fc.assert(
    fc.property(anyNotes, notes => {
      const events = notes
        .map(values => note(values))
        .sort((a, b) => a.tick - b.tick);
      const importedNotes = exportPattern(events).tracks.flatMap(track =>
        importNotes(track).map(values => ({
          ...values,
          label: getTrackName(track).split(' ')[0],
        })),
      );
      const expectedNotes = notes.map(({ pad, ...values }) => ({
        ...values,
        label: toAsciiLabel(padName({ group: 'A', pad })),
      }));
      expect(importedNotes).toHaveLength(notes.length);
      expect(importedNotes).toEqual(expect.arrayContaining(expectedNotes));
    }),
    { numRuns: 30 },
  );
});

test('any project exports a file in which every note ends after it starts', () => {
  fc.assert(
    fc.property(anyProject, project => {
      const notes = exportSong(project).tracks.flatMap(importNotes);
      expect(
        notes.filter(({ length }) => length === null || length < 1),
      ).toEqual([]);
    }),
    { numRuns: 30 },
  );
});
