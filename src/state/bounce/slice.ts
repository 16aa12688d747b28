import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { BounceId, BounceRecord, Stem } from '../../storage/BounceRecord';

/** Stems before `stemIndex` are complete, and those after it have not started. */
export interface RenderProgress {
  stems: readonly Stem[];
  stemIndex: number;
  stemProgress: number;
}

interface BounceState {
  recordsById: Record<BounceId, BounceRecord>;
  isLoaded: boolean;
  progress: RenderProgress | null;
}

const initialState: BounceState = {
  recordsById: {},
  isLoaded: false,
  progress: null,
};

export const bounceSlice = createSlice({
  name: 'bounce',
  initialState,
  reducers: {
    bouncesLoaded: (state, { payload }: PayloadAction<BounceRecord[]>) => ({
      ...state,
      recordsById: Object.fromEntries(
        payload.map(record => [record.id, record]),
      ),
      isLoaded: true,
    }),
    bounceSaved: (state, { payload }: PayloadAction<BounceRecord>) => ({
      ...state,
      recordsById: { ...state.recordsById, [payload.id]: payload },
    }),
    bounceRemoved(state, { payload }: PayloadAction<BounceId>) {
      delete state.recordsById[payload];
    },
    renderPlanned: (state, { payload }: PayloadAction<readonly Stem[]>) => ({
      ...state,
      progress: { stems: payload, stemIndex: 0, stemProgress: 0 },
    }),
    stemProgressed(
      state,
      { payload }: PayloadAction<Omit<RenderProgress, 'stems'>>,
    ) {
      if (state.progress) {
        Object.assign(state.progress, payload);
      }
    },
    renderEnded(state) {
      state.progress = null;
    },
  },
  selectors: {
    /** Newest first. */
    selectBounces: createSelector(
      (state: BounceState) => state.recordsById,
      (recordsById): BounceRecord[] =>
        Object.values(recordsById).sort(
          (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt),
        ),
    ),
  },
});

export const {
  bouncesLoaded,
  bounceSaved,
  bounceRemoved,
  renderPlanned,
  stemProgressed,
  renderEnded,
} = bounceSlice.actions;

export const { selectBounces } = bounceSlice.selectors;
