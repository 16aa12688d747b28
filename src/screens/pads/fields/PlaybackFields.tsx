import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldStepper } from '../../../components/FieldStepper';
import type { Option } from '../../../components/Option';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { Text } from '../../../components/Text';
import { padFeaturesMissingFrom } from '../../../formats/project/features';
import {
  PLAY_MODES,
  TIME_MODES,
} from '../../../formats/project/members/padLayout';
import { MAX_TEMPO, MIN_TEMPO } from '../../../music/limits';
import type { Target } from '../../../music/models';
import { BLANK_PAD } from '../../../music/pads';
import type { Pad } from '../../../music/project';
import { formatTempo } from '../../../text/quantities';
import { SPACE } from '../../../theme';
import type { PadFieldsProps } from './PadFields';
import {
  formatStretchBars,
  PLAY_MODE_LABELS,
  TIME_MODE_LABELS,
} from './padFieldText';

interface Props extends PadFieldsProps {
  /** Hides the modes that this model and firmware lack. Null offers only those that every unit has. */
  target: Target | null;
}

interface ModeFieldProps<Mode> {
  label: string;
  options: readonly Option<Mode>[];
  /** Null if several pads differ. */
  value: Mode | null;
  disabled?: boolean;
  onChange: (mode: Mode) => void;
}

const OLDEST_TARGET: Target = { model: 'ep133', firmware: '1.0.0' };
const MUTE_GROUP_OPTIONS = [
  { value: false, label: 'Plays freely' },
  { value: true, label: 'Cuts the others' },
];

function ModeField<Mode>({
  label,
  value,
  onChange,
  ...segmented
}: ModeFieldProps<Mode>): ReactElement {
  return (
    <>
      <View style={styles.labelRow}>
        <Text tone="soft">{label}</Text>
        {value === null && <Text variant="mono">Mixed</Text>}
      </View>
      <Segmented<Mode | null>
        role="radio"
        label={label}
        value={value}
        onChange={mode => mode !== null && onChange(mode)}
        {...segmented}
      />
    </>
  );
}

/** Play mode, time-stretch and mute group. */
export function PlaybackFields({
  values,
  mixedFields = [],
  onChange,
  disabled,
  target,
}: Props): ReactElement {
  const missingFeatures = padFeaturesMissingFrom(target ?? OLDEST_TARGET);
  const isSupported = (settings: Partial<Pad>): boolean =>
    !missingFeatures.some(feature =>
      feature.isUsedBy({ ...BLANK_PAD, ...settings }),
    );
  const playModes = PLAY_MODES.filter(playMode => isSupported({ playMode }));
  const timeModes = TIME_MODES.filter(timeMode => isSupported({ timeMode }));
  const sharedTimeMode = mixedFields.includes('timeMode')
    ? null
    : values.timeMode;

  return (
    <Section title="Playback">
      <ModeField
        label="Play mode"
        options={playModes.map(value => ({
          value,
          label: PLAY_MODE_LABELS[value],
        }))}
        value={mixedFields.includes('playMode') ? null : values.playMode}
        disabled={disabled}
        onChange={playMode => onChange({ playMode })}
      />
      <ModeField
        label="Time-stretch"
        options={timeModes.map(value => ({
          value,
          label: TIME_MODE_LABELS[value],
        }))}
        value={sharedTimeMode}
        disabled={disabled}
        onChange={timeMode => onChange({ timeMode })}
      />
      {sharedTimeMode === 'tempo' && (
        <FieldStepper
          label="Sound’s tempo"
          value={values.tempo}
          min={MIN_TEMPO}
          max={MAX_TEMPO}
          format={tempo => `${formatTempo(tempo)} BPM`}
          isMixed={mixedFields.includes('tempo')}
          disabled={disabled}
          onChange={tempo => onChange({ tempo })}
        />
      )}
      {sharedTimeMode === 'bars' && (
        <FieldStepper
          label="Stretch to"
          value={Math.log2(values.stretchBars)}
          min={-2}
          max={4}
          format={exponent => formatStretchBars(2 ** exponent)}
          isMixed={mixedFields.includes('stretchBars')}
          disabled={disabled}
          onChange={exponent => onChange({ stretchBars: 2 ** exponent })}
        />
      )}
      <ModeField
        label="Mute group"
        options={MUTE_GROUP_OPTIONS}
        value={mixedFields.includes('inMuteGroup') ? null : values.inMuteGroup}
        disabled={disabled}
        onChange={inMuteGroup => onChange({ inMuteGroup })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    // Nearer to its own control than to the previous one.
    marginTop: SPACE.xs,
    marginBottom: -SPACE.xs,
  },
});
