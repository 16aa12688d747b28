import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { FaderParameter } from '../music/project';
import type { Group, PadNumber, SceneNumber } from '../types/ids';
import type { Ticks } from '../types/units';
import { projectChosen } from './projects/slice';

export type EditorTab = 'notes' | 'pitch' | 'steps' | 'fader';

/** Where in the chosen project the user is. The editor's four tabs share it. */
export interface EditorPlace {
  scene: SceneNumber;
  tab: EditorTab;
  group: Group;
  /** Null until one is picked: the editor then shows the pad with the most notes. */
  pad: PadNumber | null;
  /** Null until one is picked. */
  parameter: FaderParameter | null;
  /** The tick in the pattern that a tab brings into view when it opens. */
  tick: Ticks;
}

const initialState: EditorPlace = {
  scene: 1,
  tab: 'steps',
  group: 'A',
  pad: null,
  parameter: null,
  tick: 0,
};

export const editorSlice = createSlice({
  name: 'editor',
  initialState,
  reducers: {
    editorMoved(state, { payload }: PayloadAction<Partial<EditorPlace>>) {
      const next = { ...state };
      if ((payload.scene ?? state.scene) !== state.scene) {
        next.tick = 0;
      }
      if ((payload.group ?? state.group) !== state.group) {
        Object.assign(next, { pad: null, parameter: null, tick: 0 });
      }
      return { ...next, ...payload };
    },
  },
  extraReducers: builder =>
    builder.addCase(projectChosen, state => ({
      ...initialState,
      tab: state.tab,
    })),
});

export const { editorMoved } = editorSlice.actions;
