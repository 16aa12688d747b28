import { planClearScene } from '../../../src/music/arrange/sceneEdits';
import { startWithSharedEdits } from './scenario';

test('a synced edit keeps its target scene', async () => {
  const { phone } = await startWithSharedEdits([
    project => planClearScene(project, 1),
  ]);
  expect(phone.draft.edits).toMatchObject([{ targetScene: 1 }]);
});
