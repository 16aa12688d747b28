export function toDecibels(amplitude: number): number {
  return 20 * Math.log10(amplitude);
}

/** Such as "−2.4 dB". */
export function formatDecibels(decibels: number): string {
  return `${Number(decibels.toFixed(1))} dB`.replace('-', '−');
}
