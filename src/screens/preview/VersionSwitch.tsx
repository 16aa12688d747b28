import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type { ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import type { Option } from '../../components/Option';
import { Segmented } from '../../components/Segmented';
import { usePreview } from '../../hooks/usePreview';
import { useDraft } from '../../hooks/useProject';
import type { PreviewMix } from '../../workflows/preview/PreviewState';

interface Props {
  isCompact: boolean;
}

const OPTIONS: readonly Option<PreviewMix['version']>[] = [
  { value: 'staged', label: 'Staged' },
  { value: 'stored', label: 'Stored' },
];

/** Compares the staged edits with the stored project. It is hidden while there is nothing to compare. */
export function VersionSwitch({ isCompact }: Props): ReactElement | null {
  const { state, updateMix } = usePreview();
  const editCount = useDraft()?.edits.length ?? 0;
  if (editCount === 0 && state.mix.version === 'staged') {
    return null;
  }
  if (isCompact) {
    const isStored = state.mix.version === 'stored';
    return (
      <IconButton
        label="Hear the stored version"
        icon={GitCompareArrows}
        selected={isStored}
        onPress={() => updateMix({ version: isStored ? 'staged' : 'stored' })}
      />
    );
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
