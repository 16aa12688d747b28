import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { useAppDispatch } from '../../../hooks/useStore';
import { commitProject } from '../../../state/projects/committing';
import type { ProjectHome } from '../../../storage/ProjectStore';
import { usePlaybackGuard } from './usePlaybackGuard';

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
  useShortcuts([
    {
      section: 'Staged edits',
      keys: 'Mod+Enter',
      label: 'Commit',
      run: () => !disabled && requestAction(),
    },
  ]);
  return (
    <>
      <Button
        label="Commit"
        variant="primary"
        icon={Upload}
        disabled={disabled}
        onPress={requestAction}
      />
      {dialog}
    </>
  );
}
