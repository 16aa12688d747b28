import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import Piano from 'lucide-react-native/icons/piano';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { ConnectPrompt } from '../../../components/ConnectPrompt';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useConnection } from '../../../hooks/useConnection';
import type { PlayTarget } from '../../../hooks/usePlayTarget';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { planPadSetup } from '../../../music/chords/padReadiness';
import { padAt, padName } from '../../../music/pads';
import { setUpPad, undoPadSetup } from '../../../state/play/thunks';
import type { Thunk } from '../../../state/store';
import { findActiveSetup } from '../../../workflows/play/padSetups';
import type { PlayRoutes } from '../../navigation/routes';
import { useFirstRunActions } from '../../navigation/useFirstRunActions';
import { PadChoiceGrid } from './PadChoiceGrid';
import { ReadinessList } from './ReadinessList';

interface Props {
  target: PlayTarget | null;
  onClose: () => void;
}

function SetupActions({
  target,
  onClose,
}: Props & { target: PlayTarget }): ReactElement {
  const { project, pad, readiness } = target;
  const { home } = target.record;
  const dispatch = useAppDispatch();
  const { padSetups } = useWorkflows();
  const usesKeys = useAppSelector(state => state.play.usesKeys);
  const setups = useSyncExternalStore(
    padSetups.onChange,
    padSetups.listRecords,
  );

  /** Closes the sheet first, since it would cover the write's progress and its Undo. */
  function startWrite(write: Thunk): void {
    onClose();
    dispatch(write);
  }

  const setup =
    home &&
    readiness &&
    findActiveSetup(setups, { home, pad }, padAt(project, pad));
  const undoButton = setup && (
    <Button
      label="Undo set-up"
      onPress={() => startWrite(undoPadSetup(setup))}
    />
  );

  if (!home || !readiness || readiness.isReady) {
    return (
      <ButtonRow>
        {undoButton}
        <Button label="Done" variant="primary" onPress={onClose} />
      </ButtonRow>
    );
  }
  const changes = planPadSetup(project, pad, usesKeys);
  if (!changes) {
    return (
      <Notice
        tone="warning"
        message="Other pads use every MIDI channel. Free one in Pads, or use KEYS."
      />
    );
  }
  return (
    <>
      <Text variant="small" tone="soft">
        This changes the pad on the unit, in its patterns too. You can undo it.
      </Text>
      <ButtonRow>
        {undoButton}
        <Button
          label={`Set up pad ${padName(pad)}`}
          variant="primary"
          onPress={() => startWrite(setUpPad(home, pad, changes))}
        />
      </ButtonRow>
    </>
  );
}

/** The ways to get a project without a unit. */
function OfflineActions({ onClose }: Pick<Props, 'onClose'>): ReactElement {
  const { importBackup, newProject } = useFirstRunActions();

  function handleNewProject(): void {
    onClose();
    newProject.onPress();
  }

  return (
    <ButtonRow>
      <Button {...importBackup} />
      <Button {...newProject} onPress={handleNewProject} />
    </ButtonRow>
  );
}

export function PadSheet({ target, onClose }: Props): ReactElement {
  const { unit } = useConnection();
  const navigation = useNavigation<NativeStackNavigationProp<PlayRoutes>>();

  return (
    <Sheet
      visible
      title="Pad to play"
      subtitle={
        unit ? `Project ${unit.openProject} is open on the unit.` : undefined
      }
      onClose={onClose}
      footer={target && <SetupActions target={target} onClose={onClose} />}
    >
      {!unit && (
        <ConnectPrompt message="The keys work without a unit, but the sound comes from it." />
      )}
      {!unit && !target && <OfflineActions onClose={onClose} />}
      {target && <PadChoiceGrid target={target} />}
      {target?.readiness && <ReadinessList readiness={target.readiness} />}
      {unit && !target && (
        <EmptyState
          icon={Piano}
          title="No pad with a sound yet"
          message="Pads appear here once the project has been read. If it is empty, give a pad a sound in Pads."
          actions={[
            { label: 'Open Pads', onPress: () => navigation.navigate('Pads') },
          ]}
        />
      )}
    </Sheet>
  );
}
