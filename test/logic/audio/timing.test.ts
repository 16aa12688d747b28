import { numbersUpTo } from '../../../src/music/limits';
import {
  findEndSeconds,
  getGainAt,
  getMaxStep,
  findOnsets,
} from '../../support/audio/measure';
import {
  engine,
  createNote,
  createFaderPoint,
  createRequest,
  renderLeft,
  TICKS_PER_SECOND,
  type PadScenario,
} from '../../support/audio/renders';
import {
  AMPLITUDE,
  SAMPLE_RATE,
  createSine,
  createConstant,
} from '../../support/audio/tones';
import { scene } from '../../support/projects/builders';

const IMPULSE = createConstant(0.004);
const TEMPO = 93.5;
const FRAMES_PER_TICK = (SAMPLE_RATE * 60) / (TEMPO * 96);
const TICKS = [0, 25, 96, 131, 250, 383];

/** Finds onsets block by block, since ten minutes are too many to hold. */
async function findStreamOnsets(scenario: PadScenario, frames = Infinity) {
  const stream = engine.render(createRequest(scenario));
  const onsets: number[] = [];
  let length = 0;
  let last = 0;
  while (length < frames) {
    const block = await stream.read(Math.min(2 ** 16, frames - length));
    if (!block) {
      break;
    }
    for (const onset of findOnsets(block.left, last)) {
      onsets.push(length + onset);
    }
    length += block.left.length;
    last = block.left[block.left.length - 1];
  }
  stream.close();
  return { onsets, length, reportedLength: stream.length };
}

function expectOnTime(onsets: number[], bars: number) {
  const exact = numbersUpTo(bars).flatMap(bar =>
    TICKS.map(tick => ((bar - 1) * 384 + tick) * FRAMES_PER_TICK),
  );
  const errors = onsets.map((onset, index) => Math.abs(onset - exact[index]));
  const onBarLines = errors.filter((_, index) => index % TICKS.length === 0);
  expect(onsets).toHaveLength(exact.length);
  expect(Math.max(...errors)).toBeLessThan(1);
  expect(Math.max(...onBarLines)).toBeLessThanOrEqual(0.5);
}

const toTicks = (onsets: number[]) =>
  onsets.map(frame => (frame * TICKS_PER_SECOND) / SAMPLE_RATE);

test('onsets stay on the sample through ten minutes at 93.5 BPM', async () => {
  const events = [0, 384, 768].flatMap(bar =>
    TICKS.map(tick => createNote(bar + tick)),
  );
  const project = { tempo: TEMPO, scenes: [scene()], song: Array(78).fill(1) };
  const { onsets, length, reportedLength } = await findStreamOnsets({
    sound: IMPULSE,
    bars: 3,
    events,
    project,
  });
  expect(length / SAMPLE_RATE).toBeGreaterThan(600);
  expect(length).toBe(Math.round(234 * 384 * FRAMES_PER_TICK));
  expect(reportedLength).toBe(length);
  expectOnTime(onsets, 234);
});

test('a loop does not drift against the exact tempo', async () => {
  const { onsets, reportedLength } = await findStreamOnsets(
    {
      sound: IMPULSE,
      events: TICKS.map(tick => createNote(tick)),
      project: { tempo: TEMPO },
      ending: { kind: 'loop' },
    },
    Math.round(60 * 384 * FRAMES_PER_TICK),
  );
  expect(reportedLength).toBe(Infinity);
  expectOnTime(onsets, 60);
});

test('each scene has its own bar, in which short patterns repeat and late notes are silent', async () => {
  const samples = await renderLeft({
    sound: IMPULSE,
    project: {
      patterns: {
        A01: { bars: 1, events: [createNote(0), createNote(300)] },
        B01: { bars: 2, events: [] },
      },
      scenes: [
        scene([1, 1, 1, 1], { numerator: 3, denominator: 4 }),
        scene([1, 1, 1, 1], { numerator: 7, denominator: 8 }),
      ],
      song: [1, 2],
    },
  });
  expect(toTicks(findOnsets(samples))).toEqual([0, 288, 576, 876, 912, 1212]);
  expect(toTicks([samples.length])).toEqual([2 * 288 + 2 * 336]);
});

