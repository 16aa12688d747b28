import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import { canMigrate, migrations } from '../../../src/storage/migrations';
import { openDatabase } from '../../../src/storage/openDatabase';
import { Records } from '../../../src/storage/Records';
import { schema, TABLE_NAMES } from '../../../src/storage/schema';
import { MemoryStorage } from '../../support/storage/MemoryStorage';
import { saveTakes, takesIn } from '../../support/storage/takes';
import { storageFailure } from './storageFailure';

/** Schema version 1, as installs have it. This list never changes. */
const FIRST_TABLES = [
  'units',
  'projects',
  'staged_edits',
  'earlier_versions',
  'unit_sounds',
  'sounds',
  'sound_keys',
  'backups',
  'backup_manifests',
  'restores',
  'pad_overrides',
  'pad_setups',
  'play_settings',
  'bounces',
  'recordings',
  'midi_patterns',
  'thumbnails',
  'kits',
  'note_templates',
  'chord_presets',
  'preference_copies',
  'sync_entries',
  'sync_cursor',
];

const nextSchema = { ...schema, version: schema.version + 1 };

async function usedStorage() {
  const storage = new MemoryStorage();
  await saveTakes(await storage.open(), { id: 'song' });
  return storage;
}

test('every schema version has a path to the current one', () => {
  for (let version = 1; version <= schema.version; version++) {
    expect(canMigrate(version, { schema, migrations })).toBe(true);
  }
  expect(migrations.maxVersion).toBe(schema.version);
});

test('every table added after the first version is made by a migration', () => {
  const added = migrations.sortedMigrations
    .flatMap(migration => migration.steps)
    .flatMap(step => (step.type === 'create_table' ? step.schema.name : []));
  expect([...FIRST_TABLES, ...added].sort()).toEqual([...TABLE_NAMES].sort());
});

test.each([
  [schema.version + 1, /newer Padloft/],
  [0, /could not read/],
  [NaN, /could not read/],
])('stored version %d is refused and left alone', async (version, words) => {
  const storage = await usedStorage();
  storage.database.version = version;
  await expect(storage.open()).rejects.toMatchObject(storageFailure(words));
  expect(storage.database.version).toBe(version);
  expect(storage.database.stored.size).toBe(1);
});

test('an unreadable row is skipped and left alone', async () => {
  const storage = await usedStorage();
  storage.database.stored.set('projects ktorn', '["projects",null]');
  expect(await takesIn(await storage.open()).all()).toEqual([{ id: 'song' }]);
  expect(storage.database.stored.size).toBe(2);
});

test('an update that lacks its migration is refused, and the old app still opens', async () => {
  const storage = await usedStorage();
  await expect(
    openDatabase(storage.database, { schema: nextSchema, migrations }),
  ).rejects.toMatchObject(storageFailure(/cannot open data/));
  expect(await takesIn(await storage.open()).all()).toEqual([{ id: 'song' }]);
});

test('an update with its migration keeps the records', async () => {
  const storage = await usedStorage();
  const database = await openDatabase(storage.database, {
    schema: nextSchema,
    migrations: schemaMigrations({
      migrations: [
        ...migrations.sortedMigrations,
        { toVersion: nextSchema.version, steps: [] },
      ],
    }),
  });
  const records = new Records(database, storage.files);
  expect(await takesIn(records).all()).toEqual([{ id: 'song' }]);
  expect(storage.database.version).toBe(nextSchema.version);
});
