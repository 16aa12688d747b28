import type { ReactElement } from 'react';
import { JobProgress } from '../../components/JobProgress';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { undoFromToast } from '../../state/toast';
import { toastDismissed } from '../../state/toastSlice';
import type { JobStatus } from '../../workflows/jobs/Job';

interface Props {
  jobs: readonly JobStatus[];
  onClose: () => void;
}

/** The toast and the jobs in full. The toast has no timeout here, and is dismissed with the sheet. */
export function ActivitySheet({ jobs, onClose }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toast.shown);
  const undoAction = {
    label: 'Undo',
    onPress: () => dispatch(undoFromToast()),
  };

  function handleClose(): void {
    dispatch(toastDismissed());
    onClose();
  }

  return (
    <Sheet visible title="Activity" onClose={handleClose}>
      {toast && (
        <Notice
          tone={toast.tone}
          message={toast.message}
          actions={toast.canUndo ? [undoAction] : []}
        />
      )}
      {jobs.map(job => (
        <JobProgress key={job.id} job={job} hasCard />
      ))}
    </Sheet>
  );
}
