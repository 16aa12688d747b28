import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { Context } from '../workflows/Context';
import { backupOfferSlice } from './backups/backupOfferSlice';
import { importProblemsSlice } from './backups/importProblemsSlice';
import { keepFolderSlice } from './backups/keepFolderSlice';
import { backupsSlice } from './backups/slice';
import { bounceSlice } from './bounce/slice';
import { connectionSlice } from './connection/slice';
import { editorSlice } from './editor';
import { editorToolsSlice } from './editorTools';
import { jobsSlice } from './jobsSlice';
import { newProjectSlice } from './localProjects/slice';
import { stopPromptSlice } from './pads/stopPromptSlice';
import { playSlice } from './play/slice';
import { historySlice } from './projects/historySlice';
import { heldEditSlice } from './projects/heldEditSlice';
import { projectsSlice } from './projects/slice';
import { recordingOptionsSlice } from './recording/slice';
import { restoresSlice } from './restore/slice';
import { settingsSlice } from './settingsSlice';
import { soundsSlice } from './sounds';
import { syncSlice } from './syncSlice';
import { toastSlice } from './toastSlice';

const reducer = combineSlices(
  backupOfferSlice,
  backupsSlice,
  bounceSlice,
  connectionSlice,
  editorSlice,
  editorToolsSlice,
  heldEditSlice,
  historySlice,
  importProblemsSlice,
  jobsSlice,
  keepFolderSlice,
  newProjectSlice,
  playSlice,
  projectsSlice,
  recordingOptionsSlice,
  restoresSlice,
  settingsSlice,
  soundsSlice,
  stopPromptSlice,
  syncSlice,
  toastSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type AppDispatch = ThunkDispatch<RootState, Context, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & { dispatch: AppDispatch };
export type Thunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Context,
  UnknownAction
>;

export function createStore(context: Context): AppStore {
  return configureStore({
    reducer,
    devTools: false,
    middleware: defaults =>
      // Both checks would walk every note of every project on each action.
      defaults({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
