import { addMonths } from 'date-fns/addMonths';
import { demoContents } from '../../../dev/demo/demoContents';
import { planSetTempo } from '../../../src/music/arrange/sceneSettingEdits';
import { NOTHING_KEPT } from '../../../src/music/keptByApp';
import { slotsUsed } from '../../../src/music/pads';
import {
  deleteProject,
  startNewProject,
} from '../../../src/state/localProjects/thunks';
import { fetchProjectSounds } from '../../../src/state/projects/offlineSounds';
import { chooseProject } from '../../../src/state/projects/reading';
import { enableSync } from '../../../src/state/sync';
import { storageError } from '../../../src/text/storageErrors';
import { adoptReading } from '../../../src/workflows/unit/adoptReading';
import { requireUnit } from '../../../src/workflows/unit/connectedUnit';
import { TestApp } from '../../support/app/TestApp';
import { archiveOf, projectWith } from '../../support/projects/builders';
import {
  postdateProject,
  startInstall,
  startTwoInstalls,
  syncInstalls,
} from '../../support/sync/installs';

function stageTempo(app: TestApp, tempo: number) {
  return app.stage(project => planSetTempo(project, tempo));
}

function findConflictCopy(app: TestApp) {
  return app.context.drafts
    .views()
    .find(({ record }) => record.name.endsWith('(backup copy)'))!;
}

afterEach(() => jest.restoreAllMocks());

describe('an app-only project', () => {
  async function startWithSharedProject() {
    const { phone, tablet } = await startTwoInstalls();
    await phone.run(startNewProject('Night bus', 'ep133'));
    await stageTempo(phone, 100);
    await syncInstalls(phone, tablet);
    await tablet.run(chooseProject(phone.record));
    return { phone, tablet };
  }

  test('arrives with its staged edits', async () => {
    const { phone, tablet } = await startWithSharedProject();
    expect(tablet.record).toEqual(phone.record);
    expect(tablet.draft.staged.tempo).toBe(100);
  });

  test('is deleted on every install', async () => {
    const { phone, tablet } = await startWithSharedProject();
    await phone.run(deleteProject(phone.record.id));
    await syncInstalls(phone, tablet);
    expect(tablet.context.drafts.views()).toEqual([]);
  });

  test('keeps the staged edits of both sides of a conflict across a restart', async () => {
    const { phone, tablet } = await startWithSharedProject();
    await stageTempo(tablet, 90);
    await stageTempo(phone, 140);
    await postdateProject(phone);
    await syncInstalls(phone, tablet);
    await tablet.reload();
    expect(tablet.draft.staged.tempo).toBe(140);

    await tablet.run(chooseProject(findConflictCopy(tablet).record));
    expect(tablet.draft.staged.tempo).toBe(90);
  });

  test('gets a conflict copy that the drive delivers a month late', async () => {
    const { phone, tablet } = await startWithSharedProject();
    await stageTempo(phone, 90);
    await syncInstalls(phone);
    await stageTempo(tablet, 140);
    await postdateProject(tablet);
    const push = jest.spyOn(tablet.syncStore, 'push');
    push.mockImplementationOnce(async (_records, cursor) => cursor!);
    await syncInstalls(tablet);
    const [lateRecords] = push.mock.calls[0];

    await stageTempo(phone, 80);
    await postdateProject(phone, 2);
    await syncInstalls(phone);
    const nextMonth = addMonths(Date.now(), 1).getTime();
    jest.spyOn(Date, 'now').mockReturnValue(nextMonth);
    await phone.reload();
    await tablet.syncStore.push(lateRecords);
    await syncInstalls(phone);

    const { record } = findConflictCopy(tablet);
    expect(phone.context.drafts.record(record.id)).toEqual(record);
  });

  test('is applied again after its save failed and the app restarted', async () => {
    const { phone, tablet } = await startWithSharedProject();
    await stageTempo(phone, 140);
    await tablet.context.jobs.run('bounce', 'Bouncing', () =>
      syncInstalls(phone, tablet),
    );
    jest
      .spyOn(tablet.context.records, 'write')
      .mockRejectedValueOnce(storageError('full'));
    await syncInstalls(tablet, tablet);
    await tablet.reload();
    expect(tablet.draft.staged.tempo).toBe(140);
  });

  test('changes only after a running job has ended', async () => {
    const { phone, tablet } = await startWithSharedProject();
    await stageTempo(phone, 140);
    await tablet.context.jobs.run('bounce', 'Bouncing', () =>
      syncInstalls(phone, tablet),
    );
    expect(tablet.draft.staged.tempo).toBe(100);

    await syncInstalls(tablet);
    expect(tablet.draft.staged.tempo).toBe(140);
  });
});

