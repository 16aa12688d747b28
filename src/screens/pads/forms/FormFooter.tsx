import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { JobProgress } from '../../../components/JobProgress';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useJob } from '../../../hooks/useJobs';
import { useLayout } from '../../../hooks/useLayout';
import type { Submission } from '../../../hooks/useSubmission';
import { PADS_JOB } from '../../../state/pads/changeUnitPads';
import { SPACE } from '../../../theme';
import type { PadBank } from '../PadBank';
import { PLAYBACK_STOP_HINT } from './describeChanges';

interface Props {
  bank: PadBank;
  submission: Submission;
  /** What confirming will do. */
  summary?: string;
  /** Whether confirming rewrites the whole project, which stops a unit's playback. */
  writesProject: boolean;
  confirmLabel: string;
  canConfirm: boolean;
  onConfirm: () => Promise<void>;
  /** Buttons before the confirming one. */
  children?: ReactNode;
}

/** The footer of every pad form: progress, failure, and the button that writes. */
export function FormFooter({
  bank,
  submission,
  summary,
  writesProject,
  confirmLabel,
  canConfirm,
  onConfirm,
  children,
}: Props): ReactElement {
  const { isBusy, failure, submit } = submission;
  const job = useJob(PADS_JOB);
  // Only a tablet shows the forms in a dialog that is wide enough for one row.
  const isSingleRow = useLayout().size === 'tablet';
  const stopsPlayback = canConfirm && writesProject && bank.owner.home !== null;
  const hint =
    bank.blockedReason ??
    (stopsPlayback ? `${summary} ${PLAYBACK_STOP_HINT}` : summary);
  if (isBusy && job) {
    return <JobProgress job={job} />;
  }
  return (
    <>
      {failure && <Notice tone="bad" message={failure.message} />}
      <View style={[styles.footer, isSingleRow && styles.singleRow]}>
        {hint ? (
          <Text
            variant="small"
            tone="soft"
            style={isSingleRow && styles.inlineHint}
          >
            {hint}
          </Text>
        ) : null}
        <View style={styles.buttons}>
          {children}
          <Button
            label={failure ? 'Retry' : confirmLabel}
            variant="primary"
            busy={isBusy}
            disabled={
              !canConfirm || bank.blockedReason !== null || job !== null
            }
            onPress={() => submit(onConfirm)}
            style={isSingleRow ? styles.fittedConfirm : styles.confirm}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACE.s },
  singleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  inlineHint: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACE.s,
  },
  confirm: { flexGrow: 1, maxWidth: 360 },
  fittedConfirm: { minWidth: 120 },
});
