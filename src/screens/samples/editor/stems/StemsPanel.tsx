import Cpu from 'lucide-react-native/icons/cpu';
import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { Button } from '../../../../components/Button';
import { ButtonRow } from '../../../../components/ButtonRow';
import { EmptyState } from '../../../../components/EmptyState';
import { Notice } from '../../../../components/Notice';
import { Row } from '../../../../components/Row';
import { RowGroup } from '../../../../components/RowGroup';
import { Section } from '../../../../components/Section';
import { Text } from '../../../../components/Text';
import type { StemName } from '../../../../music/processing/analysis';
import { listed } from '../../../../text/quantities';
import { StemRow } from './StemRow';
import type { StemControls } from './useStems';

interface Props {
  stems: StemControls;
  /** The stems that are being edited in place of the full mix. */
  keptNames: readonly StemName[];
}

export function StemsPanel({ stems, keptNames }: Props): ReactElement {
  const { extraction, selectedStems, isBusy } = stems;
  const isPartial =
    selectedStems.length > 0 &&
    selectedStems.length !== extraction?.stems.length;
  return (
    <>
      {keptNames.length > 0 && (
        <Notice
          message={`You are editing only the ${listed(keptNames)}.`}
          actions={[
            { label: 'Back to the full mix', onPress: stems.restoreFullMix },
          ]}
        />
      )}
      {extraction ? (
        <Section title={`Stems · ${extraction.modelName ?? 'an estimate'}`}>
          <RowGroup>
            {extraction.stems.map(stem => (
              <StemRow
                key={stem.name}
                stem={stem}
                isSelected={selectedStems.includes(stem)}
                onToggle={() => stems.toggleStem(stem.name)}
              />
            ))}
          </RowGroup>
          <Text variant="small" tone="soft">
            Together they make the whole sound. Untick what you do not want, and
            keep the rest as one sound.
          </Text>
          <ButtonRow>
            <Button
              label="Keep only these"
              disabled={!isPartial}
              busy={isBusy}
              onPress={stems.keepSelected}
            />
          </ButtonRow>
        </Section>
      ) : (
        <EmptyState
          icon={Layers}
          title="Split it into five stems"
          message="Drums, bass, vocals, guitar and other. This is an estimate, made on this device, so expect some bleed. Crop first to make it quicker."
        />
      )}
      {stems.extractWithModel && (
        <RowGroup>
          <Row
            icon={Cpu}
            title="Use your own model"
            detail="Choose an htdemucs_6s ONNX file. It runs on this computer, and is slower."
            disabled={isBusy}
            onPress={stems.extractWithModel}
          />
        </RowGroup>
      )}
    </>
  );
}
