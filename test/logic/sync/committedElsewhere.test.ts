import {
  planClearScene,
  planDuplicateScene,
  planLabelScene,
  planNewScene,
} from '../../../src/music/arrange/sceneEdits';
import { planAddAllScenes } from '../../../src/music/arrange/songEdits';
import { applyEdit } from '../../../src/music/edits/applyEdit';
import { inTickOrder } from '../../../src/music/edits/eventLists';
import type { Note, Project } from '../../../src/music/project';
import type { EditPlan } from '../../../src/state/projects/planning';
import { chooseProject, refresh } from '../../../src/state/projects/reading';
import { choiceOfHome } from '../../../src/state/projects/slice';
import {
  discard,
  keepMine,
  redo,
  undo,
} from '../../../src/state/projects/staging';
import type { PatternId } from '../../../src/types/ids';
import type { TestApp } from '../../support/app/TestApp';
import type { FakeUnitOptions } from '../../support/fakeUnit';
import { archiveOf, note } from '../../support/projects/builders';
import { startInstall } from '../../support/sync/installs';
import {
  add,
  addToSong,
  appWithBeat,
  BEAT,
  doubleBass,
  KICK,
  move,
  projectOnUnit,
  setTempo,
  SNARE,
} from '../commit/scenario';
import { startWithSharedEdits, syncOnce } from './scenario';

const HAT = note({ tick: 24, pad: 4 });
const CLAP = note({ tick: 288, pad: 5 });
const QUIET_HAT = { ...HAT, velocity: 30 };

function addNotes(...notes: Note[]): Partial<Project> {
  const pattern = BEAT.patterns.A01!;
  const events = inTickOrder([...pattern.events, ...notes]);
  return { patterns: { ...BEAT.patterns, A01: { ...pattern, events } } };
}

/** `desktop` has committed `plans`, and `phone` has read the unit since without syncing. */
async function startAfterCommit(plans: EditPlan[], options?: FakeUnitOptions) {
  const installs = await startWithSharedEdits(plans, options);
  await installs.desktop.commit();
  await installs.moveUnitTo(installs.phone);
  return installs;
}

function listAppOnlyProjects(app: TestApp) {
  return app.context.drafts.views().filter(({ record }) => !record.home);
}

describe('an install that has not synced', () => {
  test('clears the committed edits when it reads the unit', async () => {
    const { phone } = await startAfterCommit([add(HAT), doubleBass]);
    expect(phone.draft.edits).toEqual([]);
  });

  test('clears them on Refresh after a take into the same pattern', async () => {
    const app = await appWithBeat();
    await app.stage(doubleBass);
    app.sampler.setProject(1, archiveOf(app.draft.staged));
    app.sampler.record('B', 1, [{ tick: 500, pad: 4 }]);
    await app.run(refresh(app.record.home!));
    expect(app.draft.edits).toEqual([]);
  });

  test('does not apply them again inside Commit', async () => {
    const app = await appWithBeat();
    await app.stage(move(SNARE, 120));
    await app.stage(add({ ...SNARE, velocity: 40 }));
    await app.stage(doubleBass);
    const committedBytes = archiveOf(app.draft.staged);
    app.sampler.setProject(1, committedBytes);
    const expectedProject = projectOnUnit(app);
    await app.commit();
    expect(app.record.notWritten).toBeNull();
    expect(projectOnUnit(app)).toEqual(expectedProject);
  });

  test('keeps a later edit of its own staged', async () => {
    const { desktop, phone, moveUnitTo } = await startWithSharedEdits([
      add(HAT),
    ]);
    await phone.stage(move(HAT, 48));
    const [, laterEdit] = phone.draft.edits;
    await desktop.commit();
    await moveUnitTo(phone);
    expect(phone.draft.edits).toEqual([laterEdit]);
  });

  test('keeps the scene name of a cleared edit', async () => {
    const label = { name: 'Hook', colour: 3 };
    const { phone } = await startAfterCommit([
      project => planLabelScene(project, 2, label),
      addToSong(2),
    ]);
    expect(phone.draft).toMatchObject({
      edits: [],
      stored: { sceneLabels: { 2: label } },
    });
  });

  test('keeps a song edit staged if the unit stores no song', async () => {
    const contents = {
      projects: { 1: archiveOf({ ...BEAT, song: null }, 'ep1320') },
      sounds: {},
    };
    const { phone } = await startAfterCommit([planAddAllScenes, add(HAT)], {
      model: 'ep1320',
      contents,
    });
    expect(phone.draft.edits).toHaveLength(1);
    expect(phone.draft.staged.song).toEqual([1, 2]);
  });
});

