import type { AudioEngine } from '../../src/services/AudioEngine';
import type { WorkRunner } from '../work/WorkRunner';
import { renderPcm, runMeasurement } from './pcm/renderPcm';
import { runOperations } from './processing/runOperations';
import { RunnerStream } from './RunnerStream';

export function createAudioEngine(runner: WorkRunner): AudioEngine {
  return {
    render: (request, options = {}) =>
      new RunnerStream(runner, request, options),
    renderPcm: (request, options) => renderPcm(runner, request, options),
    measureRender: (request, options) =>
      runMeasurement(runner, request, options),
    applyEffect: (audio, operations, options) =>
      runOperations(runner, audio, operations, options),
    detectKey: (audio, options) => runner.run('detectKey', audio, options),
    detectOnsets: (audio, options) =>
      runner.run('detectOnsets', audio, options),
    extractStems: (audio, options) =>
      runner.run('extractStems', audio, options),
  };
}
