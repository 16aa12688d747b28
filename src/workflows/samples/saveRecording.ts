import type { FileStore } from '../../services/FileStore';
import type { RecordingRecord } from '../../storage/RecordingStore';
import { findUniqueName } from '../../text/uniqueName';
import { AppError, hasCode } from '../../types/errors';
import type { CoreContext } from '../CoreContext';
import { timeNow } from '../stamps';
import { joinSegments, listSegmentPaths } from './recordingSegments';

type RecordingContext = Pick<
  CoreContext,
  'recordings' | 'saveRetrier' | 'services' | 'sounds'
>;

async function removeSegments(files: FileStore, id: string): Promise<void> {
  for (const path of (await listSegmentPaths(files)).get(id) ?? []) {
    await files.remove(path);
  }
}

/** Stores `segments` as the recording `id`, and then removes their files. */
async function writeRecording(
  { recordings, services, sounds }: RecordingContext,
  id: string,
  segments: readonly Uint8Array[],
): Promise<RecordingRecord> {
  const usedNames = recordings
    .listRecords()
    .map(({ sound }) => sound.info.name);
  const sound = await services.backupCodec.runSteps(
    joinSegments(segments, findUniqueName('take', usedNames)),
    {},
  );
  const recording = {
    id,
    sound: await sounds.put(0, sound),
    createdAt: timeNow(),
  };
  await recordings.saveRecord(recording);
  // Segments that remain are removed at the next start.
  await removeSegments(services.files, id).catch(() => {});
  return recording;
}

/** Stores a take. If that fails, the take stays in memory and is stored once storage accepts it. */
export async function saveRecording(
  context: RecordingContext,
  id: string,
  segments: readonly Uint8Array[],
): Promise<RecordingRecord> {
  const write = (): Promise<RecordingRecord> =>
    writeRecording(context, id, segments);
  try {
    return await write();
  } catch (error) {
    if (!hasCode(error, 'storage')) {
      throw error;
    }
    context.saveRetrier.scheduleRetry(id, write);
    throw new AppError(
      'storage',
      'Your recording is not saved yet. Keep Padloft open and free some space, and it will appear in Samples.',
      error.detail,
    );
  }
}

/** Stores the takes that a crash or a failed save left as segments. Call it before any take starts. */
export async function saveInterruptedRecordings(
  context: RecordingContext,
): Promise<RecordingRecord[]> {
  const { files } = context.services;
  const recovered: RecordingRecord[] = [];
  for (const [id, paths] of await listSegmentPaths(files)) {
    if (context.recordings.findRecord(id)) {
      await removeSegments(files, id);
    } else {
      const segments = await Promise.all(paths.map(path => files.read(path)));
      recovered.push(await saveRecording(context, id, segments));
    }
  }
  return recovered;
}
