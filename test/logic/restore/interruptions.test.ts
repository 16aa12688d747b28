import { selectUnfinishedRestore } from '../../../src/state/restore/selectors';
import { dismissRestore } from '../../../src/state/restore/thunks';
import {
  connectApp,
  continueLatestRestore,
  createProjectUsingSlot,
  interruptAtStep,
  runRestore,
  storeSource,
} from '../../support/backups/apps';
import { BEAT, KICK } from '../../support/backups/music';
import { noiseSound } from '../../support/backups/sounds';

// Exercises each kind of step: a removal, a metadata update, a replaced sound and a project write.
const REQUEST = { kind: 'everything', replace: true };
const LOOP = { 'sound.loopstart': 2, 'sound.loopend': 40, 'sound.pan': 4 };
const SOURCE = {
  projects: { 1: BEAT },
  sounds: { 1: KICK, 100: noiseSound(2, { settings: LOOP }) },
};
const UNIT = {
  projects: { 1: createProjectUsingSlot(100) },
  sounds: {
    1: { ...KICK, name: 'renamed' },
    100: noiseSound(20),
    200: noiseSound(21),
  },
};

describe('a cancelled restore', () => {
  async function cancelRestore() {
    const app = await connectApp(UNIT);
    interruptAtStep(app, 'Updating sound settings', job =>
      app.context.jobs.cancel(job.id),
    );
    await runRestore(app, await storeSource(app, SOURCE), REQUEST);
    return app;
  }

  test('is listed as unfinished', async () => {
    expect(
      selectUnfinishedRestore((await cancelRestore()).state),
    ).toMatchObject({ subject: 'everything', failure: null });
  });

  test('can still be undone after it was dismissed', async () => {
    const app = await cancelRestore();
    await app.run(dismissRestore(selectUnfinishedRestore(app.state).id));
    expect(selectUnfinishedRestore(app.state)).toBeNull();
    await continueLatestRestore(app, 'revert');
    expect(app.sampler.soundSlots()).toEqual([1, 100, 200]);
  });
});
