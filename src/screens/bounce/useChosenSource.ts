import { useMemo } from 'react';
import {
  useDraft,
  useProjectRecord,
  useProjectSounds,
} from '../../hooks/useProject';
import { formatProjectTitle } from '../../text/projectTitle';
import type { BounceSource } from './BounceSource';

/** The app's chosen project, or null until it has been read. */
export function useChosenSource(): BounceSource | null {
  const record = useProjectRecord();
  const draft = useDraft();
  const sounds = useProjectSounds();
  return useMemo(
    () =>
      record &&
      draft && {
        name: record.name || formatProjectTitle(record.home),
        stored: draft.stored,
        staged: draft.staged,
        stagedEditCount: draft.edits.length - draft.conflicts.length,
        sounds,
        soundOwner: record,
      },
    [record, draft, sounds],
  );
}
