import { useMemo, useState } from 'react';
import type { RevealRequest } from '../../../components/drag/useRevealFocus';
import type { IndexRange } from '../../../music/arrange/indexRange';

interface SelectionState {
  /** The end of the range that stays fixed while it is extended. */
  anchorIndex: number;
  activeIndex: number;
  /** The touch equivalent of holding Shift: the next press extends the range. */
  isExtending: boolean;
}

export interface SelectionActions {
  /** Selects `index`, or deselects it if it was the whole selection. */
  pressPosition(index: number, isShiftHeld: boolean): void;
  /** Moves the active end to `index`, with the keyboard focus. */
  focusPosition(index: number, isShiftHeld: boolean): void;
  selectRange(range: IndexRange | null): void;
  toggleExtending(): void;
  reveal(request: RevealRequest): void;
  /** Gives the keyboard focus to the position that was last revealed. */
  focusRevealed(): void;
}

export interface SongSelection {
  range: IndexRange | null;
  activeIndex: number | null;
  isExtending: boolean;
  revealRequest: RevealRequest | null;
  /** Keeps its identity between renders. */
  actions: SelectionActions;
}

function createState(
  anchorIndex: number,
  activeIndex: number = anchorIndex,
): SelectionState {
  return { anchorIndex, activeIndex, isExtending: false };
}

function getStateAfterPress(
  state: SelectionState | null,
  index: number,
  isShiftHeld: boolean,
): SelectionState | null {
  if (state && (isShiftHeld || state.isExtending)) {
    return createState(state.anchorIndex, index);
  }
  const isWholeSelection =
    state?.anchorIndex === index && state.activeIndex === index;
  return isWholeSelection ? null : createState(index);
}

/** A contiguous selection of song positions, clamped to `positionCount`. */
export function useSongSelection(
  positionCount: number,
  initialIndex?: number,
): SongSelection {
  const hasInitialIndex = initialIndex !== undefined;
  const [state, setState] = useState(
    hasInitialIndex ? createState(initialIndex) : null,
  );
  const [revealRequest, reveal] = useState<RevealRequest | null>(
    hasInitialIndex ? { index: initialIndex } : null,
  );
  const actions = useMemo(
    (): SelectionActions => ({
      pressPosition: (index, isShiftHeld) =>
        setState(current => getStateAfterPress(current, index, isShiftHeld)),
      focusPosition: (index, isShiftHeld) => {
        setState(current =>
          createState(
            current && isShiftHeld ? current.anchorIndex : index,
            index,
          ),
        );
        reveal({ index, movesFocus: true });
      },
      selectRange: range =>
        setState(range && createState(range.start, range.end - 1)),
      toggleExtending: () =>
        setState(
          current =>
            current && { ...current, isExtending: !current.isExtending },
        ),
      reveal,
      focusRevealed: () =>
        reveal(current => current && { ...current, movesFocus: true }),
    }),
    [],
  );

  return useMemo(() => {
    if (!state || positionCount === 0) {
      return {
        range: null,
        activeIndex: null,
        isExtending: false,
        revealRequest,
        actions,
      };
    }
    const anchorIndex = Math.min(state.anchorIndex, positionCount - 1);
    const activeIndex = Math.min(state.activeIndex, positionCount - 1);
    const range = {
      start: Math.min(anchorIndex, activeIndex),
      end: Math.max(anchorIndex, activeIndex) + 1,
    };
    return {
      range,
      activeIndex,
      isExtending: state.isExtending,
      revealRequest,
      actions,
    };
  }, [state, positionCount, revealRequest, actions]);
}
