import type { ReactElement } from 'react';
import { PlayButton } from '../../../components/PlayButton';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { slotsUsed } from '../../../music/pads';
import type { Passage } from '../../../music/timeline';
import type { Playable } from '../../../workflows/playback/Playable';
import { isImporting } from '../describeBackup';
import { getPlaybackId, type ProjectSource } from './ProjectSource';

interface Props {
  source: ProjectSource;
  passage: Passage;
  /** Completes "Play …". */
  name: string;
  variant?: 'primary';
}

export function PassagePlayButton({
  source,
  passage,
  name,
  variant,
}: Props): ReactElement {
  const { projectSounds } = useWorkflows();
  const { project, backup, summary } = source;

  async function loadPassage(): Promise<Playable> {
    const owner = { home: null, sounds: backup.record.sounds };
    const sounds = await projectSounds.loadCached(owner, slotsUsed(project));
    return { kind: 'passage', project, passage, sounds };
  }

  return (
    <PlayButton
      id={getPlaybackId(source, name)}
      name={name}
      variant={variant}
      disabled={isImporting(summary)}
      load={loadPassage}
    />
  );
}
