import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Section } from '../../components/Section';
import { numbersUpTo, PROJECT_COUNT } from '../../music/limits';
import type { UnitInfo } from '../../services/DeviceLink';
import { SPACE } from '../../theme';
import { useFirstRunActions } from '../navigation/useFirstRunActions';
import { ProjectCard } from './ProjectCard';

interface Props {
  unit: UnitInfo;
}

export function ProjectGrid({ unit }: Props): ReactElement {
  const { newProject } = useFirstRunActions();
  return (
    <Section title="Projects on the unit" action={newProject}>
      <View style={styles.grid}>
        {numbersUpTo(PROJECT_COUNT).map(number => (
          <View key={number} style={styles.cell}>
            <ProjectCard
              home={{ serial: unit.serial, number }}
              isOpenOnUnit={number === unit.openProject}
            />
          </View>
        ))}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  cell: { width: '33.33%', padding: SPACE.xs },
});
