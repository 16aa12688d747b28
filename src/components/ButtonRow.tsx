import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { SPACE } from '../theme';

interface Props {
  children: ReactNode;
}

/** Buttons that share a phone's width, and sit at the right of a wider window. They wrap when they must. */
export function ButtonRow({ children }: Props): ReactElement {
  const cell = useLayout().size === 'phone' ? styles.shared : styles.fitted;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child => child && <View style={cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.s,
  },
  shared: { flexGrow: 1, maxWidth: '100%' },
  fitted: { minWidth: 120 },
});
