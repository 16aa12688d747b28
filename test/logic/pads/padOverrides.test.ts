import fc from 'fast-check';
import { openProject } from '../../../src/formats/project/projectFile';
import { padAt } from '../../../src/music/pads';
import { chooseProject } from '../../../src/state/projects/reading';
import { earlierVersionStore } from '../../../src/storage/EarlierVersionStore';
import type { PadId } from '../../../src/types/ids';
import { MUTE, type PadOverride } from '../../../src/workflows/pads/padValues';
import { visitUnit } from '../../../src/workflows/unit/visitUnit';
import { TestApp } from '../../support/app/TestApp';
import { archiveOf, note, padsWith } from '../../support/projects/builders';
import { add, BEAT } from '../commit/scenario';

const KICK: PadId = { group: 'A', pad: 10 };
const SNARE: PadId = { group: 'A', pad: 7 };
const SUPERTONE: PadId = { group: 'B', pad: 10 };
const PITCH_UP: PadOverride = values => ({
  'sound.pitch': Number(values['sound.pitch']) + 5,
});

const PROJECT = {
  ...BEAT,
  pads: padsWith({
    A: {
      10: { slot: 1, volume: 80, pitch: -1.37 },
      7: { slot: 100, volume: 120 },
    },
    B: { 10: { slot: 1002, volume: 60, knobs: [10, 20] } },
  }),
};

function startApp() {
  const contents = { projects: { 1: archiveOf(PROJECT, 'ep40') }, sounds: {} };
  return TestApp.connected({ model: 'ep40', contents });
}

function setLayer(
  app: TestApp,
  pads: PadId[],
  override = MUTE,
  isUnitStopped = false,
) {
  const layer = { home: app.record.home!, pads, override };
  const name = override === MUTE ? 'mute' : 'pitch';
  return app.context.padOverrides.setLayer(name, layer, { isUnitStopped });
}

function mutePads(app: TestApp, pads: PadId[], isUnitStopped = false) {
  return app.clock.run(setLayer(app, pads, MUTE, isUnitStopped));
}

function clearMute(app: TestApp) {
  return app.clock.run(app.context.padOverrides.clearLayer('mute'));
}

function getVolume(app: TestApp, pad: PadId) {
  return app.sampler.pad(1, pad).volume;
}

test('a layer changes only its pads', async () => {
  const app = await startApp();
  await mutePads(app, [KICK]);
  expect([getVolume(app, KICK), getVolume(app, SNARE)]).toEqual([0, 120]);
});

test('clearing a layer restores the project byte for byte', async () => {
  const app = await startApp();
  const originalBytes = app.sampler.projectBytes(1);
  await mutePads(app, [KICK, SNARE]);
  await clearMute(app);
  expect(app.sampler.projectBytes(1)).toEqual(originalBytes);
});

test('clearing one layer keeps another on the same pad', async () => {
  const app = await startApp();
  await app.clock.run(setLayer(app, [SNARE], PITCH_UP));
  await mutePads(app, [SNARE]);
  await clearMute(app);
  expect(app.sampler.pad(1, SNARE)).toMatchObject({ volume: 120, pitch: 5 });
});

test('the original values return after the app crashes', async () => {
  const app = await startApp();
  await mutePads(app, [KICK]);
  await app.reload();
  expect(getVolume(app, KICK)).toBe(80);
});

test('a pad is not changed if its original value cannot be stored', async () => {
  const app = await startApp();
  app.storage.database.diskFull = true;
  await expect(mutePads(app, [KICK])).rejects.toMatchObject({
    code: 'storage',
  });
  expect(getVolume(app, KICK)).toBe(80);
});

test('a pad is restored even when the disk is full', async () => {
  const app = await startApp();
  await mutePads(app, [KICK]);
  app.storage.database.diskFull = true;
  await clearMute(app);
  expect(getVolume(app, KICK)).toBe(80);
});

test('a value changed on the unit meanwhile is kept', async () => {
  const app = await startApp();
  await mutePads(app, [KICK]);
  app.sampler.unit.projects.changePad(1, KICK, { volume: 33 });
  await clearMute(app);
  expect(getVolume(app, KICK)).toBe(33);
});

test('a burst of toggles costs no more messages than one', async () => {
  const app = await startApp();
  app.sampler.resetCounters();
  await mutePads(app, [SNARE]);
  const singleToggleCount = app.sampler.messageCount;
  await clearMute(app);

  app.sampler.resetCounters();
  const toggles = Array.from({ length: 51 }, (_, index) =>
    setLayer(app, index % 2 === 0 ? [SNARE] : []),
  );
  await app.clock.run(Promise.all(toggles));
  expect(app.sampler.messageCount).toBe(singleToggleCount);
});

