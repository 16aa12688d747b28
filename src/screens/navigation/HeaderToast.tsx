import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useLayout } from '../../hooks/useLayout';
import { CurrentToast } from './CurrentToast';

/** Whether the header has room for the toast. Otherwise `StatusArea` shows it. */
export function useHasHeaderToast(): boolean {
  const { size, short } = useLayout();
  return size === 'desktop' && !short;
}

/** The current toast beside the title, where it neither covers nor moves the content. */
export function HeaderToast(): ReactElement | null {
  const hasHeaderToast = useHasHeaderToast();
  const isFocused = useIsFocused();
  if (!hasHeaderToast || !isFocused) {
    return null;
  }
  return <CurrentToast style={styles.toast} />;
}

const styles = StyleSheet.create({
  toast: { flexShrink: 1, minWidth: 320, maxWidth: '50%' },
});
