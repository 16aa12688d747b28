import { seededRandom } from '../../../bench/harness/random';
import {
  createFloatAudio,
  createFloatSine,
} from '../../support/audio/floatAudio';
import { expectNear } from '../../support/audio/measure';
import { engine } from '../../support/audio/renders';
import { evaluateOnsetDetection } from '../../support/audio/synthetic/evaluation';

/** One decaying noise burst per level, at intervals of 0.25 s. */
function createBursts(levels, sampleRate = 48000) {
  const random = seededRandom(1);
  return createFloatAudio(
    0.25 * levels.length,
    time =>
      levels[Math.floor(time / 0.25)] *
      (2 * random.next() - 1) *
      Math.exp(-(time % 0.25) / 0.02),
    { sampleRate, channelCount: 2 },
  );
}

test('drum onsets have 95 % recall and precision within 5 ms', async () => {
  const { recall, precision } = await evaluateOnsetDetection('heldOut', 8);
  expect(recall).toBeGreaterThanOrEqual(0.95);
  expect(precision).toBeGreaterThanOrEqual(0.95);
});

test.each([8000, 26250, 46875])(
  'isolated hits at %d Hz are located within 1 ms, including one at frame 0',
  async sampleRate => {
    const onsets = await engine.detectOnsets(
      createBursts([1, 1, 1], sampleRate),
    );
    expect(onsets).toHaveLength(3);
    onsets.forEach(({ frame }, index) =>
      expectNear(frame / sampleRate, 0.25 * index, 0.001),
    );
  },
);

test('strength follows the level of the hit', async () => {
  const [medium, loud, quiet] = await engine.detectOnsets(
    createBursts([0.3, 1, 0.1]),
  );
  expect(loud.strength).toBe(1);
  expect(medium.strength).toBeLessThan(loud.strength);
  expect(quiet.strength).toBeLessThan(medium.strength);
});

test('a quiet recording has the onsets of a loud one', async () => {
  expect(await engine.detectOnsets(createBursts([2 ** -10, 2 ** -10]))).toEqual(
    await engine.detectOnsets(createBursts([1, 1])),
  );
});

test.each([41, 110, 1000])('a steady %d Hz tone has one onset', async hertz => {
  expect(await engine.detectOnsets(createFloatSine(hertz, 0.5))).toHaveLength(
    1,
  );
});

test.each([0, 0.2])('%d s of silence has no onsets', async seconds => {
  expect(await engine.detectOnsets(createFloatAudio(seconds, () => 0))).toEqual(
    [],
  );
});