describe('a project of a unit', () => {
  /** Only `desktop` has the unit. */
  async function startWithSharedProject() {
    const desktop = await TestApp.connected({
      contents: demoContents('ep133'),
    });
    await desktop.run(enableSync());
    await stageTempo(desktop, 100);
    await syncInstalls(desktop);
    const phone = await startInstall(desktop.syncStore);
    await phone.run(chooseProject(desktop.record));
    return { desktop, phone };
  }

  function addPendingWrite({ context, record }: TestApp) {
    const pending = {
      intended: record.content,
      replaced: record.content,
      editIds: [],
      kept: NOTHING_KEPT,
    };
    return context.drafts.saveRecord(record.id, { pending });
  }

  test('is not pushed until it is edited', async () => {
    const { desktop, phone } = await startWithSharedProject();
    expect(desktop.context.drafts.views().length).toBeGreaterThan(1);
    expect(phone.context.drafts.views()).toHaveLength(1);
  });

  test('stages incoming edits without writing to the unit', async () => {
    const { desktop, phone } = await startWithSharedProject();
    const originalBytes = desktop.sampler.projectBytes(1).slice();
    await stageTempo(phone, 140);
    await syncInstalls(phone, desktop);
    await desktop.settle();
    expect(desktop.draft.staged.tempo).toBe(140);
    expect(Buffer.compare(desktop.sampler.projectBytes(1), originalBytes)).toBe(
      0,
    );
  });

  test('shows a commit on the other install', async () => {
    const { desktop, phone } = await startWithSharedProject();
    await stageTempo(phone, 140);
    await syncInstalls(phone, desktop);
    await desktop.commit();
    await syncInstalls(desktop, phone);
    expect(phone.draft).toMatchObject({ stored: { tempo: 140 }, edits: [] });
  });

  test('shows a commit on an install whose clock is ahead', async () => {
    const { desktop, phone } = await startWithSharedProject();
    await postdateProject(phone);
    await desktop.commit();
    await syncInstalls(desktop, phone);
    expect(phone.draft).toMatchObject({ stored: { tempo: 100 }, edits: [] });
  });

  test('stages incoming edits on a later read, without a conflict', async () => {
    const { desktop, phone } = await startWithSharedProject();
    await stageTempo(phone, 140);
    const { serial, number } = desktop.record.home!;
    const archive = archiveOf(
      projectWith({ tempo: desktop.draft.stored.tempo }),
    );
    await adoptReading(
      desktop.context,
      requireUnit(desktop.context.link, serial),
      number,
      archive,
    );
    const { content } = desktop.record;
    await desktop.clock.run(desktop.context.link.disconnect());
    await syncInstalls(desktop, phone, desktop);
    expect(desktop.record.content).toBe(content);
    expect(desktop.draft.staged.tempo).toBe(140);
    expect(findConflictCopy(desktop)).toBeUndefined();
  });

  test('gets no copy when concurrent versions differ only in cached sounds', async () => {
    const { desktop, phone } = await startWithSharedProject();
    await desktop.run(fetchProjectSounds(desktop.record.id));
    await stageTempo(desktop, 140);
    await stageTempo(phone, 140);
    await syncInstalls(desktop, phone);
    expect(findConflictCopy(phone)).toBeUndefined();
  });

  test('gets no copy of a commit that is concurrent with a later edit', async () => {
    const { desktop, phone } = await startWithSharedProject();
    await desktop.commit();
    await stageTempo(phone, 140);
    await syncInstalls(desktop, phone, desktop);
    expect(findConflictCopy(desktop)).toBeUndefined();
  });

  test('plays the sounds that the editing install has fetched', async () => {
    const { desktop, phone } = await startWithSharedProject();
    await desktop.run(fetchProjectSounds(desktop.record.id));
    await stageTempo(desktop, 140);
    await syncInstalls(desktop, phone);
    await phone.reload();
    const slots = slotsUsed(phone.draft.staged);
    const sounds = await phone.context.projectSounds.load(phone.record, slots);
    expect(new Set(sounds.keys())).toEqual(new Set(slots));
  });

  test('is not pushed while it has a pending write', async () => {
    const { desktop, phone } = await startWithSharedProject();
    await stageTempo(desktop, 140);
    await addPendingWrite(desktop);
    await syncInstalls(desktop, phone);
    expect(phone.draft.staged.tempo).toBe(100);
  });

  test('is not replaced while it has a pending write', async () => {
    const { desktop, phone } = await startWithSharedProject();
    await addPendingWrite(desktop);
    await stageTempo(phone, 140);
    await syncInstalls(phone, desktop);
    expect(desktop.draft.staged.tempo).toBe(100);
  });

  test('has an app-only conflict copy with the cached sounds', async () => {
    const { desktop, phone } = await startWithSharedProject();
    await desktop.run(fetchProjectSounds(desktop.record.id));
    await stageTempo(desktop, 90);
    await stageTempo(phone, 140);
    await postdateProject(phone);
    await syncInstalls(desktop, phone);
    const { record, draft } = findConflictCopy(phone);
    expect(record).toMatchObject({
      home: null,
      name: 'Project 1 (backup copy)',
    });
    expect(record.sounds).not.toEqual([]);
    expect(draft?.staged.tempo).toBe(90);
  });
});
