import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../theme';
import { Button } from './Button';

/** A button with less padding, so that several stay on one row of a narrow phone. */
export function CompactButton(
  props: Omit<ComponentProps<typeof Button>, 'style'>,
): ReactElement {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { paddingHorizontal: SPACE.s } });
