import { strFromU8, unzipSync } from 'fflate';
import fs from 'node:fs';
import path from 'node:path';
import { TestApp } from '../../support/app/TestApp';
import {
  listKitNames,
  startInstall,
  syncInstalls,
} from '../../support/sync/installs';
import {
  createDirectoryStore,
  NodeSyncDirectory,
} from '../../support/sync/NodeSyncDirectory';

/** One install's storage and its sync directory, as the first release wrote them. Never regenerate it. */
const FIXTURE = unzipSync(
  fs.readFileSync(path.join(__dirname, '../../support/sync/version1.zip')),
);

const PUSHED_LIBRARY = {
  kits: ['Newer', 'Older (backup copy)'],
  editedProjects: [
    { name: '', tempo: 93.5, bassBars: 2 },
    { name: 'Night bus', tempo: 100 },
  ],
  midiPatterns: [{ name: 'Groove' }],
  noteTemplates: [{ name: 'Low' }],
  chords: [{ id: 'major', intervals: [0, 7] }],
  settings: { themeOverride: 'ep40', largeSceneGrid: false },
  preferenceCopies: [],
  status: { state: 'synced', deferredCount: 0, invalidCount: 0 },
};

const LOCAL_LIBRARY = {
  ...PUSHED_LIBRARY,
  kits: [...PUSHED_LIBRARY.kits, 'Unpushed'],
  settings: { themeOverride: 'ep40', largeSceneGrid: true },
};

const directory = new NodeSyncDirectory();

function listFixtureFiles(prefix: string) {
  return Object.entries(FIXTURE).filter(([name]) => name.startsWith(prefix));
}

function loadEntries(fileName: string, target: Map<string, string>) {
  for (const [key, value] of JSON.parse(strFromU8(FIXTURE[fileName]))) {
    target.set(key, value);
  }
}

async function startUpdatedInstall() {
  const app = new TestApp();
  const { database, files, keyValues } = app.storage;
  database.version = 1;
  loadEntries('database.json', database.stored);
  loadEntries('keyValues.json', keyValues.stored);
  for (const [name, bytes] of listFixtureFiles('files/')) {
    files.stored.set(path.posix.relative('files', name), bytes);
  }
  app.syncStore = createDirectoryStore(directory);
  await app.start();
  await syncInstalls(app);
  return app;
}

async function readLibrary(app: TestApp) {
  const { context, state } = app;
  const editedProjects = [];
  for (const { record, editCount } of context.drafts.views()) {
    if (editCount > 0) {
      await context.drafts.load(record.id);
      const { staged } = context.drafts.current(record.id).draft;
      editedProjects.push({
        name: record.name,
        tempo: staged.tempo,
        bassBars: staged.patterns.B01?.bars,
      });
    }
  }
  return {
    kits: listKitNames(app),
    editedProjects: editedProjects.sort((a, b) => a.tempo - b.tempo),
    midiPatterns: context.midiPatterns.listRecords(),
    noteTemplates: context.noteTemplates.listRecords(),
    chords: context.chordPresets.listRecords(),
    settings: state.settings,
    preferenceCopies: context.preferenceCopies.listRecords(),
    status: state.sync,
  };
}

beforeEach(async () => {
  for (const [name, bytes] of listFixtureFiles('Padloft Sync/')) {
    await directory.writeFile(name, bytes);
  }
});

afterEach(() => directory.removeAll());

test('a new install reads every item of a version 1 directory', async () => {
  const app = await startInstall(createDirectoryStore(directory));
  expect(await readLibrary(app)).toMatchObject(PUSHED_LIBRARY);
});

test('a schema 1 database opens with every item', async () => {
  const app = await startUpdatedInstall();
  expect(await readLibrary(app)).toMatchObject(LOCAL_LIBRARY);
});

test('every row of a schema 1 database passes validation', async () => {
  const { context } = await startUpdatedInstall();
  expect(context.records.damagedRows.countRows()).toBe(0);
});

test('an updated install pushes only its waiting changes', async () => {
  const store = createDirectoryStore(directory);
  const { cursor } = await store.pull({});
  await startUpdatedInstall();
  const { records } = await store.pull(cursor);
  expect(records.map(({ id }) => id).sort()).toEqual([
    'largeSceneGrid',
    'unpushed',
  ]);
});
