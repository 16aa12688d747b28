import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../theme';
import { Card } from './Card';
import { Icon, type IconShape } from './Icon';
import { spokenName } from './spokenName';
import { Text } from './Text';
import type { TouchableProps } from './Touchable';

interface Props extends Partial<Omit<TouchableProps, 'children'>> {
  title: string;
  detail?: string;
  icon?: IconShape;
  onPress: () => void;
}

/** A large choice. Give tiles in a row `flex: 1` to share it. */
export function Tile({
  title,
  detail,
  icon,
  label = spokenName(title, detail),
  style,
  ...rest
}: Props): ReactElement {
  return (
    <Card label={label} style={[styles.tile, style]} {...rest}>
      {icon && <Icon icon={icon} tone="accent" size={24} />}
      <View>
        <Text variant="heading">{title}</Text>
        {detail ? (
          <Text variant="small" tone="soft">
            {detail}
          </Text>
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { gap: SPACE.s },
});
