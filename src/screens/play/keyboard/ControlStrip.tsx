import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Text } from '../../../components/Text';
import {
  adjustableProps,
  snapToRange,
  valueAfterKey,
} from '../../../components/valueRange';
import { useOnLeave } from '../../../hooks/useOnLeave';
import { useSize } from '../../../hooks/useSize';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { makeStyles, SPACE, TOUCH_TARGET, withAlpha } from '../../../theme';
import type { Control } from '../../../workflows/play/NoteOutput';
import { useTouchGesture, type TouchPoint } from '../useTouchGesture';

const STRIPS = {
  pitchBend: {
    label: 'Bend',
    name: 'Pitch bend',
    minPercent: -100,
    springsBack: true,
  },
  modulation: {
    label: 'Mod',
    name: 'Modulation',
    minPercent: 0,
    springsBack: false,
  },
};
/** Keeps the thumb clear of the label and the rounded corners. */
const TRACK_INSET = 28;
const THUMB_HEIGHT = 6;

interface Props {
  control: Control;
}

export function ControlStrip({ control }: Props): ReactElement {
  const styles = useStyles();
  const { instrument } = useWorkflows();
  const { height, onLayout } = useSize();
  const [percent, setPercent] = useState(0);
  const { label, name, minPercent, springsBack } = STRIPS[control];
  const range = { min: minPercent, max: 100, step: 1 };
  const keyRange = { ...range, step: 10 };
  const pointsPerPercent = (height - 2 * TRACK_INSET) / (range.max - range.min);
  const zeroY = TRACK_INSET + range.max * pointsPerPercent;
  const thumbY = zeroY - percent * pointsPerPercent;

  const changePercent = useCallback(
    (value: number) => {
      instrument.output.setControl(control, value / 100);
      setPercent(value);
    },
    [instrument, control],
  );
  useOnLeave(useCallback(() => changePercent(0), [changePercent]));

  function followTouch({ y }: TouchPoint): void {
    changePercent(snapToRange((zeroY - y) / pointsPerPercent, range));
  }

  function handleRelease(): void {
    if (springsBack) {
      changePercent(0);
    }
  }

  const gesture = useTouchGesture({
    onDown: followTouch,
    onMove: followTouch,
    onEnd: handleRelease,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        role="slider"
        aria-label={name}
        tabIndex={0}
        {...adjustableProps(percent, `${percent}%`, keyRange, changePercent)}
        onKeyDown={event => {
          const value = valueAfterKey(event, percent, keyRange);
          if (value !== null) {
            event.preventDefault();
            changePercent(value);
          }
        }}
        onKeyUp={event => {
          if (valueAfterKey(event, percent, keyRange) !== null) {
            handleRelease();
          }
        }}
        onBlur={handleRelease}
        onLayout={onLayout}
        style={styles.strip}
      >
        <View
          style={[
            styles.fill,
            { top: Math.min(zeroY, thumbY), height: Math.abs(zeroY - thumbY) },
          ]}
        />
        <View style={[styles.thumb, { top: thumbY - THUMB_HEIGHT / 2 }]} />
        <Text variant="tiny" tone="soft" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  strip: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 6,
    borderRadius: radius.inner,
    backgroundColor: colours.well,
    boxShadow: `inset 0 0 0 1px ${colours.line}`,
    cursor: 'pointer',
  },
  fill: {
    position: 'absolute',
    left: 6,
    right: 6,
    backgroundColor: withAlpha(colours.accent, 0.22),
  },
  thumb: {
    position: 'absolute',
    left: 6,
    right: 6,
    height: THUMB_HEIGHT,
    borderRadius: Math.min(radius.inner, SPACE.xs),
    backgroundColor: colours.accent,
  },
}));
