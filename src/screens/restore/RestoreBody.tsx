import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Text } from '../../components/Text';
import type { RestoreController } from '../../hooks/useRestore';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsRestoring } from '../../state/restore/selectors';
import { count } from '../../text/quantities';
import { SPACE } from '../../theme';
import { ChangeThumbnails } from './ChangeThumbnails';
import { DestinationOptions } from './DestinationOptions';
import { PlanMessageList } from './PlanMessageList';
import { SharedPadsNotice } from './SharedPadsNotice';
import { SoundOptions } from './SoundOptions';

interface Props {
  restore: RestoreController;
  onMakeRoom: () => void;
}

export function RestoreBody({ restore, onMakeRoom }: Props): ReactElement {
  const { previewState, plan, request, outcome } = restore;
  const isRunning = useAppSelector(selectIsRestoring);
  if (previewState.status === 'failed') {
    return (
      <Notice
        tone="bad"
        title="No plan could be made"
        message={previewState.failure.message}
        actions={[{ label: 'Retry', onPress: restore.reloadPreview }]}
      />
    );
  }
  if (previewState.status === 'loading' || !plan) {
    const progress = 'progress' in previewState ? previewState.progress : null;
    return (
      <View style={styles.loading}>
        <Text tone="soft">Comparing with the sampler</Text>
        <ProgressBar label="Comparing with the sampler" value={progress} />
      </View>
    );
  }

  const { unit } = previewState.preview;
  const optionProps = {
    request,
    onChange: restore.changeRequest,
    disabled: isRunning,
  };
  // The footer shows a shortfall that Make room can resolve.
  const refusal = restore.needsRemovals ? null : plan.refusal;
  const failure = outcome?.state === 'failed' ? outcome.failure : refusal;
  return (
    <>
      {outcome?.state === 'planChanged' && (
        <Notice
          tone="warning"
          title="The plan has changed"
          message="The sampler had newer changes. Nothing was written. Check the plan again."
        />
      )}
      <DestinationOptions serial={unit.serial} {...optionProps} />
      {failure && <Notice tone="bad" message={failure.message} />}
      {plan.nothingToDo && (
        <Notice
          tone="good"
          title="Nothing to change"
          message={
            outcome?.state === 'nothingToDo'
              ? 'This includes your latest take.'
              : 'The sampler saves late, so this may not include what you did on it just now.'
          }
        />
      )}
      <ChangeThumbnails plan={plan} projects={unit.projects} />
      <SoundOptions plan={plan} projects={unit.projects} {...optionProps} />
      <SharedPadsNotice plan={plan} projects={unit.projects} {...optionProps} />
      {restore.bytesToFree > 0 && plan.removals.length > 0 && (
        <RowGroup>
          <Row
            title={`Removes ${count(plan.removals.length, 'sound')} to make room`}
            detail="Choose others"
            disabled={isRunning}
            onPress={onMakeRoom}
          />
        </RowGroup>
      )}
      <PlanMessageList plan={plan} serial={unit.serial} />
    </>
  );
}

const styles = StyleSheet.create({
  loading: { gap: SPACE.s, paddingVertical: SPACE.xl },
});
