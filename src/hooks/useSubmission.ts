import { useEffect, useRef, useState } from 'react';
import { showFailure } from '../state/toast';
import { hasCode, toFailure, type Failure } from '../types/errors';
import { useAppDispatch } from './useStore';

export interface Submission {
  isBusy: boolean;
  /** Of the latest attempt. A cancellation is no failure. */
  failure: Failure | null;
  submit(work: () => Promise<void>): Promise<void>;
  dismissFailure(): void;
}

/** Runs a form's save. A failure is kept for the form to show, or becomes a toast if the form has closed. */
export function useSubmission(): Submission {
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function submit(work: () => Promise<void>): Promise<void> {
    setIsBusy(true);
    setFailure(null);
    try {
      await work();
    } catch (error) {
      if (!isMounted.current) {
        dispatch(showFailure(error));
      } else if (!hasCode(error, 'cancelled')) {
        setFailure(toFailure(error));
      }
    } finally {
      setIsBusy(false);
    }
  }

  return { isBusy, failure, submit, dismissFailure: () => setFailure(null) };
}
