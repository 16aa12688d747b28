import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { SPACE, TOUCH_TARGET, TYPE } from '../theme';
import { Button, type Action } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  action?: Action;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A small caption over its content. */
export function Section({
  title,
  action,
  children,
  style,
}: Props): ReactElement {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.head}>
        <Text
          variant="caption"
          role="heading"
          aria-level={2}
          style={styles.title}
        >
          {title}
        </Text>
        {action && (
          <Button
            variant="link"
            style={styles.action}
            highlightStyle={styles.actionHighlight}
            {...action}
          />
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.s },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m, zIndex: 1 },
  title: { flex: 1 },
  // The target overflows the caption's line, so that captions with and without an action line up.
  // A link's negative right margin would overflow a list, which then scrolls sideways on focus.
  action: {
    marginVertical: (TYPE.caption.lineHeight - TOUCH_TARGET) / 2,
    marginRight: 0,
    paddingHorizontal: 0,
  },
  actionHighlight: { marginVertical: SPACE.s },
});
