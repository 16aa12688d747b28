import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useSize } from '../hooks/useSize';
import { useTheme, type Tone } from '../theme';

interface Props {
  /** Levels from 0 to 1, evenly spread over the sound. Any number of them. */
  peaks: ArrayLike<number>;
  height: number;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

const BAR_WIDTH = 2;
const BAR_PITCH = 3;

function loudestBetween(
  peaks: ArrayLike<number>,
  from: number,
  to: number,
): number {
  let loudest = peaks[from] ?? 0;
  for (let index = from + 1; index < to; index++) {
    loudest = Math.max(loudest, peaks[index]);
  }
  return Math.min(loudest, 1);
}

export function waveformPath(
  peaks: ArrayLike<number>,
  width: number,
  height: number,
): string {
  const bars = Math.floor(width / BAR_PITCH);
  const peakAt = (bar: number): number =>
    Math.floor((bar * peaks.length) / bars);
  let path = '';
  for (let bar = 0; bar < bars; bar++) {
    const length =
      loudestBetween(peaks, peakAt(bar), peakAt(bar + 1)) *
      (height - BAR_WIDTH);
    const x = bar * BAR_PITCH + BAR_WIDTH / 2;
    // Silence is a dot: some platforms draw no cap on a line of no length.
    path += `M${x} ${((height - length) / 2).toFixed(1)}v${Math.max(length, 0.1).toFixed(1)}`;
  }
  return path;
}

/** Fills the width that it is given, and any height that `style` lets it grow to. */
export const Waveform = memo(function WaveformBars({
  peaks,
  height,
  tone = 'accent',
  style,
}: Props): ReactElement {
  const { colours } = useTheme();
  const size = useSize();
  const path = useMemo(
    () => waveformPath(peaks, size.width, size.height),
    [peaks, size.width, size.height],
  );
  return (
    <View aria-hidden onLayout={size.onLayout} style={[{ height }, style]}>
      <Svg
        width={size.width}
        height={size.height}
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={path}
          stroke={colours[tone]}
          strokeWidth={BAR_WIDTH}
          // Round caps look the same at this width, but are slower to rasterize in a scrolling list.
          strokeLinecap="square"
        />
      </Svg>
    </View>
  );
});
