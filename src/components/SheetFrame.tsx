import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import ActionSheet, { type ActionSheetRef } from 'react-native-actions-sheet';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useLayout } from '../hooks/useLayout';
import { makeStyles, SPACE, useTheme, withAlpha } from '../theme';

interface Props {
  /** Absent while the sheet must stay open. */
  onDismiss?: () => void;
  wide?: boolean;
  children: ReactNode;
}

const SCRIM_OPACITY = 0.6;
// The Close button and Escape do the same for keyboards and screen readers.
const BACKDROP = { accessible: false, tabIndex: -1 } as const;

export function SheetFrame(props: Props): ReactElement {
  // Chosen once: a change of frame, as when a phone is turned, would lose typed text.
  const [openedOn] = useState(useLayout().size);
  return openedOn === 'phone' ? (
    <BottomFrame {...props} />
  ) : (
    <CentredFrame {...props} />
  );
}

function BottomFrame({ onDismiss, children }: Props): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const sheet = useRef<ActionSheetRef>(null);
  const [slidAway, setSlidAway] = useState(false);
  const dismiss = useEffectEvent(() => onDismiss?.());

  // The owner has the last word: a sheet that slid away and is still wanted comes back.
  useEffect(() => {
    if (slidAway) {
      dismiss();
      setSlidAway(false);
    } else {
      sheet.current?.show();
    }
  }, [slidAway]);

  return (
    <ActionSheet
      ref={sheet}
      animated={!useReducedMotion()}
      closable={onDismiss !== undefined}
      closeOnPressBack={onDismiss !== undefined}
      onClose={() => setSlidAway(true)}
      disableElevation
      overlayColor={colours.scrim}
      defaultOverlayOpacity={SCRIM_OPACITY}
      backdropProps={BACKDROP}
      containerStyle={styles.sheet}
    >
      {children}
    </ActionSheet>
  );
}

function CentredFrame({ onDismiss, wide, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={() => onDismiss?.()}
    >
      {/* On Android a modal is outside the app's own gesture root. */}
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <SafeAreaView style={styles.centre}>
            <Pressable
              {...BACKDROP}
              onPress={() => onDismiss?.()}
              style={[StyleSheet.absoluteFill, styles.backdrop]}
            />
            <View style={[styles.dialog, wide && styles.wide]}>{children}</View>
          </SafeAreaView>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colours, radius, shadow }) => ({
  sheet: {
    backgroundColor: colours.page,
    borderTopLeftRadius: radius.card + SPACE.xs,
    borderTopRightRadius: radius.card + SPACE.xs,
    boxShadow: `0 -1px 0 ${colours.line}`,
  },
  scrim: { flex: 1, backgroundColor: withAlpha(colours.scrim, SCRIM_OPACITY) },
  fill: { flex: 1 },
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.m,
  },
  backdrop: { cursor: 'auto' },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    maxHeight: 760,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.card + SPACE.xs,
    backgroundColor: colours.page,
    boxShadow: shadow,
  },
  wide: { maxWidth: 760 },
}));
