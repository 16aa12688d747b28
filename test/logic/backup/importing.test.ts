import { strToU8 } from 'fflate';
import { startImport } from '../../../src/state/backups/importing';
import {
  saveBackupDetails,
  saveExtractedProject,
} from '../../../src/state/backups/library';
import { selectBackups } from '../../../src/state/backups/slice';
import { cancelJob } from '../../../src/state/jobs';
import { loadBackup } from '../../../src/workflows/backups/loadBackup';
import { buildPak, createReadableFile } from '../../support/backups/files';
import { BEAT_PAK } from '../../support/backups/beatPak';
import {
  importBytes,
  listStoredFiles,
  startOfflineApp,
} from '../../support/backups/library';
import { BEAT, SNARE } from '../../support/backups/music';
import { buildRawZip } from '../../support/backups/rawZip';
import { noiseSound } from '../../support/backups/sounds';
import { buildModifiedPak } from './samplePak';

/** Starts an import of `BEAT_PAK` whose last batch is not decoded until `resume` is called. */
async function startPausedImport() {
  const app = await startOfflineApp();
  const { backupCodec } = app.services;
  const { decodeSounds } = backupCodec;
  let unblock;
  const blocker = new Promise(resolve => (unblock = resolve));
  backupCodec.decodeSounds = async (sounds, options) => {
    if (sounds.some(sound => sound.name === 'voice')) {
      await blocker;
    }
    return decodeSounds(sounds, options);
  };
  app.running.store.dispatch(startImport([createReadableFile(BEAT_PAK)]));
  await app.settle();
  const resume = () => {
    unblock();
    return app.settle();
  };
  return { app, resume, summary: selectBackups(app.state)[0] };
}

describe('a finished import', () => {
  test('is listed after a restart', async () => {
    const app = await startOfflineApp();
    await importBytes(app, BEAT_PAK);
    await app.reload();
    expect(selectBackups(app.state)).toMatchObject([
      {
        name: 'Gig',
        kind: 'system',
        model: 'ep133',
        soundCount: 4,
        pendingCount: 0,
        failedCount: 0,
      },
    ]);
  });

  test('stores each sound’s PCM and settings', async () => {
    const app = await startOfflineApp();
    const [{ id }] = await importBytes(app, BEAT_PAK);
    const { sounds } = await loadBackup(app.context, id);
    expect(await app.context.sounds.get(sounds[100]!)).toEqual(SNARE);
  });

  test('indexes its sounds, so that a unit backup need not download them', async () => {
    const app = await startOfflineApp();
    await importBytes(app, BEAT_PAK);
    expect(await app.context.sounds.find(SNARE)).not.toBeNull();
  });

  test('adds no files when it is repeated', async () => {
    const app = await startOfflineApp();
    await importBytes(app, BEAT_PAK);
    const files = listStoredFiles(app);
    expect(await importBytes(app, BEAT_PAK)).toHaveLength(2);
    expect(listStoredFiles(app)).toEqual(files);
  });

  test('names a damaged sound and keeps the others', async () => {
    const app = await startOfflineApp();
    const backups = await importBytes(app, buildModifiedPak('004', { crc: 1 }));
    expect(backups).toMatchObject([{ soundCount: 1, failedCount: 1 }]);
    expect(app.state.importProblems).toMatchObject([
      { warnings: ['Sound 004 “k: 1.5” is damaged.'] },
    ]);
  });

  test('reads a deflated nested backup a bounded number of times', async () => {
    const slots = [1, 2, 3, 4, 5, 6, 7, 8];
    const sounds = slots.map(slot => [slot, noiseSound(slot, { size: 4e5 })]);
    const content = buildPak({}, Object.fromEntries(sounds));
    const file = createReadableFile(buildRawZip([{ name: 'a.pak', content }]));
    const app = await startOfflineApp();
    await app.run(startImport([file]));
    expect(selectBackups(app.state)).toMatchObject([{ soundCount: 8 }]);
    expect(file.bytesRead).toBeLessThan(2.2 * file.size);
  });
});

describe('an unrecognised file', () => {
  const TEXT_FILE = strToU8('This is a shopping list and not a backup.');

  test('leaves nothing behind', async () => {
    const app = await startOfflineApp();
    expect(await importBytes(app, TEXT_FILE)).toEqual([]);
    expect(listStoredFiles(app)).toEqual([]);
  });

  test('does not stop the files after it', async () => {
    const app = await startOfflineApp();
    await app.run(
      startImport([
        createReadableFile(TEXT_FILE, 'list.pak'),
        createReadableFile(BEAT_PAK),
      ]),
    );
    expect(selectBackups(app.state)).toHaveLength(1);
    expect(app.state.importProblems).toMatchObject([
      { fileName: 'list.pak', failure: { code: 'unrecognisedBackup' } },
    ]);
  });
});

describe('an import in progress', () => {
  test('can be browsed, with its sounds marked as pending', async () => {
    const { app, summary } = await startPausedImport();
    const { contents } = await loadBackup(app.context, summary.id);
    expect(contents.projects[2]!.patterns).toMatchObject(BEAT.patterns);
    expect(summary.pendingCount).toBe(4);
  });

  test('refuses to extract a project', async () => {
    const { app, summary } = await startPausedImport();
    expect(await app.run(saveExtractedProject(summary.id, 2))).toBeNull();
  });

  test('keeps a name that was given to it', async () => {
    const { app, summary, resume } = await startPausedImport();
    await app.run(saveBackupDetails(summary.id, { name: 'Tour', notes: '' }));
    await resume();
    await app.reload();
    expect(selectBackups(app.state)).toMatchObject([{ name: 'Tour' }]);
  });

  test('leaves nothing behind when it is cancelled', async () => {
    const { app, resume } = await startPausedImport();
    expect(listStoredFiles(app)).not.toEqual([]);
    await app.run(cancelJob(app.state.jobs[0].id));
    await resume();
    expect(selectBackups(app.state)).toEqual([]);
    expect(listStoredFiles(app)).toEqual([]);
  });

  test('leaves nothing behind when the disk fills up', async () => {
    const { app, resume } = await startPausedImport();
    app.storage.files.diskFull = true;
    await resume();
    expect(app.state.importProblems).toMatchObject([
      { failure: { code: 'storage' } },
    ]);
    expect(selectBackups(app.state)).toEqual([]);
    expect(listStoredFiles(app)).toEqual([]);
  });

  test('leaves nothing behind after a restart', async () => {
    const { app } = await startPausedImport();
    await app.reload();
    expect(selectBackups(app.state)).toEqual([]);
    expect(listStoredFiles(app)).toEqual([]);
  });
});
