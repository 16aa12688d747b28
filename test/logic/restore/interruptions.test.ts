import {
  selectUnfinishedRestore,
  selectUnverifiedProject,
} from '../../../src/state/restore/slice';
import {
  dismissRestore,
  restoreToUnit,
} from '../../../src/state/restore/thunks';
import {
  connectApp,
  continueLatestRestore,
  createProjectUsingSlot,
  interruptAtStep,
  loadPreview,
  runRestore,
  storeSource,
} from '../../support/backups/apps';
import { BEAT, KICK } from '../../support/backups/music';
import { getSamplerState } from '../../support/backups/samplerState';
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
const CUT_WRITE_RESULTS = ['broken', 'emptied', 'partial'];
/** Set to 1 to interrupt at every point instead of at a sample of them. */
const STRIDE = Number(process.env.INTERRUPTION_STRIDE ?? 7);

async function createScenario() {
  const app = await connectApp(UNIT);
  const source = await storeSource(app, SOURCE);
  const preview = await loadPreview(app, source, REQUEST);
  await app.settle();
  app.sampler.resetCounters();
  return {
    app,
    before: getSamplerState(app.sampler),
    startRestore: () => app.run(restoreToUnit(preview, REQUEST)),
  };
}

/** Runs uninterrupted. The cut points are the messages after the journal is stored, except the inner pages of a file. */
async function runReference() {
  const { app, startRestore } = await createScenario();
  const { faults, counters } = app.sampler;
  const messages = [];
  jest.spyOn(faults, 'countMessage').mockImplementation(() => {
    messages.push({
      pageCount: counters.readPages + counters.writePages,
      isJournaled: hasJournal(app),
    });
    return false;
  });
  const initialSaveCount = app.storage.database.saves;
  await startRestore();
  const isInnerPage = index =>
    messages[index + 2]?.pageCount - messages[index - 2]?.pageCount === 2;
  const cutPoints = [...messages.keys()]
    .filter(
      index =>
        messages[index].isJournaled &&
        (!isInnerPage(index) || index % 101 === 0),
    )
    .map(index => index + 1);
  return {
    expected: getSamplerState(app.sampler),
    cutPoints,
    saveCount: app.storage.database.saves - initialSaveCount,
  };
}

function hasJournal(app) {
  return [...app.storage.database.stored.keys()].some(key =>
    key.startsWith('restores '),
  );
}

/** Reloads the app, then checks that running the journal in `direction` gives the exact state. */
async function expectRecovery({ app, before }, expected, direction, label) {
  await app.reload();
  await app.reconnect();
  if (!hasJournal(app)) {
    expect([label, getSamplerState(app.sampler)]).toEqual([label, before]);
    return;
  }
  await continueLatestRestore(app, direction);
  expect([label, getSamplerState(app.sampler)]).toEqual([
    label,
    direction === 'apply' ? expected : before,
  ]);
  expect(selectUnfinishedRestore(app.state)).toBeNull();
  expect(app.sampler.crashes).toEqual([]);
}

describe.each(['apply', 'revert'])('%s after an interruption', direction => {
  const isSampled = (_, index) =>
    index % STRIDE === (direction === 'apply' ? 0 : STRIDE - 1);

  test('recovers from an unplugged cable at any step', async () => {
    const { expected, cutPoints } = await runReference();
    expect(cutPoints.length).toBeGreaterThan(30);
    for (const cutPoint of cutPoints.filter(isSampled)) {
      const scenario = await createScenario();
      const { faults } = scenario.app.sampler;
      faults.cutWriteLeaves = CUT_WRITE_RESULTS[cutPoint % 3];
      faults.cutAtMessage(cutPoint);
      await scenario.startRestore();
      await expectRecovery(
        scenario,
        expected,
        direction,
        `message ${cutPoint}`,
      );
    }
  }, 300_000);

  test('recovers from a closed app at any database save', async () => {
    const { expected, saveCount } = await runReference();
    for (const saveIndex of [...Array(saveCount).keys()].filter(isSampled)) {
      const scenario = await createScenario();
      const { storage, cable, sampler } = scenario.app;
      const lastSaveCount = storage.database.saves + saveIndex;
      storage.database.beforeSave = async () => {
        if (storage.database.saves >= lastSaveCount) {
          cable.unplug(sampler);
          throw new Error('The app was closed');
        }
      };
      await scenario.startRestore();
      storage.database.beforeSave = async () => {};
      await expectRecovery(scenario, expected, direction, `save ${saveIndex}`);
    }
  }, 300_000);
});

test.each(CUT_WRITE_RESULTS)(
  'an undo whose project write is left %s can be resumed',
  async cutWriteLeaves => {
    const scenario = await createScenario();
    const { app } = scenario;
    await scenario.startRestore();
    app.sampler.faults.cutWriteLeaves = cutWriteLeaves;
    const cutPage = app.sampler.counters.writePages + 60;
    const spy = jest
      .spyOn(app.sampler.faults, 'countMessage')
      .mockImplementation(() => app.sampler.counters.writePages === cutPage);
    await continueLatestRestore(app, 'revert');
    spy.mockRestore();
    expect(selectUnverifiedProject(app.state)).toBe(1);
    await expectRecovery(scenario, null, 'revert', cutWriteLeaves);
  },
);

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
