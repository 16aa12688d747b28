import { copyAudio, type FloatAudio } from '../../src/music/floatAudio';
import type { AudioOperation } from '../../src/music/processing/operations';
import type { WorkOptions } from '../../src/types/work';
import type { WorkRunner } from '../work/WorkRunner';

/** Runs the `applyOperations` task, and leaves `audio` unchanged. */
export async function runOperations(
  runner: WorkRunner,
  audio: FloatAudio,
  operations: readonly AudioOperation[],
  options?: WorkOptions,
): Promise<FloatAudio> {
  if (!runner.clonesInput) {
    return runner.run('applyOperations', { audio, operations }, options);
  }
  // A structured clone copies the samples twice. One transferred copy can also become the result.
  const copy = copyAudio(audio);
  const transfer = copy.channels.map(({ buffer }) => buffer as ArrayBuffer);
  return runner.run(
    'applyOperations',
    { audio: copy, operations, isWritable: true },
    { ...options, transfer },
  );
}
