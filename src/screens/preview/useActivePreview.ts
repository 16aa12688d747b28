import { useIsFocused } from '@react-navigation/native';
import { usePreview } from '../../hooks/usePreview';
import type { PreviewState } from '../../workflows/preview/PreviewState';

/** The state of the running Preview. Null while it is idle or the screen is not focused. */
export function useActivePreview(): PreviewState | null {
  const isFocused = useIsFocused();
  const { state } = usePreview();
  return isFocused && state.status !== 'idle' ? state : null;
}
