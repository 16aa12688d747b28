import Archive from 'lucide-react-native/icons/archive';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useWorkflows } from '../../hooks/useWorkflows';
import type { BackupId } from '../../storage/BackupStore';
import { toFailure, type Failure } from '../../types/errors';
import type { ProjectNumber } from '../../types/ids';
import {
  loadBackup,
  type LoadedBackup,
} from '../../workflows/backups/loadBackup';
import { BounceLayout } from './BounceLayout';
import { getBackupSource } from './BounceSource';
import { BounceForm } from './form/BounceForm';
import type { BounceParams } from './routes';

interface Props {
  backupId: BackupId;
  projectNumber: ProjectNumber;
  params: BounceParams;
}

export function BackupBounce({
  backupId,
  projectNumber,
  params,
}: Props): ReactElement {
  const context = useWorkflows();
  const [backup, setBackup] = useState<LoadedBackup | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);
  useEffect(() => {
    loadBackup(context, backupId).then(setBackup, error =>
      setFailure(toFailure(error)),
    );
  }, [context, backupId]);
  const source = useMemo(
    () => backup && getBackupSource(backup, projectNumber),
    [backup, projectNumber],
  );
  if (!backup || !source) {
    return (
      <BounceLayout>
        {failure ? (
          <Notice
            tone="bad"
            title="The backup could not be opened"
            message={failure.message}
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
            detail={`From “${backup.record.name}”`}
          />
        </RowGroup>
      }
    />
  );
}
