import { sliceSamples } from '../../../src/formats/pcm/stereoPcm';
import { DECLICK_FADE } from '../../../src/music/envelopeTimes';
import type {
  RenderContent,
  RenderedBlock,
  StereoAudio,
} from '../../../src/services/AudioEngine';
import type { Frames, Seconds } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { createCaches, trimCaches, type Caches } from '../caches';
import { mergeContent } from '../content';
import { createGainPoint, mixLayers, type SliceLayers } from '../layers';
import { copyInto, fillWithSilence } from '../stereo';
import type { RenderPlan } from './timing';
import { Mixer } from './Mixer';
import { NO_PROGRESS } from './progress';
import { Transport, type Slice } from './Transport';

/** Bounds a render whose delay has a feedback of 1. */
const MAX_EFFECT_TAIL: Seconds = 20;

/** A rendered slice, and how much of it has been read. */
interface PendingSlice {
  slice: Slice;
  audio: StereoAudio | null;
  readCount: Frames;
}

/** Renders fixed slices and returns blocks of any size, so the output is independent of the block size. */
export class Renderer {
  private readonly transport: Transport;
  private readonly mixer: Mixer;
  private hasStarted = false;
  private pending: PendingSlice | null = null;
  private silenceStartFrame: Frames | null = null;

  constructor(
    private readonly plan: RenderPlan,
    private content: RenderContent,
    private readonly caches: Caches = createCaches(),
  ) {
    this.transport = new Transport(plan, content.project);
    this.mixer = new Mixer(plan, content.project, caches);
  }

  update(changes: Partial<RenderContent>): void {
    this.content = mergeContent(this.content, changes);
    if (changes.project) {
      this.transport.update(changes.project);
    }
    this.mixer.update(this.content, this.transport.frame);
  }

  /** Overwrites `target` with the next frames. The block is shorter only at the loop point and at the end. */
  *readInto(target: StereoAudio): Steps<RenderedBlock | null> {
    if (!this.hasStarted) {
      yield* this.seek();
    }
    const capacity = target.left.length;
    let block: RenderedBlock | null = null;
    let filled = 0;
    while (filled < capacity) {
      this.pending ??= yield* this.renderSlice();
      if (!this.pending) {
        break;
      }
      const { slice, audio, readCount } = this.pending;
      const unreadCount = slice.to - slice.from - readCount;
      const count = Math.min(unreadCount, capacity - filled);
      const readEnd = readCount + count;
      if (count > 0) {
        const tick = slice.tick + readCount / slice.framesPerTick;
        block ??= { ...target, tick };
      }
      if (audio) {
        copyInto(target, filled, sliceSamples(audio, readCount, readEnd));
      } else {
        fillWithSilence(target, filled, filled + count);
      }
      filled += count;
      this.pending =
        count < unreadCount ? { slice, audio, readCount: readEnd } : null;
      if (block && !this.pending && slice.endsLoop) {
        break;
      }
      yield NO_PROGRESS;
    }
    return block && filled < capacity ? truncateBlock(block, filled) : block;
  }

  /** An alternative to `readInto`: the next slice, unmixed and valid until the next call. Null at the end. */
  *readLayers(): Steps<SliceLayers | null> {
    if (!this.hasStarted) {
      yield* this.seek();
    }
    const slice = this.advanceSlice();
    if (!slice) {
      return null;
    }
    const { from, to } = slice;
    const layers = to > from ? yield* this.mixer.renderLayers(slice) : [];
    return { from, to, layers };
  }

  /** Frees the cached audio for other renders. The result of a read in progress is undefined. */
  releaseMemory(): void {
    trimCaches(this.caches, 0);
  }

  /** Applies the events before the start tick with all pads muted, then unmutes the active voices. */
  private *seek(): Steps<void> {
    const { transport, mixer, content } = this;
    this.hasStarted = true;
    mixer.update({ ...content, pads: [] }, transport.frame);
    let slice = transport.takeSeekSlice();
    while (slice) {
      mixer.applyEvents(slice);
      yield NO_PROGRESS;
      slice = transport.takeSeekSlice();
    }
    mixer.update(content, transport.frame);
  }

  /** Takes the next slice and applies its events. Null at the end. */
  private advanceSlice(): Slice | null {
    const { transport, mixer } = this;
    if (transport.isPastEnd && !this.continueTails()) {
      return null;
    }
    const slice = transport.takeSlice();
    mixer.applyEvents(slice);
    return slice;
  }

  private *renderSlice(): Steps<PendingSlice | null> {
    const { transport, mixer, plan } = this;
    const slice = this.advanceSlice();
    if (!slice) {
      return null;
    }
    const audio = slice.to > slice.from ? yield* mixer.render(slice) : null;
    const isCutOff = transport.isPastEnd && plan.ending.kind === 'cut';
    if (audio && isCutOff && plan.output === 'speaker') {
      fadeEnd(audio, Math.round(DECLICK_FADE * plan.sampleRate));
    }
    return { slice, audio, readCount: 0 };
  }

  /** Returns whether any tail remains after the passage. Fades the effect out after `MAX_EFFECT_TAIL`. */
  private continueTails(): boolean {
    const { mixer, plan } = this;
    const { frame } = this.transport;
    if (plan.ending.kind === 'cut') {
      return false;
    }
    if (mixer.hasActiveGroupsAt(frame)) {
      return true;
    }
    this.silenceStartFrame ??= frame;
    if (frame - this.silenceStartFrame > MAX_EFFECT_TAIL * plan.sampleRate) {
      mixer.effect.configure(null);
    }
    return mixer.effect.hasTail;
  }
}

function truncateBlock(block: RenderedBlock, frames: Frames): RenderedBlock {
  const { left, right, tick } = block;
  return { left: left.slice(0, frames), right: right.slice(0, frames), tick };
}

function fadeEnd(audio: StereoAudio, fade: Frames): void {
  const end = audio.left.length;
  const fadeStart = Math.max(0, end - fade);
  const gains = [
    createGainPoint(0, 1),
    createGainPoint(fadeStart, 1),
    createGainPoint(end, 0),
  ];
  mixLayers(audio, 0, [{ audio, gains }]);
}
