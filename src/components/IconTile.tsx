import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, type Tone } from '../theme';
import { Icon, type IconShape } from './Icon';

interface Props {
  icon: IconShape;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'accent' }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon icon={icon} tone={tone} />
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colours.well,
  },
}));
