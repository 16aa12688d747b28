import { planAddAllScenes } from '../../../src/music/arrange/songEdits';
import { NOTHING_KEPT, withKept } from '../../../src/music/keptByApp';
import { restoreVersion } from '../../../src/state/projects/earlierVersions';
import { listEarlierVersions } from '../../../src/workflows/projects/earlierVersions';
import { TestApp } from '../../support/app/TestApp';
import {
  continueLatestRestore,
  runRestore,
  storeSource,
} from '../../support/backups/apps';
import { BEAT } from '../../support/backups/music';
import { note, oldFormArchive } from '../../support/projects/builders';
import { add, appWithBeat } from '../commit/scenario';

const SONG = [1, 2, 3];

function connectUnitWithoutSongs() {
  return TestApp.connected({
    model: 'ep1320',
    contents: { projects: { 1: oldFormArchive() }, sounds: {} },
  });
}

async function commitSong(app: TestApp) {
  await app.stage(planAddAllScenes);
  await app.commit();
}

test('restoring a backup file of the same project preserves the app-only song', async () => {
  const app = await connectUnitWithoutSongs();
  await commitSong(app);
  const content = await app.context.content.put(app.sampler.projectBytes(1));
  const source = {
    title: 'Imported',
    model: 'ep1320',
    projects: [{ number: 1, content }],
    sounds: [],
  };

  await runRestore(app, source, { kind: 'everything' });

  expect(app.draft.stored.song).toEqual(SONG);
});

test('an earlier version with the same archive stores the app-only song that it replaces', async () => {
  const app = await connectUnitWithoutSongs();
  await app.stage(add(note({ tick: 24 })));
  await app.commit();
  const [version] = await listEarlierVersions(app.context);
  await app.run(restoreVersion(version));
  await commitSong(app);

  await app.run(restoreVersion(version));

  const versions = await listEarlierVersions(app.context);
  expect(versions.map(({ kept }) => kept.song)).toContainEqual(SONG);
});

describe('after an update to an OS with songs', () => {
  const kept = { ...NOTHING_KEPT, song: SONG };

  test('the default song does not hide the app-only song', () => {
    expect(withKept({ ...BEAT, song: [1] }, kept).song).toEqual(SONG);
  });

  test('a song that was made on the unit replaces the app-only song', () => {
    expect(withKept({ ...BEAT, song: [3, 1] }, kept).song).toEqual([3, 1]);
  });

  test('the Undo of a restored project returns the app-only song', async () => {
    const app = await appWithBeat();
    await app.context.drafts.saveRecord(app.record.id, {
      kept: { ...NOTHING_KEPT, song: [2, 1] },
    });
    await app.reload();
    await runRestore(app, await storeSource(app), { kind: 'project', from: 1 });

    await continueLatestRestore(app, 'revert');

    expect(app.draft.stored.song).toEqual([2, 1]);
  });
});
