import {
  planSetSignature,
  planSetTempo,
} from '../../../src/music/arrange/sceneSettingEdits';
import { selectLastFullBackup } from '../../../src/state/backups/backUp';
import { answerBackupOffer } from '../../../src/state/backups/backupOffer';
import { recordTake } from '../../../src/state/bounce/thunks';
import { moveSamples } from '../../../src/state/samples/library';
import type { BounceOptions } from '../../../src/storage/BounceRecord';
import { listPendingTakes } from '../../../src/workflows/bounce/takes/saveTake';
import type { TestApp } from '../../support/app/TestApp';
import { getPeak } from '../../support/audio/measure';
import { MICROPHONE, USB_INPUT } from '../../support/audio/TestAudioInput';
import {
  BAR_FRAME_COUNT,
  BEAT,
  SUPERTONE_BEAT,
} from '../../support/bounce/beat';
import {
  bounceScene,
  cancelRunningJob,
  getStem,
  listBounceFiles,
  listSavedBounces,
  readStemAudio,
  startBounceApp,
} from '../../support/bounce/bounceApp';
import { KICK_ID, runOperation, SNARE_ID } from '../pads/scenario';

const BAR_MS = 2000;
const ORIGINAL_VOLUMES = { A7: 90, A8: 110, B7: 100, C7: 100 };

let app: TestApp;

async function createRealTimeBounce(
  options: Partial<BounceOptions> = {},
  project = BEAT,
) {
  app = await startBounceApp(project);
  app.services.audioInput.devices = [
    MICROPHONE,
    { ...USB_INPUT, name: 'EP-40' },
  ];
  app.services.audioInput.getSample = () => (app.sampler.isPlaying ? 0.25 : 0);
  return bounceScene(app, { isRealTime: true, ending: 'cut', ...options }).then(
    async record => {
      await app.settle();
      return record;
    },
  );
}

async function getSavedBounce() {
  return (await listSavedBounces(app))[0];
}

/** Arms a take. `waitForResult` lets time pass until it ends. */
async function armTake(label: string) {
  const record = await getSavedBounce();
  const result = app.running.store.dispatch(
    recordTake(record, getStem(record, label)),
  );
  result.catch(() => {});
  await app.clock.advance(1013);
  return { waitForResult: () => app.settle().then(() => result) };
}

async function playUnit(durationMs = BAR_MS) {
  app.sampler.play();
  await app.clock.advance(durationMs);
  app.sampler.stop();
}

async function recordPass(label: string, durationMs = BAR_MS) {
  const take = await armTake(label);
  await playUnit(durationMs);
  return take.waitForResult();
}

async function readTake(label: string) {
  return readStemAudio(app, await getSavedBounce(), label).left;
}

function getVolumes() {
  const getVolume = (group: 'A' | 'B' | 'C', pad: number) =>
    app.sampler.pad(1, { group, pad }).volume;
  return {
    A7: getVolume('A', 1),
    A8: getVolume('A', 2),
    B7: getVolume('B', 1),
    C7: getVolume('C', 1),
  };
}

afterEach(() => expect(app.sampler.crashes).toEqual([]));

test.each([
  ['pads', ['A7', 'A8', 'B7']],
  ['groups', ['Group A', 'Group B']],
  ['stereo', ['Mix']],
] as const)(
  'passes for %s skip what never plays',
  async (target, expectedLabels) => {
    const record = await createRealTimeBounce({ target });
    expect(listPendingTakes(record.stems).map(stem => stem.label)).toEqual(
      expectedLabels,
    );
  },
);

describe('alignment', () => {
  test('frame 0 is the first clock pulse after Start', async () => {
    await createRealTimeBounce();
    const take = await armTake('A7');
    app.sampler.setClock(120);
    const secondBeatTime = app.clock.now() + 500 / 24 + 500;
    app.services.audioInput.getSample = time =>
      time >= secondBeatTime ? 0.5 : 0;
    await playUnit();
    await take.waitForResult();
    const onsetFrame = (await readTake('A7')).indexOf(0.5);
    expect(Math.abs(onsetFrame - BAR_FRAME_COUNT / 4)).toBeLessThanOrEqual(1);
  });

  test('frame 0 is the Start message if there is no clock', async () => {
    await createRealTimeBounce();
    const take = await armTake('A7');
    const secondBeatTime = app.clock.now() + 500;
    app.services.audioInput.getSample = time =>
      time >= secondBeatTime ? 0.5 : 0;
    await playUnit();
    await take.waitForResult();
    const onsetFrame = (await readTake('A7')).indexOf(0.5);
    expect(Math.abs(onsetFrame - BAR_FRAME_COUNT / 4)).toBeLessThanOrEqual(1);
  });

  test('an exact loop is cut to the passage however late Stop comes', async () => {
    await createRealTimeBounce();
    await recordPass('A7', 3100);
    expect(await readTake('A7')).toHaveLength(BAR_FRAME_COUNT);
  });

  test('tails are recorded after Stop until the input is silent', async () => {
    await createRealTimeBounce({ ending: 'tails' });
    const take = await armTake('A7');
    const silenceTime = app.clock.now() + 3500;
    app.services.audioInput.getSample = time => (time < silenceTime ? 0.5 : 0);
    await playUnit();
    await take.waitForResult();
    expect((await readTake('A7')).lastIndexOf(0.5) / 48000).toBeCloseTo(3.5, 3);
  });
});