test('a project read for a backup has the true volume', async () => {
  const app = await startApp();
  await mutePads(app, [KICK]);
  const { result } = await app.clock.run(
    app.context.jobs.run('test', '', job =>
      visitUnit(app.context, app.record.home!.serial, visit =>
        visit.readProject(1, job),
      ),
    ),
  );
  expect(padAt(openProject(result.found).project, KICK).volume).toBe(80);
});

test('choosing the project again does not adopt the muted volume', async () => {
  const app = await startApp();
  await mutePads(app, [KICK]);
  await app.run(chooseProject(app.record));
  expect(padAt(app.draft.stored, KICK).volume).toBe(80);
});

describe('a commit while a pad is muted', () => {
  let app: TestApp;

  beforeAll(async () => {
    app = await startApp();
    await mutePads(app, [KICK]);
    await app.stage(add(note({ tick: 192 })));
    await app.commit();
    await app.settle();
  });

  test('writes the true volume', () => {
    expect(app.draft.edits).toEqual([]);
    expect(padAt(app.draft.stored, KICK).volume).toBe(80);
  });

  test('stores the true volume in the earlier version', async () => {
    const [version] = await app.clock.run(
      earlierVersionStore(app.context.records).all(),
    );
    const bytes = await app.context.content.get(version.content);
    expect(padAt(openProject(bytes).project, KICK).volume).toBe(80);
  });

  test('leaves the pad muted', () => {
    expect(getVolume(app, KICK)).toBe(0);
  });
});

describe('a Supertone pad', () => {
  test('is not changed unless the unit is known to be stopped', async () => {
    const app = await startApp();
    expect(await mutePads(app, [SUPERTONE])).toBe(false);
    expect(getVolume(app, SUPERTONE)).toBe(60);
  });

  test('is not changed after a Start message, whatever the user confirms', async () => {
    const app = await startApp();
    app.sampler.play();
    await app.clock.advance(100);
    expect(await mutePads(app, [SUPERTONE], true)).toBe(false);
    expect(app.sampler.crashes).toEqual([]);
  });

  test('is restored only after the unit stops', async () => {
    const app = await startApp();
    await mutePads(app, [SUPERTONE], true);
    app.sampler.play();
    await app.clock.advance(100);
    await clearMute(app);
    expect(getVolume(app, SUPERTONE)).toBe(0);

    app.sampler.stop();
    await app.settle();
    expect(getVolume(app, SUPERTONE)).toBe(60);
  });

  test('waits for confirmation after a reconnect, since the unit may be playing', async () => {
    const app = await startApp();
    await mutePads(app, [SUPERTONE], true);
    await app.reload();
    expect(app.context.padOverrides.countUnrestoredPads()).toBe(1);

    await app.clock.run(
      app.context.padOverrides.syncPads({ isUnitStopped: true }),
    );
    expect(getVolume(app, SUPERTONE)).toBe(60);
  });
});

test('200 random toggles with random cable cuts leave the project unchanged', async () => {
  const toggle = fc.record({
    pads: fc.subarray([KICK, SNARE]),
    override: fc.constantFrom(MUTE, PITCH_UP),
    delayMs: fc.integer({ min: 0, max: 40 }),
    cutAtMessage: fc.oneof(
      { weight: 12, arbitrary: fc.constant(null) },
      { weight: 1, arbitrary: fc.integer({ min: 1, max: 12 }) },
    ),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(toggle, { minLength: 200, maxLength: 200 }),
      async toggles => {
        const app = await startApp();
        const originalBytes = app.sampler.projectBytes(1);
        for (const { pads, override, delayMs, cutAtMessage } of toggles) {
          if (cutAtMessage !== null) {
            app.sampler.faults.cutAtMessage(cutAtMessage);
          }
          setLayer(app, pads, override).catch(() => {});
          await app.clock.advance(delayMs);
          if (!app.cable.isPlugged(app.sampler)) {
            await app.reconnect();
          }
        }
        app.sampler.faults.clear();
        app.cable.unplug(app.sampler);
        await app.settle();
        await app.reconnect();
        expect(app.sampler.projectBytes(1)).toEqual(originalBytes);
      },
    ),
    { numRuns: 2, endOnFailure: true },
  );
});
