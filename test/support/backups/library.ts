import { startImport } from '../../../src/state/backups/importing';
import { selectBackups } from '../../../src/state/backups/slice';
import { TestApp } from '../app/TestApp';
import { createReadableFile } from './files';

export async function startOfflineApp() {
  const app = new TestApp();
  await app.start();
  await app.settle();
  return app;
}

/** Imports one file, and resolves with every backup in the library. */
export async function importBytes(
  app: TestApp,
  bytes: Uint8Array,
  fileName = 'Gig.pak',
) {
  await app.run(startImport([createReadableFile(bytes, fileName)]));
  await app.settle();
  return selectBackups(app.state);
}

export function listStoredFiles(app: TestApp) {
  return [...app.storage.files.stored.keys()].sort();
}
