import { differingMembers } from '../../../src/formats/project/compareArchives';
import { changeArrangement } from '../../../src/music/edits/changes';
import { cancelJob } from '../../../src/state/jobs';
import { commitProject } from '../../../src/state/projects/committing';
import { selectCanUndo } from '../../../src/state/projects/history';
import { refresh } from '../../../src/state/projects/reading';
import {
  discard,
  drop,
  keepMine,
  undo,
} from '../../../src/state/projects/staging';
import { earlierVersionStore } from '../../../src/storage/EarlierVersionStore';
import { MODELS } from '../../../src/types/ids';
import type { TestApp } from '../../support/app/TestApp';
import { fakeUnit } from '../../support/fakeUnit';
import { archiveOf, note } from '../../support/projects/builders';
import {
  add,
  addToSong,
  appWithBeat,
  BEAT,
  KICK,
  move,
  plan,
  projectOnUnit,
  SNARE,
} from './scenario';

const ticksOnUnit = (app: TestApp) =>
  app.sampler.storedNotes(1, 'A', 1).map(({ tick }) => tick);

async function commitUntil(app: TestApp, reached: () => boolean) {
  const finished = app.running.store.dispatch(commitProject(app.record.home!));
  while (!reached()) {
    await app.clock.advance(2);
  }
  return () => app.clock.run(finished);
}

const commitUntilWriting = (app: TestApp) =>
  commitUntil(app, () => app.sampler.counters.writePages > 2);

test.each(MODELS)(
  'a commit to an %s changes one pattern, keeps the old version and reopens the project',
  async model => {
    const app = await appWithBeat({ model });
    const before = app.sampler.projectBytes(1);
    await app.stage(move(SNARE, 120));
    expect(app.sampler.projectBytes(1)).toEqual(before);

    await app.commit();

    expect(ticksOnUnit(app)).toEqual([0, 120]);
    expect(differingMembers(before, app.sampler.projectBytes(1))).toEqual([
      'patterns/a01',
    ]);
    expect(app.sampler.openProject).toBe(1);
    expect(app.sampler.crashes).toEqual([]);
    expect(app.draft.edits).toEqual([]);
    expect(selectCanUndo(app.state)).toBe(false);
    const [version] = await earlierVersionStore(app.context.records).all();
    expect(await app.context.content.get(version.content)).toEqual(before);
  },
);

test('a take that the unit has not saved yet survives a commit', async () => {
  const app = await appWithBeat();
  await app.stage(move(SNARE, 120));
  app.sampler.record('A', 1, [{ tick: 301, pad: 4 }]);
  await app.commit();
  await app.clock.advance(600_000);
  expect(ticksOnUnit(app)).toEqual([0, 120, 301]);
});

test('Refresh brings in a take and keeps the staged edits on top', async () => {
  const app = await appWithBeat();
  await app.stage(move(SNARE, 120));
  app.sampler.record('A', 1, [{ tick: 301, pad: 4 }]);
  await app.run(refresh(app.record.home!));
  expect(app.draft.staged.patterns.A01!.events.map(({ tick }) => tick)).toEqual(
    [0, 120, 301],
  );
  expect(ticksOnUnit(app)).toEqual([0, 96, 301]);
  expect(app.sampler.openProject).toBe(1);
});

test.each([
  ['mine', keepMine, { ...SNARE, tick: 120 }],
  ["the unit's", drop, { ...SNARE, velocity: 30 }],
])(
  'a true conflict writes nothing until the user keeps %s',
  async (_, choose, snare) => {
    const app = await appWithBeat();
    await app.stage(move(SNARE, 120));
    await app.stage(move(KICK, 24));
    const softened = { bars: 1, events: [KICK, { ...SNARE, velocity: 30 }] };
    app.sampler.setProject(
      1,
      archiveOf({ ...BEAT, patterns: { ...BEAT.patterns, A01: softened } }),
    );

    await app.commit();
    expect(app.record.notWritten?.code).toBe('conflict');
    expect(app.sampler.counters.writePages).toBe(0);
    expect(app.sampler.openProject).toBe(1);
    expect(app.draft.conflicts).toEqual([app.draft.edits[0]]);

    await app.run(choose(app.draft.conflicts[0].id));
    await app.commit();
    expect(projectOnUnit(app).patterns.A01!.events).toEqual([
      { ...KICK, tick: 24 },
      snare,
    ]);
  },
);

test('a different unit gets none of the edits, and the first gets them when it is back', async () => {
  const app = await appWithBeat();
  const { home } = app.record;
  await app.stage(move(SNARE, 120));
  app.cable.unplug(app.sampler);
  await app.commit();
  expect(app.record.notWritten).toEqual({
    code: 'noDevice',
    message: 'Connect a device',
  });

  const contents = app.sampler.snapshot();
  const other = fakeUnit({
    clock: app.clock,
    cable: app.cable,
    serial: 'OTHER001',
    contents,
  }).sampler;
  await app.settle();
  expect(app.record.home?.serial).toBe('OTHER001');
  expect(app.draft.edits).toEqual([]);
  await app.run(commitProject(home!));
  expect(other.counters.writePages + other.counters.projectSwitches).toBe(0);

  app.cable.unplug(other);
  await app.reconnect();
  expect(app.record.notWritten?.code).toBe('otherUnit');
  await app.commit();
  expect(ticksOnUnit(app)).toEqual([0, 120]);
});

