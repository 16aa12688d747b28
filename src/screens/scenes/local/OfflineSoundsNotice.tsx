import { useState, useSyncExternalStore, type ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useConnection } from '../../../hooks/useConnection';
import { useAppDispatch } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import type { Project } from '../../../music/project';
import { fetchProjectSounds } from '../../../state/projects/offlineSounds';
import { idOfHome, type ProjectHome } from '../../../storage/ProjectStore';
import { count } from '../../../text/quantities';
import { countUncachedPads } from '../../../workflows/sounds/countUncachedPads';

interface Props {
  home: ProjectHome;
  project: Project;
}

/** Appears when a unit's project is open without its unit and some sounds, and stays to offer them after connecting. */
export function OfflineSoundsNotice({
  home,
  project,
}: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const { soundCache } = useWorkflows();
  const isConnected = useConnection().unit?.serial === home.serial;
  const [hasBeenOffline, setHasBeenOffline] = useState(false);
  const [isDismissed, setIsDismissed] = useState(false);
  const padCount = useSyncExternalStore(soundCache.onChange, () =>
    countUncachedPads(soundCache, home.serial, project),
  );
  if (!isConnected && !hasBeenOffline) {
    setHasBeenOffline(true);
  }
  if (!hasBeenOffline || isDismissed || padCount === 0) {
    return null;
  }

  function keepSounds(): void {
    // A pad whose slot is empty on the unit stays uncached, and must not bring the notice back.
    setHasBeenOffline(false);
    dispatch(fetchProjectSounds(idOfHome(home)));
  }

  return (
    <Notice
      title={`${count(padCount, 'pad is', 'pads are')} silent without the unit`}
      message={
        isConnected
          ? 'Keep the sounds in Padloft to hear this project anywhere.'
          : 'Padloft has no copy of the sounds yet. Connect the unit, then press Keep sounds here.'
      }
      actions={
        isConnected ? [{ label: 'Keep sounds', onPress: keepSounds }] : []
      }
      onDismiss={() => setIsDismissed(true)}
    />
  );
}
