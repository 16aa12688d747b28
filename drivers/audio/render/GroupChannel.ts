import { DECLICK_FADE } from '../../../src/music/envelopeTimes';
import type { FrameRange } from '../../../src/music/frameRange';
import type { Fader } from '../../../src/music/project';
import type {
  RenderContent,
  StereoAudio,
} from '../../../src/services/AudioEngine';
import type { Group } from '../../../src/types/ids';
import type { Frames } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import type { Caches } from '../caches';
import { listBoundaries, type Layer } from '../layers';
import { RampedValue } from '../RampedValue';
import {
  getDuckGain,
  getDuckSeconds,
  getLevelFaderGain,
  getPanFaderValue,
  getPanGain,
} from '../response';
import type { RenderPlan } from './timing';
import { listControlFrames } from './controlFrames';
import { GroupFaders } from './GroupFaders';
import { GroupFilters } from './GroupFilters';
import { GroupVoices } from './GroupVoices';
import { buildPadStates } from './padStates';
import { NO_PROGRESS } from './progress';
import type { GroupLayer } from './sumGroups';
import type { Slice } from './Transport';

/** One group's signal chain: voices, filters, then level, pan and sidechain. */
export class GroupChannel {
  private readonly faders: GroupFaders;
  private readonly voices: GroupVoices;
  private readonly filters: GroupFilters;
  private readonly ducking = new RampedValue(1);

  constructor(
    readonly group: Group,
    private fader: Fader,
    private readonly plan: RenderPlan,
    private readonly caches: Caches,
  ) {
    this.faders = new GroupFaders(fader, plan.sampleRate);
    this.voices = new GroupVoices(this.faders);
    this.filters = new GroupFilters(this.faders, plan.sampleRate);
  }

  update(content: RenderContent, frame: Frames): void {
    const { group, plan, caches, voices } = this;
    this.fader = content.project.faders[group];
    voices.setPadStates(
      buildPadStates(group, content, plan, caches, voices.padStates),
      frame,
    );
  }

  applyEvents(slice: Slice): void {
    const events = slice.events.filter(
      scheduled => scheduled.group === this.group,
    );
    if (slice.parts) {
      const part = slice.parts.find(({ group }) => group === this.group);
      this.faders.setPattern(this.fader, part?.pattern, slice);
    }
    for (const { event, frame } of events) {
      if (event.kind === 'fader') {
        this.faders.applyPoint(event, frame, slice);
      }
    }
    this.voices.applyEvents(slice, events);
  }

  duck(frame: Frames, length: number, shape: number, range: FrameRange): void {
    const { ducking, plan } = this;
    const fall = Math.round(DECLICK_FADE * plan.sampleRate);
    ducking.discardBefore(range.from);
    ducking.rampTo(getDuckGain(shape), frame, fall);
    ducking.rampTo(
      1,
      frame + fall,
      getDuckSeconds(length) * plan.sampleRate - fall,
    );
  }

  isActiveAt(frame: Frames): boolean {
    const rest = { from: frame, to: Infinity };
    return (
      this.voices.getAudibleVoices(rest).length > 0 || this.filters.hasTail
    );
  }

  /** Null when the group is silent. */
  *render(range: FrameRange): Steps<GroupLayer | null> {
    const unfiltered = yield* this.mixVoices(range);
    const audio = this.filters.apply(unfiltered, range);
    if (!audio) {
      return null;
    }
    const { LVL, PAN, FX } = this.faders.positions;
    const isGliding = [LVL, PAN, FX].some(position =>
      position.isRampingIn(range),
    );
    const steps = isGliding ? listControlFrames(range) : [];
    const edges = listBoundaries(
      range,
      steps.concat(this.ducking.getBreakpointFrames(range)),
    );
    const gains = edges.map(frame => {
      const level =
        getLevelFaderGain(LVL.getValueAt(frame)) *
        this.ducking.getValueAt(frame);
      const pan = getPanFaderValue(PAN.getValueAt(frame));
      const left = level * getPanGain(-pan);
      return { frame, left, right: level * getPanGain(pan) };
    });
    return { audio, gains, isImmutable: audio === unfiltered };
  }

  /** The layer scaled by the FX fader, or null if that is 0. */
  buildSendLayer({ audio, gains }: Layer, range: FrameRange): Layer | null {
    const { FX } = this.faders.positions;
    if (FX.isConstantAt(0, range)) {
      return null;
    }
    const sent = gains.map(({ frame, left, right }) => {
      const amount = FX.getValueAt(frame);
      return { frame, left: left * amount, right: right * amount };
    });
    return { audio, gains: sent };
  }

  private *mixVoices(range: FrameRange): Steps<StereoAudio | null> {
    const voices = this.voices.getAudibleVoices(range);
    if (voices.length === 0) {
      return null;
    }
    const frames = range.to - range.from;
    const cacheKey = `${frames} ${voices.map(voice => voice.getCacheKey(range)).join('|')}`;
    const cached = this.caches.slices.getEntry(cacheKey);
    if (cached) {
      return cached.audio;
    }
    const layers: Layer[] = [];
    for (const voice of voices) {
      while (!voice.prepareRange(range)) {
        yield NO_PROGRESS;
      }
      layers.push(voice.renderLayer(range));
      yield NO_PROGRESS;
    }
    const audio = this.caches.slices.addMix(cacheKey, layers, range);
    yield NO_PROGRESS;
    return audio;
  }
}
