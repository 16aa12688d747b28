import fc from 'fast-check';
import { BLANK_PAD } from '../../../src/music/pads';
import { createEffect } from '../../../src/music/processing/effects';
import { getAudioFormat } from '../../../src/music/processing/operations';
import { createChain, moveEntry } from '../../../src/music/sampleEdit/chain';
import {
  createIdentityMap,
  mapToOutput,
  mapToSource,
} from '../../../src/music/frameMap';
import {
  createHistory,
  pushChanges,
  redoEdit,
  undoEdit,
} from '../../../src/music/sampleEdit/history';
import { mapPadTrim } from '../../../src/music/sampleEdit/padTrims';
import { planRender } from '../../../src/music/sampleEdit/renderPlan';
import { createSampleEdit } from '../../../src/music/sampleEdit/createSampleEdit';
import { TestApp } from '../../support/app/TestApp';
import { createCrop, renderSound } from './scenario';

const FRAME_COUNT = 400;
const SAMPLES = Float32Array.from(
  { length: FRAME_COUNT },
  (_, frame) => frame / 512,
);
const SOUND = {
  name: 'ramp',
  audio: { sampleRate: 32000, channels: [SAMPLES, SAMPLES] },
  settings: {},
};
const IDENTITY = createIdentityMap(FRAME_COUNT);
const DELAY = createEffect('delay', { tail: 0.1 });

const rangeArbitrary = fc
  .uniqueArray(fc.integer({ min: 0, max: FRAME_COUNT }), {
    minLength: 2,
    maxLength: 2,
  })
  .map(frames => ({ from: Math.min(...frames), to: Math.max(...frames) }));

const changesArbitrary = fc.record({
  clip: rangeArbitrary.map(({ from, to }) => createCrop(SOUND, from, to).clip),
  isReversed: fc.boolean(),
  isMono: fc.boolean(),
  isNormalized: fc.boolean(),
  sampleRate: fc.constantFrom(22050, 32000, 44100),
  repitchOctaves: fc.integer({ min: 0, max: 2 }),
  chain: fc.constantFrom([], createChain([DELAY])),
});

function planFrameMap(changes) {
  return planRender({ ...createSampleEdit(SOUND), ...changes }).parts[0]
    .frameMap;
}

function createTrimmedPad({ from, to }, changes = {}) {
  return { ...BLANK_PAD, trimStart: from, trimLength: to - from, ...changes };
}

const app = new TestApp();
beforeAll(() => app.start());

test('the planned format is that of the rendered audio', () =>
  fc.assert(
    fc.asyncProperty(changesArbitrary, async changes => {
      const { result, plan } = await renderSound(app, SOUND, changes);
      expect(getAudioFormat(result.audio)).toEqual(plan.format);
    }),
    { numRuns: 20 },
  ));

test('an output range maps to the source and back exactly', () => {
  fc.assert(
    fc.property(changesArbitrary, fc.nat(), (changes, offset) => {
      const frameMap = planFrameMap(changes);
      const range = {
        from: offset % frameMap.bodyLength,
        to: frameMap.bodyLength,
      };
      expect(mapToOutput(frameMap, mapToSource(frameMap, range))).toEqual(
        range,
      );
    }),
  );
});

test('a converted trim holds the samples of the old trim that were not cropped', () =>
  fc.assert(
    fc.asyncProperty(
      rangeArbitrary,
      rangeArbitrary,
      fc.boolean(),
      async (crop, trim, isReversed) => {
        const { result, frameMap } = await renderSound(app, SOUND, {
          ...createCrop(SOUND, crop.from, crop.to),
          isReversed,
        });
        const { from, to } = mapPadTrim(
          createTrimmedPad(trim),
          IDENTITY,
          frameMap,
        ) ?? { from: 0, to: 0 };
        const expected = SAMPLES.slice(
          Math.max(crop.from, trim.from),
          Math.min(crop.to, trim.to),
        );
        expect(result.audio.channels[0].slice(from, to)).toEqual(
          isReversed ? expected.reverse() : expected,
        );
      },
    ),
    { numRuns: 40 },
  ));

test.each([
  ['a one-shot pad', {}, 3600],
  ['a looping pad', { playMode: 'loop' }, 400],
  ['a pad stretched to bars', { timeMode: 'bars' }, 400],
])(
  'with an effect tail, the trim of %s ends at the right frame',
  (_case, changes, expectedEnd) => {
    const pad = createTrimmedPad({ from: 100, to: FRAME_COUNT }, changes);
    const frameMap = planFrameMap({ chain: createChain([DELAY]) });
    expect(mapPadTrim(pad, IDENTITY, frameMap)).toEqual({
      from: 100,
      to: expectedEnd,
    });
  },
);

test('effects run in chain order, without the disabled ones', () => {
  const [eq, chorus, reverb] = createChain(
    ['eq', 'chorus', 'reverb'].map(kind => createEffect(kind)),
  );
  const chain = moveEntry([eq, { ...chorus, isEnabled: false }, reverb], 2, 0);
  const [{ operations }] = planRender({
    ...createSampleEdit(SOUND),
    chain,
  }).parts;
  expect(operations.map(({ kind }) => kind)).toEqual(['reverb', 'eq']);
});

describe('the history', () => {
  const initial = createHistory(createSampleEdit(SOUND));
  const reversed = pushChanges(initial, { isReversed: true });

  test('undoes and redoes to the identical edit', () => {
    expect(undoEdit(reversed).present).toBe(initial.present);
    expect(redoEdit(undoEdit(reversed)).present).toBe(reversed.present);
  });

  test('drops the redo steps on a new change', () => {
    expect(pushChanges(undoEdit(reversed), { isMono: true }).future).toEqual(
      [],
    );
  });

  test('keeps the plan for a change that does not affect the audio', () => {
    expect(pushChanges(reversed, { rootNote: 50 }).plan).toBe(reversed.plan);
  });
});
