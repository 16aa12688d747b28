import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Dropdown } from '../../components/Dropdown';
import type { Option } from '../../components/Option';
import { Segmented } from '../../components/Segmented';
import { spokenName } from '../../components/spokenName';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { findFamilyByPitch } from '../../music/midi/drumFamilies';
import type { MappedTrack } from '../../music/midi/planMidiImport';
import {
  countNotesByPitch,
  suggestDrumMapping,
  suggestMelodyMapping,
  type TrackMapping,
} from '../../music/midi/trackMapping';
import { PAD_NUMBERS, padName } from '../../music/pads';
import { pitchName } from '../../music/scales';
import { SPACE } from '../../theme';
import type { PadNumber } from '../../types/ids';
import type { MidiImportForm } from './useMidiImport';

const KIND_OPTIONS = [
  { value: 'drums', label: 'Drums across pads' },
  { value: 'melody', label: 'Melody on one pad' },
] as const;
const SHORT_KIND_OPTIONS = [
  { value: 'drums', label: 'Drums' },
  { value: 'melody', label: 'Melody' },
] as const;
const MAX_TRANSPOSITION = 48;
const OMIT_OPTION: Option<PadNumber | undefined> = {
  value: undefined,
  label: 'Leave out',
};

interface Props extends MappedTrack {
  form: MidiImportForm;
}

/** Chooses which pads play one track. */
export function MappingEditor({ track, mapping, form }: Props): ReactElement {
  const { soundNames, request } = form;
  const { narrow } = useLayout();
  const changeMapping = (changed: TrackMapping): void =>
    form.changeMapping(track, changed);
  const pitches = useMemo(
    () => [...countNotesByPitch(track.notes).keys()].sort((a, b) => a - b),
    [track],
  );
  const padOptions = PAD_NUMBERS.map(pad => {
    const name = padName({ group: request.group, pad });
    const soundName = soundNames[pad - 1] ?? 'no sound';
    return {
      value: pad,
      label: `${name} ${soundName}`,
      name: spokenName(`Pad ${name}`, soundName),
    };
  });

  function changeKind(kind: TrackMapping['kind']): void {
    const suggest =
      kind === 'drums' ? suggestDrumMapping : suggestMelodyMapping;
    changeMapping(suggest(track, soundNames));
  }

  return (
    <View style={styles.editor}>
      <Segmented
        role="radio"
        label={`How to play ${track.name}`}
        options={narrow ? SHORT_KIND_OPTIONS : KIND_OPTIONS}
        value={mapping.kind}
        onChange={changeKind}
      />
      {mapping.kind === 'melody' ? (
        <View style={styles.row}>
          <Dropdown
            label={`Pad for ${track.name}`}
            options={padOptions}
            value={mapping.pad}
            onChange={pad => changeMapping({ ...mapping, pad })}
            style={styles.fill}
          />
          <Stepper
            label={`Transposition of ${track.name}`}
            value={mapping.transposition}
            min={-MAX_TRANSPOSITION}
            max={MAX_TRANSPOSITION}
            format={semitones => `${semitones > 0 ? '+' : ''}${semitones} st`}
            onChange={transposition =>
              changeMapping({ ...mapping, transposition })
            }
          />
        </View>
      ) : (
        <View>
          {pitches.map(pitch => {
            const drumName = findFamilyByPitch(pitch)?.name ?? 'Note';
            return (
              <View key={pitch} style={styles.row}>
                <Text variant="label" style={styles.fill}>
                  {drumName}{' '}
                  <Text variant="mono" tone="soft">
                    {pitchName(pitch)}
                  </Text>
                </Text>
                <Dropdown
                  label={`Pad for ${drumName} ${pitchName(pitch)}`}
                  options={[...padOptions, OMIT_OPTION]}
                  value={mapping.padsByPitch[pitch]}
                  onChange={pad =>
                    changeMapping({
                      ...mapping,
                      padsByPitch: { ...mapping.padsByPitch, [pitch]: pad },
                    })
                  }
                  style={styles.pad}
                />
              </View>
            );
          })}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACE.s, paddingHorizontal: SPACE.m, paddingBottom: SPACE.s },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  fill: { flex: 1 },
  pad: { width: '58%' },
});
