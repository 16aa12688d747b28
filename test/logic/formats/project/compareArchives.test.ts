import fc from 'fast-check';
import {
  differingMembers,
  holdsSameProject,
  holdsSong,
  isEmptyProject,
  isRemnantOf,
} from '../../../../src/formats/project/compareArchives';
import {
  blankProjectFile,
  openProject,
} from '../../../../src/formats/project/projectFile';
import { oldFormArchive } from '../../../support/projects/builders';
import {
  membersOf,
  rawArchive,
  rawEffects,
  rawNote,
  rawPad,
  rawPattern,
  rawScenes,
  rawSettings,
  type RawMembers,
} from '../../../support/projects/rawArchives';

const intended = oldFormArchive();
const members = membersOf(intended);
const first = [1, 1, 1, 1, 4, 4];
const savedByUnit = {
  fx_settings: rawEffects(),
  'pads/a/p10': rawPad(),
  'pads/b/p01': rawPad(29, { 27: [8, 252] }),
  scenes: rawScenes([first], { song: [1] }),
  settings: rawSettings(),
};

test('order, headers, folders and filled-in pads make no difference', () => {
  const sent = rawArchive(members, 'ustar', Object.keys(members).reverse());
  const stored = rawArchive({
    ...savedByUnit,
    ...members,
    'pads/d/p12': rawPad(26),
  });
  expect(holdsSameProject(sent, stored)).toBe(true);
  expect(holdsSameProject(stored, sent)).toBe(true);
});

test('changed, added and missing members are named', () => {
  const a = rawArchive({
    settings: rawSettings(90),
    live: [1],
    'pads/a/p01': rawPad(27, { 16: 99 }),
  });
  const b = rawArchive({
    settings: rawSettings(91),
    live: [1],
    'patterns/a01': rawPattern(1, []),
  });
  expect(differingMembers(a, b)).toEqual([
    'pads/a/p01',
    'patterns/a01',
    'settings',
  ]);
  expect(holdsSameProject(a, b)).toBe(false);
});

test('broken bytes hold no project', () => {
  const broken = intended.slice(0, 2000);
  expect(holdsSameProject(broken, intended)).toBe(false);
  expect(holdsSameProject(broken, broken)).toBe(false);
});

test('a write cut after any page is a remnant', () => {
  for (let size = 0; size < intended.length; size += 433) {
    expect(isRemnantOf(intended.slice(0, size), intended)).toBe(true);
  }
});

test("some members, the last cut short, among the unit's defaults are a remnant", () => {
  const arrivals = fc.subarray(Object.entries(members), { minLength: 1 });
  fc.assert(
    fc.property(arrivals, fc.nat(700), (arrived, size) => {
      const [name, content] = arrived[arrived.length - 1];
      const found = {
        ...savedByUnit,
        ...Object.fromEntries(arrived),
        [name]: content.slice(0, size),
      };
      expect(isRemnantOf(rawArchive(found), intended)).toBe(true);
    }),
  );
});

test('an emptied project is empty, and a remnant', () => {
  for (const file of [
    blankProjectFile(),
    openProject(rawArchive(savedByUnit)),
  ]) {
    expect(isEmptyProject(file)).toBe(true);
    expect(isRemnantOf(file.bytes, intended)).toBe(true);
  }
});

test.each<[string, RawMembers]>([
  ['another take', { 'patterns/a01': rawPattern(1, [rawNote(7)]) }],
  ['a new pattern', { 'patterns/d09': rawPattern(1, [rawNote(0)]) }],
  ['a sound on a pad', { 'pads/b/p02': rawPad(27, { 1: 9 }) }],
  ['an unknown kind of sound', { 'pads/b/p02': rawPad(27, { 2: 9 }) }],
  ['a tempo', { settings: rawSettings(133) }],
  ['a scene', { scenes: rawScenes([first, first]) }],
  ['a song', { scenes: rawScenes([first], { song: [1, 1] }) }],
  ['an effect', { fx_settings: rawEffects(1) }],
  ['an unknown member', { unknown: [1] }],
])('%s is music, not a remnant', (_, music) => {
  expect(isEmptyProject(openProject(rawArchive(music)))).toBe(false);
  expect(isRemnantOf(rawArchive(music), intended)).toBe(false);
  expect(isRemnantOf(rawArchive({ ...members, ...music }), intended)).toBe(
    false,
  );
});

test('a cleared pattern, or a project too large to open, is no remnant', () => {
  const cleared = rawArchive({ ...members, 'patterns/a01': rawPattern(1, []) });
  expect(isRemnantOf(cleared, intended)).toBe(false);
  expect(
    isRemnantOf(rawArchive({ large: new Uint8Array(1e6) }), intended),
  ).toBe(false);
});

test('only the long form holds a song', () => {
  expect(holdsSong(openProject(rawArchive(savedByUnit)))).toBe(true);
  expect(holdsSong(openProject(intended))).toBe(false);
  expect(holdsSong(blankProjectFile())).toBe(false);
});
