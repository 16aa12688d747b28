import { useState, type ReactElement } from 'react';
import { Notice } from '../../../components/Notice';
import { useConnection } from '../../../hooks/useConnection';
import { useLayout } from '../../../hooks/useLayout';
import { useDraft, useProjectRecord } from '../../../hooks/useProject';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { getPositions } from '../../../music/arrange/songEdits';
import { songNoticeDismissed } from '../../../state/projects/slice';
import { writeTargetOf } from '../../../workflows/drafts/writeTarget';
import { useExportActions } from '../../bounce/useExportActions';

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

/** After a Commit that changed the song, and until the next edit, says how to play and export it. */
export function SongCommitNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const storage = useSongStorage();
  const record = useProjectRecord();
  const draft = useDraft();
  const { unit } = useConnection();
  const { low } = useLayout();
  const exportActions = useExportActions({ kind: 'song' });
  const writtenSongId = useAppSelector(state => state.projects.writtenSongId);
  if (
    !draft ||
    !record?.home ||
    record.id !== writtenSongId ||
    storage === null ||
    getPositions(draft.stored).length < 2
  ) {
    return null;
  }
  const { number } = record.home;
  const openAdvice =
    unit?.openProject === number ? '' : `Open Project ${number} on it. `;
  const text =
    storage === 'unit'
      ? {
          title: 'The song is on the unit',
          message: `${openAdvice}Hold MAIN and press ENTER for the song list. Press SHIFT and PLAY to start it.`,
        }
      : {
          title: 'The song is saved in Padloft',
          message:
            'This unit has no song mode, so it holds only the scenes. Preview and Bounce play the song.',
        };
  return (
    <Notice
      tone="good"
      {...text}
      actions={low ? [] : exportActions}
      onDismiss={() => dispatch(songNoticeDismissed())}
    />
  );
}
