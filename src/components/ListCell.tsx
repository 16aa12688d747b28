import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../theme';
import { Divider } from './RowGroup';

interface Props {
  index: number;
  rowCount: number;
  children: ReactNode;
}

/** Wraps each row of a FlashList, so that together they look like a `RowGroup`. */
export function ListCell({ index, rowCount, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        index === 0 && styles.first,
        index === rowCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <Divider />}
      {children}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  cell: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
