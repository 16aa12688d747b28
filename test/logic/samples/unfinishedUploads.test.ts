import { FakeSampler } from '../../../dev/sampler/FakeSampler';
import { writeWav } from '../../../src/formats/wav/writeWav';
import { queueFiles, startUpload } from '../../../src/state/samples/uploading';
import { MAX_ATTEMPT_COUNT } from '../../../src/workflows/samples/finishUploads';
import type { TestApp } from '../../support/app/TestApp';
import { connectApp, interruptAfterAudio } from '../../support/backups/apps';
import { createReadableFile } from '../../support/backups/files';
import { getSamplerState } from '../../support/backups/samplerState';
import { noiseSound, zonesAt } from '../../support/backups/sounds';
import {
  archiveOf,
  padsWith,
  projectWith,
} from '../../support/projects/builders';

const SLOT = 1;
const SETTINGS = {
  'sound.rootnote': 45,
  'sound.loopstart': 2,
  'sound.loopend': 40,
};
const ZONES = zonesAt(36, 49, 62, 75);

async function uploadSound(app: TestApp, settings: object = SETTINGS) {
  const bytes = writeWav(noiseSound(1, { settings }));
  await app.run(queueFiles([createReadableFile(bytes, 'bell.wav')]));
  await app.run(startUpload());
}

/** Leaves the unit unplugged, with the audio in `SLOT` and none of `settings`. */
async function uploadAudioOnly(app: TestApp, settings?: object) {
  interruptAfterAudio(app, SLOT, () =>
    app.sampler.faults.cutAtRequest('any', 1),
  );
  await uploadSound(app, settings);
}

function changeSoundOnUnit({ sampler }: TestApp, changes: object) {
  sampler.setSound(SLOT, { ...sampler.sound(SLOT)!, ...changes });
}

function assignSoundOnUnit({ sampler }: TestApp, projectNumber: number) {
  const pads = padsWith({ D: { 12: { slot: SLOT } } });
  sampler.setProject(projectNumber, archiveOf(projectWith({ pads }), 'ep40'));
}

let app: TestApp;
beforeEach(async () => {
  app = await connectApp({ projects: {}, sounds: {} }, 'ep40');
});

test('the next connection writes the missing settings', async () => {
  await uploadAudioOnly(app);
  await app.reconnect();
  expect(app.sampler.soundMetadata(SLOT)).toMatchObject(SETTINGS);
  expect(app.state.toast.shown?.message).toBe('Finished uploading sound 001.');
});

test('a multi-sample gets its zones after a reload', async () => {
  await uploadAudioOnly(app, ZONES);
  await app.reload();
  await app.reconnect();
  expect(app.sampler.soundMetadata(SLOT)).toMatchObject(ZONES);
});

test('settings inherited from a deleted sound are reset', async () => {
  const settings = { 'sound.loopstart': 5, 'sound.loopend': 9 };
  app.sampler.setSound(SLOT, noiseSound(2, { settings }));
  await app.clock.run(app.context.link.deleteSample(SLOT));
  await uploadAudioOnly(app, {});
  changeSoundOnUnit(app, { settings });
  await app.reconnect();
  expect(app.sampler.soundMetadata(SLOT)).toMatchObject({
    'sound.loopstart': -1,
    'sound.loopend': -1,
  });
});

test.each([
  ['other audio of the same size', { pcm: noiseSound(2).pcm }],
  ['another name', { name: 'mine' }],
  ['another pitch', { settings: { 'sound.pitch': 3 } }],
  ['another trim', { settings: { 'sample.start': 10 } }],
  ['another loop', { settings: { 'sound.loopstart': 0, 'sound.loopend': 9 } }],
])(
  'a slot that has got %s on the unit is not written',
  async (_case, changes) => {
    await uploadAudioOnly(app);
    changeSoundOnUnit(app, changes);
    const expected = getSamplerState(app.sampler);
    await app.reconnect();
    expect(getSamplerState(app.sampler)).toEqual(expected);
  },
);

test.each([
  ['a loop', 1, SETTINGS],
  ['zones', 9, ZONES],
])(
  '%s cannot change a sound that project %i has started to use',
  async (_case, projectNumber, settings) => {
    await uploadAudioOnly(app, settings);
    assignSoundOnUnit(app, projectNumber);
    const expected = getSamplerState(app.sampler);
    await app.reconnect();
    expect(getSamplerState(app.sampler)).toEqual(expected);
    expect(app.state.toast.shown?.message).toMatch(/sound 001 may lack/);
  },
);

test('a sound on a pad still gets the settings that no pad plays', async () => {
  const settings = { 'sound.rootnote': 45 };
  await uploadAudioOnly(app, settings);
  assignSoundOnUnit(app, 1);
  await app.reconnect();
  expect(app.sampler.soundMetadata(SLOT)).toMatchObject(settings);
});

test('a sound that was deleted on the unit is forgotten', async () => {
  await uploadAudioOnly(app);
  app.sampler.unit.sounds.delete(SLOT);
  await app.reconnect();
  const { unfinishedUploads } = app.context.units.get(
    app.sampler.profile.serial,
  );
  expect(app.sampler.soundSlots()).toEqual([]);
  expect(unfinishedUploads).toEqual([]);
});

test('another unit with the same audio in that slot is not written', async () => {
  await uploadAudioOnly(app);
  const otherSampler = new FakeSampler({
    clock: app.clock,
    model: 'ep40',
    serial: 'OTHER001',
    contents: app.sampler.snapshot(),
  });
  const expected = getSamplerState(otherSampler);
  app.cable.plug(otherSampler);
  await app.settle();
  expect(app.state.connection).toMatchObject({ unit: { serial: 'OTHER001' } });
  expect(getSamplerState(otherSampler)).toEqual(expected);
});

test('a finished upload that was reset on the unit is not written again', async () => {
  await uploadSound(app);
  changeSoundOnUnit(app, { settings: {} });
  await app.reload();
  expect(app.sampler.soundMetadata(SLOT)!['sound.rootnote']).toBe(60);
});

test('zones that cut every stream end in a warning, and not in endless restarts', async () => {
  await uploadAudioOnly(app, ZONES);
  for (let nth = 1; nth <= MAX_ATTEMPT_COUNT + 1; nth++) {
    app.sampler.faults.refuse('metadataPage', nth);
  }
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    await app.reconnect();
  }
  expect(app.state.connection).toMatchObject({ restart: null });
  expect(app.state.toast.shown?.message).toMatch(/sound 001 may lack/);
});

test('a sound whose zones are refused stays on the unit, with a warning', async () => {
  await uploadAudioOnly(app, ZONES);
  app.sampler.faults.refuseInferred = true;
  await app.reconnect();
  expect(app.sampler.soundSlots()).toEqual([SLOT]);
  expect(app.state.toast.shown?.message).toMatch(/sound 001 may lack/);
});
