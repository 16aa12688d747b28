import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { makeStyles, SPACE } from '../theme';
import { DialogOutlet } from './DialogHost';
import { IconButton } from './IconButton';
import { SheetFrame } from './SheetFrame';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** Stays in view below the content. Usually a `ButtonRow`. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, such as a FlashList: it gets a tall box to fill. */
  scrolls?: boolean;
  /** False leaves only the buttons to close it, so that a stray tap loses no typed text. */
  dismissible?: boolean;
  wide?: boolean;
  children?: ReactNode;
}

/**
 * A bottom sheet on a phone, and a centred dialog in a wider window.
 * To open one over another, render it among the first one's children: iOS requires that.
 */
export function Sheet({
  visible,
  onClose,
  title,
  subtitle,
  footer,
  scrolls = true,
  dismissible = true,
  wide,
  children,
}: SheetProps): ReactElement | null {
  const styles = useStyles();
  if (!visible) {
    return null;
  }
  return (
    <SheetFrame onDismiss={dismissible ? onClose : undefined} wide={wide}>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text
            variant="heading"
            role="heading"
            aria-level={2}
            numberOfLines={3}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="small" tone="soft">
              {subtitle}
            </Text>
          ) : null}
        </View>
        <IconButton icon={X} label="Close" onPress={onClose} />
      </View>
      {scrolls ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.box]}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <DialogOutlet />
    </SheetFrame>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  head: {
    flexDirection: 'row',
    gap: SPACE.s,
    padding: SPACE.s,
    paddingLeft: SPACE.m,
  },
  words: { flex: 1, justifyContent: 'center', paddingVertical: SPACE.xs },
  scroller: { flexGrow: 0 },
  content: { gap: SPACE.m, paddingHorizontal: SPACE.m, paddingBottom: SPACE.m },
  box: { height: 560, flexShrink: 1 },
  footer: {
    gap: SPACE.s,
    padding: SPACE.m,
    borderTopWidth: 1,
    borderColor: colours.line,
  },
}));
