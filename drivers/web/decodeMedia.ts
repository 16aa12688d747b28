import {
  ADTS,
  Conversion,
  CustomSource,
  FLAC,
  Input,
  MATROSKA,
  MP3,
  MP4,
  OGG,
  Output,
  QTFF,
  StreamTarget,
  WavOutputFormat,
  WEBM,
  type StreamTargetChunk,
} from 'mediabunny';
import type {
  ReadableFile,
  SeekableFileWriter,
} from '../../src/services/FileStore';
import { AppError } from '../../src/types/errors';
import type { ByteCount, Seconds } from '../../src/types/units';
import { throwIfCancelled, type WorkOptions } from '../../src/types/work';

const INPUT_FORMATS = [MP4, QTFF, MATROSKA, WEBM, OGG, FLAC, MP3, ADTS];
const OUTPUT_CHUNK_SIZE: ByteCount = 2 ** 20;

function openInput(file: ReadableFile): Input {
  const source = new CustomSource({
    getSize: () => file.size,
    read: (start, end) => file.read(start, end - start),
    prefetchProfile: 'fileSystem',
  });
  return new Input({ source, formats: INPUT_FORMATS });
}

function createTarget(writer: SeekableFileWriter): StreamTarget {
  let size = 0;
  const stream = new WritableStream<StreamTargetChunk>({
    async write({ data, position }) {
      // The muxer returns to the header once it knows the sizes.
      const overlap = Math.min(data.length, size - position);
      if (overlap > 0) {
        await writer.overwrite(position, data.subarray(0, overlap));
      }
      await writer.append(data.subarray(overlap));
      size += data.length - overlap;
    },
  });
  return new StreamTarget(stream, {
    chunked: true,
    chunkSize: OUTPUT_CHUNK_SIZE,
  });
}

export async function readAudioDuration(
  file: ReadableFile,
): Promise<Seconds | null> {
  const input = openInput(file);
  try {
    if ((await input.getTracks()).length === 0) {
      throw new Error('The container has no tracks');
    }
    const track = await input.getPrimaryAudioTrack();
    if (track && !(await track.canDecode())) {
      throw new AppError(
        'unrecognisedFile',
        'This browser cannot decode the sound in this file, which may be Apple Lossless or Dolby. Save it again as WAV or FLAC.',
      );
    }
    return track && (await track.computeDuration());
  } finally {
    input.dispose();
  }
}

/** Streams the primary audio track of `file` to `writer` as a 16-bit WAV file. */
export async function extractAudio(
  file: ReadableFile,
  writer: SeekableFileWriter,
  { signal, onProgress }: WorkOptions,
): Promise<void> {
  const input = openInput(file);
  try {
    const conversion = await Conversion.init({
      input,
      output: new Output({
        format: new WavOutputFormat(),
        target: createTarget(writer),
      }),
      tracks: 'primary',
      video: { discard: true },
      audio: { codec: 'pcm-s16' },
      showWarnings: false,
    });
    conversion.onProgress = onProgress;
    throwIfCancelled(signal);
    signal?.addEventListener('abort', () => conversion.cancel());
    await conversion.execute();
  } finally {
    input.dispose();
  }
}
