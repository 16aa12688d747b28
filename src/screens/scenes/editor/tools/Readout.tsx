import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../components/Text';
import {
  useOverlayField,
  type OverlayStore,
} from '../../../../components/timeline/overlayStore';
import { makeStyles, SPACE } from '../../../../theme';

interface Props<Overlay> {
  overlay: OverlayStore<Overlay>;
}

/** Shows a gesture's current value in a corner, because the finger covers the item itself. */
export function Readout<Overlay extends { readout?: string }>({
  overlay,
}: Props<Overlay>): ReactElement | null {
  const styles = useStyles();
  const text = useOverlayField(overlay, 'readout');
  if (!text) {
    return null;
  }
  return (
    <View style={styles.frame}>
      <View style={styles.readout}>
        <Text variant="mono">{text}</Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  // Its fixed size and clipping keep a change of text from laying out the layers beside it.
  frame: {
    position: 'absolute',
    top: SPACE.s,
    right: SPACE.s,
    width: 320,
    height: 64,
    alignItems: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  readout: {
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: radius.inner,
    backgroundColor: colours.raised,
  },
}));
