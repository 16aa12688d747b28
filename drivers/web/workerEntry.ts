import type { Milliseconds } from '../../src/types/units';
import { systemClock } from '../systemClock';
import { createSlicedRunner } from '../work/slicedRunner';
import { addCompressionStreams } from './compressionStreams';
import { WorkerHost } from './workerHost';

// The worker also yields, so that a long task does not delay cancellation or Preview's reads.
const WORKER_SLICE_DURATION: Milliseconds = 30;

const host = new WorkerHost(
  addCompressionStreams(createSlicedRunner(systemClock, WORKER_SLICE_DURATION)),
  (message, transfer) => globalThis.postMessage(message, { transfer }),
);

globalThis.onmessage = event => host.receive(event.data);
globalThis.onmessageerror = () => {
  // The page sees this as a crash, and starts another worker.
  throw new Error('A request could not be read.');
};
