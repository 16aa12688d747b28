import type { KeyMode } from '../../../src/music/processing/analysis';
import { TRANSITION_RATES } from './transitionRates';
import { getTriadIndex, transposeTriad } from './triads';

const NUMERALS = 'I bII II bIII III IV bV V bVI VI bVII VII'.split(' ');
/** The weight of the next chord's unconditional probability, which covers transitions that the corpus lacks. */
const BACKOFF_WEIGHT = 0.15;
/** Bounds the penalty for a chord from outside the key. */
const MIN_CHORD_LIKELIHOOD = 0.01;

/** `from` and `to` are triad indices in the key of C. */
interface Transition {
  from: number;
  to: number;
  probability: number;
}

function parseNumeral(numeral: string): number {
  const degree = numeral.replace('dim', '').toLowerCase();
  const root = NUMERALS.findIndex(name => name.toLowerCase() === degree);
  if (numeral.endsWith('dim')) {
    return getTriadIndex(root, 'diminished');
  }
  return getTriadIndex(root, numeral === NUMERALS[root] ? 'major' : 'minor');
}

function listTransitions(mode: KeyMode): Transition[] {
  return Object.entries(TRANSITION_RATES[mode]).flatMap(([from, rates]) =>
    Object.entries(rates).map(([to, rate]) => ({
      from: parseNumeral(from),
      to: parseNumeral(to),
      probability: rate / 1000,
    })),
  );
}

const TRANSITIONS: Record<KeyMode, Transition[]> = {
  major: listTransitions('major'),
  minor: listTransitions('minor'),
};

/** The likelihood in `key` and `mode` that `toChord` follows, given `fromChord`. Both are probabilities by triad index. */
export function getTransitionLikelihood(
  fromChord: number[],
  toChord: number[],
  key: number,
  mode: KeyMode,
): number {
  let jointLikelihood = 0;
  let fromLikelihood = MIN_CHORD_LIKELIHOOD;
  let toLikelihood = MIN_CHORD_LIKELIHOOD;
  for (const { from, to, probability } of TRANSITIONS[mode]) {
    const fromProbability = fromChord[transposeTriad(from, key)];
    const toProbability = toChord[transposeTriad(to, key)];
    jointLikelihood += probability * fromProbability * toProbability;
    fromLikelihood += probability * fromProbability;
    toLikelihood += probability * toProbability;
  }
  return (
    (1 - BACKOFF_WEIGHT) * (jointLikelihood / fromLikelihood) +
    BACKOFF_WEIGHT * toLikelihood
  );
}
