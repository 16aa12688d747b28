import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useConnection } from '../../hooks/useConnection';
import { getConnectionAdvice } from './connectionText';

/** How to connect, or to recover from the last failure, and what works without a unit. */
export function ConnectionAdvice(): ReactElement {
  const navigation = useNavigation();
  const { status } = useConnection();
  const failure = status.state === 'error' ? status.failure : null;
  const advice =
    status.state === 'choosing' ? [] : getConnectionAdvice(failure);
  return (
    <>
      {advice.length > 0 && (
        <Section title={failure ? 'What to check' : 'How to connect'}>
          <RowGroup>
            {advice.map(item => (
              <Row key={item.title} iconTone="soft" {...item} />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title="Without a sampler">
        <RowGroup>
          <Row
            icon={LayoutGrid}
            title="Keep making music"
            detail="Edit now, and commit later"
            onPress={() => navigation.navigate('Tabs', { screen: 'ScenesTab' })}
          />
          <Row
            icon={Archive}
            title="Look inside a backup"
            detail="Hear its projects and sounds"
            onPress={() =>
              navigation.navigate('Tabs', { screen: 'BackupsTab' })
            }
          />
        </RowGroup>
      </Section>
    </>
  );
}
