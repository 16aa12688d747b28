import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { MutedPadsNotice } from '../../components/MutedPadsNotice';
import { Text } from '../../components/Text';
import { useConnection } from '../../hooks/useConnection';
import { useJob } from '../../hooks/useJobs';
import { useAppSelector } from '../../hooks/useStore';
import type { Draft } from '../../music/edits/draft';
import { PADS_JOB } from '../../state/pads/changeUnitPads';
import { selectIsRestoring } from '../../state/restore/selectors';
import type { ProjectRecord } from '../../storage/ProjectStore';
import { formatConnectionFailure } from '../../text/connectionErrors';
import { SPACE } from '../../theme';
import { CommitNotices } from '../staging/CommitNotices';
import { ReviewSheet } from '../staging/ReviewSheet';
import { StagedSummary } from '../staging/StagedSummary';

interface Props {
  record: ProjectRecord;
  draft: Draft;
}

/** What stands between the pads and a unit: staged edits, a missing unit or an unfinished write. */
export function PadsNotices({ record, draft }: Props): ReactElement {
  const { home } = record;
  const { status, unit, connect } = useConnection();
  const isWriting = useJob(PADS_JOB) !== null;
  const isRestoring = useAppSelector(selectIsRestoring);
  const [isReviewOpen, setIsReviewOpen] = useState(false);

  const reviewSheet = isReviewOpen && (
    <ReviewSheet draft={draft} onClose={() => setIsReviewOpen(false)} />
  );

  if (!home) {
    return (
      <View style={styles.row}>
        <StagedSummary
          editCount={draft.edits.length}
          record={record}
          onPress={() => setIsReviewOpen(true)}
        />
        {reviewSheet}
      </View>
    );
  }
  if (unit?.serial !== home.serial) {
    return (
      <View style={styles.row}>
        <Text variant="small" tone="soft" style={styles.message}>
          {status.state === 'error'
            ? formatConnectionFailure(status.failure)
            : 'Connect a device to change these pads. They are shown as last read.'}
        </Text>
        {!unit && (
          <Button
            label="Connect"
            busy={status.state === 'connecting'}
            onPress={connect}
          />
        )}
      </View>
    );
  }
  return (
    <>
      {/* A write in progress is marked as not written until it is verified. */}
      {!isWriting && !isRestoring && (
        <CommitNotices
          home={home}
          failure={record.pending && record.notWritten}
          conflictCount={draft.conflicts.length}
          onReview={() => setIsReviewOpen(true)}
        />
      )}
      <MutedPadsNotice />
      {reviewSheet}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  message: { flex: 1 },
});
