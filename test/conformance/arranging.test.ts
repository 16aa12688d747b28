import {
  planDuplicateScene,
  planNewScene,
} from '../../src/music/arrange/sceneEdits';
import { planAddAllScenes } from '../../src/music/arrange/songEdits';
import { planBars } from '../../src/music/bars/planBars';
import { answerLiveLoops } from '../../src/state/projects/planning';
import { chooseProject } from '../../src/state/projects/reading';
import { choiceOfHome } from '../../src/state/projects/slice';
import { expandScenes } from '../logic/song/support';
import { TestApp } from '../support/app/TestApp';
import { readFixture } from './fixtures';

test.each([
  ['ep133', 1],
  ['ep133', 2],
  ['ep133', 3],
  ['ep133', 4],
  ['ep133', 5],
  ['ep40', 1],
  ['ep40', 9],
] as const)(
  'a song arranged in %s project %i reads back as it was staged',
  async (model, number) => {
    const app = await TestApp.connected({
      model,
      backup: readFixture(`synthetic/${model}-system.pak`),
    });
    await app.run(chooseProject(choiceOfHome({ ...app.record.home!, number })));
    await app.stage(planNewScene);
    await app.run(answerLiveLoops(true));
    await app.stage(project => planDuplicateScene(project, 1, 'shared'));
    await app.stage(project =>
      planBars(project, { scene: 2 }, { kind: 'double' }),
    );
    await app.stage(project =>
      planBars(project, { scene: 2 }, { kind: 'remove', barIndex: 0 }),
    );
    await app.stage(planAddAllScenes);
    const { staged, edits } = app.draft;
    expect(edits).toHaveLength(5);

    await app.commit();

    const { stored } = app.draft;
    expect(app.record.notWritten).toBeNull();
    expect(app.sampler.flaws(number)).toEqual([]);
    expect(expandScenes(stored, stored.song!)).toEqual(
      expandScenes(staged, staged.song!),
    );
  },
);
