import type { ProjectNumber } from '../types/ids';

/** Such as "Project 1 · Night bus". A project without a `home` has only its name. */
export function formatProjectTitle(
  home: { number: ProjectNumber } | null,
  name: string = '',
): string {
  if (!home) {
    return name || 'Untitled project';
  }
  return name ? `Project ${home.number} · ${name}` : `Project ${home.number}`;
}
