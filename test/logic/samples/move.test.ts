import { crcOf } from '../../../src/formats/bytes';
import { openProject } from '../../../src/formats/project/projectFile';
import { estimateArchiveSize } from '../../../src/music/archiveSize';
import { memoryCost } from '../../../src/music/sound';
import { selectUnverifiedProject } from '../../../src/state/restore/selectors';
import { moveSamples } from '../../../src/state/samples/library';
import { undoFromToast } from '../../../src/state/toast';
import { getPeak } from '../../support/audio/measure';
import { createRequest, renderAudio } from '../../support/audio/renders';
import {
  connectApp,
  continueLatestRestore,
  createProjectUsingSlot,
} from '../../support/backups/apps';
import { BASS, BEAT, KICK, KICK_PAD, SNARE } from '../../support/backups/music';
import { getSamplerState } from '../../support/backups/samplerState';

const SETTINGS = {
  'sound.pan': -4,
  'sound.bpm': 93.5,
  'sound.loopstart': 10,
  'sound.loopend': 60,
};
const UNIT = {
  projects: {
    1: BEAT,
    4: createProjectUsingSlot(501),
    9: { ...BEAT, tempo: 140 },
  },
  sounds: { 1: { ...KICK, settings: SETTINGS }, 100: SNARE, 400: BASS },
};

function runMove(app) {
  return app.run(
    moveSamples(app.state.connection.unit.serial, {
      slots: [100, 1],
      firstSlot: 500,
    }),
  );
}

/** The CRC of the first beats of scene 1 and scene 2, which play the kick and the snare. */
async function renderProject(sampler, number: number) {
  const sounds = new Map(
    sampler.soundSlots().map(slot => {
      const sound = sampler.sound(slot);
      return [
        slot,
        {
          settings: {},
          ...sound,
          size: sound.pcm.length,
          crc: crcOf(sound.pcm),
        },
      ];
    }),
  );
  const { project } = openProject(sampler.projectBytes(number));
  const request = {
    ...createRequest({ sound: KICK }),
    project,
    sounds,
    sampleRate: 4000,
  };
  const { left } = await renderAudio(request, 12_000);
  expect(getPeak(left)).toBeGreaterThan(0);
  return crcOf(new Uint8Array(left.buffer));
}

function renderProjects(sampler, numbers = [1, 9]) {
  return Promise.all(numbers.map(number => renderProject(sampler, number)));
}

test('sounds take the next slots that no pad references, with every setting', async () => {
  const app = await connectApp(UNIT);
  const { sounds } = getSamplerState(app.sampler);
  await runMove(app);
  expect(getSamplerState(app.sampler).sounds).toEqual({
    400: sounds[400],
    500: sounds[1],
    502: sounds[100],
  });
});

test('a repointed pad keeps its other fields', async () => {
  const app = await connectApp(UNIT);
  const pad = app.sampler.pad(9, KICK_PAD);
  await runMove(app);
  expect(app.sampler.pad(9, KICK_PAD)).toEqual({ ...pad, slot: 500 });
});

test('Undo returns the unit to its earlier state', async () => {
  const app = await connectApp(UNIT);
  const expected = getSamplerState(app.sampler);
  await runMove(app);
  await app.run(undoFromToast());
  expect(app.state.toast.shown.message).toBe('Move undone.');
  expect(getSamplerState(app.sampler)).toEqual(expected);
});

test.each([
  ['fails its CRC', faults => (faults.corruptWrites = true)],
  [
    'loses its settings',
    faults => [4, 5].forEach(nth => faults.refuse('setMetadata', nth)),
  ],
])(
  'originals and projects are untouched if a copy %s',
  async (_case, injectFault) => {
    const app = await connectApp(UNIT);
    const expected = getSamplerState(app.sampler);
    injectFault(app.sampler.faults);
    await runMove(app);
    expect(app.state.restores.summaries[0].failure.code).toBe('notVerified');
    expect(getSamplerState(app.sampler)).toMatchObject(expected);
  },
);

test('a move without memory for the copies writes nothing', async () => {
  const app = await connectApp(UNIT);
  app.sampler.setFreeBytes(5000);
  await runMove(app);
  expect(app.state.toast.shown.message).toMatch(/4 kB more.*move fewer/);
  expect(app.sampler.counters.writePages).toBe(0);
});

test('a move without memory for a project beside the copies writes nothing', async () => {
  const app = await connectApp(UNIT);
  app.sampler.setFreeBytes(memoryCost(estimateArchiveSize(BEAT)));
  await runMove(app);
  expect(app.state.toast.shown.message).toMatch(/more memory/);
  expect(app.sampler.counters.writePages).toBe(0);
});

describe('with the cable cut', () => {
  const CUTS = [
    ['while switching projects', 'setMetadata', 1],
    ['in a sound’s audio', 'writePage', 1],
    ['before a sound’s settings', 'writePage', 2],
    ['after the last sound', 'setMetadata', 3],
    ['in the first project', 'writePage', 60],
    ['in the second project', 'writePage', 200],
    ['between the deletes', 'delete', 1],
  ];

  test.each(CUTS)(
    '%s, projects render the same before and after Resume',
    async (_case, request, nth) => {
      const app = await connectApp(UNIT);
      const expected = await renderProjects(app.sampler);
      app.sampler.faults.cutAtRequest(request, nth);
      await runMove(app);
      expect(app.cable.isPlugged(app.sampler)).toBe(false);

      // A project whose own write was cut is whole only in the app until Resume.
      const wholeProjects = [1, 9].filter(
        number => number !== selectUnverifiedProject(app.state),
      );
      expect(expected).toEqual(
        expect.arrayContaining(
          await renderProjects(app.sampler, wholeProjects),
        ),
      );

      await app.reload();
      await app.reconnect();
      await (app.state.restores.summaries.length > 0
        ? continueLatestRestore(app, 'apply')
        : runMove(app));
      expect(app.sampler.soundSlots()).toEqual([400, 500, 502]);
      expect(app.sampler.soundMetadata(500)).toMatchObject(SETTINGS);
      expect(await renderProjects(app.sampler)).toEqual(expected);
    },
  );
});
