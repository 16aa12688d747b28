import type { Seconds } from '../types/units';
import { count } from './quantities';

/** Rounds `duration` to the precision of an estimate: "15 seconds", "7 minutes". */
export function formatEstimate(duration: Seconds): string {
  return duration > 55
    ? count(Math.round(duration / 60), 'minute')
    : count(Math.max(5, Math.ceil(duration / 5) * 5), 'second');
}
