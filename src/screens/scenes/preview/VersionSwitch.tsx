import type { ReactElement } from 'react';
import type { Option } from '../../../components/Option';
import { Segmented } from '../../../components/Segmented';
import { usePreview } from '../../../hooks/usePreview';
import { useDraft } from '../../../hooks/useProject';
import type { PreviewMix } from '../../../workflows/preview/PreviewState';

const OPTIONS: readonly Option<PreviewMix['version']>[] = [
  { value: 'staged', label: 'Staged' },
  { value: 'stored', label: 'Stored' },
];

/** Compares the staged edits with the stored project. It is hidden while there is nothing to compare. */
export function VersionSwitch(): ReactElement | null {
  const { state, updateMix } = usePreview();
  const editCount = useDraft()?.edits.length ?? 0;
  if (editCount === 0 && state.mix.version === 'staged') {
    return null;
  }
  return (
    <Segmented
      label="Version to hear"
      role="radio"
      options={OPTIONS}
      value={state.mix.version}
      onChange={version => updateMix({ version })}
    />
  );
}
