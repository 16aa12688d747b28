import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useProjectRecord } from '../../hooks/useProject';
import { formatProjectTitle } from '../../text/projectTitle';
import { useFirstRunActions } from '../navigation/useFirstRunActions';

/** What can be done while no unit is connected. */
export function OfflineStartSection(): ReactElement {
  const navigation = useNavigation();
  const record = useProjectRecord();
  const { importBackup, newProject } = useFirstRunActions();
  const rows = [
    { ...newProject, detail: 'Make a beat now, and commit it later' },
    { ...importBackup, detail: 'Hear it, edit it and reuse its sounds' },
  ];
  if (record) {
    rows.unshift({
      label: 'Keep making music',
      icon: LayoutGrid,
      detail: formatProjectTitle(record.home, record.name),
      onPress: () => navigation.navigate('Tabs', { screen: 'ScenesTab' }),
    });
  }
  return (
    <Section title="Without a sampler">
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
