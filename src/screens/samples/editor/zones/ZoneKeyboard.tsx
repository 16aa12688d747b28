import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  layOutKeys,
  type KeyRect,
} from '../../../../components/piano/keyGeometry';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useSize } from '../../../../hooks/useSize';
import { clamp } from '../../../../music/limits';
import { findZoneIndex, type Zone } from '../../../../music/sampleEdit/zones';
import {
  CHROMATIC,
  isWhiteKey,
  listScalePitches,
  pitchName,
} from '../../../../music/scales';
import { makeStyles, SPACE, TOUCH_TARGET } from '../../../../theme';
import type { MidiPitch } from '../../../../types/units';

interface Props {
  zones: readonly Zone[];
  selectedIndex: number;
  /** The keys that fit are shown around this one. */
  centerPitch: MidiPitch;
  onPress: (pitch: MidiPitch) => void;
}

const WHITE_PITCHES = listScalePitches(CHROMATIC).filter(isWhiteKey);
const KEY_HEIGHT = 104;
const BAND_HEIGHT = 20;

function layOutVisibleKeys(centerPitch: MidiPitch, width: number): KeyRect[] {
  const whiteCount = clamp(
    Math.floor(width / TOUCH_TARGET),
    7,
    WHITE_PITCHES.length,
  );
  const centerIndex = WHITE_PITCHES.findIndex(pitch => pitch >= centerPitch);
  const firstIndex = clamp(
    centerIndex - Math.floor(whiteCount / 2),
    0,
    WHITE_PITCHES.length - whiteCount,
  );
  return layOutKeys(
    WHITE_PITCHES[firstIndex],
    WHITE_PITCHES[firstIndex + whiteCount - 1],
    { width, height: KEY_HEIGHT },
  );
}

/** The left edge of the key at `index` along the top of the keyboard, where black keys cover white ones. */
function getTopEdge(keys: readonly KeyRect[], index: number): number {
  const previous = keys[index - 1];
  const followsBlackKey = previous !== undefined && !previous.isWhite;
  return followsBlackKey || index === keys.length
    ? previous.left + previous.width
    : keys[index].left;
}

export function ZoneKeyboard({
  zones,
  selectedIndex,
  centerPitch,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const { width, onLayout } = useSize();
  const keys = layOutVisibleKeys(centerPitch, width);
  const getEdge = (pitch: MidiPitch): number =>
    getTopEdge(keys, clamp(pitch - keys[0].pitch, 0, keys.length));

  function renderBand(zone: Zone, index: number): ReactElement | null {
    const left = getEdge(zone.lowKey);
    const bandWidth = getEdge(zone.highKey + 1) - left;
    const isSelected = index === selectedIndex;
    return bandWidth > 0 ? (
      <View
        key={index}
        style={[
          styles.band,
          isSelected && styles.selectedBand,
          { left, width: bandWidth },
        ]}
      >
        <Text
          variant="tiny"
          tone={isSelected ? 'onAccent' : 'text'}
          allowFontScaling={false}
        >
          {index + 1}
        </Text>
      </View>
    ) : null;
  }

  function renderKey({ pitch, isWhite, ...rect }: KeyRect): ReactElement {
    const isRoot = pitch === zones[selectedIndex].root;
    return (
      <Touchable
        key={pitch}
        label={`Key ${pitchName(pitch)}, zone ${findZoneIndex(zones, pitch) + 1}${isRoot ? ', root' : ''}`}
        onPress={() => onPress(pitch)}
        style={[
          styles.key,
          isWhite ? styles.whiteKey : styles.blackKey,
          isRoot && styles.rootKey,
          rect,
        ]}
      >
        {(isRoot || pitch % 12 === 0) && (
          <Text
            variant="tiny"
            tone="onAccent"
            allowFontScaling={false}
            style={!isRoot && styles.keyName}
          >
            {pitchName(pitch)}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View role="group" aria-label="Zone keyboard" onLayout={onLayout}>
      <View aria-hidden style={styles.bands}>
        {zones.map(renderBand)}
      </View>
      <View style={styles.keys}>{keys.map(renderKey)}</View>
    </View>
  );
}

const useStyles = makeStyles(({ colours, keys }) => ({
  bands: { height: BAND_HEIGHT, marginBottom: 2 },
  band: {
    position: 'absolute',
    height: BAND_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colours.page,
    borderRadius: SPACE.xs,
    backgroundColor: colours.line,
  },
  selectedBand: { backgroundColor: colours.accent },
  keys: { height: KEY_HEIGHT },
  key: {
    position: 'absolute',
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: SPACE.xs,
    borderWidth: 1,
    borderColor: colours.line,
    borderBottomLeftRadius: SPACE.xs,
    borderBottomRightRadius: SPACE.xs,
  },
  whiteKey: { backgroundColor: keys.white },
  blackKey: { zIndex: 1, backgroundColor: keys.black },
  rootKey: { backgroundColor: colours.accent },
  keyName: { color: keys.onWhite },
}));
