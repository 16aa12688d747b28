import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { makeStyles, SPACE } from '../theme';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The bar at the foot of a screen that holds its main actions. */
export function FooterBar({ children, style }: Props): ReactElement {
  const styles = useStyles();
  const { short } = useLayout();
  return (
    <View style={[styles.bar, short && styles.slim, style]}>{children}</View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  bar: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingVertical: 10,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.bar,
  },
  slim: { paddingVertical: SPACE.xs },
}));
