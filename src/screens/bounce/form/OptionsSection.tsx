import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Option } from '../../../components/Option';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Segmented } from '../../../components/Segmented';
import { Switch } from '../../../components/Switch';
import type { BitDepth } from '../../../formats/pcm/stereoPcm';
import { count } from '../../../text/quantities';
import { getEffectName } from '../../../music/effects';
import type { BounceFormState } from './useBounceForm';

interface Props {
  form: BounceFormState;
  /** The project's staged edits, whether or not the request includes them. */
  stagedEditCount: number;
}

const BIT_DEPTHS: Option<BitDepth>[] = [
  { value: 24, label: '24-bit' },
  { value: 16, label: '16-bit' },
];

export function OptionsSection({
  form: { request, select },
  stagedEditCount,
}: Props): ReactElement {
  const { options, score } = request;
  const effectName = getEffectName(score.project);
  return (
    <Section title="Options">
      <RowGroup>
        {stagedEditCount > 0 && (
          <Switch
            label={`Include ${count(stagedEditCount, 'staged edit')}`}
            detail={
              options.isRealTime
                ? 'The unit plays them only after Commit'
                : 'Nothing is written to the unit'
            }
            value={request.stagedEditCount > 0}
            disabled={options.isRealTime}
            onChange={includesStagedEdits => select({ includesStagedEdits })}
          />
        )}
        <Switch
          label="Keep tails"
          detail={
            options.ending === 'tails'
              ? 'Sounds ring out after the last bar'
              : 'Cut to an exact loop'
          }
          value={options.ending === 'tails'}
          onChange={keepsTails =>
            select({ ending: keepsTails ? 'tails' : 'cut' })
          }
        />
        {effectName !== null && !options.isRealTime && (
          <Switch
            label={
              options.target === 'stereo'
                ? `${effectName} in the mix`
                : `${effectName} as an extra file`
            }
            detail="A likeness of the unit’s effect"
            value={options.includesEffect}
            onChange={includesEffect => select({ includesEffect })}
          />
        )}
        <Row
          title="WAV"
          detail="48 kHz stereo"
          trailing={
            <Segmented
              role="radio"
              label="Bit depth"
              options={BIT_DEPTHS}
              value={options.bitDepth}
              onChange={bitDepth => select({ bitDepth })}
              style={styles.bitDepth}
            />
          }
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  bitDepth: { width: 170 },
});
