import { ContentsStore } from '../../../dev/rig/ContentsStore';
import { createDevServices } from '../../../dev/rig/createDevServices';
import { recordTake } from '../../../dev/rig/recordTake';
import { connect } from '../../../src/state/connection/thunks';
import { startApp } from '../../../src/state/startApp';
import { testServices } from '../../support/app/testServices';
import { engine } from '../../support/audio/renders';
import { noiseSound } from '../../support/backups/sounds';
import { fakeUnit } from '../../support/fakeUnit';
import {
  archiveOf,
  note,
  padsWith,
  projectWith,
  scene,
} from '../../support/projects/builders';
import { MemoryStorage } from '../../support/storage/MemoryStorage';

const SOUND_FRAMES = 46875;
const { pcm, channels, sampleRate } = noiseSound(1, { size: 2 * SOUND_FRAMES });
const PROJECT = projectWith({
  tempo: 100,
  pads: padsWith({
    A: {
      1: { slot: 1, trimLength: SOUND_FRAMES, playMode: 'key', release: 0 },
    },
  }),
  patterns: { A01: { bars: 1, events: [note({ pad: 1, tick: 96 })] } },
  scenes: [scene()],
});
const CONTENTS = {
  projects: { 1: archiveOf(PROJECT) },
  sounds: { 1: { name: 'noise', pcm, channels, sampleRate } },
};

/** Stored contents spare the tests from synthesising the demo. */
async function createStorage() {
  const storage = new MemoryStorage();
  await new ContentsStore(storage.files, 'FAKE0133').save(CONTENTS);
  for (const serial of ['FAKE0040', 'FAKE0002']) {
    await new ContentsStore(storage.files, serial).save({
      projects: {},
      sounds: {},
    });
  }
  return storage;
}

async function startDevApp(existingStorage?: MemoryStorage) {
  const storage = existingStorage ?? (await createStorage());
  const { clock, cable: realMidi } = fakeUnit({ serial: 'REAL0001' });
  const { services, rig } = createDevServices(
    midi => ({ ...testServices(clock, midi, storage), audioEngine: engine }),
    realMidi,
  );
  const { store, context } = await clock.run(startApp(services));
  await clock.run(store.dispatch(connect()));
  await clock.advance(15_000);
  const { sinks } = services.audioOutput;
  return { clock, rig, storage, sinks, link: context.link, unit: rig.units[0] };
}

const findOnsetMs = sink =>
  (sink.getSamples().findIndex(sample => Math.abs(sample) > 0.01) /
    sink.sampleRate) *
  1000;

test('an unsaved take survives a reload', async () => {
  const { clock, storage, unit } = await startDevApp();
  recordTake(unit);
  await clock.advance(0);

  const { sampler } = (await startDevApp(storage)).unit;
  sampler.saveNow();
  expect(sampler.storedNotes(1, 'A', 1)).toHaveLength(5);
});

test('each model keeps its own contents', async () => {
  const { clock, rig, link } = await startDevApp();
  await clock.run(rig.changeHardware({ model: 'ep40' }));
  expect(await clock.run(link.listSamples())).toEqual([]);

  await clock.run(rig.changeHardware({ model: 'ep133' }));
  expect(await clock.run(link.listSamples())).toHaveLength(1);
});

test('a second unit leads to the choice of units', async () => {
  const { clock, rig, link } = await startDevApp();
  await clock.run(rig.changeHardware({ hasSecondUnit: true }));

  expect(link.status().state).toBe('choosing');
});

test('switches to the real MIDI devices', async () => {
  const { clock, rig, link } = await startDevApp();
  await clock.run(rig.changeHardware({ usesRealMidi: true }));

  expect(link.status()).toMatchObject({ unit: { serial: 'REAL0001' } });
});

test('a received note sounds from its timestamp until its end', async () => {
  const { clock, link, sinks } = await startDevApp();
  const at = clock.now() + 100;
  link.preview([{ at, duration: 200, channel: 1, pitch: 45, velocity: 127 }]);
  await clock.advance(2000);

  const [sink] = sinks;
  expect(
    sink.getFrameTime(sink.blocks[0].frame) + findOnsetMs(sink),
  ).toBeCloseTo(at, -1);
  expect(sink.getFrameTime(sink.closeFrame)).toBeCloseTo(at + 200, -1);
});

test('an audition is audible', async () => {
  const { clock, link, sinks } = await startDevApp();
  await clock.run(link.auditionSample(1));
  await clock.advance(100);

  expect(Math.max(...sinks[0].getSamples())).toBeGreaterThan(0.1);
});

test('Play sounds the stored project until Stop', async () => {
  const { clock, sinks, unit } = await startDevApp();
  unit.sampler.play();
  await clock.advance(1000);
  unit.sampler.stop();

  expect(findOnsetMs(sinks[0])).toBeCloseTo(600, -1);
  expect(sinks[0].closeFrame).not.toBeNull();
});

test('cutAtRequest unplugs the unit during the next read', async () => {
  const { clock, link, unit } = await startDevApp();
  unit.sampler.faults.cutAtRequest('readPage', 8);

  await expect(clock.run(link.readProject(9))).rejects.toMatchObject({
    code: 'disconnected',
  });
});
