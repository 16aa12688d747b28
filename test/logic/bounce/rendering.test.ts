import type { Project } from '../../../src/music/project';
import {
  deleteBounce,
  renameBounce,
  runBounce,
} from '../../../src/state/bounce/thunks';
import { moveSamples } from '../../../src/state/samples/library';
import type { BounceRecord } from '../../../src/storage/BounceRecord';
import { openStemAudio } from '../../../src/workflows/bounce/openStemAudio';
import type { TestApp } from '../../support/app/TestApp';
import {
  getPeak,
  subtractSignals,
  sumSignals,
} from '../../support/audio/measure';
import {
  createEffects,
  createFaderPoint,
  createNote,
} from '../../support/audio/renders';
import { createSound } from '../../support/audio/tones';
import {
  BAR_FRAME_COUNT,
  BEAT,
  BEAT_SOUNDS,
  SUPERTONE_BEAT,
} from '../../support/bounce/beat';
import {
  bounceScene,
  cancelRunningJob,
  createBounceRequest,
  getStem,
  listBounceFiles,
  listSavedBounces,
  readStemAudio,
  startBounceApp,
} from '../../support/bounce/bounceApp';
import { padsWith } from '../../support/projects/builders';

const PEAK_CEILING = 10 ** (-0.1 / 20);

function listAudibleLabels(record: BounceRecord) {
  return record.stems.filter(stem => stem.file).map(stem => stem.label);
}

function sumStems(app: TestApp, record: BounceRecord) {
  return sumSignals(
    listAudibleLabels(record).map(
      label => readStemAudio(app, record, label).left,
    ),
  );
}

function getMaxDifference(app: TestApp, a: BounceRecord, b: BounceRecord) {
  return getPeak(subtractSignals(sumStems(app, a), sumStems(app, b)));
}

describe('pad stems', () => {
  let app: TestApp;
  let record: BounceRecord;

  beforeAll(async () => {
    app = await startBounceApp();
    record = await bounceScene(app);
  });

  test('are 48, and only pads that play have audio', () => {
    expect(record.stems).toHaveLength(48);
    expect(listAudibleLabels(record)).toEqual(['A7', 'A8', 'B7']);
  });

  test('start at bar 1', () => {
    const onsetFrame = readStemAudio(app, record, 'A8').left.findIndex(
      sample => sample !== 0,
    );
    expect(Math.abs(onsetFrame - BAR_FRAME_COUNT / 4)).toBeLessThanOrEqual(2);
  });

  test('have one length, which includes the longest tail', () => {
    const lengths = listAudibleLabels(record).map(
      label => readStemAudio(app, record, label).left.length,
    );
    expect(new Set(lengths).size).toBe(1);
    expect(lengths[0]).toBeGreaterThanOrEqual(BAR_FRAME_COUNT + 12000);
  });

  test('play back the samples of their files', async () => {
    const source = await openStemAudio(
      app.storage.files,
      getStem(record, 'A8').file!,
      record.bitDepth,
    );
    const { right } = await source.readFrames(24500, 100);
    expect(right).toEqual(
      readStemAudio(app, record, 'A8').right.slice(24500, 24600),
    );
  });

  test('keep unity gain if nothing clips', () => {
    expect(record.gain).toBe(1);
  });

  test.each(['stereo', 'groups'] as const)(
    'sum to the %s bounce',
    async target => {
      expect(
        getMaxDifference(app, record, await bounceScene(app, { target })),
      ).toBeLessThan(1e-6);
    },
  );
});

test('an exact loop has the length of the passage', async () => {
  const app = await startBounceApp();
  const record = await bounceScene(app, { ending: 'cut' });
  expect(readStemAudio(app, record, 'B7').left).toHaveLength(BAR_FRAME_COUNT);
});

test('a 16-bit bounce writes 16-bit files', async () => {
  const app = await startBounceApp();
  const record = await bounceScene(app, { target: 'stereo', bitDepth: 16 });
  expect(readStemAudio(app, record, 'Mix').bitDepth).toBe(16);
});