test('a write that reads back wrong is not opened, and Retry mends it', async () => {
  const app = await appWithBeat();
  const before = app.sampler.projectBytes(1);
  await app.stage(move(SNARE, 120));
  app.sampler.faults.corruptWrites = true;
  await app.commit();
  expect(app.record.notWritten?.code).toBe('notVerified');
  expect(app.sampler.openProject).not.toBe(1);

  app.sampler.faults.clear();
  await app.commit();
  expect(differingMembers(before, app.sampler.projectBytes(1))).toEqual([
    'patterns/a01',
  ]);
  expect(ticksOnUnit(app)).toEqual([0, 120]);
  expect(app.sampler.openProject).toBe(1);
});

test('the unit is never switched to a project that would crash it', async () => {
  const app = await appWithBeat();
  app.sampler.setProject(9, archiveOf(BEAT, 'ep40'));
  app.sampler.setProject(8, archiveOf(BEAT).slice(0, 3000));
  await app.stage(move(SNARE, 120));
  await app.commit();
  expect(app.sampler.crashes).toEqual([]);
  expect(ticksOnUnit(app)).toEqual([0, 120]);
});

test('with the disk full nothing is written, and the edit is stored with the next one', async () => {
  const app = await appWithBeat();
  app.storage.setDiskFull(true);
  await app.stage(move(SNARE, 120));
  expect(app.state.toast.shown?.tone).toBe('bad');
  await app.commit();
  expect(app.record.notWritten?.code).toBe('storage');
  expect(app.sampler.counters.writePages).toBe(0);

  app.storage.setDiskFull(false);
  await app.stage(move(KICK, 24));
  await app.reload();
  await app.commit();
  expect(ticksOnUnit(app)).toEqual([24, 120]);
});

test('a window closed in mid-write asks for a restart before anything more is written', async () => {
  const app = await appWithBeat({ timing: 'measured' });
  await app.stage(move(SNARE, 120));
  await commitUntilWriting(app);
  await app.reload();
  expect(app.record.notWritten).not.toBeNull();

  await app.commit();
  expect(app.record.notWritten?.code).toBe('needsRestart');
  await app.reconnect();
  await app.commit();
  expect(ticksOnUnit(app)).toEqual([0, 120]);
  expect(app.sampler.openProject).toBe(1);
  expect(app.sampler.crashes).toEqual([]);
});

test('after a cut write, Discard still leaves Retry to put the old project back', async () => {
  const app = await appWithBeat({ timing: 'measured' });
  const before = app.sampler.projectBytes(1);
  await app.stage(move(SNARE, 120));
  const finish = await commitUntilWriting(app);
  app.cable.unplug(app.sampler);
  await finish();
  await app.run(discard());
  await app.reconnect();
  expect(app.record.notWritten).not.toBeNull();
  await app.commit();
  expect(differingMembers(before, app.sampler.projectBytes(1))).toEqual([]);
});

test('an edit made during a commit stays staged', async () => {
  const app = await appWithBeat({ timing: 'measured' });
  await app.stage(addToSong(2));
  const finish = await commitUntilWriting(app);
  await app.stage(add(note({ tick: 200 })));
  await finish();
  expect(ticksOnUnit(app)).toEqual([0, 96]);
  expect(app.draft.edits).toHaveLength(1);
  expect(app.draft.staged.song).toEqual([1, 2]);
});

test('an edit undone during a commit is staged again in reverse', async () => {
  const app = await appWithBeat({ timing: 'measured' });
  await app.stage(move(SNARE, 120));
  const finish = await commitUntilWriting(app);
  await app.run(undo());
  await finish();
  expect(ticksOnUnit(app)).toEqual([0, 120]);
  await app.commit();
  expect(ticksOnUnit(app)).toEqual([0, 96]);
});

test('Cancel before the write leaves all as it was; during it, the commit is finished', async () => {
  const app = await appWithBeat({ timing: 'measured' });
  await app.stage(move(SNARE, 120));
  let finish = await commitUntil(app, () => app.sampler.openProject !== 1);
  await app.run(cancelJob(app.state.jobs[0].id));
  await finish();
  expect([
    ticksOnUnit(app),
    app.sampler.openProject,
    app.record.notWritten,
  ]).toEqual([[0, 96], 1, null]);

  finish = await commitUntilWriting(app);
  await app.run(cancelJob(app.state.jobs[0].id));
  await finish();
  expect([ticksOnUnit(app), app.draft.edits]).toEqual([[0, 120], []]);
  expect(app.services.host.wakeLocks).toBe(0);
});

test('a phone that leaves the app starts no write until it is back', async () => {
  const app = await appWithBeat({ timing: 'measured' });
  await app.stage(move(SNARE, 120));
  app.services.host.setInFront(false);
  const finish = await commitUntil(app, () => app.state.jobs.length > 0);
  await app.settle();
  expect(app.sampler.counters.projectSwitches).toBe(0);

  app.sampler.record('A', 1, [{ tick: 301, pad: 4 }]);
  app.services.host.setInFront(true);
  await finish();
  expect(ticksOnUnit(app)).toEqual([0, 120, 301]);
});

test('scene names are committed without the unit, and outlast a reload and a fresh read', async () => {
  const app = await appWithBeat();
  const sceneLabels = { 2: { name: 'Hook', colour: 3 } };
  await app.stage(plan(project => changeArrangement(project, { sceneLabels })));
  await app.commit();
  expect(app.sampler.counters.projectSwitches).toBe(0);

  await app.stage(move(SNARE, 120));
  await app.commit();
  await app.reload();
  expect(app.draft.stored.sceneLabels).toEqual(sceneLabels);
});
