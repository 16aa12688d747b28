import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import {
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useLayout } from '../hooks/useLayout';
import { makeStyles, MAX_BAR_FONT_SCALE, SPACE, withAlpha } from '../theme';
import type { Milliseconds } from '../types/units';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  message: string;
  /** When the timeout began, since the epoch. Defaults to the time of mounting. */
  shownTime?: Milliseconds;
  isError?: boolean;
  /** Such as Undo. Its handler must dismiss the toast; `onDismiss` is not called. */
  action?: Action;
  onDismiss: () => void;
  /** Makes the toast fit in a header: `message` is truncated, and a press on it calls this. */
  onExpand?: () => void;
  style?: StyleProp<ViewStyle>;
}

const TIME_TO_READ: Milliseconds = 5000;
const TIME_TO_ACT: Milliseconds = 10000;
const MIN_TIMEOUT: Milliseconds = 1000;

/** A passing message, which waits while it has the pointer or the focus. Give each new one a new `key`. */
export function Toast({
  message,
  shownTime,
  isError = false,
  action,
  onDismiss,
  onExpand,
  style,
}: Props): ReactElement {
  const styles = useStyles();
  const { size, short, narrow } = useLayout();
  const hasLargeText = useWindowDimensions().fontScale > 1;
  const [held, setHeld] = useState(false);
  const expire = useEffectEvent(onDismiss);
  const lifetime = action || isError ? TIME_TO_ACT : TIME_TO_READ;
  useAnnouncement(message);

  useEffect(() => {
    if (!held) {
      const age = shownTime === undefined ? 0 : Date.now() - shownTime;
      const timer = setTimeout(
        () => expire(),
        Math.max(lifetime - age, MIN_TIMEOUT),
      );
      return () => clearTimeout(timer);
    }
  }, [held, lifetime, message, shownTime]);

  return (
    <View
      role="status"
      aria-live="polite"
      onPointerEnter={() => setHeld(true)}
      onPointerLeave={() => setHeld(false)}
      onFocus={() => setHeld(true)}
      onBlur={() => setHeld(false)}
      style={[
        styles.toast,
        isError && styles.error,
        onExpand && styles.compact,
        style,
      ]}
    >
      {isError && !(onExpand && narrow) && (
        <Icon icon={CircleAlert} tone="bad" />
      )}
      {onExpand ? (
        <Touchable
          label={message}
          accessibilityHint="Shows the whole message"
          onPress={onExpand}
          style={styles.expandButton}
        >
          <Text
            variant="label"
            numberOfLines={short || hasLargeText ? 2 : 3}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.compactMessage}
          >
            {message}
          </Text>
        </Touchable>
      ) : (
        <Text variant="label" style={styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} variant="link" />}
      {(!onExpand || size === 'desktop') && (
        <IconButton
          icon={X}
          label="Dismiss"
          onPress={onDismiss}
          style={styles.dismissButton}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.s,
    borderWidth: 1,
    borderColor: colours.soft,
    borderRadius: radius.card,
    backgroundColor: withAlpha(colours.text, 0.08),
  },
  error: {
    borderColor: colours.bad,
    backgroundColor: withAlpha(colours.bad, 0.1),
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: SPACE.s,
    paddingRight: SPACE.xs,
  },
  dismissButton: { marginRight: -SPACE.s },
  compact: { paddingLeft: 10, borderRadius: radius.inner },
  expandButton: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
  compactMessage: { fontSize: 13, lineHeight: 15, marginVertical: 1 },
}));
