import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { spokenName } from '../../../components/spokenName';
import { SwitchMark } from '../../../components/Switch';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useLayout } from '../../../hooks/useLayout';
import { usePlaySettings } from '../../../hooks/usePlaySettings';
import { SPACE } from '../../../theme';
import { useClockSource } from './useClockSource';

interface Props {
  /** Opens the controls that are not among `children`. */
  onOpenSheet?: () => void;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ArpeggioPanel({
  onOpenSheet,
  children,
  style,
}: Props): ReactElement {
  const [{ arpeggio, isArpeggioEnabled }, changeSettings] = usePlaySettings();
  const source = useClockSource();
  const { narrow } = useLayout();
  const rateAndRange = `${arpeggio.rate} · ${arpeggio.octaveCount} oct`;
  const summary = `${rateAndRange} · ${source.name}`;
  const summaryText = (
    <Text
      variant="mono"
      tone="soft"
      numberOfLines={2}
      maxFontSizeMultiplier={1.2}
      style={styles.summaryText}
    >
      {narrow ? `${rateAndRange}\n${source.name}` : summary}
    </Text>
  );

  return (
    <Card padding="none" style={style}>
      <View style={styles.header}>
        <Touchable
          role="switch"
          label="Arpeggiator"
          selected={isArpeggioEnabled}
          onPress={() =>
            changeSettings({ isArpeggioEnabled: !isArpeggioEnabled })
          }
          style={styles.toggle}
        >
          <SwitchMark on={isArpeggioEnabled} />
          <Text variant="strong" maxFontSizeMultiplier={1.3}>
            {onOpenSheet ? 'Arp' : 'Arpeggiator'}
          </Text>
        </Touchable>
        {onOpenSheet ? (
          <Touchable
            label={spokenName('Arpeggio settings', summary)}
            onPress={onOpenSheet}
            style={styles.summary}
          >
            {summaryText}
            <Icon icon={ChevronRight} tone="soft" size={16} />
          </Touchable>
        ) : (
          <View style={styles.summary}>{summaryText}</View>
        )}
      </View>
      {children && <View style={styles.controls}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row' },
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    paddingHorizontal: SPACE.s,
    borderRadius: SPACE.s,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingRight: 12,
    borderRadius: SPACE.s,
  },
  summaryText: { flexShrink: 1, textAlign: 'right' },
  controls: {
    gap: SPACE.s,
    paddingHorizontal: SPACE.s,
    paddingBottom: SPACE.s,
  },
});
