import type { ReactElement } from 'react';
import { ConnectPrompt } from '../../../components/ConnectPrompt';
import { InputPanel } from '../../../components/InputPanel';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { useAudioInput } from '../../../hooks/useAudioInput';
import { useConnection } from '../../../hooks/useConnection';
import type { BounceRecord, Stem } from '../../../storage/BounceRecord';
import { getStemTitle } from '../../../workflows/bounce/stemNames';
import { listPendingTakes } from '../../../workflows/bounce/takes/saveTake';
import { formatFrameDuration } from '../bounceText';
import { useNeedsManualSceneChanges } from '../useNeedsManualSceneChanges';
import { RecorderButtons } from './RecorderButtons';
import { SceneCue } from './SceneCue';
import { TakePrompt } from './TakePrompt';
import { TakeReview } from './TakeReview';
import { useRecorder } from './useRecorder';

interface Props {
  record: BounceRecord;
  initialStem: Stem;
  onClose: () => void;
}

function describePass({ stems, frameCount }: BounceRecord, stem: Stem): string {
  const passes = stems.filter(({ origin }) => origin === 'take');
  const pendingCount = listPendingTakes(stems).length;
  const remainingText =
    pendingCount > 0
      ? `${formatFrameDuration(pendingCount * frameCount)} left to record`
      : 'all recorded';
  return `Pass ${passes.indexOf(stem) + 1} of ${passes.length} · ${remainingText}`;
}

function describeMissingUnit({ stems }: BounceRecord): string {
  const hasTakes = stems.some(({ origin, file }) => origin === 'take' && file);
  const nextStep = hasTakes
    ? 'The takes so far are saved. Plug the unit in to carry on.'
    : 'Plug the unit in to record.';
  return `${nextStep} If a pass left pads turned down, their volumes go back.`;
}

/** Steps through the real-time passes of a bounce. A take keeps running if the sheet is closed. */
export function RecorderSheet({
  record,
  initialStem,
  onClose,
}: Props): ReactElement {
  const { unit } = useConnection();
  const recorder = useRecorder(record, initialStem);
  const input = useAudioInput(unit !== null);
  const needsManualSceneChanges = useNeedsManualSceneChanges(record.passage);
  const { stem, status, failure } = recorder;
  const isFinished = !status && listPendingTakes(record.stems).length === 0;
  return (
    <Sheet
      visible
      title={`Record ${getStemTitle(stem)}`}
      subtitle={describePass(record, stem)}
      dismissible={status === null}
      footer={
        unit && (
          <RecorderButtons
            recorder={recorder}
            canArm={input.state === 'open'}
            onClose={onClose}
          />
        )
      }
      onClose={onClose}
    >
      {failure && <Notice tone="bad" message={failure.message} />}
      {unit ? (
        <>
          {stem.file && !status ? (
            <TakeReview
              nextStem={recorder.nextStem}
              stem={stem}
              file={stem.file}
              bitDepth={record.bitDepth}
            />
          ) : (
            <TakePrompt
              record={record}
              status={status}
              needsManualSceneChanges={needsManualSceneChanges}
            />
          )}
          {needsManualSceneChanges && !isFinished && (
            <SceneCue record={record} elapsed={status?.elapsed ?? 0} />
          )}
          <InputPanel input={input} isLocked={status !== null} />
        </>
      ) : (
        <ConnectPrompt message={describeMissingUnit(record)} />
      )}
    </Sheet>
  );
}
