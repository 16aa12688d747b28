import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../../../components/Chip';
import { Dropdown } from '../../../../components/Dropdown';
import { useEditorTools } from '../../../../hooks/useEditorTools';
import { useProjectSounds } from '../../../../hooks/useProject';
import { useShortcuts } from '../../../../hooks/useShortcuts';
import { useAppDispatch } from '../../../../hooks/useStore';
import { clamp, PADS_PER_GROUP } from '../../../../music/limits';
import {
  getPadSoundName,
  PAD_NUMBERS,
  padAt,
  padName,
} from '../../../../music/pads';
import type { Project } from '../../../../music/project';
import { formatTonality } from '../../../../music/scales';
import { editorMoved } from '../../../../state/editor';
import type { PadNumber } from '../../../../types/ids';
import { getKeyDirection } from '../tools/keyDirection';
import { SnapDropdown } from '../tools/SnapDropdown';
import { useSnapShortcut } from '../tools/useSnapShortcut';
import type { RollEditor } from './RollEditor';
import { ScaleSheet } from './ScaleSheet';

interface Props {
  project: Project;
  editor: RollEditor;
  showsVelocity: boolean;
}

/** The pad, snap and scale pickers. */
export function RollPickers({
  project,
  editor: { padId, tonality },
  showsVelocity,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const sounds = useProjectSounds();
  const [{ isScaleLocked }] = useEditorTools();
  const [isSheetVisible, setSheetVisible] = useState(false);
  const scaleName = formatTonality(tonality);
  const padOptions = PAD_NUMBERS.map(pad => {
    const id = { group: padId.group, pad };
    return {
      value: pad,
      label: `${padName(id)} ${getPadSoundName(padAt(project, id), sounds)}`,
    };
  });

  function selectPad(pad: PadNumber): void {
    dispatch(editorMoved({ pad: clamp(pad, 1, PADS_PER_GROUP) }));
  }

  useSnapShortcut();
  useShortcuts([
    {
      section: 'Tools',
      keys: ['Alt+ArrowUp', 'Alt+ArrowDown'],
      label: 'Previous or next pad',
      run: press => selectPad(padId.pad - getKeyDirection(press)),
    },
  ]);

  return (
    <>
      <Dropdown
        label="Pad"
        options={padOptions}
        value={padId.pad}
        onChange={selectPad}
        style={styles.pad}
      />
      <SnapDropdown />
      <Chip
        label={scaleName}
        aria-label={`Scale, ${scaleName}${isScaleLocked ? ', locked' : ''}`}
        trailingIcon={isScaleLocked ? Lock : ChevronDown}
        onPress={() => setSheetVisible(true)}
        style={styles.scale}
      />
      <ScaleSheet
        visible={isSheetVisible}
        onClose={() => setSheetVisible(false)}
        tonality={tonality}
        showsVelocity={showsVelocity}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pad: { flexGrow: 1 },
  scale: { maxWidth: 132 },
});
