import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../../components/Button';
import { SPACE } from '../../theme';

interface Props {
  actions: readonly Action[];
}

/** Buttons in two columns. An odd last one takes the whole row. */
export function ActionGrid({ actions }: Props): ReactElement {
  return (
    <View style={styles.grid}>
      {actions.map(action => (
        <Button key={action.label} {...action} style={styles.button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  button: { flexGrow: 1, flexBasis: '40%' },
});