describe('the gain', () => {
  const LOUD_BEAT: Project = {
    ...BEAT,
    pads: padsWith({
      A: { 1: { slot: 1, volume: 200 }, 2: { slot: 2, volume: 200 } },
    }),
    patterns: {
      A01: { bars: 1, events: [createNote(0), createNote(0, { pad: 2 })] },
    },
  };
  const createLevel = (level: number) =>
    createSound(0.1, () => level, { sampleRate: 46875 });

  test('brings a clipping mix to −0.1 dBFS', async () => {
    const app = await startBounceApp(LOUD_BEAT, {
      1: createLevel(0.4),
      2: createLevel(0.3),
    });
    expect(getPeak(sumStems(app, await bounceScene(app)))).toBeCloseTo(
      PEAK_CEILING,
      5,
    );
  });

  test('also covers a stem that is louder than the mix', async () => {
    const app = await startBounceApp(LOUD_BEAT, {
      1: createLevel(0.9),
      2: createLevel(-0.8),
    });
    const record = await bounceScene(app);
    expect(getPeak(readStemAudio(app, record, 'A7').left)).toBeCloseTo(
      PEAK_CEILING,
      5,
    );
    expect(listBounceFiles(app)).toHaveLength(2);
  });
});

describe('the send effect', () => {
  const REVERB_BEAT: Project = {
    ...BEAT,
    effects: createEffects('Reverb', 0),
    patterns: {
      A01: { bars: 1, events: [createFaderPoint(0, 'FX', 1), createNote(96)] },
    },
  };

  test('is an extra stem beside the 48', async () => {
    const record = await bounceScene(await startBounceApp(REVERB_BEAT), {
      includesEffect: true,
    });
    expect(record.stems.slice(48)).toMatchObject([
      { label: 'Reverb return', isExtra: true },
    ]);
    expect(record.stems[48].file!.sourcePeak).toBeGreaterThan(0);
  });

  test('and the pad stems sum to the mix with the effect', async () => {
    const app = await startBounceApp(REVERB_BEAT);
    const stems = await bounceScene(app, { includesEffect: true });
    const mix = await bounceScene(app, {
      includesEffect: true,
      target: 'stereo',
    });
    expect(getMaxDifference(app, stems, mix)).toBeLessThan(1e-6);
  });
});

describe('a pad that cannot be rendered', () => {
  test('is left to record if it is a Supertone pad', async () => {
    const record = await bounceScene(await startBounceApp(SUPERTONE_BEAT));
    expect(getStem(record, 'B8')).toMatchObject({ origin: 'take', file: null });
  });

  test('gets an extra take beside a group mixdown', async () => {
    const record = await bounceScene(await startBounceApp(SUPERTONE_BEAT), {
      target: 'groups',
    });
    expect(record.stems.slice(4)).toMatchObject([
      {
        label: 'Group B Supertone',
        origin: 'take',
        pads: [{ group: 'B', pad: 2 }],
      },
    ]);
  });

  test('is marked if its sound is missing', async () => {
    const record = await bounceScene(
      await startBounceApp(BEAT, { 1: BEAT_SOUNDS[1] }),
    );
    expect(getStem(record, 'B7')).toMatchObject({
      origin: 'missingSound',
      file: null,
    });
  });
});

test.each([
  [false, 'render'],
  [true, 'take'],
])(
  'a bounce includes a sound that is being moved (isRealTime: %s)',
  async (isRealTime, expectedOrigin) => {
    const app = await startBounceApp();
    const request = createBounceRequest(app, { isRealTime });
    // The move holds the link when it caches the sound.
    const bounce = new Promise<BounceRecord>(resolve => {
      const unsubscribe = app.context.soundCache.onChange(() => {
        unsubscribe();
        resolve(app.running.store.dispatch(runBounce(request)));
      });
    });
    await app.run(
      moveSamples(app.record.home!.serial, { slots: [1], firstSlot: 300 }),
    );
    expect(getStem(await app.clock.run(bounce), 'A7')).toMatchObject({
      origin: expectedOrigin,
      soundName: 'kick',
    });
  },
);

