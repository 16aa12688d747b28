import type { DerivedValue } from 'react-native-reanimated';
import type { OverlayStore } from '../../../../components/timeline/overlayStore';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import type { StepPage } from '../../../../music/steps/stepGrid';
import type {
  StepAddress,
  StepCell,
  StepMatrix,
} from '../../../../music/steps/StepMatrix';
import type { StepField } from '../../../../music/steps/stepValues';
import type { Stroke } from '../../../../music/steps/stroke';
import type { PadNumber } from '../../../../types/ids';

export type StepTool = 'draw' | 'select';

export interface StepOverlay {
  /** The staged pattern with the stroke in progress applied. */
  matrix: StepMatrix;
}

/** The state and commands that the Steps tab's views share. */
export interface StepEditor {
  target: EditorTarget;
  /** The staged pattern. */
  matrix: StepMatrix;
  overlay: OverlayStore<StepOverlay>;
  /** The pattern as last read from the unit. */
  storedMatrix: StepMatrix;
  pages: readonly StepPage[];
  /** The page that contains the cursor. */
  page: StepPage;
  cursor: StepAddress;
  cursorCell: StepCell | null;
  playingStep: DerivedValue<number>;
  /** Whether the page follows the playhead. Any other command turns this off. */
  isFollowing: boolean;
  toggleFollowing: () => void;
  tool: StepTool;
  setTool: (tool: StepTool) => void;
  /** Clamps `address` to the pattern. */
  setCursor: (address: StepAddress) => void;
  selectPad: (pad: PadNumber) => void;
  /** Does nothing if `index` is out of range. */
  openPage: (index: number) => void;
  /** Displays and sounds a stroke without staging it. Null cancels it. */
  showStroke: (stroke: Stroke | null) => void;
  stageStroke: (stroke: Stroke) => void;
  toggleStep: (address: StepAddress) => void;
  /** Moves the cursor's notes to the nearest empty step in the direction of `delta`. */
  moveCursorCell: (delta: StepAddress) => void;
  setCursorField: (field: StepField, value: number) => void;
}
