import type { Milliseconds } from '../../src/types/units';
import { systemClock } from '../systemClock';
import { createSlicedRunner } from '../work/slicedRunner';
import { WorkerHost } from './workerHost';

// A worker rests too, or a long task would keep Cancel and Preview's reads waiting.
const WORKER_SLICE: Milliseconds = 30;

const host = new WorkerHost(
  createSlicedRunner(systemClock, WORKER_SLICE),
  (message, transfer) => globalThis.postMessage(message, { transfer }),
);

globalThis.onmessage = event => host.receive(event.data);
globalThis.onmessageerror = () => {
  // The page sees this as a crash, and starts another worker.
  throw new Error('A request could not be read.');
};
