/** Joins the parts that are present, with the pause that a screen reader needs between them. */
export function spokenName(...parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}
