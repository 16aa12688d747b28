import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { JobProgress } from '../../components/JobProgress';
import { useJobs } from '../../hooks/useJobs';
import { useAppSelector } from '../../hooks/useStore';
import { makeStyles, SPACE } from '../../theme';
import type { Milliseconds } from '../../types/units';
import { CurrentToast } from './CurrentToast';
import { useToastPlacement } from './useToastPlacement';

interface Props {
  /** Kinds of job to omit, because the screen renders their progress itself. */
  inlineJobKinds?: readonly string[];
  /** As for `Screen`, which then places this above the content. */
  hasFixedControls?: boolean;
}

/** A job that ends sooner is not shown, so that it does not resize the screen twice. */
const JOB_DELAY: Milliseconds = 500;

/** True once `isRunning` has been true for `JOB_DELAY`. */
function useIsLongRunning(isRunning: boolean): boolean {
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    if (isRunning) {
      const timeoutId = setTimeout(() => setHasDelayElapsed(true), JOB_DELAY);
      return () => {
        clearTimeout(timeoutId);
        setHasDelayElapsed(false);
      };
    }
  }, [isRunning]);
  return isRunning && hasDelayElapsed;
}

/** The current toast and the running jobs. They take their own space in the layout, so they cover no control. */
export function StatusArea({
  inlineJobKinds = [],
  hasFixedControls = false,
}: Props): ReactElement | null {
  const styles = useStyles();
  const jobs = useJobs().filter(job => !inlineJobKinds.includes(job.kind));
  const showsJobs = useIsLongRunning(jobs.length > 0);
  const hasToast = useAppSelector(state => state.toast.shown !== null);
  const showsToast =
    useToastPlacement(hasFixedControls) === 'statusArea' && hasToast;
  const isFocused = useIsFocused();
  if (!isFocused || !(showsToast || showsJobs)) {
    return null;
  }
  return (
    <View style={!hasFixedControls && styles.bottomBar}>
      <View style={styles.content}>
        {showsToast && <CurrentToast />}
        {showsJobs &&
          jobs.map(job => <JobProgress key={job.id} job={job} hasCard />)}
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
