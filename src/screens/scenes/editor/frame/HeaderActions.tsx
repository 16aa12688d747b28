import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link2 from 'lucide-react-native/icons/link-2';
import type { ReactElement } from 'react';
import { Chip } from '../../../../components/Chip';
import { IconButton } from '../../../../components/IconButton';
import type { EditorTarget } from '../../../../hooks/useEditorTarget';
import { useLayout } from '../../../../hooks/useLayout';
import { describeSharing } from './describeSharing';
import { EditorPickers } from './EditorPickers';
import { useSceneCommands } from './useSceneCommands';

interface Props {
  target: EditorTarget;
  onOpenMenu: () => void;
}

export function HeaderActions({ target, onOpenMenu }: Props): ReactElement {
  const { size, short } = useLayout();
  const { hasPreviousScene, hasNextScene, openAdjacentScene } =
    useSceneCommands(target);
  const sharingText = describeSharing(target);
  const isWide = size !== 'phone';
  return (
    <>
      {short && <EditorPickers target={target} />}
      {short && isWide && sharingText && (
        <Chip
          icon={Link2}
          label="Shared"
          accessibilityHint={sharingText}
          onPress={onOpenMenu}
        />
      )}
      {!short && isWide && (
        <>
          <IconButton
            icon={ChevronUp}
            label="Previous scene"
            disabled={!hasPreviousScene}
            onPress={() => openAdjacentScene(-1)}
          />
          <IconButton
            icon={ChevronDown}
            label="Next scene"
            disabled={!hasNextScene}
            onPress={() => openAdjacentScene(1)}
          />
        </>
      )}
      <IconButton
        icon={short && !isWide && sharingText ? Link2 : Ellipsis}
        label="More actions"
        onPress={onOpenMenu}
      />
    </>
  );
}
