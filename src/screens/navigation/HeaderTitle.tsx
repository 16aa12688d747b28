import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { MAX_BAR_FONT_SCALE } from '../../theme';

export interface HeaderTitleProps {
  title: string;
  subtitle?: string;
  isSmall: boolean;
  maxFontScale?: number;
}

export function HeaderTitle({
  title,
  subtitle,
  isSmall,
  maxFontScale = MAX_BAR_FONT_SCALE,
}: HeaderTitleProps): ReactElement {
  const isStacked = useLayout().size === 'phone' && Boolean(subtitle);
  const titleStyle = (isStacked || isSmall) && styles.smallTitle;
  return (
    <View style={styles.container}>
      <Text
        variant="title"
        role="heading"
        aria-level={1}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
        style={titleStyle}
      >
        {title}
        {subtitle && !isStacked ? (
          <Text
            variant="title"
            tone="soft"
            maxFontSizeMultiplier={maxFontScale}
            style={titleStyle}
          >{` / ${subtitle}`}</Text>
        ) : null}
      </Text>
      {isStacked && (
        <Text
          variant="small"
          tone="soft"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale}
        >
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  smallTitle: { fontSize: 20, lineHeight: 26 },
});
