import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useAppDispatch } from '../../hooks/useStore';
import type { Draft } from '../../music/edits/draft';
import type { StagedEdit } from '../../music/edits/edit';
import { isNote } from '../../music/patterns';
import type { Project } from '../../music/project';
import {
  listOverwrittenTakes,
  mergeTakes,
  type OverwrittenTake,
  type TakeMerge,
} from '../../music/recording/mergeTakes';
import { keepBoth } from '../../state/projects/staging';
import { count, listed } from '../../text/quantities';

interface Props {
  draft: Draft;
  edit: StagedEdit;
  /** The project without `edit`. */
  unitProject: Project;
}

function describeTakes(takes: readonly OverwrittenTake[]): string {
  const noteCount = takes.flatMap(take => take.events).filter(isNote).length;
  const contents = noteCount > 0 ? count(noteCount, 'new note') : 'a new take';
  return `The unit has ${contents} in ${listed(takes.map(take => take.pattern))}`;
}

function describeMerge({ copies }: TakeMerge): string {
  if (copies.length === 0) {
    return 'Keep both makes your edit again, with the take in it.';
  }
  const moves = copies.map(({ from, to }) => `${from} as pattern ${to}`);
  return `Keep both makes your edit, and keeps the unit’s ${listed(moves)}.`;
}

/** Warns that a conflicting edit would replace a take, and offers to keep both. */
export function TakeNotice({
  draft,
  edit,
  unitProject,
}: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const takes = listOverwrittenTakes(unitProject, edit);
  const merge = useMemo(() => mergeTakes(draft, edit), [draft, edit]);
  if (takes.length === 0) {
    return null;
  }
  const warning =
    'Keep mine removes the take from the project: it is then only in Earlier versions.';
  return (
    <Notice
      tone="warning"
      title={describeTakes(takes)}
      message={merge ? `${warning} ${describeMerge(merge)}` : warning}
    >
      {merge && (
        <Button
          label="Keep both"
          variant="primary"
          onPress={() => dispatch(keepBoth(edit.id, merge))}
        />
      )}
    </Notice>
  );
}
