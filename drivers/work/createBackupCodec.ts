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
  // These are transferred to the worker with the next sound. A busy worker collects garbage
  // often, whereas the page would keep about 64 MB of unreferenced buffers.
  const releasedBuffers: ArrayBufferLike[] = [];
  return {
    decodeSound(sound, options) {
      const transfer = [
        sound.data.buffer,
        ...releasedBuffers.splice(0),
      ] as ArrayBuffer[];
      return runner.run('decodeSound', sound, { ...options, transfer });
    },
    releaseSound({ sound }) {
      releasedBuffers.push(sound.pcm.buffer);
    },
    deflateEntry: (content, options) =>
      runner.run('deflateEntry', content, options),
    runSteps: (steps, options) => slicer.run(steps, options),
  };
}
