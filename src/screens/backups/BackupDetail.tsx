import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { useBackup } from '../../hooks/useBackup';
import { useAppSelector } from '../../hooks/useStore';
import { hasRecordedEvents } from '../../music/backup';
import { selectBackup } from '../../state/backups/slice';
import type { BackupSummary } from '../../storage/BackupStore';
import type { BackupTarget } from '../navigation/routes';
import { BACKUP_KIND_NAMES } from './describeBackup';
import { BackupMenu } from './detail/BackupMenu';
import { DetailPage } from './detail/DetailPage';
import { ProjectPage } from './project/ProjectPage';
import { SystemPage } from './system/SystemPage';

interface Props {
  target: BackupTarget;
}

function ListedBackupDetail({
  target,
  summary,
}: Props & { summary: BackupSummary }): ReactElement {
  const { backup, failure, retry } = useBackup(summary);
  if (!backup) {
    return (
      <DetailPage
        title={summary.name}
        subtitle={BACKUP_KIND_NAMES[summary.kind]}
        actions={failure && <BackupMenu summary={summary} />}
      >
        {failure ? (
          <EmptyState
            icon={CircleAlert}
            title="This backup cannot be opened"
            message={`${failure.message} If you have its original file, import that again.`}
            actions={[{ label: 'Retry', onPress: retry }]}
          />
        ) : (
          <ProgressBar label="Opening the backup" value={null} />
        )}
      </DetailPage>
    );
  }
  const { kind, projectNumbers } = summary;
  const isSingleProject = kind === 'project' && projectNumbers.length === 1;
  const number = isSingleProject ? projectNumbers[0] : target.projectNumber;
  const project = number && backup.contents.projects[number];
  if (project) {
    const defaultTab = hasRecordedEvents(project) ? 'patterns' : 'pads';
    return (
      <ProjectPage
        key={target.soundQuery ?? number}
        source={{ summary, backup, number, project }}
        initialTab={target.soundQuery ? 'sounds' : defaultTab}
      />
    );
  }
  return (
    <SystemPage
      key={target.soundQuery}
      summary={summary}
      backup={backup}
      initialQuery={target.soundQuery ?? ''}
    />
  );
}

export function BackupDetail({ target }: Props): ReactElement | null {
  const summary = useAppSelector(state => selectBackup(state, target.id));
  return summary && <ListedBackupDetail target={target} summary={summary} />;
}
