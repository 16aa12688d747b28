import { auditionNote, setPlayFromApp } from '../../../src/state/preview';
import { faderPoint, padsWith } from '../../support/projects/builders';
import { KICK, PROJECT } from '../../support/audio/previewProject';
import { DRUMS, DRUMS_AND_BASS, PreviewApp } from './scenario';

const KICK_PAD = { group: 'A', pad: 10 } as const;

function getRouting(app: PreviewApp) {
  return app.preview.getState().routing;
}

test('only the group with pitched notes is rendered, and only its sound is fetched', async () => {
  const app = await PreviewApp.create();
  await app.playPreview(DRUMS_AND_BASS, 1500);
  const cachedSounds = app.context.soundCache
    .all()
    .filter(sound => sound.content);
  expect(getRouting(app)).toMatchObject({
    unitGroups: ['A'],
    appGroups: ['B'],
    limitations: ['pitches'],
  });
  expect(cachedSounds.map(sound => sound.slot)).toEqual([3]);
});

test('a group with fader automation is rendered', async () => {
  const patterns = {
    ...PROJECT.patterns,
    A01: { bars: 1, events: [KICK, faderPoint()] },
  };
  const app = await PreviewApp.create({ ...PROJECT, patterns });
  await app.playPreview(DRUMS, 500);
  expect(getRouting(app)).toMatchObject({
    appGroups: ['A'],
    limitations: ['faders'],
  });
  expect(app.sampler.notes).toEqual([]);
});

test('a pad with its own channel gets its pitch, and map notes avoid that channel', async () => {
  const { B } = padsWith({ B: { 1: { slot: 3, midiChannel: 1 } } });
  const app = await PreviewApp.create({
    ...PROJECT,
    pads: { ...PROJECT.pads, B },
  });
  await app.playPreview(DRUMS_AND_BASS, 1500);
  expect(app.describeUnitNotes()).toEqual(['A.@0', 'A1@500', 'B7@1000']);
  expect(app.getNoteOns()[2].hits[0].pitch).toBe(55);
});

test('a pad that shares its channel is rendered', async () => {
  const pad = { slot: 3, midiChannel: 5 };
  const { B } = padsWith({ B: { 1: pad, 2: pad } });
  const app = await PreviewApp.create({
    ...PROJECT,
    pads: { ...PROJECT.pads, B },
  });
  await app.playPreview(DRUMS_AND_BASS, 500);
  expect(getRouting(app)).toMatchObject({
    appGroups: ['B'],
    limitations: ['padSettings'],
  });
});

test('rendered groups use the unit’s USB audio where there is one', async () => {
  const app = await PreviewApp.create();
  app.services.audioOutput.hasSamplerDevice = true;
  await app.playPreview(DRUMS_AND_BASS, 500);
  expect(app.preview.getState().device).toBe('sampler');
});

test.each<[string, (app: PreviewApp) => unknown]>([
  ['projectNotOpen', app => app.sampler.switchProject(2)],
  ['preference', app => app.run(setPlayFromApp(true))],
])('everything is rendered for the obstacle %s', async (obstacle, arrange) => {
  const app = await PreviewApp.create();
  await arrange(app);
  await app.playPreview(DRUMS_AND_BASS, 1200);
  expect(getRouting(app)?.obstacle).toBe(obstacle);
  expect(app.getAudioOnsetTimes()).toHaveLength(3);
  expect(app.sampler.notes).toEqual([]);
});

test('without the unit, cached sounds play and the other pads are reported', async () => {
  const app = await PreviewApp.create();
  await app.clock.run(app.context.projectSounds.load(app.record, [1]));
  app.cable.unplug(app.sampler);
  await app.settle();
  await app.playPreview(DRUMS, 1000);
  expect(app.getAudioOnsetTimes()).toHaveLength(1);
  expect(app.preview.getState().unrendered).toEqual([
    { group: 'A', pad: 7, slot: 2, cause: 'missingSound' },
  ]);
});

test('while the unit settles the app plays, then hands over with each note heard once', async () => {
  const app = await PreviewApp.create();
  await app.clock.run(app.context.link.readProject(1));
  await app.playPreview(DRUMS, 9000);
  const audioTimes = app.getAudioOnsetTimes();
  const toOffset = (time: number) => Math.round(time - audioTimes[0]);
  expect(audioTimes.map(toOffset)).toEqual([
    0, 500, 2000, 2500, 4000, 4500, 6000,
  ]);
  expect(app.getNoteOns().map(({ at }) => toOffset(at))).toEqual([
    6500, 8000, 8500,
  ]);
});

test('background reads wait until Preview stops', async () => {
  const app = await PreviewApp.create();
  await app.playPreview(DRUMS, 100);
  app.sampler.resetCounters();
  const read = app.context.link.background.readProject(1);
  await app.clock.advance(3000);
  expect(app.sampler.counters.readPages).toBe(0);
  app.preview.stop();
  await app.clock.run(read);
  expect(app.sampler.counters.readPages).toBeGreaterThan(0);
});

test.each([
  [{ mutedGroups: ['A'] }, 0, 1],
  [{ mutedGroups: ['B'] }, 2, 0],
  [{ soloedGroups: ['B'], mutedGroups: ['B'] }, 0, 1],
] as const)(
  'the mix %j leaves %d MIDI notes and %d rendered notes',
  async (mix, midiCount, renderedCount) => {
    const app = await PreviewApp.create();
    await app.playPreview({ ...DRUMS_AND_BASS, startTick: 288 }, 100);
    app.preview.updateMix(mix);
    await app.clock.advance(1800);
    expect(app.getNoteOns()).toHaveLength(midiCount);
    expect(app.getAudioOnsetTimes()).toHaveLength(renderedCount);
  },
);

describe('an auditioned note', () => {
  test('at the root pitch goes to the unit', async () => {
    const app = await PreviewApp.create();
    await app.run(auditionNote({ pad: KICK_PAD }));
    await app.clock.advance(500);
    expect(app.describeUnitNotes()).toEqual(['A.@0']);
    expect(app.sampler.hangingNotes).toEqual([]);
  });

  test('at another pitch plays from the app', async () => {
    const app = await PreviewApp.create();
    await app.run(auditionNote({ pad: KICK_PAD, pitch: 64 }));
    expect(app.getAudioOnsetTimes()).toHaveLength(1);
    expect(app.sampler.notes).toEqual([]);
  });

  test('plays from the app while the unit settles', async () => {
    const app = await PreviewApp.create();
    await app.clock.run(app.context.link.readProject(1));
    await app.run(auditionNote({ pad: KICK_PAD }));
    expect(app.getAudioOnsetTimes()).toHaveLength(1);
    expect(app.sampler.notes).toEqual([]);
  });
});
