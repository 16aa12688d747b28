import { EFFECT_NAMES, type EffectName } from '../../../src/music/effects';
import type { FrameRange } from '../../../src/music/frameRange';
import { clamp } from '../../../src/music/limits';
import type { Effects } from '../../../src/music/project';
import type { StereoAudio } from '../../../src/services/AudioEngine';
import type { Frames, Hertz } from '../../../src/types/units';
import { createFadeLayer, mixLayers, type Layer } from '../layers';
import { ScratchBuffer } from '../stereo';
import type { Effect, EffectFactory } from './Effect';
import { createChorus, createPhaser } from './modulation';
import { createDelay, createReverb } from './space';
import { createCompressor, createDistortion, createFilter } from './tone';

const EFFECT_FACTORIES: Record<EffectName, EffectFactory | null> = {
  Off: null,
  Delay: createDelay,
  Reverb: createReverb,
  Distortion: createDistortion,
  Chorus: createChorus,
  Filter: createFilter,
  Compressor: createCompressor,
  Phaser: createPhaser,
};

/** Skips processing once the input is silent and the tail has ended. */
class RunningEffect {
  tailFrames: Frames = 0;
  private frameOffset: Frames = 0;
  private readonly scratch = new ScratchBuffer();

  constructor(
    private readonly effect: Effect,
    private readonly sampleRate: Hertz,
  ) {}

  run(sends: Layer[], range: FrameRange, fadesIn: boolean): StereoAudio | null {
    if (sends.length === 0 && this.tailFrames <= 0) {
      return null;
    }
    const frames = range.to - range.from;
    const audio = this.scratch.getBuffer(frames);
    mixLayers(audio, range.from, sends);
    if (fadesIn) {
      mixLayers(audio, range.from, [createFadeLayer(audio, range, 0, 1)]);
    }
    this.effect.process(audio, this.frameOffset);
    this.frameOffset += frames;
    this.tailFrames =
      sends.length > 0
        ? this.effect.tail * this.sampleRate
        : this.tailFrames - frames;
    return audio;
  }
}

/** The project's one effect. When it or its knobs change, the old fades out as the new fades in. */
export class SendEffect {
  private settingsKey = '';
  private configured: RunningEffect | null = null;
  /** The effect that processed the previous slice. Undefined before the first slice. */
  private active: RunningEffect | null | undefined;

  constructor(private readonly sampleRate: Hertz) {}

  get hasTail(): boolean {
    return (this.active?.tailFrames ?? 0) > 0;
  }

  configure(effects: Effects | null): void {
    const { sampleRate } = this;
    const { effect = 0, x = 0, y = 0 } = effects ?? {};
    const settingsKey = `${effect} ${x} ${y}`;
    if (settingsKey !== this.settingsKey) {
      const createEffect = EFFECT_FACTORIES[EFFECT_NAMES[effect] ?? 'Off'];
      const instance = createEffect?.(
        clamp(x, 0, 1),
        clamp(y, 0, 1),
        sampleRate,
      );
      this.settingsKey = settingsKey;
      this.configured = instance
        ? new RunningEffect(instance, sampleRate)
        : null;
    }
  }

  /** What the effect adds to the mix. */
  renderReturns(sends: Layer[], range: FrameRange): Layer[] {
    const { configured, active = configured } = this;
    const hasChanged = active !== configured;
    const outgoing = hasChanged ? active?.run(sends, range, false) : null;
    const current = configured?.run(sends, range, hasChanged);
    this.active = configured;
    return [
      ...(outgoing ? [createFadeLayer(outgoing, range, 1, 0)] : []),
      ...(current ? [createFadeLayer(current, range, 1, 1)] : []),
    ];
  }
}
