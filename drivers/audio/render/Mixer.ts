import type { Effects, Project } from '../../../src/music/project';
import type {
  RenderContent,
  StereoAudio,
} from '../../../src/services/AudioEngine';
import { GROUPS } from '../../../src/types/ids';
import type { Frames, Seconds } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import type { Caches } from '../caches';
import { SendEffect } from '../effects/SendEffect';
import { limit } from '../kernels/dynamics';
import { mixLayers, type Layer } from '../layers';
import type { Span } from '../Line';
import { Scratch } from '../stereo';
import type { RenderPlan } from './course';
import { GroupChannel } from './GroupChannel';
import { PAUSE } from './pause';
import type { Slice } from './Transport';

const LIMITER_RELEASE: Seconds = 0.25;

/** The four groups, the sidechain between them, the send effect and the limiter. */
export class Mixer {
  readonly effect: SendEffect;
  private readonly channels: GroupChannel[];
  private readonly scratch = new Scratch();
  private sidechain: Effects['sidechain'] = null;
  private peak = 0;

  constructor(
    private readonly plan: RenderPlan,
    { faders }: Project,
    caches: Caches,
  ) {
    this.effect = new SendEffect(plan.sampleRate);
    this.channels = GROUPS.map(
      group => new GroupChannel(group, faders[group], plan, caches),
    );
  }

  update(content: RenderContent, frame: Frames): void {
    const { effects } = content.project;
    this.sidechain = effects?.sidechain ?? null;
    this.effect.choose(this.plan.output === 'dry' ? null : effects);
    this.channels.forEach(channel => channel.update(content, frame));
  }

  /** Takes in a slice's events. This alone moves time on, so seeking need not render. */
  play(slice: Slice): void {
    this.channels.forEach(channel => channel.play(slice));
    if (!this.sidechain) {
      return;
    }
    const { groups, length, shape } = this.sidechain;
    for (const { event, frame, group } of slice.cues) {
      if (event.kind === 'note' && groups[group].triggers.includes(event.pad)) {
        this.channels
          .filter(other => other.group !== group && groups[other.group].ducked)
          .forEach(other => other.duck(frame, length, shape, slice));
      }
    }
  }

  groupsRingAt(frame: Frames): boolean {
    return this.channels.some(channel => channel.ringsAt(frame));
  }

  /** The slice that was last played, good until the next is rendered. Null stands for silence. */
  *render(span: Span): Steps<StereoAudio | null> {
    const { output, sampleRate } = this.plan;
    const dry: Layer[] = [];
    const sends: Layer[] = [];
    for (const channel of this.channels) {
      const layer = yield* channel.render(span);
      const send = layer && channel.sendOf(layer, span);
      if (layer && output !== 'effectReturn') {
        dry.push(layer);
      }
      if (send) {
        sends.push(send);
      }
    }
    const layers = dry.concat(this.effect.returnsOf(sends, span));
    if (layers.length === 0) {
      this.peak = 0;
      return null;
    }
    yield PAUSE;
    const audio = this.scratch.take(span.to - span.from);
    mixLayers(audio, span.from, layers);
    if (output === 'speaker') {
      const decay = Math.exp(-1 / (LIMITER_RELEASE * sampleRate));
      this.peak = limit(audio.left, audio.right, this.peak, decay);
    }
    return audio;
  }
}
