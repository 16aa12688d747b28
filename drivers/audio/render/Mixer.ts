import type { FrameRange } from '../../../src/music/frameRange';
import type { Effects, Project } from '../../../src/music/project';
import type {
  RenderContent,
  StereoAudio,
} from '../../../src/services/AudioEngine';
import { GROUPS } from '../../../src/types/ids';
import type { Frames, Seconds } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import { trimCaches, type Caches } from '../caches';
import { SendEffect } from '../effects/SendEffect';
import { applyLimiter } from '../kernels/dynamics';
import { flattenLayers, mixLayers, type Layer } from '../layers';
import { ScratchBuffer } from '../stereo';
import type { RenderPlan } from './timing';
import { GroupChannel } from './GroupChannel';
import { NO_PROGRESS } from './progress';
import { sumGroups, type GroupLayer } from './sumGroups';
import type { Slice } from './Transport';

const LIMITER_RELEASE: Seconds = 0.25;

/** The four groups, the sidechain between them, the send effect and the limiter. */
export class Mixer {
  readonly effect: SendEffect;
  private readonly channels: GroupChannel[];
  private readonly scratch = new ScratchBuffer();
  private sidechain: Effects['sidechain'] = null;
  private peak = 0;

  constructor(
    private readonly plan: RenderPlan,
    { faders }: Project,
    private readonly caches: Caches,
  ) {
    this.effect = new SendEffect(plan.sampleRate);
    this.channels = (plan.groups ?? GROUPS).map(
      group => new GroupChannel(group, faders[group], plan, caches),
    );
  }

  update(content: RenderContent, frame: Frames): void {
    const { effects } = content.project;
    this.sidechain = effects?.sidechain ?? null;
    this.effect.configure(this.plan.output === 'dry' ? null : effects);
    this.channels.forEach(channel => channel.update(content, frame));
  }

  /** Advances all state through the slice without rendering, which is all that seeking needs. */
  applyEvents(slice: Slice): void {
    this.channels.forEach(channel => channel.applyEvents(slice));
    if (!this.sidechain) {
      return;
    }
    const { groups, length, shape } = this.sidechain;
    for (const { event, frame, group } of slice.events) {
      if (event.kind === 'note' && groups[group].triggers.includes(event.pad)) {
        this.channels
          .filter(other => other.group !== group && groups[other.group].ducked)
          .forEach(other => other.duck(frame, length, shape, slice));
      }
    }
  }

  hasActiveGroupsAt(frame: Frames): boolean {
    return this.channels.some(channel => channel.isActiveAt(frame));
  }

  /** The unmixed inputs of the slice last passed to `applyEvents`. They are valid until the next call. */
  *renderLayers(range: FrameRange): Steps<Layer[]> {
    const { output } = this.plan;
    trimCaches(this.caches);
    const dry: GroupLayer[] = [];
    const sends: Layer[] = [];
    for (const channel of this.channels) {
      const layer = yield* channel.render(range);
      const send = layer && channel.buildSendLayer(layer, range);
      if (layer && output !== 'effectReturn') {
        dry.push(layer);
      }
      if (send) {
        sends.push(send);
      }
    }
    return [
      ...sumGroups(dry, range, this.caches.groupSums),
      ...this.effect.renderReturns(sends, range),
    ];
  }

  /**
   * Renders the slice last passed to `applyEvents`; null represents silence. The result is valid
   * until the next call, and may be modified only if the output is `speaker`.
   */
  *render(range: FrameRange): Steps<StereoAudio | null> {
    const { output, sampleRate } = this.plan;
    const layers = yield* this.renderLayers(range);
    if (layers.length === 0) {
      this.peak = 0;
      return null;
    }
    yield NO_PROGRESS;
    if (output !== 'speaker') {
      return flattenLayers(layers, range, this.scratch);
    }
    const audio = this.scratch.getBuffer(range.to - range.from);
    mixLayers(audio, range.from, layers);
    const decay = Math.exp(-1 / (LIMITER_RELEASE * sampleRate));
    this.peak = applyLimiter(audio.left, audio.right, this.peak, decay);
    return audio;
  }
}
