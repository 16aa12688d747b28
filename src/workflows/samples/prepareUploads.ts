import { count } from '../../text/quantities';
import { hasCode, toFailure } from '../../types/errors';
import type { WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import type { Job } from '../jobs/Job';
import type { FrameRange } from '../playback/Playable';
import {
  getMaxFrameCount,
  importSoundRange,
  importWholeSound,
} from './importSound';
import type { AudioSource } from './openAudioFile';
import type { ItemStatus, OversizedStatus } from './UploadQueue';

export const PREPARE_UPLOADS_JOB = 'prepareUploads';

/** Its length limit suits every unit. */
const OLDEST_FIRMWARE = '1.0.0';

export interface UploadInput {
  title: string;
  openSource(options: WorkOptions): Promise<AudioSource>;
}

async function prepareInput(
  context: Context,
  input: UploadInput,
  job: Job,
): Promise<ItemStatus> {
  await job.checkpoint();
  const link = context.link.status();
  const firmware =
    link.state === 'connected' ? link.unit.firmware : OLDEST_FIRMWARE;
  const source = await input.openSource(job.part(0, 0.5));
  const maxFrameCount = getMaxFrameCount(source, firmware);
  if (source.frameCount > maxFrameCount) {
    return { state: 'tooLong', source, maxFrameCount };
  }
  const sound = await importWholeSound(
    context,
    source,
    firmware,
    job.part(0.5, 1),
  );
  return { state: 'ready', sound };
}

/** Adds `inputs` to the upload queue and decodes them. A failure affects only its own item. */
export function prepareUploads(
  context: Context,
  inputs: readonly UploadInput[],
): Promise<void> {
  const { jobs, uploadQueue } = context;
  const ids = uploadQueue.addItems(inputs.map(({ title }) => title));

  async function prepareItem(index: number, job: Job): Promise<void> {
    const id = ids[index];
    try {
      uploadQueue.setStatus(
        id,
        await prepareInput(context, inputs[index], job),
      );
    } catch (error) {
      if (hasCode(error, 'cancelled')) {
        uploadQueue.removeItems(item => item.id === id);
      } else {
        uploadQueue.setStatus(id, {
          state: 'unreadable',
          failure: toFailure(error),
        });
      }
    }
  }

  async function prepareItems(job: Job): Promise<void> {
    for (const [index, { title }] of inputs.entries()) {
      if (uploadQueue.hasItem(ids[index])) {
        await prepareItem(
          index,
          job.part(index / ids.length, (index + 1) / ids.length, title),
        );
      }
    }
  }

  const title = `Reading ${count(inputs.length, 'file')}`;
  return uploadQueue.decodeQueue.enqueue(() =>
    jobs.run(PREPARE_UPLOADS_JOB, title, prepareItems),
  );
}

/** Makes `range` of the oversized item `id` ready. After a failure it can be cropped again. */
export async function cropUpload(
  context: Context,
  id: string,
  status: OversizedStatus,
  range: FrameRange,
): Promise<void> {
  const { jobs, uploadQueue } = context;
  uploadQueue.setStatus(id, { state: 'preparing' });
  try {
    const sound = await jobs.run(PREPARE_UPLOADS_JOB, 'Cropping', job =>
      importSoundRange(context, status.source, range, job),
    );
    uploadQueue.setStatus(id, { state: 'ready', sound });
    await status.source.close();
  } catch (error) {
    uploadQueue.setStatus(id, status);
    uploadQueue.updateState({ failure: toFailure(error) });
  }
}
