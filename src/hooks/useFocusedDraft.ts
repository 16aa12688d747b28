import { useIsFocused } from '@react-navigation/native';
import type { Draft } from '../music/edits/draft';
import { selectChosenView } from '../state/projects/slice';
import { useAppSelector } from './useStore';

/** Like `useDraft`, but frozen while the screen is covered, so edits made above it do not re-render it. */
export function useFocusedDraft(): Draft | null {
  const isFocused = useIsFocused();
  return useAppSelector(
    state => selectChosenView(state)?.draft ?? null,
    (previous, next) => !isFocused || previous === next,
  );
}
