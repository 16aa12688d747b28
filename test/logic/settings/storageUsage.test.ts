import { demoContents } from '../../../dev/demo/demoContents';
import { clearCache } from '../../../src/state/maintenance';
import { fetchProjectSounds } from '../../../src/state/projects/offlineSounds';
import { buildEditedProjectBackup } from '../../../src/workflows/backups/buildEditedProjectBackup';
import { measureStorageUsage } from '../../../src/workflows/settings/storageUsage';
import { TestApp } from '../../support/app/TestApp';
import { saveKit } from '../../support/sync/installs';

async function startWithCachedSounds() {
  const app = await TestApp.connected({ contents: demoContents('ep133') });
  await app.run(fetchProjectSounds(app.record.id));
  const { slot, info, content } = app.context.soundCache
    .all()
    .find(sound => sound.content)!;
  return { app, sound: { slot, info, content: content! } };
}

test('clearing the cache frees the reported size', async () => {
  const { app } = await startWithCachedSounds();
  const { totalBytes, cacheBytes } = await measureStorageUsage(app.context);
  await app.run(clearCache());
  expect(cacheBytes).toBeGreaterThan(0);
  expect(await measureStorageUsage(app.context)).toMatchObject({
    totalBytes: totalBytes - cacheBytes,
    cacheBytes: 0,
  });
});

test('clearing the cache keeps the audio of a kit', async () => {
  const { app, sound } = await startWithCachedSounds();
  await saveKit(app, { sounds: [sound] });
  await app.run(clearCache());
  expect(await app.context.content.has(sound.content)).toBe(true);
});

test('clearing the cache keeps the audio of a backup', async () => {
  const { app, sound } = await startWithCachedSounds();
  const backup = await app.clock.run(
    buildEditedProjectBackup(app.context, app.record.id, {}),
  );
  await app.context.backups.saveRecord(backup);
  await app.run(clearCache());
  expect(await app.context.content.has(sound.content)).toBe(true);
});

test('clearing the cache keeps the audio of a queued upload', async () => {
  const { app, sound } = await startWithCachedSounds();
  const [itemId] = app.context.uploadQueue.addItems(['Kick']);
  app.context.uploadQueue.setStatus(itemId, { state: 'ready', sound });
  await app.run(clearCache());
  expect(await app.context.content.has(sound.content)).toBe(true);
});

test('the sweep after a deletion keeps the audio of a queued upload', async () => {
  const { app, sound } = await startWithCachedSounds();
  const { content, fileReclaimer, soundCache, uploadQueue } = app.context;
  const [itemId] = uploadQueue.addItems(['Kick']);
  uploadQueue.setStatus(itemId, { state: 'ready', sound });
  await soundCache.evictAudio();
  fileReclaimer.releaseFiles([sound.content]);
  await content.sweep();
  expect(await content.has(sound.content)).toBe(true);
});

test('clearing the cache removes no file during a job', async () => {
  const { app, sound } = await startWithCachedSounds();
  await app.context.jobs.run('backUp', 'Backing up', () =>
    app.run(clearCache()),
  );
  expect(await app.context.content.has(sound.content)).toBe(true);
});

test('a cleared sound is downloaded again when needed', async () => {
  const { app, sound } = await startWithCachedSounds();
  await app.run(clearCache());
  await app.run(fetchProjectSounds(app.record.id));
  expect(await app.context.content.has(sound.content)).toBe(true);
});
