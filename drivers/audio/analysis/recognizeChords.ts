import type { Steps } from '../../../src/types/work';
import { computeSoftmax } from './softmax';
import { sumValues } from './spectrum';
import { correlateTriads, TRIAD_COUNT } from './triads';

/** The correlation, summed over windows, that a change of chord must gain. */
const CHANGE_PENALTY = 1.5;
/** The log-likelihood per unit of correlation with a template. */
const SHARPNESS = 15;

export interface ChordSegment {
  /** The index of the most probable triad. */
  triad: number;
  /** By triad index. They sum to 1. */
  probabilities: number[];
  /** The sum of the segment's pitch class weights. */
  weight: number;
}

function findMaximumIndex(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

/** The index of each segment's first window, from Viterbi decoding with one penalty for every change. */
function* findSegmentStarts(windows: number[][]): Steps<number[]> {
  // The best path that ends on each triad.
  const paths = Array.from({ length: TRIAD_COUNT }, () => ({
    score: 0,
    starts: [0],
  }));
  let bestPath = paths[0];
  for (const [index, weights] of windows.entries()) {
    const changeScore = bestPath.score - CHANGE_PENALTY;
    const changeStarts = [...bestPath.starts, index];
    const correlations = correlateTriads(weights);
    paths.forEach((path, triad) => {
      if (changeScore > path.score) {
        path.score = changeScore;
        path.starts = changeStarts;
      }
      path.score += correlations[triad];
    });
    bestPath = paths[findMaximumIndex(paths.map(({ score }) => score))];
    yield index / windows.length;
  }
  return bestPath.starts;
}

function classifySegment(windows: number[][]): ChordSegment {
  const weights = Array.from({ length: 12 }, (_, pitchClass) =>
    sumValues(windows.map(window => window[pitchClass])),
  );
  const correlations = correlateTriads(weights);
  return {
    triad: findMaximumIndex(correlations),
    probabilities: computeSoftmax(
      correlations.map(correlation => SHARPNESS * correlation),
    ),
    weight: sumValues(weights),
  };
}

/** Divides chroma `windows` into one or more segments of one chord each. */
export function* recognizeChords(windows: number[][]): Steps<ChordSegment[]> {
  const starts = yield* findSegmentStarts(windows);
  const segments: ChordSegment[] = [];
  for (const [index, start] of starts.entries()) {
    const end = starts[index + 1] ?? windows.length;
    segments.push(classifySegment(windows.slice(start, end)));
    yield 1;
  }
  return segments;
}
