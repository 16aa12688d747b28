import equal from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { GroupPicker } from '../../../components/GroupPicker';
import { spokenName } from '../../../components/spokenName';
import { hasPad, padAt, padName } from '../../../music/pads';
import type { PadId } from '../../../types/ids';
import { getBankSoundName } from '../describePad';
import { Keypad } from '../fields/Keypad';
import type { PadBank } from '../PadBank';

interface Props {
  bank: PadBank;
  from: PadId;
  destinations: readonly PadId[];
  /** Not called for `from`. */
  onPress: (pad: PadId) => void;
}

export function DestinationPicker({
  bank,
  from,
  destinations,
  onPress,
}: Props): ReactElement {
  const [group, setGroup] = useState((destinations[0] ?? from).group);
  return (
    <>
      {bank.groups.length > 1 && (
        <GroupPicker value={group} onChange={setGroup} />
      )}
      <Keypad
        tone={group}
        getKey={pad => {
          const id = { group, pad };
          const name = getBankSoundName(bank, id);
          return {
            label: spokenName(`Pad ${padName(id)}`, name),
            text: padAt(bank.project, id).slot > 0 ? name : '—',
            isSelected: hasPad(destinations, id),
            isDisabled: equal(id, from),
          };
        }}
        onPress={pad => onPress({ group, pad })}
      />
    </>
  );
}
