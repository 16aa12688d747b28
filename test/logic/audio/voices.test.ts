import type { Pad } from '../../../src/music/project';
import {
  between,
  centsFrom,
  endOf,
  expectNear,
  gainAt,
  largestStep,
  peak,
  smoothStep,
  strengthOf,
} from '../../support/audio/measure';
import {
  hit,
  onePad,
  play,
  renderAudio,
  SECOND,
} from '../../support/audio/renders';
import { RATE, sine, sineAt, soundOf, steady } from '../../support/audio/tones';
import { padsWith } from '../../support/projects/builders';

const A4 = sine(440, 2);
const STEADY = steady(2);
/** Its gain says how many seconds into the sound a voice is. */
const RISING = soundOf(1.9, time => time / 2);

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
      const samples = await play({
        sound: A4,
        pad: { root, pitch },
        events: [hit(0, { pitch: note })],
      });
      expectNear(
        centsFrom(440, between(samples, 0.1, 0.6)),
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
    async (own, sampleRate) => {
      const samples = await play({
        sound: sine(440, 1, { sampleRate: own }),
        sampleRate,
      });
      expectNear(
        centsFrom(440, samples.subarray(1000, 40000), sampleRate),
        0,
        2,
      );
      expect((endOf(samples) * RATE) / sampleRate).toBeCloseTo(1, 2);
    },
  );

  test('resampling a tone adds less than -70 dB of anything else', async () => {
    const samples = await play({ sound: sine(1000, 2, { sampleRate: 46875 }) });
    const error = samples.map((sample, i) => sample - sineAt(1000, i / RATE));
    expect(peak(between(error, 0.01, 1.99))).toBeLessThan(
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
        'sample.start': index * RATE,
        'sample.end': (index + 1) * RATE,
        'sample.lokey': root - 12,
        'sample.hikey': root + 11,
        'sound.rootnote': root,
        'sound.loopstart': -1,
        'sound.loopend': -1,
      }));
      const sound = soundOf(2, time => sineAt(time < 1 ? 200 : 1000, time), {
        settings: { 'sample.mode': 'multi', regions },
      });
      const samples = await play({
        sound,
        pad: { playMode: 'key' },
        events: [hit(0, { pitch })],
      });
      expectNear(
        centsFrom(hertz, between(samples, 0.01, endOf(samples) - 0.01)),
        0,
        2,
      );
    },
  );
});

describe('what is played', () => {
  const trim = { trimStart: 0.5 * RATE, trimLength: 0.25 * RATE };

  test('a trim, which ends without a click', async () => {
    const samples = await play({ sound: RISING, pad: trim });
    expect(gainAt(samples, 0.1)).toBeCloseTo(0.6);
    expect(endOf(samples)).toBe(0.25);
    expect(largestStep(samples)).toBeLessThan(0.01);
  });

  test('a trim in reverse', async () => {
    const samples = await play({
      sound: RISING,
      pad: { ...trim, timeMode: 'reverse' },
    });
    expect(gainAt(samples, 0.05)).toBeCloseTo(0.7);
    expect(gainAt(samples, 0.2)).toBeCloseTo(0.55);
  });

  test('no more of a trim than the sound has', async () => {
    const sound = steady(0.6);
    expect(endOf(await play({ sound, pad: trim }))).toBeCloseTo(0.1, 4);
    expect(peak(await play({ sound, pad: { trimStart: RATE } }))).toBe(0);
  });

  test.each(['off', 'reverse', 'bars'] as const)(
    'both sides of a stereo sound, with time mode %s',
    async timeMode => {
      const sound = soundOf(1, (_, channel) => (channel ? -0.25 : 0.5), {
        channels: 2,
      });
      const { left, right } = await renderAudio(
        onePad({ sound, pad: { timeMode } }),
      );
      expect(gainAt(left, 0.5)).toBeCloseTo(1);
      expect(gainAt(right, 0.5)).toBeCloseTo(-0.5);
    },
  );

  test('PCM that starts on an odd byte', async () => {
    const pcm = new Uint8Array(STEADY.pcm.length + 1).subarray(1);
    pcm.set(STEADY.pcm);
    expect(gainAt(await play({ sound: { ...STEADY, pcm } }), 1)).toBe(1);
  });
});

