import { clamp } from '../../src/music/limits';
import type {
  RenderContent,
  RenderedBlock,
  RenderRequest,
  RenderStream,
  StereoAudio,
  UnrenderedPad,
} from '../../src/services/AudioEngine';
import { AppError } from '../../src/types/errors';
import type { Frames, Hertz } from '../../src/types/units';
import { throwIfCancelled, type WorkOptions } from '../../src/types/work';
import type { WorkRunner } from '../work/WorkRunner';
import { packContent, mergeContent } from '../audio/content';
import {
  buildRenderTiming,
  countRenderFrames,
  type RenderPlan,
} from '../audio/render/timing';
import { createSilence } from '../audio/stereo';
import { listUnrenderedPads } from '../audio/unrenderedPads';

const DEFAULT_BLOCK_SIZE: Frames = 2 ** 14;
const MAX_BLOCK_SIZE: Frames = 2 ** 18;
const MIN_SAMPLE_RATE: Hertz = 3000;
const MAX_SAMPLE_RATE: Hertz = 384000;
/** The length of the tails is unknown until they have been rendered. */
const PROGRESS_BEFORE_END = 0.99;

let lastId = 0;

/** A proxy for a `Renderer` that runs on the `WorkRunner`'s thread. */
export class RunnerStream implements RenderStream {
  length: Frames = 0;
  unrendered: readonly UnrenderedPad[] = [];
  private readonly id = ++lastId;
  private readonly plan: RenderPlan;
  private content: RenderContent;
  private sentContent: RenderContent | null = null;
  private lastRead: Promise<unknown> = Promise.resolve();
  private recycledBlock: StereoAudio | undefined;
  private framesRead: Frames = 0;
  private isClosed = false;

  constructor(
    private readonly runner: WorkRunner,
    { project, sounds, pads, ...plan }: RenderRequest,
    private readonly options: WorkOptions,
  ) {
    if (!(
      plan.sampleRate >= MIN_SAMPLE_RATE && plan.sampleRate <= MAX_SAMPLE_RATE
    )) {
      throw new AppError(
        'audio',
        `Padloft cannot make sound at ${plan.sampleRate} Hz. Choose another audio output.`,
      );
    }
    this.plan = plan;
    this.content = { project, sounds, pads };
    this.update({});
    options.signal?.addEventListener('abort', this.close);
  }

  read(frames: Frames = DEFAULT_BLOCK_SIZE): Promise<RenderedBlock | null> {
    const size = clamp(Math.floor(frames), 1, MAX_BLOCK_SIZE);
    const block = this.lastRead.then(() => this.readNext(size));
    // After a failure every later read fails too, so that it never looks like the end.
    this.lastRead = block.then(() => undefined);
    this.lastRead.catch(this.close);
    return block;
  }

  recycleBlock(block: StereoAudio): void {
    this.recycledBlock = block;
  }

  /** Changes are sent with the next read, so consecutive updates are batched. */
  update(changes: Partial<RenderContent>): void {
    this.content = mergeContent(this.content, changes);
    this.length = countRenderFrames(
      buildRenderTiming(this.plan, this.content.project),
    );
    this.unrendered = listUnrenderedPads({ ...this.plan, ...this.content });
  }

  readonly close = (): void => {
    if (this.sentContent && !this.isClosed) {
      // Only a crashed worker can fail this, and that has freed the render already.
      this.runner.run('endRender', this.id).catch(() => undefined);
    }
    this.isClosed = true;
    this.options.signal?.removeEventListener('abort', this.close);
  };

  private takeBuffer(frames: Frames): StereoAudio {
    const block = this.recycledBlock;
    this.recycledBlock = undefined;
    return block?.left.length === frames ? block : createSilence(frames);
  }

  private async readNext(frames: Frames): Promise<RenderedBlock | null> {
    const { signal, onProgress } = this.options;
    throwIfCancelled(signal);
    if (this.isClosed) {
      return null;
    }
    const { packed, shared } = packContent(
      this.content,
      this.sentContent,
      this.plan.passage,
    );
    const plan = this.sentContent ? undefined : this.plan;
    this.sentContent = this.content;
    const target = this.takeBuffer(frames);
    const request = { id: this.id, target, plan, packed };
    const block = await this.runner.run('readRender', request, {
      shared,
      signal,
      transfer: [target.left.buffer, target.right.buffer] as ArrayBuffer[],
    });
    throwIfCancelled(signal);
    if (this.isClosed) {
      return null;
    }
    if (block) {
      this.framesRead += block.left.length;
      onProgress?.(
        Math.min(PROGRESS_BEFORE_END, this.framesRead / this.length),
      );
    } else {
      this.close();
      onProgress?.(1);
    }
    return block;
  }
}
