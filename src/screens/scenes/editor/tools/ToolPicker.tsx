import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconShape } from '../../../../components/Icon';
import { IconButton } from '../../../../components/IconButton';
import { useShortcuts } from '../../../../hooks/useShortcuts';

export interface ToolOption<Tool> {
  tool: Tool;
  label: string;
  icon: IconShape;
  /** The shortcut that selects it. */
  keys: string;
}

interface Props<Tool> {
  options: readonly ToolOption<Tool>[];
  value: Tool;
  onChange: (tool: Tool) => void;
}

export function ToolPicker<Tool>({
  options,
  value,
  onChange,
}: Props<Tool>): ReactElement {
  useShortcuts(
    options.map(({ tool, label, keys }) => ({
      section: 'Tools',
      keys,
      label,
      run: () => onChange(tool),
    })),
  );
  return (
    <View style={styles.tools}>
      {options.map(({ tool, label, icon }) => (
        <IconButton
          key={label}
          label={label}
          icon={icon}
          selected={tool === value}
          onPress={() => onChange(tool)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', marginRight: 'auto' },
});
