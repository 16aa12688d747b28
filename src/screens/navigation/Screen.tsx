import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  type ReactElement,
  type ReactNode,
} from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme';
import { Header, type HeaderProps } from './Header';
import { StatusArea } from './StatusArea';

interface Props extends HeaderProps {
  /** False for an editor or a FlashList, which then fills the screen. */
  scrolls?: boolean;
  /** How far the content spreads: one column of rows, a few columns, or the whole window. */
  width?: 'column' | 'wide' | 'full';
  /** Stays in view below the content, from edge to edge. Usually a `FooterBar`. */
  footer?: ReactNode;
  /** False for a split view whose pane renders the `StatusArea` above its own footer. */
  hasStatusArea?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The edges of the window that no tab bar or rail covers. */
function useOpenEdges(): Edge[] {
  const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const { size } = useLayout();
  if (!inTabs) {
    return ['top', 'right', 'bottom', 'left'];
  }
  return ['top', 'right', size === 'desktop' ? 'bottom' : 'left'];
}

/** The frame of every screen. */
export function Screen({
  scrolls = true,
  width = scrolls ? 'wide' : 'full',
  footer,
  hasStatusArea = true,
  contentStyle,
  children,
  ...header
}: Props): ReactElement {
  const navigation = useNavigation();
  const title = [header.title, header.subtitle].filter(Boolean).join(' / ');
  const content = [styles.content, styles[width], contentStyle];

  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <SafeAreaView role="main" edges={useOpenEdges()} style={styles.fill}>
        <Header {...header} />
        <View style={styles.fill}>
          {scrolls ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.scrolled, content]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fixed, content]}>{children}</View>
          )}
        </View>
        {hasStatusArea && !header.hasFixedControls && (
          <StatusArea inlineJobKinds={header.inlineJobKinds} />
        )}
        {footer}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { alignSelf: 'center', width: '100%', paddingHorizontal: SPACE.m },
  scrolled: { flexGrow: 1, gap: SPACE.m, paddingBottom: SPACE.l },
  fixed: { flex: 1, gap: SPACE.s },
  column: { maxWidth: 720 },
  wide: { maxWidth: 1360 },
  full: {},
});
