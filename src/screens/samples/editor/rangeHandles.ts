import type { WaveformHandle } from '../../../components/waveform/WaveformHandle';
import type { FrameRange } from '../../../music/frameRange';
import type { Hertz, Seconds } from '../../../types/units';
import { formatFrames } from './editorText';

const KEY_STEP_DURATION: Seconds = 0.01;

/** The properties that all of the editor's handles share. */
export function getHandleDefaults(
  sampleRate: Hertz,
): Pick<WaveformHandle, 'step' | 'formatValue' | 'tone'> {
  return {
    step: Math.ceil(KEY_STEP_DURATION * sampleRate),
    formatValue: frame => formatFrames(frame, sampleRate),
    tone: 'text',
  };
}

interface RangeHandleOptions {
  /** The labels are "{name} start" and "{name} end". */
  name: string;
  range: FrameRange;
  bounds: FrameRange;
  sampleRate: Hertz;
  onCommit(range: FrameRange): void;
}

export function createRangeHandles({
  name,
  range,
  bounds,
  sampleRate,
  onCommit,
}: RangeHandleOptions): WaveformHandle[] {
  return [
    {
      ...getHandleDefaults(sampleRate),
      label: `${name} start`,
      symbol: 'S',
      lane: 'top',
      shade: 'before',
      value: range.from,
      min: bounds.from,
      max: range.to - 1,
      onCommit: from => onCommit({ ...range, from }),
    },
    {
      ...getHandleDefaults(sampleRate),
      label: `${name} end`,
      symbol: 'E',
      lane: 'bottom',
      shade: 'after',
      value: range.to,
      min: range.from + 1,
      max: bounds.to,
      onCommit: to => onCommit({ ...range, to }),
    },
  ];
}
