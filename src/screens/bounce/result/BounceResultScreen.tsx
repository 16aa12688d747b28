import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { EmptyState } from '../../../components/EmptyState';
import { FooterBar } from '../../../components/FooterBar';
import { MutedPadsNotice } from '../../../components/MutedPadsNotice';
import { SHARE_JOB, TAKE_JOB } from '../../../state/bounce/thunks';
import type { BounceRecord, Stem } from '../../../storage/BounceRecord';
import { listPendingTakes } from '../../../workflows/bounce/takes/saveTake';
import type { BounceRoutes } from '../../navigation/routes';
import { Screen } from '../../navigation/Screen';
import { TARGET_NAMES } from '../bounceText';
import { RecorderSheet } from '../recorder/RecorderSheet';
import { useBounces } from '../useBounces';
import { BounceMenu } from './BounceMenu';
import { BounceSummary } from './BounceSummary';
import { PendingTakesNotice } from './PendingTakesNotice';
import { ShareSheet } from './ShareSheet';
import { StemList } from './StemList';

interface Props {
  record: BounceRecord;
  opensRecorder: boolean;
}

function BounceResult({ record, opensRecorder }: Props): ReactElement {
  const [sharedStems, setSharedStems] = useState<readonly Stem[] | null>(null);
  const [recorderStem, setRecorderStem] = useState<Stem | undefined>(
    opensRecorder ? listPendingTakes(record.stems)[0] : undefined,
  );
  const inlineJobKinds = [
    ...(sharedStems ? [SHARE_JOB] : []),
    ...(recorderStem ? [TAKE_JOB] : []),
  ];
  return (
    <Screen
      title={TARGET_NAMES[record.target]}
      subtitle={record.name}
      actions={<BounceMenu record={record} />}
      inlineJobKinds={inlineJobKinds}
      footer={
        <FooterBar>
          <ButtonRow>
            <Button
              variant="primary"
              icon={Share}
              label={record.stems.length > 1 ? 'Share all' : 'Share'}
              disabled={record.stems.every(stem => !stem.file)}
              onPress={() => setSharedStems(record.stems)}
            />
          </ButtonRow>
        </FooterBar>
      }
    >
      <MutedPadsNotice />
      <PendingTakesNotice record={record} onRecord={setRecorderStem} />
      <BounceSummary record={record} />
      <StemList
        record={record}
        onShare={stem => setSharedStems([stem])}
        onRecord={setRecorderStem}
      />
      {sharedStems && (
        <ShareSheet
          record={record}
          stems={sharedStems}
          onClose={() => setSharedStems(null)}
        />
      )}
      {recorderStem && (
        <RecorderSheet
          record={record}
          initialStem={recorderStem}
          onClose={() => setRecorderStem(undefined)}
        />
      )}
    </Screen>
  );
}

export function BounceResultScreen({
  route: { params },
}: NativeStackScreenProps<BounceRoutes, 'BounceResult'>): ReactElement {
  const bounces = useBounces();
  const record = bounces?.find(({ id }) => id === params.bounceId);
  if (record) {
    return (
      <BounceResult
        key={record.id}
        record={record}
        opensRecorder={params.opensRecorder ?? false}
      />
    );
  }
  return (
    <Screen title="Bounce">
      {bounces && (
        <EmptyState
          icon={AudioLines}
          title="This bounce was deleted"
          message="Go back to make another."
        />
      )}
    </Screen>
  );
}
