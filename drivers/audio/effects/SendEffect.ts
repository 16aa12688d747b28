import { EFFECT_NAMES, type EffectName } from '../../../src/music/effects';
import { clamp } from '../../../src/music/limits';
import type { Effects } from '../../../src/music/project';
import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Frames, Hertz } from '../../../src/types/units';
import { fading, mixLayers, type Layer } from '../layers';
import type { Span } from '../Line';
import { Scratch } from '../stereo';
import type { Effect, EffectMaker } from './Effect';
import { createChorus, createPhaser } from './modulation';
import { createDelay, createReverb } from './space';
import { createCompressor, createDistortion, createFilter } from './tone';

const MAKERS: Record<EffectName, EffectMaker | null> = {
  Off: null,
  Delay: createDelay,
  Reverb: createReverb,
  Distortion: createDistortion,
  Chorus: createChorus,
  Filter: createFilter,
  Compressor: createCompressor,
  Phaser: createPhaser,
};

/** An effect that rests once its input and its tail are over. */
class RunningEffect {
  ringsFor: Frames = 0;
  private clock: Frames = 0;
  private readonly scratch = new Scratch();

  constructor(
    private readonly effect: Effect,
    private readonly sampleRate: Hertz,
  ) {}

  run(sends: Layer[], span: Span, fadesIn: boolean): StereoAudio | null {
    if (sends.length === 0 && this.ringsFor <= 0) {
      return null;
    }
    const frames = span.to - span.from;
    const audio = this.scratch.take(frames);
    mixLayers(audio, span.from, sends);
    if (fadesIn) {
      mixLayers(audio, span.from, [fading(audio, span, 0, 1)]);
    }
    this.effect.process(audio, this.clock);
    this.clock += frames;
    this.ringsFor =
      sends.length > 0
        ? this.effect.tail * this.sampleRate
        : this.ringsFor - frames;
    return audio;
  }
}

/** The project's one effect. When it or its knobs change, the old fades out as the new fades in. */
export class SendEffect {
  private setting = '';
  private chosen: RunningEffect | null = null;
  /** What the last slice went through. Undefined before the first. */
  private heard: RunningEffect | null | undefined;

  constructor(private readonly sampleRate: Hertz) {}

  get isRinging(): boolean {
    return (this.heard?.ringsFor ?? 0) > 0;
  }

  choose(effects: Effects | null): void {
    const { sampleRate } = this;
    const { effect = 0, x = 0, y = 0 } = effects ?? {};
    const setting = `${effect} ${x} ${y}`;
    if (setting !== this.setting) {
      const make = MAKERS[EFFECT_NAMES[effect] ?? 'Off'];
      const made = make?.(clamp(x, 0, 1), clamp(y, 0, 1), sampleRate);
      this.setting = setting;
      this.chosen = made ? new RunningEffect(made, sampleRate) : null;
    }
  }

  /** What the effect adds to the mix. */
  returnsOf(sends: Layer[], span: Span): Layer[] {
    const { chosen, heard = chosen } = this;
    const hasChanged = heard !== chosen;
    const outgoing = hasChanged ? heard?.run(sends, span, false) : null;
    const current = chosen?.run(sends, span, hasChanged);
    this.heard = chosen;
    return [
      ...(outgoing ? [fading(outgoing, span, 1, 0)] : []),
      ...(current ? [fading(current, span, 1, 1)] : []),
    ];
  }
}
