import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useArrowFocus } from '../../../components/keyboard';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import type { BounceTarget } from '../../../storage/BounceRecord';
import { SPACE } from '../../../theme';
import { TARGET_ICONS } from '../targetIcons';

interface Props {
  value: BounceTarget;
  onChange: (target: BounceTarget) => void;
}

const TARGETS: { target: BounceTarget; title: string; detail: string }[] = [
  { target: 'pads', title: 'Pad stems', detail: '48 files' },
  { target: 'groups', title: 'Groups', detail: '4 mixes' },
  { target: 'stereo', title: 'Stereo', detail: '1 mix' },
];

export function TargetPicker({ value, onChange }: Props): ReactElement {
  const getFocusProps = useArrowFocus(TARGETS.length, index =>
    onChange(TARGETS[index].target),
  );
  return (
    <View role="radiogroup" aria-label="What to bounce" style={styles.row}>
      {TARGETS.map(({ target, title, detail }, index) => (
        <Card
          key={target}
          role="radio"
          label={spokenName(title, detail)}
          selected={target === value}
          padding="none"
          style={styles.tile}
          onPress={() => onChange(target)}
          {...getFocusProps(index)}
        >
          <Icon
            icon={TARGET_ICONS[target]}
            tone={target === value ? 'accent' : 'soft'}
            size={24}
          />
          <View>
            <Text variant="strong">{title}</Text>
            <Text variant="small" tone="soft">
              {detail}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.s },
  tile: { flex: 1, gap: SPACE.s, padding: 12 },
});
