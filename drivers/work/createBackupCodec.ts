import type { BackupCodec } from '../../src/services/BackupCodec';
import type { WorkRunner } from './WorkRunner';

export function createBackupCodec(runner: WorkRunner): BackupCodec {
  return {
    deflateEntry: (content, options) =>
      runner.run('deflateEntry', content, options),
  };
}
