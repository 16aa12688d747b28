import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE } from '../../theme';
import { BounceTile } from '../bounce/BounceTile';
import { PadsTile } from '../pads/PadsTile';

/** Each renders one `Tile` with the given style. */
const TILES: ComponentType<{ style: StyleProp<ViewStyle> }>[] = [
  PadsTile,
  BounceTile,
];

export function ToolTiles(): ReactElement | null {
  if (TILES.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {TILES.map((ToolTile, index) => (
        <ToolTile key={index} style={styles.tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.s },
  tile: { flex: 1 },
});
