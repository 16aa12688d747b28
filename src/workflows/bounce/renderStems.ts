import { getFrameSize } from '../../formats/pcm/stereoPcm';
import { convertDecibelsToGain } from '../../music/curves';
import { ALL_PADS } from '../../music/pads';
import { NORMALIZED_PEAK_DECIBELS } from '../../music/processing/operations';
import type { Score } from '../../music/score';
import type {
  AudioEngine,
  RenderRequest,
  SoundsBySlot,
} from '../../services/AudioEngine';
import type { FileStore } from '../../services/FileStore';
import type {
  BounceOptions,
  BounceRecord,
  Stem,
  WavFileInfo,
} from '../../storage/BounceRecord';
import { listStemPaths, type BounceStore } from '../../storage/BounceStore';
import type { Frames } from '../../types/units';
import { requireFreeSpace } from '../files/requireFreeSpace';
import type { Job } from '../jobs/Job';
import { BOUNCE_SAMPLE_RATE, WavFileWriter } from './WavFileWriter';

const PEAK_CEILING = convertDecibelsToGain(NORMALIZED_PEAK_DECIBELS);

export interface StemRender {
  services: {
    audioEngine: AudioEngine;
    files: Pick<FileStore, 'create' | 'freeSpace'>;
  };
  store: Pick<BounceStore, 'createFilePath' | 'removeFiles'>;
  score: Score;
  sounds: SoundsBySlot;
  options: BounceOptions;
  stems: readonly Stem[];
  /** Stems are rendered in order. `progress` runs from 0 to 1 for each. */
  onStemProgress(stemIndex: number, progress: number): void;
}

/** What every file of a bounce has in common. */
interface FileSettings {
  gain: number;
  frameCount: Frames;
}

function buildRequest(
  { score, sounds, options }: StemRender,
  { pads, output }: Pick<Stem, 'pads' | 'output'>,
): RenderRequest {
  const { project, passage } = score;
  const ending = { kind: options.ending };
  return {
    project,
    passage,
    sounds,
    pads,
    output,
    ending,
    sampleRate: BOUNCE_SAMPLE_RATE,
  };
}

function getSafeGain(peak: number): number {
  return peak > 1 ? PEAK_CEILING / peak : 1;
}

async function measureMix(render: StemRender, job: Job): Promise<FileSettings> {
  const output = render.options.includesEffect ? 'withEffect' : 'dry';
  const request = buildRequest(render, { pads: ALL_PADS, output });
  const { audioEngine } = render.services;
  const { peak, frameCount } = await audioEngine.measureRender(request, job);
  return { gain: getSafeGain(peak), frameCount };
}

function writeStemFile(
  render: StemRender,
  stemIndex: number,
  { gain, frameCount }: FileSettings,
  job: Job,
): Promise<WavFileInfo> {
  const { services, store, options } = render;
  const onProgress = (progress: number): void => {
    job.onProgress(progress);
    render.onStemProgress(stemIndex, progress);
  };
  const format = { bitDepth: options.bitDepth, gain };
  const settings = { ...format, path: store.createFilePath() };
  return WavFileWriter.writeFile(services.files, settings, async writer => {
    await services.audioEngine.renderPcm(
      {
        ...buildRequest(render, render.stems[stemIndex]),
        format,
        writeChunks: chunks => writer.appendChunks(chunks),
      },
      { signal: job.signal, onProgress },
    );
    await writer.padToLength(frameCount);
  });
}

function listRenderedIndexes(stems: readonly Stem[]): number[] {
  return [...stems.keys()].filter(index => stems[index].origin === 'render');
}

/** Removes the files already written if a later one fails. */
async function writeStemFiles(
  render: StemRender,
  settings: FileSettings,
  job: Job,
): Promise<Stem[]> {
  const stems = [...render.stems];
  const stemIndexes = listRenderedIndexes(stems);
  const fileCount = stemIndexes.length;
  try {
    for (const [fileIndex, stemIndex] of stemIndexes.entries()) {
      await job.checkpoint();
      const step = `File ${fileIndex + 1} of ${fileCount}`;
      const fileJob = job.part(
        fileIndex / fileCount,
        (fileIndex + 1) / fileCount,
        step,
      );
      const file = await writeStemFile(render, stemIndex, settings, fileJob);
      stems[stemIndex] = { ...stems[stemIndex], file };
    }
    return stems;
  } catch (error) {
    await render.store.removeFiles(listStemPaths(stems));
    throw error;
  }
}

/** Writes every `render` stem with one length, and with one gain at which neither the mix nor any stem clips. */
export async function renderStems(
  render: StemRender,
  job: Job,
): Promise<Pick<BounceRecord, 'stems' | 'gain'>> {
  const fileCount = listRenderedIndexes(render.stems).length;
  const measureShare = Math.max(0.1, 1 / (fileCount + 2));
  const { gain, frameCount } = await measureMix(
    render,
    job.part(0, measureShare, 'Measuring the mix'),
  );
  await requireFreeSpace(
    render.services.files,
    fileCount * frameCount * getFrameSize(render.options.bitDepth),
  );

  const stems = await writeStemFiles(
    render,
    { gain, frameCount },
    job.part(measureShare, 1),
  );
  const stemPeak = Math.max(...stems.map(stem => stem.file?.sourcePeak ?? 0));
  if (stemPeak * gain <= 1) {
    return { stems, gain };
  }
  // Phase cancellation made a stem louder than the mix.
  await render.store.removeFiles(listStemPaths(stems));
  const settings = { gain: getSafeGain(stemPeak), frameCount };
  return {
    stems: await writeStemFiles(render, settings, job.part(measureShare, 1)),
    gain: settings.gain,
  };
}
