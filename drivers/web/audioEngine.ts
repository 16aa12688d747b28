import type { AudioEngine } from '../../src/services/AudioEngine';
import { createAudioEngine } from '../audioEngine/createAudioEngine';
import { createWorkerRunner } from './workerRunner';
import { startWorker } from './workerStart';

export function createWebAudioEngine(): AudioEngine {
  return createAudioEngine(
    createWorkerRunner(startWorker),
    createWorkerRunner(startWorker),
  );
}
