import { clamp } from '../../src/music/limits';
import type {
  RenderContent,
  RenderedBlock,
  RenderRequest,
  RenderStream,
  UnrenderedPad,
} from '../../src/services/AudioEngine';
import { AppError } from '../../src/types/errors';
import type { Frames, Hertz } from '../../src/types/units';
import { throwIfCancelled, type WorkOptions } from '../../src/types/work';
import type { WorkRunner } from '../work/WorkRunner';
import { packContent, withChanges } from './content';
import { lengthOf, planCourse, type RenderPlan } from './render/course';
import { unrenderedPads } from './unrenderedPads';

const USUAL_BLOCK: Frames = 2 ** 14;
const LONGEST_BLOCK: Frames = 2 ** 18;
const LOWEST_RATE: Hertz = 3000;
const HIGHEST_RATE: Hertz = 384000;
/** Nobody knows how long the tails are until they are over. */
const PROGRESS_BEFORE_END = 0.99;

let lastId = 0;

/** The caller's end of a render. The renderer itself lives wherever the runner does its work. */
export class RunnerStream implements RenderStream {
  length: Frames = 0;
  unrendered: readonly UnrenderedPad[] = [];
  private readonly id = ++lastId;
  private readonly plan: RenderPlan;
  private content: RenderContent;
  private sent: RenderContent | null = null;
  private lastRead: Promise<unknown> = Promise.resolve();
  private framesRead: Frames = 0;
  private isClosed = false;

  constructor(
    private readonly runner: WorkRunner,
    { project, sounds, pads, ...plan }: RenderRequest,
    private readonly options: WorkOptions,
  ) {
    if (!(plan.sampleRate >= LOWEST_RATE && plan.sampleRate <= HIGHEST_RATE)) {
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

  read(frames: Frames = USUAL_BLOCK): Promise<RenderedBlock | null> {
    const size = clamp(Math.floor(frames), 1, LONGEST_BLOCK);
    const block = this.lastRead.then(() => this.readNext(size));
    // After a failure every later read fails too, so that it never looks like the end.
    this.lastRead = block.then(() => undefined);
    this.lastRead.catch(this.close);
    return block;
  }

  /** Changes travel with the next read, so a burst of edits is sent once. */
  update(changes: Partial<RenderContent>): void {
    this.content = withChanges(this.content, changes);
    this.length = lengthOf(planCourse(this.plan, this.content.project));
    this.unrendered = unrenderedPads({ ...this.plan, ...this.content });
  }

  readonly close = (): void => {
    if (this.sent && !this.isClosed) {
      // Only a crashed worker can fail this, and that has freed the render already.
      this.runner.run('endRender', this.id).catch(() => undefined);
    }
    this.isClosed = true;
    this.options.signal?.removeEventListener('abort', this.close);
  };

  private async readNext(frames: Frames): Promise<RenderedBlock | null> {
    const { signal, onProgress } = this.options;
    throwIfCancelled(signal);
    if (this.isClosed) {
      return null;
    }
    const { packed, shared } = packContent(this.content, this.sent);
    const plan = this.sent ? undefined : this.plan;
    this.sent = this.content;
    const order = { id: this.id, frames, plan, packed };
    const block = await this.runner.run('readRender', order, {
      shared,
      signal,
    });
    throwIfCancelled(signal);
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
