import {
  resumeBackup,
  selectLastFullBackup,
} from '../../../src/state/backups/backUp';
import { answerBackupOffer } from '../../../src/state/backups/backupOffer';
import { selectBackups } from '../../../src/state/backups/slice';
import { commitProject } from '../../../src/state/projects/committing';
import { contentPath } from '../../../src/storage/ContentStore';
import { loadBackup } from '../../../src/workflows/backups/loadBackup';
import {
  connectApp,
  interruptAtStep,
  runBackup,
} from '../../support/backups/apps';
import { KICK, SNARE } from '../../support/backups/music';
import { noiseSound } from '../../support/backups/sounds';
import { note } from '../../support/projects/builders';
import { add } from '../commit/scenario';

const TAKE = [{ pad: 3, tick: 24 }];

async function createInterruptedBackup() {
  const app = await connectApp();
  interruptAtStep(app, 'Sound 3 of 4', () => app.cable.unplug(app.sampler));
  const backup = await runBackup(app);
  await app.reload();
  await app.reconnect();
  return { app, backup };
}

function spyOnDownloads(app) {
  const spy = jest.spyOn(app.context.soundCache, 'download');
  return () => spy.mock.calls.map(([, slot]) => slot);
}

describe('a backup', () => {
  test('includes a take that the unit has not saved', async () => {
    const app = await connectApp();
    app.sampler.record('C', 1, TAKE);
    const { contents } = await loadBackup(
      app.context,
      (await runBackup(app)).id,
    );
    expect(contents.projects[1].patterns.C01.events).toMatchObject(TAKE);
  });

  test('of a project holds only the sounds that its pads use', async () => {
    const app = await connectApp();
    const { id } = await runBackup(app, { kind: 'project', number: 1 });
    const { contents } = await loadBackup(app.context, id);
    expect(Object.keys(contents.sounds)).toEqual(['1', '100', '400']);
  });

  test('downloads only the sounds that changed', async () => {
    const app = await connectApp();
    await runBackup(app);
    app.sampler.setSound(7, noiseSound(9));
    app.sampler.setSound(8, KICK);
    const getDownloads = spyOnDownloads(app);
    await runBackup(app);
    expect(getDownloads()).toEqual([7]);
  });

  test('replaces a cached sound whose file is corrupt', async () => {
    const app = await connectApp();
    const { sounds } = await loadBackup(app.context, (await runBackup(app)).id);
    await app.storage.files.write(contentPath(sounds[1].content), SNARE.pcm);
    await runBackup(app);
    expect(await app.context.content.get(sounds[1].content)).toEqual(KICK.pcm);
  });

  test('that cannot be stored is reported as a failure', async () => {
    const app = await connectApp();
    interruptAtStep(app, 'Sound 4 of 4', () => app.storage.setDiskFull(true));
    await runBackup(app);
    expect(app.state.toast.shown.tone).toBe('bad');
    expect(selectLastFullBackup(app.state, null)).toBeNull();
  });
});

describe('an unreadable sound', () => {
  test('is listed as absent, and the other sounds are stored', async () => {
    const app = await connectApp();
    app.sampler.faults.unreadableSlot = 7;
    const { record } = await loadBackup(app.context, (await runBackup(app)).id);
    expect(record.absentSounds).toEqual([
      { slot: 7, name: 'voice', reason: 'unreadable' },
    ]);
    expect(record.sounds.map(({ slot }) => slot)).toEqual([1, 100, 400]);
    expect(app.state.toast.shown.message).toMatch('incomplete');
  });

  test('is added by a retry', async () => {
    const app = await connectApp();
    app.sampler.faults.unreadableSlot = 7;
    const { id } = await runBackup(app);
    app.sampler.faults.clear();
    await app.run(resumeBackup(id));
    expect(selectLastFullBackup(app.state, null).id).toBe(id);
  });
});

describe('an interrupted backup', () => {
  test('is still incomplete after a reload', async () => {
    const { app } = await createInterruptedBackup();
    expect(selectBackups(app.state)).toMatchObject([
      { soundCount: 2, pendingCount: 2 },
    ]);
  });

  test('resumes with the remaining sounds', async () => {
    const { app, backup } = await createInterruptedBackup();
    const getDownloads = spyOnDownloads(app);
    await app.run(resumeBackup(backup.id));
    expect(getDownloads()).toEqual([100, 400]);
    expect(selectBackups(app.state)).toMatchObject([
      { id: backup.id, soundCount: 4, pendingCount: 0 },
    ]);
  });

  test('is kept if it holds a sound that was deleted from the unit since', async () => {
    const { app, backup } = await createInterruptedBackup();
    app.sampler.deleteSound(1);
    await app.run(resumeBackup(backup.id));
    expect(selectBackups(app.state)).toHaveLength(2);
    expect((await loadBackup(app.context, backup.id)).sounds[1]).toBeDefined();
  });

  test('keeps the sound that was in flight when Cancel was pressed', async () => {
    const app = await connectApp();
    interruptAtStep(app, 'Sound 2 of 4', job =>
      app.context.jobs.cancel(job.id),
    );
    expect(await runBackup(app)).toMatchObject({
      soundCount: 2,
      pendingCount: 2,
    });
  });
});

describe('the offer before the first write', () => {
  async function commitAndAnswer(answer, prepare = () => {}) {
    const app = await connectApp();
    app.skipsBackupOffer = false;
    prepare(app);
    await app.stage(add(note({ tick: 24 }), 'C01'));
    const commit = app.running.store.dispatch(commitProject(app.record.home));
    await app.run(answerBackupOffer(answer));
    await app.clock.run(commit);
    return app;
  }

  test('backs up the unit as it was, then writes', async () => {
    const app = await commitAndAnswer('backUp');
    const { contents } = await loadBackup(
      app.context,
      selectBackups(app.state)[0].id,
    );
    expect(contents.projects[1].patterns.C01.events).toEqual([]);
    expect(app.sampler.storedNotes(1, 'C', 1)).toHaveLength(1);
  });

  test('writes nothing if it is dismissed', async () => {
    const app = await commitAndAnswer('cancel');
    expect(app.sampler.counters.writePages).toBe(0);
  });

  test('writes nothing if the accepted backup is incomplete', async () => {
    const app = await commitAndAnswer('backUp', ({ sampler }) => {
      sampler.faults.unreadableSlot = 7;
    });
    expect(app.sampler.counters.writePages).toBe(0);
  });

  test('is not repeated after a skip and a reload', async () => {
    const app = await commitAndAnswer('skip');
    await app.settle();
    await app.reload();
    await app.stage(add(note({ tick: 48 }), 'C01'));
    await app.commit();
    expect(app.sampler.storedNotes(1, 'C', 1)).toHaveLength(2);
  });
});
