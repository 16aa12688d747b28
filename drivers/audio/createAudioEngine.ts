import type { AudioEngine } from '../../src/services/AudioEngine';
import type { WorkRunner } from '../work/WorkRunner';
import { RunnerStream } from './RunnerStream';

export function createAudioEngine(runner: WorkRunner): AudioEngine {
  return {
    render: (request, options = {}) =>
      new RunnerStream(runner, request, options),
  };
}
