import type {
  RenderedBlock,
  StereoAudio,
} from '../../src/services/AudioEngine';
import { AppError } from '../../src/types/errors';
import type { Steps } from '../../src/types/work';
import { unpackSounds, type PackedContent } from './content';
import type { RenderPlan } from './render/timing';
import { Renderer } from './render/Renderer';

interface ReadRequest {
  id: number;
  /** Overwritten with the next frames. */
  target: StereoAudio;
  /** Set on a stream's first read. */
  plan?: RenderPlan;
  /** Set on the first read, and on the first read after each update. */
  packed?: PackedContent;
}

/** The streams that are open on this thread. */
const renderers = new Map<number, Renderer>();

export function createRestartError(): AppError {
  return new AppError(
    'audio',
    'The sound engine had to restart. Nothing was lost. Try again.',
  );
}

export function* readRender(
  { id, target, plan, packed }: ReadRequest,
  shared: readonly Uint8Array[],
): Steps<RenderedBlock | null> {
  if (packed) {
    const { project, pads } = packed;
    const sounds = unpackSounds(packed, shared);
    if (plan && project) {
      renderers.set(id, new Renderer(plan, { project, pads, sounds }));
    } else {
      renderers.get(id)?.update({ project, pads, sounds });
    }
  }
  const renderer = renderers.get(id);
  if (!renderer) {
    throw createRestartError();
  }
  return yield* renderer.readInto(target);
}

export function* endRender(id: number): Steps<void> {
  renderers.get(id)?.releaseMemory();
  renderers.delete(id);
}
