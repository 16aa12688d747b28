import { joinBytes } from '../../../src/formats/bytes';
import { wavHeader, writeWav } from '../../../src/formats/wav/writeWav';
import { FACTORY_PAD_SETTINGS } from '../../../src/music/samples/defaultPadSettings';
import { queueFiles, startUpload } from '../../../src/state/samples/uploading';
import { changeSettings } from '../../../src/state/settings';
import { cropUpload } from '../../../src/workflows/samples/prepareUploads';
import { createSine } from '../../support/audio/tones';
import {
  connectApp,
  createProjectUsingSlot,
  interruptAtStep,
} from '../../support/backups/apps';
import { createReadableFile } from '../../support/backups/files';
import { noiseSound } from '../../support/backups/sounds';

const NOISE = noiseSound(50, { size: 4000, settings: {} });
const EMPTY_UNIT = { projects: {}, sounds: {} };

function createWavFile(sound = NOISE, name = 'noise.wav') {
  return createReadableFile(writeWav(sound), name);
}

function getStatuses(app) {
  return app.context.uploadQueue.getState().items.map(({ status }) => status);
}

async function uploadFiles(app, ...files) {
  await app.run(queueFiles(files));
  await app.run(startUpload());
}

test('a 16-bit file arrives bit for bit under its sanitized name', async () => {
  const app = await connectApp(EMPTY_UNIT);
  await uploadFiles(app, createWavFile(NOISE, 'Café noise number 12.WAV'));
  expect(app.sampler.sound(1)).toMatchObject({
    name: 'Cafe noise numbe',
    pcm: NOISE.pcm,
  });
});

test('occupied slots and slots that a pad references are skipped', async () => {
  const app = await connectApp({
    projects: { 9: createProjectUsingSlot(2) },
    sounds: { 1: noiseSound(1) },
  });
  await uploadFiles(app, createWavFile(), createWavFile());
  expect(app.sampler.soundSlots()).toEqual([1, 3, 4]);
});

test('a sound sampled into a free slot during the batch is not overwritten', async () => {
  const app = await connectApp(EMPTY_UNIT);
  const sampled = noiseSound(9);
  interruptAtStep(app, 'Sound 2 of 2', () => app.sampler.setSound(2, sampled));
  await uploadFiles(app, createWavFile(), createWavFile());
  expect(app.sampler.sound(2).pcm).toEqual(sampled.pcm);
});

test('a rate above 46,875 Hz is lowered to it, and the loop follows', async () => {
  const app = await connectApp(EMPTY_UNIT);
  const settings = { 'sound.loopstart': 1000, 'sound.loopend': 5000 };
  await uploadFiles(
    app,
    createWavFile(createSine(440, 0.064, { sampleRate: 93750, settings })),
  );
  expect(app.sampler.sound(1).pcm).toHaveLength(2 * 3000);
  expect(app.sampler.soundMetadata(1)).toMatchObject({
    samplerate: 46875,
    'sound.loopstart': 500,
    'sound.loopend': 2500,
  });
});

test.each([
  [
    'apply to a plain file',
    { 'sound.bpm': 90 },
    { 'sound.amplitude': 70, 'sound.bpm': 90 },
  ],
  [
    'yield to a file’s own',
    { 'sound.pan': 3 },
    { 'sound.amplitude': 100, 'sound.pan': 3 },
  ],
])('default pad settings %s', async (_case, settings, expected) => {
  const app = await connectApp(EMPTY_UNIT);
  await app.run(
    changeSettings({
      defaultPadSettings: { ...FACTORY_PAD_SETTINGS, volume: 70 },
    }),
  );
  await uploadFiles(app, createWavFile({ ...NOISE, settings }));
  expect(app.sampler.soundMetadata(1)).toMatchObject(expected);
});

test.each([
  ['a pitched sound gets its root note', createSine(220, 0.5), 57],
  ['noise keeps the default root note', NOISE, 60],
  [
    'a file’s own root note wins',
    createSine(220, 0.5, { settings: { 'sound.rootnote': 45 } }),
    45,
  ],
])('%s', async (_case, sound, expected) => {
  const app = await connectApp(EMPTY_UNIT);
  await uploadFiles(app, createWavFile(sound));
  expect(app.sampler.soundMetadata(1)['sound.rootnote']).toBe(expected);
});

test('a setting that the model lacks does not cost the others', async () => {
  const app = await connectApp(EMPTY_UNIT);
  await uploadFiles(
    app,
    createWavFile({
      ...NOISE,
      settings: { 'sound.playmode': 'loop', 'sound.pan': 3 },
    }),
  );
  expect(app.sampler.soundMetadata(1)).toMatchObject({
    'sound.playmode': 'oneshot',
    'sound.pan': 3,
  });
});

test('a batch that exceeds free memory is refused before any transfer', async () => {
  const app = await connectApp(EMPTY_UNIT);
  app.sampler.setFreeBytes(5184);
  await uploadFiles(app, createWavFile(), createWavFile());
  expect(app.state.toast.shown.message).toMatch(/needs 3 kB more/);
  expect(app.sampler.counters.writePages).toBe(0);
});

