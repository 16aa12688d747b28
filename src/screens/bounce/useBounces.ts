import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectBounces } from '../../state/bounce/slice';
import { loadBounces } from '../../state/bounce/thunks';
import type { BounceRecord } from '../../storage/BounceRecord';

/** The saved bounces, newest first. They are loaded on first use, and null until then. */
export function useBounces(): BounceRecord[] | null {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(loadBounces());
  }, [dispatch]);
  return useAppSelector(state =>
    state.bounce.isLoaded ? selectBounces(state) : null,
  );
}
