import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** Calls `onLeave` when the enclosing screen loses focus or the component unmounts. `onLeave` must be memoised. */
export function useOnLeave(onLeave: () => void): void {
  const navigation = useContext(NavigationContext);
  useEffect(
    () => navigation?.addListener('blur', onLeave),
    [navigation, onLeave],
  );
  useEffect(() => onLeave, [onLeave]);
}
