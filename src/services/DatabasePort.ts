import type {
  AppSchema,
  DatabaseAdapter,
  SchemaMigrations,
} from '@nozbe/watermelondb';

export interface DatabaseLayout {
  schema: AppSchema;
  migrations: SchemaMigrations;
}

export interface OpenDatabase {
  /** Its `batch` is all or nothing, and calls back only once the change is durable. */
  adapter: DatabaseAdapter;
  close(): void;
}

/** The platform's WatermelonDB adapter. */
export interface DatabasePort {
  /** The schema version of what is stored, read without changing it. Null before the first start. */
  storedVersion(): Promise<number | null>;
  /** Check `storedVersion` first: WatermelonDB erases a database that it cannot migrate. */
  open(layout: DatabaseLayout): Promise<OpenDatabase>;
}
