import type { Fader } from '../../../src/music/project';
import type {
  RenderContent,
  StereoAudio,
} from '../../../src/services/AudioEngine';
import type { Group } from '../../../src/types/ids';
import type { Frames } from '../../../src/types/units';
import type { Steps } from '../../../src/types/work';
import type { Caches } from '../caches';
import { edgesOf, mixesToMono, mixLayers, type Layer } from '../layers';
import { Line, type Span } from '../Line';
import {
  duckGain,
  duckSeconds,
  levelFaderGain,
  panFaderPlace,
  QUICK_FADE,
  sideGain,
} from '../response';
import { bytesOf, silence } from '../stereo';
import type { RenderPlan } from './course';
import { controlFrames, GroupFaders } from './GroupFaders';
import { GroupFilters } from './GroupFilters';
import { GroupVoices } from './GroupVoices';
import { buildKit } from './kit';
import { PAUSE } from './pause';
import type { Slice } from './Transport';

/** One group's way to the mix: its voices, then its filters, then level, pan and sidechain. */
export class GroupChannel {
  private readonly faders: GroupFaders;
  private readonly voices: GroupVoices;
  private readonly filters: GroupFilters;
  private readonly ducking = new Line(1);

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
    voices.changeKit(buildKit(group, content, plan, caches, voices.kit), frame);
  }

  play(slice: Slice): void {
    const cues = slice.cues.filter(cue => cue.group === this.group);
    if (slice.parts) {
      const part = slice.parts.find(({ group }) => group === this.group);
      this.faders.follow(this.fader, part?.pattern, slice);
    }
    for (const { event, frame } of cues) {
      if (event.kind === 'fader') {
        this.faders.move(event, frame, slice);
      }
    }
    this.voices.play(slice, cues);
  }

  duck(frame: Frames, length: number, shape: number, span: Span): void {
    const { ducking, plan } = this;
    const fall = Math.round(QUICK_FADE * plan.sampleRate);
    ducking.forgetBefore(span.from);
    ducking.rampTo(duckGain(shape), frame, fall);
    ducking.rampTo(
      1,
      frame + fall,
      duckSeconds(length) * plan.sampleRate - fall,
    );
  }

  ringsAt(frame: Frames): boolean {
    const rest = { from: frame, to: Infinity };
    return this.voices.soundingIn(rest).length > 0 || this.filters.isRinging;
  }

  /** Null when the group is silent. */
  *render(span: Span): Steps<Layer | null> {
    const audio = this.filters.apply(yield* this.mixVoices(span), span);
    if (!audio) {
      return null;
    }
    const { LVL, PAN, FX } = this.faders.lines;
    const isGliding = [LVL, PAN, FX].some(line => line.movesIn(span));
    const steps = isGliding ? controlFrames(span) : [];
    const edges = edgesOf(span, steps.concat(this.ducking.cornersIn(span)));
    const gains = edges.map(frame => {
      const level = levelFaderGain(LVL.at(frame)) * this.ducking.at(frame);
      const place = panFaderPlace(PAN.at(frame));
      const left = level * sideGain(-place);
      return { frame, left, right: level * sideGain(place) };
    });
    return { audio, gains };
  }

  /** The part of the group's layer that reaches the effect, or null for none. */
  sendOf({ audio, gains }: Layer, span: Span): Layer | null {
    const { FX } = this.faders.lines;
    if (FX.restsAt(0, span)) {
      return null;
    }
    const sent = gains.map(({ frame, left, right }) => {
      const amount = FX.at(frame);
      return { frame, left: left * amount, right: right * amount };
    });
    return { audio, gains: sent };
  }

  private *mixVoices(span: Span): Steps<StereoAudio | null> {
    const voices = this.voices.soundingIn(span);
    if (voices.length === 0) {
      return null;
    }
    const frames = span.to - span.from;
    const name = `${frames} ${voices.map(voice => voice.nameIn(span)).join('|')}`;
    const repeat = this.caches.repeats.get(name);
    if (repeat) {
      return repeat;
    }
    const layers: Layer[] = [];
    for (const voice of voices) {
      while (!voice.windThrough(span)) {
        yield PAUSE;
      }
      layers.push(voice.layerIn(span));
      yield PAUSE;
    }
    const audio = silence(frames, mixesToMono(layers) ? 1 : 2);
    mixLayers(audio, span.from, layers);
    this.caches.repeats.set(name, audio, bytesOf(audio) + name.length);
    yield PAUSE;
    return audio;
  }
}
