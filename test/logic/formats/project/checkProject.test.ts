import { checkProject } from '../../../../src/formats/project/checkProject';
import { TARGETS } from '../../../support/projects/builders';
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

/** By default the members are checked as a project that the app did not change. */
function check(
  members: RawMembers,
  { original = members, target = TARGETS.ep133 } = {},
) {
  return outcomeOf(() =>
    checkProject(rawArchive(members), {
      target,
      original: rawArchive(original),
    }),
  );
}

const refusal = (words: string) => new RegExp(`^unsafeProject: .*${words}`);
const first = [1, 1, 1, 1, 4, 4];
const ep40 = { target: TARGETS.ep40 };

describe('patterns', () => {
  test("have the target's header", () => {
    expect(check({ 'patterns/b02': rawPattern(1, [], true) })).toMatch(
      refusal('B02 .* EP-133'),
    );
    expect(check({ 'patterns/b02': rawPattern(1, []) }, ep40)).toMatch(
      refusal('B02 .* EP-40'),
    );
    expect(check({ 'patterns/b02': [1, 1, 0, 0, 0, 0] }, ep40)).toMatch(
      refusal('B02 .* EP-40'),
    );
  });

  test.each([
    ['is incomplete', [0, 1, 2, 0, ...rawNote(0)]],
    ['holds more', [0, 1, 0, 0, ...rawNote(0)]],
    ['bar count 0', rawPattern(0, [])],
    ['bar count 100', rawPattern(100, [])],
    ['out of order', rawPattern(1, [rawNote(256), rawNote(255)])],
    ['pad 13', rawPattern(1, [rawNote(0, 13)])],
    ['velocity 0', rawPattern(1, [rawNote(0, 1, 0)])],
    ['velocity 128', rawPattern(1, [rawNote(0, 1, 128)])],
    ['fader value 32768', rawPattern(1, [[0, 0, 1, 0, 0, 0, 128, 0]])],
    ['fader parameter 12', rawPattern(1, [[0, 0, 1, 12, 0, 0, 0, 0]])],
  ])('are refused with "%s"', (words, pattern) => {
    expect(check({ 'patterns/b02': pattern })).toMatch(
      refusal(`Pattern B02.*${words}`),
    );
  });

  test('may use the whole of each range', () => {
    const records = [
      rawNote(0, 1, 1),
      [0, 0, 1, 11, 0, 255, 127, 0],
      rawNote(65535, 12, 127),
    ];
    expect(check({ 'patterns/d99': rawPattern(99, records) })).toBe('accepted');
  });
});

describe('pads and features', () => {
  const pad = (...args: Parameters<typeof rawPad>) => ({
    'pads/c/p04': rawPad(...args),
  });

  test('a pad begins with 0', () => {
    expect(check(pad(27, { 0: 1 }))).toMatch(refusal('Pad C4'));
  });

  test('only values and sizes that the app set must be in range', () => {
    const odd = pad(28, { 16: 250 });
    expect(check(pad(28, { 16: 250, 18: 4 }), { original: odd })).toBe(
      'accepted',
    );
    expect(check(pad(28, { 16: 251 }), { original: odd })).toMatch(
      refusal('Pad C4: volume 251'),
    );
    expect(check(pad(28), { original: {} })).toMatch(refusal('Pad C4'));
  });

  test.each<[string, RawMembers]>([
    ['Pad C4 uses Supertone', pad(27, { 1: u16(1000) })],
    ['Pad C4 uses Loop', pad(27, { 23: 3 })],
    ['Pad C4 was not made', pad(29)],
    ['start by themselves', { live: new Uint8Array(48) }],
    ['phaser', { fx_settings: rawEffects(7) }],
  ])('only an EP-40 is spared "%s"', (words, members) => {
    expect(check(members)).toMatch(refusal(words));
    expect(check(members, ep40)).toBe('accepted');
  });

  test('reverse needs OS 2.5', () => {
    const target = { ...TARGETS.ep133, firmware: '2.0.5' };
    expect(check(pad(27, { 21: 3 }), { target })).toMatch(
      refusal('Pad C4 .* OS 2.5'),
    );
    expect(check(pad(27, { 21: 3 }))).toBe('accepted');
  });
});

