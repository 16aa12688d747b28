import type { JsonObject } from '../../../formats/jsonObject';
import type { SyncRecord } from '../../../formats/sync/SyncRecord';
import type { SyncEntry } from '../../../storage/SyncIndex';
import type { ContentId } from '../../../types/ids';
import type { IsoTime } from '../../../types/units';
import type { Unsubscribe } from '../../../types/work';

export interface LocalItem<Value = unknown> {
  /** All that is synced of the item, as plain JSON. */
  value: Value;
  /** Null if the item has no timestamp of its own. */
  updatedAt: IsoTime | null;
  /** Holds no work of the user's, so it is not published as a first version. */
  isDefault: boolean;
  /** Earlier values that differ from `value` by no action of the user's. */
  equivalentValues?: readonly Value[];
}

export type LocalBase = Pick<SyncEntry, 'base' | 'baseContentIds'>;

/** Connects one kind of local item to sync. */
export interface SyncAdapter<Value = unknown> {
  /** The kind of its conflict copies, if they cannot be items of its own kind. */
  copyKind?: string;
  listIds(): string[];
  onChange(listener: (id: string) => void): Unsubscribe;
  /** A locked item is not published. */
  isLocked?(id: string): boolean;
  /** Whether a damaged row may have removed all or part of the item. */
  wasDamaged?(id: string): boolean;
  readItem(id: string): Promise<LocalItem<Value> | null>;
  /** The part of `value` whose change makes a new version. By default, all of it. */
  selectTrackedFields?(id: string, value: Value): unknown;
  /** Whether `value` holds all of the user's work in `other`, which then needs no conflict copy. */
  includesValue?(id: string, value: Value, other: Value): boolean;
  listContentIds?(value: Value): ContentId[];
  /** Null if `json` is invalid. */
  parseValue(record: SyncRecord, json: JsonObject): Value | null;
  /** Called once the content files of `value` are in the content store. */
  hasValidContents?(value: Value): Promise<boolean>;
  /** Compare-and-swap: resolves false, and changes nothing, unless the item still has `expectedValue`. Null means absent. */
  replaceItem(
    record: SyncRecord,
    expectedValue: Value | null,
    value: Value | null,
    localBase: LocalBase,
  ): Promise<boolean>;
}

export function formatCopyName(name: string): string {
  return `${name} (backup copy)`;
}
