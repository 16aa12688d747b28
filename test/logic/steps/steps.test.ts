import { applyEdit } from '../../../src/music/edits/applyEdit';
import type { Edit } from '../../../src/music/edits/edit';
import type { Note, Project } from '../../../src/music/project';
import {
  buildStepMatrix,
  planAddSteps,
  planMoveStep,
  planSetStepField,
} from '../../../src/music/steps/stepEdits';
import { buildStepPages } from '../../../src/music/steps/stepGrid';
import type { StepField } from '../../../src/music/steps/stepValues';
import {
  extendStroke,
  planStroke,
  startPaintStroke,
} from '../../../src/music/steps/stroke';
import { FOUR_FOUR } from '../../../src/music/time';
import { note, padsWith, projectWith } from '../../support/projects/builders';

const TARGET = { patternId: 'A01', signature: FOUR_FOUR } as const;

const buildAddress = (step: number, pad = 10) => ({ pad, step });

function buildProject(notes: Partial<Note>[]) {
  return projectWith({
    pads: padsWith({ A: { 1: { root: 48 } } }),
    patterns: { A01: { bars: 1, events: notes.map(values => note(values)) } },
  });
}

function buildMatrix(ticks: number[]) {
  return buildStepMatrix(buildProject(ticks.map(tick => ({ tick }))), TARGET);
}

function getEditedNotes(project: Project, edit: Edit | null) {
  return applyEdit(project, edit!)!.patterns.A01!.events as Note[];
}

function setField(
  notes: Partial<Note>[],
  step: number,
  field: StepField,
  value: number,
) {
  const project = buildProject(notes);
  return getEditedNotes(
    project,
    planSetStepField(project, TARGET, buildAddress(step), field, value),
  );
}

function paintSteps(ticks: number[], fromStep: number, toStep: number) {
  const project = buildProject(ticks.map(tick => ({ tick })));
  const matrix = buildStepMatrix(project, TARGET);
  const start = startPaintStroke(matrix, buildAddress(fromStep));
  const stroke = extendStroke(matrix, start, buildAddress(toStep));
  return getEditedNotes(project, planStroke(project, TARGET, stroke));
}

const getTicks = (notes: Note[]) => notes.map(({ tick }) => tick);

describe('pages', () => {
  test.each([
    [4, 4, [16, 16]],
    [3, 4, [12, 12]],
    [7, 8, [14, 14]],
    [2, 4, [16]],
    [12, 4, [24, 24, 24, 24]],
  ])(
    'two bars of %i/%i have pages of %j steps',
    (numerator, denominator, expected) => {
      const pages = buildStepPages(2, { numerator, denominator }, 16);
      expect(pages.map(page => page.stepCount)).toEqual(expected);
    },
  );

  test('end at the last step that a record can store', () => {
    const lastPage = buildStepPages(
      99,
      { numerator: 7, denominator: 4 },
      16,
    ).pop()!;
    expect(lastPage.firstStep + lastPage.stepCount).toBe(2730);
  });
});

describe('cells', () => {
  test.each([
    [21, 1, -3],
    [36, 1, 12],
    [37, 2, -11],
    [380, 15, 20],
  ])('a note at tick %i is on step %i with offset %i', (tick, step, offset) => {
    expect(buildMatrix([tick]).getCell(buildAddress(step))?.offset).toBe(
      offset,
    );
  });

  test('the late hits of a ratchet do not appear on the next step', () => {
    const matrix = buildMatrix([24, 30, 36, 42]);
    expect(matrix.getCell(buildAddress(1))?.ratchet).toBe(4);
    expect(matrix.getCell(buildAddress(2))).toBeNull();
  });

  test('a fully swung note and the next step are not a ratchet', () => {
    expect(buildMatrix([36, 48]).getCell(buildAddress(1))?.ratchet).toBe(1);
  });

  test('a note past the end of the pattern is in no cell', () => {
    expect(buildMatrix([384]).getCell(buildAddress(15))).toBeNull();
  });
});

