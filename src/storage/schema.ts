import { appSchema, tableSchema } from '@nozbe/watermelondb';
import type { ColumnSchema } from '@nozbe/watermelondb';

export const TABLE_NAMES = [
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
] as const;

export type TableName = (typeof TABLE_NAMES)[number];

/** Every table has these columns. `Row` says what they hold. */
export const COLUMNS: ColumnSchema[] = [
  { name: 'owner', type: 'string', isIndexed: true },
  { name: 'json', type: 'string' },
  { name: 'json_file', type: 'string', isOptional: true },
  { name: 'contents', type: 'string' },
];

export const schema = appSchema({
  version: 1,
  tables: TABLE_NAMES.map(name => tableSchema({ name, columns: COLUMNS })),
});
