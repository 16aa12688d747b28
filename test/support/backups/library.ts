import { startImport } from '../../../src/state/backups/importing';
import { selectBackups } from '../../../src/state/backups/slice';
import { TestApp } from '../app/TestApp';
import { archiveOf } from '../projects/builders';
import { buildPak, createReadableFile } from './files';
import { BASS, BEAT, KICK, SNARE, VOICE } from './music';

/** A system backup with `BEAT` as project 2, its three sounds, and an unused sound in slot 500. */
export const BEAT_PAK = buildPak(
  { 2: archiveOf(BEAT) },
  { 1: KICK, 100: SNARE, 400: BASS, 500: VOICE },
);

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
