import { numbersUpTo } from '../../../src/music/limits';
import { deleteBackup } from '../../../src/state/backups/library';
import { contentPath } from '../../../src/storage/ContentStore';
import { buildPak } from '../../support/backups/files';
import {
  importBytes,
  listStoredFiles,
  startOfflineApp,
} from '../../support/backups/library';
import { noiseSound } from '../../support/backups/sounds';

/** Enough sounds for the list of their content ids to be stored as a file. */
const SOUNDS = numbersUpTo(260).map(slot => [slot, noiseSound(slot)]);
const PAK = buildPak({}, Object.fromEntries(SOUNDS));

let app;
let id;

beforeEach(async () => {
  app = await startOfflineApp();
  [{ id }] = await importBytes(app, PAK);
});

test('the sweep at start-up keeps every file', async () => {
  const files = listStoredFiles(app);
  await app.reload();
  expect(listStoredFiles(app)).toEqual(files);
});

test('the sweep removes no sound if the list of content ids is lost', async () => {
  const { sounds } = await app.context.backups.loadRecord(id);
  const soundPaths = sounds.map(sound => contentPath(sound.content)).sort();
  listStoredFiles(app)
    .filter(path => !soundPaths.includes(path))
    .forEach(path => app.storage.files.stored.delete(path));
  await app.reload();
  expect(listStoredFiles(app)).toEqual(soundPaths);
});

test('no file remains after a deletion and a restart', async () => {
  await app.run(deleteBackup(id));
  await app.reload();
  expect(listStoredFiles(app)).toEqual([]);
});
