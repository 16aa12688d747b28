import AudioLines from 'lucide-react-native/icons/audio-lines';
import CheckCheck from 'lucide-react-native/icons/check-check';
import Eraser from 'lucide-react-native/icons/eraser';
import Move from 'lucide-react-native/icons/move';
import type { ReactElement } from 'react';
import { ActionMenu, type MenuAction } from '../../../components/ActionMenu';
import { useAppDispatch } from '../../../hooks/useStore';
import { formatPadList } from '../../../music/padEdits/padOperation';
import { hasPad, listAssignedPads } from '../../../music/pads';
import { toastingFailure } from '../../../state/toast';
import { capitalize } from '../../../text/sentences';
import type { PadId } from '../../../types/ids';
import { getBankSoundName } from '../describePad';
import { PLAYBACK_STOP_HINT } from '../forms/describeChanges';
import type { PadEditor } from '../usePadEditor';

interface Props {
  editor: PadEditor;
  pads: readonly PadId[];
  onClose: () => void;
}

export function PadMenu({ editor, pads, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { bank, selection, setSheet } = editor;
  const [pad] = pads;
  const isSingle = pads.length === 1;
  const allAssignedPads = listAssignedPads(bank.project);
  const assignedPads = allAssignedPads.filter(id => hasPad(pads, id));
  const getAvailability = (
    detail: string,
    isApplicable: boolean,
  ): Pick<MenuAction, 'detail' | 'disabled'> => ({
    detail: bank.blockedReason ?? detail,
    disabled: bank.blockedReason !== null || !isApplicable,
  });

  const actions: MenuAction[] = [
    {
      label: 'Choose a sound',
      icon: AudioLines,
      ...getAvailability('From the sampler, a backup or a file', isSingle),
      onPress: () => setSheet({ kind: 'sound', pad }),
    },
    {
      label: 'Move',
      icon: Move,
      ...getAvailability(
        'Or drag it to another pad or group',
        isSingle && assignedPads.length > 0,
      ),
      onPress: () => setSheet({ kind: 'move', pad }),
    },
    {
      label: `Select group ${pad.group}`,
      icon: CheckCheck,
      onPress: () =>
        selection.selectPads(
          allAssignedPads.filter(id => id.group === pad.group),
        ),
    },
    {
      label: 'Clear',
      icon: Eraser,
      danger: true,
      ...getAvailability(
        bank.owner.home
          ? `The notes stay. ${PLAYBACK_STOP_HINT}`
          : 'Takes the sound off the pad',
        assignedPads.length > 0,
      ),
      onPress: () =>
        dispatch(
          toastingFailure(() =>
            bank.applyOperation({ kind: 'clear', pads: assignedPads }),
          ),
        ),
    },
  ];

  return (
    <ActionMenu
      visible
      title={capitalize(formatPadList(pads))}
      subtitle={isSingle ? getBankSoundName(bank, pad) : undefined}
      actions={actions}
      onClose={onClose}
    />
  );
}
