import type { Milliseconds } from '../../types/units';

export interface PulseFit {
  /** Time of the newest pulse, without its jitter. */
  lastPulseTime: Milliseconds;
  interval: Milliseconds;
}

/** Least-squares line through `pulseTimes`, oldest first. Null until they span some time. */
export function fitPulses(
  pulseTimes: readonly Milliseconds[],
): PulseFit | null {
  const pulseCount = pulseTimes.length;
  const meanIndex = (pulseCount - 1) / 2;
  const meanTime = pulseTimes.reduce((sum, time) => sum + time, 0) / pulseCount;
  let covariance = 0;
  let variance = 0;
  pulseTimes.forEach((time, index) => {
    covariance += (index - meanIndex) * (time - meanTime);
    variance += (index - meanIndex) ** 2;
  });
  if (covariance <= 0) {
    return null;
  }
  const interval = covariance / variance;
  return { lastPulseTime: meanTime + meanIndex * interval, interval };
}
