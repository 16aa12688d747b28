import type { Bpm, ByteCount, Seconds } from '../types/units';

/** Such as "1 bar" or "4 bars". */
export function count(
  amount: number,
  noun: string,
  plural: string = `${noun}s`,
): string {
  return `${amount} ${amount === 1 ? noun : plural}`;
}

/** Such as "2, 4 and 5". */
export function listed(items: readonly (string | number)[]): string {
  if (items.length < 2) {
    return items.join('');
  }
  return `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
}

/** In decimal units, as the samplers' memory is sold. */
export function formatSize(size: ByteCount): string {
  if (size >= 1e9) {
    return `${(size / 1e9).toFixed(1)} GB`;
  }
  if (size >= 1e6) {
    return `${(size / 1e6).toFixed(1)} MB`;
  }
  return `${Math.ceil(size / 1e3)} kB`;
}

/** Such as "1:27". */
export function formatDuration(duration: Seconds): string {
  const whole = Math.round(duration);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** Hides the noise of the 32-bit float that a project stores. */
export function formatTempo(tempo: Bpm): string {
  return String(Number(tempo.toFixed(2)));
}

/** Such as "0.36s". */
export function formatSeconds(duration: Seconds): string {
  return `${duration.toFixed(2)}s`;
}

export function formatPercent(fraction: number): string {
  return `${Math.round(fraction * 100)}%`;
}
