import fc from 'fast-check';
import { readZones } from '../../../src/music/sampleEdit/regions';
import { splitMultiSample } from '../../../src/music/sampleEdit/splitMultiSample';
import {
  distributeZones,
  moveSplit,
} from '../../../src/music/sampleEdit/zones';
import { createEffect } from '../../../src/music/processing/effects';
import { createChain } from '../../../src/music/sampleEdit/chain';
import {
  addZones,
  listZoneCandidates,
} from '../../../src/workflows/sampleEditor/addZones';
import { getSineSample } from '../../support/audio/tones';
import { getSamplerState } from '../../support/backups/samplerState';
import {
  connectEditorApp,
  openSlot,
  prepareReplace,
  prepareSave,
  renderSound,
} from './scenario';

const SAMPLE_RATE = 16000;
const NOTE_LENGTH = 8000;

function createNote(pitch: number, settings = {}) {
  const frequency = 440 * 2 ** ((pitch - 69) / 12);
  const samples = Float32Array.from({ length: NOTE_LENGTH }, (_, frame) =>
    getSineSample(frequency, frame / SAMPLE_RATE),
  );
  return {
    name: 'electric piano 2',
    audio: { sampleRate: SAMPLE_RATE, channels: [samples] },
    settings,
  };
}

function buildZones(app, notes) {
  const { context } = app;
  const candidates = notes.flatMap(listZoneCandidates);
  return app.clock.run(
    context.jobs.run('test', 'Test', job =>
      addZones(context, [], candidates, job),
    ),
  );
}

async function buildMultiSample(notes, changes = {}) {
  const app = await connectEditorApp('ep40');
  const zones = await buildZones(app, notes);
  const { result } = await renderSound(app, notes[0], { zones, ...changes });
  return { app, zones, result };
}

function listKeyRanges(zones) {
  return zones.map(({ lowKey, root, highKey }) => [lowKey, root, highKey]);
}

test('zones divide the whole keyboard after any move of a boundary', () => {
  const keyArbitrary = fc.integer({ min: 0, max: 127 });
  fc.assert(
    fc.property(
      fc.array(keyArbitrary, { minLength: 2, maxLength: 8 }),
      fc.nat(),
      keyArbitrary,
      (roots, index, key) => {
        const zones = moveSplit(
          distributeZones(roots.map(root => ({ root }))),
          1 + (index % (roots.length - 1)),
          key,
        );
        expect([...zones.map(zone => zone.lowKey), 128]).toEqual([
          0,
          ...zones.map(zone => zone.highKey + 1),
        ]);
        expect(zones.every(zone => zone.lowKey <= zone.highKey)).toBe(true);
      },
    ),
  );
});

test('roots are detected, and key ranges meet midway between them', async () => {
  const { zones } = await buildMultiSample(
    [72, 48, 57].map(pitch => createNote(pitch)),
  );
  expect(listKeyRanges(zones)).toEqual([
    [0, 48, 52],
    [53, 57, 64],
    [65, 72, 127],
  ]);
});

test('a root note in the file takes precedence over the detected one', async () => {
  const { zones } = await buildMultiSample([
    createNote(57, { 'sound.rootnote': 45 }),
  ]);
  expect(zones[0].root).toBe(45);
});

test('a ninth note is refused', async () => {
  await expect(
    buildMultiSample(Array(9).fill(createNote(57))),
  ).rejects.toMatchObject({ code: 'limit' });
});

test('each zone gets its own effect tail', async () => {
  const chain = createChain([createEffect('delay', { tail: 0.5 })]);
  const { result } = await buildMultiSample([createNote(48), createNote(72)], {
    chain,
  });
  expect(result.settings.regions.map(region => region['sample.end'])).toEqual([
    16000, 32000,
  ]);
});

test('an uploaded multi-sample opens with the same zones', async () => {
  const { app, zones, result } = await buildMultiSample(
    [48, 57, 64, 72].map(pitch => createNote(pitch)),
  );
  await prepareSave(app, [result], { kind: 'slots', firstSlot: 100 })();
  expect(app.sampler.soundMetadata(100)).toMatchObject({
    'sample.mode': 'multi',
    'sound.playmode': 'key',
  });
  expect(listKeyRanges(readZones((await openSlot(app, 100)).sound))).toEqual(
    listKeyRanges(zones),
  );
});

test('splitting returns each note with its root and loop', async () => {
  const loop = { 'sound.loopstart': 100, 'sound.loopend': 900 };
  const notes = [createNote(48), createNote(72, loop)];
  const { result } = await buildMultiSample(notes);
  const [, high] = splitMultiSample(result);
  expect(high).toMatchObject({
    name: 'electric pian C5',
    settings: { ...loop, 'sound.rootnote': 72 },
  });
  expect(high.settings.regions).toBeUndefined();
  expect(high.audio).toEqual(notes[1].audio);
});

test('the old sound is put back if the unit does not take the zones of its replacement', async () => {
  const { app, zones } = await buildMultiSample(
    [48, 57, 64, 72, 76].map(pitch => createNote(pitch)),
  );
  const expected = getSamplerState(app.sampler);
  const replace = await prepareReplace(app, await openSlot(app), { zones });
  app.sampler.faults.refuseInferred = true;
  await expect(replace()).rejects.toThrow('Save it as a WAV');
  expect(getSamplerState(app.sampler)).toEqual(expected);
});
