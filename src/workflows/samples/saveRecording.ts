import type { FileStore } from '../../services/FileStore';
import type { RecordingRecord } from '../../storage/RecordingStore';
import { findUniqueName } from '../../text/uniqueName';
import type { Context } from '../Context';
import { timeNow } from '../stamps';
import { joinSegments, listSegmentPaths } from './recordingSegments';

type RecordingContext = Pick<Context, 'recordings' | 'services' | 'sounds'>;

async function removeSegments(files: FileStore, id: string): Promise<void> {
  for (const path of (await listSegmentPaths(files)).get(id) ?? []) {
    await files.remove(path);
  }
}

/** Stores `segments` as the recording `id`, and then removes their files. */
export async function saveRecording(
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
