import { useState, type ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useProjectRecord } from '../../../hooks/useProject';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { getPositions } from '../../../music/arrange/songEdits';
import type { Draft } from '../../../music/edits/draft';
import { writeTargetOf } from '../../../workflows/projects/writeTarget';

/** Where a Commit stores the chosen project's song. Null for a project that cannot be committed. */
function useSongStorage(): 'unit' | 'app' | null {
  const { units } = useWorkflows();
  const record = useProjectRecord();
  if (!record?.home || !record.model) {
    return null;
  }
  const { hasSongs } = writeTargetOf(units, {
    ...record,
    serial: record.home.serial,
  });
  return hasSongs ? 'unit' : 'app';
}

export function SongStorageNotice(): ReactElement | null {
  const [isDismissed, setIsDismissed] = useState(false);
  if (useSongStorage() !== 'app' || isDismissed) {
    return null;
  }
  return (
    <Notice
      message="This unit has no song mode, so the song stays in Padloft for Preview and Bounce."
      onDismiss={() => setIsDismissed(true)}
    />
  );
}

/** A Commit replaces the stored project and empties the edits. Discard and Undo only do the latter. */
function isCommitTransition(previous: Draft, next: Draft): boolean {
  return (
    previous.edits.length > 0 &&
    next.edits.length === 0 &&
    next.stored !== previous.stored
  );
}

/** After a Commit, and until the next edit, explains how to play the song on the unit. */
export function SongCommitNotice({
  draft,
}: {
  draft: Draft;
}): ReactElement | null {
  const storage = useSongStorage();
  const [previousDraft, setPreviousDraft] = useState(draft);
  const [isVisible, setIsVisible] = useState(false);
  if (draft !== previousDraft) {
    setPreviousDraft(draft);
    setIsVisible(
      isCommitTransition(previousDraft, draft) ||
        (isVisible && draft.edits.length === 0),
    );
  }
  if (
    !isVisible ||
    storage !== 'unit' ||
    getPositions(draft.stored).length < 2
  ) {
    return null;
  }
  return (
    <Notice
      tone="good"
      title="The song is on the unit"
      message="Hold MAIN and press ENTER for the song list. Press SHIFT and PLAY to start it."
      onDismiss={() => setIsVisible(false)}
    />
  );
}
