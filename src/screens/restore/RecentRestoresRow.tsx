import { formatDistanceToNow } from 'date-fns/formatDistanceToNow';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useConnection } from '../../hooks/useConnection';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { getJournalWording } from '../../music/restore/journalWording';
import { selectIsRestoring } from '../../state/restore/selectors';
import { resumeRestore } from '../../state/restore/thunks';
import {
  MAX_RESTORE_RECORDS,
  type RestoreDirection,
  type RestoreSummary,
} from '../../storage/RestoreStore';
import { capitalize } from '../../text/sentences';

function describeRestore({
  kind,
  status,
  direction,
  sourceTitle,
  createdAt,
}: RestoreSummary): string {
  const parts = [
    status !== 'finished' && 'Not finished',
    status === 'finished' && direction === 'revert' && 'Undone',
    formatDistanceToNow(createdAt, { addSuffix: true }),
    ['restore', 'commit', 'load'].includes(kind)
      ? sourceTitle
      : `${getJournalWording(kind).pastTense} in ${sourceTitle}`,
  ];
  return capitalize(parts.filter(Boolean).join(' · '));
}

/** Returns the directions that would change the unit, with their button labels. */
function getActions({
  status,
  direction,
}: RestoreSummary): [RestoreDirection, string][] {
  if (status !== 'finished') {
    return [
      ['apply', 'Finish'],
      ['revert', 'Undo'],
    ];
  }
  return direction === 'apply' ? [['revert', 'Undo']] : [['apply', 'Redo']];
}

/** Opens the connected unit's restore history, where each restore can be undone or redone. */
export function RecentRestoresRow(): ReactElement {
  const dispatch = useAppDispatch();
  const { unit } = useConnection();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isRunning = useAppSelector(selectIsRestoring);
  const restores = useAppSelector(state => state.restores.summaries).filter(
    ({ serial }) => serial === unit?.serial,
  );

  const renderActions = (restore: RestoreSummary): ReactElement[] =>
    getActions(restore).map(([direction, label]) => (
      <Button
        key={direction}
        label={label}
        disabled={isRunning}
        onPress={() => {
          setIsSheetOpen(false);
          dispatch(resumeRestore({ restoreId: restore.id, direction }));
        }}
      />
    ));

  return (
    <>
      <Row
        icon={Undo2}
        title="Recent restores"
        detail={
          restores.length > 0
            ? `Latest: ${restores[0].subject}`
            : 'Nothing restored yet'
        }
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title="Recent restores"
        subtitle={`The last ${MAX_RESTORE_RECORDS} can be undone, which stops the sampler’s playback.`}
        onClose={() => setIsSheetOpen(false)}
      >
        {restores.length === 0 ? (
          <EmptyState
            icon={Undo2}
            title="Nothing restored yet"
            message="Open a backup in Backups to restore a pattern, a project or everything."
          />
        ) : (
          <RowGroup>
            {restores.map(restore => (
              <Row
                key={restore.id}
                title={capitalize(restore.subject)}
                detail={describeRestore(restore)}
                actions={renderActions(restore)}
              />
            ))}
          </RowGroup>
        )}
      </Sheet>
    </>
  );
}
