import type { ReactElement } from 'react';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { ConnectPrompt } from '../../../../components/ConnectPrompt';
import { JobProgress } from '../../../../components/JobProgress';
import { Notice } from '../../../../components/Notice';
import { RestartNotice } from '../../../../components/RestartNotice';
import { RowGroup } from '../../../../components/RowGroup';
import { Segmented } from '../../../../components/Segmented';
import { Sheet } from '../../../../components/Sheet';
import { Switch } from '../../../../components/Switch';
import { Text } from '../../../../components/Text';
import { TextField } from '../../../../components/TextField';
import { UnfinishedRestoreNotice } from '../../../../components/UnfinishedRestoreNotice';
import { useConnection } from '../../../../hooks/useConnection';
import { useJobs } from '../../../../hooks/useJobs';
import { MAX_SOUND_NAME } from '../../../../music/limits';
import { getPcmSize } from '../../../../music/processing/operations';
import { sanitizeSoundName } from '../../../../music/soundLimits';
import type { SaveResult } from '../../../../state/sampleEditor/SaveRequest';
import { count, formatSize, listed } from '../../../../text/quantities';
import { DestinationOptions } from './DestinationOptions';
import { getDestinationText } from './destinationText';
import {
  hasZones,
  listSubjectFormats,
  needsUnit,
  type SaveSubject,
} from './saveForm';
import { SaveFailureNotice } from './SaveFailureNotice';
import { useSaveForm } from './useSaveForm';

interface Props {
  subject: SaveSubject;
  onSaved: (result: SaveResult) => void;
  onClose: () => void;
}

function describeSubject(subject: SaveSubject): string {
  const totalSize = listSubjectFormats(subject).reduce(
    (total, format) => total + getPcmSize(format),
    0,
  );
  const quantity = subject.slices
    ? count(subject.slices.length, 'slice')
    : count(subject.sounds.length, 'sound');
  return `${quantity} · ${formatSize(totalSize)}`;
}

function RunningJobs(): ReactElement[] {
  return useJobs().map(job => <JobProgress key={job.id} job={job} />);
}

/** Mount it only while it is open. A save continues if the sheet is closed. */
export function SaveSheet({ subject, onSaved, onClose }: Props): ReactElement {
  const { status } = useConnection();
  const {
    form,
    destinations,
    destination,
    problem,
    isBusy,
    failure,
    changeForm,
    save,
  } = useSaveForm(subject, onSaved);
  const isUnitMissing = needsUnit(form.kind) && status.state !== 'connected';
  const needsRestart =
    needsUnit(form.kind) &&
    status.state === 'connected' &&
    status.restart !== null;
  const canFallBackToFile = failure?.code === 'refused' && hasZones(subject);

  const fields = (
    <>
      {failure && (
        <SaveFailureNotice
          failure={failure}
          onSaveFile={
            canFallBackToFile ? () => save({ kind: 'files' }) : undefined
          }
        />
      )}
      {needsUnit(form.kind) && !failure && (
        <UnfinishedRestoreNotice onRun={onClose} />
      )}
      {needsRestart && <RestartNotice />}
      {subject.sounds.length === 1 ? (
        <TextField
          label="Name"
          value={form.name}
          limit={MAX_SOUND_NAME}
          autoCapitalize="none"
          autoCorrect={false}
          onChange={name => changeForm({ name: sanitizeSoundName(name) })}
        />
      ) : (
        <Text tone="soft">
          {listed(subject.sounds.map(sound => `“${sound.name}”`))}
        </Text>
      )}
      <Segmented
        label="Save to"
        role="radio"
        options={destinations.map(option => ({
          value: option.kind,
          label: getDestinationText(option).option,
        }))}
        value={form.kind}
        onChange={kind => changeForm({ kind })}
      />
      {problem && <Notice tone="bad" message={problem} />}
      {isUnitMissing ? (
        <ConnectPrompt message="Or keep it in a kit, and load that later." />
      ) : (
        <DestinationOptions
          destination={destination}
          soundCount={subject.sounds.length}
          form={form}
          onChange={changeForm}
        />
      )}
      {subject.slices && (
        <RowGroup>
          <Switch
            label="Slices cut each other off"
            value={form.inMuteGroup}
            onChange={inMuteGroup => changeForm({ inMuteGroup })}
          />
        </RowGroup>
      )}
    </>
  );

  return (
    <Sheet
      visible
      title={subject.title}
      subtitle={describeSubject(subject)}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={isBusy ? 'Hide' : 'Cancel'} onPress={onClose} />
          <Button
            label={failure ? 'Retry' : getDestinationText(destination).button}
            variant="primary"
            busy={isBusy}
            disabled={
              !isBusy && (problem !== null || isUnitMissing || needsRestart)
            }
            onPress={() => save(destination)}
          />
        </ButtonRow>
      }
    >
      {isBusy ? <RunningJobs /> : fields}
    </Sheet>
  );
}
