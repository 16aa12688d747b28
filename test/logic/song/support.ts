import fc from 'fast-check';
import { createRange } from '../../../src/music/arrange/indexRange';
import { planMakeUnique } from '../../../src/music/arrange/makeUnique';
import * as sceneEdits from '../../../src/music/arrange/sceneEdits';
import * as songEdits from '../../../src/music/arrange/songEdits';
import type { BarsOperation } from '../../../src/music/edits/BarsRequest';
import { planBars } from '../../../src/music/bars/planBars';
import { scenesOf } from '../../../src/music/blankProject';
import { applyEdit } from '../../../src/music/edits/applyEdit';
import type { Edit } from '../../../src/music/edits/edit';
import type { Project } from '../../../src/music/project';
import { GROUPS } from '../../../src/types/ids';

export function applyPlanned(project: Project, edit: Edit | null) {
  const result = edit ? applyEdit(project, edit) : project;
  if (!result) {
    throw new Error(
      `"${edit?.title}" does not apply to the project that it was planned for.`,
    );
  }
  return result;
}

/** Every audible event of `sceneNumbers` in turn, expanded bar by bar without the app's timeline code. */
export function expandScenes(
  project: Project,
  sceneNumbers: readonly number[],
) {
  const events = [];
  let barStart = 0;
  for (const sceneNumber of sceneNumbers) {
    const { patterns: numbers, signature } = scenesOf(project)[sceneNumber - 1];
    const barTicks = (384 * signature.numerator) / signature.denominator;
    const patterns = GROUPS.map(
      group =>
        project.patterns[`${group}${String(numbers[group]).padStart(2, '0')}`],
    );
    const barCount =
      Math.max(...patterns.map(pattern => pattern?.bars ?? 0)) ||
      project.newPatternBars;
    for (let bar = 0; bar < barCount; bar++) {
      for (const [groupIndex, pattern] of patterns.entries()) {
        for (const event of pattern?.events ?? []) {
          if (Math.floor(event.tick / barTicks) === bar % pattern!.bars) {
            events.push({
              ...event,
              group: GROUPS[groupIndex],
              tick: barStart + (event.tick % barTicks),
            });
          }
        }
      }
      barStart += barTicks;
    }
  }
  return { events: events.sort((a, b) => a.tick - b.tick), length: barStart };
}

export const anyIndex = fc.nat(98);
export const anyGroupOrScene = fc.option(fc.constantFrom(...GROUPS), {
  nil: undefined,
  freq: 2,
});

export const anyBarsOperation: fc.Arbitrary<BarsOperation> = fc.oneof(
  fc.record({
    kind: fc.constant('extend'),
    addedBars: fc.constantFrom(1, 2, 5, 90),
  }),
  fc.record({ kind: fc.constant('double') }),
  fc.record({ kind: fc.constantFrom('insert', 'remove'), barIndex: fc.nat(3) }),
);

/** Indices wrap around, so that a command is valid for any project. */
export const anyCommand = fc.record({
  planIndex: anyIndex,
  firstIndex: anyIndex,
  secondIndex: anyIndex,
  group: anyGroupOrScene,
  operation: anyBarsOperation,
});

type Command =
  typeof anyCommand extends fc.Arbitrary<infer Value> ? Value : never;

export function planCommand(
  project: Project,
  { planIndex, firstIndex, secondIndex, group, operation }: Command,
) {
  const sceneCount = scenesOf(project).length;
  const scene = 1 + (firstIndex % sceneCount);
  const positionCount = songEdits.getPositions(project).length;
  const start = secondIndex % positionCount;
  const range = createRange(start, 1 + (firstIndex % (positionCount - start)));
  const scenePlans = [
    () => sceneEdits.planNewScene(project),
    () => sceneEdits.planDuplicateScene(project, scene, 'shared'),
    () => sceneEdits.planDuplicateScene(project, scene, 'independent'),
    () =>
      sceneEdits.planMoveScene(project, scene, 1 + (secondIndex % sceneCount)),
    () => sceneEdits.planClearScene(project, scene),
    () => sceneEdits.planDeleteScene(project, scene),
    () =>
      sceneEdits.planLabelScene(project, scene, { name: 'Hook', colour: 1 }),
    () => planMakeUnique(project, scene, group),
    () => planBars(project, { scene, group }, operation),
    () => planBars(project, { scene }, operation),
    () =>
      songEdits.planInsertPosition(
        project,
        secondIndex % (positionCount + 1),
        scene,
      ),
    () => songEdits.planAddAllScenes(project),
  ];
  const positionPlans = [
    () =>
      songEdits.planMovePositions(project, range, firstIndex % positionCount),
    () => songEdits.planRepeatPositions(project, range, 2 + (firstIndex % 30)),
    () => songEdits.planRemovePositions(project, range),
    () => songEdits.planReplacePositions(project, range, scene),
    () => songEdits.planMakePositionUnique(project, start),
  ];
  const plans =
    positionCount > 0 ? [...scenePlans, ...positionPlans] : scenePlans;
  return plans[planIndex % plans.length]();
}
