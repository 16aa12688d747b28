import { useEffect, useMemo, useState } from 'react';
import { getBytesToFree } from '../music/restore/makeRoom';
import type { RestorePlan } from '../music/restore/plan';
import type { RestoreRequest, Selection } from '../music/restore/request';
import { selectUnit } from '../state/connection/slice';
import { restoreToUnit, type RestoreOutcome } from '../state/restore/thunks';
import { toFailure, type Failure } from '../types/errors';
import type { Serial } from '../types/ids';
import type { ByteCount } from '../types/units';
import {
  buildCheckedPlan,
  previewRestore,
  type RestorePreview,
} from '../workflows/restore/previewRestore';
import type { RestoreSource } from '../workflows/restore/RestoreSource';
import { useAppDispatch, useAppSelector } from './useStore';
import { useWorkflows } from './useWorkflows';

export type PreviewState =
  | { status: 'loading'; progress: number }
  | { status: 'failed'; failure: Failure }
  | { status: 'ready'; preview: RestorePreview };

export interface RestoreController {
  previewState: PreviewState;
  request: RestoreRequest;
  /** Null until the preview is ready. */
  plan: RestorePlan | null;
  /** The memory that deleting the unit's sounds has to free. 0 if that is needless or cannot help. */
  bytesToFree: ByteCount;
  /** True until `request.removableSounds` covers `bytesToFree`. */
  needsRemovals: boolean;
  /** The result of the latest `confirm` for the current request. */
  outcome: RestoreOutcome | null;
  changeRequest(request: RestoreRequest): void;
  reloadPreview(): void;
  confirm(): Promise<void>;
}

const LOADING: PreviewState = { status: 'loading', progress: 0 };

/** Plans a restore to unit `serial`, or waits while it is null. `source` and `selection` are read once, on mount. */
export function useRestore(
  source: RestoreSource,
  selection: Selection,
  serial: Serial | null,
): RestoreController {
  const context = useWorkflows();
  const dispatch = useAppDispatch();
  const [query, setQuery] = useState({ source, selection });
  const [previewState, setPreviewState] = useState(LOADING);
  const [request, setRequest] = useState<RestoreRequest>(selection);
  const [outcome, setOutcome] = useState<RestoreOutcome | null>(null);

  useEffect(() => {
    setPreviewState(LOADING);
    setOutcome(null);
    if (serial === null) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const updateState = (state: PreviewState): void => {
      if (!signal.aborted) {
        setPreviewState(state);
      }
    };
    previewRestore(context, query.source, query.selection, {
      signal,
      onProgress: progress => updateState({ status: 'loading', progress }),
    }).then(
      preview => updateState({ status: 'ready', preview }),
      error => updateState({ status: 'failed', failure: toFailure(error) }),
    );
    return () => controller.abort();
  }, [context, query, serial]);

  const preview = previewState.status === 'ready' ? previewState.preview : null;
  const plan = useMemo(
    () => preview && buildCheckedPlan(preview, request),
    [preview, request],
  );
  const bytesToFree =
    preview && plan ? getBytesToFree(plan, { unit: preview.unit, request }) : 0;
  const needsRemovals =
    bytesToFree > 0 && plan?.refusal?.code === 'notEnoughMemory';

  // A unit frees the memory of a deleted sound over many seconds.
  const requiredBytes =
    preview && needsRemovals ? preview.unit.freeBytes + bytesToFree : Infinity;
  const hasFreedMemory = useAppSelector(
    state => (selectUnit(state)?.freeBytes ?? 0) >= requiredBytes,
  );
  useEffect(() => {
    if (hasFreedMemory) {
      setQuery(current => ({ ...current }));
    }
  }, [hasFreedMemory]);

  return {
    previewState,
    request,
    plan,
    bytesToFree,
    needsRemovals,
    outcome,
    changeRequest(changed) {
      setOutcome(null);
      setRequest(changed);
    },
    reloadPreview() {
      setQuery({ ...query });
    },
    async confirm() {
      if (!preview) {
        return;
      }
      const result = await dispatch(restoreToUnit(preview, request));
      setOutcome(result);
      if ('preview' in result) {
        setPreviewState({ status: 'ready', preview: result.preview });
      }
    },
  };
}
