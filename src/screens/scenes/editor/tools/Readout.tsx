import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../components/Text';
import { makeStyles, SPACE } from '../../../../theme';

interface Props {
  text: string;
}

/** Shows a gesture's current value in a corner, because the finger covers the item itself. */
export function Readout({ text }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.readout}>
      <Text variant="mono">{text}</Text>
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  readout: {
    position: 'absolute',
    top: SPACE.s,
    right: SPACE.s,
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderRadius: radius.inner,
    backgroundColor: colours.raised,
    pointerEvents: 'none',
  },
}));
