import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useConnection } from '../../../hooks/useConnection';
import { describeConnectionFailure } from '../../../text/connectionErrors';
import { count, formatSize } from '../../../text/quantities';
import { SPACE } from '../../../theme';
import {
  estimateBounceSize,
  getPassageFrameCount,
} from '../../../workflows/bounce/BounceRequest';
import { formatPassTime } from '../bounceText';
import type { BounceFormState } from './useBounceForm';
import type { BounceRunner } from './useBounceRunner';

interface Props {
  form: BounceFormState;
  runner: BounceRunner;
  /** The project's staged edits, whether or not the request includes them. */
  stagedEditCount: number;
}

function describeWork(
  { request, stems }: BounceFormState,
  audibleCount: number,
): string {
  if (request.options.isRealTime) {
    return formatPassTime(audibleCount, getPassageFrameCount(request.score));
  }
  const fileText = count(stems.length, 'file');
  return audibleCount < stems.length
    ? `${fileText} · ${audibleCount} with sound`
    : fileText;
}

function describeCost(
  { request, stems }: BounceFormState,
  stagedEditCount: number,
): string {
  const sizeText = `About ${formatSize(estimateBounceSize(request.score, request.options, stems))}`;
  if (stagedEditCount === 0) {
    return sizeText;
  }
  return `${sizeText} · ${request.stagedEditCount > 0 ? 'with' : 'without'} staged edits`;
}

/** Whether nothing can be rendered because the sounds are only on the disconnected unit. */
function needsUnitSounds({
  request,
  usage,
  hasUnit,
}: BounceFormState): boolean {
  return (
    !hasUnit &&
    request.soundOwner.home !== null &&
    usage.renderablePads.length === 0 &&
    usage.missingSoundPads.length > 0
  );
}

function describeEmptyBounce(form: BounceFormState): string {
  if (needsUnitSounds(form)) {
    return 'The sounds are on the unit';
  }
  return form.usage.liveLoopPads.length > 0
    ? 'Only the unit plays its loops'
    : `No pad sounds in this ${form.request.score.passage.kind}`;
}

export function BounceFooter({
  form,
  runner,
  stagedEditCount,
}: Props): ReactElement {
  const { status, connect } = useConnection();
  // Unplugging also sets the `error` state, which is not a failure of this form.
  const [hasPressedConnect, setHasPressedConnect] = useState(false);
  const { request, usage, stems, hasUnit, select } = form;
  const { isRealTime } = request.options;
  const audibleCount = stems.filter(
    ({ origin }) => origin === 'render' || origin === 'take',
  ).length;
  const isEmpty = audibleCount === 0 || needsUnitSounds(form);
  const needsUnit = (isRealTime && !hasUnit) || needsUnitSounds(form);

  function handleConnect(): void {
    setHasPressedConnect(true);
    connect();
  }

  function getMainAction(): Action {
    if (needsUnit) {
      return {
        label: 'Connect a device',
        busy: status.state === 'connecting',
        disabled: status.state === 'connected',
        onPress: handleConnect,
      };
    }
    if (isEmpty && usage.liveLoopPads.length > 0 && request.soundOwner.home) {
      return {
        label: 'Use Real-time',
        onPress: () => select({ isRealTime: true }),
      };
    }
    return {
      label: isRealTime ? 'Record' : 'Bounce',
      disabled: isEmpty,
      onPress: () => runner.start(request),
    };
  }

  return (
    <>
      {runner.failure && (
        <Notice
          tone="bad"
          title="Not bounced"
          message={runner.failure.message}
          onDismiss={runner.dismissFailure}
        />
      )}
      {needsUnit && hasPressedConnect && status.state === 'error' && (
        <Notice tone="bad" {...describeConnectionFailure(status.failure)} />
      )}
      <View style={styles.row}>
        <View style={styles.summary}>
          <Text variant="strong">
            {isEmpty ? 'Nothing to bounce' : describeWork(form, audibleCount)}
          </Text>
          <Text variant="small" tone="soft">
            {isEmpty
              ? describeEmptyBounce(form)
              : describeCost(form, stagedEditCount)}
          </Text>
        </View>
        <Button variant="primary" style={styles.button} {...getMainAction()} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  summary: { flex: 1 },
  button: { minWidth: 120 },
});
