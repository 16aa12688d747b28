import fc from 'fast-check';
import { Renderer } from '../../../drivers/audio/render/Renderer';
import { AudioCache } from '../../../drivers/audio/AudioCache';
import { createSilence } from '../../../drivers/audio/stereo';
import { BoundedCache } from '../../../src/types/BoundedCache';
import { TimeSlicer } from '../../../drivers/work/TimeSlicer';
import { EFFECT_NAMES } from '../../../src/music/effects';
import { byGroup } from '../../../src/music/groups';
import { ALL_PADS } from '../../../src/music/pads';
import type { RenderRequest } from '../../../src/services/AudioEngine';
import {
  subtractSignals,
  getPeak,
  sumSignals,
} from '../../support/audio/measure';
import {
  createEffects,
  engine,
  readAudio,
  renderAudio,
} from '../../support/audio/renders';
import {
  createSine,
  getSineSample,
  createSound,
} from '../../support/audio/tones';
import {
  anyPad,
  anySignature,
  faderPointAt,
  noteAt,
} from '../../support/projects/arbitraries';
import { padsWith, projectWith, scene } from '../../support/projects/builders';
import { VirtualClock } from '../../support/VirtualClock';

// A low rate and few pads keep these quick, and make notes meet often.
const sampleRate = 8000;
const PADS = ALL_PADS.filter(({ group, pad }) => group < 'C' && pad <= 3);
const MINUS_90_DB = 10 ** (-90 / 20);
const RUNS = { numRuns: 6 };

const sounds = new Map([
  [1, createSine(200, 0.3, { sampleRate: 11025 })],
  [
    2,
    createSound(1.5, (time, side) => getSineSample(90 + 40 * side, time), {
      channels: 2,
      sampleRate,
    }),
  ],
  [
    3,
    createSine(330, 0.5, {
      sampleRate: 5859,
      settings: { 'sound.loopstart': 700, 'sound.loopend': 1500 },
    }),
  ],
]);

const knob = fc.constantFrom(0, 0.2, 0.5, 0.7, 1);
const pad = fc
  .tuple(
    anyPad,
    fc.record({
      slot: fc.constantFrom(1, 2, 3, 1, 2, 3, 4, 1001),
      trimStart: fc.constantFrom(0, 0, 901, 3300),
      trimLength: fc.constantFrom(1, 9, 2000, 99999, 99999),
      root: fc.constantFrom(60, 60, 60, 0, 127),
      release: fc.constantFrom(0, 30, 100, 255),
      playMode: fc.constantFrom('oneshot', 'key', 'legato', 'loop'),
      timeMode: fc.constantFrom('off', 'tempo', 'bars', 'reverse'),
    }),
  )
  .map(([any, playable]) => ({ ...any, ...playable }));
const threePads = fc.record({ 1: pad, 2: pad, 3: pad });

const tick = fc.integer({ min: 0, max: 400 });
const note = noteAt(tick).map(any => ({
  ...any,
  pad: 1 + (any.pad % 3),
  pitch: 55 + (any.pitch % 9),
}));
const events = fc
  .array(fc.oneof(note, note, faderPointAt(tick)), {
    minLength: 4,
    maxLength: 16,
  })
  .map(list => [...list].sort((a, b) => a.tick - b.tick));

const anyRequest: fc.Arbitrary<RenderRequest> = fc
  .record({
    pads: fc.record({ A: threePads, B: threePads }),
    A: events,
    B: events,
    tempo: fc.constantFrom(187, 240, 333.3, 399),
    signature: anySignature,
    effect: fc.constantFrom(...EFFECT_NAMES),
    x: knob,
    y: knob,
  })
  .map(({ pads, A, B, tempo, signature, effect, x, y }) => ({
    project: projectWith({
      tempo,
      pads: padsWith(pads),
      patterns: { A01: { bars: 1, events: A }, B01: { bars: 2, events: B } },
      scenes: [scene(), scene([1, 2, 1, 1], signature)],
      song: [1, 2, 1],
      effects: {
        ...createEffects(effect, x, y),
        sidechain: {
          length: x,
          shape: y,
          groups: byGroup(() => ({ ducked: true, triggers: [1] })),
        },
      },
    }),
    sounds,
    pads: PADS,
    sampleRate,
    passage: { kind: 'song' },
    output: 'withEffect',
    ending: { kind: 'cut' },
    plainSupertone: true,
  }));

