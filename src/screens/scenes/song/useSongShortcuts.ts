import { useShortcuts, type Shortcut } from '../../../hooks/useShortcuts';
import { useAppDispatch } from '../../../hooks/useStore';
import { createRange } from '../../../music/arrange/indexRange';
import { clamp } from '../../../music/limits';
import type { KeyPress } from '../../../services/Host';
import { showToast } from '../../../state/toast';
import type { PositionActions } from './usePositionActions';
import type { SongSelection } from './useSongSelection';

const NAVIGATION_KEYS = ['ArrowUp', 'ArrowDown', 'Home', 'End'];

const ACTION_SHORTCUTS: {
  name: keyof PositionActions;
  keys: Shortcut['keys'];
  label: string;
  movesFocus?: boolean;
}[] = [
  { name: 'moveUp', keys: 'Alt+ArrowUp', label: 'Move up', movesFocus: true },
  {
    name: 'moveDown',
    keys: 'Alt+ArrowDown',
    label: 'Move down',
    movesFocus: true,
  },
  { name: 'duplicate', keys: 'Mod+D', label: 'Duplicate', movesFocus: true },
  { name: 'repeat', keys: 'R', label: 'Repeat' },
  { name: 'makeUnique', keys: 'U', label: 'Make unique' },
  {
    name: 'remove',
    keys: ['Delete', 'Backspace'],
    label: 'Remove',
    movesFocus: true,
  },
  { name: 'loop', keys: 'L', label: 'Loop the selection' },
  { name: 'open', keys: 'E', label: 'Open the scene' },
];

export function useSongShortcuts(
  positionCount: number,
  selection: SongSelection,
  actions: PositionActions | null,
): void {
  const dispatch = useAppDispatch();
  const { focusPosition, focusRevealed, selectRange } = selection.actions;

  function handleNavigationKey({ key, shift }: KeyPress): void {
    const activeIndex = selection.activeIndex ?? -1;
    const targetIndices: Record<string, number> = {
      ArrowUp: activeIndex - 1,
      ArrowDown: activeIndex + 1,
      Home: 0,
      End: positionCount - 1,
    };
    if (positionCount > 0) {
      focusPosition(clamp(targetIndices[key], 0, positionCount - 1), shift);
    }
  }

  function runAction(name: keyof PositionActions, movesFocus: boolean): void {
    const action = actions?.[name];
    if (action && !action.disabled) {
      action.onPress();
      if (movesFocus) {
        focusRevealed();
      }
    } else if (action?.detail) {
      dispatch(showToast(action.detail));
    }
  }

  const section = 'Song';
  useShortcuts([
    {
      section,
      keys: NAVIGATION_KEYS,
      label: 'Select a position',
      run: handleNavigationKey,
    },
    {
      section,
      keys: NAVIGATION_KEYS.map(key => `Shift+${key}`),
      label: 'Select a range',
      run: handleNavigationKey,
    },
    {
      section,
      keys: 'Mod+A',
      label: 'Select all',
      run: () =>
        selectRange(positionCount > 0 ? createRange(0, positionCount) : null),
    },
    {
      section,
      keys: 'Escape',
      label: 'Select none',
      run: () => selectRange(null),
    },
    ...ACTION_SHORTCUTS.map(({ name, keys, label, movesFocus = false }) => ({
      section,
      keys,
      label,
      run: () => runAction(name, movesFocus),
    })),
  ]);
}
