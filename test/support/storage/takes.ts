import type { Records } from '../../../src/storage/Records';
import type { TableName } from '../../../src/storage/schema';

/** A kind of record for the storage tests. */
export interface Take {
  id: string;
  owner?: string;
  text?: string;
  sounds?: string[];
}

export const takesIn = (records: Records, name: TableName = 'projects') =>
  records.table<Take>({
    name,
    isValid: () => true,
    idOf: take => take.id,
    ownerOf: take => take.owner ?? '',
    contentsOf: take => take.sounds ?? [],
  });

export const saveTakes = (records: Records, ...takes: Take[]) =>
  records.write(takes.map(takesIn(records).put));
