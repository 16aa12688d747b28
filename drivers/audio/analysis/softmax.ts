import { sumValues } from '../../../src/types/numbers';

/** Converts log-likelihoods to probabilities that sum to 1. */
export function computeSoftmax(logLikelihoods: number[]): number[] {
  const maximum = Math.max(...logLikelihoods);
  const likelihoods = logLikelihoods.map(value => Math.exp(value - maximum));
  const total = sumValues(likelihoods);
  return likelihoods.map(likelihood => likelihood / total);
}
