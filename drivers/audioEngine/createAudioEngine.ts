import type { AudioEngine } from '../../src/services/AudioEngine';
import type { WorkRunner } from '../work/WorkRunner';
import { renderPcm, runMeasurement } from './renderPcm';
import { runOperations } from './runOperations';
import { canSplitChannels, runPerChannel } from './runPerChannel';
import { RunnerStream } from './RunnerStream';

/** With `secondRunner`, which has a thread of its own, stereo audio is resampled on two threads. */
export function createAudioEngine(
  runner: WorkRunner,
  secondRunner?: WorkRunner,
): AudioEngine {
  return {
    render: (request, options = {}) =>
      new RunnerStream(runner, request, options),
    renderPcm: (request, options) => renderPcm(runner, request, options),
    measureRender: (request, options) =>
      runMeasurement(runner, request, options),
    applyEffect: (audio, operations, options) =>
      secondRunner && canSplitChannels(audio, operations)
        ? runPerChannel([runner, secondRunner], audio, operations, options)
        : runOperations(runner, audio, operations, options),
    detectKey: (audio, options) => runner.run('detectKey', audio, options),
    detectOnsets: (audio, options) =>
      runner.run('detectOnsets', audio, options),
    extractStems: (audio, options) =>
      runner.run('extractStems', audio, options),
  };
}