describe('scenes', () => {
  test.each([
    [
      'Scene 2 has no pattern for group C',
      rawScenes([first, [1, 1, 0, 1, 4, 4]]),
    ],
    ['Scene 1: pattern number 100', rawScenes([[100, 1, 1, 1, 4, 4]])],
    ['Scene 1: beat value 0', rawScenes([[1, 1, 1, 1, 4, 0]])],
    ['Scene 99 is unused', withBytes(rawScenes([first]), { 599: [0, 0] })],
    [
      'Scene 1 has no pattern',
      rawScenes([[0, 0, 0, 0, 4, 4], first], { selected: 2 }),
    ],
    ['selection is scene 2', rawScenes([first], { selected: 2 })],
    ['selected scene 0', rawScenes([first], { selected: 0 })],
    ['position count 0', rawScenes([first], { song: [] })],
    ['position 2 is scene 3', rawScenes([first], { song: [1, 3] })],
    ['position 1: scene 0', rawScenes([first], { song: [0] })],
  ])('are refused with "%s"', (words, scenes) => {
    expect(check({ scenes })).toMatch(refusal(words));
  });

  test('a pattern that the app names has a member', () => {
    const original = { scenes: rawScenes([first]) };
    const scenes = rawScenes([[1, 5, 1, 1, 4, 4]]);
    const complete = { scenes, 'patterns/b05': rawPattern(1, []) };
    expect(check(original)).toBe('accepted');
    expect(check(complete, { original })).toBe('accepted');
    expect(check({ scenes }, { original })).toMatch(refusal('Scene 1 .* B05'));
    expect(check({ scenes }, { original: complete })).toMatch(
      refusal('Scene 1 .* B05'),
    );
  });
});

describe('settings', () => {
  test('hold a tempo that a unit can be set to', () => {
    expect(check({ settings: rawSettings(0) })).toMatch(refusal('tempo 0'));
  });

  test('are the exact default where there were none', () => {
    const asNew = (settings: Uint8Array) =>
      check({ settings }, { original: {} });
    expect(asNew(rawSettings(93.3))).toBe('accepted');
    const zeros = withBytes(new Uint8Array(222), { 4: f32(120), 221: 2 });
    for (const settings of [zeros, rawSettings(120, 224), rawSettings(0)]) {
      expect(asNew(settings)).toMatch(refusal('settings'));
    }
  });

  test("are otherwise the project's own, patched", () => {
    const own = withBytes(rawSettings(120, 228), { 10: 7 });
    const asEdit = (settings: Uint8Array) =>
      check({ settings }, { original: { settings: own } });
    expect(asEdit(withBytes(own, { 4: f32(90), 220: 4 }))).toBe('accepted');
    expect(asEdit(withBytes(own, { 4: f32(39) }))).toMatch(refusal('tempo 39'));
    expect(asEdit(rawSettings(120, 228))).toMatch(refusal('own'));
    expect(asEdit(own.slice(0, 222))).toMatch(refusal('own'));
  });
});

test('the app never puts a pattern beside live', () => {
  const live = { live: new Uint8Array(48) };
  const pattern = { 'patterns/a01': rawPattern(1, [], true) };
  for (const original of [live, pattern]) {
    expect(check({ ...live, ...pattern }, { ...ep40, original })).toMatch(
      refusal('Pattern A01'),
    );
  }
  expect(check({ ...live, ...pattern }, ep40)).toBe('accepted');
});

test('without an original, everything counts as set by the app', () => {
  const bytes = rawArchive({ scenes: rawScenes([first]) });
  expect(outcomeOf(() => checkProject(bytes, ep40))).toMatch(refusal('A01'));
});

test('the archive is under 1 MB', () => {
  expect(check({ large: new Uint8Array(1_000_000) })).toMatch(refusal('1 MB'));
});

test.each([
  [
    'a slot above the Supertone range',
    { 'pads/a/p01': rawPad(27, { 1: [0xff, 0x7f] }) },
    'Pad A7',
  ],
  [
    'an effect above the phaser',
    { fx_settings: rawEffects(200) },
    'effect 200',
  ],
  [
    'an empty scene among the old filler',
    { scenes: rawScenes([first, [0, 0, 0, 0, 4, 4]], { filler: 1 }) },
    'Scene 2',
  ],
])('%s is refused, although the project opens', (_name, members, words) => {
  expect(check(members)).toMatch(refusal(words));
});

test('the archive ends with two zero blocks', () => {
  const bytes = rawArchive({}).subarray(0, -512);
  expect(outcomeOf(() => checkProject(bytes, ep40))).toMatch(
    refusal('end of this project'),
  );
});
