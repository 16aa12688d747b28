import { padAt, slotsUsed } from '../../music/pads';
import type { SoundsBySlot } from '../../services/AudioEngine';
import type { BounceRecord, Stem } from '../../storage/BounceRecord';
import { listStemPaths } from '../../storage/BounceStore';
import { AppError } from '../../types/errors';
import type { Context } from '../Context';
import { requireFreeSpace } from '../files/requireFreeSpace';
import type { Job } from '../jobs/Job';
import { describePadSounds } from '../sounds/describePadSounds';
import { requireUnit } from '../unit/connectedUnit';
import {
  estimateBounceSize,
  getPassageFrameCount,
  listAvailableSlots,
  saveBounce,
  type BounceRequest,
} from './BounceRequest';
import { classifyPads, planStems } from './planStems';
import { rebaseRequest } from './rebaseRequest';
import { renderStems, type StemRender } from './renderStems';
import { MAX_FRAME_COUNT } from './WavFileWriter';

export const BOUNCE_JOB = 'bounce';

export interface BounceListener extends Pick<StemRender, 'onStemProgress'> {
  onPlan(stems: readonly Stem[]): void;
}

/** Plans the stems, and rejects if they would be too long or would not fit on the disk. */
async function planBounce(
  context: Context,
  request: BounceRequest,
): Promise<Stem[]> {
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
  return stems;
}

/** Adds the names that have arrived from the unit since the request was built. */
function updateSoundNames(
  { soundCache }: Context,
  request: BounceRequest,
): BounceRequest {
  const { score, soundOwner } = request;
  const sounds = { ...score.sounds };
  for (const slot of slotsUsed(score.project)) {
    const sound =
      soundOwner.home && soundCache.lastSeen(soundOwner.home.serial, slot);
    if (sound) {
      sounds[slot] = { name: sound.info.name };
    }
  }
  return { ...request, score: { ...score, sounds } };
}

async function saveRealTimeBounce(
  context: Context,
  request: BounceRequest,
  job: Job,
): Promise<BounceRecord> {
  const { serial } = requireUnit(context.link, request.soundOwner.home?.serial);
  await describePadSounds(context, serial, request.score.project);
  const namedRequest = updateSoundNames(context, request);
  const stems = await planBounce(context, namedRequest);
  await job.checkpoint();
  return saveBounce(context, namedRequest, { stems, gain: 1 });
}

/** Loads only the sounds that play in the passage. */
function loadSounds(
  { projectSounds }: Context,
  { score, soundOwner }: BounceRequest,
  job: Job,
): Promise<SoundsBySlot> {
  const { renderablePads } = classifyPads(
    score,
    new Set(slotsUsed(score.project)),
  );
  const slots = new Set(
    renderablePads.map(id => padAt(score.project, id).slot),
  );
  return projectSounds.load(soundOwner, [...slots], job);
}

async function renderBounce(
  context: Context,
  request: BounceRequest & { sounds: SoundsBySlot },
  { onPlan, onStemProgress }: BounceListener,
  job: Job,
): Promise<BounceRecord> {
  const { services, bounces: store } = context;
  const { score, options, sounds } = request;
  // A cached sound can turn out to be damaged, so the plan is made again.
  const stems = planStems(request, classifyPads(score, new Set(sounds.keys())));
  onPlan(stems);
  const result = await renderStems(
    { services, store, score, sounds, options, stems, onStemProgress },
    job,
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
): Promise<BounceRecord> {
  const { jobs } = context;
  const title = `Bouncing ${request.score.title}`;
  if (request.options.isRealTime) {
    return jobs.run(BOUNCE_JOB, title, async job =>
      saveRealTimeBounce(context, await rebaseRequest(context, request), job),
    );
  }
  // Two jobs, because the cable's speed says nothing about the render's remaining time.
  const loadedRequest = await jobs.run(
    BOUNCE_JOB,
    'Loading sounds',
    async job => {
      const currentRequest = await rebaseRequest(context, request);
      listener.onPlan(await planBounce(context, currentRequest));
      const sounds = await loadSounds(
        context,
        currentRequest,
        job.part(0, 1, 'The bounce follows'),
      );
      await job.checkpoint();
      return { ...updateSoundNames(context, currentRequest), sounds };
    },
  );
  return jobs.run(BOUNCE_JOB, title, job =>
    renderBounce(context, loadedRequest, listener, job),
  );
}
