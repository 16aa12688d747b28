import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { Text } from '../../../components/Text';
import { useAppDispatch } from '../../../hooks/useStore';
import { useUnitSoundPeaks } from '../../../hooks/useUnitSoundPeaks';
import { useWorkflows } from '../../../hooks/useWorkflows';
import type { SampleEntry } from '../../../music/samples/sampleList';
import { renameSample, shareSamples } from '../../../state/samples/library';
import type { Serial } from '../../../types/ids';
import { loadUnitSound } from '../../../workflows/samples/loadUnitSound';
import { ActionGrid } from '../ActionGrid';
import { EditSoundButton } from '../editor/EditSoundButton';
import { SamplePlayer } from '../SamplePlayer';
import { SoundNameSheet } from '../SoundNameSheet';
import { MoveSheet } from './MoveSheet';
import { SampleUsage } from './SampleUsage';
import { getPlaybackId } from './useSampleAudition';
import type { DeleteSlots } from './useSampleDeletion';
import type { SampleLibrary } from './useSampleLibrary';

interface Props {
  serial: Serial;
  entry: SampleEntry;
  library: SampleLibrary;
  onDelete: DeleteSlots;
  /** Called when a job starts, so that a sheet does not cover its progress. */
  onClose: () => void;
}

export function SampleDetail({
  serial,
  entry,
  library,
  onDelete,
  onClose,
}: Props): ReactElement {
  const { slot, info } = entry;
  const context = useWorkflows();
  const dispatch = useAppDispatch();
  const peaks = useUnitSoundPeaks(serial, slot);
  const [openSheet, setOpenSheet] = useState<'rename' | 'move' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const disabled = !library.isConnected;

  function handleShare(): void {
    onClose();
    dispatch(shareSamples(serial, [slot]));
  }

  function handleDelete(): void {
    onClose();
    onDelete(serial, [slot]);
  }

  return (
    <>
      {info && (
        <SamplePlayer
          id={getPlaybackId(slot)}
          name="in the app"
          info={info}
          peaks={peaks}
          load={async options => ({
            kind: 'sound',
            sound: await loadUnitSound(context, serial, slot, options),
          })}
        />
      )}
      <EditSoundButton
        source={{ kind: 'unit', serial, slot }}
        onOpen={onClose}
      />
      <ActionGrid
        actions={[
          {
            label: 'Rename',
            icon: Pencil,
            disabled,
            onPress: () => setOpenSheet('rename'),
          },
          {
            label: 'Move',
            icon: ArrowRightLeft,
            disabled,
            onPress: () => setOpenSheet('move'),
          },
          { label: 'Share', icon: Share, disabled, onPress: handleShare },
          { label: 'Delete', icon: Trash, disabled, onPress: handleDelete },
        ]}
      />
      {disabled && (
        <Text variant="small" tone="soft">
          Connect a device to change this sound.
        </Text>
      )}
      <SampleUsage
        pads={entry.pads}
        copySlots={entry.copySlots.filter(other => other !== slot)}
        isUsageKnown={library.hasAllProjects}
      />
      {openSheet === 'rename' && (
        <SoundNameSheet
          initialName={info?.name ?? ''}
          onSave={name => dispatch(renameSample(serial, entry, name))}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'move' && (
        <MoveSheet
          serial={serial}
          slots={[slot]}
          onStart={onClose}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
