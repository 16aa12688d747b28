import { writeWav } from '../../../src/formats/wav/writeWav';
import { LAST_SLOT, numbersUpTo } from '../../../src/music/limits';
import { moveSamples } from '../../../src/state/samples/library';
import { queueFiles, startUpload } from '../../../src/state/samples/uploading';
import { connectApp } from '../../support/backups/apps';
import { createReadableFile } from '../../support/backups/files';
import { noiseSound, zonesAt } from '../../support/backups/sounds';

const TEMPO = { 'sound.bpm': 87 };
const PLAIN_SOUND = noiseSound(1, { settings: {} });

/** Slot 1 is empty, but keeps `staleSettings` from a deleted sound. */
async function connectAppWithStaleSlot(staleSettings, sounds = {}) {
  const app = await connectApp({ projects: {}, sounds }, 'ep40');
  app.sampler.setSound(1, noiseSound(2, { settings: staleSettings }));
  app.sampler.deleteSound(1);
  return app;
}

async function uploadSound(app, sound) {
  await app.run(queueFiles([createReadableFile(writeWav(sound), 'new.wav')]));
  await app.run(startUpload());
}

test.each([
  ['tempo', TEMPO],
  ['zones', zonesAt(48, 60)],
])('an upload skips a slot with stale %s', async (_name, staleSettings) => {
  const app = await connectAppWithStaleSlot(staleSettings);
  await uploadSound(app, PLAIN_SOUND);
  expect(app.sampler.soundSlots()).toEqual([2]);
});

test('a slot whose stale settings can be reset is used', async () => {
  const app = await connectAppWithStaleSlot({ 'sound.pan': 5 });
  await uploadSound(app, PLAIN_SOUND);
  expect(app.sampler.soundSlots()).toEqual([1]);
});

test('a sound with its own tempo uses a slot with a stale tempo', async () => {
  const app = await connectAppWithStaleSlot(TEMPO);
  await uploadSound(app, noiseSound(1, { settings: { 'sound.bpm': 140 } }));
  expect(app.sampler.soundSlots()).toEqual([1]);
});

test('a slot with a stale tempo is used if no other is free', async () => {
  const sounds = Object.fromEntries(
    numbersUpTo(LAST_SLOT).map(slot => [slot, PLAIN_SOUND]),
  );
  const app = await connectAppWithStaleSlot(TEMPO, sounds);
  await uploadSound(app, PLAIN_SOUND);
  expect(app.sampler.sound(1).name).toBe('new');
});

test('a move skips a slot with a stale tempo, and reports the slot that it used', async () => {
  const app = await connectAppWithStaleSlot(TEMPO, { 9: PLAIN_SOUND });
  const { serial } = app.state.connection.unit;
  await app.run(moveSamples(serial, { slots: [9], firstSlot: 1 }));
  expect(app.sampler.soundSlots()).toEqual([2]);
  expect(app.state.toast.shown.message).toContain('to slot 002');
});
