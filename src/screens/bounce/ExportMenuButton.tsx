import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { ActionMenu } from '../../components/ActionMenu';
import { IconButton } from '../../components/IconButton';
import type { ScorePassage } from '../../music/score';
import { useExportActions } from './useExportActions';

const TITLE = 'Bounce or export';

export function ExportMenuButton({
  passage,
}: {
  passage: ScorePassage;
}): ReactElement {
  const actions = useExportActions(passage);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton icon={Share} label={TITLE} onPress={() => setIsOpen(true)} />
      <ActionMenu
        title={TITLE}
        visible={isOpen}
        actions={actions}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
