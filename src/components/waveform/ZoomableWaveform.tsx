import {
  useImperativeHandle,
  useMemo,
  type ReactElement,
  type Ref,
} from 'react';
import { clamp } from '../../music/limits';
import type { PeakLevels } from '../../music/peakLevels';
import { useTheme, type Tone } from '../../theme';
import type { Frames } from '../../types/units';
import { Playhead, type PlayheadValue } from '../timeline/Playhead';
import { ScrollIndicator } from '../timeline/ScrollIndicator';
import { Surface } from '../timeline/Surface';
import { TileLayer } from '../timeline/TileLayer';
import { TimelineFrame, type FrameSize } from '../timeline/TimelineFrame';
import { useAxis, useViewport, type Viewport } from '../timeline/useAxis';
import { HandleControl } from './HandleControl';
import { createWaveformPainter } from './paintWaveform';
import type { WaveformHandle } from './WaveformHandle';

interface Props {
  /** The accessible name. */
  label: string;
  /** From `usePeakLevels` or `convertThumbnailToLevels`. Must be memoised. */
  levels: PeakLevels;
  handles?: readonly WaveformHandle[];
  tone?: Tone;
  /** In frames. */
  playhead?: PlayheadValue;
  /** Receives the viewport, for `ZoomButtons`. */
  viewportRef?: Ref<Viewport>;
  onTap?: (frame: Frames) => void;
}

const MAX_POINTS_PER_FRAME = 2;

function WaveformCanvas({
  label,
  levels,
  handles = [],
  tone = 'accent',
  playhead,
  viewportRef,
  onTap,
  width,
  height,
}: Props & FrameSize): ReactElement {
  const colour = useTheme().colours[tone];
  const length = Math.max(1, levels.frameCount);
  const x = useAxis({
    size: width,
    length,
    maxScale: Math.max(MAX_POINTS_PER_FRAME, width / length),
  });
  const y = useAxis({ size: height, length: 1 });
  const viewport = useViewport(x, y);
  const paint = useMemo(
    () => createWaveformPainter(levels, colour),
    [levels, colour],
  );
  useImperativeHandle(viewportRef, () => viewport, [viewport]);

  return (
    <>
      <Surface
        label={label}
        viewport={viewport}
        onPress={pointer => ({
          onTap: () =>
            onTap?.(clamp(Math.round(pointer.x), 0, levels.frameCount)),
        })}
      >
        <TileLayer viewport={viewport} paint={paint} />
        {playhead && <Playhead axis={x} value={playhead} />}
        <ScrollIndicator axis={x} />
      </Surface>
      {handles.map(handle => (
        <HandleControl
          key={handle.label}
          handle={handle}
          axis={x}
          height={height}
        />
      ))}
    </>
  );
}

/** A waveform that scrolls and zooms by drag, pinch and wheel. It fills its parent, which needs a height. */
export function ZoomableWaveform(props: Props): ReactElement {
  return (
    <TimelineFrame>
      {size => <WaveformCanvas {...props} {...size} />}
    </TimelineFrame>
  );
}
