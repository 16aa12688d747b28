import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { makeStyles, SPACE, withAlpha } from '../theme';
import { Button, type Action } from './Button';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';

interface Props {
  icon?: IconShape;
  /** A drawing, in place of the icon. */
  picture?: ReactNode;
  title: string;
  /** 1 where this is the whole screen, with no header above it. */
  headingLevel?: 1 | 2;
  /** What to do next. */
  message: string;
  actions?: readonly Action[];
  /** False if the first action is not the main one, such as Cancel. */
  hasMainAction?: boolean;
}

export function EmptyState({
  icon,
  picture,
  title,
  headingLevel = 2,
  message,
  actions = [],
  hasMainAction = true,
}: Props): ReactElement {
  const styles = useStyles();
  // A short window needs the room for the first action.
  const { short } = useLayout();
  return (
    <View style={styles.empty}>
      {picture}
      {icon && !short && (
        <View style={styles.badge}>
          <Icon icon={icon} tone="accent" size={30} />
        </View>
      )}
      <View style={styles.words}>
        <Text
          variant="heading"
          role="heading"
          aria-level={headingLevel}
          style={styles.centred}
        >
          {title}
        </Text>
        <Text tone="soft" style={styles.centred}>
          {message}
        </Text>
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              variant={hasMainAction && index === 0 ? 'primary' : 'secondary'}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.m,
    padding: SPACE.l,
  },
  badge: {
    padding: SPACE.m,
    borderWidth: 1,
    borderColor: withAlpha(colours.accent, 0.3),
    borderRadius: radius.button * 2,
    backgroundColor: withAlpha(colours.accent, 0.1),
  },
  words: { maxWidth: 380, gap: SPACE.xs },
  centred: { textAlign: 'center' },
  actions: { width: '100%', maxWidth: 260, gap: SPACE.s, marginTop: SPACE.s },
}));
