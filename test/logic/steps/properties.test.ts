import fc from 'fast-check';
import { readTar } from '../../../dev/sampler/archive/tar';
import { checkProject } from '../../../src/formats/project/checkProject';
import { encodeProject } from '../../../src/formats/project/encodeProject';
import {
  planChoosePattern,
  planSetSignature,
  planSetTempo,
} from '../../../src/music/arrange/sceneSettingEdits';
import { applyEdit } from '../../../src/music/edits/applyEdit';
import { diffEvents } from '../../../src/music/edits/diffEvents';
import type { EventsChange } from '../../../src/music/edits/edit';
import {
  planClearPattern,
  planCopyPattern,
} from '../../../src/music/notes/patternEdits';
import { isNote } from '../../../src/music/patterns';
import type { Project } from '../../../src/music/project';
import {
  buildStepMatrix,
  planSetStepField,
} from '../../../src/music/steps/stepEdits';
import { findNearestStep } from '../../../src/music/steps/stepGrid';
import { planStroke } from '../../../src/music/steps/stroke';
import { FOUR_FOUR } from '../../../src/music/time';
import { NO_TUNING_DATA } from '../../../src/music/tuning/padTrack';
import { selectCanUndo } from '../../../src/state/projects/history';
import type { EditPlan } from '../../../src/state/projects/planning';
import { undo } from '../../../src/state/projects/staging';
import { TestApp } from '../../support/app/TestApp';
import {
  anyPattern,
  anyPatternId,
  anyProject,
  anySignature,
  anyTempo,
  noteAt,
} from '../../support/projects/arbitraries';
import { fileOf, projectWith, TARGETS } from '../../support/projects/builders';

const TARGET = { patternId: 'A01', signature: FOUR_FOUR } as const;
const HEADER_SIZE = 4;
const RECORD_SIZE = 8;

const anyFile = fc
  .tuple(anyProject, anyPattern)
  .map(([project, A01]) =>
    fileOf({ ...project, patterns: { ...project.patterns, A01 } }),
  );

const anyAddress = fc.record({
  pad: fc.integer({ min: 1, max: 12 }),
  step: fc.nat(40),
});

/** Addresses an existing note, since a random address is nearly always empty. */
function getNoteAddress(project: Project, index: number) {
  const notes = project.patterns.A01!.events.filter(isNote);
  const { pad, tick } = notes[index % notes.length] ?? { pad: 1, tick: 0 };
  return { pad, step: findNearestStep(tick) };
}

const anyStepPlan: fc.Arbitrary<EditPlan> = fc.oneof(
  fc.tuple(fc.constantFrom('add', 'erase', 'move'), fc.nat(), anyAddress).map(
    ([kind, index, to]): EditPlan =>
      project =>
        planStroke(project, TARGET, {
          kind,
          from: getNoteAddress(project, index),
          to,
        }),
  ),
  fc
    .tuple(
      fc.constantFrom('velocity', 'pitch', 'length', 'ratchet', 'offset'),
      fc.nat(),
      fc.integer({ min: -20, max: 140 }),
    )
    .map(
      ([field, index, value]): EditPlan =>
        project =>
          planSetStepField(
            project,
            TARGET,
            getNoteAddress(project, index),
            field,
            value,
          ),
    ),
);

const anyPlans = fc.array(
  fc.oneof(
    { arbitrary: anyStepPlan, weight: 8 },
    anyPatternId.map(
      (id): EditPlan =>
        project =>
          planClearPattern(project, id),
    ),
    anyPatternId.map(
      (id): EditPlan =>
        project =>
          planCopyPattern(project, 'A01', id, NO_TUNING_DATA),
    ),
    anyPatternId.map(
      (id): EditPlan =>
        project =>
          planChoosePattern(project, 1, id),
    ),
    anySignature.map(
      (signature): EditPlan =>
        project =>
          planSetSignature(project, 1, signature),
    ),
    anyTempo.map(
      (tempo): EditPlan =>
        project =>
          planSetTempo(project, tempo),
    ),
  ),
  { minLength: 1, maxLength: 12 },
);

