import CircleAlert from 'lucide-react-native/icons/circle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, SPACE, withAlpha } from '../theme';
import type { Milliseconds } from '../types/units';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  message: string;
  /** When the timeout began, since the epoch. Defaults to the time of mounting. */
  shownTime?: Milliseconds;
  isError?: boolean;
  /** Such as Undo. Its handler must dismiss the toast; `onDismiss` is not called. */
  action?: Action;
  onDismiss: () => void;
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
  style,
}: Props): ReactElement {
  const styles = useStyles();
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
      style={[styles.toast, isError && styles.error, style]}
    >
      {isError && <Icon icon={CircleAlert} tone="bad" />}
      <Text variant="label" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} variant="link" />}
      <IconButton icon={X} label="Dismiss" onPress={onDismiss} />
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingLeft: SPACE.m,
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
}));
