import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { KeyRect } from '../../../components/piano/keyGeometry';
import { Text } from '../../../components/Text';
import { OCTAVE } from '../../../music/chords/chords';
import { pitchName } from '../../../music/scales';
import { makeStyles, SPACE, useTheme, withAlpha } from '../../../theme';
import type { MidiPitch } from '../../../types/units';
import { listZoneBoundaries } from './keyZones';

export type ScaleMark = 'tonic' | 'degree' | null;

interface Props {
  rect: KeyRect;
  zoneCount: number;
  /** Null unless the key is pressed or latched. */
  soundingZone: number | null;
  /** The pitch belongs to a chord that sounds. */
  isChordTone: boolean;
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
  isChordTone,
  scaleMark,
  typingLabel,
  onActivate,
}: Props): ReactElement {
  const styles = useStyles();
  const { keys, colours } = useTheme();
  const { pitch, isWhite, left, width, height } = rect;
  const boundaries = listZoneBoundaries(rect, zoneCount);
  const keyInk = isWhite || isChordTone ? keys.onWhite : keys.onBlack;
  const labelInk = soundingZone === 0 ? colours.onAccent : keyInk;
  const labelProps = {
    variant: 'tiny',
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
        style={[
          styles.face,
          isWhite ? styles.whiteFace : styles.blackFace,
          isChordTone && styles.litFace,
        ]}
      >
        {isChordTone && <View style={styles.chordTone} />}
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

const useStyles = makeStyles(({ colours, keys, radius }) => ({
  key: { position: 'absolute', top: 0, cursor: 'pointer' },
  whiteKey: { paddingRight: 1 },
  blackKey: { zIndex: 1 },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: 5,
    borderBottomLeftRadius: radius.inner,
    borderBottomRightRadius: radius.inner,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  whiteFace: {
    backgroundColor: keys.white,
    boxShadow: `0 0 0 1px ${colours.outline}`,
  },
  blackFace: {
    backgroundColor: keys.black,
    boxShadow: `0 0 0 1px ${keys.black}`,
  },
  litFace: { backgroundColor: keys.white },
  chordTone: {
    position: 'absolute',
    inset: 0,
    backgroundColor: withAlpha(colours.accent, 0.45),
  },
  soundingZone: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: colours.accent,
  },
  boundaries: { position: 'absolute', top: 0, left: 0 },
  keycap: {
    width: 20,
    marginBottom: SPACE.xs,
    paddingVertical: 2,
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: SPACE.xs,
  },
  mark: { width: 6, height: 6, borderRadius: 3 },
  tonicMark: { width: SPACE.m },
}));
