const KNEE = 0.85;

/**
 * Keeps both sides under full scale, and leaves all below the knee untouched. A new peak is
 * rounded off, and the gain then stays down, so that a loud passage does not buzz.
 * Returns the peak to carry into the next block.
 */
export function limit(
  left: Float32Array,
  right: Float32Array,
  heldPeak: number,
  decay: number,
): number {
  const frames = left.length;
  const knee = KNEE;
  const room = 1 - knee;
  let peak = heldPeak;
  for (let i = 0; i < frames; i++) {
    const l = left[i];
    const r = right[i];
    peak = peak > knee ? peak * decay : knee;
    // Squares spare Hermes two calls a frame.
    if (l * l > peak * peak || r * r > peak * peak) {
      peak = Math.max(Math.abs(l), Math.abs(r));
    }
    if (peak > knee) {
      const over = peak - knee;
      const gain = (knee + (room * over) / (room + over)) / peak;
      left[i] = l * gain;
      right[i] = r * gain;
    }
  }
  return peak;
}

export interface CompressorSettings {
  threshold: number;
  makeUp: number;
  /** The part of the way that the level moves in a frame, upwards and downwards. */
  attack: number;
  release: number;
}

/** Turns both sides into what compression adds to them. Returns the level to carry on. */
export function compress(
  left: Float32Array,
  right: Float32Array,
  heldLevel: number,
  { threshold, makeUp, attack, release }: CompressorSettings,
): number {
  const frames = left.length;
  let level = heldLevel;
  for (let i = 0; i < frames; i++) {
    const l = left[i];
    const r = right[i];
    const peak = Math.abs(l * l > r * r ? l : r);
    level += (peak - level) * (peak > level ? attack : release);
    // An eighth of what passes the threshold is let through.
    const gain = level > threshold ? 0.125 + (0.875 * threshold) / level : 1;
    left[i] = l * (gain * makeUp - 1);
    right[i] = r * (gain * makeUp - 1);
  }
  return level;
}

/** Turns the samples into what overdrive adds to them. `state` holds the tone filter. */
export function distort(
  samples: Float32Array,
  state: Float32Array,
  drive: number,
  level: number,
  brightness: number,
): void {
  const frames = samples.length;
  let toned = state[0];
  for (let i = 0; i < frames; i++) {
    const input = samples[i];
    const driven = input * drive;
    const rounded = driven / Math.sqrt(1 + driven * driven);
    toned += (rounded - toned) * brightness;
    samples[i] = toned * level - input;
  }
  state[0] = toned;
}
