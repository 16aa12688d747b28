import { registerAacEncoder } from '@mediabunny/aac-encoder';
import {
  BlobSource,
  BufferTarget,
  Conversion,
  Input,
  Mp4OutputFormat,
  Output,
  Quality,
  WAVE,
  type ConversionAudioOptions,
} from 'mediabunny';
import { getOutputBytes, trimAacPadding } from './trimAacPadding';

const AAC_OPTIONS: ConversionAudioOptions = {
  codec: 'aac',
  quality: new Quality({ bitrate: 256_000 }),
};

// Chromium has no AAC encoder on some systems. This one gives the same result on all.
registerAacEncoder();

export async function encodeM4a(wavFile: Blob): Promise<Uint8Array> {
  const input = new Input({ source: new BlobSource(wavFile), formats: [WAVE] });
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
  try {
    const conversion = await Conversion.init({
      input,
      output,
      audio: AAC_OPTIONS,
    });
    await conversion.execute();
    const bytes = getOutputBytes(output.target);
    return await trimAacPadding(bytes, await input.computeDuration());
  } finally {
    input.dispose();
  }
}
