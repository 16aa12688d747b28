import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import type { RestoreController } from '../../../hooks/useRestore';
import { useAppSelector } from '../../../hooks/useStore';
import { selectIsRestoring } from '../../../state/restore/slice';
import { SPACE } from '../../../theme';
import { ChangeThumbnails } from './ChangeThumbnails';
import { DestinationOptions } from './DestinationOptions';
import { PlanMessageList } from './PlanMessageList';
import { SoundOptions } from './SoundOptions';

interface Props {
  restore: RestoreController;
}

export function RestoreBody({ restore }: Props): ReactElement {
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
  const failure = outcome?.state === 'failed' ? outcome.failure : plan.refusal;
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
      <SoundOptions plan={plan} {...optionProps} />
      <PlanMessageList plan={plan} serial={unit.serial} />
    </>
  );
}

const styles = StyleSheet.create({
  loading: { gap: SPACE.s, paddingVertical: SPACE.xl },
});
