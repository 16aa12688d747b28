import { padAt, slotsUsed } from '../../music/pads';
import type { BounceRecord } from '../../storage/BounceRecord';
import { listStemPaths } from '../../storage/BounceStore';
import { AppError } from '../../types/errors';
import type { Frames } from '../../types/units';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import {
  estimateBounceSize,
  getPassageFrameCount,
  listAvailableSlots,
  saveBounce,
  type BounceRequest,
} from './BounceRequest';
import { classifyPads, planStems } from './planStems';
import { renderStems, type StemRender } from './renderStems';
import { requireFreeSpace } from './requireFreeSpace';
import { BOUNCE_SAMPLE_RATE } from './WavFileWriter';

/** Two hours. Longer 24-bit files exceed 2 GB, which many programs cannot read. */
export const MAX_FRAME_COUNT: Frames = 2 * 60 * 60 * BOUNCE_SAMPLE_RATE;

export interface BounceListener extends Pick<StemRender, 'onStemProgress'> {
  onPlan(stems: StemRender['stems']): void;
}

async function renderBounce(
  context: Context,
  request: BounceRequest,
  listener: BounceListener,
  job: Job,
): Promise<BounceRecord> {
  const { score, soundOwner, options } = request;
  const { renderablePads } = classifyPads(
    score,
    new Set(slotsUsed(score.project)),
  );
  const slots = [
    ...new Set(renderablePads.map(id => padAt(score.project, id).slot)),
  ];
  const sounds = await context.projectSounds.load(
    soundOwner,
    slots,
    job.part(0, 0.1, 'Loading sounds'),
  );

  const stems = planStems(request, classifyPads(score, new Set(sounds.keys())));
  listener.onPlan(stems);
  const { services, bounces: store } = context;
  const result = await renderStems(
    {
      services,
      store,
      score,
      sounds,
      options,
      stems,
      onStemProgress: listener.onStemProgress,
    },
    job.part(0.1, 1),
  );
  try {
    return await saveBounce(context, request, result);
  } catch (error) {
    await store.removeFiles(listStemPaths(result.stems));
    throw error;
  }
}

/** Renders and saves a bounce. A real-time bounce is saved at once, with every take still to record. */
export async function createBounce(
  context: Context,
  request: BounceRequest,
  listener: BounceListener,
  job: Job,
): Promise<BounceRecord> {
  const { score, soundOwner, options } = request;
  if (getPassageFrameCount(score) > MAX_FRAME_COUNT) {
    throw new AppError(
      'limit',
      'A bounce can last up to two hours. Bounce this song scene by scene.',
    );
  }
  const availableSlots = await listAvailableSlots(context, soundOwner);
  const stems = planStems(request, classifyPads(score, availableSlots));
  await requireFreeSpace(
    context.services.files,
    estimateBounceSize(score, options, stems),
  );
  if (options.isRealTime) {
    return saveBounce(context, request, { stems, gain: 1 });
  }
  listener.onPlan(stems);
  return renderBounce(context, request, listener, job);
}
