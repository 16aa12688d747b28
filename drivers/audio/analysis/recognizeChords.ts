import type { Steps } from '../../../src/types/work';
import { sumWeights, type ChromaWindow } from './chroma';
import { computeSoftmax } from './softmax';
import { sumValues } from '../../../src/types/numbers';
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
  /** By pitch class, relative to the strongest. */
  levels: number[];
  /** The segment's fraction of all pitch class weights, or 0 for silence. */
  weight: number;
}

function findMaximumIndex(values: number[]): number {
  return values.indexOf(Math.max(...values));
}

/** The index of each segment's first window, from Viterbi decoding with one penalty for every change. */
function* findSegmentStarts(windows: ChromaWindow[]): Steps<number[]> {
  // The best path that ends on each triad.
  const paths = Array.from({ length: TRIAD_COUNT }, () => ({
    score: 0,
    starts: [0],
  }));
  let bestPath = paths[0];
  for (const [index, { weights }] of windows.entries()) {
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

/** A triad gains its root's share of the weight in the bass, which distinguishes C6 from Am7. */
function classifySegment(windows: ChromaWindow[]): ChordSegment {
  const weights = sumWeights(windows.map(window => window.weights));
  const bassWeights = sumWeights(windows.map(window => window.bassWeights));
  const weight = sumValues(weights);
  const maxWeight = Math.max(...weights);
  const scores = correlateTriads(weights).map((correlation, triad) =>
    weight > 0 ? correlation + bassWeights[triad % 12] / weight : 0,
  );
  return {
    triad: findMaximumIndex(scores),
    probabilities: computeSoftmax(scores.map(score => SHARPNESS * score)),
    levels: weights.map(value => (weight > 0 ? value / maxWeight : 0)),
    weight,
  };
}

/** Divides chroma `windows` into one or more segments of one chord each. */
export function* recognizeChords(
  windows: ChromaWindow[],
): Steps<ChordSegment[]> {
  const starts = yield* findSegmentStarts(windows);
  const segments: ChordSegment[] = [];
  for (const [index, start] of starts.entries()) {
    const end = starts[index + 1] ?? windows.length;
    segments.push(classifySegment(windows.slice(start, end)));
    yield 1;
  }
  const totalWeight = sumValues(segments.map(({ weight }) => weight));
  return segments.map(segment => ({
    ...segment,
    weight: totalWeight > 0 ? segment.weight / totalWeight : 0,
  }));
}
