import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import Layers from 'lucide-react-native/icons/layers';
import Piano from 'lucide-react-native/icons/piano';
import Scissors from 'lucide-react-native/icons/scissors';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type IconShape } from '../../../components/Icon';
import { useArrowFocus } from '../../../components/keyboard';
import { Segmented } from '../../../components/Segmented';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../hooks/useLayout';
import { EFFECT_DEFINITIONS } from '../../../music/processing/effectDefinitions';
import { count } from '../../../text/quantities';
import { SPACE } from '../../../theme';
import { formatStemNames } from './editorText';
import type { Tool, Workspace } from './useWorkspace';

interface Props {
  workspace: Workspace;
}

const TOOL_LABELS: Record<
  Tool,
  { name: string; shortName?: string; icon: IconShape }
> = {
  edit: { name: 'Edit', icon: AudioWaveform },
  effects: { name: 'Effects', icon: SlidersHorizontal },
  chop: { name: 'Chop', icon: Scissors },
  stems: { name: 'Stems', icon: Layers },
  multiSample: { name: 'Multi-sample', shortName: 'Multi', icon: Piano },
};

function describeTool(tool: Tool, { editor }: Workspace): string {
  const { chain, stemNames, zones } = editor.edit;
  switch (tool) {
    case 'edit':
      return 'Crop, level and size';
    case 'effects':
      return (
        chain
          .map(({ effect }) => EFFECT_DEFINITIONS[effect.kind].label)
          .join(', ') || 'Nine, in any order'
      );
    case 'chop':
      return 'Slice it across pads';
    case 'stems':
      return stemNames.length > 0
        ? formatStemNames(stemNames)
        : 'Pull the parts apart';
    case 'multiSample':
      return zones.length > 0
        ? count(zones.length, 'zone')
        : 'Notes across the keys';
  }
}

export function ToolTabs({ workspace }: Props): ReactElement {
  const { size, short } = useLayout();
  const options = workspace.tools.map(value => {
    const { name, shortName = name } = TOOL_LABELS[value];
    return { value, name, label: size === 'phone' || short ? shortName : name };
  });
  return (
    <Segmented
      label="Tools"
      options={options}
      value={workspace.tool}
      onChange={workspace.selectTool}
    />
  );
}

export function ToolList({ workspace }: Props): ReactElement {
  const { tools, selectTool } = workspace;
  const getFocusProps = useArrowFocus(tools.length, index =>
    selectTool(tools[index]),
  );
  return (
    <View role="tablist" aria-label="Tools" style={styles.list}>
      {tools.map((tool, index) => {
        const { name, icon } = TOOL_LABELS[tool];
        const isSelected = tool === workspace.tool;
        return (
          <Card
            key={tool}
            role="tab"
            label={name}
            selected={isSelected}
            onPress={() => selectTool(tool)}
            style={styles.card}
            {...getFocusProps(index)}
          >
            <View style={styles.heading}>
              <Icon
                icon={icon}
                tone={isSelected ? 'accent' : 'soft'}
                size={18}
              />
              <Text variant="strong">{name}</Text>
            </View>
            <Text variant="small" tone="soft" numberOfLines={2}>
              {describeTool(tool, workspace)}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.s },
  card: { gap: SPACE.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
});
