import {
  Children,
  Fragment,
  isValidElement,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, SPACE } from '../theme';
import { Card } from './Card';

interface Props {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The line between rows. A long list takes it as its `ItemSeparatorComponent`. */
export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

/** A card of rows with lines between them. */
export function RowGroup({ children, style }: Props): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding="none" style={[styles.group, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  group: { overflow: 'hidden' },
  divider: {
    height: 1,
    marginHorizontal: SPACE.m,
    backgroundColor: colours.line,
  },
}));