function expectSameSignal(actual: Float32Array, expected: Float32Array) {
  expect(actual).toHaveLength(expected.length);
  expect(getPeak(subtractSignals(actual, expected))).toBeLessThanOrEqual(
    MINUS_90_DB * Math.max(0.1, getPeak(expected)),
  );
}

test('dry pad renders sum to the dry mix within -90 dB', () =>
  fc.assert(
    fc.asyncProperty(anyRequest, async any => {
      const request: RenderRequest = { ...any, output: 'dry' };
      const mix = await renderAudio(request);
      const stems = await Promise.all(
        PADS.map(id => renderAudio({ ...request, pads: [id] })),
      );
      expectSameSignal(sumSignals(stems.map(stem => stem.left)), mix.left);
      expectSameSignal(sumSignals(stems.map(stem => stem.right)), mix.right);
    }),
    RUNS,
  ));

test('the size of the blocks changes nothing, and the length is as reported', () =>
  fc.assert(
    fc.asyncProperty(
      anyRequest,
      fc.integer({ min: 100, max: 5000 }),
      async (request, size) => {
        const stream = engine.render(request);
        const { left } = await readAudio(stream, Infinity, size);
        expect(left).toHaveLength(stream.length);
        expect(
          getPeak(subtractSignals(left, (await renderAudio(request)).left)),
        ).toBe(0);
      },
    ),
    RUNS,
  ));

test('the caches change nothing', () =>
  fc.assert(
    fc.asyncProperty(anyRequest, async request => {
      const renderer = new Renderer(request, request, {
        stretches: new BoundedCache(0),
        prefixes: new AudioCache(0),
        slices: new AudioCache(0),
        groupSums: new AudioCache(0),
      });
      const whole = await new TimeSlicer(new VirtualClock(), 1).run(
        renderer.readInto(createSilence(2 ** 17)),
      );
      expectSameSignal((await renderAudio(request)).right, whole!.right);
    }),
    RUNS,
  ));

test('after a seek, the dry sound is that of the whole render', () =>
  fc.assert(
    fc.asyncProperty(
      anyRequest,
      fc.integer({ min: 1, max: 6000 }),
      async (any, quarters) => {
        const request: RenderRequest = { ...any, output: 'dry' };
        const whole = (await renderAudio(request)).left;
        const rest = (
          await renderAudio({ ...request, startTick: quarters / 4 })
        ).left;
        // The filters start empty, and take a moment to settle.
        const settled = rest.subarray(0.2 * sampleRate);
        const error = getPeak(
          subtractSignals(
            settled,
            whole.subarray(whole.length - settled.length),
          ),
        );
        expect(error).toBeLessThanOrEqual(0.01 * getPeak(whole));
      },
    ),
    RUNS,
  ));

test('what reaches a speaker is finite and under full scale, through any update', () =>
  fc.assert(
    fc.asyncProperty(anyRequest, anyRequest, async (request, { project }) => {
      const stream = engine.render({
        ...request,
        output: 'speaker',
        ending: { kind: 'loop', from: 37, to: 700 },
      });
      const before = await readAudio(stream, 2 * sampleRate);
      stream.update({ project });
      const after = await readAudio(stream, 2 * sampleRate);
      stream.close();
      expect(after.left).toHaveLength(2 * sampleRate);
      expect(
        Math.max(
          getPeak(before.left),
          getPeak(after.left),
          getPeak(after.right),
        ),
      ).toBeLessThanOrEqual(1);
    }),
    RUNS,
  ));
