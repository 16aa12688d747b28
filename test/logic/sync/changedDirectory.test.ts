import { pickSyncDirectory } from '../../../src/state/sync';
import { storageError } from '../../../src/text/storageErrors';
import { AppError } from '../../../src/types/errors';
import type { TestApp } from '../../support/app/TestApp';
import { createSine } from '../../support/audio/tones';
import {
  getTimeFromNow,
  listKitNames,
  saveKit,
  startInstall,
  syncInstalls,
} from '../../support/sync/installs';
import {
  createDirectoryStore,
  NodeSyncDirectory,
} from '../../support/sync/NodeSyncDirectory';

const directory = new NodeSyncDirectory();
const staleCopy = new NodeSyncDirectory();
let phone: TestApp;

function startNewInstall() {
  return startInstall(createDirectoryStore(directory));
}

async function pickDirectory(app: TestApp) {
  await app.run(pickSyncDirectory());
  await syncInstalls(app);
}

function syncWithFailedPush(app: TestApp) {
  jest
    .spyOn(app.syncStore, 'push')
    .mockRejectedValueOnce(new AppError('sync', 'The push failed.'));
  return syncInstalls(app);
}

async function pickStaleCopy() {
  directory.replaceFiles(staleCopy);
  await pickDirectory(phone);
}

beforeEach(async () => {
  phone = await startNewInstall();
  await saveKit(phone, { name: 'Shared' });
  await syncInstalls(phone, phone);
  staleCopy.replaceFiles(directory);
});

afterEach(() => {
  directory.removeAll();
  staleCopy.removeAll();
});

describe('picking a stale copy of the directory', () => {
  test('publishes the change of the latest cycle again', async () => {
    await saveKit(phone, { name: 'Latest' });
    await syncInstalls(phone);
    await pickStaleCopy();
    expect(listKitNames(await startNewInstall())).toEqual(['Latest']);
  });

  test('uploads the content of a version whose push failed', async () => {
    await saveKit(phone, { name: 'Latest' });
    await syncWithFailedPush(phone);
    await pickStaleCopy();
    expect(listKitNames(await startNewInstall())).toEqual(['Latest']);
  });

  test('makes no conflict copy of an ancestor', async () => {
    await saveKit(phone, { name: 'Latest' });
    await syncInstalls(phone, phone);
    await pickStaleCopy();
    expect(listKitNames(phone)).toEqual(['Latest']);
  });

  test('does not restore a deleted item', async () => {
    await phone.context.kits.removeRecord('kit');
    await syncInstalls(phone, phone);
    await pickStaleCopy();
    expect(listKitNames(await startNewInstall())).toEqual([]);
  });

  test('does not revert an item that fails to upload', async () => {
    const sound = await phone.context.sounds.put(1, createSine(80, 0.01));
    await saveKit(phone, { name: 'Latest', sounds: [sound] });
    await syncInstalls(phone, phone);
    jest
      .spyOn(phone.context.content, 'get')
      .mockRejectedValue(storageError('notRead'));
    await pickStaleCopy();
    expect(listKitNames(phone)).toEqual(['Latest']);
  });

  test('keeps a return to the value of an ancestor', async () => {
    await saveKit(phone, { name: 'Intermediate' });
    await syncInstalls(phone);
    const tablet = await startNewInstall();
    await saveKit(phone, { name: 'Shared' });
    await syncInstalls(phone, phone);
    await pickStaleCopy();
    await pickDirectory(tablet);
    expect(listKitNames(tablet)).toEqual(['Shared']);
  });
});

test('picking the directory again keeps a loser whose copy was never pushed', async () => {
  const tablet = await startNewInstall();
  await saveKit(tablet, { name: 'Older', updatedAt: getTimeFromNow(-1) });
  await syncInstalls(tablet);
  for (const name of ['Newer', 'Newest']) {
    await saveKit(phone, { name });
    await syncWithFailedPush(phone);
  }
  await pickDirectory(phone);
  expect(listKitNames(phone)).toContain('Older (backup copy)');
});

describe('moving to an empty directory', () => {
  test.each(['first', 'last'])(
    'makes no conflict copy if an install that is behind moves %s',
    async order => {
      const tablet = await startNewInstall();
      await saveKit(phone, { name: 'Latest' });
      await syncInstalls(phone, phone);
      directory.removeAll();
      for (const app of order === 'first' ? [tablet, phone] : [phone, tablet]) {
        await pickDirectory(app);
      }
      await syncInstalls(tablet);
      expect(listKitNames(tablet)).toEqual(['Latest']);
    },
  );

  test('keeps both sides of a conflict', async () => {
    const tablet = await startNewInstall();
    await saveKit(tablet, {
      name: 'Older',
      updatedAt: getTimeFromNow(-1),
    });
    await saveKit(phone, { name: 'Newer' });
    await syncInstalls(phone);
    directory.removeAll();
    await pickDirectory(tablet);
    await pickDirectory(phone);
    expect(listKitNames(phone)).toEqual(['Newer', 'Older (backup copy)']);
  });
});
