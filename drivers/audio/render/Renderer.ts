import type {
  RenderContent,
  RenderedBlock,
  StereoAudio,
} from '../../../src/services/AudioEngine';
import type { Frames, Seconds } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { createCaches, type Caches } from '../caches';
import { withChanges } from '../content';
import { evenGain, mixLayers } from '../layers';
import { QUICK_FADE } from '../response';
import { copyInto, excerpt, silence } from '../stereo';
import type { RenderPlan } from './course';
import { Mixer } from './Mixer';
import { PAUSE } from './pause';
import { Transport, type Slice } from './Transport';

/** A delay can repeat for ever, but a render with tails must end. */
const LONGEST_EFFECT_TAIL: Seconds = 20;

/** A rendered slice, and how much of it has been read. */
interface Unread {
  slice: Slice;
  audio: StereoAudio | null;
  taken: Frames;
}

/** Renders slice by slice and hands out blocks of any size, which never changes the sound. */
export class Renderer {
  private readonly transport: Transport;
  private readonly mixer: Mixer;
  private hasStarted = false;
  private unread: Unread | null = null;
  private groupsQuietSince: Frames | null = null;

  constructor(
    private readonly plan: RenderPlan,
    private content: RenderContent,
    caches: Caches = createCaches(),
  ) {
    this.transport = new Transport(plan, content.project);
    this.mixer = new Mixer(plan, content.project, caches);
  }

  update(changes: Partial<RenderContent>): void {
    this.content = withChanges(this.content, changes);
    if (changes.project) {
      this.transport.update(changes.project);
    }
    this.mixer.update(this.content, this.transport.frame);
  }

  /** A block is short only at the loop point and at the end. */
  *read(frames: Frames): Steps<RenderedBlock | null> {
    if (!this.hasStarted) {
      yield* this.seek();
    }
    let block: RenderedBlock | null = null;
    let filled = 0;
    while (filled < frames) {
      this.unread ??= yield* this.renderSlice();
      if (!this.unread) {
        break;
      }
      const { slice, audio, taken } = this.unread;
      const left = slice.to - slice.from - taken;
      const count = Math.min(left, frames - filled);
      if (count > 0) {
        const tick = slice.tick + taken / slice.framesPerTick;
        block ??= { ...silence(frames), tick };
        if (audio) {
          copyInto(block, filled, excerpt(audio, taken, taken + count));
        }
      }
      filled += count;
      this.unread =
        count < left ? { slice, audio, taken: taken + count } : null;
      if (block && count === left && slice.endsLoop) {
        break;
      }
      yield PAUSE;
    }
    return block && filled < frames ? shortened(block, filled) : block;
  }

  /** Plays up to the start tick with every pad muted, then fades in what rings there. */
  private *seek(): Steps<void> {
    const { transport, mixer, content } = this;
    this.hasStarted = true;
    mixer.update({ ...content, pads: [] }, transport.frame);
    let slice = transport.nextBeforeStart();
    while (slice) {
      mixer.play(slice);
      yield PAUSE;
      slice = transport.nextBeforeStart();
    }
    mixer.update(content, transport.frame);
  }

  private *renderSlice(): Steps<Unread | null> {
    const { transport, mixer, plan } = this;
    if (transport.isPastEnd && !this.letTailsRing()) {
      return null;
    }
    const slice = transport.next();
    mixer.play(slice);
    const audio = slice.to > slice.from ? yield* mixer.render(slice) : null;
    const isCutOff = transport.isPastEnd && plan.ending.kind === 'cut';
    if (audio && isCutOff && plan.output === 'speaker') {
      fadeEnd(audio, Math.round(QUICK_FADE * plan.sampleRate));
    }
    return { slice, audio, taken: 0 };
  }

  /** Says whether there is more to hear after the passage's end. */
  private letTailsRing(): boolean {
    const { mixer, plan } = this;
    const { frame } = this.transport;
    if (plan.ending.kind === 'cut') {
      return false;
    }
    if (mixer.groupsRingAt(frame)) {
      return true;
    }
    this.groupsQuietSince ??= frame;
    if (frame - this.groupsQuietSince > LONGEST_EFFECT_TAIL * plan.sampleRate) {
      mixer.effect.choose(null);
    }
    return mixer.effect.isRinging;
  }
}

function shortened(block: RenderedBlock, frames: Frames): RenderedBlock {
  const { left, right, tick } = block;
  return { left: left.slice(0, frames), right: right.slice(0, frames), tick };
}

function fadeEnd(audio: StereoAudio, fade: Frames): void {
  const end = audio.left.length;
  const fadeStart = Math.max(0, end - fade);
  const gains = [evenGain(0, 1), evenGain(fadeStart, 1), evenGain(end, 0)];
  mixLayers(audio, 0, [{ audio, gains }]);
}
