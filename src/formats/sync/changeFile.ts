import { strToU8 } from 'fflate';
import { isReservedKey } from '../../types/isReservedKey';
import { parseJsonObject } from '../jsonObject';
import type { SyncRecord } from './SyncRecord';
import {
  allowNull,
  isBoolean,
  isContentId,
  isCount,
  isIsoTime,
  matchArray,
  matchDictionary,
  matchObject,
  matchPattern,
} from './validators';

const FORMAT_VERSION = 1;

const isBranchId = matchPattern(/^[0-9a-f]{16}$/);
export const isSyncRecord = matchObject({
  kind: matchPattern(/^\w{1,40}$/),
  id: matchPattern(/^.{1,1000}$/),
  branch: isBranchId,
  vector: matchDictionary(isBranchId, isCount),
  updatedAt: isIsoTime,
  valueId: allowNull(isContentId),
  isConflictCopy: isBoolean,
});
const isRecordList = matchArray(isSyncRecord);

export function encodeChangeFile(records: readonly SyncRecord[]): Uint8Array {
  return strToU8(JSON.stringify({ version: FORMAT_VERSION, records }));
}

/** Null if the file is malformed or has another format version. */
export function parseChangeFile(bytes: Uint8Array): SyncRecord[] | null {
  const json = parseJsonObject(bytes);
  if (json?.version !== FORMAT_VERSION || !isRecordList(json.records)) {
    return null;
  }
  const records = json.records as SyncRecord[];
  return records.every(
    ({ id, vector, branch }) => vector[branch] > 0 && !isReservedKey(id),
  )
    ? records
    : null;
}
