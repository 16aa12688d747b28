import type { PcmFormat } from '../../../src/formats/pcm/stereoPcm';
import type { RenderMeasurement } from '../../../src/services/AudioEngine';
import type { Frames } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { unpackSounds, type PackedContent } from '../content';
import { Renderer } from '../render/Renderer';
import type { RenderPlan } from '../render/timing';
import { createRestartError } from '../renderTasks';
import { measureSlices } from './measureSlices';
import { PcmEncoder, type ChunkMessage } from './PcmEncoder';

/** A render whose content never changes. */
export interface RenderSetup {
  plan: RenderPlan;
  packed?: PackedContent;
  /** Without tails. */
  passageFrameCount: Frames;
}

interface PcmSetup extends RenderSetup {
  format: PcmFormat;
}

/** The PCM renders that are open on this thread. */
const encodersById = new Map<number, PcmEncoder>();

function createRenderer(
  { plan, packed }: RenderSetup,
  shared: readonly Uint8Array[],
): Renderer {
  if (!packed?.project) {
    throw new Error('setup.packed.project is required');
  }
  const { project, pads } = packed;
  return new Renderer(plan, {
    project,
    pads,
    sounds: unpackSounds(packed, shared),
  });
}

export function* measureRender(
  setup: RenderSetup,
  shared: readonly Uint8Array[],
): Steps<RenderMeasurement> {
  const renderer = createRenderer(setup, shared);
  const measurement = yield* measureSlices(renderer, setup.passageFrameCount);
  renderer.releaseMemory();
  return measurement;
}

/** `setup` is passed with a render's first read only. */
export function* readPcmBatch(
  { id, setup }: { id: number; setup?: PcmSetup },
  shared: readonly Uint8Array[],
): Steps<ChunkMessage[]> {
  if (setup) {
    const renderer = createRenderer(setup, shared);
    encodersById.set(id, new PcmEncoder(renderer, setup.format));
  }
  const encoder = encodersById.get(id);
  if (!encoder) {
    throw createRestartError();
  }
  return yield* encoder.readBatch();
}

export function* endPcmRender(id: number): Steps<void> {
  encodersById.get(id)?.renderer.releaseMemory();
  encodersById.delete(id);
}
