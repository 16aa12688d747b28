import { useState, useSyncExternalStore } from 'react';
import { useAppDispatch } from '../../../hooks/useStore';
import { useSubmission } from '../../../hooks/useSubmission';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { recordTake } from '../../../state/bounce/thunks';
import type { BounceRecord, Stem } from '../../../storage/BounceRecord';
import type { Failure } from '../../../types/errors';
import { listPendingTakes } from '../../../workflows/bounce/takes/saveTake';
import type { TakeStatus } from '../../../workflows/bounce/takes/TakeRecorder';

export interface Recorder {
  /** The stem of the current pass. */
  stem: Stem;
  /** The next pass that has no usable take, wrapping around. */
  nextStem: Stem | undefined;
  /** Null between takes. */
  status: TakeStatus | null;
  failure: Failure | null;
  selectStem(stem: Stem): void;
  armTake(stem: Stem): Promise<void>;
}

export function useRecorder(record: BounceRecord, initialStem: Stem): Recorder {
  const dispatch = useAppDispatch();
  const { takeRecorder } = useWorkflows();
  const activeTake = useSyncExternalStore(
    takeRecorder.onChange,
    takeRecorder.getStatus,
  );
  const [selectedLabel, setSelectedLabel] = useState(initialStem.label);
  const { failure, submit, dismissFailure } = useSubmission();

  const { stems } = record;
  const status = activeTake?.bounceId === record.id ? activeTake : null;
  const stemIndex = stems.findIndex(
    ({ label }) => label === (status?.stemLabel ?? selectedLabel),
  );
  const [nextStem] = listPendingTakes([
    ...stems.slice(stemIndex + 1),
    ...stems.slice(0, stemIndex),
  ]);

  function selectStem({ label }: Stem): void {
    dismissFailure();
    setSelectedLabel(label);
  }

  async function armTake(stem: Stem): Promise<void> {
    selectStem(stem);
    await submit(async () => {
      await dispatch(recordTake(record, stem));
    });
  }

  return {
    stem: stems[stemIndex],
    nextStem,
    status,
    failure,
    selectStem,
    armTake,
  };
}
