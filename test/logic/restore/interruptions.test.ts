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
import { BEAT, KICK, KICK_PAD } from '../../support/backups/music';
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
const DIRECTIONS = ['apply', 'revert'];
/** Set it to interrupt at every message and save, in both directions. That takes minutes. */
const IS_EXHAUSTIVE = Boolean(process.env.ALL_INTERRUPTIONS);
const SAVE_STRIDE = IS_EXHAUSTIVE ? 1 : 4;
const TIMEOUT_MS = IS_EXHAUSTIVE ? 3_600_000 : 300_000;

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

/** Runs uninterrupted. Returns, as cut points, the first message in each state after the journal is stored. */
async function runReference() {
  const { app, startRestore } = await createScenario();
  const { sampler } = app;
  const cutPoints = new Map();
  let messageNumber = 0;
  sampler.faults.countMessage = () => {
    messageNumber += 1;
    if (hasJournal(app)) {
      const streamKind = sampler.unit.streams.active?.kind;
      const stateKey = JSON.stringify([
        streamKind,
        sampler.soundSlots().map(slot => sampler.soundMetadata(slot)),
        sampler.pad(1, KICK_PAD).slot,
        IS_EXHAUSTIVE && messageNumber,
      ]);
      if (!cutPoints.has(stateKey)) {
        cutPoints.set(stateKey, { messageNumber, streamKind });
      }
    }
    return false;
  };
  const initialSaveCount = app.storage.database.saves;
  await startRestore();
  return {
    expected: getSamplerState(sampler),
    cutPoints: [...cutPoints.values()],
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

function selectDirections(index) {
  return IS_EXHAUSTIVE ? DIRECTIONS : [DIRECTIONS[index % 2]];
}

describe('Resume and Undo', () => {
  let reference;

  beforeAll(async () => {
    reference = await runReference();
  });

  test(
    'recover from an unplugged cable in each state of the unit',
    async () => {
      const { expected, cutPoints } = reference;
      expect(cutPoints.length).toBeGreaterThanOrEqual(11);
      for (const [
        index,
        { messageNumber, streamKind },
      ] of cutPoints.entries()) {
        const directions =
          streamKind === 'write' ? DIRECTIONS : selectDirections(index);
        for (const direction of directions) {
          const scenario = await createScenario();
          const { faults } = scenario.app.sampler;
          faults.cutWriteLeaves = direction === 'apply' ? 'emptied' : 'broken';
          faults.cutAtMessage(messageNumber);
          await scenario.startRestore();
          await expectRecovery(
            scenario,
            expected,
            direction,
            `message ${messageNumber}`,
          );
        }
      }
    },
    TIMEOUT_MS,
  );

  test(
    'recover from an app that is closed during a database save',
    async () => {
      const { expected, saveCount } = reference;
      for (let saveIndex = 0; saveIndex < saveCount; saveIndex += SAVE_STRIDE) {
        for (const direction of selectDirections(saveIndex / SAVE_STRIDE)) {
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
          await expectRecovery(
            scenario,
            expected,
            direction,
            `save ${saveIndex}`,
          );
        }
      }
    },
    TIMEOUT_MS,
  );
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
