import type { RenderContent } from '../../../src/services/AudioEngine';
import {
  sliceSeconds,
  measureCents,
  subtractSignals,
  findEndSeconds,
  expectNear,
  getGainAt,
  getMaxStep,
  findOnsets,
  getPeak,
  getClickThreshold,
} from '../../support/audio/measure';
import {
  createEffects,
  engine,
  createNote,
  concatAudio,
  createRequest,
  renderLeft,
  readAudio,
  TICKS_PER_SECOND,
  type PadScenario,
} from '../../support/audio/renders';
import {
  SAMPLE_RATE,
  createSine,
  createConstant,
} from '../../support/audio/tones';
import { padsWith } from '../../support/projects/builders';

const IMPULSE = createConstant(0.004);
const LOW_SINE = createSine(47, 4);

/** Plays a second, then another after each update. */
async function renderWithUpdates(
  scenario: PadScenario,
  ...updates: Partial<RenderContent>[]
) {
  const stream = engine.render(createRequest(scenario));
  const seconds = [await readAudio(stream, SAMPLE_RATE)];
  for (const changes of updates) {
    stream.update(changes);
    seconds.push(await readAudio(stream, SAMPLE_RATE));
  }
  stream.close();
  return concatAudio(seconds).left;
}

describe('updates', () => {
  const looping: PadScenario = { sound: IMPULSE, ending: { kind: 'loop' } };
  const findOnsetSeconds = (samples: Float32Array) =>
    findOnsets(samples).map(frame => frame / SAMPLE_RATE);

  test('a new note is heard in the same pass, and a deleted one is gone from the next', async () => {
    const edited = createRequest({
      ...looping,
      events: [createNote(1.5 * TICKS_PER_SECOND)],
    });
    expect(
      findOnsetSeconds(await renderWithUpdates(looping, edited, {}, {})),
    ).toEqual([0, 1.5, 3.5]);
  });

  test('a new tempo continues from the same tick', async () => {
    const faster = createRequest({ ...looping, project: { tempo: 240 } });
    expect(
      findOnsetSeconds(await renderWithUpdates(looping, faster, {})),
    ).toEqual([0, 1.5, 2.5]);
  });

  test('a loop that is shortened behind the playhead stays on the beat', async () => {
    const samples = await renderWithUpdates(
      { ...looping, bars: 4 },
      {},
      {},
      createRequest(looping),
      {},
      {},
      {},
    );
    expect(findOnsetSeconds(samples)).toEqual([0, 4, 6]);
  });

  test('a mute fades an active note out, and it comes back where it would have been', async () => {
    const { pads } = createRequest({ sound: LOW_SINE });
    const samples = await renderWithUpdates(
      { sound: LOW_SINE, bars: 2 },
      { pads: [] },
      { pads },
    );
    const unmuted = await renderLeft({ sound: LOW_SINE });
    expect(getPeak(sliceSeconds(samples, 1.01, 2))).toBe(0);
    expect(
      getPeak(sliceSeconds(subtractSignals(samples, unmuted), 2.01, 3)),
    ).toBeLessThan(1e-6);
    expect(getMaxStep(samples)).toBeLessThan(getClickThreshold(47));
  });

  test.each<[string, Partial<PadScenario>]>([
    ['volume', { pad: { volume: 40 } }],
    ['trim', { pad: { trimStart: 500 } }],
    ['sound', { sound: createConstant(4) }],
    ['emptied pad', { pad: { slot: 0 } }],
    ['resting fader', { faders: { FX: 0.3, LVL: 0.2 } }],
    ['delay time', { project: { effects: createEffects('Delay', 0.3, 0) } }],
    ['effect', { project: { effects: createEffects('Filter', 0.9) } }],
  ])(
    'a change of %s reaches an active note without a click',
    async (_, changes) => {
      const scenario: PadScenario = {
        sound: LOW_SINE,
        events: [createNote(1)],
        faders: { FX: 0.3 },
        project: { effects: createEffects('Delay', 0.5, 0) },
        output: 'withEffect',
      };
      const edited = { ...scenario, ...changes };
      const samples = await renderWithUpdates(scenario, createRequest(edited));
      expect(
        getPeak(
          sliceSeconds(
            subtractSignals(samples, await renderLeft(edited)),
            1.6,
            2,
          ),
        ),
      ).toBeLessThan(1e-5);
      expect(getMaxStep(samples)).toBeLessThan(1.5 * getClickThreshold(47));
    },
  );

  test('a copy of the same project changes nothing', async () => {
    const scenario = { sound: LOW_SINE, faders: { LPF: 0.3 } };
    const samples = await renderWithUpdates(scenario, createRequest(scenario));
    expect(
      getPeak(
        subtractSignals(samples, await renderLeft(scenario, 2 * SAMPLE_RATE)),
      ),
    ).toBe(0);
  });

  test('an update before the first read applies from the start', async () => {
    const stream = engine.render(createRequest({ sound: LOW_SINE }));
    stream.update({ sounds: new Map([[1, createConstant(1)]]) });
    expect(getGainAt((await readAudio(stream)).left, 0.01)).toBe(1);
  });
});

