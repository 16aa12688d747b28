import type { ByteCount } from '../../types/units';

// Decoders of the common encodings. They avoid a call per sample, which dominates the cost on
// Hermes. Typed arrays read little-endian values on every supported platform.

/** Fills `channels` from interleaved samples that are `width` bytes apart, with full scale at 1. */
export type FrameDecoder = (
  bytes: Uint8Array,
  channels: readonly Float32Array[],
  width: ByteCount,
) => void;

/** Copies `bytes` only if a 32-bit view cannot start at their offset. */
function alignBytes(bytes: Uint8Array): Uint8Array {
  return bytes.byteOffset % 4 === 0 ? bytes : new Uint8Array(bytes);
}

/** Each word is one frame. Four frames per iteration halve the time in V8. */
function decodeStereoWords(
  words: Int32Array,
  left: Float32Array,
  right: Float32Array,
): void {
  const scale = 2 ** -15;
  const frameCount = words.length;
  let frame = 0;
  for (; frame + 4 <= frameCount; frame += 4) {
    const word0 = words[frame];
    const word1 = words[frame + 1];
    const word2 = words[frame + 2];
    const word3 = words[frame + 3];
    left[frame] = ((word0 << 16) >> 16) * scale;
    left[frame + 1] = ((word1 << 16) >> 16) * scale;
    left[frame + 2] = ((word2 << 16) >> 16) * scale;
    left[frame + 3] = ((word3 << 16) >> 16) * scale;
    right[frame] = (word0 >> 16) * scale;
    right[frame + 1] = (word1 >> 16) * scale;
    right[frame + 2] = (word2 >> 16) * scale;
    right[frame + 3] = (word3 >> 16) * scale;
  }
  for (; frame < frameCount; frame++) {
    left[frame] = ((words[frame] << 16) >> 16) * scale;
    right[frame] = (words[frame] >> 16) * scale;
  }
}

export const decodeInt16Frames: FrameDecoder = (bytes, channels) => {
  const { buffer, byteOffset, length } = alignBytes(bytes);
  if (channels.length === 2) {
    const words = new Int32Array(buffer, byteOffset, length / 4);
    decodeStereoWords(words, channels[0], channels[1]);
    return;
  }
  const values = new Int16Array(buffer, byteOffset, length / 2);
  const scale = 2 ** -15;
  const channelCount = channels.length;
  for (let channel = 0; channel < channelCount; channel++) {
    const samples = channels[channel];
    let index = channel;
    for (let frame = 0, count = samples.length; frame < count; frame++) {
      samples[frame] = values[index] * scale;
      index += channelCount;
    }
  }
};

export const decodeInt24Frames: FrameDecoder = (bytes, channels, width) => {
  const scale = 2 ** -31;
  const frameSize = channels.length * width;
  for (let channel = 0; channel < channels.length; channel++) {
    const samples = channels[channel];
    let offset = channel * width;
    for (let frame = 0, count = samples.length; frame < count; frame++) {
      const value =
        (bytes[offset] << 8) |
        (bytes[offset + 1] << 16) |
        (bytes[offset + 2] << 24);
      samples[frame] = value * scale;
      offset += frameSize;
    }
  }
};

/** NaN and infinities become silence. */
export const decodeFloat32Frames: FrameDecoder = (bytes, channels) => {
  const { buffer, byteOffset, length } = alignBytes(bytes);
  const values = new Float32Array(buffer, byteOffset, length / 4);
  const channelCount = channels.length;
  for (let channel = 0; channel < channelCount; channel++) {
    const samples = channels[channel];
    let index = channel;
    for (let frame = 0, count = samples.length; frame < count; frame++) {
      const value = values[index];
      const isFiniteValue = value - value === 0;
      samples[frame] = isFiniteValue ? value : 0;
      index += channelCount;
    }
  }
};
