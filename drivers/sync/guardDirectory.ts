import type { Clock } from '../../src/services/Clock';
import type { SyncDirectory } from '../../src/services/SyncDirectory';
import { AppError } from '../../src/types/errors';
import type { Milliseconds } from '../../src/types/units';

const OPERATION_TIMEOUT_MS: Milliseconds = 120_000;

/** Gives each operation a timeout, and each failure the code `sync`. */
export function guardDirectory(
  directory: SyncDirectory,
  clock: Clock,
): SyncDirectory {
  function guardOperation<Result>(operation: Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const cancelTimeout = clock.after(OPERATION_TIMEOUT_MS, () =>
        reject(new AppError('sync', 'Your drive is not answering.')),
      );
      const handleError = (error: unknown): void =>
        reject(
          new AppError(
            'sync',
            'Padloft cannot open the sync folder or save in it.',
            String(error),
          ),
        );
      operation.then(resolve, handleError).finally(cancelTimeout);
    });
  }

  return {
    listEntries: path => guardOperation(directory.listEntries(path)),
    readFile: path => guardOperation(directory.readFile(path)),
    writeFile: (path, bytes) =>
      guardOperation(directory.writeFile(path, bytes)),
  };
}
