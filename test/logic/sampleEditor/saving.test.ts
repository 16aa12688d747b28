import { writeWav } from '../../../src/formats/wav/writeWav';
import { listPadsInNoteOrder } from '../../../src/music/chop/slicePads';
import { queueFiles, startUpload } from '../../../src/state/samples/uploading';
import { undoFromToast } from '../../../src/state/toast';
import { createSound, getSineSample } from '../../support/audio/tones';
import { getSamplerState } from '../../support/backups/samplerState';
import {
  connectEditorApp,
  openSlot,
  prepareSave,
  RAMP,
  renderSound,
  SLOT,
  WHOLE_PAD,
} from './scenario';

const SLICES = [
  { from: 100, to: 900 },
  { from: 900, to: 2000 },
];
const PADS = listPadsInNoteOrder('A').slice(0, 2);

async function openRamp() {
  const app = await connectEditorApp();
  return { app, sound: (await openSlot(app)).sound };
}

function createChopDestination(pads = PADS) {
  return {
    kind: 'pads',
    projectNumber: 1,
    firstSlot: SLOT,
    assignment: { slices: SLICES, pads, inMuteGroup: true },
  };
}

test('a chop uploads one sound, and its pads differ by trim', async () => {
  const { app, sound } = await openRamp();
  await prepareSave(app, [sound], createChopDestination())();
  expect(app.sampler.soundSlots()).toEqual([7, 8]);
  expect(PADS.map(id => app.sampler.pad(1, id))).toMatchObject([
    { slot: 8, trimStart: 100, trimLength: 800 },
    { slot: 8, trimStart: 900, trimLength: 1100 },
  ]);
});

describe('the root of a slice', () => {
  const [A3, E4] = [57, 64];
  const NOTE_SLICES = [
    { from: 0, to: 2000 },
    { from: 2000, to: 4000 },
  ];

  /** Chops a sound that plays A3 and then E4. */
  async function chopMelody(kind: 'pads' | 'slicedKit', roots?: number[]) {
    const app = await connectEditorApp();
    const sampleRate = 8000;
    const samples = Float32Array.from({ length: 4000 }, (_, frame) =>
      getSineSample(frame < 2000 ? 220 : 329.63, frame / sampleRate),
    );
    const sound = {
      name: 'melody',
      audio: { sampleRate, channels: [samples] },
      settings: {},
    };
    await prepareSave(app, [sound], {
      ...createChopDestination(),
      kind,
      assignment: { slices: NOTE_SLICES, pads: PADS, roots, inMuteGroup: true },
    })();
    return app;
  }

  test('is its detected note on the unit', async () => {
    const { sampler } = await chopMelody('pads');
    expect(PADS.map(id => sampler.pad(1, id).root)).toEqual([A3, E4]);
  });

  test('is its detected note in a kit', async () => {
    const app = await chopMelody('slicedKit');
    const [kit] = app.context.kits.listRecords();
    expect(PADS.map(({ pad }) => kit.pads.A[pad - 1].root)).toEqual([A3, E4]);
  });

  test('is not detected if the user has set it', async () => {
    const { sampler } = await chopMelody('pads', [45, 45]);
    expect(PADS.map(id => sampler.pad(1, id).root)).toEqual([45, 45]);
  });

  test('is that of the sound if the slice has no pitch', async () => {
    const { app, sound } = await openRamp();
    const settings = { 'sound.rootnote': 36 };
    await prepareSave(app, [{ ...sound, settings }], createChopDestination())();
    expect(PADS.map(id => app.sampler.pad(1, id).root)).toEqual([36, 36]);
  });
});

describe('a chop over a pad with a recorded hit', () => {
  const OLD_ROOT = 64;
  const SLICE_ROOT = 57;

  async function chopOverHit() {
    const { app, sound } = await openRamp();
    app.sampler.record('A', 1, [
      { pad: WHOLE_PAD.pad, tick: 0, pitch: OLD_ROOT },
    ]);
    const destination = createChopDestination([WHOLE_PAD, PADS[0]]);
    const assignment = { ...destination.assignment, roots: [SLICE_ROOT, 62] };
    await prepareSave(app, [sound], { ...destination, assignment })();
    return app;
  }

  test('moves the pad and the hit to the root of the slice', async () => {
    const { sampler } = await chopOverHit();
    expect(sampler.pad(1, WHOLE_PAD).root).toBe(SLICE_ROOT);
    expect(sampler.storedNotes(1, 'A', 1)).toMatchObject([
      { pitch: SLICE_ROOT },
    ]);
  });

  test('is undone without losing a later hit in the same pattern', async () => {
    const app = await chopOverHit();
    app.sampler.record('A', 1, [
      { pad: WHOLE_PAD.pad, tick: 96, pitch: SLICE_ROOT },
    ]);
    await app.run(undoFromToast());
    expect(app.sampler.storedNotes(1, 'A', 1)).toMatchObject([
      { tick: 0, pitch: OLD_ROOT },
      { tick: 96, pitch: OLD_ROOT },
    ]);
  });
});

