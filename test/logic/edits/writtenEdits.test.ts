import fc from 'fast-check';
import { encodeProject } from '../../../src/formats/project/encodeProject';
import { openProject } from '../../../src/formats/project/projectFile';
import {
  planDeleteScene,
  planDuplicateScene,
  planMoveScene,
  planNewScene,
} from '../../../src/music/arrange/sceneEdits';
import { planBars } from '../../../src/music/bars/planBars';
import { BLANK_PROJECT } from '../../../src/music/blankProject';
import { applyEdit } from '../../../src/music/edits/applyEdit';
import {
  changeArrangement,
  changeEvents,
} from '../../../src/music/edits/changes';
import { draftOf, withEdit, type Draft } from '../../../src/music/edits/draft';
import type { Edit } from '../../../src/music/edits/edit';
import { editsBetween } from '../../../src/music/edits/editsBetween';
import { findWrittenEdits } from '../../../src/music/edits/findWrittenEdits';
import { padAt } from '../../../src/music/pads';
import type { Note, Pad, Project } from '../../../src/music/project';
import { anyProject } from '../../support/projects/arbitraries';
import {
  fileOf,
  note,
  projectWith,
  TARGETS,
} from '../../support/projects/builders';
import { someSteps, stageAll } from '../../support/projects/editSteps';
import {
  add,
  addToSong,
  BEAT,
  KICK,
  move,
  plan,
  setTempo,
  SNARE,
} from '../commit/scenario';

type Plan = (project: Project) => Edit | null;

const BEAT_FILE = fileOf(BEAT);
const HAT = note({ tick: 24, pad: 4 });
const RECORDED_NOTE = note({ tick: 301, pad: 5 });

const doubleScene: Plan = project =>
  planBars(project, { scene: 1 }, { kind: 'double' });

function eraseNote(erased: Note) {
  return plan(project => changeEvents(project, 'A01', [erased], []));
}

function updatePad(fields: Partial<Pad>) {
  const pad = { group: 'A', pad: 10 } as const;
  return plan(project => {
    const before = padAt(project, pad);
    return { target: 'pad', pad, before, after: { ...before, ...fields } };
  });
}

/** Each edit's id is its index. */
function stagePlans(plans: Plan[], project = BEAT_FILE.project) {
  return plans.reduce(
    (draft, buildEdit, index) =>
      withEdit(draft, { ...buildEdit(draft.staged)!, id: `${index}` }),
    draftOf(project, []),
  );
}

/** The project as it is read back after a commit of `plans`. */
function commitPlans(plans: Plan[]) {
  const { staged } = stagePlans(plans);
  return openProject(encodeProject(staged, BEAT_FILE, TARGETS.ep133)).project;
}

function listUnwrittenEdits(draft: Draft, found: Project) {
  const writtenEdits = findWrittenEdits(draft, found, true);
  return draft.edits.filter(edit => !writtenEdits.has(edit));
}

function listUnwrittenIndexes(plans: Plan[], found: Project) {
  return listUnwrittenEdits(stagePlans(plans), found).map(({ id }) =>
    Number(id),
  );
}

describe('after a commit of any prefix', () => {
  const anyCommit = fc
    .tuple(anyProject, someSteps, fc.nat())
    .map(([project, steps, seed]) => {
      const draft = stageAll(project, steps);
      const writtenCount = seed % (steps.length + 1);
      const found = draftOf(project, draft.edits.slice(0, writtenCount)).staged;
      return { draft, writtenCount, found };
    });

  test('every later edit stays staged', () => {
    fc.assert(
      fc.property(anyCommit, ({ draft, writtenCount, found }) => {
        expect(listUnwrittenEdits(draft, found)).toEqual(
          expect.arrayContaining(draft.edits.slice(writtenCount)),
        );
      }),
    );
  });

  test('the remaining edits give the same staged project', () => {
    fc.assert(
      fc.property(anyCommit, ({ draft, found }) => {
        const rebased = draftOf(found, listUnwrittenEdits(draft, found));
        expect(rebased.conflicts).toEqual([]);
        expect(editsBetween(rebased.staged, draft.staged)).toEqual([]);
      }),
    );
  });
});

test.each<[string, Plan[]]>([
  ['an added note', [add(HAT)]],
  ['a note moved twice', [move(SNARE, 120), move({ ...SNARE, tick: 120 }, 7)]],
  ['a scene doubled twice', [doubleScene, doubleScene]],
  ['a new scene', [planNewScene, addToSong(3)]],
  ['a moved scene', [project => planMoveScene(project, 1, 2)]],
  ['a deleted scene', [project => planDeleteScene(project, 1)]],
  ['a duplicate', [project => planDuplicateScene(project, 1, 'independent')]],
  ['repeated song positions', [addToSong(1), addToSong(1)]],
  ['a fractional tempo', [setTempo(100.1)]],
  ['a pad', [updatePad({ slot: 2, pitch: 0.07, tempo: 87.3 })]],
])('finds %s after a later take', (_name, plans) => {
  const committed = commitPlans(plans);
  const found = applyEdit(committed, add(RECORDED_NOTE, 'B01')(committed))!;
  expect(listUnwrittenIndexes(plans, found)).toEqual([]);
});

test('keeps the erasure of a written note', () => {
  const found = commitPlans([add(RECORDED_NOTE), add(HAT)]);
  const plans = [add(RECORDED_NOTE), add(HAT), eraseNote(HAT)];
  expect(listUnwrittenIndexes(plans, found)).toEqual([2]);
});

test('finds the edits of other targets after the tempo changed on the unit', () => {
  const plans = [setTempo(100), doubleScene];
  const found = { ...commitPlans(plans), tempo: 105 };
  expect(listUnwrittenIndexes(plans, found)).toEqual([0]);
});

test('keeps an edit that the unit holds only in part', () => {
  const addBoth = plan(project =>
    changeEvents(project, 'A01', [], [HAT, RECORDED_NOTE]),
  );
  expect(listUnwrittenIndexes([addBoth], commitPlans([add(HAT)]))).toEqual([0]);
});

test('keeps an edit that follows a conflict on its target', () => {
  const { edits } = stagePlans([setTempo(110)]);
  const conflicted = draftOf({ ...BEAT, tempo: 120 }, edits);
  const laterEdit = { ...setTempo(BEAT.tempo)(conflicted.staged)!, id: '1' };
  const draft = withEdit(conflicted, laterEdit);
  expect(listUnwrittenEdits(draft, BEAT)).toEqual(draft.edits);
});

test('keeps edits that cancel out', () => {
  const found = commitPlans([add(RECORDED_NOTE)]);
  const plans = [add(HAT), eraseNote(HAT)];
  expect(listUnwrittenIndexes(plans, found)).toEqual([0, 1]);
});

test('keeps a song edit that an insertion elsewhere imitates', () => {
  const stored = { ...BEAT, song: [1, 1, 2] };
  const repeat = plan(project =>
    changeArrangement(project, { song: [1, 1, 1, 2] }),
  );
  const draft = stagePlans([repeat], stored);
  const found = { ...stored, song: [2, 1, 1, 2] };
  expect(listUnwrittenEdits(draft, found)).toEqual(draft.edits);
});

test.each([
  ['an erased', BLANK_PROJECT],
  ['another', projectWith({ patterns: { A01: { bars: 1, events: [HAT] } } })],
])('keeps the edits that %s project matches by chance', (_name, found) => {
  const plans = [eraseNote(KICK), setTempo(found.tempo)];
  expect(listUnwrittenIndexes(plans, found)).toEqual([0, 1]);
});
