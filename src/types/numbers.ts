import type { ByteCount } from './units';

export function sortDistinct(values: readonly number[]): number[] {
  return [...new Set(values)].sort((a, b) => a - b);
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function sumSizes(items: readonly { size: ByteCount }[]): ByteCount {
  return sumValues(items.map(item => item.size));
}