describe('play modes', () => {
  test('a one-shot ignores its note length and cuts its own last hit', async () => {
    const samples = await play({
      sound: RISING,
      events: [hit(0), hit(SECOND, { pitch: 72 })],
    });
    expect(gainAt(samples, 0.9)).toBeCloseTo(0.9);
    expect(gainAt(samples, 1.1)).toBeCloseTo(0.2);
    expect(largestStep(between(samples, 0, 1.5))).toBeLessThan(smoothStep(1));
  });

  test('a key pad plays chords and cuts only a repeat of the same pitch', async () => {
    const length = 2 * SECOND;
    const events = [
      hit(0, { length }),
      hit(0, { length, pitch: 48 }),
      hit(96, { length }),
    ];
    const samples = await play({
      sound: STEADY,
      pad: { playMode: 'key', release: 0 },
      events,
    });
    expect(gainAt(samples, 0.25)).toBeCloseTo(2);
    expect(gainAt(samples, 0.75)).toBeCloseTo(2);
  });

  const legato: Partial<Pad> = { playMode: 'legato', release: 0 };

  test('an overlapping legato note changes the pitch and keeps its place', async () => {
    const events = [hit(0, { length: 97 }), hit(96, { length: 96, pitch: 72 })];
    const samples = await play({ sound: RISING, pad: legato, events });
    expect(gainAt(samples, 0.75)).toBeCloseTo(0.5 + 2 * 0.25);
    expect(endOf(samples)).toBeCloseTo(1.005, 3);
    expect(largestStep(between(samples, 0.1, 0.9))).toBeLessThan(0.0001);
  });

  test('a legato note that only touches the last starts afresh', async () => {
    const events = [hit(0, { length: 96 }), hit(96, { length: 96 })];
    const samples = await play({ sound: RISING, pad: legato, events });
    expect(gainAt(samples, 0.75)).toBeCloseTo(0.25);
  });

  test('a loop pad repeats while held, with no click where its ends do not meet', async () => {
    const samples = await play({
      sound: sine(50, 0.105),
      pad: { playMode: 'loop', release: 0 },
      events: [hit(0, { length: SECOND })],
    });
    expect(peak(between(samples, 0.9, 1))).toBeCloseTo(0.5);
    expect(endOf(samples)).toBeCloseTo(1.005, 3);
    expect(largestStep(samples)).toBeLessThan(0.015);
  });

  test('a loop held for a whole number of passes stops there', async () => {
    const events = [hit(0, { length: SECOND })];
    expect(
      endOf(
        await play({ sound: steady(0.25), pad: { playMode: 'loop' }, events }),
      ),
    ).toBe(1);
  });

  test("a sound's own loop sustains a held note, and a one-shot ignores it", async () => {
    const settings = {
      'sound.loopstart': 0.2 * RATE,
      'sound.loopend': 0.5 * RATE,
    };
    const setting = {
      sound: { ...RISING, settings },
      events: [hit(0, { length: SECOND })],
    };
    const held = await play({ ...setting, pad: { playMode: 'key' } });
    expect(gainAt(held, 0.6)).toBeCloseTo(0.3);
    expect(gainAt(held, 0.9)).toBeCloseTo(0.3);
    expect(gainAt(held, 1.5)).toBeCloseTo(0.9);
    expect(gainAt(await play(setting), 0.9)).toBeCloseTo(0.9);
  });
});

describe('mute groups', () => {
  const setting = {
    sound: A4,
    sounds: new Map([
      [1, A4],
      [2, sine(1000, 2)],
      [3, sine(3000, 2)],
      [4, sine(5000, 2)],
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
          events: [hit(0), hit(0, { pad: 3 }), hit(96, { pad: 2 })],
        },
        B01: { bars: 1, events: [hit(0)] },
      },
    },
  };

  test("a pad chokes only the others in its own group's mute group", async () => {
    const samples = await play(setting);
    const heardIn = (from: number) =>
      [440, 1000, 3000, 5000].filter(
        hertz => strengthOf(hertz, between(samples, from, from + 0.1)) > 0.01,
      );
    expect(heardIn(0.4)).toEqual([440, 3000, 5000]);
    expect(heardIn(0.51)).toEqual([1000, 3000, 5000]);
  });

  test('a muted pad still chokes, even if its sound was not given', async () => {
    const samples = await play({
      ...setting,
      sounds: new Map([[1, A4]]),
      pads: [{ group: 'A', pad: 1 }],
    });
    expect(endOf(samples)).toBeCloseTo(0.505, 3);
    expect(largestStep(samples)).toBeLessThan(smoothStep(440));
  });
});
