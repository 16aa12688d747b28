import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../components/Button';
import { RowGroup } from '../../../../components/RowGroup';
import { Sheet } from '../../../../components/Sheet';
import { Switch } from '../../../../components/Switch';
import { TonalityDropdowns } from '../../../../components/TonalityDropdowns';
import { useEditorTools } from '../../../../hooks/useEditorTools';
import { useShortcuts } from '../../../../hooks/useShortcuts';
import type { Tonality } from '../../../../music/scales';
import { SPACE } from '../../../../theme';

interface Props {
  visible: boolean;
  onClose: () => void;
  tonality: Tonality;
  showsVelocity: boolean;
}

export function ScaleSheet({
  tonality,
  showsVelocity,
  ...sheet
}: Props): ReactElement {
  const [tools, setTools] = useEditorTools();
  const toggles = [
    {
      keys: 'L',
      label: 'Lock to scale',
      detail: 'Notes that you draw or transpose stay in the scale.',
      value: tools.isScaleLocked,
      run: () => setTools({ isScaleLocked: !tools.isScaleLocked }),
    },
    {
      keys: 'G',
      label: 'Show other pads',
      detail: "The group's other notes appear faintly.",
      value: tools.showsOtherPads,
      run: () => setTools({ showsOtherPads: !tools.showsOtherPads }),
    },
    {
      keys: 'V',
      label: 'Show the velocity lane',
      value: showsVelocity,
      run: () => setTools({ showsVelocity: !showsVelocity }),
    },
  ];
  useShortcuts(
    toggles.map(({ keys, label, run }) => ({
      section: 'Tools',
      keys,
      label,
      run,
    })),
  );

  return (
    <Sheet
      title="Scale and guides"
      subtitle="For editing only. The unit keeps its own key and scale."
      {...sheet}
    >
      <View style={styles.pickers}>
        <TonalityDropdowns
          keyLabel="Key"
          keyPrefix="Key"
          value={tonality}
          onChange={value => setTools({ tonality: value })}
        />
        {tools.tonality && (
          <Button
            variant="quiet"
            label="Use the project's"
            onPress={() => setTools({ tonality: null })}
          />
        )}
      </View>
      <RowGroup>
        {toggles.map(({ label, detail, value, run }) => (
          <Switch
            key={label}
            label={label}
            detail={detail}
            value={value}
            onChange={run}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
});
