import fc from 'fast-check';
import { planMakeUnique } from '../../../src/music/arrange/makeUnique';
import { planDuplicateScene } from '../../../src/music/arrange/sceneEdits';
import { planBars } from '../../../src/music/bars/planBars';
import { applyEdit } from '../../../src/music/edits/applyEdit';
import { buildConflictVersions } from '../../../src/music/edits/conflictVersions';
import { draftOf, withEdit } from '../../../src/music/edits/draft';
import { refitEdit } from '../../../src/music/edits/refitEdit';
import { MAX_PATTERNS, numbersUpTo } from '../../../src/music/limits';
import { patternId } from '../../../src/music/patterns';
import type { Project } from '../../../src/music/project';
import { mergeTakes } from '../../../src/music/recording/mergeTakes';
import { getScenePattern } from '../../../src/music/scenes';
import type { EditPlan } from '../../../src/state/projects/planning';
import { drop, keepBoth, keepMine } from '../../../src/state/projects/staging';
import { hasCode } from '../../../src/types/errors';
import { TestApp } from '../../support/app/TestApp';
import { anyProject } from '../../support/projects/arbitraries';
import { note, scene } from '../../support/projects/builders';
import {
  rawArchive,
  rawNote,
  rawPattern,
  rawScenes,
} from '../../support/projects/rawArchives';
import { add, BEAT, projectOnUnit } from '../commit/scenario';
import { anyCommand, planCommand } from '../song/support';

const TAKE_TICK = 48;
const FILL_TICK = 360;
const SCENES = [
  [1, 1, 1, 1, 4, 4],
  [1, 2, 1, 1, 4, 4],
];
const MEMBERS = {
  'patterns/a01': rawPattern(1, [rawNote(0)]),
  'patterns/b02': rawPattern(1, [rawNote(0)]),
  scenes: rawScenes(SCENES),
};
const TAKE_IN_A02 = { 'patterns/a02': rawPattern(2, [rawNote(TAKE_TICK)]) };

const makeUnique: EditPlan = project => planMakeUnique(project, 2, 'A');
const addFill = add(note({ tick: FILL_TICK }), 'A02');

/** Stages `plans`, gives the unit `unitMembers` and a third scene that plays A02, and commits. */
async function commitAfterUnitScene(plans: EditPlan[], unitMembers = {}) {
  const app = await TestApp.connected({
    contents: { projects: { 1: rawArchive(MEMBERS) }, sounds: {} },
  });
  for (const plan of plans) {
    await app.stage(plan);
  }
  const scenes = rawScenes([...SCENES, [2, 1, 1, 1, 4, 4]]);
  app.sampler.setProject(1, rawArchive({ ...MEMBERS, ...unitMembers, scenes }));
  await app.commit();
  return app;
}

async function commitMine(app: TestApp) {
  await app.run(keepMine(app.draft.conflicts[0].id));
  await app.commit();
}

/** For each scene on the unit, the ticks of its events in group A. */
function listSceneTicks(app: TestApp) {
  const project = projectOnUnit(app);
  return project.scenes.map(unitScene =>
    getScenePattern(project, unitScene, 'A').events.map(({ tick }) => tick),
  );
}

describe('a scene added on the unit that plays an allocated pattern', () => {
  test('is a conflict even if the pattern was never recorded', async () => {
    const app = await commitAfterUnitScene([makeUnique]);

    expect(app.draft.conflicts).toHaveLength(1);
  });

  test('stays silent after Keep mine', async () => {
    const app = await commitAfterUnitScene([makeUnique]);

    await commitMine(app);

    expect(listSceneTicks(app)).toEqual([[0], [0], []]);
  });

  test('keeps its take after Keep mine of Make unique', async () => {
    const app = await commitAfterUnitScene([makeUnique, addFill], TAKE_IN_A02);

    await commitMine(app);

    expect(listSceneTicks(app)).toEqual([[0], [0, FILL_TICK], [TAKE_TICK]]);
  });

  test('keeps its take after Keep mine of a duplicate that renumbers it', async () => {
    const app = await commitAfterUnitScene(
      [project => planDuplicateScene(project, 1, 'independent')],
      TAKE_IN_A02,
    );

    await commitMine(app);

    expect(listSceneTicks(app)).toEqual([[0], [0], [0], [TAKE_TICK]]);
  });

  test('does not move to a pattern that a later edit changes', async () => {
    const app = await commitAfterUnitScene(
      [makeUnique, add(note(), 'A03')],
      TAKE_IN_A02,
    );

    await commitMine(app);

    expect(listSceneTicks(app)[2]).toEqual([TAKE_TICK]);
  });

  test('gets no staged notes after Keep the unit’s', async () => {
    const app = await commitAfterUnitScene([makeUnique, addFill], TAKE_IN_A02);

    await app.run(drop(app.draft.conflicts[0].id));
    await app.commit();

    expect(listSceneTicks(app)).toEqual([[0], [0], [TAKE_TICK]]);
  });

  test('gets no staged notes after Keep both of a Double', async () => {
    const app = await commitAfterUnitScene(
      [project => planBars(project, { scene: 2 }, { kind: 'double' }), addFill],
      {
        ...TAKE_IN_A02,
        'patterns/b02': rawPattern(1, [rawNote(0), rawNote(TAKE_TICK)]),
      },
    );
    const [conflict] = app.draft.conflicts;

    await app.run(keepBoth(conflict.id, mergeTakes(app.draft, conflict)!));
    await app.commit();

    expect(listSceneTicks(app)).toEqual([
      [0],
      [0, FILL_TICK, 384],
      [TAKE_TICK],
    ]);
  });
});

test('a conflict can be compared when no number is free for a relocation', () => {
  const edit = { id: '1', ...makeUnique(BEAT)! };
  const patterns = Object.fromEntries(
    numbersUpTo(MAX_PATTERNS).map(number => [
      patternId('A', number),
      { bars: 1, events: [note()] },
    ]),
  );
  const scenes = [...BEAT.scenes, scene([2, 1, 1, 1])];
  const draft = draftOf({ ...BEAT, patterns, scenes }, [edit]);

  expect(buildConflictVersions(draft, edit).ours).toBe(draft.stored);
});

/** Skips the commands that pass a limit. */
function stageCommands(
  project: Project,
  commands: Parameters<typeof planCommand>[1][],
) {
  let draft = draftOf(project, []);
  for (const [index, command] of commands.entries()) {
    try {
      const edit = planCommand(draft.staged, command);
      draft = edit ? withEdit(draft, { ...edit, id: `${index}` }) : draft;
    } catch (error) {
      if (!hasCode(error, 'limit')) {
        throw error;
      }
    }
  }
  return draft;
}

test('each refitted scene, song or bar edit fits, after any such edits on the unit', () => {
  const anyCommands = fc.array(anyCommand, { minLength: 1, maxLength: 6 });
  fc.assert(
    fc.property(
      anyProject,
      anyCommands,
      anyCommands,
      (original, commands, unitCommands) => {
        const { edits } = stageCommands(original, commands);
        let project = stageCommands(original, unitCommands).staged;
        for (const edit of edits) {
          project = applyEdit(project, refitEdit(project, edit, edits))!;
          expect(project).not.toBeNull();
        }
      },
    ),
  );
});
