import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { SPACE, TOUCH_TARGET } from '../../theme';
import { HeaderStatus } from './HeaderStatus';
import { ShortcutsHelp } from './ShortcutsHelp';
import { useGoBack } from './useGoBack';

export interface HeaderProps {
  title: string;
  /** Follows the title softly, as in "Night bus / Scene 3". On a phone it goes beneath. */
  subtitle?: string;
  /** Buttons before the connection pill. A phone has room for one or two icons. */
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  actions,
  toast,
}: HeaderProps & { toast?: ReactNode }): ReactElement {
  const goBack = useGoBack();
  const { size, short, low, narrow } = useLayout();
  const stacked = size === 'phone' && Boolean(subtitle);
  const isCrowded = narrow && Boolean(goBack || actions);
  const titleSize = (stacked || short || isCrowded) && styles.smallTitle;
  return (
    <View
      style={[
        styles.header,
        low && !stacked && styles.low,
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
      <View style={styles.words}>
        <Text
          variant="title"
          role="heading"
          aria-level={1}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={titleSize}
        >
          {title}
          {subtitle && !stacked ? (
            <Text
              variant="title"
              tone="soft"
              maxFontSizeMultiplier={1.3}
              style={titleSize}
            >{` / ${subtitle}`}</Text>
          ) : null}
        </Text>
        {stacked && (
          <Text
            variant="small"
            tone="soft"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {toast}
      {actions ? (
        <View style={[styles.actions, size !== 'phone' && styles.spaced]}>
          {actions}
        </View>
      ) : null}
      <ShortcutsHelp />
      <HeaderStatus isCompact={isCrowded} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: 64,
    paddingHorizontal: SPACE.m,
  },
  low: { minHeight: 52 },
  slim: { minHeight: TOUCH_TARGET, paddingTop: SPACE.xs },
  back: { marginLeft: -12, marginRight: -SPACE.s },
  words: { flex: 1 },
  smallTitle: { fontSize: 20, lineHeight: 26 },
  actions: { flexDirection: 'row', alignItems: 'center' },
  spaced: { gap: SPACE.s },
});
