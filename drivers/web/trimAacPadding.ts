import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacketSink,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import type { Seconds } from '../../src/types/units';

export function getOutputBytes({ buffer }: BufferTarget): Uint8Array {
  if (!buffer) {
    throw new Error('The output has not been finalised');
  }
  return new Uint8Array(buffer);
}

/** The encoder pads the last packet to 1024 frames. This remuxes the file so that it lasts exactly `duration`. */
export async function trimAacPadding(
  m4a: Uint8Array,
  duration: Seconds,
): Promise<Uint8Array> {
  const input = new Input({ source: new BufferSource(m4a), formats: [MP4] });
  const track = await input.getPrimaryAudioTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) {
    throw new Error('The encoded file has no audio track');
  }
  const output = new Output({
    format: new Mp4OutputFormat(),
    target: new BufferTarget(),
  });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  await output.start();
  for await (const packet of new EncodedPacketSink(track).packets()) {
    const packetDuration = Math.min(
      packet.duration,
      duration - packet.timestamp,
    );
    await source.add(packet.clone({ duration: packetDuration }), {
      decoderConfig,
    });
  }
  await output.finalize();
  return getOutputBytes(output.target);
}
