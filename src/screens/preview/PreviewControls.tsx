import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import { useState, type ReactElement } from 'react';
import { IconButton } from '../../components/IconButton';
import { useLayout } from '../../hooks/useLayout';
import type { PreviewMix } from '../../workflows/preview/PreviewState';
import { GroupMixerStrip } from './GroupMixer';
import { PreviewSheet } from './PreviewSheet';
import { useActivePreview } from './useActivePreview';
import { VersionSwitch } from './VersionSwitch';

interface Props {
  /** Icon buttons only, so that they fit beside Undo and Redo. */
  isCompact: boolean;
}

function MixerButton({ mix }: { mix: PreviewMix }): ReactElement {
  const [isSheetVisible, setSheetVisible] = useState(false);
  const isMixChanged = mix.mutedGroups.length + mix.soloedGroups.length > 0;
  return (
    <>
      <IconButton
        label="Mixer"
        icon={SlidersVertical}
        tone={isMixChanged ? 'accent' : 'soft'}
        onPress={() => setSheetVisible(true)}
      />
      <PreviewSheet
        visible={isSheetVisible}
        isSoundCheckOnly={false}
        onClose={() => setSheetVisible(false)}
      />
    </>
  );
}

/** The version switch and the mixer of the running Preview, for a row. It renders nothing while idle. */
export function PreviewControls({ isCompact }: Props): ReactElement | null {
  const state = useActivePreview();
  const { size } = useLayout();
  return (
    state && (
      <>
        {size === 'desktop' && !isCompact && <GroupMixerStrip />}
        <VersionSwitch isCompact={isCompact} />
        <MixerButton mix={state.mix} />
      </>
    )
  );
}
