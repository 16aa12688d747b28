import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../components/Text';
import { UnitPicture } from '../../components/UnitPicture';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../hooks/useStore';
import { selectThemeModel } from '../../state/settings';
import { SPACE, useTheme, type Tone } from '../../theme';
import type { Model } from '../../types/ids';

interface Props {
  /** Null draws the model of the current theme. */
  model: Model | null;
  displayText?: string;
  title: string;
  state: { label: string; tone: Tone };
  details: readonly string[];
}

const NARROW_PICTURE_WIDTH = 84;

/** The unit's picture beside its name and connection state. */
export function UnitSummary({
  model,
  displayText,
  title,
  state,
  details,
}: Props): ReactElement {
  const { colours } = useTheme();
  const { narrow } = useLayout();
  const themeModel = useAppSelector(selectThemeModel);
  return (
    <View style={styles.summary}>
      <UnitPicture
        model={model ?? themeModel}
        display={displayText}
        width={narrow ? NARROW_PICTURE_WIDTH : undefined}
      />
      <View style={styles.text}>
        <Text
          variant="display"
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </Text>
        <View style={styles.state}>
          <View
            style={[styles.dot, { backgroundColor: colours[state.tone] }]}
          />
          <Text variant="strong" tone={state.tone} style={styles.stateLabel}>
            {state.label}
          </Text>
        </View>
        {details.map(detail => (
          <Text key={detail} variant="mono" tone="soft">
            {detail}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  text: { flex: 1, gap: SPACE.xs },
  state: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  stateLabel: { flex: 1 },
  dot: { width: SPACE.s, height: SPACE.s, borderRadius: SPACE.xs },
});
