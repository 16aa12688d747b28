import { createAudioEngine } from '../../../drivers/audioEngine/createAudioEngine';
import { WorkerHost } from '../../../drivers/web/workerHost';
import type { FromWorker, ToWorker } from '../../../drivers/web/workerMessages';
import { createWorkerRunner } from '../../../drivers/web/workerRunner';
import { createSlicedRunner } from '../../../drivers/work/slicedRunner';
import { createEffect } from '../../../src/music/processing/effects';
import { createFloatSine } from '../../support/audio/floatAudio';
import { getPeak, subtractSignals } from '../../support/audio/measure';
import {
  createRequest,
  engine as slicedEngine,
  readAudio,
  renderAudio,
} from '../../support/audio/renders';
import { AMPLITUDE, createSine } from '../../support/audio/tones';
import { VirtualClock } from '../../support/VirtualClock';

const REQUEST = createRequest({
  sound: createSine(440, 0.1),
  sampleRate: 8000,
});

/** Runs the worker's host in this thread. */
class InProcessWorker {
  onmessage = (_event: { data: FromWorker }) => {};
  onerror = (_event: { message: string }) => {};
  receivedArrayCount = 0;
  private readonly host = new WorkerHost(
    createSlicedRunner(new VirtualClock()),
    data => this.onmessage({ data }),
  );

  postMessage(message: ToWorker) {
    if (message.kind === 'run') {
      this.receivedArrayCount += message.shared.added.size;
    }
    this.host.receive(message);
  }

  terminate() {}
}

function createEngine(sharedBudget?: number) {
  const workers: InProcessWorker[] = [];
  const startWorker = () => {
    workers.push(new InProcessWorker());
    return workers.at(-1) as unknown as Worker;
  };
  return {
    workers,
    engine: createAudioEngine(createWorkerRunner(startWorker, sharedBudget)),
  };
}

test('a worker renders the same audio as the sliced runner', async () => {
  const actual = await readAudio(createEngine().engine.render(REQUEST));
  const expected = await renderAudio(REQUEST);
  expect(getPeak(subtractSignals(actual.left, expected.left))).toBe(0);
});

describe('processing in a worker', () => {
  const operations = [{ kind: 'normalize' }, createEffect('tremolo')] as const;

  test('gives the same audio as the sliced runner', async () => {
    const audio = createFloatSine(440, 0.1);
    expect(await createEngine().engine.applyEffect(audio, operations)).toEqual(
      await slicedEngine.applyEffect(audio, operations),
    );
  });

  test('leaves the source unchanged', async () => {
    const audio = createFloatSine(440, 0.1);
    await createEngine().engine.applyEffect(audio, operations);
    expect(audio).toEqual(createFloatSine(440, 0.1));
  });
});

test.each([
  ['fits the worker’s cache', undefined, 1],
  ['exceeds the worker’s cache', 100, 2],
])(
  'over two renders, a sound that %s is sent the expected number of times',
  async (_, sharedBudget, expectedCount) => {
    const { engine, workers } = createEngine(sharedBudget);
    await readAudio(engine.render(REQUEST));
    await readAudio(engine.render(REQUEST));
    expect(workers[0].receivedArrayCount).toBe(expectedCount);
  },
);

test('a crash during a read fails the stream instead of ending it', async () => {
  const { engine, workers } = createEngine();
  const stream = engine.render(REQUEST);
  await stream.read(100);
  workers[0].postMessage = () =>
    workers[0].onerror({ message: 'Out of memory' });
  await expect(stream.read()).rejects.toMatchObject({ code: 'unexpected' });
});

test('a render after a crash runs in a new worker', async () => {
  const { engine, workers } = createEngine();
  await readAudio(engine.render(REQUEST));
  workers[0].onerror({ message: 'Out of memory' });
  const { left } = await readAudio(engine.render(REQUEST));
  expect(workers).toHaveLength(2);
  expect(getPeak(left)).toBeCloseTo(AMPLITUDE);
});