describe('solo', () => {
  test('a pad pass mutes every other pad that has a sound', async () => {
    await createRealTimeBounce();
    await armTake('A8');
    expect(getVolumes()).toEqual({ A7: 0, A8: 110, B7: 0, C7: 0 });
  });

  test('a group pass mutes the other groups', async () => {
    await createRealTimeBounce({ target: 'groups' });
    await armTake('Group A');
    expect(getVolumes()).toEqual({ A7: 90, A8: 110, B7: 0, C7: 0 });
  });

  test('a stereo pass mutes nothing', async () => {
    await createRealTimeBounce({ target: 'stereo' });
    await armTake('Mix');
    expect(getVolumes()).toEqual(ORIGINAL_VOLUMES);
  });

  test.each([
    ['pads', 'A7'],
    ['stereo', 'Mix'],
  ] as const)(
    'is refused for the %s target if another project is open on the unit',
    async (target, label) => {
      await createRealTimeBounce({ target });
      app.sampler.switchProject(2);
      const take = await armTake(label);
      await expect(take.waitForResult()).rejects.toThrow('Open Project 1');
    },
  );

  test.each<[string, () => unknown]>([
    ['the take', () => playUnit()],
    ['Cancel', () => cancelRunningJob(app)],
    ['a crash', () => app.reload()],
    [
      'unplugging',
      async () => {
        app.cable.unplug(app.sampler);
        await app.settle();
        await app.reconnect();
      },
    ],
  ])('the volumes go back after %s', async (_name, endTake) => {
    await createRealTimeBounce();
    await armTake('A7');
    await endTake();
    await app.clock.advance(2000);
    expect(getVolumes()).toEqual(ORIGINAL_VOLUMES);
  });

  test('the next pass waits for a Supertone pad’s release before muting it', async () => {
    await createRealTimeBounce({}, SUPERTONE_BEAT);
    await armTake('B8');
    await playUnit();
    await app.clock.advance(500);
    await armTake('A7');
    const getSupertoneVolume = () =>
      app.sampler.pad(1, { group: 'B', pad: 2 }).volume;
    expect(getSupertoneVolume()).toBe(60);
    await app.clock.advance(2000);
    expect(getSupertoneVolume()).toBe(0);
  });

  test('Cancel during playback restores a Supertone pad only after Stop', async () => {
    await createRealTimeBounce({}, SUPERTONE_BEAT);
    const originalBytes = app.sampler.projectBytes(1);
    await armTake('A7');
    app.sampler.play();
    await app.clock.advance(600);
    cancelRunningJob(app);
    await app.clock.advance(600);
    app.sampler.stop();
    await app.settle();
    expect(app.sampler.projectBytes(1)).toEqual(originalBytes);
  });
});

