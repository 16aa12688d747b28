import { readPak } from '../../../dev/sampler/backup/pak';
import {
  allowAndCopyBackups,
  pickKeepFolder,
  selectUncopiedBackups,
} from '../../../src/state/backups/keepFolder';
import { saveExtractedProject } from '../../../src/state/backups/library';
import { AppError } from '../../../src/types/errors';
import { connectApp, runBackup } from '../../support/backups/apps';
import { BEAT_PAK } from '../../support/backups/beatPak';
import { importBytes, startOfflineApp } from '../../support/backups/library';
import { SNARE } from '../../support/backups/music';

/** Gives `app` a picked directory, and returns the names of the files created in it. */
function installKeepFolder(app, { id = 'music', allowed = true } = {}) {
  const fileNames = [];
  app.services.documents.keepFolder = {
    current: async () => ({ id, name: 'Music', allowed }),
    pick: async () => true,
    allow: async () => {
      allowed = true;
      return true;
    },
    create: name => {
      fileNames.push(name);
      return app.storage.files.create(`${id}/${name}`);
    },
  };
  return fileNames;
}

test('a backup of the unit is copied as a .pak', async () => {
  const app = await connectApp();
  installKeepFolder(app);
  await runBackup(app);
  const pak = readPak(await app.storage.files.read('music/Before the gig.pak'));
  expect(pak.projects[1]).toEqual(app.sampler.projectBytes(1));
  expect(pak.sounds[100].pcm).toEqual(SNARE.pcm);
});

test('an import and its extracted project are copied', async () => {
  const app = await startOfflineApp();
  const fileNames = installKeepFolder(app);
  const [{ id }] = await importBytes(app, BEAT_PAK);
  await app.run(saveExtractedProject(id, 2));
  await app.settle();
  expect(fileNames).toEqual(['Gig.pak', 'Project 2 from Gig.ppak']);
});

test('picking a directory copies the earlier backups', async () => {
  const app = await startOfflineApp();
  await importBytes(app, BEAT_PAK);
  const fileNames = installKeepFolder(app);
  await app.run(pickKeepFolder());
  expect(fileNames).toEqual(['Gig.pak']);
});

test.each([
  ['the same directory copies nothing', 'music', []],
  ['another directory copies everything', 'other', ['Gig.pak']],
])('after a reload, picking %s', async (_title, id, expected) => {
  const app = await startOfflineApp();
  installKeepFolder(app);
  await importBytes(app, BEAT_PAK);
  await app.reload();
  const fileNames = installKeepFolder(app, { id });
  await app.run(pickKeepFolder());
  expect(fileNames).toEqual(expected);
});

test('a copy waits until write permission is renewed', async () => {
  const app = await startOfflineApp();
  const fileNames = installKeepFolder(app, { allowed: false });
  await importBytes(app, BEAT_PAK);
  expect(fileNames).toEqual([]);
  await app.run(allowAndCopyBackups());
  expect(fileNames).toEqual(['Gig.pak']);
});

test('a failed copy is reported, and the backup stays listed as uncopied', async () => {
  const app = await startOfflineApp();
  installKeepFolder(app);
  app.services.documents.keepFolder.create = () =>
    Promise.reject(new AppError('storage', 'Gone.'));
  await importBytes(app, BEAT_PAK);
  expect(app.state.toast.shown.message).toMatch('No copy was saved');
  expect(selectUncopiedBackups(app.state)).toHaveLength(1);
});
