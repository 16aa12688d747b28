import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { UnitPicture } from '../../components/UnitPicture';
import { useConnection } from '../../hooks/useConnection';
import type { UnitIdentity } from '../../services/DeviceLink';

interface Props {
  units: readonly UnitIdentity[];
}

export function UnitChooser({ units }: Props): ReactElement {
  const { chooseUnit, disconnect } = useConnection();
  return (
    <Section
      title="Choose a device"
      action={{ label: 'Cancel', onPress: disconnect }}
    >
      <RowGroup>
        {units.map(({ serial, model, product, firmware }) => (
          <Row
            key={serial}
            leading={<UnitPicture model={model ?? 'ep133'} width={44} />}
            title={product}
            detail={`${serial} · OS ${firmware}`}
            detailVariant="mono"
            onPress={() => chooseUnit(serial)}
          />
        ))}
      </RowGroup>
      <Text variant="small" tone="soft">
        Padloft works with one at a time, and keeps the edits for each apart.
        Not sure which is which? Unplug the other.
      </Text>
    </Section>
  );
}
