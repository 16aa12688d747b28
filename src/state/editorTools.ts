import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Snap } from '../music/notes/grid';
import type { Note } from '../music/project';
import type { Tonality } from '../music/scales';
import { projectChosen } from './projects/slice';

export type PitchTool = 'draw' | 'select' | 'erase';
export type FaderTool = 'draw' | 'line' | 'erase';

/** The Pitch and Fader tabs' settings and clipboard, kept while the user changes tab or scene. */
export interface EditorTools {
  pitchTool: PitchTool;
  faderTool: FaderTool;
  snap: Snap;
  /** Null follows the project. */
  tonality: Tonality | null;
  isScaleLocked: boolean;
  showsOtherPads: boolean;
  /** Null shows the lane unless the window is short. */
  showsVelocity: boolean | null;
  strengthPercent: number;
  /** Null follows the project. */
  swingPercent: number | null;
  clipboard: Note[];
}

const initialState: EditorTools = {
  pitchTool: 'draw',
  faderTool: 'draw',
  snap: '1/16',
  tonality: null,
  isScaleLocked: false,
  showsOtherPads: true,
  showsVelocity: null,
  strengthPercent: 100,
  swingPercent: null,
  clipboard: [],
};

export const editorToolsSlice = createSlice({
  name: 'editorTools',
  initialState,
  reducers: {
    toolsChanged: (
      state,
      { payload }: PayloadAction<Partial<EditorTools>>,
    ) => ({ ...state, ...payload }),
  },
  extraReducers: builder =>
    builder.addCase(projectChosen, state => ({
      ...state,
      tonality: null,
      swingPercent: null,
    })),
});

export const { toolsChanged } = editorToolsSlice.actions;
