import type { BackupCodec } from '../../src/services/BackupCodec';
import type { Clock } from '../../src/services/Clock';
import type { Milliseconds } from '../../src/types/units';
import { TimeSlicer } from './TimeSlicer';
import type { WorkRunner } from './WorkRunner';

const SLICE_DURATION: Milliseconds = 10;

export function createBackupCodec(
  runner: WorkRunner,
  clock: Clock,
): BackupCodec {
  const slicer = new TimeSlicer(clock, SLICE_DURATION);
  return {
    decodeSound: (sound, options) =>
      runner.run('decodeSound', sound, {
        ...options,
        transfer: [sound.data.buffer as ArrayBuffer],
      }),
    deflateEntry: (content, options) =>
      runner.run('deflateEntry', content, options),
    runSteps: (steps, options) => slicer.run(steps, options),
  };
}
