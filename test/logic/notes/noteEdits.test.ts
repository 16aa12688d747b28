import fc from 'fast-check';
import { applyEdit } from '../../../src/music/edits/applyEdit';
import { inTickOrder } from '../../../src/music/edits/eventLists';
import {
  buildGrid,
  floorToGrid,
  getCellDistance,
  snapDistance,
  SNAPS,
} from '../../../src/music/notes/grid';
import { planNoteEdit } from '../../../src/music/notes/noteEdit';
import { quantiseNotes } from '../../../src/music/notes/quantise';
import {
  copyNotesTo,
  offsetVelocities,
  resizeNotes,
  shiftNotes,
  transposeNotes,
} from '../../../src/music/notes/transforms';
import type { Note, PatternEvent } from '../../../src/music/project';
import { CHROMATIC, listScalePitches } from '../../../src/music/scales';
import { FOUR_FOUR, ticksPerBar } from '../../../src/music/time';
import {
  anyFaderPoint,
  anyKeptEvent,
  anyNote,
  anySignature,
  noteAt,
} from '../../support/projects/arbitraries';
import {
  archiveOf,
  checkedArchiveOf,
  note,
  projectWith,
  scene,
} from '../../support/projects/builders';

const END_TICK = 768;
const SCOPE = { patternId: 'B02', signature: FOUR_FOUR } as const;
const SIXTEENTHS = buildGrid('1/16', FOUR_FOUR);
const FULL_STRENGTH = {
  grid: SIXTEENTHS,
  strengthPercent: 100,
  swingPercent: 50,
};
const ALL_PITCHES = listScalePitches(CHROMATIC);
const A_MINOR_PITCHES = listScalePitches({ key: 9, scale: 2 });

const anyDistance = fc.oneof(
  fc.integer({ min: -30, max: 30 }),
  fc.integer({ min: -70000, max: 70000 }),
);
const anySelection = fc.array(
  noteAt(fc.nat(END_TICK - 1)).map(value => ({ ...value, pad: 1 })),
  { minLength: 1 },
);
const anyOtherEvents = fc.array(
  fc.oneof(
    anyNote.map(value => ({ ...value, pad: 2 })),
    anyFaderPoint,
    anyKeptEvent,
  ),
);
const anyTransform = fc.constantFrom<
  (notes: Note[], amount: number) => readonly Note[]
>(
  (notes, amount) => shiftNotes(notes, amount, END_TICK),
  (notes, amount) => transposeNotes(notes, amount, ALL_PITCHES),
  (notes, amount) =>
    transposeNotes(notes, amount, listScalePitches({ key: 1, scale: 8 })),
  (notes, amount) => resizeNotes(notes, 'start', amount, 1, END_TICK),
  (notes, amount) => resizeNotes(notes, 'end', amount, 1, END_TICK),
  offsetVelocities,
  notes => quantiseNotes(notes, FULL_STRENGTH, END_TICK),
  () => [],
);

function editNotes(
  events: PatternEvent[],
  before: Note[],
  after: readonly Note[],
) {
  const project = projectWith({
    scenes: [scene([1, 2, 1, 1])],
    patterns: { B02: { bars: 2, events: inTickOrder(events) } },
  });
  const edit = planNoteEdit(project, SCOPE, { verb: 'Moved', before, after });
  const result = edit ? applyEdit(project, edit)! : project;
  return { edit, project: result, events: result.patterns.B02!.events };
}

describe('any note edit', () => {
  test('passes the checks before a write', () => {
    fc.assert(
      fc.property(
        anySelection,
        anyTransform,
        anyDistance,
        (notes, transform, amount) => {
          const { project } = editNotes(notes, notes, transform(notes, amount));
          expect(() => checkedArchiveOf(archiveOf(project))).not.toThrow();
        },
      ),
    );
  });

  test('keeps every note audible', () => {
    fc.assert(
      fc.property(
        anySelection,
        anyTransform,
        anyDistance,
        (notes, transform, amount) => {
          expect(
            transform(notes, amount).filter(({ tick }) => tick >= END_TICK),
          ).toEqual([]);
        },
      ),
    );
  });

  test('keeps untouched events and their order', () => {
    fc.assert(
      fc.property(
        anySelection,
        anyOtherEvents,
        anyTransform,
        anyDistance,
        (notes, others, transform, amount) => {
          const { events } = editNotes(
            [...notes, ...others],
            notes,
            transform(notes, amount),
          );
          expect(
            events.filter(event => event.kind !== 'note' || event.pad !== 1),
          ).toEqual(inTickOrder(others));
        },
      ),
    );
  });
});

