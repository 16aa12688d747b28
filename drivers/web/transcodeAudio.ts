import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  ALL_FORMATS,
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
  Quality,
  WavOutputFormat,
  type ConversionAudioOptions,
} from 'mediabunny';
import { getOutputBytes, trimAacPadding } from './trimAacPadding';

const AAC_OPTIONS: ConversionAudioOptions = {
  codec: 'aac',
  quality: new Quality({ bitrate: 256_000 }),
};
const PCM_OPTIONS: ConversionAudioOptions = { codec: 'pcm-s16' };

// Chromium has no AAC encoder on some systems. This one gives the same result on all.
registerAacEncoder();

export async function transcodeAudio(
  file: Blob,
  format: 'm4a' | 'wav',
): Promise<Uint8Array> {
  const isM4a = format === 'm4a';
  const input = new Input({
    source: new BlobSource(file),
    formats: ALL_FORMATS,
  });
  const output = new Output({
    format: isM4a ? new Mp4OutputFormat() : new WavOutputFormat(),
    target: new BufferTarget(),
  });
  try {
    const conversion = await Conversion.init({
      input,
      output,
      video: { discard: true },
      audio: isM4a ? AAC_OPTIONS : PCM_OPTIONS,
    });
    await conversion.execute();
    const bytes = getOutputBytes(output.target);
    return isM4a
      ? await trimAacPadding(bytes, await input.computeDuration())
      : bytes;
  } finally {
    input.dispose();
  }
}
