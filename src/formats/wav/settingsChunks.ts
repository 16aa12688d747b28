import { strToU8 } from 'fflate';
import { MAX_PITCH } from '../../music/limits';
import type { SoundSettings } from '../../music/sound';
import type { Frames } from '../../types/units';
import { joinBytes, viewOf } from '../bytes';
import { chunksOf, makeChunk, type Chunk } from '../pcm/chunks';
import { makeSettingsJson, readSettingsJson } from './settingsJson';

const USUAL_ROOT = 60;
const SMPL = {
  root: 12,
  loopCount: 28,
  loopStart: 44,
  loopEnd: 48,
  size: 36,
  sizeWithLoop: 60,
};
const ACID = { oneShotFlag: 1, tempo: 20, size: 24 };

export const SETTINGS_CHUNK_IDS = ['smpl', 'acid', 'LIST'];

export type ChunkContent = Pick<Chunk, 'id' | 'body'>;

/** The bodies of the chunks that carry a sound's settings. */
interface SettingsChunks {
  smpl?: Uint8Array;
  acid?: Uint8Array;
  TNGE?: Uint8Array;
}

/** Returns the `TNGE` chunk in the body of a `LIST` chunk. */
function findSettingsJson(list: Uint8Array): Uint8Array | undefined {
  for (const { id, body } of chunksOf(list, 'INFO'.length)) {
    if (id === 'TNGE') {
      return body;
    }
  }
  return undefined;
}

function findSettingsChunks(chunks: Iterable<ChunkContent>): SettingsChunks {
  const found: SettingsChunks = {};
  for (const { id, body } of chunks) {
    if (id === 'smpl' || id === 'acid') {
      found[id] = body;
    } else if (id === 'LIST') {
      found.TNGE ??= findSettingsJson(body);
    }
  }
  return found;
}

function rootIn(smpl: Uint8Array | undefined): SoundSettings {
  if (!smpl || smpl.length < SMPL.size) {
    return {};
  }
  const root = viewOf(smpl).getUint32(SMPL.root, true);
  // Programs that only mark a loop leave the root at 0.
  const isOwn = root > 0 && root <= MAX_PITCH && root !== USUAL_ROOT;
  return isOwn ? { 'sound.rootnote': root } : {};
}

function loopIn(smpl: Uint8Array | undefined, frames: Frames): SoundSettings {
  if (!smpl || smpl.length < SMPL.sizeWithLoop) {
    return {};
  }
  const view = viewOf(smpl);
  const start = view.getUint32(SMPL.loopStart, true);
  const end = Math.min(frames, view.getUint32(SMPL.loopEnd, true));
  const loops = view.getUint32(SMPL.loopCount, true) > 0 && start < end;
  return loops ? { 'sound.loopstart': start, 'sound.loopend': end } : {};
}

function tempoIn(acid: Uint8Array | undefined): SoundSettings {
  if (!acid || acid.length < ACID.size || acid[0] & ACID.oneShotFlag) {
    return {};
  }
  const tempo = Number(viewOf(acid).getFloat32(ACID.tempo, true).toFixed(2));
  return Number.isFinite(tempo) && tempo > 0 ? { 'sound.bpm': tempo } : {};
}

/** The sampler's own chunk wins. The two that other programs write fill what it leaves out. */
export function readSettings(
  chunks: Iterable<ChunkContent>,
  frames: Frames,
): SoundSettings {
  const { smpl, acid, TNGE } = findSettingsChunks(chunks);
  const own = TNGE ? readSettingsJson(TNGE) : {};
  const common = { ...rootIn(smpl), ...loopIn(smpl, frames), ...tempoIn(acid) };
  const added = Object.entries(common).filter(([key]) => !(key in own));
  return { ...own, ...Object.fromEntries(added) };
}

function makeSmplChunk(settings: SoundSettings): Uint8Array {
  const start = settings['sound.loopstart'] ?? -1;
  const end = settings['sound.loopend'] ?? -1;
  const loops = start >= 0 && start < end;
  const body = new Uint8Array(loops ? SMPL.sizeWithLoop : SMPL.size);
  const view = viewOf(body);
  view.setUint32(SMPL.root, settings['sound.rootnote'] ?? USUAL_ROOT, true);
  if (loops) {
    view.setUint32(SMPL.loopCount, 1, true);
    view.setUint32(SMPL.loopStart, start, true);
    view.setUint32(SMPL.loopEnd, end, true);
  }
  return makeChunk('smpl', body);
}

function makeAcidChunk(tempo: number): Uint8Array {
  const body = new Uint8Array(ACID.size);
  viewOf(body).setFloat32(ACID.tempo, tempo, true);
  return makeChunk('acid', body);
}

/** In the official tool's order. */
export function makeSettingsChunks(settings: SoundSettings): Uint8Array[] {
  const tempo = settings['sound.bpm'] ?? 0;
  const own = makeChunk('TNGE', makeSettingsJson(settings));
  return [
    makeSmplChunk(settings),
    ...(tempo > 0 ? [makeAcidChunk(tempo)] : []),
    makeChunk('LIST', joinBytes([strToU8('INFO'), own])),
  ];
}
