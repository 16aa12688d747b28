import { playPreview } from '../../../src/state/preview';
import { commitProject } from '../../../src/state/projects/committing';
import { appWithBeat, move, SNARE } from '../commit/scenario';

test('Preview does not start while a commit is running', async () => {
  const app = await appWithBeat({ timing: 'measured' });
  const { dispatch } = app.running.store;
  await app.stage(move(SNARE, 120));
  const commitDone = dispatch(commitProject(app.record.home!));
  await app.clock.advance(1);

  dispatch(playPreview({ passage: { kind: 'song' } }));

  expect(app.context.preview.getState().status).toBe('idle');
  await app.clock.run(commitDone);
});
