import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';
import type { BackupId, BackupSummary } from '../../storage/BackupStore';

const adapter = createEntityAdapter<BackupSummary>({
  sortComparer: (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
});
const { selectAll, selectById } = adapter.getSelectors();

/** Mirrors the summaries of the `BackupLibrary`. */
export const backupsSlice = createSlice({
  name: 'backups',
  initialState: adapter.getInitialState(),
  reducers: {
    backupsChanged: adapter.setMany,
    backupRemoved: adapter.removeOne,
  },
  selectors: {
    /** Newest first. */
    selectBackups: selectAll,
    selectBackup: (state, id: BackupId): BackupSummary | null =>
      selectById(state, id) ?? null,
  },
});

export const { backupsChanged, backupRemoved } = backupsSlice.actions;

export const { selectBackups, selectBackup } = backupsSlice.selectors;
