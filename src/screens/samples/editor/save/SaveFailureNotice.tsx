import type { ReactElement } from 'react';
import { Notice } from '../../../../components/Notice';
import { useAppSelector } from '../../../../hooks/useStore';
import {
  selectUnfinishedRestore,
  selectUnverifiedProject,
} from '../../../../state/restore/selectors';
import type { Failure } from '../../../../types/errors';

interface Props {
  failure: Failure;
  /** Offered when the unit cannot take the sound but the maker's tool can load its WAV. */
  onSaveFile?: () => void;
}

export function SaveFailureNotice({
  failure,
  onSaveFile,
}: Props): ReactElement {
  const unverifiedProject = useAppSelector(selectUnverifiedProject);
  const unfinished = useAppSelector(selectUnfinishedRestore);
  const sentences = [
    failure.message,
    unfinished?.kind === 'replace' &&
      'Padloft has a copy of the old sound, and offers to put it back if you close this.',
    unverifiedProject &&
      `Do not open Project ${unverifiedProject} on the sampler until Retry has worked.`,
  ];
  return (
    <Notice
      tone="bad"
      title="Not saved yet. Nothing is lost."
      message={sentences.filter(Boolean).join(' ')}
      actions={onSaveFile && [{ label: 'Save WAV', onPress: onSaveFile }]}
    />
  );
}
