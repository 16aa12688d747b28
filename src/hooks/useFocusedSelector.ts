import { useIsFocused } from '@react-navigation/native';
import type { RootState } from '../state/store';
import { useAppSelector } from './useStore';

/** Like `useAppSelector`, but frozen while the screen is covered. Pass an inline `selector`, so that it runs again on focus. */
export function useFocusedSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const isFocused = useIsFocused();
  return useAppSelector(
    selector,
    (previous, next) => !isFocused || previous === next,
  );
}