describe('planNoteEdit', () => {
  const source = note();

  test('describes a change of pitch', () => {
    expect(
      editNotes([source], [source], [note({ pitch: 62 })]).edit,
    ).toMatchObject({ title: 'Moved a note', detail: 'B02 · C4 to D4' });
  });

  test('returns null when nothing changes', () => {
    expect(editNotes([source], [source], [note()]).edit).toBeNull();
  });

  test('replaces the note at the destination and says so', () => {
    const { events, edit } = editNotes(
      [source, note({ tick: 24, velocity: 5 })],
      [source],
      [note({ tick: 24 })],
    );
    expect(events).toEqual([note({ tick: 24 })]);
    expect(edit!.detail).toBe('B02 · C4 to 1.1.2, replacing 1');
  });

  test('keeps a run of notes that is shifted onto itself', () => {
    const notes = [0, 24, 48].map(tick => note({ tick }));
    expect(
      editNotes(notes, notes, shiftNotes(notes, 24, END_TICK)).events.map(
        event => event.tick,
      ),
    ).toEqual([24, 48, 72]);
  });

  test('keeps recorded duplicates when only their velocity changes', () => {
    const notes = [note(), note()];
    expect(
      editNotes(notes, notes, offsetVelocities(notes, -10)).events,
    ).toHaveLength(2);
  });
});

describe('transforms', () => {
  test('shifting keeps the spacing of the notes', () => {
    fc.assert(
      fc.property(anySelection, anyDistance, (notes, distance) => {
        const shifts = shiftNotes(notes, distance, END_TICK).map(
          ({ tick }, index) => tick - notes[index].tick,
        );
        expect(new Set(shifts).size).toBe(1);
      }),
    );
  });

  test('chromatic transposition keeps the intervals', () => {
    fc.assert(
      fc.property(anySelection, anyDistance, (notes, stepCount) => {
        const shifts = transposeNotes(notes, stepCount, ALL_PITCHES).map(
          ({ pitch }, index) => pitch - notes[index].pitch,
        );
        expect(new Set(shifts).size).toBe(1);
      }),
    );
  });

  test.each([
    [60, 1, 62],
    [64, 1, 65],
    [61, 1, 62],
    [61, -1, 60],
    [61, 0, 61],
  ])(
    'in A minor, pitch %d moved by %d becomes %d',
    (pitch, stepCount, expected) => {
      expect(
        transposeNotes([note({ pitch })], stepCount, A_MINOR_PITCHES)[0].pitch,
      ).toBe(expected);
    },
  );

  test('resizing the start keeps the end', () => {
    const getEnd = ({ tick, length }: Note) => tick + length;
    fc.assert(
      fc.property(anySelection, anyDistance, (notes, distance) => {
        expect(
          resizeNotes(notes, 'start', distance, 24, END_TICK).map(getEnd),
        ).toEqual(notes.map(getEnd));
      }),
    );
  });

  test('a copy is a new record on the target pad', () => {
    expect(copyNotesTo([note({ tick: 5, spare: 9 })], 3, 96, END_TICK)).toEqual(
      [note({ tick: 96, pad: 3 })],
    );
  });

  test('a copy that does not fit is refused', () => {
    expect(() =>
      copyNotesTo([note(), note({ tick: 384 })], 3, 384, END_TICK),
    ).toThrow('past the end');
  });
});

describe('grid', () => {
  test('a snapped move keeps the offset of a played note', () => {
    expect(snapDistance(29, 50, SIXTEENTHS)).toBe(48);
  });

  test('restarts at each bar of 7/8', () => {
    expect(
      getCellDistance(
        288,
        1,
        buildGrid('1/4', { numerator: 7, denominator: 8 }),
      ),
    ).toBe(48);
  });
});

describe('quantiseNotes', () => {
  test('puts every note on the grid at full strength', () => {
    fc.assert(
      fc.property(
        anySelection,
        anySignature,
        fc.constantFrom(...SNAPS),
        (notes, signature, snap) => {
          const grid = buildGrid(snap, signature);
          const ticks = quantiseNotes(
            notes,
            { ...FULL_STRENGTH, grid },
            99 * ticksPerBar(signature),
          ).map(({ tick }) => tick);
          expect(ticks.map(tick => floorToGrid(tick, grid))).toEqual(ticks);
        },
      ),
    );
  });

  test('is idempotent at full strength with any swing', () => {
    fc.assert(
      fc.property(
        anySelection,
        fc.integer({ min: 50, max: 75 }),
        (notes, swingPercent) => {
          const options = { ...FULL_STRENGTH, swingPercent };
          const quantised = quantiseNotes(notes, options, END_TICK);
          expect(quantiseNotes(quantised, options, END_TICK)).toEqual(
            quantised,
          );
        },
      ),
    );
  });

  test.each([
    ['moves halfway at 50% strength', 56, { strengthPercent: 50 }, 52],
    ['delays the offbeat with swing', 24, { swingPercent: 75 }, 36],
    ['wraps an early downbeat to the start', 765, {}, 0],
  ])('%s', (_, tick, options, expectedTick) => {
    expect(
      quantiseNotes(
        [note({ tick })],
        { ...FULL_STRENGTH, ...options },
        END_TICK,
      )[0].tick,
    ).toBe(expectedTick);
  });
});
