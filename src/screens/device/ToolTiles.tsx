import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../theme';
import { BounceTile } from '../bounce/BounceTile';
import { PadsTile } from '../pads/PadsTile';

export function ToolTiles(): ReactElement {
  return (
    <View style={styles.row}>
      <PadsTile style={styles.tile} />
      <BounceTile style={styles.tile} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.s },
  tile: { flex: 1 },
});
