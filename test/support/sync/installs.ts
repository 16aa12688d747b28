import { BLANK_PROJECT } from '../../../src/music/blankProject';
import type { SyncStore } from '../../../src/services/SyncStore';
import { enableSync } from '../../../src/state/sync';
import type { KitRecord } from '../../../src/storage/KitStore';
import { timeNow } from '../../../src/workflows/stamps';
import { TestApp } from '../app/TestApp';
import type { FakeUnitOptions } from '../fakeUnit';
import { MemorySyncStore } from './MemorySyncStore';

/** Runs one cycle on each of `apps`, in order. */
export async function syncInstalls(...apps: TestApp[]) {
  for (const app of apps) {
    await app.clock.run(app.context.sync!.syncNow());
  }
}

export async function startInstall(
  store: SyncStore,
  options?: FakeUnitOptions,
) {
  const app = new TestApp(options);
  app.syncStore = store;
  await app.start();
  await app.run(enableSync());
  await syncInstalls(app);
  return app;
}

export async function startTwoInstalls() {
  const store = new MemorySyncStore();
  return {
    store,
    phone: await startInstall(store),
    tablet: await startInstall(store),
  };
}

export function saveKit(app: TestApp, fields: Partial<KitRecord>) {
  return app.context.kits.saveRecord({
    id: 'kit',
    kind: 'kit',
    name: 'Kit',
    model: 'ep133',
    pads: BLANK_PROJECT.pads,
    sounds: [],
    createdAt: '2026-01-01T00:00:00.000Z',
    updatedAt: timeNow(),
    ...fields,
  });
}

export async function startWithSharedKit() {
  const installs = await startTwoInstalls();
  await saveKit(installs.phone, { name: 'Shared' });
  await syncInstalls(installs.phone, installs.tablet);
  return installs;
}

export function listKitNames(app: TestApp) {
  return app.context.kits
    .listRecords()
    .map(kit => kit.name)
    .sort();
}

export function findCopyId(app: TestApp) {
  return app.context.kits.listRecords().find(kit => kit.id !== 'kit')!.id;
}

export function getTimeFromNow(offsetMinutes: number) {
  return new Date(Date.now() + offsetMinutes * 60_000).toISOString();
}

/** Makes the chosen project of `app` win the next conflict. */
export function postdateProject(app: TestApp, offsetMinutes = 1) {
  return app.context.drafts.saveRecord(app.record.id, {
    updatedAt: getTimeFromNow(offsetMinutes),
  });
}
