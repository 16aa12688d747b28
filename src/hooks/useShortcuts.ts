import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useLayoutEffect,
  useRef,
  useSyncExternalStore,
  type RefObject,
} from 'react';
import type { KeyPress } from '../services/Host';
import { Listeners } from '../types/Listeners';
import { useHost } from './useWorkflows';

export interface Shortcut {
  /**
   * One combination or several: the modifiers `Mod` (Command or Control), `Shift` and `Alt`, then
   * a `KeyboardEvent.key` or `Space`. For example `'Mod+Shift+Z'` or `['ArrowUp', 'ArrowDown']`.
   */
  keys: string | readonly string[];
  label: string;
  /** The heading under which the help sheet lists it. */
  section: string;
  run: (press: KeyPress) => void;
}

const activeLists = new Set<RefObject<readonly Shortcut[]>>();
const activeListChanges = new Listeners();

/** Each of a shortcut's combinations as its modifiers followed by its key. */
export function parseKeys({ keys }: Shortcut): string[][] {
  // A final "+" is the key itself, not a separator.
  return [keys].flat().map(combination => combination.split(/\+(?=.)/));
}

function matchesPress(combination: string[], press: KeyPress): boolean {
  const key = combination[combination.length - 1];
  const pressedKey = press.key === ' ' ? 'Space' : press.key;
  // Whether a digit or a symbol needs Shift depends on the keyboard layout.
  const ignoresShift = /^[^a-z]$/i.test(key);
  return (
    key.toLowerCase() === pressedKey.toLowerCase() &&
    combination.includes('Mod') === press.command &&
    combination.includes('Alt') === press.alt &&
    (ignoresShift || combination.includes('Shift') === press.shift)
  );
}

/** Handles `shortcuts` while the caller's screen is focused. The array need not be memoised. */
export function useShortcuts(shortcuts: readonly Shortcut[]): void {
  const host = useHost();
  const isFocused = useIsFocused();
  const listRef = useRef(shortcuts);

  useLayoutEffect(() => {
    listRef.current = shortcuts;
  });

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    const unsubscribe = host.onKey(press => {
      const shortcut = listRef.current.find(candidate =>
        parseKeys(candidate).some(keys => matchesPress(keys, press)),
      );
      shortcut?.run(press);
      return shortcut !== undefined;
    });
    activeLists.add(listRef);
    activeListChanges.emit();
    return () => {
      unsubscribe();
      activeLists.delete(listRef);
      activeListChanges.emit();
    };
  }, [host, isFocused]);
}

export function getActiveShortcuts(): Shortcut[] {
  return [...activeLists].flatMap(listRef => listRef.current);
}

export function useHasShortcuts(): boolean {
  return useSyncExternalStore(
    activeListChanges.add,
    () => activeLists.size > 0,
  );
}
