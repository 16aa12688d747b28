import fc from 'fast-check';
import { applyEdit } from '../../../src/music/edits/applyEdit';
import {
  changeArrangement,
  changeEvents,
} from '../../../src/music/edits/changes';
import {
  draftOf,
  projectBefore,
  withoutEdit,
} from '../../../src/music/edits/draft';
import {
  alreadyHolds,
  editsBetween,
} from '../../../src/music/edits/editsBetween';
import { refitEdit } from '../../../src/music/edits/refitEdit';
import { anyProject } from '../../support/projects/arbitraries';
import { note, projectWith, scene } from '../../support/projects/builders';
import {
  someSteps,
  stageAll,
  type Step,
} from '../../support/projects/editSteps';

test('edits stored as JSON replay to the same project, in tick order', () => {
  fc.assert(
    fc.property(anyProject, someSteps, (project, steps) => {
      const draft = stageAll(project, steps);
      const replayed = draftOf(
        project,
        JSON.parse(JSON.stringify(draft.edits)),
      );
      expect(replayed.conflicts).toEqual([]);
      expect(replayed.staged).toEqual(draft.staged);
      for (const pattern of Object.values(replayed.staged.patterns)) {
        const ticks = pattern!.events.map(event => event.tick);
        expect(ticks).toEqual([...ticks].sort((a, b) => a - b));
      }
    }),
  );
});

test('dropping any one edit leaves a list that all fits', () => {
  fc.assert(
    fc.property(anyProject, someSteps, fc.nat(), (project, steps, pick) => {
      const dropped = withoutEdit(
        stageAll(project, steps),
        `${pick % steps.length}`,
      );
      expect(dropped.edits.length).toBeLessThan(steps.length);
      expect(draftOf(project, dropped.edits)).toEqual({
        ...dropped,
        conflicts: [],
      });
    }),
  );
});

test('whatever the unit did, keeping mine settles each conflict in turn', () => {
  fc.assert(
    fc.property(anyProject, someSteps, anyProject, (project, steps, theirs) => {
      let draft = draftOf(theirs, stageAll(project, steps).edits);
      for (
        let turn = 0;
        turn < steps.length && draft.conflicts.length > 0;
        turn++
      ) {
        const [conflict] = draft.conflicts;
        const mine = {
          ...refitEdit(projectBefore(draft, conflict.id), conflict),
          id: conflict.id,
        };
        draft = draftOf(
          theirs,
          draft.edits.map(edit => (edit === conflict ? mine : edit)),
        );
      }
      expect(draft.conflicts).toEqual([]);
      expect(Math.max(...(draft.staged.song ?? [1]))).toBeLessThanOrEqual(
        draft.staged.scenes.length,
      );
    }),
  );
});

test('the net edits between two projects lead from one to the other, and only once', () => {
  fc.assert(
    fc.property(anyProject, someSteps, (project, steps) => {
      const { staged } = stageAll(project, steps);
      const net = editsBetween(project, staged);
      const result = net.reduce(
        (current, edit) => applyEdit(current, edit)!,
        project,
      );
      expect(editsBetween(result, staged)).toEqual([]);
      expect(net.filter(edit => !alreadyHolds(result, edit))).toEqual([]);
    }),
  );
});

test('song edits at different positions are independent', () => {
  const project = projectWith({
    scenes: [scene(), scene(), scene()],
    song: [1],
  });
  const append =
    (number: number): Step =>
    current =>
      changeArrangement(current, { song: [...current.song!, number] });
  const draft = stageAll(project, [append(2), append(3), append(1)]);
  expect(withoutEdit(draft, '0').staged.song).toEqual([1, 3, 1]);
});

test('a note added past where the unit has since cut the pattern is a conflict', () => {
  const project = projectWith({ patterns: { A01: { bars: 2, events: [] } } });
  const { edits } = stageAll(project, [
    current => changeEvents(current, 'A01', [], [note({ tick: 400 })]),
  ]);
  const shortened = projectWith({ patterns: { A01: { bars: 1, events: [] } } });
  expect(draftOf(shortened, edits).conflicts).toEqual(edits);
  expect(
    applyEdit(shortened, refitEdit(shortened, edits[0]))!.patterns.A01!.bars,
  ).toBe(2);
});

test("an unedited pattern's first note does not lengthen its scene", () => {
  const project = projectWith({
    scenes: [scene()],
    patterns: { A01: { bars: 1, events: [] } },
  });
  expect(changeEvents(project, 'B01', [], [note()]).bars).toBe(1);
});
