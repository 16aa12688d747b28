import type { LockHolder } from '../../../src/services/WindowLock';
import { connect } from '../../../src/state/connection/thunks';
import { Startup } from '../../../src/state/Startup';
import { TestApp } from '../../support/app/TestApp';
import { testServices } from '../../support/app/testServices';
import { fakeUnit } from '../../support/fakeUnit';

/** Leaves the second project's read open for five seconds. */
async function startBackgroundRead() {
  const app = new TestApp();
  await app.start();
  app.sampler.faults.stillWorking(5, 'openRead', 2);
  await app.run(connect());
  await app.clock.advance(1000);
  return app;
}

function createLockedStartup() {
  const { clock, cable, sampler } = fakeUnit();
  let holder: LockHolder;
  const acquire = async (newHolder: LockHolder) => {
    holder = newHolder;
    return true;
  };
  const startup = new Startup({
    ...testServices(clock, cable),
    windowLock: { acquire, takeOver: acquire },
  });
  return { clock, sampler, startup, isBusy: () => holder.isBusy() };
}

test('a background read holds the wake lock until it ends', async () => {
  const app = await startBackgroundRead();
  expect(app.services.host.wakeLocks).toBe(1);

  await app.settle();
  expect(app.services.host.wakeLocks).toBe(0);
});

test('a cut read releases the wake lock', async () => {
  const app = await startBackgroundRead();
  app.cable.unplug(app.sampler);
  await app.settle();

  expect(app.services.host.wakeLocks).toBe(0);
});

test('a phone in the background finishes one read and resumes the rest in front', async () => {
  const app = await startBackgroundRead();
  app.services.host.setInFront(false);
  await app.settle();
  expect(app.context.drafts.views()).toHaveLength(2);

  app.services.host.setInFront(true);
  await app.settle();
  expect(app.context.drafts.views()).toHaveLength(9);
});

test('a reload between background reads requests no restart', async () => {
  const app = await startBackgroundRead();
  app.services.host.setInFront(false);
  await app.settle();
  await app.reload();

  expect(app.state.connection).toMatchObject({ restart: null });
});

test('the wait before notes survives a reload', async () => {
  const app = await TestApp.connected();
  await app.clock.run(app.context.link.readProject(2));
  const readEndTime = app.clock.now();
  await app.clock.run(app.context.link.disconnect());

  const newLink = app.services.createLink(app.context.units);
  await app.clock.run(newLink.connect());

  expect(newLink.notesReadyAt()).toBeGreaterThanOrEqual(readEndTime + 6000);
});

test('the window lock is busy during start-up', async () => {
  const { clock, startup, isBusy } = createLockedStartup();
  const started = startup.begin();
  expect(isBusy()).toBe(true);

  await clock.run(started);
  expect(isBusy()).toBe(false);
});

test('the window lock is busy during a read that belongs to no job', async () => {
  const { clock, sampler, startup, isBusy } = createLockedStartup();
  await clock.run(startup.begin());
  sampler.faults.stillWorking(5, 'readPage');
  startup.phase.app.store.dispatch(connect());
  await clock.advance(1000);
  expect(isBusy()).toBe(true);

  await clock.advance(15_000);
  expect(isBusy()).toBe(false);
});
