import { correlateTemplate, standardizeValues } from './templates';

const TRIAD_QUALITIES = ['major', 'minor', 'diminished'] as const;
type TriadQuality = (typeof TRIAD_QUALITIES)[number];

export const TRIAD_COUNT = 12 * TRIAD_QUALITIES.length;

/** Each triad, then its common seventh and sixth chords, by semitones above the root. */
const CHORD_TEMPLATES: Record<TriadQuality, number[][]> = {
  major: [
    [5, 0, 0, 0, 4, 0, 0, 4, 0, 0, 0, 0],
    [5, 0, 0, 0, 4, 0, 0, 4, 0, 0, 3, 0],
    [5, 0, 0, 0, 4, 0, 0, 4, 0, 0, 0, 3],
    [5, 0, 0, 0, 4, 0, 0, 4, 0, 3, 0, 0],
  ].map(standardizeValues),
  minor: [
    [5, 0, 0, 4, 0, 0, 0, 4, 0, 0, 0, 0],
    [5, 0, 0, 4, 0, 0, 0, 4, 0, 0, 3, 0],
    [5, 0, 0, 4, 0, 0, 0, 4, 0, 3, 0, 0],
  ].map(standardizeValues),
  diminished: [
    [5, 0, 0, 4, 0, 0, 4, 0, 0, 0, 0, 0],
    [5, 0, 0, 4, 0, 0, 4, 0, 0, 0, 3, 0],
  ].map(standardizeValues),
};

/** Triads are indexed by quality, then by `root` in semitones above C. */
export function getTriadIndex(root: number, quality: TriadQuality): number {
  return 12 * TRIAD_QUALITIES.indexOf(quality) + (root % 12);
}

export function transposeTriad(triad: number, semitones: number): number {
  const root = triad % 12;
  return triad - root + ((root + semitones) % 12);
}

/** The correlation of pitch class `weights` with each triad's best template, by triad index. */
export function correlateTriads(weights: number[]): number[] {
  const chroma = standardizeValues(weights);
  return TRIAD_QUALITIES.flatMap(quality =>
    CHORD_TEMPLATES[quality]
      .map(template => correlateTemplate(chroma, template))
      .reduce((maxima, correlations) =>
        maxima.map((maximum, root) => Math.max(maximum, correlations[root])),
      ),
  );
}
