import { encodePcmChunk } from '../../../src/formats/pcm/stereoPcm';
import { buildTimeline } from '../../../src/music/timeline';
import { secondsToTicks, ticksToSeconds } from '../../../src/music/time';
import type {
  AudioEngine,
  PcmRequest,
  RenderContent,
  RenderRequest,
  RenderStream,
  UnrenderedPad,
} from '../../../src/services/AudioEngine';
import { throwIfCancelled, type WorkOptions } from '../../../src/types/work';
import { engine } from './renders';

const LEVEL = 0.25;

/** A steady level for as long as the passage lasts. `request` shows every update. */
class FixedStream implements RenderStream {
  closed = false;
  private frame = 0;

  constructor(
    public request: RenderRequest,
    readonly unrendered: readonly UnrenderedPad[],
    private readonly options: WorkOptions,
  ) {
    this.frame = this.toFrames(request.startTick ?? 0);
  }

  get length() {
    const { ending, startTick = 0 } = this.request;
    return ending.kind === 'loop'
      ? Infinity
      : this.lastFrame() - this.toFrames(startTick);
  }

  async read(frames = 8192) {
    throwIfCancelled(this.options.signal);
    const { ending, sampleRate, project } = this.request;
    if (ending.kind === 'loop' && this.frame >= this.lastFrame()) {
      this.frame = this.toFrames(ending.from ?? 0);
    }
    const size = Math.min(frames, this.lastFrame() - this.frame);
    if (this.closed || size <= 0) {
      return null;
    }
    const tick = secondsToTicks(this.frame / sampleRate, project.tempo);
    this.frame += size;
    this.options.onProgress?.(this.frame / this.lastFrame());
    const left = new Float32Array(size).fill(LEVEL);
    return { left, right: left.slice(), tick };
  }

  recycleBlock() {}

  update(changes: Partial<RenderContent>) {
    this.request = { ...this.request, ...changes };
  }

  close() {
    this.closed = true;
  }

  private lastFrame() {
    const { ending, project, passage } = this.request;
    const to = ending.kind === 'loop' ? ending.to : undefined;
    return this.toFrames(to ?? buildTimeline(project, passage).length);
  }

  private toFrames(ticks: number) {
    const { project, sampleRate } = this.request;
    return Math.round(ticksToSeconds(ticks, project.tempo) * sampleRate);
  }
}

/** Renders a constant level. Sample processing is delegated to the real engine. */
export class FixedAudioEngine implements AudioEngine {
  readonly streams: FixedStream[] = [];
  unrendered: UnrenderedPad[] = [];
  applyEffect = engine.applyEffect;
  detectKey = engine.detectKey;
  detectOnsets = engine.detectOnsets;
  extractStems = engine.extractStems;

  render(request: RenderRequest, options: WorkOptions = {}) {
    const stream = new FixedStream(request, this.unrendered, options);
    this.streams.push(stream);
    return stream;
  }

  async measureRender(request: RenderRequest) {
    return { peak: LEVEL, frameCount: this.render(request).length };
  }

  async renderPcm(request: PcmRequest, options: WorkOptions = {}) {
    const stream = this.render(request, options);
    for (let block = await stream.read(); block; block = await stream.read()) {
      await request.writeChunks([encodePcmChunk(block, request.format)]);
    }
  }
}