test('mono at a lower rate makes a batch fit', async () => {
  const app = await connectApp(EMPTY_UNIT);
  app.sampler.setFreeBytes(9000);
  app.context.uploadQueue.updateState({
    format: { isMono: true, maxSampleRate: 22050 },
  });
  await uploadFiles(
    app,
    createWavFile(createSine(440, 0.1, { sampleRate: 44100, channels: 2 })),
  );
  expect(app.sampler.sound(1)).toMatchObject({
    channels: 1,
    sampleRate: 22050,
  });
});

test('a sound that is too long is uploaded once it is cropped', async () => {
  const app = await connectApp(EMPTY_UNIT);
  const sound = noiseSound(1, { size: 2 * 41_000, sampleRate: 1000 });
  await uploadFiles(app, createWavFile(sound));
  const [{ id, status }] = app.context.uploadQueue.getState().items;
  expect(status).toMatchObject({ state: 'tooLong', maxFrameCount: 40_000 });
  await app.clock.run(
    cropUpload(app.context, id, status, { from: 500, to: 900 }),
  );
  await app.run(startUpload());
  expect(app.sampler.sound(1).pcm).toEqual(sound.pcm.slice(1000, 1800));
});

test('each bad file gets its own message while the rest upload', async () => {
  const app = await connectApp(EMPTY_UNIT);
  const { audioTracks } = app.services.mediaConverter;
  audioTracks
    .set('silent.mov', null)
    .set('clip.mp4', { duration: 1, wav: writeWav(NOISE) });
  await uploadFiles(
    app,
    createReadableFile(NOISE.pcm, 'silent.mov'),
    createReadableFile(new Uint8Array(0), 'empty.wav'),
    createReadableFile(writeWav(NOISE).slice(0, 30), 'damaged.wav'),
    createReadableFile(NOISE.pcm, 'clip.mp4'),
  );
  expect(
    getStatuses(app).map(status => status.failure?.message ?? status.state),
  ).toEqual([
    'This video has no sound.',
    'This file is empty.',
    expect.stringMatching(/WAV file is damaged/),
    'uploaded',
  ]);
});

test('a file over 2 GB is refused without being read', async () => {
  const app = await connectApp(EMPTY_UNIT);
  const file = { name: 'film.mov', size: 2.1e9, read: jest.fn() };
  await app.run(queueFiles([file]));
  expect(getStatuses(app)[0].failure.message).toMatch(/up to 2 GB/);
  expect(file.read).not.toHaveBeenCalled();
});

test('a WAV file over 30 minutes is refused from its header', async () => {
  const app = await connectApp(EMPTY_UNIT);
  const size = 2 * 1000 * 31 * 60;
  const header = wavHeader({ channels: 1, sampleRate: 1000, size });
  const file = createReadableFile(
    joinBytes([header, new Uint8Array(size)]),
    'set.wav',
  );
  await app.run(queueFiles([file]));
  expect(getStatuses(app)[0].failure.message).toMatch(/31:00 long/);
  expect(file.bytesRead).toBeLessThan(100);
});

test('a video over 30 minutes is refused without being decoded', async () => {
  const app = await connectApp(EMPTY_UNIT);
  const { audioTracks, calls } = app.services.mediaConverter;
  audioTracks.set('film.mp4', { duration: 1801, wav: writeWav(NOISE) });
  await app.run(queueFiles([createReadableFile(NOISE.pcm, 'film.mp4')]));
  expect(getStatuses(app)[0].failure.code).toBe('limit');
  expect(calls).toEqual([]);
});

test('an upload that fails its CRC is reported and removed', async () => {
  const app = await connectApp(EMPTY_UNIT);
  app.sampler.faults.corruptWrites = true;
  await uploadFiles(app, createWavFile());
  expect(getStatuses(app)[0].failure.code).toBe('notVerified');
  expect(app.sampler.soundSlots()).toEqual([]);
});

test.each([
  ['writePage', 3],
  ['setMetadata', 1],
])(
  'a batch cut at %s %i finishes on retry without duplicates',
  async (request, nth) => {
    const app = await connectApp(EMPTY_UNIT);
    app.sampler.faults.cutAtRequest(request, nth);
    await uploadFiles(
      app,
      createWavFile(NOISE, 'a.wav'),
      createWavFile(noiseSound(2), 'b.wav'),
    );
    await app.reconnect();
    await app.run(startUpload());
    expect(
      app.sampler.soundSlots().map(slot => app.sampler.sound(slot).name),
    ).toEqual(['a', 'b']);
  },
);

test('a retry needs no memory for a sound that has already arrived', async () => {
  const app = await connectApp(EMPTY_UNIT);
  app.sampler.setFreeBytes(5000);
  app.sampler.faults.cutAtRequest('start', 1);
  await uploadFiles(app, createWavFile());
  await app.reconnect();
  await app.run(startUpload());
  expect(getStatuses(app)).toMatchObject([{ state: 'uploaded', slot: 1 }]);
});
