import { enableSync } from '../../../src/state/sync';
import { TABLE_NAMES, type TableName } from '../../../src/storage/schema';
import { listEarlierVersions } from '../../../src/workflows/projects/earlierVersions';
import { note } from '../../support/projects/builders';
import { damageRow, listRows } from '../../support/storage/damagedRows';
import {
  startDamagedCopy,
  startFullApp,
} from '../../support/storage/startFullApp';
import {
  listKitNames,
  startInstall,
  startWithSharedKit,
  syncInstalls,
} from '../../support/sync/installs';
import { add, appWithBeat, setTempo } from '../commit/scenario';

/** These are read one row at a time, and never listed. */
const LOOKUP_TABLES: TableName[] = ['sound_keys', 'thumbnails'];
const FILLED_TABLES = TABLE_NAMES.filter(name => !LOOKUP_TABLES.includes(name));

let template: TestApp;
beforeAll(async () => {
  template = await startFullApp();
});

describe.each([
  ['truncated JSON', undefined],
  ['a value without fields', { json: '{}' }],
  ['an emptied contents column', { contents: '' }],
])('a row with %s', (_name, damage) => {
  test.each(FILLED_TABLES)(
    'in %s blocks neither start-up nor a list',
    async table => {
      const { context } = (await startDamagedCopy(template, table, damage)).app;
      const lists = Promise.all([
        listEarlierVersions(context),
        context.bounces.listRecords(),
      ]);
      await expect(lists).resolves.toHaveLength(2);
    },
  );

  test.each(FILLED_TABLES)('in %s loses no file to a sweep', async table => {
    await template.context.content.sweepWhileIdle();
    const { app } = await startDamagedCopy(template, table, damage);
    await app.context.content.sweepWhileIdle().catch(() => {});
    expect([...app.storage.files.stored.keys()]).toEqual(
      expect.arrayContaining([...template.storage.files.stored.keys()]),
    );
  });
});

test('a record with one field of the wrong type is left out of its list', async () => {
  const [kit] = template.context.kits.listRecords();
  const json = JSON.stringify({ ...kit, sounds: 'text' });
  const { app } = await startDamagedCopy(template, 'kits', { json });
  expect(app.context.kits.listRecords()).toEqual([]);
});

test('damage is reported at the first start only', async () => {
  const { app } = await startDamagedCopy(template, 'recordings');
  expect(app.state.toast.shown?.message).toMatch(/1 damaged item/);
  await app.reload();
  expect(app.state.toast.shown).toBeNull();
});

test('a damaged cache row is not reported', async () => {
  const { app } = await startDamagedCopy(template, 'unit_sounds');
  expect(app.state.toast.shown).toBeNull();
});

test('a unit whose record is damaged must be restarted before a write', async () => {
  const { app } = await startDamagedCopy(template, 'units');
  app.cable.plug(app.sampler);
  await app.settle();
  expect(app.state.connection).toMatchObject({ restart: 'cutTransfer' });
});

describe('a damaged project that is read from its unit again', () => {
  const DAMAGE = { text: '"number":1' };

  test('keeps its staged edits', async () => {
    const { app } = await startDamagedCopy(template, 'projects', DAMAGE);
    await app.reconnect();
    expect(app.draft.edits).toEqual(template.draft.edits);
  });

  test('leaves one copy of the damaged row', async () => {
    const { app, row } = await startDamagedCopy(template, 'projects', DAMAGE);
    await app.reconnect();
    const copies = listRows(app.storage, 'projects').filter(
      ({ json }) => json === row.json,
    );
    expect(copies).toMatchObject([
      { id: expect.stringContaining('_copy'), contents: row.contents },
    ]);
  });
});

describe('sync', () => {
  test('downloads a damaged kit again, and deletes it nowhere', async () => {
    const { phone, tablet } = await startWithSharedKit();
    damageRow(phone.storage, 'kits');
    await phone.reload();
    await syncInstalls(phone, tablet);
    expect([phone, tablet].map(listKitNames)).toEqual([['Shared'], ['Shared']]);
  });

  test('does not remove a damaged staged edit from another install', async () => {
    const desktop = await appWithBeat();
    await desktop.stage(setTempo(140));
    await desktop.stage(add(note({ tick: 24, pad: 4 })));
    await desktop.run(enableSync());
    await syncInstalls(desktop);
    const phone = await startInstall(desktop.syncStore);
    damageRow(desktop.storage, 'staged_edits', { text: 'tempo' });
    await desktop.reload();
    await syncInstalls(desktop, phone);
    const editCounts = phone.context.drafts.views().map(view => view.editCount);
    expect(editCounts).toContain(2);
  });
});
