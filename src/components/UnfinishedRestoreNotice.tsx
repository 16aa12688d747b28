import { useRef, type ReactElement } from 'react';
import type { View } from 'react-native';
import { useConnection } from '../hooks/useConnection';
import { useDismissDuplicateToast } from '../hooks/useDismissDuplicateToast';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import { getJournalWording } from '../music/restore/journalWording';
import {
  selectIsRestoring,
  selectUnfinishedRestore,
  selectUnverifiedProject,
} from '../state/restore/selectors';
import { RESTORE_JOB } from '../state/restore/slice';
import { dismissRestore, resumeRestore } from '../state/restore/thunks';
import type { RestoreDirection } from '../storage/RestoreStore';
import { formatConnectionFailure } from '../text/connectionErrors';
import { capitalize } from '../text/sentences';
import { Notice } from './Notice';

interface Props {
  /** Called when the user starts a resume or an undo. */
  onRun?: () => void;
  /** For a screen that has no Connect button of its own. */
  offersConnect?: boolean;
}

/** Offers to resume or undo an interrupted restore. Renders nothing if there is none. */
export function UnfinishedRestoreNotice({
  onRun,
  offersConnect,
}: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const { status, connect } = useConnection();
  const restore = useAppSelector(selectUnfinishedRestore);
  const unverifiedProject = useAppSelector(selectUnverifiedProject);
  const isRunning = useAppSelector(selectIsRestoring);
  const viewRef = useRef<View>(null);
  useDismissDuplicateToast(isRunning ? null : restore?.failure?.message, {
    jobKind: RESTORE_JOB,
    viewRef,
  });
  if (!restore || isRunning) {
    return null;
  }

  const { id, kind, direction, subject, sourceTitle, failure } = restore;
  const { noun, gerund } = getJournalWording(kind);
  const source = kind === 'restore' ? ` from “${sourceTitle}”` : '';
  const isUndo = direction === 'revert';
  const disabled = status.state !== 'connected' || status.restart !== null;
  const runRestore = (target: RestoreDirection): void => {
    dispatch(resumeRestore({ restoreId: id, direction: target }));
    onRun?.();
  };
  const sentences = [
    isUndo
      ? `Undoing the ${noun} of ${subject} stopped part way.`
      : `${gerund} ${subject}${source} stopped part way.`,
    failure?.code !== 'disconnected' && failure?.message,
    'Nothing is lost.',
    unverifiedProject &&
      `Do not open Project ${unverifiedProject} on the sampler until this is finished.`,
    status.state !== 'connected' && 'Connect the sampler to go on.',
    offersConnect &&
      status.state === 'error' &&
      formatConnectionFailure(status.failure),
  ];
  const resumeAction = {
    label: 'Resume',
    disabled,
    onPress: () => runRestore(direction),
  };
  const undoAction = {
    label: `Undo ${noun}`,
    disabled,
    onPress: () => runRestore('revert'),
  };
  const connectAction = {
    label: 'Connect',
    busy: status.state === 'connecting',
    onPress: connect,
  };
  const runActions = isUndo ? [resumeAction] : [resumeAction, undoAction];
  return (
    <Notice
      ref={viewRef}
      tone="warning"
      title={isUndo ? 'Undo not finished' : `${capitalize(noun)} not finished`}
      message={sentences.filter(Boolean).join(' ')}
      actions={
        offersConnect && status.state !== 'connected'
          ? [connectAction]
          : runActions
      }
      onDismiss={
        unverifiedProject ? undefined : () => dispatch(dismissRestore(id))
      }
    />
  );
}