describe('a job of several passes', () => {
  /** Distinct powers of two, so that a take's peak identifies the pads that were audible. */
  const PAD_LEVELS = [
    { id: { group: 'A', pad: 1 }, level: 1 / 64 },
    { id: { group: 'A', pad: 2 }, level: 2 / 64 },
    { id: { group: 'B', pad: 1 }, level: 4 / 64 },
    { id: { group: 'B', pad: 2 }, level: 8 / 64 },
  ] as const;
  const SUPERTONE_RELEASE_MS = 3000;

  function getUnitOutputLevel() {
    const unmutedPads = PAD_LEVELS.filter(
      ({ id }) => app.sampler.pad(1, id).volume > 0,
    );
    return unmutedPads.reduce((sum, { level }) => sum + level, 0);
  }

  /** Arms each pass while the Supertone pad is still muted from the previous one. */
  async function recordAllPasses() {
    for (const { label } of listPendingTakes((await getSavedBounce()).stems)) {
      await armTake(label);
      await app.clock.advance(SUPERTONE_RELEASE_MS);
      const level = getUnitOutputLevel();
      app.services.audioInput.getSample = () => level;
      await playUnit();
      await app.clock.advance(500);
    }
    await app.settle();
  }

  async function getPeaksByLabel() {
    const record = await getSavedBounce();
    const recordedStems = record.stems.filter(stem => stem.file);
    return Object.fromEntries(
      recordedStems.map(({ label }) => [
        label,
        getPeak(readStemAudio(app, record, label).left),
      ]),
    );
  }

  test.each([
    ['pads', { A7: 1 / 64, A8: 2 / 64, B7: 4 / 64, B8: 8 / 64 }],
    ['groups', { 'Group A': (1 + 2) / 64, 'Group B': (4 + 8) / 64 }],
  ] as const)(
    'gives each file of the %s target only its own pads',
    async (target, expectedPeaks) => {
      await createRealTimeBounce({ target }, SUPERTONE_BEAT);
      await recordAllPasses();
      expect(await getPeaksByLabel()).toEqual(expectedPeaks);
    },
  );

  test('leaves the open project unchanged', async () => {
    await createRealTimeBounce({}, SUPERTONE_BEAT);
    const originalBytes = app.sampler.openProjectBytes();
    await recordAllPasses();
    expect(app.sampler.openProjectBytes()).toEqual(originalBytes);
  });
});

describe('warnings', () => {
  test('a complete take from the unit’s USB audio has none', async () => {
    await createRealTimeBounce();
    expect((await recordPass('A7')).warnings).toEqual([]);
  });

  test('a silent take is flagged', async () => {
    await createRealTimeBounce();
    app.services.audioInput.getSample = () => 0.0001;
    expect((await recordPass('A7')).warnings).toEqual(['silent']);
  });

  test('a clipped take is flagged', async () => {
    await createRealTimeBounce();
    app.services.audioInput.getSample = () => -1;
    expect((await recordPass('A7')).warnings).toEqual(['clipped']);
  });

  test('the built-in microphone is flagged', async () => {
    await createRealTimeBounce();
    await app.context.inputMonitor.selectDevice(MICROPHONE.id);
    expect((await recordPass('A7')).warnings).toEqual(['microphone']);
  });

  test('an early Stop is flagged', async () => {
    await createRealTimeBounce();
    expect((await recordPass('A7', 200)).warnings).toEqual(['short']);
  });

  test('the audio before a lost input is kept and flagged', async () => {
    await createRealTimeBounce({ target: 'stereo', ending: 'tails' });
    const take = await armTake('Mix');
    app.sampler.play();
    await app.clock.advance(1500);
    app.services.audioInput.disconnect();
    const stem = await take.waitForResult();
    expect(stem.warnings).toEqual(['interrupted']);
    expect(stem.file!.frameCount / 48000).toBeCloseTo(1.5, 1);
  });
});

describe('without a Start message', () => {
  test('the take becomes overdue', async () => {
    await createRealTimeBounce();
    await armTake('A7');
    await app.clock.advance(8000);
    expect(app.context.takeRecorder.getStatus()?.phase).toBe('overdue');
  });

  test('a manual take is saved and flagged', async () => {
    await createRealTimeBounce();
    app.services.audioInput.getSample = () => 0.25;
    const take = await armTake('A7');
    app.context.takeRecorder.startManually();
    await app.clock.advance(3000);
    app.context.takeRecorder.stopManually();
    const stem = await take.waitForResult();
    expect(stem.warnings).toEqual(['manual']);
    expect(stem.file!.frameCount / 48000).toBeCloseTo(3, 1);
  });
});

describe('a retake', () => {
  test('replaces the earlier file', async () => {
    await createRealTimeBounce();
    await recordPass('A7');
    const retake = await recordPass('A7');
    expect(listBounceFiles(app)).toEqual([retake.file!.path]);
  });

  test('that is silent keeps the earlier file', async () => {
    await createRealTimeBounce();
    const firstTake = await recordPass('A7');
    app.services.audioInput.getSample = () => 0;
    await expect(recordPass('A7')).rejects.toThrow('kept the earlier one');
    expect(listBounceFiles(app)).toEqual([firstTake.file!.path]);
  });
});

test('recording resumes after a restart with the passes that are left', async () => {
  await createRealTimeBounce();
  await recordPass('A7');
  await app.reload();
  expect(
    listPendingTakes((await getSavedBounce()).stems).map(stem => stem.label),
  ).toEqual(['A8', 'B7']);
});

