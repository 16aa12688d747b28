import type { TestApp } from '../../support/app/TestApp';
import {
  findCopyId,
  getTimeFromNow,
  listKitNames,
  saveKit,
  startInstall,
  syncInstalls,
} from '../../support/sync/installs';
import { MemorySyncStore } from '../../support/sync/MemorySyncStore';

/** Two installs have each lost the same value to one winner, on replicas that have exchanged nothing. */
async function startWithUnseenCopies() {
  const winnerStore = new MemorySyncStore();
  const phone = await startInstall(winnerStore);
  await saveKit(phone, { name: 'Newer', updatedAt: getTimeFromNow(5) });
  await syncInstalls(phone);

  const stores = [new MemorySyncStore(), new MemorySyncStore()];
  const apps: TestApp[] = [];
  for (const [index, store] of stores.entries()) {
    const app = await startInstall(store);
    await saveKit(app, { name: 'Older', updatedAt: getTimeFromNow(index) });
    store.receiveFiles(winnerStore);
    await syncInstalls(app);
    apps.push(app);
  }

  async function convergeInstalls() {
    for (let round = 0; round < 3; round++) {
      stores[0].receiveFiles(stores[1]);
      stores[1].receiveFiles(stores[0]);
      await syncInstalls(...apps);
    }
  }

  return { apps, convergeInstalls };
}

test('copies of one value made by installs that had not seen each other become one', async () => {
  const { apps, convergeInstalls } = await startWithUnseenCopies();
  await convergeInstalls();
  const expectedNames = ['Newer', 'Older (backup copy)'];
  expect(apps.map(listKitNames)).toEqual([expectedNames, expectedNames]);
});

test.each([0, 1])(
  'an edit of the copy on install %i survives the merge',
  async index => {
    const { apps, convergeInstalls } = await startWithUnseenCopies();
    await saveKit(apps[index], {
      id: findCopyId(apps[index]),
      name: 'Edited',
      updatedAt: getTimeFromNow(2),
    });
    await convergeInstalls();
    expect(listKitNames(apps[1 - index])).toContain('Edited');
  },
);

test.each([0, 1])(
  'a copy stays if the equal one on install %i has been deleted',
  async index => {
    const { apps, convergeInstalls } = await startWithUnseenCopies();
    await apps[index].context.kits.removeRecord(findCopyId(apps[index]));
    await syncInstalls(apps[index]);
    await convergeInstalls();
    expect(listKitNames(apps[0])).toEqual(['Newer', 'Older (backup copy)']);
  },
);
