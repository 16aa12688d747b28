import { encodeProject } from '../../../../src/formats/project/encodeProject';
import { openProject } from '../../../../src/formats/project/projectFile';
import type { Pad, PatternEvent, Project } from '../../../../src/music/project';
import {
  faderPoint,
  liveArchive,
  note,
  padsWith,
  scene,
  TARGETS,
} from '../../../support/projects/builders';
import {
  f32,
  membersOf,
  rawArchive,
  rawEffects,
  rawNote,
  rawPad,
  rawPattern,
  rawSettings,
  u16,
  withBytes,
} from '../../../support/projects/rawArchives';
import { outcomeOf } from '../../../support/projects/refusals';
import { edit } from './edit';

function playing(...events: PatternEvent[]) {
  return { patterns: { A01: { bars: 1, events } } };
}

test.each(['unit', 'oldFirmware', 'ustar'] as const)(
  'an edit keeps %s headers, their order, unknown members and trailing bytes',
  style => {
    const archiveAt = (tick: number) => {
      const members = {
        unknown: [1, 2],
        'patterns/a01': rawPattern(1, [rawNote(tick)]),
      };
      const order = ['unknown', 'patterns', 'patterns/a01'];
      return Uint8Array.of(...rawArchive(members, style, order), 9, 9);
    };
    const file = openProject(archiveAt(0));
    const edited = { ...file.project, ...playing(note({ tick: 25 })) };
    expect(encodeProject(edited, file, TARGETS.ep133)).toEqual(archiveAt(25));
  },
);

test("a new pattern gets the target's header and can count past 255", () => {
  const ticks = Array.from({ length: 300 }, (_, tick) => tick);
  const changes = playing(...ticks.map(tick => note({ tick })));
  const records = ticks.map(tick => rawNote(tick));
  expect(edit({}, changes)).toEqual({ 'patterns/a01': rawPattern(1, records) });
  expect(edit({}, changes, TARGETS.ep40)).toEqual({
    'patterns/a01': rawPattern(1, records, true),
  });
});

test('live goes only once the project says so', () => {
  const members = membersOf(liveArchive());
  expect(edit(members, playing(note()), TARGETS.ep40).live).toEqual(
    members.live,
  );
  expect(edit(members, { hasLiveLoops: false }, TARGETS.ep40)).toEqual({
    ...members,
    live: undefined,
  });
});

describe('pads', () => {
  function editPad(record: Uint8Array, changes: Partial<Pad>) {
    const members = { 'pads/a/p01': record };
    const [pad] = openProject(rawArchive(members)).project.pads.A;
    const pads = padsWith({ A: { 1: { ...pad, ...changes } } });
    return edit(members, { pads })['pads/a/p01'];
  }

  test('a value without a name survives until that setting is edited', () => {
    const record = rawPad(31, { 12: f32(NaN), 22: 5, 23: 9, 27: [1, 2, 3, 4] });
    expect(editPad(record, { volume: 7 })).toEqual(
      withBytes(record, { 16: 7 }),
    );
    expect(editPad(record, { playMode: 'key' })).toEqual(
      withBytes(record, { 23: 1 }),
    );
  });

  test('a record grows only for a value that needs it', () => {
    expect(editPad(rawPad(26), { pitch: -3 })).toEqual(rawPad(26, { 17: -3 }));
    expect(editPad(rawPad(26), { pitch: -2.5 })).toEqual(
      rawPad(27, { 17: -3, 26: 50 }),
    );
    expect(editPad(rawPad(26), { slot: 1000, knobs: [0, 0] })).toEqual(
      rawPad(29, { 1: u16(1000) }),
    );
  });

  test('a Supertone keeps its unset bytes until it becomes a sample', () => {
    const record = membersOf(liveArchive())['pads/b/p07'];
    expect(editPad(record, { knobs: [17, 4] })).toEqual(
      withBytes(record, { 28: 4 }),
    );
    expect(editPad(record, { slot: 5, trimLength: 80, knobs: null })).toEqual(
      rawPad(29, { 1: 5, 8: 80, 27: [17, 231] }),
    );
  });

  test.each([
    ['ep133', 27],
    ['ep40', 29],
    ['ep1320', 26],
  ] as const)('a new record for an %s has %i bytes', (model, size) => {
    const pads = padsWith({ C: { 12: { slot: 4 } } });
    expect(edit({}, { pads }, TARGETS[model])).toEqual({
      'pads/c/p12': rawPad(size, { 1: 4 }),
    });
  });
});

describe('settings', () => {
  test('a first tempo gives the exact default', () => {
    expect(edit({}, { tempo: 93.3 })).toEqual({ settings: rawSettings(93.3) });
  });

  test.each([220, 222, 228])('a tempo changes four of %i bytes', size => {
    const settings = withBytes(rawSettings(120, size), { 10: 7, 216: 200 });
    expect(edit({ settings }, { tempo: 399 }).settings).toEqual(
      withBytes(settings, { 4: f32(399) }),
    );
  });

  test('an old member grows for swing, and further for a scale', () => {
    const settings = rawSettings(90, 220);
    expect(edit({ settings }, { swing: 3 }).settings).toEqual(
      withBytes(rawSettings(90), { 220: 3 }),
    );
    expect(edit({ settings }, { scale: 2 }).settings).toEqual(
      withBytes(rawSettings(90, 224), { 222: 2 }),
    );
  });
});

const withPad = (pad: Partial<Pad>) => ({ pads: padsWith({ B: { 1: pad } }) });

test.each<[string, Partial<Project>]>([
  ['A01: position 65536', playing(note({ tick: 65536 }))],
  ['A01: position 1.5', playing(note({ tick: 1.5 }))],
  ['A01: velocity 0', playing(note({ velocity: 0 }))],
  ['A01: pitch 128', playing(note({ pitch: 128 }))],
  ['A01: pad 13', playing(note({ pad: 13 }))],
  ['A01: note length -1', playing(note({ length: -1 }))],
  ['A01: fader value 32768', playing(faderPoint({ value: 32768 }))],
  [
    'A01: note count 65536',
    { patterns: { A01: { bars: 1, events: new Array(65536).fill(note()) } } },
  ],
  ['A01 has its notes out of order', playing(note({ tick: 1 }), note())],
  ['A01: bar count 100', { patterns: { A01: { bars: 100, events: [] } } }],
  ['no pattern A100', { patterns: { A100: { bars: 1, events: [] } } }],
  ['B7: volume 256', withPad({ volume: 256 })],
  ['B7: pitch 12.5', withPad({ pitch: 12.5 })],
  ['B7: stretch', withPad({ stretchBars: 3 })],
  ['tempo 400', { tempo: 400 }],
  ['tempo NaN', { tempo: NaN }],
  ['Scene 1: pattern number 257', { scenes: [scene([257, 1, 1, 1])] }],
  ['scene count 100', { scenes: new Array(100).fill(scene()) }],
  ['Scene 2 is selected', { scenes: [scene()], selectedScene: 2 }],
  ['plays scene 2', { song: [2] }],
  ['position count 100', { song: new Array(100).fill(1) }],
  ['loops', { hasLiveLoops: true }],
  ['effect settings', { effects: null }],
])('refuses rather than stores something else: %s', (words, changes) => {
  expect(outcomeOf(() => edit({ fx_settings: rawEffects() }, changes))).toMatch(
    new RegExp(`^unsafeProject: .*${words}`),
  );
});
