import type { ReactElement } from 'react';
import { usePlaybackGuard } from '../../components/usePlaybackGuard';
import { useAppDispatch } from '../../hooks/useStore';
import { commitProject } from '../../state/projects/committing';
import type { ProjectHome } from '../../storage/ProjectStore';
import { CommitTrigger } from './CommitTrigger';

interface Props {
  home: ProjectHome;
  disabled: boolean;
}

/** Commits a project that has a slot on a unit. Without the unit, the edits become "not written". */
export function CommitButton({ home, disabled }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { requestAction, dialog } = usePlaybackGuard('commit', () =>
    dispatch(commitProject(home)),
  );
  return (
    <>
      <CommitTrigger disabled={disabled} onPress={requestAction} />
      {dialog}
    </>
  );
}
