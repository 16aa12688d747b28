import { inflateEntry } from '../../src/formats/zip/inflateEntry';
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
    inflateEntry: ({ entry, data }, options) =>
      slicer.run(inflateEntry(data, entry), options),
    decodeSounds(sounds, options) {
      const transfer = sounds.map(sound => sound.data.buffer as ArrayBuffer);
      return runner.run('decodeSounds', sounds, { ...options, transfer });
    },
    deflateEntry: (content, options) =>
      runner.run('deflateEntry', content, options),
    // Hermes cannot detach a buffer, so only its garbage collector frees one.
    releaseArrays: () => {},
    runSteps: (steps, options) => slicer.run(steps, options),
  };
}
