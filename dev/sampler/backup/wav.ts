import { strFromU8 } from 'fflate';
import { join, le16, le32, textAt, viewOf } from '../bytes';
import type { FakeSound, Metadata } from '../contents';

/** The keys that the maker's tool always writes, in its order. */
const ALWAYS_WRITTEN = [
  'sound.playmode',
  'sound.rootnote',
  'sound.pitch',
  'sound.pan',
  'sound.amplitude',
  'envelope.attack',
  'envelope.release',
  'time.mode',
];

function chunk(id: string, parts: Parameters<typeof join>[0]): Uint8Array {
  const content = join(parts);
  return join([id, le32(content.length), content]);
}

function formatChunk({ channels, sampleRate }: FakeSound): Uint8Array {
  const frameSize = 2 * channels;
  const rates = [sampleRate, sampleRate * frameSize].flatMap(le32);
  return chunk('fmt ', [
    le16(1),
    le16(channels),
    rates,
    le16(frameSize),
    le16(16),
  ]);
}

function samplerChunk(metadata: Metadata): Uint8Array {
  const root = Number(metadata['sound.rootnote']);
  const start = Number(metadata['sound.loopstart']);
  const end = Number(metadata['sound.loopend']);
  const loops = start >= 0 && end > start ? [[0, 0, start, end, 0, 0]] : [];
  const words = [0, 0, 0, root, 0, 0, 0, loops.length, 0, ...loops.flat()];
  return chunk('smpl', words.map(le32));
}

function tempoChunks(metadata: Metadata): Uint8Array[] {
  const tempo = Number(metadata['sound.bpm']);
  const content = new Uint8Array(24);
  viewOf(content).setFloat32(20, tempo, true);
  return tempo > 0 ? [chunk('acid', [content])] : [];
}

function settingsChunk(sound: FakeSound, metadata: Metadata): Uint8Array {
  const usual = ALWAYS_WRITTEN.map(key => [key, metadata[key]]);
  const settings = { ...Object.fromEntries(usual), ...sound.settings };
  const json = join([JSON.stringify(settings)]);
  const padding = new Uint8Array(4 - (json.length % 4));
  return chunk('LIST', ['INFO', chunk('TNGE', [json, padding])]);
}

export function writeWav(sound: FakeSound, metadata: Metadata): Uint8Array {
  return chunk('RIFF', [
    'WAVE',
    formatChunk(sound),
    samplerChunk(metadata),
    ...tempoChunks(metadata),
    settingsChunk(sound, metadata),
    chunk('data', [sound.pcm]),
  ]);
}

function chunksFrom(bytes: Uint8Array, first: number): Map<string, Uint8Array> {
  const chunks = new Map<string, Uint8Array>();
  for (let offset = first; offset + 8 <= bytes.length;) {
    const id = strFromU8(bytes.subarray(offset, offset + 4));
    const size = viewOf(bytes).getUint32(offset + 4, true);
    chunks.set(id, bytes.subarray(offset + 8, offset + 8 + size));
    offset += 8 + size + (size % 2);
  }
  return chunks;
}

export function readWav(name: string, wav: Uint8Array): FakeSound {
  const chunks = chunksFrom(wav, 12);
  const format = chunks.get('fmt ');
  const data = chunks.get('data');
  if (!format || !data || viewOf(format).getUint16(14, true) !== 16) {
    throw new Error(`The sound "${name}" is not a 16-bit WAV.`);
  }
  const list = chunks.get('LIST');
  const json = list && chunksFrom(list, 4).get('TNGE');
  return {
    name,
    channels: viewOf(format).getUint16(2, true),
    sampleRate: viewOf(format).getUint32(4, true),
    pcm: data.slice(),
    settings: json ? JSON.parse(textAt(json, 0)) : {},
  };
}
