import { useMemo, useState } from 'react';
import { ALL_PADS, getPadIndex } from '../../music/pads';
import type { Group, PadId } from '../../types/ids';
import { toggleItem } from '../../types/toggleItem';

interface SelectionState {
  /** Elements of `ALL_PADS`, in the order they were selected. */
  pads: readonly PadId[];
  /** The group that a narrow board shows. */
  group: Group;
  /** Whether a tap adds to the selection instead of replacing it. */
  isMultiSelect: boolean;
}

interface SelectionActions {
  /** `isAdditive` toggles the pad, as multi-select mode does. */
  pressPad(pad: PadId, isAdditive: boolean): void;
  /** Shows a pad that was pressed on the unit. A selection of several pads is kept. */
  followPad(pad: PadId): void;
  selectPads(pads: readonly PadId[]): void;
  showGroup(group: Group): void;
  toggleMultiSelect(): void;
}

export type PadSelection = SelectionState & SelectionActions;

function getCanonicalId(pad: PadId): PadId {
  return ALL_PADS[getPadIndex(pad)];
}

/** The actions keep their identity. */
export function usePadSelection(): PadSelection {
  const [state, setState] = useState<SelectionState>({
    pads: [],
    group: 'A',
    isMultiSelect: false,
  });

  const actions = useMemo((): SelectionActions => {
    const updateState = (
      getChanges: (current: SelectionState) => Partial<SelectionState>,
    ): void => setState(current => ({ ...current, ...getChanges(current) }));
    return {
      pressPad: (pad, isAdditive) =>
        updateState(({ pads, isMultiSelect }) => ({
          pads: toggleItem(
            isMultiSelect || isAdditive ? pads : [],
            getCanonicalId(pad),
          ),
        })),
      followPad: pad =>
        updateState(({ pads, isMultiSelect }) => ({
          group: pad.group,
          pads: isMultiSelect || pads.length > 1 ? pads : [getCanonicalId(pad)],
        })),
      selectPads: pads =>
        updateState(() => ({
          pads: pads.map(getCanonicalId),
          isMultiSelect: pads.length > 1,
        })),
      showGroup: group => updateState(() => ({ group })),
      toggleMultiSelect: () =>
        updateState(({ isMultiSelect }) => ({ isMultiSelect: !isMultiSelect })),
    };
  }, []);

  return { ...state, ...actions };
}
