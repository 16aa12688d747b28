import type { ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { PlayButton } from '../../../components/PlayButton';
import { useSubmission } from '../../../hooks/useSubmission';
import { useWorkflows } from '../../../hooks/useWorkflows';
import { listFields } from '../../../music/padEdits/padUpdates';
import { isSupertone, padAt, padName, withPad } from '../../../music/pads';
import type { Pad } from '../../../music/project';
import { AppError } from '../../../types/errors';
import type { PadId } from '../../../types/ids';
import type { WorkOptions } from '../../../types/work';
import { needsProjectWrite } from '../../../workflows/pads/liveFields';
import type { Playable } from '../../../workflows/playback/Playable';
import { findSoundReference } from '../../../workflows/sampleEditor/loadSource';
import { EditSoundButton } from '../../samples/editor/EditSoundButton';
import { formatPadLength, formatSoundName } from '../describePad';
import { EnvelopeFields, MidiFields, SoundFields } from '../fields/PadFields';
import { PlaybackFields } from '../fields/PlaybackFields';
import { MAX_AUTOMATIC_DOWNLOAD } from '../PadBank';
import type { PadEditor } from '../usePadEditor';
import { describeChanges } from './describeChanges';
import { FormFooter } from './FormFooter';
import { FieldColumns, FormPanel } from './FormPanel';
import { PadWaveform } from './PadWaveform';
import { SupertonePanel } from './SupertonePanel';

interface Props {
  editor: PadEditor;
  id: PadId;
  /** As in `FormPanel`. */
  onClose?: () => void;
}

export function PadDetail({ editor, id, onClose }: Props): ReactElement {
  const { projectSounds } = useWorkflows();
  const submission = useSubmission();
  const { bank } = editor;
  const changes = editor.getUnsavedChanges(id);
  const hasChanges = listFields(changes).length > 0;
  const values = { ...padAt(bank.project, id), ...changes };
  const info = bank.soundInfos[values.slot];
  const source = findSoundReference(bank.owner, values.slot);
  const playbackId = `${bank.id}/detail`;
  const handleChange = (fields: Partial<Pad>): void =>
    editor.setUnsavedChanges(id, { ...changes, ...fields });
  const fieldProps = {
    values,
    onChange: handleChange,
    disabled: submission.isBusy,
  };

  async function loadAudition(options: WorkOptions): Promise<Playable> {
    const slots = isSupertone(values) ? [] : [values.slot];
    const cached = await projectSounds.loadCached(bank.owner, slots);
    const sounds =
      cached.size > 0
        ? cached
        : await projectSounds.load(bank.owner, slots, options);
    if (sounds.size < slots.length) {
      throw new AppError(
        'audio',
        bank.blockedReason ?? 'This pad’s sound is missing.',
      );
    }
    return {
      kind: 'pad',
      project: withPad(bank.project, id, values),
      pad: id,
      sounds,
    };
  }

  function savePad(): Promise<void> {
    const updates = [{ pad: id, changes }];
    return editor.applyOperation({ kind: 'settings', updates }, () => {
      editor.setUnsavedChanges(id, {});
      onClose?.();
    });
  }

  return (
    <FormPanel
      title={`Pad ${padName(id)}`}
      subtitle={[formatSoundName(values, info), formatPadLength(values, info)]
        .filter(Boolean)
        .join(' · ')}
      onClose={onClose}
      footer={
        <FormFooter
          bank={bank}
          submission={submission}
          summary={describeChanges(changes)}
          writesProject={needsProjectWrite(changes)}
          confirmLabel="Save"
          canConfirm={hasChanges}
          onConfirm={savePad}
        >
          <PlayButton
            id={playbackId}
            name="audition"
            label="Audition"
            load={loadAudition}
          />
          <Button
            label="Revert"
            disabled={!hasChanges}
            onPress={() => editor.setUnsavedChanges(id, {})}
          />
        </FormFooter>
      }
    >
      {info && (
        <PadWaveform
          bank={bank}
          pad={values}
          info={info}
          tone={id.group}
          playbackId={playbackId}
          downloadsOnMount={
            onClose !== undefined && info.size <= MAX_AUTOMATIC_DOWNLOAD
          }
          onChange={handleChange}
        />
      )}
      {info && source && <EditSoundButton source={source} onOpen={onClose} />}
      {isSupertone(values) && bank.target?.model === 'ep40' && (
        <SupertonePanel pad={values} />
      )}
      <FieldColumns>
        <SoundFields {...fieldProps} />
        <PlaybackFields {...fieldProps} target={bank.target} />
        <EnvelopeFields {...fieldProps} />
        <MidiFields {...fieldProps} />
      </FieldColumns>
    </FormPanel>
  );
}
