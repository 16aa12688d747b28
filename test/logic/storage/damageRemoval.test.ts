import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';
import {
  exportDamagedItems,
  removeDamagedItems,
} from '../../../src/state/damagedItems';
import { disableSync, enableSync } from '../../../src/state/sync';
import { contentPath } from '../../../src/storage/ContentStore';
import { decodeKey, toKey } from '../../../src/storage/Rows';
import type { TableName } from '../../../src/storage/schema';
import { storageError } from '../../../src/text/storageErrors';
import { listEarlierVersions } from '../../../src/workflows/projects/earlierVersions';
import type { TestApp } from '../../support/app/TestApp';
import { startOfflineApp } from '../../support/backups/library';
import { damageRow, listRows } from '../../support/storage/damagedRows';
import {
  startDamagedCopy,
  startFullApp,
} from '../../support/storage/startFullApp';
import {
  listKitNames,
  saveKit,
  startInstall,
  startWithSharedKit,
  syncInstalls,
} from '../../support/sync/installs';
import { appWithBeat, doubleBass, setTempo } from '../commit/scenario';

const TABLES_WITH_FILES: TableName[] = [
  'projects',
  'earlier_versions',
  'backups',
  'backup_manifests',
  'restores',
  'bounces',
  'recordings',
  'midi_patterns',
  'kits',
];

let template: TestApp;
beforeAll(async () => {
  template = await startFullApp();
  await template.run(disableSync());
});

/** Also reads the tables that start-up does not, so that their damage is found. */
async function startDamagedApp(
  table: TableName,
  damage?: Parameters<typeof damageRow>[2],
) {
  const { app, row } = await startDamagedCopy(template, table, damage);
  const { backups } = app.context;
  await listEarlierVersions(app.context);
  await Promise.allSettled(
    backups.getSummaries().map(({ id }) => backups.loadRecord(id)),
  );
  return { app, row };
}

async function exportAndRemove(app: TestApp) {
  await app.run(removeDamagedItems(await app.run(exportDamagedItems())));
}

function readExport(app: TestApp) {
  const files = unzipSync(app.services.documents.shared[0].bytes);
  const { rows } = JSON.parse(strFromU8(files['rows.json']));
  return { files, rows };
}

function listStoredPaths(app: TestApp) {
  return [...app.storage.files.stored.keys()];
}

test('decodeKey inverts toKey', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), text => {
      expect(decodeKey(toKey(`_0041${text}`))).toBe(`_0041${text}`);
    }),
  );
});

describe.each([
  ['truncated JSON', undefined],
  ['no references left', { json: '{', contents: 'x' }],
])('a row with %s', (_name, damage) => {
  test.each(TABLES_WITH_FILES)(
    'in %s is not found again after its removal',
    async table => {
      const { app, row } = await startDamagedApp(table, damage);
      await exportAndRemove(app);
      expect(
        listRows(app.storage, table).map(({ json }) => json),
      ).not.toContain(row.json);
    },
  );

  test.each(TABLES_WITH_FILES)(
    'in %s loses only files that the export holds',
    async table => {
      const { app } = await startDamagedApp(table, damage);
      const originalPaths = listStoredPaths(app);
      await exportAndRemove(app);
      const exportedPaths = Object.keys(readExport(app).files);
      await app.context.content.sweepWhileIdle();
      expect([...listStoredPaths(app), ...exportedPaths]).toEqual(
        expect.arrayContaining(originalPaths),
      );
    },
  );
});

describe('the export', () => {
  test('holds the columns of a damaged row', async () => {
    const { app, row } = await startDamagedApp('kits');
    await app.run(exportDamagedItems());
    expect(readExport(app).rows).toMatchObject([
      { table: 'kits', id: row.id, json: row.json, contents: row.contents },
    ]);
  });

  test('holds a sound that other records also use', async () => {
    const [{ content }] = template.context.kits.listRecords()[0].sounds;
    const { app } = await startDamagedApp('kits');
    await app.run(exportDamagedItems());
    expect(readExport(app).files[contentPath(content)]).toEqual(
      await template.context.content.get(content),
    );
  });

  test('holds the staged edits of a damaged project', async () => {
    const { app } = await startDamagedApp('projects', { text: '"number":1' });
    await app.run(exportDamagedItems());
    expect(readExport(app).rows).toMatchObject([
      { table: 'projects' },
      { table: 'staged_edits' },
    ]);
  });

  test('skips a file that is missing', async () => {
    const { app, row } = await startDamagedApp('recordings');
    await app.storage.files.remove(contentPath(row.contents));
    await app.run(exportDamagedItems());
    expect(Object.keys(readExport(app).files)).toEqual(['rows.json']);
  });
});

