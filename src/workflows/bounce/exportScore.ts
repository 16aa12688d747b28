import { buildDawProject } from '../../formats/dawproject/buildDawProject';
import { writeMidiFile } from '../../formats/midi/writeMidiFile';
import { listPlayingPads, type Score } from '../../music/score';
import { buildTimeline } from '../../music/timeline';
import type { Services } from '../../services/Services';
import type { BounceRecord } from '../../storage/BounceRecord';
import { formatTempo } from '../../text/quantities';
import { AppError } from '../../types/errors';
import type { Context } from '../Context';
import { createScratchPath } from '../files/createScratchPath';
import { OPAQUE_MIME_TYPE } from '../files/mimeTypes';
import { createTextEntry, writeZipFile } from '../files/writeZipFile';
import type { Job } from '../jobs/Job';
import { loadBounceScore } from './BounceRequest';
import { getStemFileName, getStemTitle } from './stemNames';
import { BOUNCE_SAMPLE_RATE } from './WavFileWriter';

export async function shareMidiFile(
  { documents, files }: Services,
  score: Score,
): Promise<void> {
  if (
    listPlayingPads(buildTimeline(score.project, score.passage)).length === 0
  ) {
    throw new AppError(
      'refused',
      `This ${score.passage.kind} has no notes to export yet.`,
    );
  }
  const path = createScratchPath('mid');
  await files.write(path, writeMidiFile(score));
  await documents.share(
    path,
    `${score.title} ${formatTempo(score.project.tempo)}bpm.mid`,
    'audio/midi',
  );
}

/** Shares one archive with a track for each stem that has audio, and one for each pad that has notes. */
export async function shareDawProject(
  context: Context,
  record: BounceRecord,
  job: Job,
): Promise<void> {
  const { documents, files } = context.services;
  const audioTracks = record.stems.flatMap(stem =>
    stem.file
      ? {
          ...stem.file,
          name: getStemTitle(stem),
          group: stem.group,
          entryName: `audio/${getStemFileName(record, stem, 'wav')}`,
          sampleRate: BOUNCE_SAMPLE_RATE,
        }
      : [],
  );
  const xmlByName = buildDawProject(
    await loadBounceScore(context, record),
    audioTracks,
  );
  const xmlEntries = Object.entries(xmlByName).map(([name, xml]) =>
    createTextEntry(name, xml),
  );
  const audioEntries = await Promise.all(
    audioTracks.map(async track => ({
      ...(await files.open(track.path)),
      name: track.entryName,
    })),
  );
  const path = createScratchPath('dawproject');
  await writeZipFile(files, path, [...xmlEntries, ...audioEntries], job);
  await documents.share(path, `${record.name}.dawproject`, OPAQUE_MIME_TYPE);
}
