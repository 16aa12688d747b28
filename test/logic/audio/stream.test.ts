import type { RenderContent } from '../../../src/services/AudioEngine';
import {
  between,
  centsFrom,
  difference,
  endOf,
  expectNear,
  gainAt,
  largestStep,
  onsetsOf,
  peak,
  smoothStep,
} from '../../support/audio/measure';
import {
  effectOf,
  engine,
  hit,
  joined,
  onePad,
  play,
  readAudio,
  SECOND,
  type OnePad,
} from '../../support/audio/renders';
import { RATE, sine, steady } from '../../support/audio/tones';
import { padsWith } from '../../support/projects/builders';

const BLIP = steady(0.004);
const HUM = sine(47, 4);

/** Plays a second, then another after each update. */
async function playThrough(
  setting: OnePad,
  ...updates: Partial<RenderContent>[]
) {
  const stream = engine.render(onePad(setting));
  const seconds = [await readAudio(stream, RATE)];
  for (const changes of updates) {
    stream.update(changes);
    seconds.push(await readAudio(stream, RATE));
  }
  stream.close();
  return joined(seconds).left;
}

describe('updates', () => {
  const looping: OnePad = { sound: BLIP, ending: { kind: 'loop' } };
  const onsetSeconds = (samples: Float32Array) =>
    onsetsOf(samples).map(frame => frame / RATE);

  test('a new note is heard in the same pass, and a deleted one is gone from the next', async () => {
    const edited = onePad({ ...looping, events: [hit(1.5 * SECOND)] });
    expect(onsetSeconds(await playThrough(looping, edited, {}, {}))).toEqual([
      0, 1.5, 3.5,
    ]);
  });

  test('a new tempo carries on from the same place', async () => {
    const faster = onePad({ ...looping, project: { tempo: 240 } });
    expect(onsetSeconds(await playThrough(looping, faster, {}))).toEqual([
      0, 1.5, 2.5,
    ]);
  });

  test('a loop that is shortened behind the playhead stays on the beat', async () => {
    const samples = await playThrough(
      { ...looping, bars: 4 },
      {},
      {},
      onePad(looping),
      {},
      {},
      {},
    );
    expect(onsetSeconds(samples)).toEqual([0, 4, 6]);
  });

  test('a mute fades a ringing note out, and it comes back where it would have been', async () => {
    const { pads } = onePad({ sound: HUM });
    const samples = await playThrough(
      { sound: HUM, bars: 2 },
      { pads: [] },
      { pads },
    );
    const unmuted = await play({ sound: HUM });
    expect(peak(between(samples, 1.01, 2))).toBe(0);
    expect(peak(between(difference(samples, unmuted), 2.01, 3))).toBeLessThan(
      1e-6,
    );
    expect(largestStep(samples)).toBeLessThan(smoothStep(47));
  });

  test.each<[string, Partial<OnePad>]>([
    ['volume', { pad: { volume: 40 } }],
    ['trim', { pad: { trimStart: 500 } }],
    ['sound', { sound: steady(4) }],
    ['emptied pad', { pad: { slot: 0 } }],
    ['resting fader', { faders: { FX: 0.3, LVL: 0.2 } }],
    ['delay time', { project: { effects: effectOf('Delay', 0.3, 0) } }],
    ['effect', { project: { effects: effectOf('Filter', 0.9) } }],
  ])(
    'a change of %s reaches a ringing note without a click',
    async (_, changes) => {
      const setting: OnePad = {
        sound: HUM,
        events: [hit(1)],
        faders: { FX: 0.3 },
        project: { effects: effectOf('Delay', 0.5, 0) },
        output: 'withEffect',
      };
      const edited = { ...setting, ...changes };
      const samples = await playThrough(setting, onePad(edited));
      expect(
        peak(between(difference(samples, await play(edited)), 1.6, 2)),
      ).toBeLessThan(1e-5);
      expect(largestStep(samples)).toBeLessThan(1.5 * smoothStep(47));
    },
  );

  test('a copy of the same project changes nothing', async () => {
    const setting = { sound: HUM, faders: { LPF: 0.3 } };
    const samples = await playThrough(setting, onePad(setting));
    expect(peak(difference(samples, await play(setting, 2 * RATE)))).toBe(0);
  });

  test('one made before the first read holds from the start', async () => {
    const stream = engine.render(onePad({ sound: HUM }));
    stream.update({ sounds: new Map([[1, steady(1)]]) });
    expect(gainAt((await readAudio(stream)).left, 0.01)).toBe(1);
  });
});

describe('pads without their sound', () => {
  const setting: OnePad = {
    sound: BLIP,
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
      hit(0, { pitch: 69, length: SECOND }),
      hit(0, { pad: 2 }),
      hit(0, { pad: 5 }),
      hit(400, { pad: 4 }),
    ],
  };
  const supertone = { group: 'A', pad: 1, slot: 1003, cause: 'supertone' };

  test('those that play are named before any is read, and are silent', async () => {
    const stream = engine.render(onePad(setting));
    expect(stream.unrendered).toEqual([
      supertone,
      { group: 'A', pad: 2, slot: 341, cause: 'missingSound' },
    ]);
    expect(peak((await readAudio(stream)).left)).toBe(0);
  });

  test('the list follows updates', () => {
    const stream = engine.render(onePad(setting));
    stream.update({ sounds: new Map([[341, BLIP]]) });
    expect(stream.unrendered).toEqual([supertone]);
    stream.update({ pads: [] });
    expect(stream.unrendered).toEqual([]);
  });

  test('a Supertone can play its notes on a plain tone', async () => {
    const samples = await play({ ...setting, plainSupertone: true });
    expectNear(centsFrom(440, between(samples, 0.1, 0.9)), 0, 2);
    expectNear(endOf(samples), 1.1, 0.1);
  });
});

describe('a stream', () => {
  test('reports progress that rises to 1 only at the end of the tails', async () => {
    const seen: number[] = [];
    await readAudio(
      engine.render(onePad({ sound: HUM }), {
        onProgress: done => seen.push(done),
      }),
      Infinity,
      RATE,
    );
    expect(seen).toEqual([0.5, 0.99, 0.99, 0.99, 1]);
  });

  test('fails every read once it is cancelled, also one under way', async () => {
    const controller = new AbortController();
    const stream = engine.render(onePad({ sound: HUM }), {
      signal: controller.signal,
    });
    await stream.read();
    const underWay = stream.read();
    controller.abort();
    await expect(underWay).rejects.toMatchObject({ code: 'cancelled' });
    await expect(stream.read()).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('gives nothing once it is closed', async () => {
    const stream = engine.render(onePad({ sound: HUM }));
    await stream.read();
    stream.close();
    expect(await stream.read()).toBeNull();
  });

  test.each(['tails', 'cut', 'loop'] as const)(
    'of a scene that does not exist ends at once (%s)',
    async kind => {
      expect(
        await play({
          sound: HUM,
          passage: { kind: 'scene', scene: 9 },
          ending: { kind },
        }),
      ).toHaveLength(0);
    },
  );

  test.each([0, NaN, 1e9])('refuses a sample rate of %d', sampleRate => {
    expect(() => engine.render(onePad({ sound: HUM, sampleRate }))).toThrow(
      'cannot make sound',
    );
  });
});
