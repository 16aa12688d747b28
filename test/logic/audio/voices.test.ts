import type { Pad } from '../../../src/music/project';
import {
  sliceSeconds,
  measureCents,
  findEndSeconds,
  expectNear,
  getGainAt,
  getMaxStep,
  getPeak,
  getClickThreshold,
  getAmplitudeAt,
} from '../../support/audio/measure';
import {
  createNote,
  createRequest,
  renderLeft,
  renderAudio,
  TICKS_PER_SECOND,
} from '../../support/audio/renders';
import {
  SAMPLE_RATE,
  createSine,
  getSineSample,
  createSound,
  createConstant,
} from '../../support/audio/tones';
import { padsWith } from '../../support/projects/builders';

const A4 = createSine(440, 2);
const CONSTANT = createConstant(2);
/** Its measured gain equals the voice's position in seconds. */
const RAMP = createSound(1.9, time => time / 2);

describe('pitch', () => {
  test.each([
    [60, 60, 0],
    [67, 60, 0],
    [36, 60, 0],
    [60, 48, -0.37],
    [61, 64, 11.99],
  ])(
    'note %d, root %d and pad pitch %d are within 2 cents',
    async (note, root, pitch) => {
      const samples = await renderLeft({
        sound: A4,
        pad: { root, pitch },
        events: [createNote(0, { pitch: note })],
      });
      expectNear(
        measureCents(440, sliceSeconds(samples, 0.1, 0.6)),
        100 * (note - root + pitch),
        2,
      );
    },
  );

  test.each([
    [46875, 48000],
    [44100, 48000],
    [11719, 48000],
    [46875, 44100],
    [22050, 96000],
  ])(
    'a sound at %d Hz keeps its pitch and length at %d Hz',
    async (sourceRate, sampleRate) => {
      const samples = await renderLeft({
        sound: createSine(440, 1, { sampleRate: sourceRate }),
        sampleRate,
      });
      expectNear(
        measureCents(440, samples.subarray(1000, 40000), sampleRate),
        0,
        2,
      );
      expect((findEndSeconds(samples) * SAMPLE_RATE) / sampleRate).toBeCloseTo(
        1,
        2,
      );
    },
  );

  test('resampling a tone adds less than -70 dB of distortion', async () => {
    const samples = await renderLeft({
      sound: createSine(1000, 2, { sampleRate: 46875 }),
    });
    const error = samples.map(
      (sample, i) => sample - getSineSample(1000, i / SAMPLE_RATE),
    );
    expect(getPeak(sliceSeconds(error, 0.01, 1.99))).toBeLessThan(
      0.5 * 10 ** (-70 / 20),
    );
  });

  test.each([
    [48, 200],
    [53, 200 * 2 ** (5 / 12)],
    [66, 1000 / Math.SQRT2],
    [84, 2000],
  ])(
    'note %d of a multi-sample plays its own zone from that root',
    async (pitch, hertz) => {
      const regions = [48, 72].map((root, index) => ({
        'sample.start': index * SAMPLE_RATE,
        'sample.end': (index + 1) * SAMPLE_RATE,
        'sample.lokey': root - 12,
        'sample.hikey': root + 11,
        'sound.rootnote': root,
        'sound.loopstart': -1,
        'sound.loopend': -1,
      }));
      const sound = createSound(
        2,
        time => getSineSample(time < 1 ? 200 : 1000, time),
        {
          settings: { 'sample.mode': 'multi', regions },
        },
      );
      const samples = await renderLeft({
        sound,
        pad: { playMode: 'key' },
        events: [createNote(0, { pitch })],
      });
      expectNear(
        measureCents(
          hertz,
          sliceSeconds(samples, 0.01, findEndSeconds(samples) - 0.01),
        ),
        0,
        2,
      );
    },
  );
});

describe('source range', () => {
  const trim = { trimStart: 0.5 * SAMPLE_RATE, trimLength: 0.25 * SAMPLE_RATE };

  test('a trim, which ends without a click', async () => {
    const samples = await renderLeft({ sound: RAMP, pad: trim });
    expect(getGainAt(samples, 0.1)).toBeCloseTo(0.6);
    expect(findEndSeconds(samples)).toBe(0.25);
    expect(getMaxStep(samples)).toBeLessThan(0.01);
  });

  test('a trim in reverse', async () => {
    const samples = await renderLeft({
      sound: RAMP,
      pad: { ...trim, timeMode: 'reverse' },
    });
    expect(getGainAt(samples, 0.05)).toBeCloseTo(0.7);
    expect(getGainAt(samples, 0.2)).toBeCloseTo(0.55);
  });

  test('no more of a trim than the sound has', async () => {
    const sound = createConstant(0.6);
    expect(findEndSeconds(await renderLeft({ sound, pad: trim }))).toBeCloseTo(
      0.1,
      4,
    );
    expect(
      getPeak(await renderLeft({ sound, pad: { trimStart: SAMPLE_RATE } })),
    ).toBe(0);
  });

  test.each(['off', 'reverse', 'bars'] as const)(
    'both sides of a stereo sound, with time mode %s',
    async timeMode => {
      const sound = createSound(1, (_, channel) => (channel ? -0.25 : 0.5), {
        channels: 2,
      });
      const { left, right } = await renderAudio(
        createRequest({ sound, pad: { timeMode } }),
      );
      expect(getGainAt(left, 0.5)).toBeCloseTo(1);
      expect(getGainAt(right, 0.5)).toBeCloseTo(-0.5);
    },
  );

  test('PCM that starts on an odd byte', async () => {
    const pcm = new Uint8Array(CONSTANT.pcm.length + 1).subarray(1);
    pcm.set(CONSTANT.pcm);
    expect(
      getGainAt(await renderLeft({ sound: { ...CONSTANT, pcm } }), 1),
    ).toBe(1);
  });
});

