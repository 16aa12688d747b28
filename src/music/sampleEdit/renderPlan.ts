import equal from 'fast-deep-equal';
import type { FrameMap } from '../frameMap';
import type { FrameRange } from '../frameRange';
import {
  getAudioFormat,
  getOutputFormat,
  isEffect,
  type AudioFormat,
  type AudioOperation,
} from '../processing/operations';
import type { Clip } from './clip';
import type { SampleEdit } from './SampleEdit';

/** Zones are processed separately, so that one zone's decay does not run into the next. */
export interface RenderPart {
  clip: Clip;
  operations: AudioOperation[];
  /** Its output positions count from the start of `outputRange`. */
  frameMap: FrameMap;
  outputRange: FrameRange;
}

export interface RenderPlan {
  /** One per zone, or one for a plain sound. */
  parts: RenderPart[];
  format: AudioFormat;
  /** Applied to the joined parts, which preserves their relative levels. */
  isNormalized: boolean;
}

function listOperations(
  input: AudioFormat,
  edit: SampleEdit,
): AudioOperation[] {
  const operations: AudioOperation[] = [];
  if (edit.isMono && input.channelCount > 1) {
    operations.push({ kind: 'mono' });
  }
  if (edit.isReversed) {
    operations.push({ kind: 'reverse' });
  }
  operations.push(
    ...edit.chain.filter(entry => entry.isEnabled).map(entry => entry.effect),
  );
  if (edit.sampleRate !== input.sampleRate) {
    operations.push({ kind: 'resample', sampleRate: edit.sampleRate });
  }
  if (edit.repitchOctaves > 0) {
    operations.push({ kind: 'repitch', octaves: edit.repitchOctaves });
  }
  return operations;
}

export function listClips({ clip, zones }: SampleEdit): Clip[] {
  return zones.length > 0 ? zones.map(zone => zone.clip) : [clip];
}

/** Computes the exact layout and format of the result without processing any audio. */
export function planRender(edit: SampleEdit): RenderPlan {
  const parts: RenderPart[] = [];
  let format: AudioFormat = {
    sampleRate: edit.sampleRate,
    channelCount: 1,
    frameCount: 0,
  };
  for (const clip of listClips(edit)) {
    const input = {
      ...getAudioFormat(clip.audio),
      frameCount: clip.range.to - clip.range.from,
    };
    const operations = listOperations(input, edit);
    const output = getOutputFormat(input, operations);
    const body = getOutputFormat(
      input,
      operations.filter(operation => !isEffect(operation)),
    );
    const outputRange = {
      from: format.frameCount,
      to: format.frameCount + output.frameCount,
    };
    const frameMap = {
      sourceRange: clip.range,
      isReversed: edit.isReversed,
      bodyLength: body.frameCount,
      totalLength: output.frameCount,
    };
    parts.push({ clip, operations, frameMap, outputRange });
    format = {
      sampleRate: output.sampleRate,
      channelCount: Math.max(format.channelCount, output.channelCount),
      frameCount: outputRange.to,
    };
  }
  return { parts, format, isNormalized: edit.isNormalized };
}

/** True if `a` and `b` render the same audio. Source audio is compared by identity. */
export function isSamePlan(a: RenderPlan, b: RenderPlan): boolean {
  const isSamePart = (
    { clip, operations }: RenderPart,
    index: number,
  ): boolean => {
    const other = b.parts[index];
    return (
      clip.audio === other.clip.audio &&
      equal(clip.range, other.clip.range) &&
      equal(operations, other.operations)
    );
  };
  return (
    a.isNormalized === b.isNormalized &&
    a.parts.length === b.parts.length &&
    a.parts.every(isSamePart)
  );
}
