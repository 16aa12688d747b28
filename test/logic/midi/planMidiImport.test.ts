import fc from 'fast-check';
import { writeMidiFile } from '../../../src/formats/midi/writeMidiFile';
import { applyEdit } from '../../../src/music/edits/applyEdit';
import { inTickOrder } from '../../../src/music/edits/eventLists';
import { getLastBar } from '../../../src/music/midi/midiSong';
import { planMidiImport } from '../../../src/music/midi/planMidiImport';
import {
  suggestDrumMapping,
  suggestMapping,
  suggestTracks,
} from '../../../src/music/midi/trackMapping';
import { getScenePattern } from '../../../src/music/scenes';
import { KICK, PROJECT, SNARE } from '../../support/audio/previewProject';
import { buildGrooveFile, decodeMidi } from '../../support/midiFiles';
import { faderPoint, note, scene } from '../../support/projects/builders';

const GROOVE = decodeMidi(buildGrooveFile());
const [DRUM_TRACK, BASS_TRACK] = GROOVE.tracks;
const NO_SOUNDS = new Array(12).fill(null);
const BASS = {
  track: BASS_TRACK,
  mapping: { kind: 'melody', pad: 1, transposition: 0 },
};

function planImport(changes = {}, project = PROJECT) {
  return planMidiImport(project, {
    name: 'Groove',
    song: GROOVE,
    tracks: [BASS],
    bars: { firstBar: 1, barCount: 2 },
    sceneNumber: 1,
    group: 'A',
    keepsNotes: false,
    adoptsTiming: false,
    ...changes,
  });
}

function applyImport(changes = {}, project = PROJECT) {
  return applyEdit(project, planImport(changes, project).edit);
}

test.each([
  ['Kick', 60],
  ['A7 808 kick', 60],
  ['A7 soft kick', 36],
  ['A7 bass', 36],
])(
  'the C2 of track “%s” plays the sound “soft kick” at pitch %i',
  (name, expectedPitch) => {
    const track = { name, channel: 1, notes: [note({ pitch: 36 })] };
    const mapping = suggestMapping(track, ['soft kick', ...NO_SOUNDS.slice(1)]);
    expect(planImport({ tracks: [{ track, mapping }] }).notes).toMatchObject([
      { pad: 1, pitch: expectedPitch },
    ]);
  },
);

test('drums go to the pads whose sounds are named like them', () => {
  const soundNames = Object.assign(
    [...NO_SOUNDS],
    ['open hat', 'HH_01', 'dry snare', '808 Kick'],
  );
  expect(suggestDrumMapping(DRUM_TRACK, soundNames).padsByPitch).toEqual({
    36: 4,
    38: 3,
    42: 2,
  });
});

test('without sounds, drums follow the unit’s note map', () => {
  expect(suggestDrumMapping(DRUM_TRACK, NO_SOUNDS).padsByPitch).toEqual({
    36: 10,
    38: 12,
    42: 4,
  });
});

test('a drum plays its pad at the root pitch', () => {
  const tracks = [
    { track: DRUM_TRACK, mapping: { kind: 'drums', padsByPitch: { 36: 10 } } },
  ];
  expect(applyImport({ tracks }).patterns.A01.events).toEqual(
    [0, 192, 384, 576].map(tick => note({ tick })),
  );
});

test('drums without a pad are counted as omitted', () => {
  const tracks = [
    { track: DRUM_TRACK, mapping: { kind: 'drums', padsByPitch: { 36: 10 } } },
  ];
  expect(planImport({ tracks }).omittedCount).toBe(20);
});

test('the selected bars of a melody move to the start of the pattern', () => {
  expect(
    applyImport({ bars: { firstBar: 2, barCount: 1 } }).patterns.A01,
  ).toEqual({
    bars: 1,
    events: [
      note({ pad: 1, pitch: 52, length: 144 }),
      note({ tick: 192, pad: 1, pitch: 50, length: 144 }),
    ],
  });
});

test('a note that is transposed out of range is omitted', () => {
  const tracks = [
    { ...BASS, mapping: { ...BASS.mapping, transposition: -48 } },
  ];
  expect(planImport({ tracks }).notes.map(({ pitch }) => pitch)).toEqual([
    0, 4, 2,
  ]);
});

test('kept notes repeat under a longer import', () => {
  const { events } = applyImport({ keepsNotes: true }).patterns.A01;
  expect(events.filter(({ pad }) => pad !== 1)).toEqual([
    KICK,
    SNARE,
    { ...KICK, tick: 384 },
    { ...SNARE, tick: 480 },
  ]);
});

test('replacing the notes keeps the fader moves', () => {
  const project = {
    ...PROJECT,
    patterns: { A01: { bars: 2, events: [faderPoint()] } },
  };
  expect(applyImport({}, project).patterns.A01.events).toContainEqual(
    faderPoint(),
  );
});

test('the file’s tempo is adopted on request', () => {
  expect(applyImport({ adoptsTiming: true }).tempo).toBe(100);
});

test('a group without a pattern gets one', () => {
  const project = applyImport(
    {},
    { ...PROJECT, scenes: [scene([0, 1, 1, 1])] },
  );
  expect(getScenePattern(project, project.scenes[0], 'A').events).toHaveLength(
    4,
  );
});

test('more bars than a pattern holds are refused', () => {
  expect(() => planImport({ bars: { firstBar: 1, barCount: 100 } })).toThrow(
    /up to 99 bars/,
  );
});

test('an exported scene imports to the same notes', () => {
  const noteArbitrary = fc.record({
    tick: fc.nat(700),
    pad: fc.integer({ min: 1, max: 12 }),
    pitch: fc.nat(127),
    velocity: fc.integer({ min: 1, max: 127 }),
    length: fc.integer({ min: 1, max: 60 }),
  });
  fc.assert(
    fc.property(
      fc.uniqueArray(noteArbitrary, {
        minLength: 1,
        selector: ({ pitch }) => pitch,
      }),
      values => {
        const events = inTickOrder(values.map(note));
        const project = { ...PROJECT, patterns: { A01: { bars: 2, events } } };
        const song = decodeMidi(
          writeMidiFile({
            title: 'Scene',
            project,
            passage: { kind: 'scene', scene: 1 },
            sounds: { 1: { name: 'bass drum' } },
          }),
        );
        const tracks = suggestTracks(song, 'A').map(track => ({
          track,
          mapping: suggestMapping(track, NO_SOUNDS),
        }));
        const imported = applyImport({
          song,
          tracks,
          bars: { firstBar: 1, barCount: getLastBar(song) },
        }).patterns.A01;
        expect(imported.bars).toBe(2);
        expect(new Set(imported.events)).toEqual(new Set(events));
      },
    ),
  );
});
