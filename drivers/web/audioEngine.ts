import type { AudioEngine } from '../../src/services/AudioEngine';
import { createAudioEngine } from '../audio/createAudioEngine';
import { createWorkerRunner } from './workerRunner';
import { startWorker } from './workerStart';

export function createWebAudioEngine(): AudioEngine {
  return createAudioEngine(
    createWorkerRunner(startWorker),
    createWorkerRunner(startWorker),
  );
}
