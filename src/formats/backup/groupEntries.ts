import type { ProjectNumber, Slot } from '../../types/ids';
import type { ZipEntry } from '../zip/records';
import { type EntryRole, isIgnoredPath, parseEntryRole } from './entryNames';

/** The entries of one backup. */
export interface BackupDirectory {
  path: string;
  meta: ZipEntry | null;
  projects: Map<ProjectNumber, ZipEntry>;
  sounds: Map<Slot, { name: string; entry: ZipEntry }>;
}

interface GroupedEntries {
  directories: BackupDirectory[];
  duplicates: ZipEntry[];
  unrelated: ZipEntry[];
}

function createDirectory(path: string): BackupDirectory {
  return { path, meta: null, projects: new Map(), sounds: new Map() };
}

/** Returns false if `directory` already has an entry with that role. */
function addEntry(
  directory: BackupDirectory,
  role: EntryRole,
  entry: ZipEntry,
): boolean {
  if (role.kind === 'project' && !directory.projects.has(role.number)) {
    directory.projects.set(role.number, entry);
  } else if (role.kind === 'sound' && !directory.sounds.has(role.slot)) {
    directory.sounds.set(role.slot, { name: role.name, entry });
  } else if (role.kind === 'meta' && !directory.meta) {
    directory.meta = entry;
  } else {
    return false;
  }
  return true;
}

export function groupEntries(entries: readonly ZipEntry[]): GroupedEntries {
  const directories = new Map<string, BackupDirectory>();
  const duplicates: ZipEntry[] = [];
  const unrelated: ZipEntry[] = [];
  for (const entry of entries.filter(({ name }) => !isIgnoredPath(name))) {
    const role = parseEntryRole(entry.name);
    if (!role) {
      unrelated.push(entry);
      continue;
    }
    const directory =
      directories.get(role.directory) ?? createDirectory(role.directory);
    directories.set(directory.path, directory);
    if (!addEntry(directory, role, entry)) {
      duplicates.push(entry);
    }
  }
  return { directories: [...directories.values()], duplicates, unrelated };
}
