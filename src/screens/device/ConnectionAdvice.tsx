import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useConnection } from '../../hooks/useConnection';
import { getConnectionAdvice } from './getConnectionAdvice';

/** How to connect, or to recover from the last failure. */
export function ConnectionAdvice(): ReactElement | null {
  const { status } = useConnection();
  const failure = status.state === 'error' ? status.failure : null;
  const advice =
    status.state === 'choosing' ? [] : getConnectionAdvice(failure);
  if (advice.length === 0) {
    return null;
  }
  return (
    <Section title={failure ? 'What to check' : 'How to connect'}>
      <RowGroup>
        {advice.map(item => (
          <Row key={item.title} iconTone="soft" {...item} />
        ))}
      </RowGroup>
    </Section>
  );
}
