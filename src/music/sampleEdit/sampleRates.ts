import type { Hertz } from '../../types/units';
import { UNIT_SAMPLE_RATE } from '../samples/uploadFormat';
import type { SampleEdit } from './SampleEdit';

const STANDARD_RATES: Hertz[] = [
  UNIT_SAMPLE_RATE,
  44100,
  32000,
  22050,
  16000,
  11025,
  8000,
];
/** Allows three octaves of repitching from 44.1 kHz. */
const MIN_OUTPUT_RATE: Hertz = 5000;

export function getMaxRepitchOctaves(sampleRate: Hertz): number {
  return Math.max(0, Math.floor(Math.log2(sampleRate / MIN_OUTPUT_RATE)));
}

/** The rates that are valid with the current repitch, including the source's own. Descending. */
export function listSampleRates({ clip, repitchOctaves }: SampleEdit): Hertz[] {
  const sourceRate = Math.min(clip.audio.sampleRate, UNIT_SAMPLE_RATE);
  return [...new Set([sourceRate, ...STANDARD_RATES])]
    .filter(rate => getMaxRepitchOctaves(rate) >= repitchOctaves)
    .sort((a, b) => b - a);
}
