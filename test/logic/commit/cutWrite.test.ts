import {
  readArchive,
  writeArchive,
} from '../../../src/formats/project/archive';
import { padAt } from '../../../src/music/pads';
import type { TestApp } from '../../support/app/TestApp';
import {
  archiveOf,
  padsWith,
  projectWith,
} from '../../support/projects/builders';
import { createEditedApp, retryCommit, SETTLED, TAKE } from './cutScenario';
import { projectOnUnit } from './scenario';

const KICK_PAD = { group: 'A', pad: 10 } as const;

/** Leaves an unverified write on the unit, without the members in `missingNames`. */
async function createUnverifiedWrite(missingNames: string[]) {
  const app = await createEditedApp();
  // A commit reads the spare project, then the target, then the target again to verify it.
  app.sampler.faults.refuse('openRead', 3);
  app.sampler.faults.refuse('openRead', 4);
  await app.commit();
  expect(app.record.pending).not.toBeNull();
  const removals = new Map(missingNames.map(name => [name, null]));
  const archive = readArchive(app.sampler.projectBytes(1));
  app.sampler.setProject(1, writeArchive(archive, removals));
  app.cable.unplug(app.sampler);
  app.sampler.switchProject(1);
  return app;
}

function changeKickPad(app: TestApp, changes) {
  app.sampler.unit.projects.changePad(1, KICK_PAD, changes);
}

test('lost settings come back, and a pad changed after the cut is kept', async () => {
  const app = await createUnverifiedWrite(['settings']);
  changeKickPad(app, { slot: 77 });

  expect(await retryCommit(app)).toEqual(SETTLED);
  const project = projectOnUnit(app);
  expect(project).toMatchObject({ tempo: 93.5, song: [1, 2, 1] });
  expect(padAt(project, KICK_PAD).slot).toBe(77);
});

test('a merged project survives a reload before Retry', async () => {
  const app = await createUnverifiedWrite(['scenes', 'settings']);
  changeKickPad(app, { slot: 77 });
  await app.reconnect();
  await app.reload();

  expect(await retryCommit(app)).toEqual(SETTLED);
  expect(padAt(projectOnUnit(app), KICK_PAD).slot).toBe(77);
});

test('two takes in a new pattern, with a read between them, are each kept once', async () => {
  const app = await createUnverifiedWrite(['settings']);
  for (const tick of [10, 20]) {
    app.sampler.record('C', 9, [{ ...TAKE, tick }]);
    app.sampler.saveNow();
    await app.reconnect();
    app.cable.unplug(app.sampler);
  }

  expect(await retryCommit(app)).toEqual(SETTLED);
  const { tempo, patterns } = projectOnUnit(app);
  expect(patterns.C09.events.map(event => event.tick)).toEqual([10, 20]);
  expect(tempo).toBe(93.5);
});

test('a pad cleared after a complete write stays cleared', async () => {
  const app = await createUnverifiedWrite([]);
  changeKickPad(app, { slot: 0 });
  app.sampler.record('A', 1, [TAKE]);
  app.sampler.saveNow();

  expect(await retryCommit(app)).toEqual(SETTLED);
  expect(padAt(projectOnUnit(app), KICK_PAD).slot).toBe(0);
});

test('a new project made in an emptied slot is not mixed with the old one', async () => {
  const app = await createUnverifiedWrite([]);
  const pads = padsWith({ D: { 1: { slot: 900 } } });
  app.sampler.setProject(1, archiveOf(projectWith({ pads })));
  await app.reconnect();

  expect(app.draft.stored).toMatchObject({ tempo: 120, pads });
});
