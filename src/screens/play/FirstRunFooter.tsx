import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { FooterBar } from '../../components/FooterBar';
import { Text } from '../../components/Text';
import { useLayout } from '../../hooks/useLayout';
import { SPACE } from '../../theme';
import { useFirstRunActions } from '../navigation/useFirstRunActions';

/** What can be done with no unit and nothing stored. */
export function FirstRunFooter(): ReactElement {
  const { connect, importBackup, newProject } = useFirstRunActions();
  const isPhone = useLayout().size === 'phone';
  return (
    <FooterBar style={!isPhone && styles.row}>
      <Text variant="small" tone="soft" style={!isPhone && styles.message}>
        These keys play chords and arpeggios on your sampler.
      </Text>
      <View style={styles.row}>
        {[connect, importBackup, newProject].map(action => (
          <Button
            key={action.label}
            {...action}
            // Without icons, the three fit one row of a phone.
            icon={isPhone ? undefined : action.icon}
            variant={action === connect ? 'primary' : 'secondary'}
            style={isPhone && styles.compactButton}
          />
        ))}
      </View>
    </FooterBar>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.s,
  },
  message: { flex: 1 },
  compactButton: { flexGrow: 1, paddingHorizontal: SPACE.s },
});
