import fc from 'fast-check';
import {
  changeArrangement,
  changeEvents,
  changePattern,
} from '../../../src/music/edits/changes';
import { draftOf, withEdit } from '../../../src/music/edits/draft';
import type { Change } from '../../../src/music/edits/edit';
import { patternAt } from '../../../src/music/patterns';
import type { Project } from '../../../src/music/project';
import {
  anyPattern,
  anyPatternId,
  anyScene,
  anyTempo,
  noteAt,
} from './arbitraries';

export type Step = (project: Project) => Change;

const nearNote = noteAt(fc.integer({ min: 0, max: 287 }));

const anyStep: fc.Arbitrary<Step> = fc.oneof(
  fc
    .tuple(
      anyPatternId,
      fc.nat(),
      fc.nat(2),
      fc.array(nearNote, { maxLength: 2 }),
    )
    .map(([id, start, length, added]): Step => project => {
      const { events } = patternAt(project, id);
      const from = start % (events.length + 1);
      return changeEvents(
        project,
        id,
        events.slice(from, from + length),
        added,
      );
    }),
  fc.tuple(anyPatternId, anyPattern).map(
    ([id, pattern]): Step =>
      project =>
        changePattern(project, id, pattern),
  ),
  anyScene.map(
    (added): Step =>
      project =>
        changeArrangement(project, { scenes: [...project.scenes, added] }),
  ),
  fc.nat().map(
    (pick): Step =>
      project =>
        changeArrangement(project, {
          song: [...(project.song ?? []), (pick % project.scenes.length) + 1],
        }),
  ),
  anyTempo.map((after): Step => project => ({
    target: 'tempo',
    before: project.tempo,
    after,
  })),
);

export const someSteps = fc.array(anyStep, { minLength: 1, maxLength: 8 });

export function stageAll(project: Project, steps: Step[]) {
  return steps.reduce(
    (draft, step, index) =>
      withEdit(draft, {
        id: `${index}`,
        title: '',
        detail: '',
        changes: [step(draft.staged)],
      }),
    draftOf(project, []),
  );
}
