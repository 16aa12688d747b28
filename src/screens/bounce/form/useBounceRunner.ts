import { useState } from 'react';
import { useAppDispatch } from '../../../hooks/useStore';
import { runBounce } from '../../../state/bounce/thunks';
import { showFailure, showToast } from '../../../state/toast';
import { hasCode, toFailure, type Failure } from '../../../types/errors';
import type { BounceRequest } from '../../../workflows/bounce/BounceRequest';
import { useBounceNavigation } from '../useBounceNavigation';

export interface BounceRunner {
  failure: Failure | null;
  start(request: BounceRequest): Promise<void>;
  dismissFailure(): void;
}

/** Runs a bounce and shows its outcome: on this screen, or as a toast if the user has left it. */
export function useBounceRunner(): BounceRunner {
  const dispatch = useAppDispatch();
  const navigation = useBounceNavigation();
  const [failure, setFailure] = useState<Failure | null>(null);

  async function start(request: BounceRequest): Promise<void> {
    setFailure(null);
    try {
      const { id, name, isRealTime } = await dispatch(runBounce(request));
      if (navigation.isFocused()) {
        navigation.navigate('BounceResult', {
          bounceId: id,
          opensRecorder: isRealTime,
        });
      } else {
        dispatch(showToast(`“${name}” is ready in Bounce`));
      }
    } catch (error) {
      if (navigation.isFocused() && !hasCode(error, 'cancelled')) {
        setFailure(toFailure(error));
      } else {
        dispatch(showFailure(error));
      }
    }
  }

  return { failure, start, dismissFailure: () => setFailure(null) };
}
