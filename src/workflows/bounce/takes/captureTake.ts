import { measurePeak, sliceSamples } from '../../../formats/pcm/stereoPcm';
import {
  INPUT_SAMPLE_RATE,
  type InputBlock,
} from '../../../services/AudioInput';
import { AppError } from '../../../types/errors';
import type { Frames, Milliseconds } from '../../../types/units';
import { throwIfCancelled } from '../../../types/work';
import type { BlockQueue } from '../../recording/BlockQueue';
import { MAX_FRAME_COUNT, type WavFileWriter } from '../WavFileWriter';
import type { TakeTrigger } from './TakeTrigger';

/** −60 dBFS. */
export const SILENCE_THRESHOLD = 0.001;

/** Audio can be delivered before the Start message that precedes it. */
const PRE_ROLL_MS = 2000;
const MAX_TAIL_MS = 6000;
/** Longer than the unit's longest delay time, 657 ms. */
const TAIL_SILENCE_MS = 750;

export interface Capture {
  queue: BlockQueue;
  trigger: TakeTrigger;
  writer: WavFileWriter;
  signal: AbortSignal;
  /** The exact length of a synchronised take, or null to record until Stop and keep the tails. */
  exactFrameCount: Frames | null;
  /** Called for each block that is read. */
  onBlock(): void;
}

function toFrames(duration: Milliseconds): Frames {
  return Math.round((duration * INPUT_SAMPLE_RATE) / 1000);
}

async function readBlock({
  queue,
  signal,
  onBlock,
}: Capture): Promise<InputBlock | null> {
  const block = await queue.readBlock();
  throwIfCancelled(signal);
  onBlock();
  return block;
}

/** Discards audio until the start time is known, and leaves the queue positioned on that frame. */
async function seekToStart(capture: Capture): Promise<void> {
  let preRoll: InputBlock[] = [];
  let startTime: Milliseconds | null = null;
  // The loop also waits for the block after the start, which may be delivered late.
  while (startTime === null || preRoll[preRoll.length - 1].at < startTime) {
    const block = await readBlock(capture);
    if (!block) {
      throw new AppError(
        'audio',
        'The unit or the audio input went away before the take began. Check the cable and try again.',
      );
    }
    const oldestTime = (capture.trigger.triggerTime ?? block.at) - PRE_ROLL_MS;
    preRoll = [...preRoll.filter(({ at }) => at >= oldestTime), block];
    startTime = capture.trigger.getStartTime();
  }
  capture.queue.unreadBlocks(trimBlocks(preRoll, startTime));
}

/** Drops the frames before `startTime`. Only one block is cut, so timestamp jitter cannot drop later frames. */
function trimBlocks(
  blocks: readonly InputBlock[],
  startTime: Milliseconds,
): InputBlock[] {
  const earlierBlockCount = blocks.filter(({ at }) => at <= startTime).length;
  const [first, ...rest] = blocks.slice(Math.max(0, earlierBlockCount - 1));
  const skippedFrameCount = Math.max(0, toFrames(startTime - first.at));
  return [
    { ...sliceSamples(first, skippedFrameCount), at: startTime },
    ...rest,
  ];
}

/** Writes one take. Resolves false if the input ended before the take was stopped. */
export async function captureTake(capture: Capture): Promise<boolean> {
  const { trigger, writer } = capture;
  await seekToStart(capture);
  // A manual take does not start at bar 1, so cutting it would lose its end.
  const exactFrameCount = trigger.isManual ? null : capture.exactFrameCount;
  const frameLimit = exactFrameCount ?? MAX_FRAME_COUNT;

  let lastSoundTime = -Infinity;
  const hasEnded = (time: Milliseconds): boolean => {
    const { stopTime } = trigger;
    if (stopTime === null || time < stopTime) {
      return false;
    }
    const isTailOver =
      time > lastSoundTime + TAIL_SILENCE_MS || time > stopTime + MAX_TAIL_MS;
    return exactFrameCount !== null || trigger.isStoppedManually || isTailOver;
  };

  let block = await readBlock(capture);
  while (block && !hasEnded(block.at) && writer.frameCount < MAX_FRAME_COUNT) {
    if (measurePeak(block) >= SILENCE_THRESHOLD) {
      lastSoundTime = block.at;
    }
    await writer.appendAudio(
      sliceSamples(block, 0, frameLimit - writer.frameCount),
    );
    block = await readBlock(capture);
  }
  const isComplete =
    trigger.stopTime !== null || writer.frameCount === frameLimit;
  await writer.padToLength(exactFrameCount ?? 0);
  return isComplete;
}
