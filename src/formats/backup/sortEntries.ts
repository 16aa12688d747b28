import type { ProjectNumber, Slot } from '../../types/ids';
import type { ZipEntry } from '../zip/records';
import { type EntryRole, isClutter, roleOf } from './entryNames';

/** The entries of one backup. */
export interface BackupFolder {
  path: string;
  meta: ZipEntry | null;
  projects: Map<ProjectNumber, ZipEntry>;
  sounds: Map<Slot, { name: string; entry: ZipEntry }>;
}

/** False if an earlier entry has that place. */
function file(folder: BackupFolder, role: EntryRole, entry: ZipEntry): boolean {
  if (role.kind === 'project' && !folder.projects.has(role.number)) {
    folder.projects.set(role.number, entry);
  } else if (role.kind === 'sound' && !folder.sounds.has(role.slot)) {
    folder.sounds.set(role.slot, { name: role.name, entry });
  } else if (role.kind === 'meta' && !folder.meta) {
    folder.meta = entry;
  } else {
    return false;
  }
  return true;
}

export function sortEntries(entries: readonly ZipEntry[]): {
  folders: BackupFolder[];
  repeated: ZipEntry[];
  others: ZipEntry[];
} {
  const folders = new Map<string, BackupFolder>();
  const folderAt = (path: string): BackupFolder => {
    const folder = folders.get(path) ?? {
      path,
      meta: null,
      projects: new Map(),
      sounds: new Map(),
    };
    folders.set(path, folder);
    return folder;
  };
  const repeated: ZipEntry[] = [];
  const others: ZipEntry[] = [];
  for (const entry of entries.filter(({ name }) => !isClutter(name))) {
    const role = roleOf(entry.name);
    if (!role) {
      others.push(entry);
    } else if (!file(folderAt(role.folder), role, entry)) {
      repeated.push(entry);
    }
  }
  return { folders: [...folders.values()], repeated, others };
}
