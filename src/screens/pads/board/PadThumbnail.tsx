import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Waveform } from '../../../components/Waveform';
import type { Tone } from '../../../theme';
import type { Slot } from '../../../types/ids';
import type { PadBank } from '../PadBank';
import { usePadPeaks } from '../usePadPeaks';

interface Props {
  owner: PadBank['owner'];
  slot: Slot;
  height: number;
  tone: Tone;
  /** Shown while there are no peaks. */
  children: ReactNode;
}

/** A component of its own, so that loading the peaks does not render the tile around it. */
export function PadThumbnail({
  owner,
  slot,
  height,
  tone,
  children,
}: Props): ReactElement {
  const peaks = usePadPeaks(owner, slot);
  return peaks.length > 0 ? (
    <Waveform peaks={peaks} height={height} tone={tone} />
  ) : (
    <View style={[styles.placeholder, { height }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