describe('painting', () => {
  test.each([
    ['the previous note’s pitch', 10, 3, 35],
    ['the first note’s pitch before that note', 10, 0, 33],
    ['the root of a pad without notes', 1, 0, 48],
  ])('uses %s', (_, pad, step, expectedPitch) => {
    const project = buildProject([
      { tick: 24, pitch: 33 },
      { tick: 48, pitch: 35 },
    ]);
    const edit = planAddSteps(project, TARGET, [{ pad, step }]);
    expect(getEditedNotes(project, edit)).toContainEqual(
      note({ pad, tick: step * 24, pitch: expectedPitch }),
    );
  });

  test('from an empty step fills the gaps and keeps existing notes', () => {
    expect(getTicks(paintSteps([27], 3, 0))).toEqual([0, 27, 48, 72]);
  });

  test('from a note erases whole ratchets within the range', () => {
    expect(getTicks(paintSteps([0, 24, 32, 40, 48], 0, 1))).toEqual([48]);
  });
});

describe('moving', () => {
  test('keeps the offset and the other values of a played note', () => {
    const played = { tick: 29, velocity: 71, length: 40, spare: 8 };
    const project = buildProject([played]);
    const edit = planMoveStep(
      project,
      TARGET,
      buildAddress(1),
      buildAddress(4),
    );
    expect(getEditedNotes(project, edit)).toEqual([
      note({ ...played, tick: 101 }),
    ]);
  });

  test('to another pad keeps the interval from the root', () => {
    const project = buildProject([{ pitch: 62 }]);
    const edit = planMoveStep(
      project,
      TARGET,
      buildAddress(0),
      buildAddress(0, 1),
    );
    expect(getEditedNotes(project, edit)).toEqual([
      note({ pad: 1, pitch: 50 }),
    ]);
  });

  test('never overwrites an occupied step', () => {
    const project = buildProject([{ tick: 0 }, { tick: 24 }]);
    expect(
      planMoveStep(project, TARGET, buildAddress(0), buildAddress(1)),
    ).toBeNull();
  });

  test('a note from the very end of the pattern lands on the requested step', () => {
    const project = buildProject([{ tick: 380 }]);
    const edit = planMoveStep(
      project,
      TARGET,
      buildAddress(15),
      buildAddress(3),
    );
    const matrix = buildStepMatrix(applyEdit(project, edit!)!, TARGET);
    expect(matrix.getCell(buildAddress(3))).not.toBeNull();
  });
});

describe('step values', () => {
  test.each(['velocity', 'pitch', 'length'] as const)(
    'setting %s keeps the tick of a played note',
    field => {
      expect(setField([{ tick: 21 }], 1, field, 70)).toEqual([
        note({ tick: 21, [field]: 70 }),
      ]);
    },
  );

  test('a chord is transposed only as far as its top note allows', () => {
    const notes = setField([{ pitch: 60 }, { pitch: 67 }], 0, 'pitch', 127);
    expect(notes.map(({ pitch }) => pitch)).toEqual([120, 127]);
  });

  test.each([
    [24, 3, [24, 32, 40]],
    [28, 2, [28, 40]],
    [32, 4, [24, 30, 36, 42]],
    [21, 2, [24, 36]],
  ])(
    'a note at tick %i with ratchet %i has hits at %j',
    (tick, ratchet, expected) => {
      expect(getTicks(setField([{ tick }], 1, 'ratchet', ratchet))).toEqual(
        expected,
      );
    },
  );

  test('ratchet 1 leaves one note of a whole step', () => {
    const hits = [
      { tick: 0, length: 12 },
      { tick: 12, length: 12 },
    ];
    expect(setField(hits, 0, 'ratchet', 1)).toEqual([note({ length: 24 })]);
  });

  test('the first step cannot be nudged before tick 0', () => {
    expect(getTicks(setField([{ tick: 3 }], 0, 'offset', -5))).toEqual([0]);
  });
});
