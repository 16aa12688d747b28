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
import {
  SafeAreaView,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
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
  // Chosen once, because another modal would remount the content and lose typed text.
  const [initialSize] = useState(useLayout().size);
  return initialSize === 'phone' ? (
    <SlidingModal {...props} />
  ) : (
    <StaticModal {...props} />
  );
}

/** Fills its modal, and positions `children` for the current window size. */
function Panel({ onDismiss, wide, children }: Props): ReactElement {
  const styles = useStyles();
  const isAtBottom = useLayout().size === 'phone';
  const insets = useSafeAreaInsets();
  const panelStyle = isAtBottom
    ? [styles.sheet, { paddingBottom: insets.bottom }]
    : [styles.dialog, wide && styles.wide, { marginBottom: insets.bottom }];
  const sidePadding = {
    paddingHorizontal: Math.max(SPACE.m, insets.left, insets.right),
  };
  return (
    <View style={isAtBottom ? styles.bottom : [styles.centre, sidePadding]}>
      <Pressable
        {...BACKDROP}
        onPress={() => onDismiss?.()}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <View style={panelStyle}>{children}</View>
    </View>
  );
}

function SlidingModal({ onDismiss, ...panel }: Props): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  const sheet = useRef<ActionSheetRef>(null);
  const [slidAway, setSlidAway] = useState(false);
  const dismiss = useEffectEvent(() => onDismiss?.());

  // If the parent keeps the sheet mounted after `onDismiss`, it is shown again.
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
      drawUnderStatusBar={false}
      // `Panel` has this padding inside its background, so that it reaches the screen's edge.
      useBottomSafeAreaPadding={false}
      containerStyle={styles.slidingContainer}
    >
      <Panel
        {...panel}
        onDismiss={onDismiss && (() => sheet.current?.hide())}
      />
    </ActionSheet>
  );
}

function StaticModal({ onDismiss, ...panel }: Props): ReactElement {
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
          <SafeAreaView edges={['top']} style={styles.fill}>
            <Panel {...panel} onDismiss={onDismiss} />
          </SafeAreaView>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = makeStyles(({ colours, radius, shadow }) => ({
  // ActionSheet repositions only when its content is resized, so that must follow the window.
  slidingContainer: { height: '100%', backgroundColor: 'transparent' },
  bottom: { flex: 1, justifyContent: 'flex-end', paddingTop: SPACE.m },
  sheet: {
    flexShrink: 1,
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
    paddingVertical: SPACE.m,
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
  wide: { maxWidth: 760, maxHeight: 960 },
}));
