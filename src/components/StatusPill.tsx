import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, SPACE, useTheme, type Tone } from '../theme';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  /** The colour of a dot before the label. */
  tone?: Tone;
  /** What screen readers say, where the dot adds to the label. */
  name?: string;
  /** Replaces the dot and the label. */
  icon?: IconShape;
}

export function StatusPill({
  label,
  tone,
  name = label,
  icon,
}: Props): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View accessible role="status" aria-label={name} style={styles.pill}>
      {icon && <Icon icon={icon} tone={tone} size={18} />}
      {!icon && tone && (
        <View style={[styles.dot, { backgroundColor: colours[tone] }]} />
      )}
      {!icon && (
        <Text variant="mono" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: SPACE.l,
  },
  dot: { width: SPACE.s, height: SPACE.s, borderRadius: SPACE.xs },
}));
