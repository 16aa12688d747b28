import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  idOfHome,
  type ProjectHome,
  type ProjectId,
} from '../../storage/ProjectStore';
import type { Failure } from '../../types/errors';
import type { ProjectView } from '../../workflows/drafts/Drafts';

/** A project that can be chosen before it has been read. */
export interface ProjectChoice {
  id: ProjectId;
  home: ProjectHome | null;
}

interface ProjectsState {
  chosen: ProjectChoice | null;
  views: Partial<Record<ProjectId, ProjectView>>;
  /** The project that is being read, with the names of its sounds, because it was chosen. */
  readingId: ProjectId | null;
  /** Why a project could not be read, until it has been. */
  failures: Partial<Record<ProjectId, Failure | null>>;
  /** The project whose song a Commit has just changed, until its next edit. */
  writtenSongId: ProjectId | null;
}

const initialState: ProjectsState = {
  chosen: null,
  views: {},
  readingId: null,
  failures: {},
  writtenSongId: null,
};

export const projectsSlice = createSlice({
  name: 'projects',
  initialState,
  reducers: {
    projectChosen(state, { payload }: PayloadAction<ProjectChoice>) {
      state.chosen = { id: payload.id, home: payload.home };
      state.writtenSongId = null;
    },
    projectChanged(state, { payload }: PayloadAction<ProjectView>) {
      // Immer leaves a frozen value alone, and would otherwise walk all of its notes.
      Object.assign(state.views, {
        [payload.record.id]: Object.freeze(payload),
      });
      if (state.writtenSongId === payload.record.id && payload.editCount > 0) {
        state.writtenSongId = null;
      }
    },
    songWritten(state, { payload }: PayloadAction<ProjectId>) {
      state.writtenSongId = payload;
    },
    songNoticeDismissed(state) {
      state.writtenSongId = null;
    },
    projectRemoved(state, { payload }: PayloadAction<ProjectId>) {
      delete state.views[payload];
      if (state.chosen?.id === payload) {
        state.chosen = null;
      }
    },
    readStarted(state, { payload }: PayloadAction<ProjectId>) {
      state.readingId = payload;
      state.failures[payload] = null;
    },
    readEnded(
      state,
      { payload }: PayloadAction<{ id: ProjectId; failure: Failure | null }>,
    ) {
      state.failures[payload.id] = payload.failure;
      if (state.readingId === payload.id) {
        state.readingId = null;
      }
    },
  },
  selectors: {
    selectChosenView: ({ chosen, views }): ProjectView | null =>
      (chosen && views[chosen.id]) ?? null,
    /** Whether closing the app now could lose a staged edit of any project. */
    selectHasUnsavedEdits: ({ views }): boolean =>
      Object.values(views).some(view => view?.isUnsaved && view.editCount > 0),
  },
});

export const {
  projectChosen,
  projectChanged,
  projectRemoved,
  readStarted,
  readEnded,
  songWritten,
  songNoticeDismissed,
} = projectsSlice.actions;

export function choiceOfHome(home: ProjectHome): ProjectChoice {
  return { id: idOfHome(home), home };
}

export const { selectChosenView, selectHasUnsavedEdits } =
  projectsSlice.selectors;
