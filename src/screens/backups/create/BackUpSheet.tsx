import { useState, type ReactElement } from 'react';
import { ConnectPrompt } from '../../../components/ConnectPrompt';
import { RestartNotice } from '../../../components/RestartNotice';
import { Segmented } from '../../../components/Segmented';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { useBackupEstimate } from '../../../hooks/useBackupEstimate';
import { useConnection } from '../../../hooks/useConnection';
import { useJob } from '../../../hooks/useJobs';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { MAX_BACKUP_NAME_LENGTH } from '../../../music/limits';
import type { UnitInfo } from '../../../services/DeviceLink';
import {
  BACKUP_JOB,
  backUpUnit,
  getDefaultBackupName,
  selectInterruptedBackup,
} from '../../../state/backups/backUp';
import { formatEstimate } from '../../../text/estimates';
import type { BackupScope } from '../../../workflows/backups/readInventory';
import { UnitProjectPicker } from '../../projects/UnitProjectPicker';
import { BackUpFooter } from './BackUpFooter';
import { IncompleteBackupNotice } from './IncompleteBackupNotice';
import { KeepFolderRow } from './KeepFolderRow';
import { UnknownModelSheet } from './UnknownModelSheet';

const KIND_OPTIONS = [
  { value: 'system', label: 'Everything' },
  { value: 'project', label: 'One project' },
] as const;

interface FormProps {
  unit: UnitInfo;
  onClose: () => void;
}

function BackUpForm({ unit, onClose }: FormProps): ReactElement {
  const dispatch = useAppDispatch();
  const job = useJob(BACKUP_JOB);
  const interrupted = useAppSelector(state =>
    selectInterruptedBackup(state, unit.serial),
  );
  const [kind, setKind] = useState<BackupScope['kind']>('system');
  const [number, setNumber] = useState(unit.openProject);
  const [name, setName] = useState('');
  const scope: BackupScope = kind === 'system' ? { kind } : { kind, number };
  const defaultName = getDefaultBackupName(unit.product, scope);
  const estimate = formatEstimate(useBackupEstimate(scope));

  const handleConfirm = (): void => {
    dispatch(backUpUnit({ scope, name: name.trim() || defaultName }));
    onClose();
  };

  return (
    <Sheet
      visible
      title="Back up"
      subtitle={`From your ${unit.product}`}
      dismissible={name === ''}
      onClose={onClose}
      footer={
        <BackUpFooter
          label={
            kind === 'system'
              ? 'Back up everything'
              : `Back up Project ${number}`
          }
          onConfirm={handleConfirm}
        />
      }
    >
      <RestartNotice />
      {interrupted && !job && (
        <IncompleteBackupNotice backupId={interrupted.id} onResume={onClose} />
      )}
      <Segmented
        label="What to back up"
        role="radio"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
      />
      {kind === 'project' && (
        <UnitProjectPicker
          serial={unit.serial}
          value={number}
          onChange={setNumber}
        />
      )}
      <TextField
        label="Name"
        placeholder={defaultName}
        maxLength={MAX_BACKUP_NAME_LENGTH}
        value={name}
        onChange={setName}
      />
      <KeepFolderRow />
      <Text variant="small" tone="soft">
        {`About ${estimate}. Only sounds that Padloft does not have yet are copied. Playback on the sampler stops, so that your latest take is included.`}
      </Text>
    </Sheet>
  );
}

interface Props {
  visible: boolean;
  onClose: () => void;
}

/** Starts a backup of the connected unit or of one of its projects. */
export function BackUpSheet({ visible, onClose }: Props): ReactElement | null {
  const { status } = useConnection();
  if (!visible) {
    return null;
  }
  if (status.state !== 'connected') {
    return (
      <Sheet visible title="Back up" onClose={onClose}>
        <ConnectPrompt message="Plug in the sampler that you want to back up." />
      </Sheet>
    );
  }
  const { unit } = status;
  return unit.model ? (
    <BackUpForm unit={unit} onClose={onClose} />
  ) : (
    <UnknownModelSheet product={unit.product} onClose={onClose} />
  );
}
