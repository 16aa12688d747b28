import { addDays } from 'date-fns/addDays';
import { strFromU8 } from 'fflate';
import { buildConflictCopy } from '../../../src/formats/sync/SyncRecord';
import { startNewProject } from '../../../src/state/localProjects/thunks';
import { chooseProject } from '../../../src/state/projects/reading';
import { undo } from '../../../src/state/projects/staging';
import type { TestApp } from '../../support/app/TestApp';
import {
  postdateProject,
  startInstall,
  syncInstalls,
  syncWithFailedPush,
} from '../../support/sync/installs';
import {
  createDirectoryStore,
  NodeSyncDirectory,
} from '../../support/sync/NodeSyncDirectory';
import { BRANCH_B, encodeContent } from '../../support/sync/records';
import { setTempo } from '../commit/scenario';

const directory = new NodeSyncDirectory();
const store = createDirectoryStore(directory);
let phone: TestApp;

async function pushTempo(app: TestApp, tempo: number) {
  await app.stage(setTempo(tempo));
  await syncInstalls(app);
}

async function restartAfterDays(app: TestApp, dayCount: number) {
  const time = addDays(Date.now(), dayCount).getTime();
  jest.spyOn(Date, 'now').mockReturnValue(time);
  await app.reload();
}

async function pullFirstVersion() {
  const { records } = await store.pull({});
  return records.find(({ vector, branch }) => vector[branch] === 1)!;
}

async function pullFirstValue() {
  return store.pullContent((await pullFirstVersion()).valueId!);
}

async function startNewInstall() {
  const app = await startInstall(createDirectoryStore(directory));
  await app.run(chooseProject(phone.record));
  return app;
}

beforeEach(async () => {
  phone = await startInstall(createDirectoryStore(directory));
  await phone.run(startNewProject('Night bus', 'ep133'));
  await pushTempo(phone, 100);
});

afterEach(() => {
  directory.removeAll();
  jest.restoreAllMocks();
});

test('a superseded value is kept for a week', async () => {
  await pushTempo(phone, 140);
  await restartAfterDays(phone, 6);
  expect(await pullFirstValue()).not.toBeNull();
});

test('a superseded value is erased after a week', async () => {
  await pushTempo(phone, 140);
  await restartAfterDays(phone, 8);
  expect(await pullFirstValue()).toBeNull();
});

test('a value that Undo made current again is kept', async () => {
  await pushTempo(phone, 140);
  await phone.run(undo());
  await syncInstalls(phone);
  await restartAfterDays(phone, 8);
  expect((await startNewInstall()).draft.staged.tempo).toBe(100);
});

test('a reused value that lost a conflict is kept until its copy arrives', async () => {
  await pushTempo(phone, 140);
  await phone.run(undo());
  await syncInstalls(phone);
  const version = await pullFirstVersion();
  const vector = { [version.branch]: 3, [BRANCH_B]: 2 };
  await store.push([{ ...version, branch: BRANCH_B, vector, valueId: null }]);
  await restartAfterDays(phone, 8);
  expect(await pullFirstValue()).not.toBeNull();
});

test('an unseen version with an erased value keeps its own file', async () => {
  await pushTempo(phone, 140);
  const tablet = await startNewInstall();
  await tablet.run(undo());
  await syncWithFailedPush(tablet);
  await restartAfterDays(phone, 8);
  await syncInstalls(tablet, phone);
  expect(phone.draft.staged.tempo).toBe(100);
});

test('the first release does not rely on a file that is erased', async () => {
  const json = JSON.parse(strFromU8((await pullFirstValue())!));
  const { id, bytes } = encodeContent(json);
  await store.pushContent(id, bytes);
  await pushTempo(phone, 140);
  await restartAfterDays(phone, 8);
  expect(await store.pullContent(id)).toEqual(bytes);
});

test('the value of a conflict copy is kept', async () => {
  const tablet = await startNewInstall();
  await pushTempo(phone, 90);
  await tablet.stage(setTempo(140));
  await postdateProject(tablet);
  await syncInstalls(tablet);
  await phone.stage(setTempo(80));
  await postdateProject(phone, 2);
  await syncInstalls(phone);
  await restartAfterDays(phone, 8);
  const views = (await startNewInstall()).context.drafts.views();
  expect(views.map(view => view.draft?.staged.tempo)).toContain(90);
});

test('a late conflict copy of an erased value is not reported as still to come', async () => {
  await pushTempo(phone, 140);
  await restartAfterDays(phone, 8);
  await store.push([buildConflictCopy(await pullFirstVersion(), 'project')]);
  await syncInstalls(phone);
  expect(phone.state.sync).toMatchObject({ state: 'synced', deferredCount: 0 });
});
