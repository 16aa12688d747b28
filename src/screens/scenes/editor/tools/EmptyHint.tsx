import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../../components/Text';
import { makeStyles, SPACE } from '../../../../theme';

interface Props {
  text: string;
}

/** Says what to do on an empty grid, without blocking it. */
export function EmptyHint({ text }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.hint}>
      <Text variant="small" tone="soft" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  hint: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: '18%',
    maxWidth: '80%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    borderRadius: radius.inner,
    backgroundColor: colours.card,
    pointerEvents: 'none',
  },
  text: { textAlign: 'center' },
}));
