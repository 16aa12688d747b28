import type { Project } from '../../../music/project';
import { KEY_NAMES, SCALES } from '../../../music/scales';
import type { ProjectHome } from '../../../storage/ProjectStore';
import { formatTempo } from '../../../text/quantities';

/** Such as "Project 1 · Night bus". A project without a `home` has only its name. */
export function formatProjectTitle(
  home: ProjectHome | null,
  name: string = '',
): string {
  if (!home) {
    return name || 'Untitled project';
  }
  return name ? `Project ${home.number} · ${name}` : `Project ${home.number}`;
}

/** Such as "93.5 BPM · A minor". The chromatic scale, index 0, has no key. */
export function formatTempoAndKey({ tempo, key, scale }: Project): string {
  const tempoText = `${formatTempo(tempo)} BPM`;
  return scale === 0
    ? tempoText
    : `${tempoText} · ${KEY_NAMES[key]} ${SCALES[scale].name}`;
}
