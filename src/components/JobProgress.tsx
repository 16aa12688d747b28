import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useCancelJob } from '../hooks/useJobs';
import { formatDuration } from '../text/quantities';
import { makeStyles, MAX_BAR_FONT_SCALE, SPACE } from '../theme';
import type { JobStatus } from '../workflows/jobs/Job';
import { Button } from './Button';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

interface Props {
  job: JobStatus;
  /** Adds a card's border and background, for use outside a sheet or footer. */
  hasCard?: boolean;
}

function describeProgress({ step, timeLeft, cancelling }: JobStatus): string {
  if (cancelling) {
    return 'Stopping at a safe point';
  }
  const remaining = timeLeft === null ? '' : `${formatDuration(timeLeft)} left`;
  return [step, remaining].filter(Boolean).join(' · ');
}

/** A running job's title, step, remaining time, progress bar and Cancel button. */
export function JobProgress({ job, hasCard = false }: Props): ReactElement {
  const styles = useStyles();
  const cancelJob = useCancelJob();
  const detail = describeProgress(job);
  return (
    <View style={[styles.container, hasCard && styles.card]}>
      <View style={styles.header}>
        <View style={styles.labels}>
          <Text
            variant="strong"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {job.title}
          </Text>
          {detail !== '' && (
            <Text
              variant="small"
              tone="soft"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {detail}
            </Text>
          )}
        </View>
        <Button
          label="Cancel"
          variant="link"
          disabled={job.cancelling}
          onPress={() => cancelJob(job.id)}
          style={styles.cancelButton}
        />
      </View>
      <ProgressBar label={job.title} value={job.done} />
    </View>
  );
}

const useStyles = makeStyles(({ colours, radius }) => ({
  container: { gap: SPACE.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  labels: { flex: 1 },
  // No higher than the two labels, so that the whole fits in a header or a one-row footer.
  cancelButton: { marginVertical: -3 },
  card: {
    paddingTop: SPACE.s,
    paddingBottom: 12,
    paddingHorizontal: SPACE.m,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
}));