test('Undo of a chop restores the pads and removes the sound', async () => {
  const { app, sound } = await openRamp();
  const expected = getSamplerState(app.sampler);
  await prepareSave(app, [sound], createChopDestination())();
  await app.run(undoFromToast());
  expect(getSamplerState(app.sampler)).toEqual(expected);
});

test('Retry of an interrupted chop uploads no second copy', async () => {
  const { app, sound } = await openRamp();
  const chop = prepareSave(app, [sound], createChopDestination());
  app.sampler.faults.cutAtRequest('writePage', 40);
  await expect(chop()).rejects.toThrow();
  await app.reconnect();
  await chop();
  expect(app.sampler.soundSlots()).toEqual([7, 8]);
});

test('Retry of several uploads skips those that were verified', async () => {
  const { app, sound } = await openRamp();
  const save = prepareSave(app, [sound, sound], {
    kind: 'slots',
    firstSlot: 100,
  });
  app.sampler.faults.cutAtRequest('openWrite', 2);
  await expect(save()).rejects.toThrow();
  await app.reconnect();
  await save();
  expect(app.sampler.soundSlots()).toEqual([7, 100, 101]);
});

test('an unedited sound is saved bit for bit', async () => {
  const { app, sound } = await openRamp();
  const { result } = await renderSound(app, sound);
  await prepareSave(app, [result], { kind: 'slots', firstSlot: 100 })();
  expect(app.sampler.sound(100).pcm).toEqual(RAMP.pcm);
});

test('a corrected key is there when the saved sound is opened again', async () => {
  const { app, sound } = await openRamp();
  const key = { key: 2, mode: 'minor', confidence: null };
  await prepareSave(app, [{ ...sound, key }], {
    kind: 'slots',
    firstSlot: 100,
  })();
  expect((await openSlot(app, 100)).sound.key).toEqual(key);
});

test.each([8000, 4000])(
  'the key of a chord that is uploaded at %i Hz is stored',
  async maxSampleRate => {
    const app = await connectEditorApp();
    app.context.uploadQueue.updateState({
      format: { isMono: false, maxSampleRate },
    });
    const chord = createSound(
      1,
      time =>
        [220, 261.63, 329.63].reduce(
          (sum, hertz) => sum + getSineSample(hertz, time) / 2,
          0,
        ),
      { sampleRate: 8000 },
    );
    const bytes = writeWav(chord);
    const read = async (offset, length) =>
      bytes.subarray(offset, offset + length);
    await app.run(
      queueFiles([{ name: 'chord.wav', size: bytes.length, read }]),
    );
    await app.run(startUpload());
    expect((await openSlot(app, 1)).sound.key).toMatchObject({
      key: 9,
      mode: 'minor',
    });
  },
);

describe('without a unit', () => {
  async function openOffline() {
    const { app } = await openRamp();
    app.cable.unplug(app.sampler);
    await app.settle();
    return { app, sound: (await openSlot(app)).sound };
  }

  test('slices are saved as a kit with one sound', async () => {
    const { app, sound } = await openOffline();
    await prepareSave(app, [sound], {
      ...createChopDestination(),
      kind: 'slicedKit',
    })();
    const [kit] = app.context.kits.listRecords();
    expect(kit.sounds).toHaveLength(1);
    expect(PADS.map(({ pad }) => kit.pads.A[pad - 1].trimStart)).toEqual([
      100, 900,
    ]);
  });

  test('a sound takes an empty pad of an existing kit', async () => {
    const { app, sound } = await openOffline();
    await prepareSave(app, [sound], { kind: 'kit', kitId: null })();
    const [{ id }] = app.context.kits.listRecords();
    await prepareSave(app, [{ ...sound, name: 'second' }], {
      kind: 'kit',
      kitId: id,
    })();
    const { sounds } = app.context.kits.findRecord(id);
    expect(sounds.map(({ info }) => info.name)).toEqual(['ramp', 'second']);
  });

  test('a new kit takes the requested name', async () => {
    const { app, sound } = await openOffline();
    await prepareSave(app, [sound], {
      kind: 'kit',
      kitId: null,
      newKitName: 'ramp stems',
    })();
    expect(app.context.kits.listRecords()).toMatchObject([
      { name: 'ramp stems' },
    ]);
  });

  test('a sound is shared as a WAV file', async () => {
    const { app, sound } = await openOffline();
    await prepareSave(app, [sound], { kind: 'files' })();
    const [{ name, bytes }] = app.services.documents.shared;
    expect(name).toBe('ramp.wav');
    expect(bytes.slice(-RAMP.size)).toEqual(RAMP.pcm);
  });
});
