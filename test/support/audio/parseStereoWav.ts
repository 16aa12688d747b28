import assert from 'node:assert/strict';

const HEADER_SIZE = 44;

/** Decodes a canonical stereo PCM WAV file without the app's code, and verifies its size fields. */
export function parseStereoWav(bytes: Uint8Array) {
  const file = Buffer.from(bytes);
  const bitDepth = file.readUInt16LE(34);
  const sampleSize = bitDepth / 8;
  assert.equal(file.toString('latin1', 8, 16), 'WAVEfmt ');
  assert.equal(file.readUInt16LE(22), 2, 'channel count');
  assert.equal(file.readUInt16LE(32), 2 * sampleSize, 'block align');
  assert.equal(file.readUInt32LE(4), file.length - 8, 'RIFF size');
  assert.equal(file.readUInt32LE(40), file.length - HEADER_SIZE, 'data size');

  const frameCount = (file.length - HEADER_SIZE) / (2 * sampleSize);
  const fullScale = 2 ** (bitDepth - 1);
  const readChannel = (channel: number) =>
    new Float32Array(frameCount).map(
      (_, frame) =>
        file.readIntLE(
          HEADER_SIZE + (2 * frame + channel) * sampleSize,
          sampleSize,
        ) / fullScale,
    );
  return {
    sampleRate: file.readUInt32LE(24),
    bitDepth,
    left: readChannel(0),
    right: readChannel(1),
  };
}