describe('a committed edit whose result has changed since', () => {
  /** `phone` still has `plans` staged, and has read a unit that differs from `BEAT` by `changes`. */
  async function startAfterChange(
    plans: EditPlan[],
    changes: Partial<Project>,
  ) {
    const installs = await startWithSharedEdits(plans);
    await installs.desktop.commit();
    installs.sampler.setProject(1, archiveOf({ ...BEAT, ...changes }));
    await installs.moveUnitTo(installs.phone);
    return installs;
  }

  test.each<[string, EditPlan[], Partial<Project>]>([
    ['a tempo that was changed', [setTempo(140)], { tempo: 90 }],
    ['a note that was made quieter', [add(HAT)], addNotes(QUIET_HAT)],
    [
      'an erased note before a written edit',
      [add(HAT), setTempo(140)],
      { tempo: 140 },
    ],
    [
      'an erased note before a written note',
      [add(HAT), add(CLAP)],
      addNotes(CLAP),
    ],
    [
      'a moved note after a written edit',
      [setTempo(140), add(HAT)],
      { tempo: 140, ...addNotes({ ...HAT, tick: 48 }) },
    ],
    [
      'a song position with a new one before it',
      [addToSong(2)],
      { song: [2, 1, 2] },
    ],
  ])('is a conflict at Commit for %s', async (_name, plans, changes) => {
    const { phone, sampler } = await startAfterChange(plans, changes);
    const expectedFiles = sampler.projectFiles(1);
    await phone.commit();
    expect(phone.record.notWritten).toMatchObject({ code: 'conflict' });
    expect(sampler.projectFiles(1)).toEqual(expectedFiles);
  });

  test('stays staged if the unit is back in its state before the commit', async () => {
    const { phone } = await startAfterChange([add(HAT)], {});
    expect(phone.draft).toMatchObject({
      edits: [expect.anything()],
      conflicts: [],
    });
  });

  test('is removed by the next sync even if the unit shows no trace of it', async () => {
    const { desktop, phone } = await startAfterChange([add(HAT)], {});
    await syncOnce(desktop, phone);
    expect(phone.draft.edits).toEqual([]);
    expect(phone.draft.staged.patterns.A01!.events).not.toContainEqual(HAT);
  });

  test('is still a conflict after a reload', async () => {
    const { phone } = await startAfterChange([add(HAT)], addNotes(QUIET_HAT));
    await phone.reload();
    expect(phone.draft.conflicts).toHaveLength(1);
  });

  test('is written again if the user keeps it', async () => {
    const { desktop, phone } = await startAfterChange(
      [add(HAT), setTempo(140)],
      { tempo: 140 },
    );
    await phone.run(keepMine(phone.draft.conflicts[0].id));
    await phone.commit();
    expect(projectOnUnit(desktop).patterns.A01!.events).toContainEqual(HAT);
  });

  test('is removed by the next sync, without a conflict copy', async () => {
    const { desktop, phone } = await startAfterChange(
      [add(HAT)],
      addNotes(QUIET_HAT),
    );
    await syncOnce(phone, desktop, phone);
    expect(phone.draft.edits).toEqual([]);
    expect(listAppOnlyProjects(phone)).toEqual([]);
  });

  test('is a conflict on an install that gets it back by sync', async () => {
    const { desktop, phone } = await startAfterChange(
      [add(HAT)],
      addNotes(QUIET_HAT),
    );
    await phone.stage(setTempo(140));
    await syncOnce(phone);
    const { drafts } = (await startInstall(desktop.syncStore)).context;
    expect(drafts.current(phone.record.id).draft.conflicts).toHaveLength(1);
  });
});

describe('an edit that the unit matches by chance', () => {
  test.each<[string, EditPlan[], Partial<Project>]>([
    ['the same tempo', [add(HAT), setTempo(140)], { tempo: 140 }],
    ['a take on the same step', [add(HAT)], addNotes(QUIET_HAT)],
    ['the same note', [add(HAT), add(CLAP)], addNotes(CLAP)],
  ])(
    'blocks no Commit of a never-synced project after %s',
    async (_name, plans, changes) => {
      const app = await appWithBeat();
      for (const plan of plans) {
        await app.stage(plan);
      }
      app.sampler.setProject(1, archiveOf({ ...BEAT, ...changes }));
      await app.commit();
      expect(app.record.notWritten).toBeNull();
      expect(projectOnUnit(app).patterns.A01!.events).toContainEqual(HAT);
    },
  );

  test.each<[string, EditPlan, PatternId]>([
    ['a new scene', planNewScene, 'A02'],
    [
      'a duplicate',
      project => planDuplicateScene(project, 2, 'independent'),
      'A02',
    ],
    ['a cleared scene', project => planClearScene(project, 1), 'B01'],
  ])(
    'is a conflict if %s has other notes there',
    async (_name, plan, pattern) => {
      const app = await appWithBeat();
      await app.stage(plan);
      const { staged } = app.draft;
      const recorded = applyEdit(staged, add(CLAP, pattern)(staged))!;
      app.sampler.setProject(1, archiveOf(recorded));
      await app.stage(add(HAT, pattern));
      await app.commit();
      expect(projectOnUnit(app).patterns[pattern]).toEqual(
        recorded.patterns[pattern],
      );
      expect(app.record.notWritten).toMatchObject({ code: 'conflict' });
    },
  );

  test('survives a reading from before the unit was unplugged', async () => {
    const { desktop, phone, sampler, moveUnitTo, unplugUnit } =
      await startWithSharedEdits([add(HAT)]);
    sampler.setProject(1, archiveOf({ ...BEAT, tempo: 140 }));
    await desktop.run(refresh(desktop.record.home!));
    await unplugUnit();
    sampler.setProject(1, archiveOf(BEAT));
    await phone.stage(setTempo(140));
    await syncOnce(phone, desktop);
    await moveUnitTo(desktop);
    expect(desktop.draft.staged.tempo).toBe(140);
  });
});

