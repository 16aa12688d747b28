import { planMakeUnique } from '../../../src/music/arrange/makeUnique';
import {
  planDeleteScene,
  planDuplicateScene,
  planLabelScene,
  planMoveScene,
  planNewScene,
} from '../../../src/music/arrange/sceneEdits';
import { restoreVersion } from '../../../src/state/projects/earlierVersions';
import type { EditPlan } from '../../../src/state/projects/planning';
import { drop } from '../../../src/state/projects/staging';
import { listEarlierVersions } from '../../../src/workflows/projects/earlierVersions';
import type { TestApp } from '../../support/app/TestApp';
import { note } from '../../support/projects/builders';
import { add, addToSong, appWithBeat } from '../commit/scenario';

const FILL = note({ tick: 360, pad: 7 });
const RENUMBERING_PLANS: [string, EditPlan][] = [
  ['move', project => planMoveScene(project, 2, 3)],
  ['duplication', project => planDuplicateScene(project, 1, 'shared')],
  ['deletion', project => planDeleteScene(project, 2)],
];

async function connectWithThreeScenes() {
  const app = await appWithBeat();
  await app.stage(planNewScene);
  await app.commit();
  return app;
}

function dropFirstEdit(app: TestApp) {
  return app.run(drop(app.draft.edits[0].id));
}

describe.each(RENUMBERING_PLANS)('dropping the %s of a scene', (_, plan) => {
  test('drops a song position that would play another scene', async () => {
    const app = await connectWithThreeScenes();
    await app.stage(plan);
    await app.stage(addToSong(2));

    await dropFirstEdit(app);

    expect(app.draft.staged.song).toEqual([1]);
  });

  test('drops a label that would name another scene', async () => {
    const app = await connectWithThreeScenes();
    await app.stage(plan);
    await app.stage(project =>
      planLabelScene(project, 2, { name: 'Hook', colour: null }),
    );

    await dropFirstEdit(app);

    expect(app.draft.staged.sceneLabels).toEqual({});
  });

  test('keeps a song position whose scene has the same number', async () => {
    const app = await connectWithThreeScenes();
    await app.stage(plan);
    await app.stage(addToSong(1));

    await dropFirstEdit(app);

    expect(app.draft.staged.song).toEqual([1, 1]);
  });
});

test('a staged song position conflicts with an earlier version in another scene order', async () => {
  const app = await connectWithThreeScenes();
  await app.stage(project => planMoveScene(project, 2, 3));
  const { content } = app.record;
  await app.commit();
  await app.stage(addToSong(2));
  const versions = await listEarlierVersions(app.context);

  await app.run(
    restoreVersion(versions.find(version => version.content === content)!),
  );

  expect(app.draft.conflicts).toHaveLength(1);
});

describe('dropping Make unique', () => {
  test('drops the notes that were added to the copy', async () => {
    const app = await appWithBeat();
    await app.stage(project => planMakeUnique(project, 2, 'A'));
    await app.stage(add(FILL, 'A02'));

    await dropFirstEdit(app);

    expect(app.draft.edits).toEqual([]);
  });

  test('keeps a song position of that scene', async () => {
    const app = await appWithBeat();
    await app.stage(project => planMakeUnique(project, 2, 'A'));
    await app.stage(addToSong(2));

    await dropFirstEdit(app);

    expect(app.draft.staged.song).toEqual([1, 2]);
  });
});
