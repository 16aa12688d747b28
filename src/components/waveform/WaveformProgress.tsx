import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme';
import { ProgressBar } from '../ProgressBar';

type Props = Pick<ComponentProps<typeof ProgressBar>, 'label' | 'value'>;

/** A progress bar over the bottom edge of a waveform. It takes no space, so it moves no control. */
export function WaveformProgress(props: Props): ReactElement {
  return <ProgressBar {...props} style={styles.overlay} />;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SPACE.m,
    right: SPACE.m,
    bottom: SPACE.s,
    pointerEvents: 'none',
  },
});
