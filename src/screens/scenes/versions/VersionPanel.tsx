import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { Card } from '../../../components/Card';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useConnection } from '../../../hooks/useConnection';
import { useVersionComparison } from '../../../hooks/useEarlierVersions';
import { useJob } from '../../../hooks/useJobs';
import { useAppDispatch } from '../../../hooks/useStore';
import type { UnitInfo } from '../../../services/DeviceLink';
import {
  RESTORE_VERSION_JOB,
  restoreVersion,
} from '../../../state/projects/earlierVersions';
import type { EarlierVersion } from '../../../storage/EarlierVersionStore';
import { SPACE } from '../../../theme';
import { formatVersionTime } from './describeVersion';
import { VersionDetail } from './VersionDetail';

interface Props {
  version: EarlierVersion;
  /** A sheet on a phone, and a card beside the list elsewhere. */
  isSheet: boolean;
  onClose: () => void;
}

function describeRestore(
  { home }: EarlierVersion,
  unit: UnitInfo | null,
): string {
  if (!unit) {
    return 'Connect a device to bring this version back.';
  }
  if (unit.serial !== home.serial) {
    return `This belongs to another unit. Connect the one with serial number ${home.serial}.`;
  }
  return `Replaces Project ${home.number} on the unit and stops playback. What is there now joins this list first, so you can undo it. Sounds are not changed.`;
}

export function VersionPanel({
  version,
  isSheet,
  onClose,
}: Props): ReactElement {
  const dispatch = useAppDispatch();
  const { unit } = useConnection();
  const isRestoring = useJob(RESTORE_VERSION_JOB) !== null;
  const comparison = useVersionComparison(version);
  const title = `Project ${version.home.number} as it was`;
  const subtitle = formatVersionTime(version);

  const footer = !comparison.failure && (
    <>
      <Text variant="small" tone="soft">
        {describeRestore(version, unit)}
      </Text>
      <ButtonRow>
        <Button
          label="Bring back"
          variant="primary"
          icon={History}
          busy={isRestoring}
          disabled={unit?.serial !== version.home.serial}
          onPress={() => {
            onClose();
            dispatch(restoreVersion(version));
          }}
        />
      </ButtonRow>
    </>
  );

  if (isSheet) {
    return (
      <Sheet
        visible
        onClose={onClose}
        title={title}
        subtitle={subtitle}
        footer={footer}
      >
        <VersionDetail {...comparison} />
      </Sheet>
    );
  }
  return (
    <ScrollView style={styles.panel}>
      <Card style={styles.card}>
        <View>
          <Text variant="heading" role="heading" aria-level={2}>
            {title}
          </Text>
          <Text variant="small" tone="soft">
            {subtitle}
          </Text>
        </View>
        <VersionDetail {...comparison} />
        {footer}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  card: { gap: SPACE.m, marginBottom: SPACE.m },
});
