import { formatSlot, UNNAMED_SOUND } from '../../music/backup';
import type { ProjectNumber, Slot } from '../../types/ids';

/** `directory` is the path of the backup that the entry belongs to; empty at the archive’s root. */
export type EntryRole = { directory: string } & (
  | { kind: 'project'; number: ProjectNumber }
  | { kind: 'sound'; slot: Slot; name: string }
  | { kind: 'meta' }
);

// The official tool calls a file empty if its names lack the leading slash.
export const META_PATH = '/meta.json';

export function formatProjectPath(number: ProjectNumber): string {
  return `/projects/P0${number}.tar`;
}

export function formatSoundPath(slot: Slot, name: string): string {
  // A separator in `name` would put the file outside `sounds/` when it is unzipped.
  const safeName = name.replace(/[/\\]/g, '_') || UNNAMED_SOUND;
  return `/sounds/${formatSlot(slot)} ${safeName}.wav`;
}

const MAX_PATH_LENGTH = 1024;
const SOUND_PATTERN = /^(?:(.*?)\/)??sounds\/(\d{1,3})(?: (.*))?\.wav$/i;
const PROJECT_PATTERN = /^(?:(.*?)\/)??(?:projects\/)?p0?([1-9])\.tar$/i;
const META_PATTERN = /^(?:(.*)\/)?meta\.json$/i;
const IGNORED_PATTERN =
  /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;

/** Directory entries, and the metadata files of macOS and Windows. */
export function isIgnoredPath(path: string): boolean {
  return IGNORED_PATTERN.test(path);
}

export function parseEntryRole(path: string): EntryRole | null {
  if (path.length > MAX_PATH_LENGTH) {
    return null;
  }
  const sound = SOUND_PATTERN.exec(path);
  if (sound) {
    const [, directory = '', digits, name = ''] = sound;
    const slot = Number(digits);
    return slot > 0 ? { kind: 'sound', directory, slot, name } : null;
  }
  const project = PROJECT_PATTERN.exec(path);
  if (project) {
    const [, directory = '', digit] = project;
    return { kind: 'project', directory, number: Number(digit) };
  }
  const meta = META_PATTERN.exec(path);
  return meta && { kind: 'meta', directory: meta[1] ?? '' };
}

/** `old/Live set.PAK.zip` gives `Live set`. */
export function getTitleFromPath(path: string): string {
  const baseName = path.slice(path.lastIndexOf('/') + 1);
  return baseName.replace(/(\.(p?pak|zip|tar)){1,2}$/i, '') || 'Backup';
}

/** A bare project’s number is only in its file name, such as `P03 (2).tar`. Defaults to 1. */
export function parseProjectNumber(fileName: string): ProjectNumber {
  return Number(/(?:^|[^a-z])p0?([1-9])(?!\d)/i.exec(fileName)?.[1] ?? 1);
}
