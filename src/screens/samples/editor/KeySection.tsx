import type { ReactElement } from 'react';
import { Dropdown } from '../../../components/Dropdown';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Stepper } from '../../../components/Stepper';
import { MAX_PITCH } from '../../../music/limits';
import {
  formatDetectedPitch,
  formatSoundKey,
  getReliableKey,
  type SoundKey,
} from '../../../music/sampleEdit/soundKey';
import { KEY_NAMES, pitchName } from '../../../music/scales';
import type { SampleEditor } from './useSampleEditor';

interface Props {
  editor: SampleEditor;
}

const ALL_KEYS = KEY_NAMES.flatMap((_, key): SoundKey[] => [
  { key, mode: 'major', confidence: null },
  { key, mode: 'minor', confidence: null },
]);
const KEY_OPTIONS = ALL_KEYS.map((key, value) => ({
  value,
  label: formatSoundKey(key),
}));

function describeDetection({ detectedKey }: SampleEditor): string {
  if (!detectedKey.current) {
    return detectedKey.failure?.message ?? 'Listening…';
  }
  const { pitch } = detectedKey.current;
  if (pitch) {
    return `Heard the note ${formatDetectedPitch(pitch)}`;
  }
  const key = getReliableKey(detectedKey.current);
  return key ? `Heard ${formatSoundKey(key)}` : 'No clear key';
}

export function KeySection({ editor }: Props): ReactElement {
  const { edit, key: shownKey, applyChanges } = editor;
  const isCorrected = edit.key !== null || edit.rootNote !== null;
  return (
    <Section
      title="Key"
      action={
        isCorrected
          ? {
              label: 'Reset',
              onPress: () => applyChanges({ key: null, rootNote: null }),
            }
          : undefined
      }
    >
      <RowGroup>
        <Row
          title="Key"
          detail={describeDetection(editor)}
          actions={
            <Dropdown
              label="Set key"
              options={KEY_OPTIONS}
              value={ALL_KEYS.findIndex(
                ({ key, mode }) =>
                  key === shownKey?.key && mode === shownKey.mode,
              )}
              onChange={index => applyChanges({ key: ALL_KEYS[index] })}
            />
          }
        />
        <Row
          title="Root note"
          actions={
            <Stepper
              label="Root note"
              value={editor.rootNote}
              min={0}
              max={MAX_PITCH}
              format={pitchName}
              onChange={rootNote => applyChanges({ rootNote })}
            />
          }
        />
      </RowGroup>
    </Section>
  );
}
