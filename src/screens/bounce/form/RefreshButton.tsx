import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/IconButton';
import { usePlaybackGuard } from '../../../components/usePlaybackGuard';
import { useConnection } from '../../../hooks/useConnection';
import { useAppDispatch } from '../../../hooks/useStore';
import { refresh } from '../../../state/projects/reading';
import type { ProjectHome } from '../../../storage/ProjectStore';

/** Reads what was recorded on the unit since it last saved, so that the bounce includes it. */
export function RefreshButton({ home }: { home: ProjectHome }): ReactElement {
  const dispatch = useAppDispatch();
  const { unit } = useConnection();
  const guard = usePlaybackGuard('refresh', () => dispatch(refresh(home)));
  return (
    <>
      <IconButton
        icon={RefreshCw}
        label="Refresh from the unit"
        disabled={unit?.serial !== home.serial}
        onPress={guard.requestAction}
      />
      {guard.dialog}
    </>
  );
}
