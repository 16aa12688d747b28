import type { DetectedKey, DetectedPitch } from '../processing/analysis';
import { KEY_NAMES, pitchName } from '../scales';

const MIN_KEY_CONFIDENCE = 0.3;
const MIN_AUDIBLE_CENTS = 5;

export interface SoundKey extends Pick<DetectedKey, 'key' | 'mode'> {
  /** From 0 to 1, or null for a key that the user set. */
  confidence: number | null;
}

/** Null for a single note, which has no mode, and for a weak detection. */
export function getReliableKey(detected: DetectedKey | null): SoundKey | null {
  if (!detected || detected.pitch || detected.confidence < MIN_KEY_CONFIDENCE) {
    return null;
  }
  const { key, mode, confidence } = detected;
  return { key, mode, confidence };
}

/** Such as "A minor, 82% sure". */
export function formatSoundKey({ key, mode, confidence }: SoundKey): string {
  const name = `${KEY_NAMES[key]} ${mode}`;
  return confidence === null
    ? name
    : `${name}, ${formatConfidence(confidence)}`;
}

/** Such as "A4, 12 cents flat, 97% sure". */
export function formatDetectedPitch({
  rootNote,
  cents,
  confidence,
}: DetectedPitch): string {
  const offset = Math.abs(cents);
  const parts = [
    pitchName(rootNote),
    offset >= MIN_AUDIBLE_CENTS &&
      `${offset} cents ${cents < 0 ? 'flat' : 'sharp'}`,
    formatConfidence(confidence),
  ];
  return parts.filter(Boolean).join(', ');
}

function formatConfidence(confidence: number): string {
  return `${Math.round(confidence * 100)}% sure`;
}
