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
  const hasSound = (pad: PadNumber): boolean =>
    padAt(draft.staged, { group, pad }).slot > 0;
  // A kit starts at the last row of pads, which the list would show only after a scroll.
  const pads = [
    ...PAD_NUMBERS.filter(hasSound),
    ...PAD_NUMBERS.filter(pad => !hasSound(pad)),
  ];
  const options = pads.map(pad => {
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
