import { useState, type ReactElement } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import { toastingFailure } from '../../state/toast';
import type { ProjectId } from '../../storage/ProjectStore';
import type { ProjectNumber } from '../../types/ids';
import { buildCommitSource } from '../../workflows/restore/localCommit';
import type { RestoreSource } from '../../workflows/restore/RestoreSource';
import { RestoreSourceSheet } from '../restore/RestoreSourceSheet';
import { CommitSlotSheet } from './CommitSlotSheet';
import { CommitTrigger } from './CommitTrigger';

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
  const [source, setSource] = useState<RestoreSource | null>(null);
  const [destination, setDestination] = useState<ProjectNumber | null>(null);

  function startCommit(): void {
    dispatch(
      toastingFailure(async (_dispatch, _getState, context) => {
        context.preview.stop();
        setSource(await buildCommitSource(context, projectId));
      }),
    );
  }

  function closeSheet(): void {
    setSource(null);
    setDestination(null);
  }

  return (
    <>
      <CommitTrigger disabled={disabled} onPress={startCommit} />
      {source && destination === null && (
        <CommitSlotSheet
          onChoose={home => setDestination(home.number)}
          onClose={closeSheet}
        />
      )}
      {source && destination !== null && (
        <RestoreSourceSheet
          source={source}
          selection={{
            kind: 'project',
            from: source.projects[0].number,
            to: destination,
          }}
          title="Commit to the sampler"
          confirmLabel="Commit"
          onClose={closeSheet}
        />
      )}
    </>
  );
}
