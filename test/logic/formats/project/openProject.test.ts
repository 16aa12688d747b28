import {
  blankProjectFile,
  openProject,
} from '../../../../src/formats/project/projectFile';
import { BLANK_PROJECT } from '../../../../src/music/blankProject';
import { BLANK_PAD } from '../../../../src/music/pads';
import {
  faderPoint,
  keptEvent,
  liveArchive,
  note,
  oldFormArchive,
  scene,
} from '../../../support/projects/builders';
import {
  f32,
  rawArchive,
  rawEffects,
  rawNote,
  rawPad,
  rawPattern,
  rawScenes,
  rawSettings,
  u16,
  withBytes,
  type RawMembers,
} from '../../../support/projects/rawArchives';
import { outcomeOf } from '../../../support/projects/refusals';

const read = (members: RawMembers) => openProject(rawArchive(members)).project;

test('an unused slot is six folders and the blank project', () => {
  expect(blankProjectFile().bytes).toEqual(rawArchive({}));
  expect(read({})).toEqual(BLANK_PROJECT);
  expect(read({ 'pads/a/p01': rawPad(), settings: rawSettings() })).toEqual(
    BLANK_PROJECT,
  );
});

test('reads every setting of a pad', () => {
  const record = rawPad(27, {
    1: [...u16(935), 3],
    4: u16(200),
    8: [0, 0, 1],
    12: f32(87.5),
    16: [150, -3, -4, 5, 6, 2, 9, 1, 48, -1, 50],
  });
  expect(read({ 'pads/d/p02': record }).pads.D[1]).toEqual({
    slot: 935,
    midiChannel: 3,
    trimStart: 200,
    trimLength: 65536,
    tempo: 87.5,
    volume: 150,
    pitch: -2.5,
    pan: -4,
    attack: 5,
    release: 6,
    timeMode: 'bars',
    inMuteGroup: true,
    playMode: 'key',
    root: 48,
    stretchBars: 0.5,
    knobs: null,
  });
});

test('only a Supertone pad has knobs, and its unset bytes read as blank', () => {
  const { pads, hasLiveLoops } = openProject(liveArchive()).project;
  expect(pads.B[6]).toEqual({ ...BLANK_PAD, slot: 1002, knobs: [17, 231] });
  expect(pads.D[0]).toMatchObject({ playMode: 'loop', knobs: null });
  expect(hasLiveLoops).toBe(true);
});

test.each([false, true])('reads each kind of record (EP-40: %s)', isEp40 => {
  const records = [
    rawNote(301, 12, 64, 8),
    [...u16(302), 1, 3, 0, ...u16(32767), 0],
    [...u16(303), 0x4a, 0xe0, 0, 0x40, 0, 0],
    rawNote(304, 1, 0),
  ];
  expect(
    read({ 'patterns/c07': rawPattern(3, records, isEp40) }).patterns.C07,
  ).toEqual({
    bars: 3,
    events: [
      note({ tick: 301, pad: 12, velocity: 64, spare: 8 }),
      faderPoint({ tick: 302, parameter: 3, value: 32767 }),
      keptEvent({ tick: 303 }),
      keptEvent({ tick: 304, data: [0, 60, 0, 24, 0] }),
    ],
  });
});

test('reads settings and effects', () => {
  const project = read({
    settings: withBytes(rawSettings(93.5, 224), {
      [24 + 48 + 12]: f32(0.25),
      217: 3,
      220: [5, 4, 2, 9],
    }),
    fx_settings: withBytes(rawEffects(2), {
      16: f32(0.75),
      80: f32(0.125),
      152: [0, 0x06, 0, 0x80],
    }),
  });
  expect(project).toMatchObject({
    tempo: 93.5,
    swing: 5,
    newPatternBars: 4,
    scale: 2,
    key: 9,
  });
  expect(project.faders.B.parameter).toBe(3);
  expect(project.faders.B.resting.slice(2, 5)).toEqual([null, 0.25, null]);
  expect(project.effects).toMatchObject({ effect: 2, x: 0.75, y: 0.125 });
  expect(project.effects?.sidechain?.groups).toMatchObject({
    A: { ducked: false, triggers: [10, 11] },
    B: { ducked: true, triggers: [] },
  });
});

test.each([
  ['differs from the filler', { song: [1] }, 2],
  ['is selected', { song: [1], selected: 4 }, 4],
  ['is in the song', { song: [1, 6] }, 6],
  ['is counted', {}, 3],
])('the scenes in use run up to the last that %s', (_, options, count) => {
  const rows = [1, 2, 1].map(first => [first, 1, 1, 1, 4, 4]);
  const { scenes } = read({
    scenes: rawScenes(rows, { filler: 1, ...options }),
  });
  expect(scenes).toHaveLength(count);
  expect(scenes[1]).toEqual(scene([2, 1, 1, 1]));
});

test.each([
  ['nothing', new Uint8Array(0), 'incomplete'],
  ['noise', new Uint8Array(4096).fill(7), 'cannot be read'],
  ['a cut between members', oldFormArchive().slice(0, -1024), 'incomplete'],
  ['a cut inside a member', oldFormArchive().slice(0, 600), 'incomplete'],
  ['a changed name', withBytes(oldFormArchive(), { 1: 65 }), 'cannot be read'],
  ['a megabyte', new Uint8Array(1_000_000), 'over 1 MB'],
  ['another archive', rawArchive({ a: [1] }, 'ustar', ['a']), 'no pads'],
  [
    'a member twice',
    rawArchive({ live: [1] }, 'unit', ['live', 'live']),
    'twice',
  ],
  [
    'a false count',
    rawArchive({ 'patterns/b02': [0, 1, 255, 255] }),
    'Pattern B02',
  ],
  [
    'an unknown header',
    rawArchive({ 'patterns/b02': [2, 1, 0, 0] }),
    'Pattern B02',
  ],
  ['half a pad', rawArchive({ 'pads/a/p01': [0, 1] }), 'Pad A7'],
  ['half the scenes', rawArchive({ scenes: new Uint8Array(650) }), 'scenes'],
])('refuses %s', (_, bytes, words) => {
  expect(outcomeOf(() => openProject(bytes))).toMatch(
    new RegExp(`^damagedProject: .*${words}`),
  );
});
