import { restoreVersion } from '../../../src/state/projects/earlierVersions';
import { undoFromToast } from '../../../src/state/toast';
import { listEarlierVersions } from '../../../src/workflows/projects/earlierVersions';
import { TestApp } from '../../support/app/TestApp';
import { note } from '../../support/projects/builders';
import { rawArchive, rawScenes } from '../../support/projects/rawArchives';
import { add, appWithBeat, projectOnUnit } from '../commit/scenario';

async function commitOneEdit(app: TestApp) {
  const originalFiles = app.sampler.projectFiles(1);
  await app.stage(add(note({ tick: 120 })));
  await app.commit();
  const [version] = await app.clock.run(listEarlierVersions(app.context));
  return { app, version, originalFiles };
}

test('bringing a version back restores every member', async () => {
  const { app, version, originalFiles } = await commitOneEdit(
    await appWithBeat(),
  );
  await app.run(restoreVersion(version));

  expect(app.sampler.projectFiles(1)).toMatchObject(originalFiles);
});

test('Undo returns what was replaced, including a take that the app had not read', async () => {
  const { app, version } = await commitOneEdit(await appWithBeat());
  app.sampler.record('A', 1, [{ tick: 200, pad: 3 }]);
  await app.run(restoreVersion(version));
  await app.run(undoFromToast());

  expect(app.sampler.storedNotes(1, 'A', 1).map(({ tick }) => tick)).toEqual([
    0, 96, 120, 200,
  ]);
});

test('bringing a version back offers a first backup', async () => {
  const { app, version } = await commitOneEdit(await appWithBeat());
  await app.context.units.update(version.home.serial, { backupOffered: false });
  app.skipsBackupOffer = false;
  app.running.store.dispatch(restoreVersion(version));

  expect(app.state.backupOffer.isOpen).toBe(true);
});

test('staged edits stay staged and are not written', async () => {
  const { app, version } = await commitOneEdit(await appWithBeat());
  await app.stage(add(note({ tick: 240 })));
  await app.run(restoreVersion(version));

  expect(app.draft.edits).toHaveLength(1);
  expect(app.sampler.storedNotes(1, 'A', 1).map(({ tick }) => tick)).toEqual([
    0, 96,
  ]);
});

test('a version is not written to another unit', async () => {
  const { app, version } = await commitOneEdit(await appWithBeat());
  const bytes = app.sampler.projectBytes(1);
  await app.run(
    restoreVersion({ ...version, home: { serial: 'OTHER', number: 1 } }),
  );

  expect(app.state.toast.shown?.message).toMatch(/belongs to another unit/);
  expect(app.sampler.projectBytes(1)).toEqual(bytes);
});

test('a version whose scene lacks a pattern is completed before it is written', async () => {
  const projects = {
    1: rawArchive({ scenes: rawScenes([[1, 0, 1, 1, 4, 4]]) }),
  };
  const { app, version } = await commitOneEdit(
    await TestApp.connected({ contents: { projects, sounds: {} } }),
  );
  await app.run(restoreVersion(version));

  expect(app.sampler.storedNotes(1, 'A', 1)).toEqual([]);
  expect(projectOnUnit(app).scenes[0].patterns.B).toBe(1);
});
