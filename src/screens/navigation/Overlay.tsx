import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { JobProgress } from '../../components/JobProgress';
import { Toast } from '../../components/Toast';
import { useJobs } from '../../hooks/useJobs';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { toastDismissed, undoFromToast } from '../../state/toast';
import { SPACE } from '../../theme';

interface Props {
  /** Kinds of job to omit, because the screen renders their progress itself. */
  inlineJobKinds?: readonly string[];
}

/** Renders the current toast and the running jobs over the focused screen's content. */
export function Overlay({ inlineJobKinds = [] }: Props): ReactElement | null {
  const dispatch = useAppDispatch();
  const { id: toastId, shown: toast } = useAppSelector(state => state.toast);
  const jobs = useJobs().filter(job => !inlineJobKinds.includes(job.kind));
  const undoAction = {
    label: 'Undo',
    onPress: () => dispatch(undoFromToast()),
  };
  if (!useIsFocused()) {
    return null;
  }
  return (
    <View style={styles.overlay}>
      {toast && (
        <Toast
          key={toastId}
          message={toast.message}
          isError={toast.tone === 'bad'}
          action={toast.canUndo ? undoAction : undefined}
          onDismiss={() => dispatch(toastDismissed())}
        />
      )}
      {jobs.map(job => (
        <JobProgress key={job.id} job={job} floating />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    bottom: SPACE.s,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    gap: SPACE.s,
    paddingHorizontal: SPACE.m,
    pointerEvents: 'box-none',
  },
});