describe('play modes', () => {
  test('a one-shot ignores its note length and cuts its own last hit', async () => {
    const samples = await renderLeft({
      sound: RAMP,
      events: [createNote(0), createNote(TICKS_PER_SECOND, { pitch: 72 })],
    });
    expect(getGainAt(samples, 0.9)).toBeCloseTo(0.9);
    expect(getGainAt(samples, 1.1)).toBeCloseTo(0.2);
    expect(getMaxStep(sliceSeconds(samples, 0, 1.5))).toBeLessThan(
      getClickThreshold(1),
    );
  });

  test('a key pad plays chords and cuts only a repeat of the same pitch', async () => {
    const length = 2 * TICKS_PER_SECOND;
    const events = [
      createNote(0, { length }),
      createNote(0, { length, pitch: 48 }),
      createNote(96, { length }),
    ];
    const samples = await renderLeft({
      sound: CONSTANT,
      pad: { playMode: 'key', release: 0 },
      events,
    });
    expect(getGainAt(samples, 0.25)).toBeCloseTo(2);
    expect(getGainAt(samples, 0.75)).toBeCloseTo(2);
  });

  const legato: Partial<Pad> = { playMode: 'legato', release: 0 };

  test('an overlapping legato note changes the pitch and keeps the source position', async () => {
    const events = [
      createNote(0, { length: 97 }),
      createNote(96, { length: 96, pitch: 72 }),
    ];
    const samples = await renderLeft({ sound: RAMP, pad: legato, events });
    expect(getGainAt(samples, 0.75)).toBeCloseTo(0.5 + 2 * 0.25);
    expect(findEndSeconds(samples)).toBeCloseTo(1.005, 3);
    expect(getMaxStep(sliceSeconds(samples, 0.1, 0.9))).toBeLessThan(0.0001);
  });

  test('a legato note that is adjacent to the previous one retriggers', async () => {
    const events = [
      createNote(0, { length: 96 }),
      createNote(96, { length: 96 }),
    ];
    const samples = await renderLeft({ sound: RAMP, pad: legato, events });
    expect(getGainAt(samples, 0.75)).toBeCloseTo(0.25);
  });

  test('a loop pad repeats while held, with no click where its ends do not meet', async () => {
    const samples = await renderLeft({
      sound: createSine(50, 0.105),
      pad: { playMode: 'loop', release: 0 },
      events: [createNote(0, { length: TICKS_PER_SECOND })],
    });
    expect(getPeak(sliceSeconds(samples, 0.9, 1))).toBeCloseTo(0.5);
    expect(findEndSeconds(samples)).toBeCloseTo(1.005, 3);
    expect(getMaxStep(samples)).toBeLessThan(0.015);
  });

  test('a loop held for a whole number of passes stops there', async () => {
    const events = [createNote(0, { length: TICKS_PER_SECOND })];
    expect(
      findEndSeconds(
        await renderLeft({
          sound: createConstant(0.25),
          pad: { playMode: 'loop' },
          events,
        }),
      ),
    ).toBe(1);
  });

  test("a sound's own loop sustains a held note, and a one-shot ignores it", async () => {
    const settings = {
      'sound.loopstart': 0.2 * SAMPLE_RATE,
      'sound.loopend': 0.5 * SAMPLE_RATE,
    };
    const scenario = {
      sound: { ...RAMP, settings },
      events: [createNote(0, { length: TICKS_PER_SECOND })],
    };
    const held = await renderLeft({ ...scenario, pad: { playMode: 'key' } });
    expect(getGainAt(held, 0.6)).toBeCloseTo(0.3);
    expect(getGainAt(held, 0.9)).toBeCloseTo(0.3);
    expect(getGainAt(held, 1.5)).toBeCloseTo(0.9);
    expect(getGainAt(await renderLeft(scenario), 0.9)).toBeCloseTo(0.9);
  });
});

describe('mute groups', () => {
  const scenario = {
    sound: A4,
    sounds: new Map([
      [1, A4],
      [2, createSine(1000, 2)],
      [3, createSine(3000, 2)],
      [4, createSine(5000, 2)],
    ]),
    project: {
      pads: padsWith({
        A: {
          1: { slot: 1, inMuteGroup: true },
          2: { slot: 2, inMuteGroup: true },
          3: { slot: 3 },
        },
        B: { 1: { slot: 4, inMuteGroup: true } },
      }),
      patterns: {
        A01: {
          bars: 1,
          events: [
            createNote(0),
            createNote(0, { pad: 3 }),
            createNote(96, { pad: 2 }),
          ],
        },
        B01: { bars: 1, events: [createNote(0)] },
      },
    },
  };

  test("a pad chokes only the others in its own group's mute group", async () => {
    const samples = await renderLeft(scenario);
    const findFrequencies = (from: number) =>
      [440, 1000, 3000, 5000].filter(
        hertz =>
          getAmplitudeAt(hertz, sliceSeconds(samples, from, from + 0.1)) > 0.01,
      );
    expect(findFrequencies(0.4)).toEqual([440, 3000, 5000]);
    expect(findFrequencies(0.51)).toEqual([1000, 3000, 5000]);
  });

  test('a muted pad still chokes, even if its sound was not given', async () => {
    const samples = await renderLeft({
      ...scenario,
      sounds: new Map([[1, A4]]),
      pads: [{ group: 'A', pad: 1 }],
    });
    expect(findEndSeconds(samples)).toBeCloseTo(0.505, 3);
    expect(getMaxStep(samples)).toBeLessThan(getClickThreshold(440));
  });
});
