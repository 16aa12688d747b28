import { createClip } from '../../../src/music/sampleEdit/clip';
import { distributeZones } from '../../../src/music/sampleEdit/zones';
import { RESTORE_JOB } from '../../../src/state/restore/slice';
import { undoFromToast } from '../../../src/state/toast';
import { getSamplerState } from '../../support/backups/samplerState';
import { noiseSound } from '../../support/backups/sounds';
import {
  connectEditorApp,
  createCrop,
  openSlot,
  prepareReplace,
  prepareSave,
  RAMP,
  SLOT,
  TRIMMED_PAD,
  WHOLE_PAD,
} from './scenario';

async function prepareCropReplace(changes = {}, model = 'ep133') {
  const app = await connectEditorApp(model);
  const source = await openSlot(app);
  const replace = await prepareReplace(app, source, {
    ...createCrop(source.sound, 500, 1500),
    ...changes,
  });
  return { app, source, replace };
}

test('the slot holds exactly the cropped frames', async () => {
  const { app, replace } = await prepareCropReplace();
  await replace();
  expect(app.sampler.sound(SLOT).pcm).toEqual(RAMP.pcm.slice(1000, 3000));
});

test('pad trims in every project follow a crop and a repitch', async () => {
  const { app, replace } = await prepareCropReplace({ repitchOctaves: 1 });
  await replace();
  expect(app.sampler.pad(1, WHOLE_PAD)).toMatchObject({
    trimStart: 0,
    trimLength: 500,
  });
  expect(app.sampler.pad(5, TRIMMED_PAD)).toMatchObject({
    trimStart: 150,
    trimLength: 200,
  });
});

test('the loop follows a reverse, and other settings are kept', async () => {
  const { app, replace } = await prepareCropReplace({ isReversed: true });
  await replace();
  expect(app.sampler.soundMetadata(SLOT)).toMatchObject({
    'sound.pan': -4,
    'sound.loopstart': 500,
    'sound.loopend': 900,
  });
});

test('Undo restores the sound and the trims', async () => {
  const { app, replace } = await prepareCropReplace();
  const expected = getSamplerState(app.sampler);
  await replace();
  await app.run(undoFromToast());
  expect(getSamplerState(app.sampler)).toEqual(expected);
});

test('a second Replace converts the trims that the first one wrote', async () => {
  const { app, source, replace } = await prepareCropReplace();
  await replace();
  const replaceAgain = await prepareReplace(
    app,
    source,
    createCrop(source.sound, 100, 1900),
  );
  await replaceAgain();
  expect(app.sampler.pad(5, TRIMMED_PAD)).toMatchObject({
    trimStart: 700,
    trimLength: 400,
  });
  expect(app.sampler.pad(1, WHOLE_PAD)).toMatchObject({
    trimStart: 0,
    trimLength: 1800,
  });
});

test('a Replace converts trims after the Undo of a multi-sample with the same audio', async () => {
  const { app, source, replace } = await prepareCropReplace({}, 'ep40');
  const clip = createClip(source.sound.audio);
  const zones = distributeZones([{ name: 'note', clip, root: 48, loop: null }]);
  const replaceWithZones = await prepareReplace(app, source, { zones });
  await replaceWithZones();
  await app.run(undoFromToast());
  await replace();
  expect(app.sampler.pad(5, TRIMMED_PAD)).toMatchObject({
    trimStart: 300,
    trimLength: 400,
  });
});

test('a sound that was sampled into the slot since is not replaced', async () => {
  const { app, replace } = await prepareCropReplace();
  app.sampler.setSound(SLOT, noiseSound(1));
  await expect(replace()).rejects.toMatchObject({ code: 'conflict' });
  expect(app.sampler.sound(SLOT).pcm).toEqual(noiseSound(1).pcm);
});

test.each([
  ['is too long', 41, 'limit'],
  ['exceeds the free memory', 10, 'notEnoughMemory'],
])(
  'the old sound is untouched if the new one %s',
  async (_case, seconds, code) => {
    const { app, source } = await prepareCropReplace();
    app.sampler.setFreeBytes(20_000);
    const audio = {
      sampleRate: 4000,
      channels: [new Float32Array(4000 * seconds)],
    };
    const replace = prepareSave(app, [{ ...source.sound, audio }], {
      kind: 'replace',
      target: source.replaceTarget,
      frameMap: null,
    });
    await expect(replace()).rejects.toMatchObject({ code });
    expect(app.sampler.sound(SLOT).pcm).toEqual(RAMP.pcm);
  },
);

test('the old sound is put back at once if the unit refuses the new one', async () => {
  const { app, replace } = await prepareCropReplace();
  const expected = getSamplerState(app.sampler);
  app.sampler.faults.refuse('openWrite');
  await expect(replace()).rejects.toMatchObject({ code: 'refused' });
  expect(getSamplerState(app.sampler)).toEqual(expected);
});

test('a Replace is refused while a restore is running', async () => {
  const { app, replace } = await prepareCropReplace();
  app.context.jobs.run(RESTORE_JOB, 'Restoring', () => new Promise(() => {}));
  await expect(replace()).rejects.toThrow('still running');
});

describe('if the new sound fails its CRC check', () => {
  async function failReplace() {
    const { app, replace } = await prepareCropReplace();
    const { sampler } = app;
    const initialState = getSamplerState(sampler);
    sampler.faults.corruptWrites = true;
    sampler.onChange(() => {
      if (sampler.sound(SLOT)?.pcm.length === 2000) {
        sampler.faults.corruptWrites = false;
      }
    });
    await expect(replace()).rejects.toMatchObject({ code: 'notVerified' });
    return { sampler, initialState, replace };
  }

  test('the old sound is put back at once', async () => {
    const { sampler, initialState } = await failReplace();
    expect(getSamplerState(sampler)).toEqual(initialState);
  });

  test('Retry writes the new sound', async () => {
    const { sampler, replace } = await failReplace();
    await replace();
    expect(sampler.sound(SLOT).pcm).toEqual(RAMP.pcm.slice(1000, 3000));
  });
});

test('another Replace is refused until the interrupted one is finished', async () => {
  const { app, source, replace } = await prepareCropReplace();
  app.sampler.faults.cutAtRequest('writePage', 40);
  await expect(replace()).rejects.toThrow();
  await app.reconnect();
  const otherReplace = await prepareReplace(app, source, {
    isReversed: true,
  });
  await expect(otherReplace()).rejects.toThrow('not finished');
});
