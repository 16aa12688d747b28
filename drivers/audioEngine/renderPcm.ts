import { getFrameSize, type PcmChunk } from '../../src/formats/pcm/stereoPcm';
import type {
  PcmRequest,
  RenderMeasurement,
  RenderRequest,
} from '../../src/services/AudioEngine';
import { GROUPS } from '../../src/types/ids';
import { throwIfCancelled, type WorkOptions } from '../../src/types/work';
import type { WorkRunner } from '../work/WorkRunner';
import { packContent } from '../audio/content';
import { buildRenderTiming, countRenderFrames } from '../audio/render/timing';
import { isolatePads } from '../audio/pcm/isolatePads';
import type { ChunkMessage } from '../audio/pcm/PcmEncoder';
import type { RenderSetup } from '../audio/pcm/pcmTasks';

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

function packRequest({ project, sounds, pads, ...plan }: RenderRequest): {
  setup: RenderSetup;
  shared?: Uint8Array[];
} {
  const { packed, shared } = packContent(
    { project: isolatePads(project, pads), sounds, pads },
    null,
    plan.passage,
  );
  const groups = GROUPS.filter(group => pads.some(id => id.group === group));
  const passageFrameCount = countRenderFrames(buildRenderTiming(plan, project));
  return {
    setup: { plan: { ...plan, groups }, packed, passageFrameCount },
    shared,
  };
}

export async function runMeasurement(
  runner: WorkRunner,
  request: RenderRequest,
  { signal, onProgress }: WorkOptions = {},
): Promise<RenderMeasurement> {
  const { setup, shared } = packRequest(request);
  return runner.run('measureRender', setup, { shared, signal, onProgress });
}

export async function renderPcm(
  runner: WorkRunner,
  { format, writeChunks, ...request }: PcmRequest,
  { signal, onProgress }: WorkOptions = {},
): Promise<void> {
  const id = ++lastRenderId;
  const { setup, shared } = packRequest(request);
  const passageSize = setup.passageFrameCount * getFrameSize(format.bitDepth);
  const retainedChunks: PcmChunk[] = [];
  let writtenSize = 0;
  try {
    let messages = await runner.run(
      'readPcmBatch',
      { id, setup: { ...setup, format } },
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
