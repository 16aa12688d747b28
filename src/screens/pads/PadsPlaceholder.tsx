import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { SPACE } from '../../theme';
import { ProjectPlaceholder } from '../projects/ProjectPlaceholder';

/** Covers the disabled pads while no project is loaded. */
export function PadsPlaceholder(): ReactElement {
  return (
    <ScrollView
      style={StyleSheet.absoluteFill}
      contentContainerStyle={styles.content}
    >
      <Card padding="none" style={styles.card}>
        <ProjectPlaceholder purpose="Hear, mute, trim and arrange all 48 pads here." />
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.m,
  },
  card: { width: '100%', maxWidth: 420 },
});
