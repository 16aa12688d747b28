import type { BackupCodec } from '../../src/services/BackupCodec';
import type { Clock } from '../../src/services/Clock';
import { createBackupCodec } from '../work/createBackupCodec';
import { createRunnerPool } from '../work/createRunnerPool';
import { decompressEntry } from './compressionStreams';
import { releaseArrays } from './releaseArrays';
import { createWorkerRunner } from './workerRunner';
import { startWorker } from './workerStart';

/** Deflating is several times slower than inflating, which one worker keeps up with. */
const DEFLATE_WORKER_COUNT = 3;

/** Shares no worker with the audio engine, because a compression stream does not yield to playback. */
export function createWebBackupCodec(clock: Clock): BackupCodec {
  const runners = Array.from({ length: DEFLATE_WORKER_COUNT }, () =>
    createWorkerRunner(startWorker),
  );
  const pool = createRunnerPool(runners);
  const codec = createBackupCodec(runners[0], clock);
  return {
    ...codec,
    inflateEntry: async (compressed, options) =>
      codec.inflateEntry(await decompressEntry(compressed), options),
    deflateEntry: (content, options) =>
      pool.run('deflateEntry', content, options),
    releaseArrays,
  };
}
