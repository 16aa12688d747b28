import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Dropdown } from '../../../components/Dropdown';
import { spokenName } from '../../../components/spokenName';
import type { EditorTarget } from '../../../hooks/useEditorTarget';
import { useProjectSounds } from '../../../hooks/useProject';
import {
  getPadSoundName,
  PAD_NUMBERS,
  padAt,
  padName,
} from '../../../music/pads';
import type { PadNumber } from '../../../types/ids';

interface Props {
  target: EditorTarget;
  value: PadNumber;
  onChange: (pad: PadNumber) => void;
  style?: StyleProp<ViewStyle>;
}

export function PadPicker({
  target: { draft, group },
  ...dropdown
}: Props): ReactElement {
  const sounds = useProjectSounds();
  const options = PAD_NUMBERS.map(pad => {
    const name = padName({ group, pad });
    const soundName = getPadSoundName(
      padAt(draft.staged, { group, pad }),
      sounds,
    );
    return {
      value: pad,
      label: `${name} ${soundName}`,
      name: spokenName(`Pad ${name}`, soundName),
    };
  });
  return <Dropdown label="Active pad" options={options} {...dropdown} />;
}
