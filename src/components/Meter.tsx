import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from '../music/limits';
import { makeStyles, useTheme, type Tone } from '../theme';

export const METER_HEIGHT = 6;

interface TrackProps {
  /** The filled part's ends, from 0 to 1, in either order. */
  from?: number;
  to: number;
  tone?: Tone;
}

/** The thin bar that meters and sliders draw. */
export function Track({
  from = 0,
  to,
  tone = 'accent',
}: TrackProps): ReactElement {
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={styles.track}>
      <View
        style={[
          styles.fill,
          {
            left: `${Math.min(from, to) * 100}%`,
            width: `${Math.abs(to - from) * 100}%`,
            backgroundColor: colours[tone],
          },
        ]}
      />
    </View>
  );
}

interface Props {
  label: string;
  /** From 0 to 1. */
  value: number;
  /** The value in words, for screen readers. */
  valueText?: string;
  tone?: Tone;
}

/** How full something is. */
export function Meter({ label, value, valueText, tone }: Props): ReactElement {
  const filled = clamp(value || 0, 0, 1);
  return (
    <View
      accessible
      role="meter"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(filled * 100)}
      aria-valuetext={valueText}
    >
      <Track to={filled} tone={tone} />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  track: {
    height: METER_HEIGHT,
    borderRadius: METER_HEIGHT / 2,
    backgroundColor: colours.line,
  },
  fill: { height: METER_HEIGHT, borderRadius: METER_HEIGHT / 2 },
}));
