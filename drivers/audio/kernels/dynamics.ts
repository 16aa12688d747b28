const KNEE = 0.85;

/**
 * A soft-knee peak limiter with instant attack. It keeps both channels under full scale and leaves
 * samples below `KNEE` unchanged. Returns the `previousPeak` for the next block.
 */
export function applyLimiter(
  left: Float32Array,
  right: Float32Array,
  previousPeak: number,
  decay: number,
): number {
  const frames = left.length;
  const knee = KNEE;
  const headroom = 1 - knee;
  let peak = previousPeak;
  for (let i = 0; i < frames; i++) {
    const l = left[i];
    const r = right[i];
    peak = peak > knee ? peak * decay : knee;
    // Comparing squares avoids two `Math.abs` calls per frame, which are slow on Hermes.
    if (l * l > peak * peak || r * r > peak * peak) {
      peak = Math.max(Math.abs(l), Math.abs(r));
    }
    if (peak > knee) {
      const over = peak - knee;
      const gain = (knee + (headroom * over) / (headroom + over)) / peak;
      left[i] = l * gain;
      right[i] = r * gain;
    }
  }
  return peak;
}

interface CompressorSettings {
  threshold: number;
  makeUp: number;
  /** The envelope follower's coefficients, for rising and falling levels. */
  attack: number;
  release: number;
}

/** Replaces both channels with output minus input. Returns the `previousLevel` for the next block. */
export function applyCompressor(
  left: Float32Array,
  right: Float32Array,
  previousLevel: number,
  { threshold, makeUp, attack, release }: CompressorSettings,
): number {
  const frames = left.length;
  let level = previousLevel;
  for (let i = 0; i < frames; i++) {
    const l = left[i];
    const r = right[i];
    const peak = Math.abs(l * l > r * r ? l : r);
    level += (peak - level) * (peak > level ? attack : release);
    // The ratio is 8:1.
    const gain = level > threshold ? 0.125 + (0.875 * threshold) / level : 1;
    left[i] = l * (gain * makeUp - 1);
    right[i] = r * (gain * makeUp - 1);
  }
  return level;
}

/** Replaces `samples` with output minus input. `state[0]` is the tone filter's state. */
export function applyDistortion(
  samples: Float32Array,
  state: Float32Array,
  drive: number,
  level: number,
  toneCoefficient: number,
): void {
  const frames = samples.length;
  let filtered = state[0];
  for (let i = 0; i < frames; i++) {
    const input = samples[i];
    const driven = input * drive;
    const saturated = driven / Math.sqrt(1 + driven * driven);
    filtered += (saturated - filtered) * toneCoefficient;
    samples[i] = filtered * level - input;
  }
  state[0] = filtered;
}
