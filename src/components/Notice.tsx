import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { makeStyles, SPACE, withAlpha } from '../theme';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { spokenName } from './spokenName';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

const ICONS = {
  info: Info,
  good: CircleCheck,
  warning: TriangleAlert,
  bad: CircleAlert,
};

interface Props {
  tone?: keyof typeof ICONS;
  title?: string;
  message: string;
  actions?: readonly Action[];
  onDismiss?: () => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** Says what happened, that nothing was lost if so, and what to do. */
export function Notice({
  tone = 'info',
  title,
  message,
  actions = [],
  onDismiss,
  children,
  style,
  ref,
}: Props): ReactElement {
  const styles = useStyles();
  const urgent = tone === 'warning' || tone === 'bad';
  useAnnouncement(urgent ? spokenName(title, message) : null);
  return (
    <View
      ref={ref}
      role={urgent ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, styles[tone], style]}
    >
      <Icon icon={ICONS[tone]} tone={tone === 'info' ? 'soft' : tone} />
      <View style={styles.body}>
        <View>
          {title ? <Text variant="strong">{title}</Text> : null}
          <Text style={styles.message}>{message}</Text>
        </View>
        {children}
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} {...action} />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label="Dismiss"
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const PADDING = 12;

function tinted(colour: string): ViewStyle {
  return {
    borderColor: withAlpha(colour, 0.45),
    backgroundColor: withAlpha(colour, 0.09),
  };
}

const useStyles = makeStyles(({ colours, radius }) => ({
  notice: {
    flexDirection: 'row',
    gap: PADDING,
    padding: PADDING,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  info: { borderColor: colours.line, backgroundColor: colours.card },
  good: tinted(colours.good),
  warning: tinted(colours.warning),
  bad: tinted(colours.bad),
  body: { flex: 1, gap: SPACE.s },
  message: { fontSize: 14, lineHeight: 20 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  dismiss: { margin: -PADDING },
}));
