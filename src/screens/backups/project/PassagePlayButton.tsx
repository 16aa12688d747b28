import type { ReactElement } from 'react';
import { PlayButton } from '../../../components/PlayButton';
import { useWorkflows } from '../../../hooks/useWorkflows';
import type { Passage } from '../../../music/timeline';
import { isImporting } from '../describeBackup';
import {
  getPlaybackId,
  loadPassage,
  type ProjectSource,
} from './ProjectSource';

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
  const context = useWorkflows();
  return (
    <PlayButton
      id={getPlaybackId(source, name)}
      name={name}
      variant={variant}
      disabled={isImporting(source.summary)}
      load={() => loadPassage(context, source, passage)}
    />
  );
}
