import { clamp } from '../../music/limits';
import { PCM_FULL_SCALE } from '../../music/sound';
import type { ByteCount, Frames } from '../../types/units';
import { viewOf } from '../bytes';
import type { FrameReader, SampleData } from '../pcm/interleavedFrames';

const PACKET_SIZE: ByteCount = 34;
const PACKET_HEADER_SIZE: ByteCount = 2;
const FRAMES_PER_PACKET: Frames = 64;
const STEP_INDEX_MASK = 0x7f;

// The two tables of the IMA ADPCM standard.
const INDEX_CHANGES = [-1, -1, -1, -1, 2, 4, 6, 8];
const STEP_SIZES = [
  7, 8, 9, 10, 11, 12, 13, 14, 16, 17, 19, 21, 23, 25, 28, 31, 34, 37, 41, 45,
  50, 55, 60, 66, 73, 80, 88, 97, 107, 118, 130, 143, 157, 173, 190, 209, 230,
  253, 279, 307, 337, 371, 408, 449, 494, 544, 598, 658, 724, 796, 876, 963,
  1060, 1166, 1282, 1411, 1552, 1707, 1878, 2066, 2272, 2499, 2749, 3024, 3327,
  3660, 4026, 4428, 4871, 5358, 5894, 6484, 7132, 7845, 8630, 9493, 10442,
  11487, 12635, 13899, 15289, 16818, 18500, 20350, 22385, 24623, 27086, 29794,
  32767,
];

interface DecoderState {
  predictor: number;
  stepIndex: number;
}

function decodeNibble(nibble: number, state: DecoderState): void {
  const step = STEP_SIZES[state.stepIndex];
  let difference = step >> 3;
  difference += nibble & 4 ? step : 0;
  difference += nibble & 2 ? step >> 1 : 0;
  difference += nibble & 1 ? step >> 2 : 0;
  const predictor = state.predictor + (nibble & 8 ? -difference : difference);
  const stepIndex = state.stepIndex + INDEX_CHANGES[nibble & 7];
  state.predictor = clamp(predictor, -PCM_FULL_SCALE, PCM_FULL_SCALE - 1);
  state.stepIndex = clamp(stepIndex, 0, STEP_SIZES.length - 1);
}

function decodePacket(
  packet: Uint8Array,
  state: DecoderState,
  output: Float32Array,
): void {
  const header = viewOf(packet).getInt16(0);
  const predictor = header & ~STEP_INDEX_MASK;
  const stepIndex = Math.min(header & STEP_INDEX_MASK, STEP_SIZES.length - 1);
  // The header holds only the predictor's top 9 bits, so a state that agrees with it is more precise.
  if (
    stepIndex !== state.stepIndex ||
    Math.abs(predictor - state.predictor) > STEP_INDEX_MASK
  ) {
    state.predictor = predictor;
    state.stepIndex = stepIndex;
  }
  for (let frame = 0; frame < FRAMES_PER_PACKET; frame++) {
    const byte = packet[PACKET_HEADER_SIZE + (frame >> 1)];
    decodeNibble(frame % 2 === 0 ? byte & 0x0f : byte >> 4, state);
    output[frame] = state.predictor / PCM_FULL_SCALE;
  }
}

/** Reads Apple's `ima4` codec, in which each block holds one packet per channel. */
export function createImaAdpcmReader({
  file,
  offset,
  size,
  channelCount,
}: SampleData): FrameReader {
  const blockSize = PACKET_SIZE * channelCount;
  return {
    channelCount,
    frameCount: Math.floor(size / blockSize) * FRAMES_PER_PACKET,
    async decodeFrames(startFrame, channels) {
      const firstBlock = Math.floor(startFrame / FRAMES_PER_PACKET);
      const start = startFrame % FRAMES_PER_PACKET;
      const end = start + channels[0].length;
      const blockCount = Math.ceil(end / FRAMES_PER_PACKET);
      const bytes = await file.read(
        offset + firstBlock * blockSize,
        blockCount * blockSize,
      );
      channels.forEach((output, channelIndex) => {
        const samples = new Float32Array(blockCount * FRAMES_PER_PACKET);
        const state = { predictor: 0, stepIndex: 0 };
        for (let block = 0; block < blockCount; block++) {
          decodePacket(
            bytes.subarray(block * blockSize + channelIndex * PACKET_SIZE),
            state,
            samples.subarray(block * FRAMES_PER_PACKET),
          );
        }
        output.set(samples.subarray(start, end));
      });
    },
  };
}
