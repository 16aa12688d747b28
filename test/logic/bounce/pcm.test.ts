import fc from 'fast-check';
import {
  decodeStereoPcm,
  encodePcmChunk,
  measurePeak,
  type PcmChunk,
} from '../../../src/formats/pcm/stereoPcm';
import { FADER_PARAMETERS } from '../../../src/music/faders';
import { byGroup } from '../../../src/music/groups';
import { ALL_PADS } from '../../../src/music/pads';
import type { RenderRequest } from '../../../src/services/AudioEngine';
import {
  createEffects,
  createFaderPoint,
  createNote,
  createRequest,
  engine,
  renderAudio,
} from '../../support/audio/renders';
import { createSine } from '../../support/audio/tones';
import { padsWith, scene } from '../../support/projects/builders';

const FORMAT = { bitDepth: 24, gain: 0.5 } as const;
const SOUND = createSine(220, 0.3);

async function renderChunks(request: RenderRequest) {
  const allChunks: PcmChunk[] = [];
  await engine.renderPcm({
    ...request,
    format: FORMAT,
    writeChunks: async chunks => {
      allChunks.push(...chunks);
    },
  });
  return allChunks;
}

test.each([16, 24] as const)(
  '%i-bit encoding rounds to the nearest step',
  bitDepth => {
    const anySamples = fc.float32Array({
      min: -1,
      max: Math.fround(0.999),
      noNaN: true,
      maxLength: 1200,
      size: 'max',
    });
    fc.assert(
      fc.property(anySamples, left => {
        const right = left.slice().reverse();
        const decoded = decodeStereoPcm(
          encodePcmChunk({ left, right }, { bitDepth, gain: 1 }).pcm,
          bitDepth,
        );
        const errors = [...left.keys()].flatMap(index => [
          decoded.left[index] - left[index],
          decoded.right[index] - right[index],
        ]);
        expect(Math.max(0, ...errors.map(Math.abs))).toBeLessThanOrEqual(
          2 ** -bitDepth,
        );
      }),
      { numRuns: 20 },
    );
  },
);

test('samples beyond full scale saturate', () => {
  const { pcm } = encodePcmChunk(
    { left: Float32Array.of(3), right: Float32Array.of(-3) },
    FORMAT,
  );
  expect([...pcm]).toEqual([0xfe, 0xff, 0x7f, 0x00, 0x00, 0x80]);
});

test('a repeated bar reuses its chunks', async () => {
  const countDistinctChunks = async (song: number[]) => {
    const request = createRequest({
      sound: SOUND,
      project: { scenes: [scene()], song },
    });
    return new Set(await renderChunks(request)).size;
  };
  expect(await countDistinctChunks([1, 1, 1, 1])).toBe(
    await countDistinctChunks([1]),
  );
});

/** Requests with chokes, faders, a sidechain and an effect. */
function createRequestArbitrary() {
  const anyTick = fc.integer({ min: 0, max: 383 });
  const anyEvent = fc.oneof(
    {
      weight: 3,
      arbitrary: fc
        .tuple(anyTick, fc.constantFrom(1, 2))
        .map(([tick, pad]) => createNote(tick, { pad, length: 90 })),
    },
    fc
      .tuple(
        anyTick,
        fc.constantFrom(...FADER_PARAMETERS),
        fc.constantFrom(0.3, 0.8),
      )
      .map(values => createFaderPoint(...values)),
  );
  const anyPattern = fc
    .array(anyEvent, { minLength: 3, maxLength: 8 })
    .map(events => ({
      bars: 1,
      events: events.sort((a, b) => a.tick - b.tick),
    }));
  const anyPad = fc.record({
    slot: fc.constant(1),
    inMuteGroup: fc.boolean(),
    playMode: fc.constantFrom('oneshot', 'key', 'legato'),
  });
  const anyGroupPads = fc.record({ 1: anyPad, 2: anyPad });
  const sidechain = {
    length: 0.3,
    shape: 0.3,
    groups: byGroup(group => ({
      ducked: group === 'B',
      triggers: group === 'A' ? [1] : [],
    })),
  };
  const anyScenario = fc.record({
    patterns: fc.record({ A01: anyPattern, B01: anyPattern }),
    padSettings: fc.record({ A: anyGroupPads, B: anyGroupPads }),
    pads: fc.subarray(
      ALL_PADS.filter(({ group, pad }) => group < 'C' && pad <= 2),
      { minLength: 1 },
    ),
    output: fc.constantFrom('dry', 'withEffect', 'effectReturn'),
  });
  return anyScenario.map(({ patterns, padSettings, pads, output }) => {
    const effects = { ...createEffects('Delay', 0.2, 0.1), sidechain };
    const project = {
      tempo: 233,
      patterns,
      pads: padsWith(padSettings),
      effects,
      scenes: [scene()],
      song: [1, 1, 1],
    };
    return createRequest({
      sound: SOUND,
      project,
      pads,
      output,
      sampleRate: 8000,
      ending: { kind: 'tails' },
    });
  });
}

test('renderPcm gives the samples of render', async () => {
  await fc.assert(
    fc.asyncProperty(createRequestArbitrary(), async request => {
      const chunks = await renderChunks(request);
      const actualPcm = Buffer.concat(chunks.map(chunk => chunk.pcm));
      const expected = encodePcmChunk(await renderAudio(request), FORMAT);
      expect(actualPcm.equals(expected.pcm)).toBe(true);
    }),
    { numRuns: 40 },
  );
});

test('measureRender gives the peak and length of render', async () => {
  await fc.assert(
    fc.asyncProperty(createRequestArbitrary(), async request => {
      const audio = await renderAudio(request);
      expect(await engine.measureRender(request)).toEqual({
        peak: measurePeak(audio),
        frameCount: audio.left.length,
      });
    }),
    { numRuns: 20 },
  );
});