describe('pads without their sound', () => {
  const scenario: PadScenario = {
    sound: IMPULSE,
    project: {
      pads: padsWith({
        A: {
          1: { slot: 1003 },
          2: { slot: 341 },
          3: { slot: 342 },
          4: { slot: 343 },
        },
      }),
    },
    events: [
      createNote(0, { pitch: 69, length: TICKS_PER_SECOND }),
      createNote(0, { pad: 2 }),
      createNote(0, { pad: 5 }),
      createNote(400, { pad: 4 }),
    ],
  };
  const supertone = { group: 'A', pad: 1, slot: 1003, cause: 'supertone' };

  test('pads with notes are reported before the first read, and are silent', async () => {
    const stream = engine.render(createRequest(scenario));
    expect(stream.unrendered).toEqual([
      supertone,
      { group: 'A', pad: 2, slot: 341, cause: 'missingSound' },
    ]);
    expect(getPeak((await readAudio(stream)).left)).toBe(0);
  });

  test('the list follows updates', () => {
    const stream = engine.render(createRequest(scenario));
    stream.update({ sounds: new Map([[341, IMPULSE]]) });
    expect(stream.unrendered).toEqual([supertone]);
    stream.update({ pads: [] });
    expect(stream.unrendered).toEqual([]);
  });

  test('a Supertone can play its notes on a plain tone', async () => {
    const samples = await renderLeft({ ...scenario, plainSupertone: true });
    expectNear(measureCents(440, sliceSeconds(samples, 0.1, 0.9)), 0, 2);
    expectNear(findEndSeconds(samples), 1.1, 0.1);
  });
});

describe('a stream', () => {
  test('reports progress that rises to 1 only at the end of the tails', async () => {
    const seen: number[] = [];
    await readAudio(
      engine.render(createRequest({ sound: LOW_SINE }), {
        onProgress: done => seen.push(done),
      }),
      Infinity,
      SAMPLE_RATE,
    );
    expect(seen).toEqual([0.5, 0.99, 0.99, 0.99, 1]);
  });

  test('fails every read once it is cancelled, including a pending one', async () => {
    const controller = new AbortController();
    const stream = engine.render(createRequest({ sound: LOW_SINE }), {
      signal: controller.signal,
    });
    await stream.read();
    const pendingRead = stream.read();
    controller.abort();
    await expect(pendingRead).rejects.toMatchObject({ code: 'cancelled' });
    await expect(stream.read()).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('returns null once it is closed', async () => {
    const stream = engine.render(createRequest({ sound: LOW_SINE }));
    await stream.read();
    stream.close();
    expect(await stream.read()).toBeNull();
  });

  test.each(['tails', 'cut', 'loop'] as const)(
    'of a scene that does not exist ends at once (%s)',
    async kind => {
      expect(
        await renderLeft({
          sound: LOW_SINE,
          passage: { kind: 'scene', scene: 9 },
          ending: { kind },
        }),
      ).toHaveLength(0);
    },
  );

  test.each([0, NaN, 1e9])('refuses a sample rate of %d', sampleRate => {
    expect(() =>
      engine.render(createRequest({ sound: LOW_SINE, sampleRate })),
    ).toThrow('cannot make sound');
  });
});

test('a recycled block keeps nothing of its earlier audio', async () => {
  const request = createRequest({ sound: IMPULSE, ending: { kind: 'cut' } });
  const stream = engine.render(request);
  const firstSecond = (await stream.read(SAMPLE_RATE))!;
  expect(getPeak(firstSecond.left)).toBeGreaterThan(0);

  stream.recycleBlock(firstSecond);
  const nextSecond = (await stream.read(SAMPLE_RATE))!;

  expect(nextSecond.left).toBe(firstSecond.left);
  expect([getPeak(nextSecond.left), getPeak(nextSecond.right)]).toEqual([0, 0]);
});
