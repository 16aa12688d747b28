import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSize } from '../../hooks/useSize';
import { makeStyles } from '../../theme';

export interface FrameSize {
  width: number;
  height: number;
}

interface Props {
  /** Called once the frame has been measured. */
  children: (size: FrameSize) => ReactNode;
}

/** Leaves every axis a positive size after rulers and label columns are subtracted. */
const MIN_CONTENT_SIZE: FrameSize = { width: 200, height: 90 };

/** A bordered well that fills its parent and passes its inner size to `children`. */
export function TimelineFrame({ children }: Props): ReactElement {
  const styles = useStyles();
  const { width, height, onLayout } = useSize();
  return (
    <View style={styles.frame}>
      <View style={StyleSheet.absoluteFill} onLayout={onLayout}>
        {width > 0 &&
          children({
            width: Math.max(width, MIN_CONTENT_SIZE.width),
            height: Math.max(height, MIN_CONTENT_SIZE.height),
          })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  frame: {
    flex: 1,
    minHeight: MIN_CONTENT_SIZE.height,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.card,
    backgroundColor: colours.well,
  },
}));
