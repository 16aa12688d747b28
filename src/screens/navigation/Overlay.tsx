import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { JobProgress } from '../../components/JobProgress';
import { useJobs } from '../../hooks/useJobs';
import { SPACE } from '../../theme';
import { CurrentToast } from './CurrentToast';

export type OverlayEdge = 'top' | 'bottom';

interface Props {
  /** Kinds of job to omit, because the screen renders their progress itself. */
  inlineJobKinds?: readonly string[];
  edge?: OverlayEdge;
}

/** Renders the current toast and the running jobs over the focused screen's content. */
export function Overlay({
  inlineJobKinds = [],
  edge = 'bottom',
}: Props): ReactElement | null {
  const jobs = useJobs().filter(job => !inlineJobKinds.includes(job.kind));
  if (!useIsFocused()) {
    return null;
  }
  return (
    <View style={[styles.overlay, styles[edge]]}>
      <CurrentToast />
      {jobs.map(job => (
        <JobProgress key={job.id} job={job} floating />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    pointerEvents: 'box-none',
  },
  top: { top: 0 },
  bottom: { bottom: SPACE.s },
});
