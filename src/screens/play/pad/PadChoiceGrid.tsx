import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupPicker } from '../../../components/GroupPicker';
import { useOnLeave } from '../../../hooks/useOnLeave';
import { usePlaySettings } from '../../../hooks/usePlaySettings';
import type { PlayTarget } from '../../../hooks/usePlayTarget';
import { useAppDispatch } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { PAD_NUMBERS } from '../../../music/pads';
import { auditionPlayPad } from '../../../state/play/thunks';
import { SPACE } from '../../../theme';
import type { PadId } from '../../../types/ids';
import { PadChoice } from './PadChoice';

export function PadChoiceGrid({
  target,
}: {
  target: PlayTarget;
}): ReactElement {
  const [, changeSettings] = usePlaySettings();
  const dispatch = useAppDispatch();
  const { noteAudition } = useWorkflows();
  const [group, setGroup] = useState(target.pad.group);
  useOnLeave(useCallback(() => noteAudition.stop(), [noteAudition]));

  function choosePad(pad: PadId): void {
    changeSettings({ pad });
    dispatch(auditionPlayPad(target.record.id, pad));
  }

  return (
    <View style={styles.picker}>
      <GroupPicker value={group} onChange={setGroup} />
      <View style={styles.grid}>
        {PAD_NUMBERS.map(pad => (
          <PadChoice
            key={`${group}${pad}`}
            id={{ group, pad }}
            target={target}
            onPress={() => choosePad({ group, pad })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACE.s },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs },
});
