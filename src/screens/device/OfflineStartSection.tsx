import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useFirstRunActions } from '../navigation/useFirstRunActions';

/** What can be done while no unit is connected. */
export function OfflineStartSection(): ReactElement {
  const { importBackup, newProject } = useFirstRunActions();
  const rows = [
    { ...newProject, detail: 'Make a beat now, and commit it later' },
    { ...importBackup, detail: 'Listen to it, edit it and reuse its sounds' },
  ];
  return (
    <Section title="No sampler at hand?">
      <RowGroup>
        {rows.map(({ label, icon, detail, onPress }) => (
          <Row
            key={label}
            title={label}
            icon={icon}
            detail={detail}
            onPress={onPress}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
