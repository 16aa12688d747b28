import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { JobProgress } from '../../components/JobProgress';
import { useAppSelector } from '../../hooks/useStore';
import { makeStyles, SPACE } from '../../theme';
import { CurrentToast } from './CurrentToast';
import { useHasWideHeader } from './useHasWideHeader';
import { useLongRunningJobs } from './useLongRunningJobs';

interface Props {
  /** Kinds of job to omit, because the screen renders their progress itself. */
  inlineJobKinds?: readonly string[];
}

/** The current toast and the running jobs. They take their own space in the layout, so they cover no control. */
export function StatusArea({ inlineJobKinds }: Props): ReactElement | null {
  const styles = useStyles();
  const jobs = useLongRunningJobs(inlineJobKinds);
  const hasToast = useAppSelector(state => state.toast.shown !== null);
  const showsToast = !useHasWideHeader() && hasToast;
  const isFocused = useIsFocused();
  if (!isFocused || (!showsToast && jobs.length === 0)) {
    return null;
  }
  return (
    <View style={styles.bottomBar}>
      <View style={styles.content}>
        {showsToast && <CurrentToast />}
        {jobs.map(job => (
          <JobProgress key={job.id} job={job} hasCard />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  bottomBar: {
    paddingTop: SPACE.s,
    borderTopWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.bar,
  },
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 1360,
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    paddingBottom: SPACE.s,
  },
}));
