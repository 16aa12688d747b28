/**
 * Three all-pass diffusers into four delay lines that feed each other. All seven lie end to
 * end in one ring: line `n` is written just past `ends[n - 1]` and read at `ends[n]`.
 */
export interface Room {
  /** Its length is a power of two. */
  ring: Float32Array;
  ends: readonly number[];
  /** What is left after one trip along each of the four lines. */
  decays: readonly number[];
  /** From 0 to 1: how much of the treble survives a trip. */
  brightness: number;
  level: number;
  /** The four lines' tone filters, then the input that waits for the room's next step. */
  held: readonly number[];
}

/**
 * Turns both sides into their reverberation. `clock` counts the frames so far. The room steps
 * on every other one: a tail holds little treble, and costs half as much that way.
 */
export function reverberate(
  left: Float32Array,
  right: Float32Array,
  room: Room,
  clock: number,
): void {
  const { ring, brightness, level } = room;
  const [end1, end2, end3, endA, endB, endC, endD] = room.ends;
  const [decayA, decayB, decayC, decayD] = room.decays;
  const frames = left.length;
  const mask = ring.length - 1;
  const diffusion = 0.65;
  let [a, b, c, d, input] = room.held;
  let at = -Math.floor(clock / 2) & mask;
  let steps = clock % 2 === 0;
  for (let i = 0; i < frames; i++) {
    const lastLeft = a + c;
    const lastRight = b + d;
    input += left[i] + right[i];
    steps = !steps;
    if (steps) {
      const held1 = ring[(at + end1) & mask];
      const held2 = ring[(at + end2) & mask];
      const held3 = ring[(at + end3) & mask];
      const fed1 = input * level + diffusion * held1;
      const fed2 = held1 + diffusion * (held2 - fed1);
      const fed3 = held2 + diffusion * (held3 - fed2);
      const diffused = held3 - diffusion * fed3;
      ring[(at + 1) & mask] = fed1;
      ring[(at + end1 + 1) & mask] = fed2;
      ring[(at + end2 + 1) & mask] = fed3;

      a += (ring[(at + endA) & mask] * decayA - a) * brightness;
      b += (ring[(at + endB) & mask] * decayB - b) * brightness;
      c += (ring[(at + endC) & mask] * decayC - c) * brightness;
      d += (ring[(at + endD) & mask] * decayD - d) * brightness;
      ring[(at + end3 + 1) & mask] = 0.5 * (a + b + c + d) + diffused;
      ring[(at + endA + 1) & mask] = 0.5 * (a - b + c - d) + diffused;
      ring[(at + endB + 1) & mask] = 0.5 * (a + b - c - d) - diffused;
      ring[(at + endC + 1) & mask] = 0.5 * (a - b - c + d) + diffused;
      at = (at - 1) & mask;
      input = 0;
    }
    left[i] = 0.5 * (lastLeft + a + c);
    right[i] = 0.5 * (lastRight + b + d);
  }
  room.held = [a, b, c, d, input];
}
