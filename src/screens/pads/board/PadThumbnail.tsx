import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Waveform } from '../../../components/Waveform';
import type { Pad } from '../../../music/project';
import type { SoundInfo } from '../../../music/sound';
import type { Tone } from '../../../theme';
import type { PadBank } from '../PadBank';
import { useTrimmedPadPeaks } from '../usePadPeaks';

interface Props {
  owner: PadBank['owner'];
  pad: Pad;
  info: SoundInfo | undefined;
  height: number;
  tone: Tone;
  /** Shown while there are no peaks. */
  children?: ReactNode;
}

/** A component of its own, so that loading the peaks does not render the tile around it. */
export function PadThumbnail({
  owner,
  pad,
  info,
  height,
  tone,
  children,
}: Props): ReactElement {
  const peaks = useTrimmedPadPeaks(owner, pad, info);
  return peaks.length > 0 ? (
    <Waveform peaks={peaks} height={height} tone={tone} />
  ) : (
    <View style={[styles.placeholder, { height }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
