import Scale from 'lucide-react-native/icons/scale';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';
import { version } from '../../../../package.json';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { ConnectionLogSheet } from './ConnectionLogSheet';
import { LicencesSheet } from './LicencesSheet';

export function AboutSection(): ReactElement {
  const [openSheet, setOpenSheet] = useState<'log' | 'licences' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <Section title="About">
        <RowGroup>
          <Row
            icon={ShieldCheck}
            iconTone="good"
            title="Padloft collects no data"
            detail="No account, no analytics and no server. Your music goes only where you send it."
          />
          <Row
            icon={ScrollText}
            title="Connection log"
            detail="Share it when you ask for help with a connection."
            onPress={() => setOpenSheet('log')}
          />
          <Row
            icon={Scale}
            title="Licences"
            onPress={() => setOpenSheet('licences')}
          />
        </RowGroup>
        <Text variant="small" tone="soft">
          Padloft {version} is an independent app. It is not made, endorsed or
          supported by the samplers’ maker.
        </Text>
      </Section>
      <ConnectionLogSheet visible={openSheet === 'log'} onClose={closeSheet} />
      <LicencesSheet visible={openSheet === 'licences'} onClose={closeSheet} />
    </>
  );
}