test('a note sustains into a scene that does not play its pad', async () => {
  const project = { scenes: [scene(), scene([2, 2, 2, 2])], song: [1, 2] };
  const samples = await renderLeft({
    sound: createConstant(1),
    events: [createNote(1.5 * TICKS_PER_SECOND)],
    project,
  });
  expect(getGainAt(samples, 2.4)).toBeCloseTo(1);
  expect(findEndSeconds(samples)).toBeCloseTo(2.5, 3);
});

test('tails are kept or cut', async () => {
  const scenario = {
    sound: createConstant(1),
    events: [createNote(1.5 * TICKS_PER_SECOND)],
  };
  expect(findEndSeconds(await renderLeft(scenario))).toBeCloseTo(2.5, 3);
  const cut = await renderLeft({ ...scenario, ending: { kind: 'cut' } });
  expect(cut).toHaveLength(2 * SAMPLE_RATE);
  const forSpeaker = await renderLeft({
    ...scenario,
    ending: { kind: 'cut' },
    output: 'speaker',
  });
  expect(forSpeaker.at(-1)).toBeLessThan(0.005);
});

test('a tail continues over the loop point without a click', async () => {
  const samples = await renderLeft(
    {
      sound: createSine(50, 1),
      events: [createNote(300)],
      project: { tempo: TEMPO },
      ending: { kind: 'loop' },
    },
    6 * SAMPLE_RATE,
  );
  const loopPoint = Math.round(384 * FRAMES_PER_TICK);
  const after = samples.subarray(loopPoint, loopPoint + 1000);
  expect(Math.max(...after)).toBeCloseTo(0.5);
  const sineStep = (AMPLITUDE * 2 * Math.PI * 50) / SAMPLE_RATE;
  const around = samples.subarray(loopPoint - 10_000, loopPoint + 10_000);
  expect(getMaxStep(around)).toBeCloseTo(sineStep, 4);
});

test('a loop range repeats only its own notes, and no block spans its end', async () => {
  const scenario: PadScenario = {
    sound: IMPULSE,
    events: [createNote(0), createNote(120), createNote(192)],
    ending: { kind: 'loop', from: 96, to: 192 },
  };
  expect(
    toTicks(findOnsets(await renderLeft(scenario, 1.5 * SAMPLE_RATE))),
  ).toEqual([24, 120, 216]);
  const stream = engine.render(createRequest(scenario));
  const blocks = await Promise.all([1, 2, 3].map(() => stream.read(20000)));
  expect(blocks.map(block => [block?.tick, block?.left.length])).toEqual([
    [96, 20000],
    [176, 4000],
    [96, 20000],
  ]);
});

test('each pass of a loop range reapplies the automation before it', async () => {
  const samples = await renderLeft(
    {
      sound: createConstant(1),
      events: [
        createFaderPoint(0, 'LVL', 1),
        createNote(192),
        createFaderPoint(288, 'LVL', 0),
      ],
      ending: { kind: 'loop', from: 192 },
    },
    2 * SAMPLE_RATE,
  );
  expect(getGainAt(samples, 0.9)).toBe(0);
  expect(getGainAt(samples, 1.4)).toBeCloseTo(1);
});

test('seeking fades in a note that began long before', async () => {
  const samples = await renderLeft({
    sound: createConstant(7),
    bars: 4,
    startTick: 6 * TICKS_PER_SECOND,
  });
  expect(samples[0]).toBe(0);
  expect(getGainAt(samples, 0.006)).toBeCloseTo(1);
  expect(findEndSeconds(samples)).toBeCloseTo(1, 3);
  expect(samples).toHaveLength(2 * SAMPLE_RATE);
});
