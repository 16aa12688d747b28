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
  /** The thumbnail grows beyond it to fill its parent. */
  minHeight: number;
  tone: Tone;
  /** Shown while there are no peaks. */
  children?: ReactNode;
}

/** A component of its own, so that loading the peaks does not render the tile around it. */
export function PadThumbnail({
  owner,
  pad,
  info,
  minHeight,
  tone,
  children,
}: Props): ReactElement {
  const peaks = useTrimmedPadPeaks(owner, pad, info);
  return peaks.length > 0 ? (
    <Waveform
      peaks={peaks}
      height={minHeight}
      tone={tone}
      style={styles.thumbnail}
    />
  ) : (
    <View style={[styles.thumbnail, styles.placeholder, { height: minHeight }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { flexGrow: 1 },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
