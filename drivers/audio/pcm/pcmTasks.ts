import type { PcmFormat } from '../../../src/formats/wav/stereoPcm';
import type { Steps } from '../../../src/types/work';
import { unpackSounds, type PackedContent } from '../content';
import { Renderer } from '../render/Renderer';
import type { RenderPlan } from '../render/timing';
import { createRestartError } from '../renderTasks';
import { PcmEncoder, type ChunkMessage } from './PcmEncoder';

export interface PcmSetup {
  plan: RenderPlan;
  format: PcmFormat;
  packed?: PackedContent;
}

/** The PCM renders that are open on this thread. */
const encodersById = new Map<number, PcmEncoder>();

/** `setup` is passed with a render's first read only. */
export function* readPcmBatch(
  { id, setup }: { id: number; setup?: PcmSetup },
  shared: readonly Uint8Array[],
): Steps<ChunkMessage[]> {
  if (setup?.packed?.project) {
    const { project, pads } = setup.packed;
    const sounds = unpackSounds(setup.packed, shared);
    const renderer = new Renderer(setup.plan, { project, pads, sounds });
    encodersById.set(id, new PcmEncoder(renderer, setup.format));
  }
  const encoder = encodersById.get(id);
  if (!encoder) {
    throw createRestartError();
  }
  return yield* encoder.readBatch();
}

export function* endPcmRender(id: number): Steps<void> {
  encodersById.delete(id);
}
