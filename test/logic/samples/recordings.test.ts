import { framesOf } from '../../../src/music/sound';
import {
  deleteRecording,
  queueRecording,
} from '../../../src/state/samples/recordings';
import { startUpload } from '../../../src/state/samples/uploading';
import { undoFromToast } from '../../../src/state/toast';
import { TestApp } from '../../support/app/TestApp';
import { samplesOf } from '../../support/backups/sounds';

async function recordTake(
  app,
  endTake = () => app.context.sampleRecorder.stopRecording(),
) {
  app.services.audioInput.getSample = () => 0.25;
  const take = app.context.sampleRecorder.recordTake();
  await app.clock.advance(210);
  endTake();
  return app.clock.run(take);
}

async function startOfflineApp() {
  const app = new TestApp();
  await app.start();
  return app;
}

test('a take made without a unit survives a restart of the app', async () => {
  const app = await startOfflineApp();
  await recordTake(app);
  await app.reload();
  const sound = await app.context.sounds.get(
    app.context.recordings.listRecords()[0].sound,
  );
  expect(sound).toMatchObject({ name: 'take', channels: 1, sampleRate: 48000 });
  expect(samplesOf(sound)).toEqual(Array(9600).fill(8192));
});

test('a take whose app is killed is recovered, in order, up to its last full second', async () => {
  const app = await startOfflineApp();
  const { audioInput } = app.services;
  const secondCount = 12;
  const levels = Array.from({ length: secondCount }, (_, index) => index + 1);
  app.context.sampleRecorder.recordTake();
  for (const level of levels) {
    audioInput.getSample = () => level / 32768;
    await app.clock.advance(1000);
  }
  await app.clock.advance(500);
  await app.reload();

  const [recording] = app.context.recordings.listRecords();
  const samples = samplesOf(await app.context.sounds.get(recording.sound));
  expect(samples).toHaveLength(secondCount * 48000);
  expect(samples.filter((_, frame) => frame % 48000 === 24000)).toEqual(levels);
});

test('a take whose save failed is recovered at the next start', async () => {
  const app = await startOfflineApp();
  jest
    .spyOn(app.services.files, 'digest')
    .mockRejectedValueOnce(new Error('Disk failure'));
  await expect(recordTake(app)).rejects.toThrow('Disk failure');
  await app.reload();
  const [{ sound }] = app.context.recordings.listRecords();
  expect(framesOf(sound.info)).toBe(9600);
});

test('a deleted take is not recovered', async () => {
  const app = await startOfflineApp();
  await app.run(deleteRecording(await recordTake(app)));
  await app.reload();
  expect(app.context.recordings.listRecords()).toEqual([]);
});

test('losing the input keeps what was recorded', async () => {
  const app = await startOfflineApp();
  const { sound } = await recordTake(app, () =>
    app.services.audioInput.disconnect(),
  );
  expect(framesOf(sound.info)).toBe(9600);
});

test('the input is closed after a take', async () => {
  const app = await startOfflineApp();
  await recordTake(app);
  await app.settle();
  expect(app.services.audioInput.isOpen).toBe(false);
});

test('a take is uploaded at the unit’s sample rate', async () => {
  const app = await TestApp.connected();
  await app.run(queueRecording(await recordTake(app)));
  await app.run(startUpload());
  expect(app.sampler.sound(1)).toMatchObject({
    name: 'take',
    sampleRate: 46875,
  });
});

test('Undo brings back a deleted take with its audio', async () => {
  const app = await startOfflineApp();
  const recording = await recordTake(app);
  await app.run(deleteRecording(recording));
  await app.run(undoFromToast());
  await app.reload();
  const sound = await app.context.sounds.get(
    app.context.recordings.listRecords()[0].sound,
  );
  expect(sound.pcm).toHaveLength(recording.sound.info.size);
});
