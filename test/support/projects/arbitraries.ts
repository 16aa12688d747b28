import fc from 'fast-check';
import { byGroup } from '../../../src/music/groups';
import { BLANK_PAD } from '../../../src/music/pads';
import type {
  FaderPoint,
  KeptEvent,
  Note,
  Pad,
  Pattern,
  PatternEvent,
  Project,
  Scene,
  TimeSignature,
} from '../../../src/music/project';
import { patternId } from '../../../src/music/patterns';
import { GROUPS } from '../../../src/types/ids';
import { faderPoint, keptEvent, note, projectWith } from './builders';

const between = (min: number, max: number) => fc.integer({ min, max });
const byte = between(0, 255);
const anyTick = between(0, 65535);

/** Like `fc.record`, but always an ordinary object, as the app's own are. */
function plain<Value>(model: {
  [Key in keyof Value]: fc.Arbitrary<Value[Key]>;
}) {
  return fc.record(model, { noNullPrototype: true }) as fc.Arbitrary<Value>;
}

function exactly<Value>(length: number, item: fc.Arbitrary<Value>) {
  return fc.array(item, { minLength: length, maxLength: length });
}

export function noteAt(tick: fc.Arbitrary<number>): fc.Arbitrary<Note> {
  return plain({
    tick,
    pad: between(1, 12),
    pitch: between(0, 127),
    velocity: between(1, 127),
    length: fc.oneof(between(1, 96), between(1, 1600)),
    spare: byte,
  }).map(note);
}

export function faderPointAt(
  tick: fc.Arbitrary<number>,
): fc.Arbitrary<FaderPoint> {
  return plain({
    tick,
    parameter: between(0, 11),
    value: between(0, 32767),
    spare: byte,
  }).map(faderPoint);
}

function keptEventAt(tick: fc.Arbitrary<number>): fc.Arbitrary<KeptEvent> {
  const data = fc.tuple(
    between(0, 11).map(pad => pad * 8 + 2),
    fc.constantFrom(0xb0, 0xc0, 0xe0),
    between(0, 127),
    between(0, 127),
    fc.constant(0),
  );
  return plain({ tick, data, spare: byte }).map(keptEvent);
}

export const anyNote = noteAt(anyTick);
export const anyFaderPoint = faderPointAt(anyTick);
export const anyKeptEvent = keptEventAt(anyTick);

/** Events on steps, between steps, and up to a bar of 4/4 past the end. */
export function patternOfBars(bars: number): fc.Arbitrary<Pattern> {
  const end = bars * 384;
  const tick = fc.oneof(
    { weight: 4, arbitrary: between(0, bars * 16 - 1).map(step => step * 24) },
    { weight: 3, arbitrary: between(0, end - 1) },
    { weight: 1, arbitrary: between(end, end + 383) },
  );
  const event: fc.Arbitrary<PatternEvent> = fc.oneof(
    { weight: 6, arbitrary: noteAt(tick) },
    { weight: 2, arbitrary: faderPointAt(tick) },
    { weight: 1, arbitrary: keptEventAt(tick) },
  );
  return fc.array(event, { maxLength: 16, size: 'max' }).map(events => ({
    bars,
    events: [...events].sort((a, b) => a.tick - b.tick),
  }));
}

export const anyPattern = fc.oneof(...[1, 2, 3, 4, 5, 7, 8].map(patternOfBars));

export const anySignature: fc.Arbitrary<TimeSignature> = fc
  .constantFrom([4, 4], [4, 4], [3, 4], [5, 4], [6, 4], [6, 8], [7, 8])
  .map(([numerator, denominator]) => ({ numerator, denominator }));

// Few numbers, so that scenes often share a pattern, name an absent one, or leave one out.
const patternNumber = fc.constantFrom(1, 2, 3, 99);

export const anyPatternId = fc
  .tuple(fc.constantFrom(...GROUPS), patternNumber)
  .map(([group, number]) => patternId(group, number));

export const anyPatterns: fc.Arbitrary<Project['patterns']> = fc
  .array(fc.tuple(anyPatternId, anyPattern), { maxLength: 12, size: 'max' })
  .map(entries => Object.fromEntries(entries));

export const anyScene = plain<Scene>({
  patterns: plain(byGroup(() => patternNumber)),
  signature: anySignature,
});

/** One to six scenes, a selection, and mostly a song. */
export const anyArrangement = fc
  .array(anyScene, { minLength: 1, maxLength: 6 })
  .chain(scenes => {
    const number = between(1, scenes.length);
    return plain({
      scenes: fc.constant(scenes),
      selectedScene: number,
      song: fc.option(fc.array(number, { minLength: 1, maxLength: 8 })),
    });
  });

/** A sample pad that every model and firmware can hold. */
export const anyPad = plain<Pad>({
  slot: between(1, 999),
  midiChannel: between(0, 16),
  trimStart: between(0, 100_000),
  trimLength: between(0, 900_000),
  tempo: fc.constantFrom(0, 87.5, 120),
  volume: between(0, 200),
  pitch: between(-1200, 1200).map(hundredths => hundredths / 100),
  pan: between(-16, 16),
  attack: byte,
  release: byte,
  timeMode: fc.constantFrom('off', 'tempo', 'bars'),
  stretchBars: fc.constantFrom(1, 0.25, 0.5, 2, 4),
  inMuteGroup: fc.boolean(),
  playMode: fc.constantFrom('oneshot', 'key', 'legato'),
  root: between(0, 127),
  knobs: fc.constant(null),
});

const mostlyBlankPad = fc.oneof(
  { weight: 5, arbitrary: fc.constant(BLANK_PAD) },
  { weight: 1, arbitrary: anyPad },
);

/** In quarters, which a 32-bit float holds exactly. */
export const anyTempo = between(160, 1596).map(quarters => quarters / 4);

const anyFader = plain({
  parameter: between(0, 11),
  resting: exactly(12, fc.constantFrom(null, null, null, 0, 0.25, 0.5, 1)),
});

/** A project with scenes that suits every model. It has no effects and no live loops. */
export const anyProject: fc.Arbitrary<Project> = fc
  .tuple(
    anyArrangement,
    plain({
      tempo: anyTempo,
      swing: between(0, 12),
      newPatternBars: fc.constantFrom(2, 1, 4),
      scale: between(0, 12),
      key: between(0, 11),
      faders: plain(byGroup(() => anyFader)),
      pads: plain(byGroup(() => exactly(12, mostlyBlankPad))),
      patterns: anyPatterns,
    }),
  )
  .map(([arrangement, rest]) => projectWith({ ...arrangement, ...rest }));
