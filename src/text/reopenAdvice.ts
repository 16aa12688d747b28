import type { ProjectNumber } from '../types/ids';

/** The end of a toast that has no full stop. Empty unless the unit could not be switched back to `leftShut`. */
export function formatReopenAdvice(
  leftShut: ProjectNumber | null | undefined,
): string {
  return leftShut ? `. Open Project ${leftShut} on the unit again.` : '';
}

/** The same advice as a sentence of its own, or null if `leftShut` is null. */
export function formatReopenSentence(
  leftShut: ProjectNumber | null,
): string | null {
  return leftShut ? `Open Project ${leftShut} on the sampler again.` : null;
}
