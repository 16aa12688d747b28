import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement } from 'react';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import type { BounceRecord } from '../../storage/BounceRecord';
import { count } from '../../text/quantities';
import { listPendingTakes } from '../../workflows/bounce/takes/saveTake';
import { describeBounce, TARGET_NAMES } from './bounceText';
import { TARGET_ICONS } from './targetIcons';
import { useBounceNavigation } from './useBounceNavigation';

function BounceRow({ record }: { record: BounceRecord }): ReactElement {
  const navigation = useBounceNavigation();
  const pendingCount = listPendingTakes(record.stems).length;
  const pendingText = `${TARGET_NAMES[record.target]} · ${count(pendingCount, 'pass', 'passes')} to record`;
  return (
    <Row
      icon={TARGET_ICONS[record.target]}
      title={record.name}
      detail={pendingCount > 0 ? pendingText : describeBounce(record)}
      detailTone={pendingCount > 0 ? 'warning' : 'soft'}
      onPress={() =>
        navigation.navigate('BounceResult', { bounceId: record.id })
      }
    />
  );
}

export function SavedBounces({
  bounces,
}: {
  bounces: readonly BounceRecord[];
}): ReactElement {
  if (bounces.length === 0) {
    return (
      <Card variant="dashed" padding="s">
        <EmptyState
          icon={AudioLines}
          title="No bounces yet"
          message="Bounce a scene or the song, and it stays here to play and share."
        />
      </Card>
    );
  }
  return (
    <RowGroup>
      {bounces.map(record => (
        <BounceRow key={record.id} record={record} />
      ))}
    </RowGroup>
  );
}