describe('the removal', () => {
  test('frees the sound of a damaged recording', async () => {
    const { app, row } = await startDamagedApp('recordings');
    await exportAndRemove(app);
    expect(listStoredPaths(app)).not.toContain(contentPath(row.contents));
  });

  test('frees the stems of a damaged bounce', async () => {
    const { app } = await startDamagedApp('bounces');
    await exportAndRemove(app);
    expect(await app.storage.files.list('bounces')).toEqual([]);
  });

  test('includes the manifest of a damaged backup', async () => {
    const { app, row } = await startDamagedApp('backups');
    await exportAndRemove(app);
    expect(
      listRows(app.storage, 'backup_manifests').map(({ id }) => id),
    ).not.toContain(row.id);
  });

  test('keeps a valid record that was stored under the same id after the export', async () => {
    const [kit] = template.context.kits.listRecords();
    const { app } = await startDamagedApp('kits');
    const exportedRows = await app.run(exportDamagedItems());
    await app.context.kits.saveRecord(kit);
    await app.run(removeDamagedItems(exportedRows));
    expect(listRows(app.storage, 'kits')).toMatchObject([
      { json: JSON.stringify(kit) },
    ]);
  });

  test('keeps a damaged row that was found after the export', async () => {
    const { app } = await startDamagedApp('kits');
    const row = damageRow(app.storage, 'earlier_versions');
    await app.reload();
    const exportedRows = await app.run(exportDamagedItems());
    await listEarlierVersions(app.context);
    await app.run(removeDamagedItems(exportedRows));
    expect(listRows(app.storage, 'earlier_versions')).toContainEqual(row);
  });

  test('is refused for a row whose file can be read again', async () => {
    const app = await startOfflineApp();
    // A value of this size is stored in a content file.
    await saveKit(app, { name: 'x'.repeat(250_000) });
    const read = jest
      .spyOn(app.storage.files, 'read')
      .mockRejectedValue(storageError('notRead'));
    await app.reload();
    read.mockRestore();
    await expect(exportAndRemove(app)).rejects.toThrow(/can be read again/);
  });

  test('keeps reporting the rows if the save fails', async () => {
    const { app } = await startDamagedApp('recordings');
    const exportedRows = await app.run(exportDamagedItems());
    app.storage.setDiskFull(true);
    await expect(app.run(removeDamagedItems(exportedRows))).rejects.toThrow();
    expect(app.context.records.damagedRows.countRows()).toBe(1);
  });

  test('does not suppress the report of later damage', async () => {
    const { app } = await startDamagedApp('recordings');
    await exportAndRemove(app);
    damageRow(app.storage, 'kits');
    await app.reload();
    expect(app.state.toast.shown?.message).toMatch(/1 damaged item/);
  });

  test('still requires a restart of a unit whose record was damaged', async () => {
    const { app } = await startDamagedApp('units');
    await exportAndRemove(app);
    await app.reload();
    app.cable.plug(app.sampler);
    await app.settle();
    expect(app.state.connection).toMatchObject({ restart: 'cutTransfer' });
  });
});

describe('a removal while sync is off', () => {
  async function removeWhileSyncIsOff(app: TestApp, table: TableName) {
    await app.run(disableSync());
    damageRow(app.storage, table);
    await app.reload();
    await exportAndRemove(app);
    await app.reload();
    await app.run(enableSync());
  }

  test('deletes a kit on no install', async () => {
    const { phone, tablet } = await startWithSharedKit();
    await removeWhileSyncIsOff(phone, 'kits');
    await syncInstalls(phone, tablet);
    expect([phone, tablet].map(listKitNames)).toEqual([['Shared'], ['Shared']]);
  });

  test('removes no staged edit from another install', async () => {
    const desktop = await appWithBeat();
    await desktop.stage(setTempo(140));
    await desktop.stage(doubleBass);
    await desktop.run(enableSync());
    await syncInstalls(desktop);
    const phone = await startInstall(desktop.syncStore);
    await removeWhileSyncIsOff(desktop, 'staged_edits');
    await syncInstalls(desktop, phone);
    const editCounts = phone.context.drafts.views().map(view => view.editCount);
    expect(editCounts).toContain(2);
  });
});
