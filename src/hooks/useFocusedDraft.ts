import type { Draft } from '../music/edits/draft';
import { selectChosenView } from '../state/projects/slice';
import { useFocusedSelector } from './useFocusedSelector';

/** Like `useDraft`, but frozen while the screen is covered, so edits made above it do not re-render it. */
export function useFocusedDraft(): Draft | null {
  return useFocusedSelector(state => selectChosenView(state)?.draft ?? null);
}