function applyPlan(project: Project, plan: EditPlan) {
  const edit = plan(project);
  return edit ? applyEdit(project, edit)! : project;
}

/** The records of pattern A01 in hex, read without the app's decoder. */
function readRecords(archive: Uint8Array) {
  const records = readTar(archive)
    .files.get('patterns/a01')!
    .subarray(HEADER_SIZE);
  return Array.from({ length: records.length / RECORD_SIZE }, (_, index) =>
    Buffer.from(records).toString(
      'hex',
      index * RECORD_SIZE,
      (index + 1) * RECORD_SIZE,
    ),
  );
}

test('any edits pass the checks before a write', () => {
  fc.assert(
    fc.property(anyFile, anyPlans, (file, plans) => {
      const bytes = encodeProject(
        plans.reduce(applyPlan, file.project),
        file,
        TARGETS.ep133,
      );
      expect(() =>
        checkProject(bytes, { target: TARGETS.ep133, original: file.bytes }),
      ).not.toThrow();
    }),
    { numRuns: 60 },
  );
});

test('undoing every edit gives the original bytes', async () => {
  await fc.assert(
    fc.asyncProperty(anyFile, anyPlans, async (file, plans) => {
      const app = await TestApp.connected({
        contents: { projects: { 1: file.bytes }, sounds: {} },
      });
      for (const plan of plans) {
        await app.stage(plan);
      }
      while (selectCanUndo(app.state)) {
        await app.run(undo());
      }
      const bytes = encodeProject(app.draft.staged, file, TARGETS.ep133);
      expect(Buffer.compare(bytes, file.bytes)).toBe(0);
    }),
    { numRuns: 12 },
  );
});

test('records that a step edit does not name keep their bytes and order', () => {
  fc.assert(
    fc.property(anyFile, anyStepPlan, (file, plan) => {
      const edit = plan(file.project);
      fc.pre(edit !== null);
      const { before, after } = edit!.changes[0] as EventsChange;
      const edited = applyEdit(file.project, edit!)!;
      const expected = readRecords(file.bytes).filter(
        (_, index) =>
          !before.includes(file.project.patterns.A01!.events[index]),
      );
      const actual = readRecords(
        encodeProject(edited, file, TARGETS.ep133),
      ).filter(
        (_, index) => !after.includes(edited.patterns.A01!.events[index]),
      );
      expect(actual).toEqual(expected);
    }),
    { numRuns: 60 },
  );
});

test('a ratchet on any note is still a ratchet after encoding and decoding', () => {
  fc.assert(
    fc.property(
      noteAt(fc.nat(383)),
      fc.integer({ min: 2, max: 4 }),
      (note, ratchet) => {
        const stored = projectWith({
          patterns: { A01: { bars: 1, events: [note] } },
        });
        const address = {
          pad: note.pad,
          step: buildStepMatrix(stored, TARGET).findStep(note.tick),
        };
        const edited = applyPlan(stored, project =>
          planSetStepField(project, TARGET, address, 'ratchet', ratchet),
        );
        const cell = buildStepMatrix(fileOf(edited).project, TARGET).getCell(
          address,
        );
        expect(cell?.ratchet).toBe(ratchet);
      },
    ),
  );
});

test('the events outside a diff are the same in the stored and staged patterns', () => {
  fc.assert(
    fc.property(anyPattern, fc.array(anyStepPlan), (A01, plans) => {
      const stored = projectWith({ patterns: { A01 } });
      const staged = plans.reduce(applyPlan, stored);
      const { added, removed } = diffEvents({ stored, staged }, 'A01');
      const storedRest = A01.events.filter(event => !removed.includes(event));
      const stagedRest = staged.patterns.A01!.events.filter(
        event => !added.includes(event),
      );
      expect(stagedRest).toHaveLength(storedRest.length);
      expect(stagedRest).toEqual(expect.arrayContaining(storedRest));
    }),
    { numRuns: 40 },
  );
});