describe('clearing committed edits', () => {
  test('leaves only the later edits to Undo and Redo', async () => {
    const { desktop, phone, moveUnitTo } = await startWithSharedEdits([
      addToSong(2),
    ]);
    await phone.stage(addToSong(2));
    await desktop.commit();
    await moveUnitTo(phone);
    await phone.run(undo());
    await phone.run(undo());
    expect(phone.draft).toMatchObject({ edits: [], staged: { song: [1, 2] } });

    await phone.run(redo());
    await phone.run(redo());
    expect(phone.draft.staged.song).toEqual([1, 2, 2]);
  });

  test('is no conflict with later work, even after a restart', async () => {
    const { desktop, phone } = await startAfterCommit([add(HAT)]);
    await desktop.stage(add(CLAP));
    await phone.reload();
    await syncOnce(phone, desktop, phone);
    expect(phone.draft.staged.patterns.A01!.events).toContainEqual(CLAP);
    expect(listAppOnlyProjects(phone)).toEqual([]);
  });

  test('does not make an older edit win against a newer one', async () => {
    const { desktop, phone, moveUnitTo } = await startWithSharedEdits([
      add(HAT),
    ]);
    await phone.stage(setTempo(80));
    await desktop.commit();
    await desktop.stage(setTempo(140));
    await moveUnitTo(phone);
    await syncOnce(phone, desktop);
    expect(desktop.draft.staged.tempo).toBe(140);
  });

  test('does not hide the next edit from sync', async () => {
    const { desktop, phone } = await startAfterCommit([add(HAT)]);
    await phone.stage(add(CLAP));
    await syncOnce(phone, desktop);
    expect(desktop.draft.staged.patterns.A01!.events).toContainEqual(CLAP);
  });

  test('does not hide a Discard of the remaining edits from sync', async () => {
    const { desktop, phone, sampler } = await startWithSharedEdits([
      setTempo(100),
      add(HAT),
    ]);
    sampler.setProject(1, archiveOf({ ...BEAT, tempo: 100 }));
    await desktop.run(refresh(desktop.record.home!));
    await desktop.run(discard());
    await syncOnce(desktop, phone);
    expect(phone.draft.edits).toEqual([]);
  });
});

describe('an incoming version that still has the committed edits', () => {
  async function startWithConcurrentEdit() {
    const installs = await startWithSharedEdits([doubleBass, move(KICK, 12)]);
    await installs.desktop.commit();
    await installs.phone.stage(setTempo(140));
    return installs;
  }

  test('stages only its new edit while the unit is connected', async () => {
    const { desktop, phone } = await startWithConcurrentEdit();
    await syncOnce(desktop, phone, desktop);
    expect(desktop.draft.edits).toMatchObject([{ title: 'Set the tempo' }]);
  });

  test('stages only its new edit once an unplugged unit is read again', async () => {
    const { desktop, phone, moveUnitTo, unplugUnit } =
      await startWithConcurrentEdit();
    await unplugUnit();
    await syncOnce(desktop, phone, desktop);
    await moveUnitTo(desktop);
    expect(desktop.draft.edits).toMatchObject([{ title: 'Set the tempo' }]);
  });

  test('is not published again without them', async () => {
    const { desktop, phone } = await startWithConcurrentEdit();
    await syncOnce(desktop, phone, desktop);
    const pushContent = jest.spyOn(desktop.syncStore, 'pushContent');
    await syncOnce(desktop);
    expect(pushContent).not.toHaveBeenCalled();
  });
});

describe('an incoming edit that only a stale archive holds', () => {
  /** `phone` has read a tempo set on the unit, and staged the tempo that `desktop` last read. */
  async function startWithRevertingEdit() {
    const installs = await startWithSharedEdits([add(HAT)]);
    const { phone, sampler, moveUnitTo } = installs;
    sampler.setProject(1, archiveOf({ ...BEAT, tempo: 140 }));
    await moveUnitTo(phone);
    await phone.stage(setTempo(BEAT.tempo));
    await syncOnce(phone);
    return installs;
  }

  test('stays staged without the unit', async () => {
    const { desktop } = await startWithRevertingEdit();
    await syncOnce(desktop);
    expect(desktop.draft.edits).toHaveLength(2);
  });

  test('stays staged if the unit is connected but not read yet', async () => {
    const { desktop, moveUnitTo } = await startWithRevertingEdit();
    const { id, home } = desktop.record;
    await desktop.run(chooseProject(choiceOfHome({ ...home!, number: 2 })));
    desktop.context.prefetchGate.pauseReads();
    await moveUnitTo(desktop);
    await syncOnce(desktop);
    const { draft } = desktop.context.drafts.current(id);
    expect(draft.stored.tempo).toBe(140);
    expect(draft.edits).toHaveLength(2);
  });
});
