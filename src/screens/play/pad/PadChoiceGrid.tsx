import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { GroupPicker } from '../../../components/GroupPicker';
import { Icon } from '../../../components/Icon';
import { spokenName } from '../../../components/spokenName';
import { Text } from '../../../components/Text';
import { usePlaySettings } from '../../../hooks/usePlaySettings';
import type { PlayTarget } from '../../../hooks/usePlayTarget';
import { getPadReadiness } from '../../../music/chords/padReadiness';
import {
  getPadSoundName,
  PAD_NUMBERS,
  padAt,
  padKey,
  padName,
} from '../../../music/pads';
import { SPACE } from '../../../theme';

export function PadChoiceGrid({
  target,
}: {
  target: PlayTarget;
}): ReactElement {
  const { project, sounds } = target;
  const [, changeSettings] = usePlaySettings();
  const [group, setGroup] = useState(target.pad.group);

  return (
    <View style={styles.picker}>
      <GroupPicker value={group} onChange={setGroup} />
      <View style={styles.grid}>
        {PAD_NUMBERS.map(number => {
          const id = { group, pad: number };
          const pad = padAt(project, id);
          const soundName = getPadSoundName(pad, sounds);
          const isReady =
            pad.slot > 0 && getPadReadiness(project, id, false).isReady;
          return (
            <Card
              key={number}
              padding="s"
              label={spokenName(
                `Pad ${padName(id)}`,
                soundName,
                isReady ? 'ready' : undefined,
              )}
              selected={padName(id) === padName(target.pad)}
              disabled={pad.slot === 0}
              onPress={() => changeSettings({ pad: id })}
              style={styles.pad}
            >
              <Text variant="button" tone={group}>
                {padKey(number)}
              </Text>
              <Text variant="small" numberOfLines={1} style={styles.soundName}>
                {soundName}
              </Text>
              {isReady && <Icon icon={CircleCheck} tone="good" size={14} />}
            </Card>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.s },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
  pad: {
    flexBasis: '30%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  soundName: { flex: 1 },
});
