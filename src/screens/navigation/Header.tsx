import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { useLayout } from '../../hooks/useLayout';
import { SPACE, TOUCH_TARGET } from '../../theme';
import { ConnectionPill } from './ConnectionPill';
import { CurrentToast } from './CurrentToast';
import { HeaderActivity } from './HeaderActivity';
import { HeaderTitle } from './HeaderTitle';
import { SettingsButton } from './SettingsButton';
import { ShortcutsHelp } from './ShortcutsHelp';
import { useGoBack } from './useGoBack';
import { useHasWideHeader } from './useHasWideHeader';

export interface HeaderProps {
  title: string;
  /** Follows the title softly, as in "Night bus / Scene 3". On a phone it goes beneath. */
  subtitle?: string;
  /** The screen's own buttons. A phone has room for one or two icons. */
  actions?: ReactNode;
  /** Kinds of job whose progress this screen renders itself, so that its frame omits them. */
  inlineJobKinds?: readonly string[];
  /** True where pads, keys or an editor fill the screen. The toast and the jobs then show in the header, so they resize nothing. */
  hasFixedControls?: boolean;
}

export function Header({
  title,
  subtitle,
  actions,
  inlineJobKinds,
  hasFixedControls,
}: HeaderProps): ReactElement {
  const goBack = useGoBack();
  const { size, short, low, narrow } = useLayout();
  const isWide = useHasWideHeader();
  const isPhone = size === 'phone';
  // On a small phone on its side, an editor's pickers take most of the header.
  const isFull = isPhone && short && hasFixedControls;
  const isCrowded = isFull || (narrow && Boolean(goBack || actions));
  const titleProps = { title, subtitle, isSmall: short || isCrowded };
  const connectionPill = <ConnectionPill isCompact={isCrowded} />;
  return (
    <View
      style={[
        styles.header,
        low && !subtitle && styles.low,
        short && styles.slim,
      ]}
    >
      {goBack && (
        <IconButton
          icon={ChevronLeft}
          tone="text"
          label="Back"
          onPress={goBack}
          style={styles.back}
        />
      )}
      {/* A toast can cover this view. On a phone it needs the width of the pill too. */}
      <View style={styles.labels}>
        {hasFixedControls ? (
          <HeaderActivity {...titleProps} inlineJobKinds={inlineJobKinds} />
        ) : (
          <>
            <HeaderTitle {...titleProps} />
            {isWide && <CurrentToast style={styles.toast} />}
          </>
        )}
        {isPhone && connectionPill}
      </View>
      <View style={[styles.buttons, !isPhone && styles.spaced]}>
        {actions}
        <ShortcutsHelp />
        {!isPhone && connectionPill}
      </View>
      {!isFull && <SettingsButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 64,
    paddingHorizontal: SPACE.m,
  },
  low: { minHeight: 52 },
  slim: { minHeight: TOUCH_TARGET, paddingTop: SPACE.xs, gap: SPACE.xs },
  back: { marginLeft: -12 },
  labels: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
  },
  toast: { flexShrink: 1, minWidth: 320, maxWidth: '70%' },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  spaced: { gap: SPACE.s, marginLeft: SPACE.s },
});
