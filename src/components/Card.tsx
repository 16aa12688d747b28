import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, SPACE } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Look {
  padding?: 'none' | 's' | 'm';
  /** `well` is for grids and drawings; `dashed` is an empty place that can be filled. */
  variant?: 'card' | 'well' | 'dashed';
}

interface Still extends Pick<
  TouchableProps,
  'selected' | 'style' | 'children' | 'testID'
> {
  label?: undefined;
}

type Props = Look & (Still | TouchableProps);

/** A bordered surface. With a `label` and `onPress` it is a button. */
export function Card({
  padding = 'm',
  variant = 'card',
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const style = [
    styles.frame,
    styles[variant],
    styles[padding],
    rest.selected && styles.selected,
    rest.style,
  ];
  if (rest.label === undefined) {
    return (
      <View style={style} testID={rest.testID}>
        {rest.children}
      </View>
    );
  }
  return <Touchable {...rest} style={style} />;
}

const useStyles = makeStyles(({ colours, radius }) => ({
  frame: {
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.card,
  },
  card: { backgroundColor: colours.card },
  well: { backgroundColor: colours.well, overflow: 'hidden' },
  dashed: {
    borderStyle: 'dashed',
    borderColor: colours.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  none: {},
  s: { padding: SPACE.s },
  m: { padding: SPACE.m },
  // The ring thickens the border without moving the content.
  selected: {
    borderColor: colours.accent,
    boxShadow: `inset 0 0 0 1px ${colours.accent}`,
  },
}));
