import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';
import type { DatabaseLayout } from '../services/DatabasePort';

/** One entry for each schema version after the first. */
export const migrations = schemaMigrations({ migrations: [] });

export function canMigrate(from: number, layout: DatabaseLayout): boolean {
  const reached = layout.migrations.sortedMigrations.map(
    migration => migration.toVersion,
  );
  for (let version = from + 1; version <= layout.schema.version; version++) {
    if (!reached.includes(version)) {
      return false;
    }
  }
  return true;
}
