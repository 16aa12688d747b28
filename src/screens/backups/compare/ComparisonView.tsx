import { FlashList } from '@shopify/flash-list';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Diff from 'lucide-react-native/icons/diff';
import Minus from 'lucide-react-native/icons/minus';
import MoveRight from 'lucide-react-native/icons/move-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../../components/EmptyState';
import { Icon, type IconShape } from '../../../components/Icon';
import { JobProgress } from '../../../components/JobProgress';
import { ListCell } from '../../../components/ListCell';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import {
  COMPARE_JOB,
  useBackupComparison,
} from '../../../hooks/useBackupComparison';
import { useJob } from '../../../hooks/useJobs';
import type {
  Comparison,
  SoundComparison,
} from '../../../music/compare/comparison';
import type { BackupId } from '../../../storage/BackupStore';
import { SPACE, type Tone } from '../../../theme';
import type { CompareTarget } from '../../../workflows/backups/compareBackup';

type Finding = Pick<SoundComparison, 'status' | 'description'>;

interface FindingRow extends Finding {
  sectionTitle: string;
  /** The position within the section, and the section's length. */
  index: number;
  rowCount: number;
}

const STATUS_ICONS: Record<Finding['status'], { icon: IconShape; tone: Tone }> =
  {
    same: { icon: CircleCheck, tone: 'soft' },
    changed: { icon: Diff, tone: 'warning' },
    onlyFirst: { icon: Minus, tone: 'bad' },
    onlySecond: { icon: Plus, tone: 'good' },
    moved: { icon: MoveRight, tone: 'soft' },
    renamed: { icon: Pencil, tone: 'soft' },
  };

function buildSection(
  sectionTitle: string,
  findings: readonly Finding[],
): FindingRow[] {
  const changes = findings.filter(finding => finding.status !== 'same');
  return changes.map((finding, index) => ({
    ...finding,
    sectionTitle,
    index,
    rowCount: changes.length,
  }));
}

function buildRows({ projects, sounds }: Comparison): FindingRow[] {
  return [
    ...projects.flatMap(result =>
      buildSection(
        `Project ${result.project}`,
        result.status === 'changed' ? result.differences : [result],
      ),
    ),
    ...buildSection('Sounds', sounds),
  ];
}

function FindingCell({ row }: { row: FindingRow }): ReactElement {
  return (
    <>
      {row.index === 0 && (
        <Section title={row.sectionTitle} style={styles.section} />
      )}
      <ListCell index={row.index} rowCount={row.rowCount}>
        <View style={styles.finding}>
          <Icon {...STATUS_ICONS[row.status]} size={18} />
          <Text variant="label" style={styles.description}>
            {row.description}
          </Text>
        </View>
      </ListCell>
    </>
  );
}

interface Props {
  backupId: BackupId;
  target: CompareTarget;
}

function ComparisonAttempt({
  backupId,
  target,
  onRetry,
}: Props & { onRetry: () => void }): ReactElement | null {
  const { comparison, failure } = useBackupComparison(backupId, target);
  const job = useJob(COMPARE_JOB);
  if (failure) {
    return (
      <EmptyState
        icon={CircleAlert}
        title="The comparison did not finish"
        message={failure.message}
        actions={[{ label: 'Retry', onPress: onRetry }]}
      />
    );
  }
  if (!comparison) {
    return job && <JobProgress job={job} />;
  }
  if (comparison.same) {
    return (
      <EmptyState
        icon={CircleCheck}
        title="No differences"
        message="The patterns, scenes, pads and sounds are the same."
      />
    );
  }
  return (
    <>
      <Text variant="strong" role="status">
        {comparison.summary}
      </Text>
      <FlashList
        tabIndex={0}
        data={buildRows(comparison)}
        renderItem={({ item }) => <FindingCell row={item} />}
      />
    </>
  );
}

export function ComparisonView(props: Props): ReactElement {
  const [attemptCount, setAttemptCount] = useState(1);
  return (
    <View style={styles.container}>
      <ComparisonAttempt
        key={attemptCount}
        onRetry={() => setAttemptCount(attemptCount + 1)}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  section: { paddingTop: SPACE.m, paddingBottom: SPACE.s },
  finding: {
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: SPACE.m,
    paddingVertical: 12,
  },
  description: { flex: 1 },
});
