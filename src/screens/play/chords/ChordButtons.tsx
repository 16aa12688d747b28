import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Option } from '../../../components/Option';
import { Segmented } from '../../../components/Segmented';
import { usePlaySettings } from '../../../hooks/usePlaySettings';
import { useSize } from '../../../hooks/useSize';
import { useHost } from '../../../hooks/useWorkflows';
import { useTouchGesture } from '../useTouchGesture';
import { EXTENSION_OPTIONS, TRIAD_OPTIONS } from './chordOptions';

interface RowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Selects on touch down. A plain press would not register while another finger holds a key. */
function ChordButtonRow<Value>({
  style,
  ...segmented
}: RowProps<Value>): ReactElement {
  const { options, onChange, disabled } = segmented;
  const host = useHost();
  const { width, onLayout } = useSize();
  const gesture = useTouchGesture({
    onDown({ x }) {
      const option = options[Math.floor((x / width) * options.length)];
      if (option && !disabled) {
        onChange(option.value);
        host.haptic();
      }
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={style}>
        <Segmented role="radio" hasEqualWidths {...segmented} />
      </View>
    </GestureDetector>
  );
}

/** Two sibling rows, which the parent lays out. */
export function ChordButtons({
  rowStyle,
}: {
  rowStyle?: StyleProp<ViewStyle>;
}): ReactElement {
  const [settings, changeSettings] = usePlaySettings();
  return (
    <>
      <ChordButtonRow
        label="Chord"
        options={[
          { value: null, label: 'Single', name: 'Single notes' },
          ...TRIAD_OPTIONS,
        ]}
        value={settings.triad}
        onChange={triad => changeSettings({ triad })}
        style={rowStyle}
      />
      <ChordButtonRow
        label="Extension"
        options={[{ value: null, label: 'None' }, ...EXTENSION_OPTIONS]}
        value={settings.extension}
        disabled={settings.triad === null}
        onChange={extension => changeSettings({ extension })}
        style={rowStyle}
      />
    </>
  );
}