describe('after the project has changed', () => {
  beforeEach(() => createRealTimeBounce());

  test.each([
    ['tempo', project => planSetTempo(project, 90)],
    [
      'length',
      project => planSetSignature(project, 1, { numerator: 7, denominator: 8 }),
    ],
  ])('a pass with another %s is refused', async (property, planEdit) => {
    await app.stage(planEdit);
    await app.commit();
    await expect(recordPass('A7')).rejects.toThrow(`The ${property}`);
  });

  test('a pass of a pad that has another sound is refused', async () => {
    await runOperation(app, {
      kind: 'move',
      from: KICK_ID,
      to: SNARE_ID,
      includesNotes: true,
    });
    await expect(recordPass('A7')).rejects.toThrow('The sound on pad A7');
  });

  test('a pass of a sound that moved to another slot is recorded', async () => {
    await app.run(
      moveSamples(app.record.home!.serial, { slots: [1], firstSlot: 300 }),
    );
    expect(await recordPass('A7')).toMatchObject({ warnings: [] });
  });

  test('a pass is recorded while another tempo is only staged', async () => {
    await app.stage(project => planSetTempo(project, 90));
    expect(await recordPass('A7')).toMatchObject({ warnings: [] });
  });
});

describe('with a tempo that the app has not read', () => {
  beforeEach(() => createRealTimeBounce());

  async function setUnitTempo(tempo: number) {
    app.sampler.setClock(tempo);
    await app.clock.advance(BAR_MS);
  }

  test("a pass is refused if the unit's clock is 1 BPM faster", async () => {
    await setUnitTempo(121);
    await expect(recordPass('A7')).rejects.toThrow('The tempo');
  });

  test('a pass is recorded despite a measurement error of 0.3 BPM', async () => {
    await setUnitTempo(120.3);
    expect(await recordPass('A7')).toMatchObject({ warnings: [] });
  });

  test('a pass is recorded once the tempo is set back on the unit', async () => {
    await app.stage(project => planSetTempo(project, 90));
    await app.commit();
    await setUnitTempo(120);
    expect(await recordPass('A7')).toMatchObject({ warnings: [] });
  });

  test('the tempo of another open project is not reported', async () => {
    app.sampler.switchProject(2);
    await setUnitTempo(90);
    await expect(recordPass('A7')).rejects.toThrow('Open Project 1');
  });
});

test('a Supertone take joins a bounce whose staged tempo was committed since', async () => {
  await createRealTimeBounce({ isRealTime: false }, SUPERTONE_BEAT);
  await app.stage(project => planSetTempo(project, 133.3));
  await bounceScene(app);
  await app.commit();
  expect(await recordPass('B8')).toMatchObject({ warnings: [] });
});

test('a Supertone take joins a rendered bounce', async () => {
  await createRealTimeBounce({ isRealTime: false }, SUPERTONE_BEAT);
  await recordPass('B8');
  const { stems } = await getSavedBounce();
  expect(stems.filter(stem => stem.file).map(stem => stem.label)).toEqual([
    'A7',
    'A8',
    'B7',
    'B8',
  ]);
});

test('a denied microphone fails the take before any pad is muted', async () => {
  await createRealTimeBounce();
  app.services.audioInput.promptResult = 'denied';
  const take = await armTake('A7');
  await expect(take.waitForResult()).rejects.toThrow(
    'Allow Padloft to use the microphone',
  );
  expect(app.context.padOverrides.revision).toBe(0);
});

test('the input is closed after a take', async () => {
  await createRealTimeBounce();
  await recordPass('A7');
  expect(app.services.audioInput.isOpen).toBe(false);
});

describe('the offer of a first backup', () => {
  async function armWithOffer(target: BounceOptions['target'], label: string) {
    await createRealTimeBounce({ target });
    app.skipsBackupOffer = false;
    return armTake(label);
  }

  test('cancels a pad pass before any volume is written', async () => {
    const take = await armWithOffer('pads', 'A7');
    await app.run(answerBackupOffer('cancel'));

    await expect(take.waitForResult()).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(app.context.padOverrides.revision).toBe(0);
  });

  test('is followed by the solo once the backup is stored', async () => {
    await armWithOffer('pads', 'A7');
    await app.run(answerBackupOffer('backUp'));
    await app.settle();

    expect(
      selectLastFullBackup(app.state, app.record.home!.serial),
    ).toBeTruthy();
    expect(getVolumes()).toEqual({ A7: 90, A8: 0, B7: 0, C7: 0 });
  });

  test('is not made for a stereo pass, which writes nothing', async () => {
    await armWithOffer('stereo', 'Mix');

    expect(app.context.takeRecorder.getStatus()?.phase).toBe('armed');
  });
});
