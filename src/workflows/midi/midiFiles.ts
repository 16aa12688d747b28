import { isMidiFile, MIDI_SIGNATURE_SIZE } from '../../formats/midi/midiChunks';
import { readMidiFile } from '../../formats/midi/readMidiFile';
import { getLastBar, type MidiSong } from '../../music/midi/midiSong';
import type { ReadableFile } from '../../services/FileStore';
import type { MidiPatternRecord } from '../../storage/MidiPatternStore';
import { AppError } from '../../types/errors';
import type { ByteCount } from '../../types/units';
import type { WorkOptions } from '../../types/work';
import type { Context } from '../Context';
import { newId, timeNow } from '../stamps';

const MAX_MIDI_FILE_SIZE: ByteCount = 16 * 1024 * 1024;
const MIDI_EXTENSION = /\.(midi?|smf|kar|rmi)$/i;

/** True also for a damaged file with a MIDI extension, so that its error names the right format. */
export async function isMidiDocument(file: ReadableFile): Promise<boolean> {
  return (
    MIDI_EXTENSION.test(file.name) ||
    isMidiFile(await file.read(0, Math.min(file.size, MIDI_SIGNATURE_SIZE)))
  );
}

export function getMidiTitle(file: ReadableFile): string {
  return file.name.replace(MIDI_EXTENSION, '').trim() || 'MIDI pattern';
}

/** Rejects an oversized file before reading it. */
export async function readMidiBytes(file: ReadableFile): Promise<Uint8Array> {
  if (file.size > MAX_MIDI_FILE_SIZE) {
    throw new AppError(
      'limit',
      'This MIDI file is larger than 16 MB. Export fewer tracks or bars.',
    );
  }
  return file.read(0, file.size);
}

export function decodeMidiSong(
  { services }: Context,
  bytes: Uint8Array,
  options?: WorkOptions,
): Promise<MidiSong> {
  return services.backupCodec.runSteps(readMidiFile(bytes), options);
}

/** Stores the MIDI file `bytes` as a pattern. A file that cannot be decoded is not stored. */
export async function saveMidiPattern(
  context: Context,
  name: string,
  bytes: Uint8Array,
  options?: WorkOptions,
): Promise<MidiPatternRecord> {
  const { content, midiPatterns } = context;
  const song = await decodeMidiSong(context, bytes, options);
  const now = timeNow();
  const record: MidiPatternRecord = {
    id: newId(),
    name,
    content: await content.put(bytes),
    barCount: getLastBar(song),
    noteCount: song.tracks.reduce((sum, { notes }) => sum + notes.length, 0),
    createdAt: now,
    updatedAt: now,
  };
  await midiPatterns.saveRecord(record);
  return record;
}
