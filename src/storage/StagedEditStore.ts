import type { StagedEdit } from '../music/edits/edit';
import type { ProjectId } from './ProjectStore';
import type { Records, Table } from './Records';
import { isStagedEditRecord } from './recordValidators';

/** A row each, so that staging the 500th edit costs what the first does. */
export interface StagedEditRecord {
  project: ProjectId;
  position: number;
  edit: StagedEdit;
}

export function stagedEditStore(records: Records): Table<StagedEditRecord> {
  return records.table<StagedEditRecord>({
    name: 'staged_edits',
    isValid: isStagedEditRecord,
    idOf: ({ edit }) => edit.id,
    ownerOf: ({ project }) => project,
  });
}
