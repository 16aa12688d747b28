import type { Score } from '../../music/score';
import type { BounceId, BounceRecord, Stem } from '../../storage/BounceRecord';
import {
  loadBounceScore,
  type BounceRequest,
} from '../../workflows/bounce/BounceRequest';
import {
  createBounce,
  type BounceListener,
} from '../../workflows/bounce/createBounce';
import {
  shareDawProject,
  shareMidiFile,
} from '../../workflows/bounce/exportScore';
import {
  shareStems,
  type ShareRequest,
} from '../../workflows/bounce/shareStems';
import { getStemTitle } from '../../workflows/bounce/stemNames';
import { needsSolo } from '../../workflows/bounce/takes/soloPads';
import { confirmFirstBackup } from '../backups/backupOffer';
import type { Thunk } from '../store';
import { showToast, toastingFailure } from '../toast';
import {
  bouncesLoaded,
  renderEnded,
  renderPlanned,
  stemProgressed,
} from './slice';

export const TAKE_JOB = 'take';
export const SHARE_JOB = 'shareBounce';
export const DAW_EXPORT_JOB = 'exportDawProject';

const PROGRESS_INTERVAL_MS = 100;

export function loadBounces(): Thunk {
  return toastingFailure(async (dispatch, getState, { bounces }) => {
    if (!getState().bounce.isLoaded) {
      dispatch(bouncesLoaded(await bounces.listRecords()));
    }
  });
}

export function runBounce(
  request: BounceRequest,
): Thunk<Promise<BounceRecord>> {
  return async (dispatch, _getState, context) => {
    const { clock } = context.services;
    let lastReportTime = -Infinity;
    const listener: BounceListener = {
      onPlan: stems => dispatch(renderPlanned(stems)),
      onStemProgress(stemIndex, stemProgress) {
        if (clock.now() - lastReportTime >= PROGRESS_INTERVAL_MS) {
          lastReportTime = clock.now();
          dispatch(stemProgressed({ stemIndex, stemProgress }));
        }
      },
    };
    try {
      return await createBounce(context, request, listener);
    } finally {
      dispatch(renderEnded());
    }
  };
}

export function recordTake(
  record: BounceRecord,
  stem: Stem,
): Thunk<Promise<Stem>> {
  return async (dispatch, _getState, context) => {
    const { jobs, player, preview, takeRecorder } = context;
    // A solo writes the other pads' volumes.
    if (needsSolo(stem.pads)) {
      await dispatch(confirmFirstBackup());
    }
    // The app's own audio and notes can reach the unit, and would be recorded.
    player.stop();
    preview.stop();
    return jobs.run(TAKE_JOB, `Recording ${getStemTitle(stem)}`, job =>
      takeRecorder.recordTake(record, stem, job),
    );
  };
}

export function shareBounce(request: ShareRequest): Thunk {
  return toastingFailure((_dispatch, _getState, { jobs, services }) =>
    jobs.run(SHARE_JOB, `Sharing ${request.record.name}`, job =>
      shareStems(services, request, job),
    ),
  );
}

export function exportMidi(score: Score): Thunk {
  return toastingFailure((_dispatch, _getState, { services }) =>
    shareMidiFile(services, score),
  );
}

export function exportBounceMidi(record: BounceRecord): Thunk {
  return toastingFailure(async (_dispatch, _getState, context) =>
    shareMidiFile(context.services, await loadBounceScore(context, record)),
  );
}

export function exportDawProject(record: BounceRecord): Thunk {
  return toastingFailure((_dispatch, _getState, context) =>
    context.jobs.run(DAW_EXPORT_JOB, `Exporting ${record.name}`, job =>
      shareDawProject(context, record, job),
    ),
  );
}

export function renameBounce(id: BounceId, name: string): Thunk {
  return toastingFailure((_dispatch, _getState, { bounces }) =>
    bounces.updateRecord(id, record => ({
      ...record,
      name: name.trim() || record.name,
    })),
  );
}

export function deleteBounce(id: BounceId): Thunk {
  return toastingFailure((_dispatch, _getState, { bounces }) =>
    bounces.removeRecord(id),
  );
}

/** Call only after the user has confirmed that the unit is stopped. */
export function restorePads(): Thunk {
  return toastingFailure(async (dispatch, _getState, { padOverrides }) => {
    const isRestored = await padOverrides.syncPads({ isUnitStopped: true });
    dispatch(
      showToast(
        isRestored
          ? 'The pads are back as they were'
          : 'The unit is still playing. Stop it first.',
      ),
    );
  });
}
