import {
  getFrameSize,
  type PcmChunk,
} from '../../../src/formats/wav/stereoPcm';
import type { PcmRequest } from '../../../src/services/AudioEngine';
import { throwIfCancelled, type WorkOptions } from '../../../src/types/work';
import type { WorkRunner } from '../../work/WorkRunner';
import { packContent } from '../content';
import { buildRenderTiming, getFrameCount } from '../render/timing';
import { isolatePads } from './isolatePads';
import type { ChunkMessage } from './PcmEncoder';

let lastRenderId = 0;

function resolveChunk(
  message: ChunkMessage,
  retainedChunks: PcmChunk[],
): PcmChunk {
  if (typeof message === 'number') {
    return retainedChunks[message];
  }
  if (message.isRetained) {
    retainedChunks.push(message.chunk);
  }
  return message.chunk;
}

export async function renderPcm(
  runner: WorkRunner,
  { project, sounds, pads, format, writeChunks, ...plan }: PcmRequest,
  { signal, onProgress }: WorkOptions = {},
): Promise<void> {
  const id = ++lastRenderId;
  const { packed, shared } = packContent(
    { project: isolatePads(project, pads), sounds, pads },
    null,
    plan.passage,
  );
  const passageSize =
    getFrameCount(buildRenderTiming(plan, project)) *
    getFrameSize(format.bitDepth);
  const retainedChunks: PcmChunk[] = [];
  let writtenSize = 0;
  try {
    let messages = await runner.run(
      'readPcmBatch',
      { id, setup: { plan, format, packed } },
      { shared, signal },
    );
    while (messages.length > 0) {
      throwIfCancelled(signal);
      const chunks = messages.map(message =>
        resolveChunk(message, retainedChunks),
      );
      // The next batch renders while this one is written.
      [messages] = await Promise.all([
        runner.run('readPcmBatch', { id }, { signal }),
        writeChunks(chunks),
      ]);
      writtenSize += chunks.reduce((sum, chunk) => sum + chunk.pcm.length, 0);
      onProgress?.(Math.min(1, writtenSize / passageSize));
    }
  } finally {
    // Only a crashed worker can fail this, and that has freed the render already.
    runner.run('endPcmRender', id).catch(() => undefined);
  }
}
