import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { KeyRect } from '../../../components/piano/keyGeometry';
import { Text } from '../../../components/Text';
import { OCTAVE } from '../../../music/chords/chords';
import { pitchName } from '../../../music/scales';
import { makeStyles, SPACE, useTheme } from '../../../theme';
import type { MidiPitch } from '../../../types/units';
import { listZoneBoundaries } from './keyZones';

export type ScaleMark = 'tonic' | 'degree' | null;

interface Props {
  rect: KeyRect;
  zoneCount: number;
  /** Null while the key is silent. */
  soundingZone: number | null;
  scaleMark: ScaleMark;
  /** The computer key that plays this one. */
  typingLabel?: string;
  /** For Enter and screen readers. Touches are handled by the keyboard. */
  onActivate: (pitch: MidiPitch) => void;
}

export const PianoKey = memo(function PianoKeyView({
  rect,
  zoneCount,
  soundingZone,
  scaleMark,
  typingLabel,
  onActivate,
}: Props): ReactElement {
  const styles = useStyles();
  const { keys, colours } = useTheme();
  const { pitch, isWhite, left, width, height } = rect;
  const boundaries = listZoneBoundaries(rect, zoneCount);
  const keyInk = isWhite ? keys.onWhite : keys.onBlack;
  const labelInk = soundingZone === 0 ? colours.onAccent : keyInk;
  const labelProps = {
    variant: 'mono',
    maxFontSizeMultiplier: 1,
    style: { color: labelInk },
  } as const;

  return (
    <View
      accessible
      role="button"
      aria-label={`Key ${pitchName(pitch)}`}
      tabIndex={0}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onActivate(pitch)}
      onKeyDown={event => {
        if (['Enter', ' '].includes(event.nativeEvent.key)) {
          event.preventDefault();
          onActivate(pitch);
        }
      }}
      style={[
        styles.key,
        isWhite ? styles.whiteKey : styles.blackKey,
        { left, width, height },
      ]}
    >
      <View
        style={[styles.face, isWhite ? styles.whiteFace : styles.blackFace]}
      >
        {soundingZone !== null && (
          <View
            style={[
              styles.soundingZone,
              {
                top: boundaries[soundingZone] ?? 0,
                bottom: height - (boundaries[soundingZone - 1] ?? height),
              },
            ]}
          />
        )}
        {boundaries.length > 0 && (
          <Svg width={width} height={height} style={styles.boundaries}>
            <Path
              d={boundaries.map(y => `M0 ${y}H${width}`).join('')}
              stroke={keyInk}
              strokeOpacity={0.45}
              strokeDasharray="3 3"
            />
          </Svg>
        )}
        {pitch % OCTAVE === 0 && (
          <Text {...labelProps}>{pitchName(pitch)}</Text>
        )}
        {typingLabel && (
          <View style={[styles.keycap, { borderColor: labelInk }]}>
            <Text {...labelProps}>{typingLabel}</Text>
          </View>
        )}
        <View
          style={[
            styles.mark,
            scaleMark && { backgroundColor: labelInk },
            scaleMark === 'tonic' && styles.tonicMark,
          ]}
        />
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colours, keys, radius, dark }) => ({
  key: { position: 'absolute', top: 0, cursor: 'pointer' },
  whiteKey: { paddingHorizontal: 1 },
  blackKey: { zIndex: 1 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACE.xs,
    paddingBottom: 6,
    borderBottomLeftRadius: radius.inner,
    borderBottomRightRadius: radius.inner,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  whiteFace: {
    backgroundColor: keys.white,
    boxShadow: dark ? undefined : `inset 0 0 0 1px ${colours.outline}`,
  },
  blackFace: { backgroundColor: keys.black },
  soundingZone: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colours.accent,
  },
  boundaries: { position: 'absolute', top: 0, left: 0 },
  keycap: {
    width: 20,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: SPACE.xs,
  },
  mark: { width: 6, height: 6, borderRadius: 3 },
  tonicMark: { width: SPACE.m },
}));
