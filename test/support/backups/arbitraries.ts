import fc from 'fast-check';
import { patternId } from '../../../src/music/patterns';
import { GROUPS } from '../../../src/types/ids';
import { padsWith, projectWith, scene } from '../projects/builders';
import { hits } from './music';
import { noiseSound } from './sounds';

// Very few slots, sounds and patterns, so that they often collide, repeat or are missing.
const upTo = (max: number) => fc.noBias(fc.integer({ min: 1, max }));
const several = <Value>(value: fc.Arbitrary<Value>, maxLength: number) =>
  fc.array(value, { maxLength, size: 'max' });
const table = <Key, Value>(
  key: fc.Arbitrary<Key>,
  value: fc.Arbitrary<Value>,
  most: number,
) => several(fc.tuple(key, value), most).map(Object.fromEntries);

const anySlot = upTo(7);
const anyGroup = fc.constantFrom(...GROUPS.slice(0, 2));
const anyPatternId = fc.tuple(anyGroup, upTo(4)).map(id => patternId(...id));

const anySound = fc
  .tuple(upTo(5), fc.constantFrom('one', 'two'), upTo(2))
  .map(([seed, name, pan]) =>
    noiseSound(seed, { name, size: 2, settings: { 'sound.pan': pan } }),
  );

const anyPattern = fc
  .tuple(upTo(3), upTo(3), fc.subarray([0, 96]))
  .map(([bars, pad, ticks]) => ({ ...hits(pad, ...ticks), bars }));

const anyPads = table(upTo(3), fc.record({ slot: anySlot, pan: upTo(2) }), 3);

const anyProject = fc
  .record({
    newPatternBars: upTo(2),
    pads: fc.record({ A: anyPads, B: anyPads }).map(padsWith),
    patterns: table(anyPatternId, anyPattern, 8),
    scenes: several(
      fc.tuple(upTo(4), upTo(4)).map(([a, b]) => scene([a, b, 1, 1])),
      5,
    ),
  })
  .map(projectWith);

export const anyContents = fc.record({
  projects: fc.record(
    { 1: anyProject, 2: anyProject, 3: anyProject },
    { requiredKeys: ['1'] },
  ),
  sounds: table(anySlot, anySound, 8),
});

export const anyParts = fc.record({
  kind: fc.constant('parts'),
  from: fc.constant(1),
  to: upTo(2),
  patterns: several(anyPatternId, 2),
  scenes: several(upTo(5), 3),
  groups: several(anyGroup, 1),
  sounds: several(anySlot, 2),
  numbers: fc.constantFrom('own', 'free'),
  includeOldSounds: fc.boolean(),
});

export const anyRequest = fc.oneof(
  { weight: 3, arbitrary: anyParts },
  fc.record({ kind: fc.constant('sounds'), sounds: several(anySlot, 4) }),
  fc.record({
    kind: fc.constant('project'),
    from: fc.constant(1),
    to: upTo(4),
    useUnitsSounds: fc.boolean(),
  }),
  {
    weight: 2,
    arbitrary: fc.record({
      kind: fc.constant('everything'),
      replace: fc.boolean(),
    }),
  },
);
