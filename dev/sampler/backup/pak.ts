import { strToU8, unzipSync, Zip, ZipDeflate } from 'fflate';
import { digits, join, oneTo } from '../bytes';
import type { UnitContents } from '../contents';
import type { Profile } from '../profile';
import type { Unit } from '../Unit';
import { readWav, writeWav } from './wav';

const PROJECT_ENTRY = /(?:^|\/)projects\/P0([1-9])\.tar$/;
const SOUND_ENTRY = /(?:^|\/)sounds\/(\d{3}) (.*)\.wav$/;
const NAMELESS = 'sample';

export function readPak(pak: Uint8Array): UnitContents {
  const contents: UnitContents = { projects: {}, sounds: {} };
  for (const [path, bytes] of Object.entries(unzipSync(pak))) {
    const project = PROJECT_ENTRY.exec(path);
    const sound = SOUND_ENTRY.exec(path);
    if (project) {
      contents.projects[Number(project[1])] = bytes;
    } else if (sound) {
      contents.sounds[Number(sound[1])] = readWav(sound[2], bytes);
    }
  }
  if (Object.keys({ ...contents.projects, ...contents.sounds }).length === 0) {
    throw new Error('The file holds no projects and no sounds.');
  }
  return contents;
}

function describeBackup(profile: Profile, madeAt: Date): Uint8Array {
  const meta = {
    info: 'teenage engineering - pak file',
    pak_version: 1,
    pak_type: 'user',
    pak_release: '1.2.0',
    device_name: profile.product,
    device_sku: profile.sku,
    device_version: profile.firmware,
    generated_at: madeAt.toISOString(),
    author: 'computer',
    base_sku: profile.sku,
  };
  return strToU8(JSON.stringify(meta, null, 2));
}

/** Streams the entries, which gives them data descriptors as the maker's tool does. */
export function writePak(unit: Unit, madeAt: Date): Uint8Array {
  const pieces: Uint8Array[] = [];
  const zip = new Zip((error, piece) => {
    if (error) {
      throw error;
    }
    pieces.push(piece);
  });
  const add = (path: string, bytes: Uint8Array): void => {
    const entry = new ZipDeflate(path, { level: 1 });
    entry.mtime = madeAt;
    zip.add(entry);
    entry.push(bytes, true);
  };
  for (const project of oneTo(9)) {
    add(`/projects/P${digits(project, 2)}.tar`, unit.projects.bytes(project));
  }
  for (const [slot, sound] of unit.sounds.entries()) {
    const path = `/sounds/${digits(slot, 3)} ${sound.name || NAMELESS}.wav`;
    add(path, writeWav(sound, unit.sounds.describe(sound)));
  }
  add('/meta.json', describeBackup(unit.profile, madeAt));
  zip.end();
  return join(pieces);
}
