import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { BackupId, BackupSummary } from '../../storage/BackupStore';
import type { RootState } from '../store';

const adapter = createEntityAdapter<BackupSummary>({
  sortComparer: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
});

/** Mirrors the summaries of the `BackupLibrary`. */
export const backupsSlice = createSlice({
  name: 'backups',
  initialState: adapter.getInitialState(),
  reducers: {
    backupsChanged: adapter.setMany,
    backupRemoved: adapter.removeOne,
  },
});

export const { backupsChanged, backupRemoved } = backupsSlice.actions;

const selectors = adapter.getSelectors();

/** Newest first. */
export function selectBackups(state: RootState): BackupSummary[] {
  return selectors.selectAll(state.backups);
}

export function selectBackup(
  state: RootState,
  id: BackupId,
): BackupSummary | null {
  return selectors.selectById(state.backups, id) ?? null;
}
