import { parseJsonObject } from '../../formats/jsonObject';
import type { SyncRecord } from '../../formats/sync/SyncRecord';
import type { SyncAdapter } from './adapters/SyncAdapter';
import type { SyncCycle } from './SyncCycle';

/** Null if `version` is a deletion, or its value is invalid or has not arrived. */
export async function pullValue(
  { store }: SyncCycle,
  adapter: SyncAdapter,
  version: SyncRecord,
): Promise<unknown> {
  const bytes =
    version.valueId === null ? null : await store.pullContent(version.valueId);
  const json = bytes && parseJsonObject(bytes);
  return json && adapter.parseValue(version, json);
}