describe('a bounce that does not finish', () => {
  /** Calls `callback` when the second stem's file is created. */
  function interceptSecondFile(app: TestApp, callback: () => void) {
    const { files } = app.storage;
    const createFile = files.create.bind(files);
    files.create = path => {
      if (listBounceFiles(app).length === 1) {
        callback();
      }
      return createFile(path);
    };
  }

  test('is refused before any download if the disk is too full', async () => {
    const app = await startBounceApp();
    const fileCount = app.storage.files.stored.size;
    app.storage.files.free = 21_000_000;
    await expect(bounceScene(app)).rejects.toThrow(
      'This needs about 3.5 MB of storage on this phone or computer. Free 2.5 MB more',
    );
    expect(app.storage.files.stored.size).toBe(fileCount);
  });

  test('is refused if it would last over two hours', async () => {
    const app = await startBounceApp();
    const request = createBounceRequest(app);
    const project = {
      ...BEAT,
      patterns: { A01: { bars: 99, events: [] } },
      song: Array(99).fill(1),
    };
    const score = {
      ...request.score,
      project,
      passage: { kind: 'song' } as const,
    };
    await expect(
      app.run(runBounce({ ...request, score })),
    ).rejects.toMatchObject({ code: 'limit' });
  });

  test('leaves nothing behind after Cancel', async () => {
    const app = await startBounceApp();
    interceptSecondFile(app, () => cancelRunningJob(app));
    await expect(bounceScene(app)).rejects.toMatchObject({ code: 'cancelled' });
    expect([listBounceFiles(app), await listSavedBounces(app)]).toEqual([
      [],
      [],
    ]);
  });

  test('leaves nothing behind if the disk fills up', async () => {
    const app = await startBounceApp();
    interceptSecondFile(app, () => (app.storage.files.diskFull = true));
    await expect(bounceScene(app)).rejects.toMatchObject({ code: 'storage' });
    expect(listBounceFiles(app)).toEqual([]);
  });

  test('has its files removed at the next start after a crash', async () => {
    const app = await startBounceApp();
    await bounceScene(app);
    const savedPaths = listBounceFiles(app);
    await app.storage.files.write('bounces/orphan.wav', new Uint8Array(8));
    await app.reload();
    expect(listBounceFiles(app)).toEqual(savedPaths);
  });
});

test.each([false, true])(
  'stems get names that arrive after the request, with isRealTime %s',
  async isRealTime => {
    const app = await startBounceApp();
    const request = createBounceRequest(app, { isRealTime });
    const record = await app.run(
      runBounce({ ...request, score: { ...request.score, sounds: {} } }),
    );
    expect(getStem(record, 'B7').soundName).toBe('bass');
  },
);

test('cached sounds are bounced without the unit', async () => {
  const app = await startBounceApp();
  await bounceScene(app);
  app.cable.unplug(app.sampler);
  await app.settle();
  expect(listAudibleLabels(await bounceScene(app))).toEqual(['A7', 'A8', 'B7']);
});

test('a renamed bounce survives a restart', async () => {
  const app = await startBounceApp();
  const record = await bounceScene(app);
  await app.run(renameBounce(record.id, ' Night bus '));
  await app.reload();
  expect(await listSavedBounces(app)).toEqual([
    { ...record, name: 'Night bus' },
  ]);
});

test('deleting a bounce removes only its own files', async () => {
  const app = await startBounceApp();
  const mix = await bounceScene(app, { target: 'stereo' });
  await app.run(deleteBounce((await bounceScene(app)).id));
  expect(listBounceFiles(app)).toEqual([mix.stems[0].file!.path]);
});
