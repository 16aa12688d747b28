import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { useAppDispatch } from '../../../hooks/useStore';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { recordTake } from '../../../state/bounce/thunks';
import { showFailure } from '../../../state/toast';
import type { BounceRecord, Stem } from '../../../storage/BounceRecord';
import { hasCode, toFailure, type Failure } from '../../../types/errors';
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
  const [failure, setFailure] = useState<Failure | null>(null);
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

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
    setFailure(null);
    setSelectedLabel(label);
  }

  async function armTake(stem: Stem): Promise<void> {
    selectStem(stem);
    try {
      await dispatch(recordTake(record, stem));
    } catch (error) {
      if (isMounted.current && !hasCode(error, 'cancelled')) {
        setFailure(toFailure(error));
      } else {
        dispatch(showFailure(error));
      }
    }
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
