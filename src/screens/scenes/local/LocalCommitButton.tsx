import Upload from 'lucide-react-native/icons/upload';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { useAppDispatch, useAppStore } from '../../../hooks/useStore';
import {
  getTargetProject,
  type Selection,
} from '../../../music/restore/request';
import { selectUnit } from '../../../state/connection/slice';
import { finishLocalCommit } from '../../../state/localProjects/committing';
import { toastingFailure } from '../../../state/toast';
import type { ProjectId } from '../../../storage/ProjectStore';
import type { ProjectNumber } from '../../../types/ids';
import {
  buildLocalCommit,
  type LocalCommit,
} from '../../../workflows/localProjects/localCommit';
import { RestoreSourceSheet } from '../../backups/restore/RestoreSourceSheet';
import { CommitSlotSheet } from './CommitSlotSheet';

interface Props {
  projectId: ProjectId;
  disabled: boolean;
}

/** Commits an app-only project: the user picks a slot, sees the plan, and confirms it. */
export function LocalCommitButton({
  projectId,
  disabled,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [localCommit, setLocalCommit] = useState<LocalCommit | null>(null);
  const [destination, setDestination] = useState<ProjectNumber | null>(null);

  function startCommit(): void {
    dispatch(
      toastingFailure(async (_dispatch, _getState, context) => {
        context.preview.stop();
        setLocalCommit(await buildLocalCommit(context, projectId));
      }),
    );
  }

  function closeSheet(): void {
    setLocalCommit(null);
    setDestination(null);
  }

  function handleWritten(selection: Selection): void {
    const unit = selectUnit(store.getState());
    const number = getTargetProject(selection);
    if (localCommit && unit && number) {
      dispatch(finishLocalCommit(localCommit, { serial: unit.serial, number }));
    }
  }

  useShortcuts([
    {
      section: 'Staged edits',
      keys: 'Mod+Enter',
      label: 'Commit',
      run: () => !disabled && startCommit(),
    },
  ]);

  return (
    <>
      <Button
        label="Commit"
        variant="primary"
        icon={Upload}
        disabled={disabled}
        onPress={startCommit}
      />
      {localCommit && destination === null && (
        <CommitSlotSheet
          onChoose={home => setDestination(home.number)}
          onClose={closeSheet}
        />
      )}
      {localCommit && destination !== null && (
        <RestoreSourceSheet
          source={localCommit.source}
          selection={{
            kind: 'project',
            from: localCommit.source.projects[0].number,
            to: destination,
          }}
          title="Commit to the sampler"
          confirmLabel="Commit"
          onRestored={handleWritten}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
