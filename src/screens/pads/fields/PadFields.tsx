import type { ReactElement } from 'react';
import { FieldSlider } from '../../../components/FieldSlider';
import { FieldStepper } from '../../../components/FieldStepper';
import { Section } from '../../../components/Section';
import { MAX_ENVELOPE_VALUE } from '../../../music/envelopeTimes';
import { clamp, MAX_PITCH, MAX_SEMITONES } from '../../../music/limits';
import type { Pad } from '../../../music/project';
import {
  formatMidiChannel,
  formatMidiNote,
  formatPan,
  formatRelease,
  formatSigned,
} from './padFieldText';

/** The props of every group of pad fields. */
export interface PadFieldsProps {
  values: Pad;
  /** The fields in which several pads differ. They read "Mixed". */
  mixedFields?: readonly (keyof Pad)[];
  /** Receives only the fields that the user changed. */
  onChange: (changes: Partial<Pad>) => void;
  disabled?: boolean;
}

function joinPitch(semitones: number, cents: number): number {
  return clamp((semitones * 100 + cents) / 100, -MAX_SEMITONES, MAX_SEMITONES);
}

/** Volume, pitch and pan. */
export function SoundFields({
  values,
  mixedFields = [],
  onChange,
  disabled,
}: PadFieldsProps): ReactElement {
  const semitones = Math.round(values.pitch);
  const cents = Math.round((values.pitch - semitones) * 100);
  const isPitchMixed = mixedFields.includes('pitch');
  return (
    <Section title="Sound">
      <FieldSlider
        label="Volume"
        value={values.volume}
        min={0}
        max={200}
        isMixed={mixedFields.includes('volume')}
        disabled={disabled}
        onCommit={volume => onChange({ volume })}
      />
      <FieldSlider
        label="Pan"
        value={values.pan}
        min={-16}
        max={16}
        origin={0}
        format={formatPan}
        isMixed={mixedFields.includes('pan')}
        disabled={disabled}
        onCommit={pan => onChange({ pan })}
      />
      <FieldSlider
        label="Pitch"
        value={semitones}
        min={-MAX_SEMITONES}
        max={MAX_SEMITONES}
        origin={0}
        format={value => formatSigned(value, 'st')}
        isMixed={isPitchMixed}
        disabled={disabled}
        onCommit={value =>
          onChange({ pitch: joinPitch(value, isPitchMixed ? 0 : cents) })
        }
      />
      {!isPitchMixed && (
        <FieldSlider
          label="Fine tune"
          value={cents}
          min={-50}
          max={49}
          origin={0}
          format={value => formatSigned(value, 'ct')}
          disabled={disabled}
          onCommit={value => onChange({ pitch: joinPitch(semitones, value) })}
        />
      )}
    </Section>
  );
}

/** Attack and release. */
export function EnvelopeFields({
  values,
  mixedFields = [],
  onChange,
  disabled,
}: PadFieldsProps): ReactElement {
  const range = { min: 0, max: MAX_ENVELOPE_VALUE, disabled };
  return (
    <Section title="Envelope">
      <FieldSlider
        label="Attack"
        value={values.attack}
        {...range}
        isMixed={mixedFields.includes('attack')}
        onCommit={attack => onChange({ attack })}
      />
      <FieldSlider
        label="Release"
        value={values.release}
        {...range}
        format={formatRelease}
        isMixed={mixedFields.includes('release')}
        onCommit={release => onChange({ release })}
      />
    </Section>
  );
}

/** MIDI channel and, unless `hasNote` is false, MIDI note. */
export function MidiFields({
  values,
  mixedFields = [],
  onChange,
  disabled,
  hasNote = true,
}: PadFieldsProps & { hasNote?: boolean }): ReactElement {
  return (
    <Section title="MIDI">
      <FieldStepper
        label="MIDI channel"
        value={values.midiChannel}
        min={0}
        max={16}
        format={formatMidiChannel}
        isMixed={mixedFields.includes('midiChannel')}
        disabled={disabled}
        onChange={midiChannel => onChange({ midiChannel })}
      />
      {hasNote && (
        <FieldStepper
          label="MIDI note"
          value={values.root}
          min={0}
          max={MAX_PITCH}
          format={formatMidiNote}
          isMixed={mixedFields.includes('root')}
          disabled={disabled}
          onChange={root => onChange({ root })}
        />
      )}
    </Section>
  );
}
