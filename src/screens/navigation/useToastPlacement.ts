import { useIsFocused } from '@react-navigation/native';
import { useLayout } from '../../hooks/useLayout';

type ToastPlacement = 'hidden' | 'inHeader' | 'overHeader' | 'statusArea';

/** Where a screen shows the toast. It ends on a timer, so it must not move fixed controls under a finger. */
export function useToastPlacement(hasFixedControls: boolean): ToastPlacement {
  const { size, short } = useLayout();
  const isFocused = useIsFocused();
  if (!isFocused) {
    return 'hidden';
  }
  if (size === 'desktop' && !short) {
    return 'inHeader';
  }
  return hasFixedControls ? 'overHeader' : 'statusArea';
}
