import {
  deleteBackup,
  saveBackupDetails,
  saveExtractedProject,
} from '../../../src/state/backups/library';
import { openProjectCopy } from '../../../src/state/localProjects/thunks';
import { selectBackups } from '../../../src/state/backups/slice';
import { undoFromToast } from '../../../src/state/toast';
import { toastDismissed } from '../../../src/state/toastSlice';
import { loadBackup } from '../../../src/workflows/backups/loadBackup';
import { BEAT_PAK } from '../../support/backups/beatPak';
import {
  importBytes,
  listStoredFiles,
  startOfflineApp,
} from '../../support/backups/library';
import { BASS, BEAT, KICK, SNARE } from '../../support/backups/music';

let app;
let id;

beforeEach(async () => {
  app = await startOfflineApp();
  [{ id }] = await importBytes(app, BEAT_PAK);
});

async function deletePermanently(backupId) {
  await app.run(deleteBackup(backupId));
  await app.run(toastDismissed());
  await app.settle();
}

function readSounds(storedSounds) {
  return Promise.all(storedSounds.map(sound => app.context.sounds.get(sound)));
}

test('start-up reads no manifest', async () => {
  const readFile = jest.spyOn(app.storage.files, 'read');
  await app.reload();
  expect(readFile).not.toHaveBeenCalled();
});

test('a name and notes survive a restart', async () => {
  const details = { name: '"Gig" <2>', notes: 'line 1\nline 2' };
  await app.run(saveBackupDetails(id, details));
  await app.reload();
  expect(selectBackups(app.state)).toMatchObject([details]);
});

test('sound names can be searched after a restart', async () => {
  await app.reload();
  expect(await app.context.backups.loadSoundNames(id)).toContainEqual({
    slot: 500,
    name: 'voice',
  });
});

describe('deleting', () => {
  test('Undo brings back the backup and its files', async () => {
    const [backups, files] = [selectBackups(app.state), listStoredFiles(app)];
    await app.run(deleteBackup(id));
    await app.settle();
    expect(selectBackups(app.state)).toEqual([]);
    await app.run(undoFromToast());
    await app.reload();
    expect(selectBackups(app.state)).toEqual(backups);
    expect(listStoredFiles(app)).toEqual(files);
  });

  test('the files are freed once Undo is no longer offered', async () => {
    await deletePermanently(id);
    expect(listStoredFiles(app)).toEqual([]);
  });

  test('a backup whose files are missing can be deleted', async () => {
    app.storage.files.stored.clear();
    await app.run(deleteBackup(id));
    expect(selectBackups(app.state)).toEqual([]);
  });
});

describe('an extracted project', () => {
  test('has only the sounds that it uses', async () => {
    const extractedId = await app.run(saveExtractedProject(id, 2));
    const { record } = await loadBackup(app.context, extractedId);
    expect(record).toMatchObject({
      kind: 'project',
      projects: [{ number: 2 }],
      sounds: [{ slot: 1 }, { slot: 100 }, { slot: 400 }],
    });
  });

  test('keeps its sounds when the source is deleted', async () => {
    const extractedId = await app.run(saveExtractedProject(id, 2));
    await deletePermanently(id);
    const { record } = await loadBackup(app.context, extractedId);
    expect(await readSounds(record.sounds)).toEqual([KICK, SNARE, BASS]);
  });
});

describe('a copy of a project', () => {
  test('becomes the chosen, app-only project', async () => {
    await app.run(openProjectCopy(id, 2));
    await app.reload();
    expect(app.record.home).toBeNull();
    expect(app.draft.staged.patterns).toMatchObject(BEAT.patterns);
  });

  test('keeps its sounds when the backup is deleted', async () => {
    await app.run(openProjectCopy(id, 2));
    await deletePermanently(id);
    expect(await readSounds(app.record.sounds)).toEqual([KICK, SNARE, BASS]);
  });
});
