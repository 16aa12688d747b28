import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { getRestartCause, RestartNotice } from '../../components/RestartNotice';
import { usePlaybackGuard } from '../../components/usePlaybackGuard';
import { useConnection } from '../../hooks/useConnection';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch } from '../../hooks/useStore';
import type { LinkStatus } from '../../services/DeviceLink';
import { retryProjectWrite } from '../../state/projects/committing';
import type { ProjectHome } from '../../storage/ProjectStore';
import { count } from '../../text/quantities';
import { SPACE } from '../../theme';
import type { ErrorCode, Failure } from '../../types/errors';

interface Props {
  home: ProjectHome;
  /** Why the last commit failed, if it did. */
  failure: Failure | null;
  conflictCount: number;
  onReview: () => void;
}

/** Failures whose message is out of date once the unit is ready and no conflict remains. */
const PRECONDITION_CODES: readonly ErrorCode[] = [
  'noDevice',
  'disconnected',
  'otherUnit',
  'needsRestart',
  'conflict',
];

function describeFailure(
  failure: Failure,
  status: LinkStatus,
  home: ProjectHome,
): string {
  const isUnitReady =
    status.state === 'connected' &&
    status.unit.serial === home.serial &&
    !status.restart;
  if (isUnitReady && PRECONDITION_CODES.includes(failure.code)) {
    return 'The unit is ready for them now.';
  }
  // The edits may exist only in memory, so this message promises nothing more.
  if (failure.code === 'storage') {
    return failure.message;
  }
  const cause =
    failure.code === 'noDevice' ? 'No unit is connected.' : failure.message;
  return `${cause} Nothing is lost.`;
}

/** What stands between the staged edits and the unit: a restart, conflicts or a failed write. */
export function CommitNotices({
  home,
  failure,
  conflictCount,
  onReview,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { status } = useConnection();
  const retryGuard = usePlaybackGuard('commit', () =>
    dispatch(retryProjectWrite(home)),
  );
  const { narrow } = useLayout();
  const ActionButton = narrow ? IconButton : Button;
  const title = failure ? 'Edits not written' : undefined;
  // Neither Retry nor a commit can work before the restart, and two notices would cover the editor.
  if (getRestartCause(status)) {
    return <RestartNotice />;
  }
  return (
    <>
      {conflictCount > 0 && (
        <View style={styles.row}>
          <Notice
            tone="warning"
            title={title}
            message={`${count(conflictCount, 'edit clashes', 'edits clash')} with the unit’s changes.`}
            style={styles.notice}
          />
          <ActionButton
            label="Compare"
            variant="secondary"
            icon={GitCompareArrows}
            onPress={onReview}
          />
        </View>
      )}
      {conflictCount === 0 && failure && (
        <View style={styles.row}>
          <Notice
            tone="bad"
            title={title}
            message={describeFailure(failure, status, home)}
            style={styles.notice}
          />
          <ActionButton
            label="Retry"
            variant="secondary"
            icon={RotateCw}
            onPress={retryGuard.requestAction}
          />
        </View>
      )}
      {retryGuard.dialog}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  notice: { flex: 1, paddingVertical: SPACE.s },
});
