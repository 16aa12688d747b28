import { sumValues } from './spectrum';
import { correlateTemplate } from './templates';

export type TriadQuality = 'major' | 'minor' | 'diminished';

/** By quality, then by root from C. They sum to 1. */
export type TriadProbabilities = Record<TriadQuality, number[]>;

const TRIAD_TEMPLATES: Record<TriadQuality, number[]> = {
  major: [3, 0, 0, 0, 2, 0, 0, 2, 0, 0, 0, 0],
  minor: [3, 0, 0, 2, 0, 0, 0, 2, 0, 0, 0, 0],
  diminished: [3, 0, 0, 2, 0, 0, 2, 0, 0, 0, 0, 0],
};
/** The log-likelihood per unit of correlation with a template. */
const SHARPNESS = 10;

/** How likely each triad is to have produced the pitch class `weights`. */
export function estimateTriads(weights: number[]): TriadProbabilities {
  const getLikelihoods = (quality: TriadQuality): number[] =>
    correlateTemplate(weights, TRIAD_TEMPLATES[quality]).map(correlation =>
      Math.exp(SHARPNESS * correlation),
    );
  const major = getLikelihoods('major');
  const minor = getLikelihoods('minor');
  const diminished = getLikelihoods('diminished');
  const total = sumValues(major) + sumValues(minor) + sumValues(diminished);
  const divideByTotal = (likelihood: number): number => likelihood / total;
  return {
    major: major.map(divideByTotal),
    minor: minor.map(divideByTotal),
    diminished: diminished.map(divideByTotal),
  };
}
