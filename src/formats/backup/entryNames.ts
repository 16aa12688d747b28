import { formatSlot, UNNAMED_SOUND } from '../../music/backup';
import type { ProjectNumber, Slot } from '../../types/ids';

/** What an entry is to a backup. `folder` encloses that backup, and is empty at the top. */
export type EntryRole = { folder: string } & (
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
  // Whoever unzips the file must get one file for each sound, inside its folder.
  const plain = name.replace(/[/\\]/g, '_') || UNNAMED_SOUND;
  return `/sounds/${formatSlot(slot)} ${plain}.wav`;
}

const LONGEST_NAME = 1024;
const SOUND = /^(?:(.*?)\/)??sounds\/(\d{1,3})(?: (.*))?\.wav$/i;
const PROJECT = /^(?:(.*?)\/)??(?:projects\/)?p0?([1-9])\.tar$/i;
const META = /^(?:(.*)\/)?meta\.json$/i;
const CLUTTER =
  /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$|Thumbs\.db$|desktop\.ini$)/i;

/** Folders, and what a Mac or Windows leaves in them. */
export function isClutter(path: string): boolean {
  return CLUTTER.test(path);
}

export function roleOf(path: string): EntryRole | null {
  if (path.length > LONGEST_NAME) {
    return null;
  }
  const sound = SOUND.exec(path);
  if (sound) {
    const [, folder = '', digits, name = ''] = sound;
    const slot = Number(digits);
    return slot > 0 ? { kind: 'sound', folder, slot, name } : null;
  }
  const project = PROJECT.exec(path);
  if (project) {
    const [, folder = '', digit] = project;
    return { kind: 'project', folder, number: Number(digit) };
  }
  const meta = META.exec(path);
  return meta && { kind: 'meta', folder: meta[1] ?? '' };
}

/** `old/Live set.PAK.zip` gives `Live set`. */
export function titleOf(path: string): string {
  const last = path.slice(path.lastIndexOf('/') + 1);
  return last.replace(/(\.(p?pak|zip|tar)){1,2}$/i, '') || 'Backup';
}

/** A bare project says its number only in a name such as `P03 (2).tar`. */
export function projectNumberIn(fileName: string): ProjectNumber {
  return Number(/(?:^|[^a-z])p0?([1-9])(?!\d)/i.exec(fileName)?.[1] ?? 1);
}
