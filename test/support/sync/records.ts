import { createHash } from 'node:crypto';
import type { SyncRecord } from '../../../src/formats/sync/SyncRecord';

export const BRANCH_A = 'a'.repeat(16);
export const BRANCH_B = 'b'.repeat(16);

export function buildRecord(fields: Partial<SyncRecord> = {}): SyncRecord {
  const branch = fields.branch ?? BRANCH_A;
  return {
    kind: 'kit',
    id: 'kit',
    branch,
    vector: { [branch]: 1 },
    updatedAt: '2026-01-01T00:00:00.000Z',
    valueId: null,
    isConflictCopy: false,
    ...fields,
  };
}

export function computeContentId(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

export function encodeContent(json: unknown) {
  const bytes = new Uint8Array(Buffer.from(JSON.stringify(json)));
  return { bytes, id: computeContentId(bytes) };
}
