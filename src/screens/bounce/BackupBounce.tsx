import Archive from 'lucide-react-native/icons/archive';
import { useMemo, type ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useBackup } from '../../hooks/useBackup';
import { useAppSelector } from '../../hooks/useStore';
import { addDefaultSong } from '../../music/addDefaultSong';
import { selectBackup } from '../../state/backups/slice';
import type { BackupId, BackupSummary } from '../../storage/BackupStore';
import type { ProjectNumber } from '../../types/ids';
import type { BounceParams } from '../navigation/routes';
import { getBackupSource } from './BounceSource';
import { BounceForm } from './form/BounceForm';
import { BounceLayout } from './form/BounceLayout';

interface Props {
  projectNumber: ProjectNumber;
  params: BounceParams;
}

function BackupForm({
  summary,
  projectNumber,
  params,
}: Props & { summary: BackupSummary }): ReactElement {
  const { backup, failure, retry } = useBackup(summary);
  const source = useMemo(() => {
    const project = backup?.contents.projects[projectNumber];
    return backup && project
      ? getBackupSource(backup, projectNumber, addDefaultSong(project))
      : null;
  }, [backup, projectNumber]);
  if (!source) {
    return (
      <BounceLayout>
        {failure ? (
          <Notice
            tone="bad"
            title="The backup could not be opened"
            message={failure.message}
            actions={[{ label: 'Retry', onPress: retry }]}
          />
        ) : (
          <ProgressBar label="Opening the backup" value={null} />
        )}
      </BounceLayout>
    );
  }
  return (
    <BounceForm
      source={source}
      params={params}
      sourceRow={
        <RowGroup>
          <Row
            icon={Archive}
            title={source.name}
            detail={`From “${summary.name}”`}
          />
        </RowGroup>
      }
    />
  );
}

export function BackupBounce({
  backupId,
  ...props
}: Props & { backupId: BackupId }): ReactElement {
  const summary = useAppSelector(state => selectBackup(state, backupId));
  if (!summary) {
    return (
      <BounceLayout>
        <Notice
          tone="warning"
          message="This backup has been deleted. Its saved bounces are kept."
        />
      </BounceLayout>
    );
  }
  return <BackupForm summary={summary} {...props} />;
}
