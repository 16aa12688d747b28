import { planMakeUnique } from '../../../src/music/arrange/makeUnique';
import { planClearScene } from '../../../src/music/arrange/sceneEdits';
import { planBars } from '../../../src/music/bars/planBars';
import { mergeTakes } from '../../../src/music/recording/mergeTakes';
import { getScene, getScenePattern } from '../../../src/music/scenes';
import type { EditPlan } from '../../../src/state/projects/planning';
import { drop, keepBoth, keepMine } from '../../../src/state/projects/staging';
import type { TestApp } from '../../support/app/TestApp';
import { connectApp } from '../../support/backups/apps';
import { BEAT, hits } from '../../support/backups/music';
import { archiveOf, scene } from '../../support/projects/builders';
import { projectOnUnit } from '../commit/scenario';

const TARGET = { scene: 1, group: 'A' } as const;
const UNIT_SCENE = 4;

const clear: EditPlan = project => planClearScene(project, TARGET.scene);
const double: EditPlan = project =>
  planBars(project, TARGET, { kind: 'double' });
const extend: EditPlan = project =>
  planBars(project, TARGET, { kind: 'extend', addedBars: 1 });

/** Stages `plan`, gives the unit a scene that shares A01, and commits. */
async function commitAfterSharing(plan: EditPlan, A01 = BEAT.patterns.A01) {
  const app = await connectApp();
  await app.stage(plan);
  await app.reload();
  const patterns = { ...BEAT.patterns, A01 };
  const scenes = [...BEAT.scenes, scene([1, 2, 1, 1])];
  app.sampler.setProject(1, archiveOf({ ...BEAT, patterns, scenes }));
  await app.commit();
  return app;
}

function getUnitPattern(app: TestApp, sceneNumber: number) {
  const project = projectOnUnit(app);
  return getScenePattern(project, getScene(project, sceneNumber), 'A');
}

describe.each([
  ['Clear', clear, hits(1)],
  ['Double', double, { ...hits(1, 0, 192, 384, 576), bars: 2 }],
  ['Extend', extend, { ...hits(1, 0, 192), bars: 2 }],
])('%s of a pattern that the unit has shared since', (_, plan, expected) => {
  test('is a conflict', async () => {
    const app = await commitAfterSharing(plan);

    expect(app.draft.conflicts).toHaveLength(1);
  });

  test('changes only its own scene after Keep mine', async () => {
    const app = await commitAfterSharing(plan);

    await app.run(keepMine(app.draft.conflicts[0].id));
    await app.commit();

    expect(getUnitPattern(app, TARGET.scene)).toEqual(expected);
    expect(getUnitPattern(app, UNIT_SCENE)).toEqual(BEAT.patterns.A01);
  });
});

test('Keep both doubles a take in a pattern that the unit has shared since', async () => {
  const take = hits(1, 0, 48, 192);
  const app = await commitAfterSharing(double, take);
  const [conflict] = app.draft.conflicts;

  await app.run(keepBoth(conflict.id, mergeTakes(app.draft, conflict)!));
  await app.commit();

  expect(getUnitPattern(app, TARGET.scene).events).toHaveLength(6);
  expect(getUnitPattern(app, UNIT_SCENE)).toEqual(take);
});

test('dropping Make unique drops a Clear that would empty both scenes', async () => {
  const app = await connectApp();
  await app.stage(project => planMakeUnique(project, 3, 'A'));
  await app.stage(project => planClearScene(project, 2));

  await app.run(drop(app.draft.edits[0].id));

  expect(app.draft.edits).toEqual([]);
});
