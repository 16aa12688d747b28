import {
  useEffect,
  useEffectEvent,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { ConnectPrompt } from '../../components/ConnectPrompt';
import { RestartNotice } from '../../components/RestartNotice';
import { Sheet } from '../../components/Sheet';
import { UnfinishedRestoreNotice } from '../../components/UnfinishedRestoreNotice';
import { useConnection } from '../../hooks/useConnection';
import { useDismissDuplicateToast } from '../../hooks/useDismissDuplicateToast';
import { useLayout } from '../../hooks/useLayout';
import { useRestore } from '../../hooks/useRestore';
import { useAppSelector } from '../../hooks/useStore';
import { MODEL_NAMES } from '../../music/models';
import { describeSelection } from '../../music/restore/describeSelection';
import type { Selection } from '../../music/restore/request';
import {
  selectIsRestoring,
  selectUnfinishedRestore,
} from '../../state/restore/selectors';
import type { RestoreSource } from '../../workflows/restore/RestoreSource';
import type { OptionsProps } from './DestinationOptions';
import { MakeRoomSheet } from './MakeRoomSheet';
import { RestoreBody } from './RestoreBody';
import { RestoreFooter } from './RestoreFooter';

interface Props {
  source: RestoreSource;
  /** The initial selection; the user can change its destination and options. */
  selection: Selection;
  /** Defaults to "Restore" and the selection's name. */
  title?: string;
  confirmLabel?: string;
  /** Further options, shown above the plan. */
  ExtraOptions?: ComponentType<OptionsProps>;
  /** Called before `onClose`, if the restore succeeded. */
  onRestored?: () => void;
  onClose: () => void;
}

/** Shows the plan for writing part of `source` to the unit, and runs it. Mount it only while it is open. */
export function RestoreSourceSheet({
  source,
  selection,
  title = `Restore ${describeSelection(selection)}`,
  confirmLabel = 'Restore',
  ExtraOptions,
  onRestored,
  onClose,
}: Props): ReactElement {
  const { short } = useLayout();
  const { unit } = useConnection();
  // An interrupted restore can leave a sound without its settings, so it is resolved first.
  const isBlocked = useAppSelector(selectUnfinishedRestore) !== null;
  const serial = unit && !isBlocked ? unit.serial : null;
  const isRestoring = useAppSelector(selectIsRestoring);
  const restore = useRestore(source, selection, serial);
  const [isMakeRoomOpen, setIsMakeRoomOpen] = useState(false);
  const openMakeRoom = (): void => setIsMakeRoomOpen(true);
  const conversionNote =
    unit && unit.model !== source.model
      ? ` · converted from an ${MODEL_NAMES[source.model]}`
      : '';

  const { outcome } = restore;
  useDismissDuplicateToast(
    outcome?.state === 'failed' ? outcome.failure.message : null,
  );

  const isFinished = outcome?.state === 'finished';
  const handleFinished = useEffectEvent(() => {
    onRestored?.();
    onClose();
  });
  useEffect(() => {
    if (isFinished) {
      handleFinished();
    }
  }, [isFinished]);

  return (
    <Sheet
      visible
      wide={short}
      title={title}
      subtitle={`From “${source.title}”${conversionNote}`}
      onClose={onClose}
      footer={
        restore.plan && (
          <RestoreFooter
            restore={restore}
            plan={restore.plan}
            confirmLabel={confirmLabel}
            onMakeRoom={openMakeRoom}
            onClose={onClose}
          />
        )
      }
    >
      <RestartNotice />
      <UnfinishedRestoreNotice onRun={onClose} />
      {!unit && (
        <ConnectPrompt message="Padloft shows you what will change before it writes anything." />
      )}
      {serial !== null && ExtraOptions && (
        <ExtraOptions
          request={restore.request}
          onChange={restore.changeRequest}
          disabled={isRestoring}
        />
      )}
      {serial !== null && (
        <RestoreBody restore={restore} onMakeRoom={openMakeRoom} />
      )}
      {isMakeRoomOpen && restore.plan && (
        <MakeRoomSheet
          plan={restore.plan}
          bytesToFree={restore.bytesToFree}
          onConfirm={removableSounds =>
            restore.changeRequest({ ...restore.request, removableSounds })
          }
          onClose={() => setIsMakeRoomOpen(false)}
        />
      )}
    </Sheet>
  );
}
